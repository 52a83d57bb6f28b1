import type {Entry, EntryContent} from '@tsumoreshi/core/api/entries';
import type {Clock} from '@tsumoreshi/core/dates';
import {newestFirst} from '@tsumoreshi/core/search/newest-first';
import {fileEntry} from '@tsumoreshi/server/src/categories/filing';
import type {Account} from './records';

type Origin = Pick<Entry, 'id'> &
  Partial<Pick<Entry, 'receiptImageKey' | 'recurringId'>>;

export function putEntry(account: Account, entry: Entry): Entry {
  const stored = fileEntry(account.categories, entry);
  account.entries.set(stored.id, stored);
  return stored;
}

export function insertEntry(
  account: Account,
  clock: Clock,
  entry: EntryContent & Origin,
): Entry {
  const now = clock.now().toISOString();
  return putEntry(account, {
    receiptImageKey: null,
    recurringId: null,
    ...entry,
    version: 1,
    status: 'registered',
    registeredAt: now,
    updatedAt: now,
  });
}

export const entriesOf = (account: Account): Entry[] =>
  [...account.entries.values()].reverse().sort(newestFirst);
