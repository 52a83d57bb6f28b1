import {LIMITS} from '../../limits';
import {sumOf} from '../../money';
import type {Count} from '../rows/count';

interface Item {
  name: string;
  yen: number;
  count: Count | null;
}

// Where a number beside a name may be the count: in a column after it, or before it.
const COUNT_COLUMNS = [
  /\s(\d\d?)\s?[コ個本枚冊杯皿]?$/,
  /^(\d\d?)(?:\s|(?=[^\d\s個本枚]))/,
];

/** The amount and the unit price are longer than the count, so between them they mend a misread one. */
export function quantityOf({yen, count}: Pick<Item, 'yen' | 'count'>): number {
  const quantity =
    count?.unitYen &&
    yen % count.unitYen === 0 &&
    (yen / count.unitYen < 100 || yen / count.unitYen === count.quantity)
      ? yen / count.unitYen
      : count?.quantity;
  return quantity && quantity <= Math.min(yen, LIMITS.quantity) ? quantity : 1;
}

/** Reads bare numbers beside the names as counts, if every item has one or the receipt's item count says so. */
export function withColumnCounts<T extends Item>(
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
    const changed = counted.filter((item, at) => item !== items[at]).length;
    const isColumn =
      itemCount === null
        ? changed === items.length &&
          (changed > 1 || sumOf(counted, quantityOf) === 1)
        : sumOf(counted, quantityOf) === itemCount;
    if (changed > 0 && isColumn) {
      return counted;
    }
  }
  return items;
}
