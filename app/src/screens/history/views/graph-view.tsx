import {kind as kindSchema, type Kind} from '@tsumoreshi/core/api/fields';
import type {MonthKey} from '@tsumoreshi/core/dates';
import {memo, useDeferredValue, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';
import {Card} from '../../../components/card';
import {PullToRefresh} from '../../../components/pull-to-refresh';
import {Segments} from '../../../components/segments';
import {useEntriesByPeriod} from '../../../hooks/use-entries';
import {CategoryBreakdown} from '../components/category-breakdown';
import {KIND_LOOKS} from '../components/kind-looks';
import {EmptyPeriod} from '../components/period-states';
import {PeriodTotals} from '../components/period-totals';
import {TrendCard} from '../components/trend-card';
import {trendBars, trendPeriods} from '../figures/trend';
import type {HistoryViewProps} from './view-props';

interface Props extends HistoryViewProps {
  onShowMonth: (month: MonthKey) => void;
}

export const GraphView = memo(function Graph({
  period,
  entries,
  onShowMonth,
}: Props) {
  const {t} = useTranslation();
  const [kind, setKind] = useState<Kind>('expense');
  const periods = useMemo(() => trendPeriods(period), [period]);
  const loaded = useEntriesByPeriod(periods);
  // The bars lie below the legend, so the ring is drawn without waiting for them.
  const trend = useDeferredValue(
    useMemo(
      () => ({kind, bars: trendBars(periods, loaded, kind)}),
      [kind, loaded, periods],
    ),
  );
  const hasAnyEntry = loaded.some(one => one.entries.length > 0);

  return (
    <ScrollView
      refreshControl={<PullToRefresh />}
      contentContainerClassName="gap-3 px-4 pb-4 pt-3">
      <PeriodTotals entries={entries} />
      {hasAnyEntry ? (
        <>
          <Card hero className="px-3 pb-1 pt-3">
            <Segments
              label={t('history.graph.kind')}
              options={kindSchema.options.map(value => ({
                value,
                label: t(KIND_LOOKS[value].name),
              }))}
              value={kind}
              onChange={setKind}
            />
            <CategoryBreakdown period={period} entries={entries} kind={kind} />
          </Card>
          <TrendCard {...trend} onShowMonth={onShowMonth} />
        </>
      ) : (
        <EmptyPeriod period={period} />
      )}
    </ScrollView>
  );
});
