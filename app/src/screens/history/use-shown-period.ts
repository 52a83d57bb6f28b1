import {useRoute, type RouteProp} from '@react-navigation/native';
import {lastDayOf, monthOf, type MonthKey} from '@tsumoreshi/core/dates';
import {isInPeriod, periodContaining} from '@tsumoreshi/core/periods';
import {useCallback, useMemo, useState} from 'react';
import {useBook} from '../../context/book.context';
import {useToday} from '../../hooks/use-today';
import type {TabRoutes} from '../../models/routes';

/** The period on show, named by the month it starts in. The present one gives way to the next when it ends. */
export function useShownPeriod() {
  const {monthStartDay} = useBook().profile;
  const today = useToday();
  const [chosen, setChosen] = useState<MonthKey | null>(null);
  const within = chosen ? lastDayOf(chosen) : today;
  const period = useMemo(
    () => periodContaining(within, monthStartDay),
    [within, monthStartDay],
  );

  const show = useCallback(
    (month: MonthKey) => {
      const present = periodContaining(today, monthStartDay);
      setChosen(month === monthOf(present.from) ? null : month);
    },
    [today, monthStartDay],
  );

  const {params: asked} = useRoute<RouteProp<TabRoutes, 'History'>>();
  const [answered, setAnswered] = useState<typeof asked>();
  if (asked?.day && asked !== answered) {
    setAnswered(asked);
    show(monthOf(periodContaining(asked.day, monthStartDay).from));
  }

  return {
    period,
    isPresent: isInPeriod(today, period),
    show,
    showPresent: () => setChosen(null),
  };
}
