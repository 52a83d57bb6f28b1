import {dayOfMonth} from '@tsumoreshi/core/dates';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {IconButton} from '../../../components/button';
import {Card} from '../../../components/card';
import {GroupRow} from '../../../components/row-group';
import {SectionHeading} from '../../../components/section-heading';
import {useAllBudgets} from '../../../hooks/use-budgets';
import {useCurrentPeriod} from '../../../hooks/use-current-period';
import {useImports} from '../../../hooks/use-imports';
import {useAppNavigation} from '../../../navigations/stack';
import {MonthStartModal} from '../../settings/month-start.modal';
import {useFirstRun} from '../use-first-run';

function OpenSteps() {
  const {t} = useTranslation();
  const {navigate} = useAppNavigation();
  const {stage, setStage} = useFirstRun();
  const [choosingPayday, setChoosingPayday] = useState(false);
  const steps = (
    [
      {
        name: 'payday',
        icon: 'calendar-outline',
        done:
          dayOfMonth(useCurrentPeriod().from) !== 1 || stage === 'paydayChosen',
        onPress: () => setChoosingPayday(true),
      },
      {
        name: 'budget',
        icon: 'speedometer-outline',
        done: Boolean(useAllBudgets().data?.length),
        onPress: () => navigate('Budgets'),
      },
      {
        name: 'import',
        icon: 'download-outline',
        done: Boolean(useImports().data?.length),
        onPress: () => navigate('Import'),
      },
    ] as const
  ).filter(({done}) => !done);

  // For good, so that undoing an import a year later does not bring the card back.
  const isFinished = steps.length === 0;
  useEffect(() => {
    if (isFinished) {
      setStage('closed');
    }
  }, [isFinished, setStage]);

  return (
    <Card hero className="px-1 py-1.5">
      <View className="pl-3">
        <SectionHeading title={t('home.firstSteps.title')}>
          <IconButton
            icon="close"
            tone="muted"
            label={t('home.firstSteps.dismiss')}
            onPress={() => setStage('closed')}
          />
        </SectionHeading>
      </View>
      {steps.map(({name, icon, onPress}) => (
        <GroupRow
          key={name}
          icon={icon}
          title={t(`home.firstSteps.${name}.title`)}
          note={t(`home.firstSteps.${name}.note`)}
          onPress={onPress}
        />
      ))}
      {choosingPayday && (
        <MonthStartModal
          onClose={() => setChoosingPayday(false)}
          onSaved={() => {
            setChoosingPayday(false);
            setStage('paydayChosen');
          }}
        />
      )}
    </Card>
  );
}

/** Offers what a new book lacks, until all is done or the member closes it. */
export function FirstSteps() {
  const {stage} = useFirstRun();
  return (stage === 'begun' || stage === 'paydayChosen') && <OpenSteps />;
}
