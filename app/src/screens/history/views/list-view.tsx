import {memo, useMemo, useRef} from 'react';
import {DayList, type DayListHandle} from '../components/day-list';
import {EmptyPeriod} from '../components/period-states';
import {PeriodTotals} from '../components/period-totals';
import {listRows} from '../figures/days';
import type {HistoryViewProps} from './view-props';

export const ListView = memo(function List({
  period,
  entries,
}: HistoryViewProps) {
  const list = useRef<DayListHandle>(null);
  const rows = useMemo(() => listRows(entries), [entries]);
  return (
    <DayList
      listRef={list}
      period={period}
      rows={rows}
      header={<PeriodTotals entries={entries} />}
      footer={entries.length === 0 && <EmptyPeriod period={period} />}
    />
  );
});
