import {z} from 'zod';
import {LIMITS} from '../limits';
import {entrySchema} from './entries';
import {
  barcode,
  cursor,
  day,
  id,
  name,
  payment,
  text,
  typedNumber,
} from './fields';
import {problem} from './problems';

/** As typed in a form or an address. An empty one is no bound. */
const amountBound = z.preprocess(
  (bound?: string | number) => String(bound ?? '').trim() || undefined,
  typedNumber(z.int().min(0).max(LIMITS.entryYen)).optional(),
);

/** Of what matched: the entry's total, or the items that were found. */
export const amountRangeSchema = z
  .object({minYen: amountBound, maxYen: amountBound})
  .partial()
  .refine(
    ({minYen = 0, maxYen = Infinity}) => minYen <= maxYen,
    problem('below_minimum', 'maxYen'),
  );

export const searchTextSchema = text(LIMITS.searchLength).min(1);

/** An entry must pass all that are given. */
const criteriaSchema = amountRangeSchema
  .safeExtend({
    q: searchTextSchema.optional(),
    from: day.optional(),
    to: day.optional(),
    categoryId: id.optional(),
    payment: z.enum([...payment.options, 'none']).optional(),
    payerId: id.optional(),
  })
  .refine(
    ({from, to}) => !from || !to || from <= to,
    problem('ends_before_start', 'to'),
  );

export const searchQuerySchema = criteriaSchema.safeExtend({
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
  /** The items that matched. Empty when the whole entry did. */
  lineIds: z.array(id),
  /** The entry's total, or what those items cost after their discounts and tax. */
  matchedYen: z.int(),
});

/** `expenseYen` is net of refunds. */
const totalsSchema = z.object({expenseYen: z.int(), incomeYen: z.int()});

/** The count is of every match. The sums are of ordinary entries, with the others apart. */
const figuresSchema = totalsSchema.extend({
  count: z.int(),
  special: totalsSchema,
  excluded: totalsSchema,
});

/** Newest first. The figures cover every page. */
export const searchPageSchema = figuresSchema.extend({
  matches: z.array(matchSchema),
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

export type SearchCriteria = z.infer<typeof criteriaSchema>;
export type SearchFilters = Omit<SearchCriteria, 'q'>;
export type SearchFigures = z.infer<typeof figuresSchema>;
export type SearchQuery = z.infer<typeof searchQuerySchema>;
export type SearchPage = z.infer<typeof searchPageSchema>;
export type PriceQuery = z.infer<typeof priceQuerySchema>;
export type Purchase = z.infer<typeof purchaseSchema>;
