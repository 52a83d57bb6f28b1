import type {Entry, EntryContent} from '@tsumoreshi/core/api/entries';
import type {Kind} from '@tsumoreshi/core/api/fields';
import {uncategorisedOf} from '@tsumoreshi/core/book/categories';
import type {Clock} from '@tsumoreshi/core/dates';
import {newestFirst} from '@tsumoreshi/core/search/newest-first';
import type {Account} from './records';

type Origin = Pick<Entry, 'id'> &
  Partial<Pick<Entry, 'receiptImageKey' | 'recurringId'>>;

/** Uncategorised, unless the member has that category and it is of that kind. */
export const ownCategoryId = (
  {categories}: Account,
  kind: Kind,
  id: string | null,
): string =>
  (
    categories.find(category => category.id === id && category.kind === kind) ??
    uncategorisedOf(categories, kind)
  ).id;

export function putEntry(account: Account, entry: Entry): Entry {
  const own = (id: string | null) => ownCategoryId(account, entry.kind, id);
  const stored = {
    ...entry,
    categoryId: entry.categoryId && own(entry.categoryId),
    lines: entry.lines.map(line => ({
      ...line,
      categoryId: own(line.categoryId),
    })),
  };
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

export function removeEntry(
  {entries, photos, tombstones}: Account,
  id: string,
): void {
  photos.delete(entries.get(id)?.receiptImageKey ?? '');
  entries.delete(id);
  tombstones.add(id);
}

export const entriesOf = (account: Account): Entry[] =>
  [...account.entries.values()].reverse().sort(newestFirst);
