import {z} from 'zod';
import {bookSchema} from './books';
import {budgetSchema} from './budgets';
import {categorySchema} from './categories';
import {correctionsSchema} from './corrections';
import {entrySchema} from './entries';
import {cursor, id, revision} from './fields';
import {householdSchema} from './households';
import {importSchema} from './imports';
import {profileSchema} from './profile';
import {recurringSchema} from './recurring';

/** Without `since`, the answer holds every record but the entries, which are fetched by month. */
export const changesQuerySchema = z.object({since: cursor.optional()});

const deletionSchema = z.object({
  kind: z.enum(['entry', 'category', 'budget', 'recurring', 'import']),
  id,
  revision,
});

/** What changed in a book, with each record as it is now. */
export const changesSchema = z.object({
  /** Null if its settings are unchanged. */
  book: bookSchema.nullable(),
  categories: z.array(categorySchema),
  budgets: z.array(budgetSchema),
  recurring: z.array(recurringSchema),
  imports: z.array(importSchema),
  corrections: correctionsSchema,
  entries: z.array(entrySchema),
  deleted: z.array(deletionSchema),
  /** The next call's `since`. */
  cursor,
  /** Every change up to this one has now been told. */
  revision,
  /** Another page is waiting. */
  more: z.boolean(),
  profile: profileSchema,
  /** The operation that last turned review sharing off. */
  lastWithdrawal: id.nullable(),
  /** The member's, whichever book is asked. */
  household: householdSchema.nullable(),
  /** Differs from the last one when the member's points need reading again. */
  pointsMark: z.string(),
});

export type Deletion = z.infer<typeof deletionSchema>;
export type RecordKind = Deletion['kind'];
export type Changes = z.infer<typeof changesSchema>;
