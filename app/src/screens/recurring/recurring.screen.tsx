import type {Kind} from '@tsumoreshi/core/api/fields';
import type {Recurring} from '@tsumoreshi/core/api/recurring';
import {formatYen, sumOf} from '@tsumoreshi/core/money';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../components/button';
import {EmptyState} from '../../components/empty-state';
import {FigureTile} from '../../components/figure-tile';
import {Loaded} from '../../components/loaded';
import {Screen} from '../../components/screen';
import {useRecurring} from '../../hooks/use-recurring';
import type {ScreenProps} from '../../models/routes';
import {RuleCard} from './components/rule-card';

const monthlyYen = (rules: Recurring[], kind: Kind) =>
  formatYen(
    sumOf(rules, rule =>
      rule.kind === kind && rule.nextDate ? rule.amountYen : 0,
    ),
  );

const NEVER = '9999';

const soonestFirst = (a: Recurring, b: Recurring) =>
  (a.nextDate ?? NEVER).localeCompare(b.nextDate ?? NEVER);

export function RecurringScreen({navigation}: ScreenProps<'Recurring'>) {
  const {t} = useTranslation();
  const recurring = useRecurring();
  return (
    <Screen
      back
      title={t('transfer.recurring.title')}
      footer={
        <Button
          icon="add"
          label={t('transfer.recurring.add')}
          onPress={() => navigation.navigate('RecurringEditor', {})}
        />
      }>
      <Loaded query={recurring}>
        {rules =>
          rules.length === 0 ? (
            <View className="grow justify-center">
              <EmptyState
                icon="repeat"
                title={t('transfer.recurring.lead')}
                message={t('transfer.recurring.about')}
              />
            </View>
          ) : (
            <>
              <View className="flex-row gap-3">
                <FigureTile
                  icon="arrow-up"
                  tone="danger"
                  label={t('common.spending')}
                  value={monthlyYen(rules, 'expense')}
                  footer={t('transfer.recurring.monthly')}
                />
                <FigureTile
                  icon="arrow-down"
                  tone="success"
                  label={t('common.income')}
                  value={monthlyYen(rules, 'income')}
                  footer={t('transfer.recurring.monthly')}
                />
              </View>
              <View className="gap-3">
                {[...rules].sort(soonestFirst).map(rule => (
                  <RuleCard
                    key={rule.id}
                    rule={rule}
                    onPress={() =>
                      navigation.navigate('RecurringEditor', {rule})
                    }
                  />
                ))}
              </View>
            </>
          )
        }
      </Loaded>
    </Screen>
  );
}
