import {randomUUID} from 'node:crypto';
import {newBookCategories} from '@tsumoreshi/core/book/categories';
import {dayInJapan} from '@tsumoreshi/core/dates';
import {draftFromReading} from '@tsumoreshi/core/receipt/draft';
import {readReceipt} from '@tsumoreshi/core/receipt/read-receipt';
import type {Reading} from '@tsumoreshi/core/receipt/reading';
import {z} from 'zod';
import {summarise} from './summary';

const ocrFileSchema = z.object({
  lines: z.array(
    z.object({
      text: z.string(),
      frame: z
        .object({
          left: z.number(),
          top: z.number(),
          width: z.number(),
          height: z.number(),
        })
        .optional(),
      cornerPoints: z
        .array(z.object({x: z.number(), y: z.number()}))
        .optional(),
    }),
  ),
});

/** The starter category that each item would get in a new member's book. */
function starterKeysOf(reading: Reading) {
  const categories = newBookCategories(randomUUID);
  const {lines} = draftFromReading(reading, {
    categories,
    corrections: {stores: [], items: []},
    newId: randomUUID,
  });
  return lines
    .filter(line => line.role === 'item')
    .map(line => categories.find(({id}) => id === line.categoryId)?.starterKey);
}

/** Reads the JSON of `{lines: TextLine[]}` as a receipt. */
export function summariseOcrFile(json: string) {
  const file = ocrFileSchema.safeParse(JSON.parse(json));
  if (!file.success) {
    throw new Error(
      `it does not hold recognised text lines\n${z.prettifyError(file.error)}`,
    );
  }
  const reading = readReceipt(file.data.lines, dayInJapan(new Date()));
  const {items, ...figures} = summarise(reading);
  const starterKeys = starterKeysOf(reading);
  return {
    ...figures,
    totalDoubted: reading.totalDoubted,
    otherTotalYen: reading.otherTotal?.totalYen ?? null,
    refund: reading.refund,
    payment: reading.payment,
    mayNotBeReceipt: reading.mayNotBeReceipt,
    items: items.map((item, at) => ({
      ...item,
      category: starterKeys[at] ?? null,
    })),
  };
}
