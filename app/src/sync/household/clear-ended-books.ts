import type {QueryClient} from '@tanstack/query-core';
import {counterpartIds} from '@tsumoreshi/core/book/writes/moves';
import type {Services} from '../../services/services';
import type {OpenBook} from '../book';
import type {BookRecords} from '../cache/apply-changes';
import type {CacheStore} from '../cache/cache-store';
import {removeKeys} from '../clean-up';
import {bookOf, type Drafts} from '../drafts/drafts';
import {queued, type EntryOperation, type Operation} from '../outbox/operation';
import type {Outbox} from '../outbox/outbox';
import {
  bookPrefix,
  BOOKS_ROOT,
  cachePrefix,
  firstRunKey,
  namesUnder,
  OWN_BOOK,
} from '../storage-keys';
import {inOwnBook} from './in-own-book';

export interface ClearingParts extends Pick<Services, 'files' | 'storage'> {
  accountKey: string;
  memberId: string;
  drafts: Drafts;
  outbox: Outbox;
  queryClient: QueryClient;
  store: CacheStore;
  sendAll: () => Promise<void>;
}

/** What became of the work that a household never got. */
export interface Ending {
  /** New entries and drafts, which are now in the member's own book. */
  kept: number;
  /** Changes to what stays in the household. */
  dropped: number;
}

interface Clearing {
  own: OpenBook;
  isOpen: (bookKey: string) => boolean;
  /** Also looks for books of which only a cache is left. */
  searchesStorage: boolean;
  tell: (ending: Ending) => Promise<void>;
}

/** An entry of the member's that the household never got, or that a restore took from it. */
const isOnlyCopy = (operation: Operation, memberId: string) =>
  operation.kind === 'entry' &&
  !operation.deleting &&
  (operation.restoring
    ? operation.authorId === memberId && !operation.base && !operation.failure
    : operation.version === null);

/** The cache goes last, so that after a kill the categories can still be matched. */
async function clearBook(
  parts: ClearingParts,
  {own, tell}: Clearing,
  bookKey: string,
) {
  const {accountKey, drafts, files, outbox, queryClient, storage} = parts;
  const operations = () => outbox.list().filter(({book}) => book === bookKey);
  const receipts = drafts.pile.get().filter(item => bookOf(item) === bookKey);
  const unsent = operations().filter(({state}) => state !== 'accepted');
  const isKept = (one: Operation) => isOnlyCopy(one, parts.memberId);
  const added = unsent.filter(isKept);
  await tell({
    kept: added.length + receipts.length,
    dropped: unsent.length - added.length,
  });

  const held = await parts.store.read<BookRecords>(
    `${bookPrefix(bookKey)}records`,
  );
  const ids = counterpartIds(
    held?.data.categories ?? [],
    await own.categories(),
  );
  for (const {entryId} of receipts) {
    drafts.moveTo(entryId, OWN_BOOK, ids);
  }
  for (const {id} of added) {
    await outbox.update<EntryOperation>(id, now =>
      now && isKept(now) ? queued(inOwnBook(now, ids)) : undefined,
    );
  }
  const dropped = operations().filter(one => !isKept(one));
  for (const operation of dropped) {
    if (operation.kind === 'entry' && operation.photoName) {
      await files.remove(operation.photoName);
    }
  }
  await outbox.remove(dropped);

  queryClient.removeQueries({
    predicate: ({queryHash}) => queryHash.includes(bookKey),
  });
  await removeKeys(
    storage,
    key =>
      key.startsWith(cachePrefix(accountKey) + bookPrefix(bookKey)) ||
      key === firstRunKey(accountKey, bookKey),
  );
  void parts.sendAll();
}

/** Takes every household that the member is out of off this phone. It is safe to repeat, and to cut short. */
export async function clearEndedBooks(
  parts: ClearingParts,
  clearing: Clearing,
): Promise<void> {
  const {drafts, outbox, store} = parts;
  await Promise.all([outbox.load(), drafts.loaded]);
  const cached = clearing.searchesStorage ? await store.names() : [];
  const bookKeys = new Set([
    ...namesUnder(BOOKS_ROOT, cached).map(name => name.replace(/\/.*/, '')),
    ...outbox.list().map(({book}) => book),
    ...drafts.pile.get().map(bookOf),
  ]);
  for (const bookKey of bookKeys) {
    if (!clearing.isOpen(bookKey)) {
      await clearBook(parts, clearing, bookKey);
    }
  }
}
