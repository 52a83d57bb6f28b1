import {z} from 'zod';
import {LIMITS} from '../limits';
import {sumOf} from '../money';
import {correctionsSchema} from './corrections';
import {
  counting,
  cursor,
  day,
  id,
  importSource,
  instant,
  kind,
  memo,
  name,
  payment,
  revision,
} from './fields';
import {linesSchema, lineYen} from './lines';
import {imageHash} from './media';
import {medicalSchema} from './medical';
import {pointOutcomeSchema} from './points';
import {problem} from './problems';

const contentFields = z.object({
  kind,
  source: z.enum(['receipt', 'manual']),
  date: day,
  storeName: name.nullable(),
  totalYen: z.int().min(0).max(LIMITS.entryYen),
  /** Decides the figures only while the entry has no lines. */
  categoryId: id.nullable(),
  memo,
  /** Money back: the total stays positive and lowers spending. */
  refund: z.boolean(),
  payment: payment.nullable(),
  counting,
  lines: linesSchema,
  medical: medicalSchema.optional(),
  /** Who paid. Absent in a member's own book, and once that person has deleted their account. */
  payerId: id.optional(),
});

const content = contentFields.extend({
  memo: memo.default(''),
  refund: z.boolean().default(false),
  payment: payment.nullable().default(null),
  counting: counting.default('ordinary'),
});

/** What a member can write and change. The same rules hold in the forms and on the server. */
export const entryContentSchema = content.superRefine((entry, context) => {
  const isReceipt = entry.source === 'receipt';
  if (isReceipt && entry.storeName === null) {
    context.addIssue(problem('store_required', 'storeName'));
  }
  if (isReceipt && entry.lines.length === 0) {
    context.addIssue(problem('lines_required', 'lines'));
  }
  if (!isReceipt && entry.totalYen === 0) {
    context.addIssue(problem('amount_required', 'totalYen'));
  }
  if (entry.kind === 'income' && (isReceipt || entry.refund)) {
    context.addIssue(problem('expense_only', 'kind'));
  }
  if (
    entry.lines.length > 0 &&
    sumOf(entry.lines, lineYen) !== entry.totalYen
  ) {
    context.addIssue(problem('total_mismatch', 'totalYen'));
  }
});

/** Counts the edits that members have made. A change that is nobody's edit raises only the revision. */
const version = z.int().min(1).max(1_000_000_000);

/** Of an entry that a phone sends back, after the server lost it or another phone deleted it. */
const restorationSchema = z.object({
  operationId: id,
  baseVersion: version,
  registeredAt: instant.refine(
    value => day.safeParse(value.slice(0, 10)).success,
    problem('date_out_of_range'),
  ),
  recurringId: id.nullable(),
  authorId: id.optional(),
});

/** The entry's id also names its creation: sending it again returns the first answer. */
export const newEntrySchema = entryContentSchema
  .safeExtend({
    id,
    receiptImageKey: id.nullable().default(null),
    imageHash: imageHash.nullable().default(null),
    /** What the member fixed on this receipt, to be remembered for the next. */
    corrections: correctionsSchema.optional(),
    /** The entry that it takes the place of, and whose imported rows it stands for from now on. */
    replacesId: id.optional(),
    /** It then needs no photo, has no age limit, never earns and is never shared. */
    restored: restorationSchema.optional(),
  })
  .refine(
    entry =>
      entry.restored !== undefined ||
      (entry.receiptImageKey === null
        ? entry.source === 'manual'
        : entry.imageHash !== null),
    problem('photo_required', 'receiptImageKey'),
  );

/**
 * An edit keeps the entry's source, its photo and every field that is left out.
 * Sending an operation again returns its first answer.
 */
export const entryChangeSchema = contentFields.partial().extend({
  operationId: id,
  baseVersion: version,
  corrections: correctionsSchema.optional(),
  /** It sends back what the server lost, so a receipt's date has no age limit. */
  restored: z.boolean().optional(),
});

/** With a base, a delete is refused if the entry has been edited since. */
export const entryDeletionSchema = z.object({
  baseVersion: z.coerce.number().pipe(version).optional(),
});

export const entrySchema = content.extend({
  id,
  version,
  revision,
  status: z.literal('registered'),
  receiptImageKey: id.nullable(),
  /** Of its photo as it was uploaded. Absent if it came without one. */
  imageHash: imageHash.optional(),
  /** Who added it. Absent where `payerId` would be. */
  authorId: id.optional(),
  /** The recurring entry that made this one. */
  recurringId: id.nullable(),
  /** The card or wallet whose statement it was imported from. */
  statement: importSource.nullish(),
  registeredAt: instant,
  updatedAt: instant,
});

/** `points` is null for a manual entry. */
export const registrationSchema = z.object({
  entry: entrySchema,
  points: pointOutcomeSchema.nullable(),
});

export const entryQuerySchema = z
  .object({from: day, to: day, cursor: cursor.optional()})
  .refine(range => range.from <= range.to, problem('ends_before_start', 'to'));

/** Newest first. */
export const entryPageSchema = z.object({
  entries: z.array(entrySchema),
  nextCursor: cursor.nullable(),
  /** The page holds every change up to this one. */
  revision,
  /** As `since`, it gives the changes after that revision. */
  changesCursor: cursor,
});

export type EntryContent = z.infer<typeof entryContentSchema>;
export type NewEntry = z.infer<typeof newEntrySchema>;
export type EntryChange = z.infer<typeof entryChangeSchema>;
export type Entry = z.infer<typeof entrySchema>;
export type Registration = z.infer<typeof registrationSchema>;
export type EntryQuery = z.infer<typeof entryQuerySchema>;
export type EntryPage = z.infer<typeof entryPageSchema>;
export type Restoration = z.infer<typeof restorationSchema>;
