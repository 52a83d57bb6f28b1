import {medicalCosts, type MedicalCost} from '@tsumoreshi/core/medical/costs';
import {daysOfYear, periodsOfYear} from '@tsumoreshi/core/reports/spans';
import {useMemo} from 'react';
import {useEntries} from '../../hooks/use-entries';
import {useToday} from '../../hooks/use-today';
import type {BookEntry} from '../../models/book-entry';
import {useSpan} from '../reports/use-span';

export type Cost = MedicalCost<BookEntry>;

/** A calendar year's costs. The year before is read too, for what it says of each payee. */
export function useMedicalYear(year: number, healthId: string) {
  const {from} = daysOfYear(year, 1);
  const today = useToday();
  // Months yet to come hold nothing that has been paid, and are not kept for use offline.
  const loaded = useSpan(
    useMemo(
      () =>
        periodsOfYear(year, 1).filter(
          month => month.from <= today || from > today,
        ),
      [year, from, today],
    ),
  );
  const earlier = useEntries(daysOfYear(year - 1, 1));

  return useMemo(() => {
    const state = earlier.state === 'loading' ? earlier.state : loaded.state;
    const known =
      state === 'ready'
        ? medicalCosts([...loaded.known, ...earlier.entries], healthId)
        : [];
    return {
      loaded: {...loaded, state},
      lacksEarlier: earlier.state === 'unavailable',
      costs: known.filter(({entry}) => entry.date >= from),
      people: [...new Set(known.map(({person}) => person))].filter(Boolean),
    };
  }, [loaded, earlier, from, healthId]);
}
