import {
  kindOfType,
  type TypedEntry,
} from '@tsumoreshi/core/editing/manual-entry';
import {shopHabits} from '@tsumoreshi/core/suggestions/shop-habits';
import {usualPurchases} from '@tsumoreshi/core/suggestions/usual-purchases';
import {useMemo} from 'react';
import {useRecentEntries} from '../../../hooks/use-habits';
import {useToday} from '../../../hooks/use-today';

/** What the book suggests for a manual entry. One that opened filled in gets shop names and nothing else. */
export function useSuggestions(
  {type, storeName}: Pick<TypedEntry, 'type' | 'storeName'>,
  opened: TypedEntry,
) {
  const today = useToday();
  const entries = useRecentEntries();
  const kind = kindOfType(type);
  const habits = useMemo(() => shopHabits(entries, kind), [entries, kind]);
  const usual = useMemo(() => usualPurchases(entries, today), [entries, today]);
  const openedBlank = opened.amount === '';
  const shops =
    storeName === opened.storeName ? [] : habits.matching(storeName);
  return {
    shops: shops.some(({name}) => name === storeName) ? [] : shops,
    purchases: openedBlank && type === 'expense' ? usual : [],
    habit: openedBlank ? habits.at(storeName) : undefined,
  };
}
