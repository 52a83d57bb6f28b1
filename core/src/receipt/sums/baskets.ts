import type {Bounds} from './bounds';
import type {PricedRow} from './priced-rows';
import {choicesFor, type Choice, type Tally} from './row-choices';

/** A row whose amount counts, and what it counts for. */
export interface Taken {
  row: PricedRow;
  yen: number;
  cost: number;
}

interface Trail extends Taken {
  before: Trail | null;
}

/** One reading of which rows are items and discounts. */
export interface Basket extends Tally {
  cost: number;
  last: Trail | null;
}

// Keeping only the likeliest few bounds the work for each row, and the chance of balancing by luck.
const MOST_BASKETS = 64;

function extend(
  basket: Basket,
  row: PricedRow,
  {yen, cost, closes}: Choice,
): Basket {
  const isTaken = yen !== 0;
  return {
    yen: basket.yen + yen,
    size: basket.size + Number(isTaken),
    isClosed: closes || (basket.isClosed && yen <= 0),
    cost: basket.cost + cost,
    last: isTaken ? {row, yen, cost, before: basket.last} : basket.last,
  };
}

/** The likeliest baskets, each with a sum of its own and costing at most `mostCost`: a beam search. */
export function possibleBaskets(
  rows: readonly PricedRow[],
  bounds: Bounds,
  mostCost: number,
): Basket[] {
  let baskets: Basket[] = [
    {yen: 0, size: 0, isClosed: false, cost: 0, last: null},
  ];
  for (const row of rows.filter(({amount}) => amount.yen > 0)) {
    const bySum = new Map<number, Basket>();
    for (const basket of baskets) {
      for (const choice of choicesFor(row, basket, bounds)) {
        if (basket.cost + choice.cost <= mostCost) {
          const next = extend(basket, row, choice);
          const key = next.yen * 2 + Number(next.isClosed);
          if (next.cost < (bySum.get(key)?.cost ?? Infinity)) {
            bySum.set(key, next);
          }
        }
      }
    }
    baskets = [...bySum.values()]
      .sort((a, b) => a.cost - b.cost)
      .slice(0, MOST_BASKETS);
  }
  return baskets;
}

/** From the top down. */
export function contentsOf(basket: Basket | undefined): Taken[] {
  const taken: Taken[] = [];
  for (let step = basket?.last; step; step = step.before) {
    taken.push(step);
  }
  return taken.reverse();
}

const COST_OF_THOUSANDS = 0.4;

/** The basket brought to that sum by the thousands that one amount has lost. With two, their shares are unknown. */
export function withThousandsRestored(
  basket: Basket,
  sumYen: number,
): Basket | undefined {
  const lostYen = sumYen - basket.yen;
  const contents = lostYen % 1000 === 0 ? contentsOf(basket) : [];
  const [cut, second] = contents.filter(({row}) => row.amount.form === 'cut');
  if (!cut || second || cut.yen * (cut.yen + lostYen) <= 0) {
    return undefined;
  }
  const last = contents
    .map(taken => (taken === cut ? {...cut, yen: cut.yen + lostYen} : taken))
    .reduce<Trail | null>((before, taken) => ({...taken, before}), null);
  return {...basket, yen: sumYen, cost: basket.cost + COST_OF_THOUSANDS, last};
}
