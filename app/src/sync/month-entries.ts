import {replaceEqualDeep} from '@tanstack/query-core';
import type {Entry} from '@tsumoreshi/core/api/entries';
import {monthOf, type MonthKey} from '@tsumoreshi/core/dates';

/** What the server said of one entry. Null means that it is deleted. */
export interface Acknowledgement {
  id: string;
  entry: Entry | null;
}

/** A month's entries after an acknowledgement. A repeated answer never replaces a later version. */
export function applied(
  entries: Entry[],
  month: MonthKey,
  {id, entry}: Acknowledgement,
): Entry[] {
  const held = entries.find(candidate => candidate.id === id);
  if (held && entry && held.version >= entry.version) {
    return entries;
  }
  const others = held ? entries.filter(other => other !== held) : entries;
  return entry && monthOf(entry.date) === month ? [entry, ...others] : others;
}

/** Keeps unchanged entries the same objects. React Query pairs by position, which one new entry shifts. */
export function sharedById(
  before: Entry[] | undefined,
  after: Entry[],
): Entry[] {
  const held = new Map(before?.map(entry => [entry.id, entry]));
  const shared = after.map(entry =>
    replaceEqualDeep(held.get(entry.id), entry),
  );
  return before?.length === shared.length &&
    shared.every(entry => entry === held.get(entry.id))
    ? before
    : shared;
}
