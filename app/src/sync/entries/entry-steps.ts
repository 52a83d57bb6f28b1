import type {Category} from '@tsumoreshi/core/api/categories';
import type {Entry, EntryContent} from '@tsumoreshi/core/api/entries';
import {contentOf, mergeEntry} from '@tsumoreshi/core/book/merge';
import {withKnownCategories} from '@tsumoreshi/core/book/writes/known-categories';
import {dequal} from 'dequal/lite';
import type {BookEntry} from '../../models/book-entry';
import {
  awaitsMember,
  CHANGED_ELSEWHERE,
  commonBase,
  edited,
  failed,
  failureOf,
  isConflict,
  newEdit,
  queued,
  type EntryOperation,
} from '../outbox/operation';

export const FIRST_VERSION = 1;

/** The server replaces a category that it does not have, which is nobody's edit. */
const asFiled = (categories: Category[], content: EntryContent) =>
  categories.length > 0 ? withKnownCategories(categories, content) : content;

/** An operation with nothing to send, which stands for that copy. */
export function settledAt(book: string, entry: BookEntry): EntryOperation {
  const {id, authorId, registeredAt, recurringId, receiptImageKey} = entry;
  const content = contentOf(entry);
  return {
    ...newEdit(book, id, content, content),
    kind: 'entry',
    state: 'accepted',
    version: entry.version ?? FIRST_VERSION,
    authorId,
    registeredAt,
    recurringId,
    receiptImageKey,
    imageHash: entry.imageHash,
  };
}

/** An entry that is deleted or discarded before it arrives replaces nothing. */
export const replacedBy = (
  operation?: EntryOperation,
): BookEntry | undefined =>
  operation?.deleting ? undefined : operation?.replaces;

/** What the member still wants, now building on that copy. */
const movedOnto = (
  {book, value, deleting, restoring, corrections}: EntryOperation,
  entry: Entry,
): EntryOperation =>
  queued({...settledAt(book, entry), value, deleting, restoring, corrections});

/** Lays what was typed in a form over the entry, which may have moved on since the form opened. */
export function saved(
  current: EntryOperation,
  opened: BookEntry,
  typed: EntryContent,
  categories: Category[],
): EntryOperation {
  if (current.deleting && current.state === 'queued') {
    throw new Error('The entry is being deleted');
  }
  const {merged, conflict} = dequal(contentOf(opened), current.value)
    ? {merged: typed, conflict: false}
    : mergeEntry({
        base: asFiled(categories, contentOf(opened)),
        mine: asFiled(categories, typed),
        theirs: asFiled(categories, current.value),
      });
  if (dequal(merged, current.value) && !awaitsMember(current)) {
    return current;
  }
  const next = edited(current, merged);
  // Only a member who has seen the other version may replace it.
  const unseen = isConflict(current.failure) && !isConflict(opened.failure);
  if (unseen && current.failure) {
    return failed(next, current.failure);
  }
  return conflict ? failed(next, CHANGED_ELSEWHERE) : next;
}

/** The server took `sent`. It answers a repeated create as it did the first, whatever has been typed since. */
export function accepted(
  now: EntryOperation,
  sent: EntryOperation,
  entry: Entry,
  categories: Category[],
): EntryOperation {
  const isDone =
    (sent.version !== null && now.operationId === sent.operationId) ||
    dequal(
      asFiled(categories, now.value),
      asFiled(categories, contentOf(entry)),
    );
  return isDone && !now.deleting
    ? {...settledAt(now.book, entry), corrections: now.corrections}
    : movedOnto(now, entry);
}

/** The server's copy is not the one that the operation built on. */
export function overtaken(
  operation: EntryOperation,
  entry: Entry,
  categories: Category[],
): EntryOperation {
  const file = (content: EntryContent) => asFiled(categories, content);
  const mine = file(operation.value);
  const theirs = file(contentOf(entry));
  // A lower version is from a restored server, whose older values are no edit to merge with.
  const wentBack = entry.version < (operation.version ?? FIRST_VERSION);
  const base = commonBase(
    {
      ...operation,
      base: operation.base && !wentBack ? file(operation.base) : null,
      value: mine,
      earlier: operation.earlier.map(fields => file({...mine, ...fields})),
    },
    theirs,
  );
  const {merged, conflict} = mergeEntry({base, mine, theirs});
  if (operation.deleting) {
    const next = movedOnto(operation, entry);
    return dequal(base, theirs) ? next : failed(next, CHANGED_ELSEWHERE);
  }
  if (dequal(merged, theirs)) {
    return settledAt(operation.book, entry);
  }
  const next = movedOnto({...operation, value: merged}, entry);
  return conflict ? failed(next, CHANGED_ELSEWHERE) : next;
}

/** Nothing is left to send, and its book does not have the entry. */
export const ended = (operation: EntryOperation): EntryOperation => ({
  ...operation,
  base: null,
  photoName: undefined,
  state: 'accepted',
  deleting: true,
});

export function deletedElsewhere(operation: EntryOperation): EntryOperation {
  // A create that was never edited did arrive, so whoever deleted it saw all of it.
  const isNothingLost =
    operation.deleting ||
    (operation.version === null && operation.earlier.length === 0);
  const gone = {...operation, base: null, photoName: undefined};
  return isNothingLost
    ? ended(operation)
    : failed({...gone, restoring: true}, failureOf('entry_deleted'));
}

/** The server has lost the entry, or has that older copy of it. */
export const offered = (
  operation: EntryOperation,
  older?: Entry | null,
): EntryOperation => ({
  ...(older ? movedOnto(operation, older) : {...operation, base: null}),
  state: 'offered',
  restoring: true,
});

/** Goes back to the server's copy, if there is one. Null when the cache alone can show that. */
export function discarded(operation: EntryOperation): EntryOperation | null {
  const {base, restoring, version} = operation;
  // An earlier try may still arrive, and may have left a photo. Sending a delete sees to both.
  if (version === null && !restoring) {
    return queued({...operation, deleting: true});
  }
  return (
    base &&
    settledAt(operation.book, {...operation, ...base, status: 'registered'})
  );
}
