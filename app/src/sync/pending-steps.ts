import type {Entry, EntryContent} from '@tsumoreshi/core/api/entries';
import type {ErrorBody} from '@tsumoreshi/core/api/errors';
import {monthOf} from '@tsumoreshi/core/dates';
import {v4 as uuid} from 'uuid';
import type {Pending, Write} from './pending';

const PHOTO_FAULTS = ['photo_missing', 'photo_too_large', 'photo_unreadable'];

export const isDeletedElsewhere = (failure?: ErrorBody): boolean =>
  failure?.code === 'entry_deleted' || failure?.code === 'not_found';

/** The server's copy is no longer the one that the write built on. */
export const isConflict = (failure?: ErrorBody): boolean =>
  failure?.code === 'entry_overtaken' || isDeletedElsewhere(failure);

const writeOf = (content: EntryContent): Write => ({
  operationId: uuid(),
  content,
});

/** What the member typed, leaving out the categories, which the server may replace. */
const typed = (entry: EntryContent) =>
  JSON.stringify([
    [
      entry.kind,
      entry.date,
      entry.storeName,
      entry.totalYen,
      entry.memo,
      entry.refund,
    ],
    entry.lines.map(line => [line.name, line.quantity, line.unitPriceYen]),
  ]);

export function edited(pending: Pending, content: EntryContent): Pending {
  const {failure, ...kept} = pending;
  if (kept.removal) {
    throw new Error('The entry is being deleted');
  }
  if (!failure) {
    return {...kept, writes: [...kept.writes.slice(0, 1), writeOf(content)]};
  }
  // No edit can mend a photo, and only a manual entry may go without one.
  if (PHOTO_FAULTS.includes(failure.code)) {
    const {photoName, upload, ...withoutPhoto} = kept;
    return {...withoutPhoto, writes: [writeOf({...content, source: 'manual'})]};
  }
  return {...kept, writes: [writeOf(content)]};
}

/** A create may have left a photo on the phone and on the server, which sending a removal tidies up. */
export const discarded = (pending: Pending): Pending =>
  pending.version === null
    ? {...pending, removal: pending.writes[0]?.content}
    : {...pending, writes: []};

/** The first write was accepted. The next builds on the version that it made. */
export function accepted(pending: Pending, entry: Entry): Pending {
  const {photoName, upload, corrections, writes, ...kept} = pending;
  const [sent, ...later] = writes;
  // A draft that is registered again after a kill gets the first answer, though it may have been edited since.
  const wasIgnored =
    sent &&
    pending.version === null &&
    later.length === 0 &&
    typed(sent.content) !== typed(entry);
  return {
    ...kept,
    writes: wasIgnored ? writes : later,
    version: entry.version,
    month: monthOf(entry.date),
    receiptImageKey: entry.receiptImageKey,
    registeredAt: entry.registeredAt,
  };
}

/** Keeps the last thing that the member typed. `current` is the copy that overtook it, which a resend replaces. */
export function writeRefused(
  pending: Pending,
  failure: ErrorBody,
  current?: Entry | null,
): Pending {
  const {version, writes} = pending;
  // This create did arrive, and another phone has since deleted the entry.
  if (
    version === null &&
    failure.code === 'entry_deleted' &&
    writes.length === 1
  ) {
    return discarded({...pending, failure});
  }
  return {
    ...pending,
    ...(current && {version: current.version, month: monthOf(current.date)}),
    writes: writes.slice(-1),
    failure,
  };
}

export function removalRefused(
  {removal, ...kept}: Pending,
  failure: ErrorBody,
): Pending {
  const writes =
    kept.writes.length === 0 && removal ? [writeOf(removal)] : kept.writes;
  return writeRefused({...kept, writes}, failure);
}
