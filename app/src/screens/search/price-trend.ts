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
  // One section fewer spans the prices, which leaves room to round the lowest guide down.
  const rough = Math.max((most - least) / (AXIS_SECTIONS - 1), 1);
  const unit = 10 ** Math.floor(Math.log10(rough));
  const stepYen = Math.ceil(rough / unit) * unit;
  const spare = stepYen * AXIS_SECTIONS - (most - least);
  const centred = Math.round((least - spare / 2) / unit) * unit;
  return {lowestYen: Math.max(centred, Math.min(least, 0)), stepYen};
}
