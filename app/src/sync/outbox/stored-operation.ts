import type {Corrections} from '@tsumoreshi/core/api/corrections';
import {
  entryContentSchema,
  type EntryContent,
} from '@tsumoreshi/core/api/entries';
import {errorSchema} from '@tsumoreshi/core/api/errors';
import {z} from 'zod';
import {OWN_BOOK} from '../storage-keys';
import {
  failed,
  failureOf,
  isChangedElsewhere,
  isDeletedElsewhere,
  newEdit,
  type EntryOperation,
  type Operation,
} from './operation';

// Only outlines are checked. A rule that is tightened later must fail an operation visibly, at the server.
const outlined = <Value>(outline: z.ZodType) =>
  z.custom<Value>(value => outline.safeParse(value).success);

const contentOutline = z.object({
  date: z.string(),
  totalYen: z.number(),
  lines: z.array(z.object({})),
});

const common = z.object({
  format: z.literal(2),
  book: z.string(),
  id: z.string(),
  position: z.number(),
  earlier: z.array(z.object({})),
});

const format2 = outlined<Operation>(
  z.union([
    common.extend({kind: z.literal('entry'), value: contentOutline}),
    common.extend({
      kind: z.enum([
        'category',
        'order',
        'budget',
        'recurring',
        'book',
        'profile',
      ]),
      value: z.object({}),
    }),
  ]),
);

/** The defaults of the fields that format 1 did not have. */
const DEFAULTS = Object.fromEntries(
  Object.entries(entryContentSchema.shape).flatMap(([field, schema]) => {
    const {data} = schema.safeParse(undefined);
    return data === undefined ? [] : [[field, data]];
  }),
);

const content = outlined<EntryContent>(contentOutline).transform(
  (stored): EntryContent => ({...DEFAULTS, ...stored}),
);

const format1 = z.object({
  format: z.literal(1),
  id: z.string(),
  position: z.number(),
  version: z.number().nullable(),
  registeredAt: z.string(),
  recurringId: z.string().nullable(),
  receiptImageKey: z.string().nullable(),
  writes: z.array(z.object({operationId: z.string(), content})),
  removal: content.optional(),
  photoName: z.string().optional(),
  corrections: z.custom<Corrections>().optional(),
  failure: errorSchema.optional(),
});

/** Format 1 kept no copy to merge from, so an edit that another phone has overtaken always asks. */
function upgraded(stored: z.infer<typeof format1>): EntryOperation | null {
  const {format, writes, removal, failure, ...kept} = stored;
  const last = writes.at(-1);
  const value = last?.content ?? removal;
  if (!value) {
    return null;
  }
  const operation: EntryOperation = {
    ...newEdit(OWN_BOOK, kept.id, last ? null : value, value),
    ...kept,
    ...(last && {operationId: last.operationId}),
    kind: 'entry',
    deleting: removal !== undefined,
    earlier: writes.slice(0, -1).map(write => write.content),
  };
  if (!failure || removal) {
    return operation;
  }
  // It holds the other phone's version number but not its content. Sent on the one before, it fetches that and asks.
  if (isChangedElsewhere(failure)) {
    return {...operation, version: Math.max(1, (kept.version ?? 0) - 1)};
  }
  return isDeletedElsewhere(failure) || failure.code === 'not_found'
    ? failed({...operation, restoring: true}, failureOf('entry_deleted'))
    : failed(operation, failure);
}

export const storedOperationSchema = z.union([
  format2,
  format1.transform(upgraded),
]);
