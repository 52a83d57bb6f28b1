import {addMonths, firstDayOf, monthOf} from '@tsumoreshi/core/dates';
import {shopsOf} from '@tsumoreshi/core/receipt/store/known-shops';
import {useMemo} from 'react';
import {useEntries} from '../../hooks/use-entries';
import {useToday} from '../../hooks/use-today';

const EARLIER_MONTHS = 6;

/** The shops of the book's recent months, as far as those have loaded. Reading a receipt never waits for them. */
export function useKnownShops(): string[] {
  const today = useToday();
  const {entries} = useEntries({
    from: firstDayOf(addMonths(monthOf(today), -EARLIER_MONTHS)),
    to: today,
  });
  return useMemo(() => shopsOf(entries), [entries]);
}
