import type {EntryContent} from '../api/entries';
import type {Kind, Payment} from '../api/fields';
import {mainCategoryId} from '../book/main-category';
import {withoutBranch} from '../receipt/store/wording';
import {foldForSearch} from '../search/fold';

/** How entries of one shop, or of one payer of income, usually go. */
export interface ShopHabit {
  /** As it was last written. */
  name: string;
  categoryId: string | null;
  payment: Payment | null;
}

export type ShopHabits = ReturnType<typeof shopHabits>;

/** Few, so that a new card or a new category soon becomes the usual one. */
const VISITS_WEIGHED = 5;
const MOST_SUGGESTED = 5;

/** The commonest of the first few values. Of two as common, the earlier. */
function usualOf<Value>(values: readonly (Value | null)[]): Value | null {
  const known = values.filter(value => value !== null).slice(0, VISITS_WEIGHED);
  const uses = (value: Value) => known.filter(one => one === value).length;
  return [...known].sort((a, b) => uses(b) - uses(a))[0] ?? null;
}

const habitOf = (visits: readonly EntryContent[]): ShopHabit => ({
  name: visits[0]?.storeName ?? '',
  categoryId: usualOf(visits.slice(0, VISITS_WEIGHED).map(mainCategoryId)),
  payment: usualOf(visits.map(({payment}) => payment)),
});

/** What the entries of one kind, newest first, tell of their shops. */
export function shopHabits(entries: readonly EntryContent[], kind: Kind) {
  const keys = new Map<string, string>();
  const visitsByKey = new Map<string, EntryContent[]>();
  for (const entry of entries) {
    const {storeName} = entry;
    if (storeName && entry.kind === kind && !entry.refund) {
      const key = keys.get(storeName) ?? foldForSearch(storeName);
      const visits = visitsByKey.get(key) ?? [];
      visits.push(entry);
      keys.set(storeName, key);
      visitsByKey.set(key, visits);
    }
  }
  const chainKey = (name: string) => foldForSearch(withoutBranch(name));
  const shops = [...visitsByKey]
    .map(([key, visits]) => ({
      key,
      chain: chainKey(visits[0]?.storeName ?? ''),
      visits,
    }))
    .sort((a, b) => b.visits.length - a.visits.length);

  return {
    /** Of the shop of that name, or else of its most visited branch. */
    at(name: string): ShopHabit | undefined {
      const [key, chain] = [foldForSearch(name), chainKey(name)];
      const shop =
        shops.find(one => one.key === key) ??
        shops.find(one => chain !== '' && one.chain === chain);
      return shop && habitOf(shop.visits);
    },

    /** The shops whose names hold what was typed, the most visited first. */
    matching(typed: string): ShopHabit[] {
      const part = foldForSearch(typed);
      return shops
        .filter(({key}) => part !== '' && key.includes(part))
        .slice(0, MOST_SUGGESTED)
        .map(({visits}) => habitOf(visits));
    },
  };
}
