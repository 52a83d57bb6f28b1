import type {Entry} from '@tsumoreshi/core/api/entries';
import {isInPeriod, type Period} from '@tsumoreshi/core/periods';
import type {BookEntry} from '../../models/book-entry';
import {latestCopies} from '../cache/apply-changes';
import {
  isChangedElsewhere,
  queued,
  type EntryOperation,
} from '../outbox/operation';
import {replacedBy, settledAt} from './entry-steps';

export type EntryOperations = ReadonlyMap<string, EntryOperation>;

const STATUS = {
  queued: 'queued',
  offered: 'queued',
  failed: 'failed',
  accepted: 'registered',
} as const;

/** Keeps an unsent entry the same object until it changes, so that its row is not drawn again. */
const made = new WeakMap<EntryOperation, BookEntry>();

export function entryOf(operation: EntryOperation): BookEntry {
  const {base, deleting, failure, value} = operation;
  const entry = made.get(operation) ?? {
    // A delete that met an edit leaves the edit in the book until the member has chosen.
    ...(deleting && base && isChangedElsewhere(failure) ? base : value),
    id: operation.id,
    status: STATUS[operation.state],
    failure,
    version: operation.version,
    authorId: operation.authorId,
    receiptImageKey: operation.receiptImageKey,
    imageHash: operation.imageHash,
    photoName: operation.photoName,
    recurringId: operation.recurringId,
    registeredAt: operation.registeredAt,
  };
  made.set(operation, entry);
  return entry;
}

/** Undefined for an entry that is being deleted. A delete that failed shows its entry again. */
export function shownEntry(
  operation: EntryOperation,
  cached?: Entry,
): BookEntry | undefined {
  const {deleting, state, version} = operation;
  const isSuperseded =
    state === 'accepted' &&
    cached &&
    cached.version >= (version ?? 1) + Number(deleting);
  if (isSuperseded) {
    return cached;
  }
  return deleting && state !== 'failed' ? undefined : entryOf(operation);
}

/** A book's operations, with a delete for each entry that one of them is going to replace. */
export function operationsIn(
  bookKey: string,
  operations: EntryOperations,
): EntryOperations {
  const own = [...operations.values()].filter(({book}) => book === bookKey);
  const deletes = own
    .flatMap(operation => replacedBy(operation) ?? [])
    .map(entry => queued({...settledAt(bookKey, entry), deleting: true}));
  return new Map([...own, ...deletes].map(one => [one.id, one]));
}

const descending = (a: string, b: string) => Number(a < b) - Number(a > b);

const newestFirst = (a: BookEntry, b: BookEntry) =>
  descending(a.date, b.date) ||
  descending(a.registeredAt, b.registeredAt) ||
  descending(a.id, b.id);

/** The cached entries with the outbox laid over them, newest first. */
export function overlay(
  cached: readonly Entry[],
  operations: EntryOperations,
  period?: Period,
): BookEntry[] {
  const byId = new Map(latestCopies(cached).map(entry => [entry.id, entry]));
  return [
    ...[...byId.values()].filter(({id}) => !operations.has(id)),
    ...[...operations.values()].flatMap(
      operation => shownEntry(operation, byId.get(operation.id)) ?? [],
    ),
  ]
    .filter(entry => !period || isInPeriod(entry.date, period))
    .sort(newestFirst);
}
