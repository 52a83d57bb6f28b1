import {useRoute, type RouteProp} from '@react-navigation/native';
import {periodContaining, periodMonth} from '@tsumoreshi/core/periods';
import {useState} from 'react';
import {useBook} from '../../context/book.context';
import {usePeriodChoice} from '../../hooks/use-period-choice';
import type {TabRoutes} from '../../models/routes';

/** History's period, which turns to any day that another screen asks for. */
export function useShownPeriod() {
  const {monthStartDay} = useBook().profile;
  const choice = usePeriodChoice();
  const {params: asked} = useRoute<RouteProp<TabRoutes, 'History'>>();
  const [answered, setAnswered] = useState<typeof asked>();
  if (asked?.day && asked !== answered) {
    setAnswered(asked);
    choice.show(periodMonth(periodContaining(asked.day, monthStartDay)));
  }
  return choice;
}
