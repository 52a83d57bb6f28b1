import type {Corrections} from '@tsumoreshi/core/api/corrections';
import type {EntryContent} from '@tsumoreshi/core/api/entries';
import {errorSchema} from '@tsumoreshi/core/api/errors';
import {z} from 'zod';

// Only the outline is checked. A rule that is tightened later must fail an entry visibly, at the server.
const outline = z.object({
  date: z.string(),
  totalYen: z.number(),
  lines: z.array(z.object({})),
});
const content = z.custom<EntryContent>(
  value => outline.safeParse(value).success,
);

/** All that is unsent of one entry. It is one stored value, so each step from one state to the next is atomic. */
export const pendingSchema = z
  .object({
    format: z.literal(1),
    id: z.string(),
    /** Orders the outbox, whatever the phone's clock does. */
    position: z.number(),
    /** The server's version that the first write builds on. While it is null, that write creates the entry. */
    version: z.number().nullable(),
    /** Where the cache holds the server's copy. */
    month: z.string(),
    registeredAt: z.string(),
    recurringId: z.string().nullable(),
    receiptImageKey: z.string().nullable(),
    /** The first may have reached the server, so it never changes. Later edits share the second place. */
    writes: z.array(z.object({operationId: z.string(), content})),
    /** Set by a delete: the entry as it was, to show again should the server refuse. */
    removal: content.optional(),
    photoName: z.string().optional(),
    upload: z.object({key: z.string(), imageHash: z.string()}).optional(),
    corrections: z.custom<Corrections>().optional(),
    /** Nothing is sent until the member has dealt with this. */
    failure: errorSchema.optional(),
  })
  .refine(pending => pending.writes.length > 0 || pending.removal);

export type Pending = z.infer<typeof pendingSchema>;
export type Write = Pending['writes'][number];
export type PendingById = ReadonlyMap<string, Pending>;

export const oldestFirst = (pending: PendingById): Pending[] =>
  [...pending.values()].sort((a, b) => a.position - b.position);
