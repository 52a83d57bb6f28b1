import type {Entry} from '@tsumoreshi/core/api/entries';
import {isInPeriod, type Period} from '@tsumoreshi/core/periods';
import type {BookEntry} from '../models/book-entry';
import type {Pending, PendingById} from './pending';

/** Keeps an unsent entry the same object until it changes, so that its row is not drawn again. */
const shown = new WeakMap<Pending, BookEntry>();

/** Undefined for an entry that is being deleted. */
export function unsentEntry(pending: Pending): BookEntry | undefined {
  const write = pending.writes.at(-1);
  if (write && !pending.removal && !shown.has(pending)) {
    shown.set(pending, {
      ...write.content,
      id: pending.id,
      status: pending.failure ? 'failed' : 'queued',
      failure: pending.failure,
      version: pending.version,
      receiptImageKey: pending.receiptImageKey,
      photoName: pending.photoName,
      recurringId: pending.recurringId,
      registeredAt: pending.registeredAt,
    });
  }
  return shown.get(pending);
}

const descending = (a: string, b: string) => Number(a < b) - Number(a > b);

const newestFirst = (a: BookEntry, b: BookEntry) =>
  descending(a.date, b.date) ||
  descending(a.registeredAt, b.registeredAt) ||
  descending(a.id, b.id);

/** An entry that another phone moved can be in two cached months until both are fetched again. */
export function latestCopies(entries: readonly Entry[]): Entry[] {
  const byId = new Map<string, Entry>();
  for (const entry of entries) {
    if (entry.version > (byId.get(entry.id)?.version ?? 0)) {
      byId.set(entry.id, entry);
    }
  }
  return [...byId.values()];
}

/** The cached entries with the outbox laid over them, newest first. */
export function overlay(
  cached: readonly Entry[],
  pending: PendingById,
  period?: Period,
): BookEntry[] {
  return [
    ...latestCopies(cached).filter(entry => !pending.has(entry.id)),
    ...[...pending.values()].flatMap(one => unsentEntry(one) ?? []),
  ]
    .filter(entry => !period || isInPeriod(entry.date, period))
    .sort(newestFirst);
}
