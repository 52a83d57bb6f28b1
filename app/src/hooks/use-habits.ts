import type {Kind} from '@tsumoreshi/core/api/fields';
import {addMonths, firstDayOf, monthOf} from '@tsumoreshi/core/dates';
import {
  shopHabits,
  type ShopHabits,
} from '@tsumoreshi/core/suggestions/shop-habits';
import {useMemo} from 'react';
import type {BookEntry} from '../models/book-entry';
import {useEntries} from './use-entries';
import {useToday} from './use-today';

const EARLIER_MONTHS = 6;

/** The book's recent months, newest first, as far as those have loaded. Nothing waits for them. */
export function useRecentEntries(): BookEntry[] {
  const today = useToday();
  return useEntries({
    from: firstDayOf(addMonths(monthOf(today), -EARLIER_MONTHS)),
    to: today,
  }).entries;
}

export function useShopHabits(kind: Kind): ShopHabits {
  const entries = useRecentEntries();
  return useMemo(() => shopHabits(entries, kind), [entries, kind]);
}
