import {useRoute, type RouteProp} from '@react-navigation/native';
import type {MonthKey} from '@tsumoreshi/core/dates';
import {
  periodContaining,
  periodMonth,
  periodOfMonth,
} from '@tsumoreshi/core/periods';
import {useCallback, useMemo, useState} from 'react';
import {useBook} from '../../context/book.context';
import {useCurrentPeriod} from '../../hooks/use-current-period';
import type {TabRoutes} from '../../models/routes';

/** The period on show. The present one gives way to the next when it ends. */
export function useShownPeriod() {
  const {monthStartDay} = useBook().profile;
  const present = periodMonth(useCurrentPeriod());
  const [chosen, setChosen] = useState<MonthKey | null>(null);
  const shown = chosen ?? present;
  const period = useMemo(
    () => periodOfMonth(shown, monthStartDay),
    [shown, monthStartDay],
  );

  const show = useCallback(
    (month: MonthKey) => setChosen(month === present ? null : month),
    [present],
  );

  const {params: asked} = useRoute<RouteProp<TabRoutes, 'History'>>();
  const [answered, setAnswered] = useState<typeof asked>();
  if (asked?.day && asked !== answered) {
    setAnswered(asked);
    show(periodMonth(periodContaining(asked.day, monthStartDay)));
  }

  return {
    period,
    isPresent: shown === present,
    show,
    showPresent: () => setChosen(null),
  };
}
