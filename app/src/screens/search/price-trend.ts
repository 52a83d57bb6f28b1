import type {Purchase} from '@tsumoreshi/core/api/search';
import {firstDayOf, monthOf, type Day} from '@tsumoreshi/core/dates';
import {priceSummary} from '@tsumoreshi/core/search/price-summary';

// With more days than this, the dots run into each other on a phone.
const MOST_DAYS = 45;

export const AXIS_SECTIONS = 3;

/** One point for each day of purchase, or for each month where those are too many. Keeps the purchases' order. */
export function priceTrend(purchases: readonly Purchase[]) {
  const monthly = new Set(purchases.map(({date}) => date)).size > MOST_DAYS;
  const groups = new Map<Day, Purchase[]>();
  for (const purchase of purchases) {
    const date = monthly ? firstDayOf(monthOf(purchase.date)) : purchase.date;
    const group = groups.get(date) ?? [];
    group.push(purchase);
    groups.set(date, group);
  }
  const points = [...groups].map(([date, group]) => ({
    date,
    yen: priceSummary(group)?.averageYen ?? 0,
  }));
  return {monthly, points};
}

/** Round guides that enclose the prices. They don't start at zero, which would flatten a rise of a few yen. */
export function priceAxis(prices: readonly number[]): {
  lowestYen: number;
  stepYen: number;
} {
  const least = Math.min(...prices);
  const most = Math.max(...prices);
  for (let unit = 1; ; unit *= 10) {
    for (const stepYen of [unit, 2 * unit, 5 * unit]) {
      const first = Math.floor(least / stepYen);
      const spare = AXIS_SECTIONS - (Math.ceil(most / stepYen) - first);
      if (spare >= 0) {
        const centred = first - Math.floor(spare / 2);
        return {
          lowestYen: Math.max(centred, Math.min(first, 0)) * stepYen,
          stepYen,
        };
      }
    }
  }
}
