import type {EntryContent} from '../api/entries';
import {mainCategoryId} from '../book/main-category';
import {addDays, type Day} from '../dates';
import {groupsOf} from '../groups';
import type {TwinCandidate} from '../twins/are-twins';

type Bought = EntryContent & Pick<TwinCandidate, 'recurringId' | 'statement'>;

/** As it was last bought. It has a shop, or else a memo, or else only its category to go by. */
export interface UsualPurchase extends Pick<
  EntryContent,
  'storeName' | 'memo' | 'categoryId' | 'payment'
> {
  /** Null at a shop where the amount is different each time. */
  totalYen: number | null;
}

const RECENT_DAYS = 90;
/** Twice may be chance. */
const HABIT_DAYS = 3;
/** Few, so that a new price soon takes the place of the old. */
const VISITS_WEIGHED = 12;
const AMOUNTS_PER_SHOP = 2;
const MOST_OFFERED = 8;

/** The groups that were bought on enough days to be a habit, the largest first. */
function habitsBy(
  entries: readonly Bought[],
  keyOf: (entry: Bought) => unknown,
): Bought[][] {
  return groupsOf(entries, keyOf)
    .filter(isHabit)
    .sort((a, b) => b.length - a.length);
}

const isHabit = (visits: readonly Bought[]) =>
  new Set(visits.map(({date}) => date)).size >= HABIT_DAYS;

function purchaseOf([last, before]: readonly Bought[]): UsualPurchase[] {
  if (!last) {
    return [];
  }
  const {storeName, totalYen, payment} = last;
  const memo = last.memo === before?.memo ? last.memo : '';
  return [
    {storeName, memo, totalYen, payment, categoryId: mainCategoryId(last)},
  ];
}

function usualAt(visits: readonly Bought[]): UsualPurchase[] {
  const latest = visits.slice(0, VISITS_WEIGHED);
  const amounts = habitsBy(latest, ({totalYen}) => totalYen);
  if (amounts.length > 0) {
    return amounts.slice(0, AMOUNTS_PER_SHOP).flatMap(purchaseOf);
  }
  const typed = latest.filter(
    ({source, storeName, memo}) => source === 'manual' && (storeName ?? memo),
  );
  return isHabit(typed)
    ? purchaseOf(typed).map(purchase => ({...purchase, totalYen: null}))
    : [];
}

/** What a member buys again and again, from entries newest first. What a rule or a statement books is never typed. */
export function usualPurchases(
  entries: readonly Bought[],
  today: Day,
): UsualPurchase[] {
  const since = addDays(today, -RECENT_DAYS);
  const bought = entries.filter(
    entry =>
      entry.date >= since &&
      entry.kind === 'expense' &&
      entry.totalYen > 0 &&
      !(entry.refund || entry.recurringId || entry.statement),
  );
  return habitsBy(
    bought,
    entry => entry.storeName ?? (entry.memo || entry.categoryId),
  )
    .flatMap(usualAt)
    .slice(0, MOST_OFFERED);
}
