import {formatYen, sumOf} from '@tsumoreshi/core/money';

/** A printed row: text at the left, and perhaps an amount at the right. An empty row is a gap. */
type Row = readonly [left?: string, right?: string];

export interface Printout {
  store: string;
  branch: string;
  /** A corrected store is remembered by this. No real exchange begins with 1. */
  phone: string;
  rows: readonly Row[];
  /** How many days before the sample's date it was printed. */
  daysAgo?: number;
  /** The photo shows only these rows, the first with the heading and the last with the paper's end. */
  inView?: readonly [from: number, to: number];
}

export type Purchases = readonly (readonly [name: string, yen: number])[];

export const totalOf = (purchases: Purchases): number =>
  sumOf(purchases, ([, yen]) => yen);

/** With tax included, and paid with ¥10,000 notes. */
export function paidInCash(purchases: Purchases): Row[] {
  const totalYen = totalOf(purchases);
  const tenderYen = Math.ceil(totalYen / 10_000) * 10_000;
  return [
    ...purchases.map(([name, yen]): Row => [name, formatYen(yen)]),
    [],
    ['合計', formatYen(totalYen)],
    ['お預り', formatYen(tenderYen)],
    ['お釣り', formatYen(tenderYen - totalYen)],
  ];
}
