import {shiftPeriod, type Period} from '@tsumoreshi/core/periods';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/button';
import {Card} from '../../../components/card';
import {EmptyState} from '../../../components/empty-state';
import {SectionHeading} from '../../../components/section-heading';
import {useEntries} from '../../../hooks/use-entries';
import type {BookEntry} from '../../../models/book-entry';
import {useAppNavigation} from '../../../navigations/stack';
import {EntryLink} from './entry-link';

const SHOWN = 5;

export function RecentEntries({
  period,
  entries,
}: {
  period: Period;
  entries: readonly BookEntry[];
}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  // So that the book does not look empty on a period's first day.
  const before = useEntries(useMemo(() => shiftPeriod(period, -1), [period]));
  const recent = [...entries, ...before.entries].slice(0, SHOWN);

  if (recent.length === 0) {
    return (
      before.state !== 'loading' && (
        <Card hero>
          <EmptyState icon="receipt-outline" message={t('common.noEntries')} />
        </Card>
      )
    );
  }
  return (
    <Card hero className="px-1 py-1.5">
      <View className="pl-3">
        <SectionHeading title={t('home.recent')}>
          <Button
            small
            variant="quiet"
            label={t('home.seeAll')}
            onPress={() => navigation.navigate('Tabs', {screen: 'History'})}
          />
        </SectionHeading>
      </View>
      {recent.map(entry => (
        <EntryLink key={entry.id} entry={entry} />
      ))}
    </Card>
  );
}
