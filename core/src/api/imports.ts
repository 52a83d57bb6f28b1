import {z} from 'zod';
import {LIMITS} from '../limits';
import {newCategorySchema} from './categories';
import {entryContentSchema} from './entries';
import {id, instant, name, revision} from './fields';

export const ROW_KEYS_PER_CALL = 15_000;

/** A row of our own export has this and its entry's id as its key, so the book it came from knows it too. */
export const OWN_ROW_PREFIX = 'entry:';

/** Names one row of a file, so that the same row in a later file is known again. */
const rowKey = z.string().regex(/^[\w:-]{1,60}$/);

export const rowKeysSchema = z.object({
  rowKeys: z.array(rowKey).max(ROW_KEYS_PER_CALL),
});

/** `categories` are the new ones that the member agreed to in the preview. */
export const newImportSchema = z.object({
  id,
  fileName: name,
  categories: z.array(newCategorySchema).max(LIMITS.categories),
});

export const importSchema = z.object({
  id,
  fileName: name,
  entryCount: z.int(),
  createdAt: instant,
  revision,
});

/** Earns no points, is never shared, and is not held to a receipt's age limit. */
const importedEntrySchema = entryContentSchema.safeExtend({
  id,
  rowKeys: z.array(rowKey).min(1).max(LIMITS.linesPerEntry),
});

// Each entry is a list item, and so is its first row key.
const ENTRIES_PER_BATCH = LIMITS.jsonListItems / 2;

export const importBatchSchema = z.object({
  entries: z.array(importedEntrySchema).min(1).max(ENTRIES_PER_BATCH),
});

/** An entry is skipped whole when the book already has any of its rows. */
export const importProgressSchema = z.object({
  added: z.int(),
  skipped: z.int(),
});

export type NewImport = z.infer<typeof newImportSchema>;
export type Import = z.infer<typeof importSchema>;
export type ImportedEntry = z.infer<typeof importedEntrySchema>;
export type ImportProgress = z.infer<typeof importProgressSchema>;
