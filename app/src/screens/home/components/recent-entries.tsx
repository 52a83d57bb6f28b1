import {shiftPeriod, type Period} from '@tsumoreshi/core/periods';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/button';
import {Card} from '../../../components/card';
import {EmptyState} from '../../../components/empty-state';
import {SectionHeading} from '../../../components/section-heading';
import {useEntries} from '../../../hooks/use-entries';
import {useToday} from '../../../hooks/use-today';
import type {BookEntry} from '../../../models/book-entry';
import {useAppNavigation} from '../../../navigations/stack';
import {useEarlierEntries} from '../../history/use-earlier-entries';
import {useFirstRun} from '../use-first-run';
import {EntryLink} from './entry-link';

const SHOWN = 5;

function EntryCard({entries}: {entries: readonly BookEntry[]}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Card hero className="px-1 py-1.5">
      <View className="pl-3">
        <SectionHeading title={t('home.recent')}>
          <Button
            small
            variant="quiet"
            label={t('home.seeAll')}
            onPress={() =>
              navigation.navigate('Tabs', {
                screen: 'History',
                params: {day: entries[0]?.date},
              })
            }
          />
        </SectionHeading>
      </View>
      {entries.slice(0, SHOWN).map(entry => (
        <EntryLink key={entry.id} entry={entry} />
      ))}
    </Card>
  );
}

function EarlierEntries({period}: {period: Period}) {
  const {t} = useTranslation();
  const {entries, isPending, isNewBook} = useEarlierEntries(period.from);
  const {stage, setStage} = useFirstRun();
  useEffect(() => {
    if (isNewBook && stage === 'none') {
      setStage('begun');
    }
  }, [isNewBook, stage, setStage]);

  if (entries.length > 0) {
    return <EntryCard entries={entries} />;
  }
  return (
    !isPending && (
      <Card hero>
        <EmptyState
          low
          icon="receipt-outline"
          message={t(isNewBook ? 'common.noEntries' : 'history.empty')}
        />
      </Card>
    )
  );
}

export function RecentEntries({
  period,
  entries,
}: {
  period: Period;
  entries: readonly BookEntry[];
}) {
  // So that the book does not look empty on a period's first day, even offline.
  const before = useEntries(shiftPeriod(period, -1));
  const today = useToday();
  // Entries dated ahead come last, the nearest first, or they would crowd out today's.
  const recent = [
    ...entries.filter(({date}) => date <= today),
    ...before.entries,
    ...entries.filter(({date}) => date > today).reverse(),
  ];
  return recent.length > 0 ? (
    <EntryCard entries={recent} />
  ) : (
    before.state !== 'loading' && <EarlierEntries period={period} />
  );
}
