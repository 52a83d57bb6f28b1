import {z} from 'zod';
import {LIMITS} from '../limits';
import {newCategorySchema} from './categories';
import {entryContentSchema, entrySchema} from './entries';
import {day, id, importSource, instant, name, revision} from './fields';

const ROW_KEYS_PER_CALL = 15_000;

/** A row of our own export has this and its entry's id as its key, so the book it came from knows it too. */
export const OWN_ROW_PREFIX = 'entry:';

/** Names one row of a file, so that the same row in a later file is known again. */
const rowKey = z.string().regex(/^[\w:-]{1,60}$/);

const rowKeysOfEntry = z.array(rowKey).min(1).max(LIMITS.linesPerEntry);

export const rowKeysSchema = z.object({
  rowKeys: z.array(rowKey).max(ROW_KEYS_PER_CALL),
});

/** The rows that the book has seen. Those that release 1.0.0 imported are under no entry. */
export const knownRowsSchema = rowKeysSchema.extend({
  entries: z.array(
    z.object({
      id,
      /** `paired` rows were left out as this entry's twin. */
      state: z.enum(['added', 'paired', 'deleted']),
      rowKeys: z.array(rowKey),
      /** The import that stored them. Rows of the book's own export have none. */
      importId: id.optional(),
      payerId: id.optional(),
    }),
  ),
});

export const twinQuerySchema = z.object({
  from: day,
  to: day,
  totalsYen: z.array(entrySchema.shape.totalYen).max(ROW_KEYS_PER_CALL),
});

/** Rows that are left out because the book has their purchase. `date` is the rows' own. */
const twinPairSchema = z.object({
  entryId: id,
  source: importSource,
  date: day,
  rowKeys: rowKeysOfEntry,
});

/** What decides whether an entry is a row's twin, with the rows that it already stands for. */
export const bookedPurchaseSchema = entrySchema
  .pick({
    id: true,
    kind: true,
    source: true,
    refund: true,
    date: true,
    totalYen: true,
    storeName: true,
    payment: true,
    payerId: true,
    recurringId: true,
    statement: true,
  })
  .extend({pairs: z.array(twinPairSchema.pick({source: true, date: true}))});

/** `categories` are the new ones that the member agreed to in the preview. */
export const newImportSchema = z.object({
  id,
  fileName: name,
  /** The same for the same rows, so that a file which is chosen again continues its import. */
  fileKey: rowKey.optional(),
  categories: z.array(newCategorySchema).max(LIMITS.categories),
});

export const importSchema = z.object({
  id,
  fileName: name,
  fileKey: rowKey.nullable().default(null),
  entryCount: z.int(),
  createdAt: instant,
  revision,
});

/** Earns no points, is never shared, and is not held to a receipt's age limit. */
const importedEntrySchema = entryContentSchema.safeExtend({
  id,
  rowKeys: rowKeysOfEntry,
  statement: importSource.optional(),
  /** The member wants it although its rows were paired, or its entry deleted. */
  letIn: z.boolean().optional(),
});

// Each entry is a list item, and so is its first row key.
const ENTRIES_PER_BATCH = LIMITS.jsonListItems / 2;

export const importBatchSchema = z.object({
  entries: z.array(importedEntrySchema).max(ENTRIES_PER_BATCH),
  pairs: z.array(twinPairSchema).max(ENTRIES_PER_BATCH).default([]),
});

/** An entry is skipped whole when the book already has any of its rows. */
export const importProgressSchema = z.object({
  added: z.int(),
  skipped: z.int(),
});

export type KnownRows = z.infer<typeof knownRowsSchema>;
export type TwinQuery = z.infer<typeof twinQuerySchema>;
export type TwinPair = z.infer<typeof twinPairSchema>;
export type BookedPurchase = z.infer<typeof bookedPurchaseSchema>;
export type NewImport = z.infer<typeof newImportSchema>;
export type Import = z.infer<typeof importSchema>;
export type ImportedEntry = z.infer<typeof importedEntrySchema>;
export type ImportBatch = z.infer<typeof importBatchSchema>;
export type ImportProgress = z.infer<typeof importProgressSchema>;
