import type {Purchase} from '../api/search';
import {sumOf} from '../money';
import {foldForSearch} from './fold';
import {newestFirst} from './newest-first';

/** `eachYen` is what one piece cost after discounts and tax, to the nearest yen. */
type Price = Purchase & {eachYen: number};

export interface PriceSummary {
  /** Oldest first, as a chart draws them. */
  overTime: Price[];
  latest: Price;
  /** The most recent purchase at the lowest price. */
  cheapest: Price;
  /** Each named store's lowest price, the cheapest store first. */
  stores: Price[];
  averageYen: number;
}

/** Null for an item that was never bought. */
export function priceSummary(
  purchases: readonly Purchase[],
): PriceSummary | null {
  const prices = purchases
    .map(purchase => ({
      ...purchase,
      eachYen: Math.round(purchase.paidYen / purchase.quantity),
    }))
    .sort(newestFirst);
  const byPrice = [...prices].sort((a, b) => a.eachYen - b.eachYen);
  const [latest] = prices;
  const [cheapest] = byPrice;
  if (!latest || !cheapest) {
    return null;
  }

  const stores = new Map<string, Price>();
  for (const price of byPrice) {
    const store = foldForSearch(price.storeName ?? '');
    if (store && !stores.has(store)) {
      stores.set(store, price);
    }
  }
  return {
    overTime: prices.reverse(),
    latest,
    cheapest,
    stores: [...stores.values()],
    averageYen: Math.round(
      sumOf(prices, price => price.paidYen) /
        sumOf(prices, price => price.quantity),
    ),
  };
}
