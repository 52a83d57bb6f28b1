import type {Kind} from '@tsumoreshi/core/api/fields';
import type {MonthKey} from '@tsumoreshi/core/dates';
import {periodMonth} from '@tsumoreshi/core/periods';
import {hasRecap} from '@tsumoreshi/core/reports/recap';
import {periodsUpTo, yearOfPeriod} from '@tsumoreshi/core/reports/spans';
import {kindTrend} from '@tsumoreshi/core/reports/trend';
import {memo, useDeferredValue, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';
import {Button} from '../../../components/button';
import {PullToRefresh} from '../../../components/pull-to-refresh';
import {GroupRow, RowGroup} from '../../../components/row-group';
import {useDateText} from '../../../hooks/use-date-text';
import {useToday} from '../../../hooks/use-today';
import {useAppNavigation} from '../../../navigations/stack';
import {BreakdownCard} from '../../reports/components/breakdown-card';
import {TrendCard} from '../../reports/components/trend-card';
import {useComparison} from '../../reports/use-comparison';
import {useSpan} from '../../reports/use-span';
import {EmptyPeriod} from '../components/period-states';
import {PeriodTotals} from '../components/period-totals';
import type {HistoryViewProps} from './view-props';

const PERIODS = 6;

interface Props extends HistoryViewProps {
  onShowMonth: (month: MonthKey) => void;
}

export const GraphView = memo(function Graph({
  period,
  entries,
  onShowMonth,
}: Props) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const dateText = useDateText();
  const today = useToday();
  const [kind, setKind] = useState<Kind>('expense');
  const span = useSpan(useMemo(() => periodsUpTo(period, PERIODS), [period]));
  const comparison = useComparison(period);
  // The bars lie below the legend, so the ring is drawn without waiting for them.
  const trend = useDeferredValue(
    useMemo(
      () => ({
        title: t(`reports.trend.${kind}`, {months: PERIODS}),
        kind,
        shown: period,
        bars: kindTrend(span.known, span.periods, kind),
        states: span.states,
      }),
      [kind, period, span, t],
    ),
  );

  return (
    <ScrollView
      refreshControl={<PullToRefresh />}
      contentContainerClassName="gap-3 px-4 pb-4 pt-3">
      <PeriodTotals entries={entries} />
      {span.known.length > 0 ? (
        <>
          <BreakdownCard
            scope="period"
            days={period}
            entries={entries}
            comparison={comparison}
            kind={kind}
            onKind={setKind}>
            <Button
              small
              variant="outline"
              icon="bar-chart-outline"
              label={t('reports.year.open')}
              onPress={() =>
                navigation.navigate('Year', {year: yearOfPeriod(period)})
              }
            />
          </BreakdownCard>
          <TrendCard {...trend} onShowMonth={onShowMonth} />
        </>
      ) : (
        <EmptyPeriod period={period} />
      )}
      {hasRecap(entries, period, today) && (
        <RowGroup>
          <GroupRow
            icon="sparkles-outline"
            title={t('reports.recap.title', {
              month: dateText.month(periodMonth(period)),
            })}
            onPress={() => navigation.navigate('Recap', {period})}
          />
        </RowGroup>
      )}
    </ScrollView>
  );
});
