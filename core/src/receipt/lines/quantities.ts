import {LIMITS} from '../../limits';
import {sumOf} from '../../money';
import {multipliesTo, type Count} from '../rows/count';
import type {Row} from '../rows/row';
import type {Taken} from '../sums/baskets';
import type {Surroundings} from './surroundings';

interface Counted {
  yen: number;
  count: Count | null;
}

const MOST_WORKED_OUT = 99;
// A lone digit is easily lost, and a service charge has none.
const FULL_COLUMN = 0.75;

// Where a number beside a name may be the count: in a column after it, or before it.
const COUNT_COLUMNS = [
  /\s(\d\d?)\s?[コ個本枚冊杯皿名]?$/,
  /^(\d\d?)(?:\s|(?=[^\d\s個本枚]))/,
];

const countsIn = (...rows: Row[]) => rows.flatMap(({count}) => count ?? []);

/** A number by itself that divides the amount under it is the count if it is small, and else the unit price. */
function asFactor({amount, text}: Row, yen: number): Count[] {
  const standsAlone = amount?.form === 'money' || /(^|\t)\d+$/.test(text);
  if (!amount || !standsAlone || yen % amount.yen !== 0) {
    return [];
  }
  return [
    amount.yen < 10
      ? {quantity: amount.yen, unitYen: null}
      : {quantity: null, unitYen: amount.yen},
  ];
}

/** A count belongs to the first amount that it multiplies to. Failing that, to the name it stands under. */
export const countFor = (
  {row, yen}: Taken,
  {overName, underName, below}: Surroundings,
  countBefore: Count | null | undefined,
): Count | null =>
  countsIn(row, ...underName, ...below, ...overName).find(
    count => count !== countBefore && multipliesTo(count, yen),
  ) ??
  countsIn(row, ...underName)[0] ??
  countsIn(...below).find(
    ({quantity, unitYen}) => yen % (unitYen ?? quantity ?? 1) === 0,
  ) ??
  underName.flatMap(other => asFactor(other, yen))[0] ??
  null;

/** The amount and the unit price have more digits than the count, so between them they mend a misread one. */
export function quantityOf({yen, count}: Counted): number {
  const times = yen / (count?.unitYen ?? NaN);
  const quantity =
    Number.isInteger(times) && times <= MOST_WORKED_OUT
      ? times
      : count?.quantity;
  return quantity && quantity <= Math.min(yen, LIMITS.quantity) ? quantity : 1;
}

/** Reads bare numbers beside the names as counts, if the receipt's item count says so or most items have one. */
export function withColumnCounts<T extends Counted & {name: string}>(
  items: readonly T[],
  itemCount: number | null,
): readonly T[] {
  for (const column of COUNT_COLUMNS) {
    const counted = items.map(item => {
      const quantity = Number(column.exec(item.name)?.[1]);
      return !item.count && item.yen % quantity === 0
        ? {
            ...item,
            name: item.name.replace(column, ''),
            count: {quantity, unitYen: null},
          }
        : item;
    });
    const changed = counted.filter((item, at) => item !== items[at]);
    const quantity = sumOf(counted, quantityOf);
    const isFullColumn =
      2 * changed.length > items.length &&
      counted.filter(item => item.count).length >= FULL_COLUMN * items.length &&
      (items.length > 1 || quantity === 1);
    // Nothing is sold in packs of one, so ones show a column even where the item count includes free things.
    const hasOnes =
      changed.filter(item => quantityOf(item) === 1).length >=
      Math.max(items.length / 2, 2);
    if (
      changed.length > 0 &&
      (hasOnes || (itemCount === null ? isFullColumn : quantity === itemCount))
    ) {
      return counted;
    }
  }
  return items;
}
