import {periodContaining, type Period} from '@tsumoreshi/core/periods';
import {useMemo} from 'react';
import {useBook} from '../context/book.context';
import {useToday} from './use-today';

export function useCurrentPeriod(): Period {
  const {monthStartDay} = useBook().profile;
  const today = useToday();
  return useMemo(
    () => periodContaining(today, monthStartDay),
    [today, monthStartDay],
  );
}
