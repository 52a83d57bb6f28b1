import type {Entry} from '@tsumoreshi/core/api/entries';
import {paidBy} from '@tsumoreshi/core/book/payers';
import {counterpartIds} from '@tsumoreshi/core/book/writes/moves';
import type {OpenBook} from '../book';
import type {BookRecords} from '../cache/apply-changes';
import type {EntryOperation} from '../outbox/operation';
import type {Outbox} from '../outbox/outbox';
import {withIds} from '../outbox/replace-ids';
import {inOwnBook} from './in-own-book';

/**
 * For a household that a restored server no longer has the member in, before it is cleared. Gives the entries that they
 * added to it, fitted to their own book, and moves those entries' operations there.
 */
export async function rescueEntries(
  outbox: Outbox,
  householdBook: OpenBook | null,
  held: BookRecords,
  current: BookRecords,
): Promise<Entry[]> {
  if (!householdBook || householdBook.key === current.household?.id) {
    return [];
  }
  // An entry with no author falls to the founder, so that one phone keeps it.
  const isOwn = ({authorId}: Pick<Entry, 'authorId'>) =>
    (authorId ?? held.household?.founderId) === held.profile.id;
  const ids = counterpartIds(
    await householdBook.categories(),
    current.categories,
  );
  await outbox.updateMany<EntryOperation>(
    [...outbox.get().entries.keys()].map(id => [
      id,
      now =>
        now?.book === householdBook.key && now.version !== null && isOwn(now)
          ? inOwnBook(now, ids)
          : undefined,
    ]),
  );
  return [...(await householdBook.cache.everyMonth()).values()]
    .flatMap(({entries}) => entries)
    .filter(isOwn)
    .map(entry => paidBy(withIds(entry, ids), undefined));
}
