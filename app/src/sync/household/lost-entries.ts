import type {Entry} from '@tsumoreshi/core/api/entries';
import {paidBy} from '@tsumoreshi/core/book/payers';
import {counterpartIds} from '@tsumoreshi/core/book/writes/moves';
import type {OpenBook} from '../book';
import type {BookRecords} from '../cache/apply-changes';
import {withIds} from '../outbox/replace-ids';

/** What the member added to a household that a restored server no longer has them in, fitted to their own book. */
export async function lostEntries(
  householdBook: OpenBook | null,
  held: BookRecords,
  current: BookRecords,
): Promise<Entry[]> {
  if (!householdBook || householdBook.key === current.household?.id) {
    return [];
  }
  const ids = counterpartIds(
    await householdBook.categories(),
    current.categories,
  );
  return [...(await householdBook.cache.everyMonth()).values()]
    .flatMap(({entries}) => entries)
    .filter(({authorId}) => authorId === held.profile.id)
    .map(entry => paidBy(withIds(entry, ids), undefined));
}
