import type {QueryClient} from '@tanstack/query-core';
import type {MonthKey} from '@tsumoreshi/core/dates';
import {nullIf} from '../../middleware/backend-errors';
import type {MemberApi} from '../../services/backend';
import {coalesce} from '../../utils/mutex';
import {
  recordsAfter,
  type BookRecords,
  type FeedPage,
  type Month,
} from './apply-changes';
import type {BookCache} from './book-cache';

interface FeedParts {
  api: MemberApi;
  bookKey: string;
  cache: BookCache;
  queryClient: QueryClient;
  onPage: (page: FeedPage) => void;
  /** Keeps whatever the cache has and a restored server lacks. Resolves to the server's months. */
  onRestored: (
    held: BookRecords,
    snapshot: BookRecords,
  ) => Promise<Map<MonthKey, Month>>;
}

/** Returns `pull`, which resolves once the cache has everything that the server had when it was called. */
export function createFeed(parts: FeedParts) {
  const {api, bookKey, cache, queryClient, onRestored} = parts;
  let isFirstPull = true;

  /** Queries that ask the server themselves. */
  function tellQueries(
    {entries, deleted, pointsMark}: FeedPage,
    held: BookRecords,
  ) {
    if (entries.length + deleted.length > 0) {
      void queryClient.invalidateQueries({queryKey: ['search', bookKey]});
    }
    for (const [key] of queryClient.getQueriesData({
      queryKey: ['entry', bookKey],
    })) {
      const isIt = ({id}: {id: string}) => id === key.at(-1);
      queryClient.setQueryData(
        key,
        entries.find(isIt) ?? (deleted.some(isIt) ? null : undefined),
      );
    }
    if (pointsMark !== held.pointsMark) {
      void queryClient.invalidateQueries({queryKey: ['points']});
    }
  }

  async function restart(held?: BookRecords) {
    const snapshot = await api.readChanges();
    const isRestored =
      held && (held.cursor || held.book.id !== snapshot.book?.id);
    const months = isRestored
      ? await onRestored(held, recordsAfter(snapshot))
      : undefined;
    await cache.restart(snapshot, months);
    if (held) {
      void queryClient.invalidateQueries({
        predicate: ({queryKey}) => queryKey[0] !== 'photo',
      });
    }
  }

  /** The app may have been updated since it skipped a record. */
  async function fetchListsAgain() {
    const {categories, budgets, recurring, imports, incomplete} = recordsAfter(
      await api.readChanges(),
    );
    await cache.amendRecords({
      categories,
      budgets,
      recurring,
      imports,
      incomplete,
    });
  }

  /** Resolves to whether there is more. */
  async function pullPage(): Promise<boolean> {
    const held = await cache.records();
    const page =
      held?.cursor &&
      (await api.readChanges(held.cursor).catch(nullIf('book_restored')));
    if (!page) {
      await restart(held);
      return false;
    }
    await cache.apply(page, held);
    tellQueries(page, held);
    parts.onPage(page);
    if (isFirstPull && held.incomplete && !page.more) {
      await fetchListsAgain();
    }
    return page.more;
  }

  return coalesce(async () => {
    try {
      while (await pullPage());
      isFirstPull = false;
    } finally {
      // What cannot be stored now stays in memory, and goes with the next write.
      await cache.save().catch(() => {});
    }
  });
}
