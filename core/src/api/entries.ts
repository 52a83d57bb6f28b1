import {z} from 'zod';
import {LIMITS} from '../limits';
import {sumOf} from '../money';
import {correctionsSchema} from './corrections';
import {cursor, day, id, instant, kind, memo, name} from './fields';
import {linesSchema, lineYen} from './lines';
import {imageHash} from './media';
import {pointOutcomeSchema} from './points';
import {problem} from './problems';

const content = z.object({
  kind,
  source: z.enum(['receipt', 'manual']),
  date: day,
  storeName: name.nullable(),
  totalYen: z.int().min(0).max(LIMITS.entryYen),
  /** Decides the figures only while the entry has no lines. */
  categoryId: id.nullable(),
  memo: memo.default(''),
  /** Money back: the total stays positive and lowers spending. */
  refund: z.boolean().default(false),
  lines: linesSchema,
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

/** The entry's id also names its creation: sending it again returns the first answer. */
export const newEntrySchema = entryContentSchema
  .safeExtend({
    id,
    receiptImageKey: id.nullable().default(null),
    imageHash: imageHash.nullable().default(null),
    /** What the member fixed on this receipt, to be remembered for the next. */
    corrections: correctionsSchema.optional(),
  })
  .refine(
    entry =>
      entry.receiptImageKey === null
        ? entry.source === 'manual'
        : entry.imageHash !== null,
    problem('photo_required', 'receiptImageKey'),
  );

const version = z.int32().min(1);

/** An edit keeps the entry's source and photo. Sending an operation again returns its first answer. */
export const entryChangeSchema = entryContentSchema.safeExtend({
  operationId: id,
  baseVersion: version,
});

export const entrySchema = content.extend({
  id,
  version,
  status: z.literal('registered'),
  receiptImageKey: id.nullable(),
  /** The recurring entry that made this one. */
  recurringId: id.nullable(),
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
});

export type EntryContent = z.infer<typeof entryContentSchema>;
export type NewEntry = z.infer<typeof newEntrySchema>;
export type EntryChange = z.infer<typeof entryChangeSchema>;
export type Entry = z.infer<typeof entrySchema>;
export type Registration = z.infer<typeof registrationSchema>;
export type EntryQuery = z.infer<typeof entryQuerySchema>;
export type EntryPage = z.infer<typeof entryPageSchema>;
