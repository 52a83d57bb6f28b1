import {memo, useMemo, useRef} from 'react';
import {DayList, type DayListHandle} from '../components/day-list';
import {EmptyPeriod} from '../components/period-states';
import {PeriodTotals} from '../components/period-totals';
import {bookDays} from '../figures/days';
import type {HistoryViewProps} from './view-props';

export const ListView = memo(function List({
  period,
  entries,
}: HistoryViewProps) {
  const list = useRef<DayListHandle>(null);
  const days = useMemo(() => bookDays(entries), [entries]);
  return (
    <DayList
      listRef={list}
      period={period}
      days={days}
      header={<PeriodTotals entries={entries} />}
      footer={entries.length === 0 && <EmptyPeriod period={period} />}
    />
  );
});
