import {lastDayOf, monthOf} from '@tsumoreshi/core/dates';
import {medicalCosts, type MedicalCost} from '@tsumoreshi/core/medical/costs';
import {daysOfYear} from '@tsumoreshi/core/reports/spans';
import {useMemo} from 'react';
import {useEntriesByPeriod, type PeriodEntries} from '../../hooks/use-entries';
import {useToday} from '../../hooks/use-today';
import type {BookEntry} from '../../models/book-entry';

export type Cost = MedicalCost<BookEntry>;

/** A calendar year's costs. The year before is read too, for what it says of each payee. */
export function useMedicalYear(year: number, healthId: string) {
  const {from, to} = daysOfYear(year, 1);
  // Months yet to come hold nothing that has been paid, and are not kept for use offline.
  const monthEnd = lastDayOf(monthOf(useToday()));
  const [loaded, earlier] = useEntriesByPeriod([
    {from, to: from < monthEnd && monthEnd < to ? monthEnd : to},
    daysOfYear(year - 1, 1),
  ]) as [PeriodEntries, PeriodEntries];

  return useMemo(() => {
    const state = earlier.state === 'loading' ? earlier.state : loaded.state;
    const known =
      state === 'ready'
        ? medicalCosts([...loaded.entries, ...earlier.entries], healthId)
        : [];
    return {
      loaded: {...loaded, state},
      lacksEarlier: earlier.state === 'unavailable',
      costs: known.filter(({entry}) => entry.date >= from),
      people: [...new Set(known.map(({person}) => person))].filter(Boolean),
    };
  }, [loaded, earlier, from, healthId]);
}
