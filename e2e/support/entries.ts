import {randomUUID} from 'node:crypto';
import {entryContentSchema} from '@tsumoreshi/core/api/entries';
import type {Day} from '@tsumoreshi/core/dates';
import {sumOf} from '@tsumoreshi/core/money';

/** A purchase for `seedBook`, from each item's name and price. With no category it lands in Uncategorised. */
export function entryOf(
  date: Day,
  storeName: string,
  prices: Record<string, number>,
  categoryId: string = randomUUID(),
) {
  const lines = Object.entries(prices).map(([name, unitPriceYen]) => ({
    id: randomUUID(),
    role: 'item',
    name,
    quantity: 1,
    unitPriceYen,
    categoryId,
    nameSource: 'manual',
  }));
  const totalYen = sumOf(lines, line => line.unitPriceYen);
  return {
    id: randomUUID(),
    ...entryContentSchema.parse({
      kind: 'expense',
      source: 'manual',
      date,
      storeName,
      totalYen,
      categoryId,
      lines,
    }),
  };
}
