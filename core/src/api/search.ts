import {z} from 'zod';
import {LIMITS} from '../limits';
import {entrySchema} from './entries';
import {barcode, cursor, day, id, name, text} from './fields';

export const searchQuerySchema = z.object({
  q: text(LIMITS.searchLength).min(1),
  cursor: cursor.optional(),
  /** Entries to leave out of the matches and the sums, as the phone has unsent changes to them. */
  exclude: z
    .preprocess(
      ids => (typeof ids === 'string' ? ids.split(',') : ids),
      z.array(id).max(LIMITS.searchExclusions),
    )
    .optional(),
});

const matchSchema = z.object({
  entry: entrySchema,
  /** The items that matched. Empty when the whole entry did, by its store or its memo. */
  lineIds: z.array(id),
  /** The entry's total, or what those items cost after their discounts and tax. */
  matchedYen: z.int(),
});

/** Newest first. The count and the sums cover every page; `expenseYen` is net of refunds. */
export const searchPageSchema = z.object({
  matches: z.array(matchSchema),
  count: z.int(),
  expenseYen: z.int(),
  incomeYen: z.int(),
  nextCursor: cursor.nullable(),
});

/** An item is the same when its folded name or its barcode is. */
export const priceQuerySchema = z.object({name, barcode: barcode.optional()});

/** One purchase of an item, at its printed unit price. Refunds and income are left out. */
export const purchaseSchema = z.object({
  entryId: id,
  lineId: id,
  date: day,
  storeName: name.nullable(),
  quantity: z.int(),
  unitPriceYen: z.int(),
  /** What the whole line cost after its discounts and tax, so that shops compare fairly. */
  paidYen: z.int(),
});

export type SearchQuery = z.infer<typeof searchQuerySchema>;
export type SearchPage = z.infer<typeof searchPageSchema>;
export type PriceQuery = z.infer<typeof priceQuerySchema>;
export type Purchase = z.infer<typeof purchaseSchema>;
