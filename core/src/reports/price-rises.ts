import type {EntryContent} from '../api/entries';
import type {Line} from '../api/lines';
import {bookedAmounts} from '../book/booked-amounts';
import type {Day} from '../dates';
import type {Period} from '../periods';
import {foldForSearch} from '../search/fold';
import {newestFirst} from '../search/newest-first';
import {itemKey} from '../search/purchases';
import {entriesIn} from './comparison';

/** An item's usual price is the middle one of this many purchases, so that one sale moves nothing. */
const PURCHASES_WEIGHED = 3;
const FEWEST_EARLIER_DAYS = 2;
const LEAST_RISE = 1.03;

interface Bought {
  line: Line;
  date: Day;
  storeName: string | null;
  eachYen: number;
}

/** Of one piece, after discounts and with tax. */
interface StorePrice {
  storeName: string | null;
  yen: number;
}

export interface PriceRise extends StorePrice, Pick<Line, 'name' | 'barcode'> {
  beforeYen: number;
  /** By each named store's latest usual price. Null unless there are two to choose from. */
  cheapest: StorePrice | null;
}

/** For each item, each store's purchases of it, newest first. */
function purchasesByItem(entries: readonly EntryContent[]): Bought[][][] {
  const items = new Map<string, Map<string, Bought[]>>();
  for (const {date, lines, storeName} of [...entries].sort(newestFirst)) {
    const store = foldForSearch(storeName ?? '');
    const booked = bookedAmounts(lines);
    lines.forEach((line, at) => {
      const key = line.role === 'item' && itemKey(line.name);
      const eachYen = Math.round((booked[at] ?? 0) / line.quantity);
      if (key && eachYen > 0) {
        const stores = items.get(key) ?? new Map<string, Bought[]>();
        const bought = stores.get(store) ?? [];
        bought.push({line, date, storeName, eachYen});
        items.set(key, stores.set(store, bought));
      }
    });
  }
  return [...items.values()].map(stores => [...stores.values()]);
}

/** 0 where there is no purchase. */
function usual(bought: readonly Bought[], yenOf: (one: Bought) => number) {
  const prices = bought.slice(0, PURCHASES_WEIGHED).map(yenOf);
  return prices.sort((a, b) => a - b)[Math.floor(prices.length / 2)] ?? 0;
}

const paid = ({eachYen}: Bought) => eachYen;
const printed = ({line}: Bought) => line.unitPriceYen;

function riseAtStore(bought: readonly Bought[], period: Period) {
  const now = entriesIn(bought, period);
  const before = bought.slice(now.length);
  const [latest] = now;
  const [yen, beforeYen] = [usual(now, paid), usual(before, paid)];
  const hasRisen =
    latest &&
    new Set(before.map(({date}) => date)).size >= FEWEST_EARLIER_DAYS &&
    yen >= beforeYen * LEAST_RISE &&
    // A coupon that has run out is no rise.
    usual(now, printed) > usual(before, printed);
  if (!hasRisen) {
    return [];
  }
  const {name, barcode} = latest.line;
  return {name, barcode, storeName: latest.storeName, yen, beforeYen};
}

function cheapestOf(
  stores: readonly Bought[][],
  period: Period,
): StorePrice | null {
  const [cheapest, next] = stores
    .map(bought => ({
      storeName: bought[0]?.storeName ?? null,
      yen: usual(entriesIn(bought, period), paid) || usual(bought, paid),
    }))
    .filter(({storeName}) => storeName)
    .sort((a, b) => a.yen - b.yen);
  return cheapest && next ? cheapest : null;
}

type Rise = Pick<PriceRise, 'yen' | 'beforeYen'>;

const steepestFirst = (a: Rise, b: Rise) =>
  b.yen / b.beforeYen - a.yen / a.beforeYen;

/**
 * The regular items that cost more in the period than before it, steepest first. A store is compared
 * only with itself, since buying milk at a dearer shop is no rise in its price.
 */
export const priceRises = (
  entries: readonly EntryContent[],
  period: Period,
): PriceRise[] =>
  purchasesByItem(
    entries.filter(
      ({kind, refund, date}) =>
        kind === 'expense' && !refund && date <= period.to,
    ),
  )
    .flatMap(stores => {
      const [rise] = stores
        .flatMap(bought => riseAtStore(bought, period))
        .sort(steepestFirst);
      return rise ? {...rise, cheapest: cheapestOf(stores, period)} : [];
    })
    .sort(steepestFirst);
