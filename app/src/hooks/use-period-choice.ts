import type {MonthKey} from '@tsumoreshi/core/dates';
import {periodMonth, periodOfMonth} from '@tsumoreshi/core/periods';
import {useCallback, useMemo, useState} from 'react';
import {useBook} from '../context/book.context';
import {useCurrentPeriod} from './use-current-period';

/** The period on show, starting from the one named. The present one gives way to the next when it ends. */
export function usePeriodChoice(first: MonthKey | null = null) {
  const {monthStartDay} = useBook().profile;
  const present = periodMonth(useCurrentPeriod());
  const [chosen, setChosen] = useState(first);
  const shown = chosen ?? present;
  const period = useMemo(
    () => periodOfMonth(shown, monthStartDay),
    [shown, monthStartDay],
  );

  const show = useCallback(
    (month: MonthKey) => setChosen(month === present ? null : month),
    [present],
  );

  return {
    period,
    isPresent: shown === present,
    show,
    showPresent: () => setChosen(null),
  };
}
