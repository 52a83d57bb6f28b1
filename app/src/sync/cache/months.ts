import {
  addMonths,
  firstDayOf,
  lastDayOf,
  type MonthKey,
} from '@tsumoreshi/core/dates';
import {nullIf, Unreachable} from '../../middleware/backend-errors';
import type {MemberApi} from '../../services/backend';
import {latestCopies, monthAfter, type Month} from './apply-changes';
import type {BookCache} from './book-cache';

const MONTHS_PREFETCHED = 13;
/** A book that changes faster than the phone can follow, as during an import, is tried again later. */
const MOST_CATCH_UPS = 5;

interface Download {
  value: Month;
  /** Where in the feed it stands. */
  cursor: string;
}

export async function fetchMonth(
  api: MemberApi,
  month: MonthKey,
): Promise<Download> {
  const range = {from: firstDayOf(month), to: lastDayOf(month)};
  const first = await api.listEntries(range);
  const pages = [first];
  for (let last = first; last.nextCursor; pages.push(last)) {
    last = await api.listEntries({...range, cursor: last.nextCursor});
  }
  return {
    cursor: first.changesCursor,
    value: {
      generation: null,
      incomplete: pages.some(({unreadable}) => unreadable.length > 0),
      entries: latestCopies(pages.flatMap(({entries}) => entries)),
    },
  };
}

/** Downloads each month once. The feed keeps it current from then on. */
export function createMonths(
  api: MemberApi,
  cache: BookCache,
  pull: () => Promise<void>,
) {
  const downloads = new Map<MonthKey, Promise<void>>();
  const downloadedSinceLaunch = new Set<MonthKey>();

  async function replayFeed(
    month: MonthKey,
    {value, cursor}: Download,
  ): Promise<Download> {
    const page = await api.readChanges(cursor).catch(nullIf('book_restored'));
    if (!page) {
      return fetchMonth(api, month);
    }
    const next = {value: monthAfter(page, month, value), cursor: page.cursor};
    return page.more ? replayFeed(month, next) : next;
  }

  /** If the book changed meanwhile, the cache and the download each follow the feed until they meet. */
  async function download(month: MonthKey) {
    let copy = await fetchMonth(api, month);
    const add = () => cache.addMonth(month, copy.value, copy.cursor);
    for (let round = 0; round < MOST_CATCH_UPS; round++) {
      if ((await add()) || (await pull().then(add))) {
        downloadedSinceLaunch.add(month);
        return cache.save().catch(() => {});
      }
      copy = await replayFeed(month, copy);
    }
    throw new Unreachable('The book keeps changing');
  }

  async function ensure(month: MonthKey, held?: Omit<Month, 'entries'>) {
    const isCurrent =
      held?.generation &&
      held.generation === (await cache.records())?.generation &&
      (!held.incomplete || downloadedSinceLaunch.has(month));
    if (!isCurrent && !downloads.has(month)) {
      downloads.set(
        month,
        download(month).finally(() => downloads.delete(month)),
      );
    }
    await (isCurrent || downloads.get(month));
  }

  return {
    /** A month that has missed changes is the query's data while it is downloaded again, also if that fails. */
    query: (month: MonthKey) => ({
      queryKey: cache.keyOf(`month/${month}`),
      async queryFn(): Promise<Month> {
        await ensure(month, await cache.month(month));
        const value = await cache.month(month);
        return value ?? Promise.reject(new Error('The month is not cached'));
      },
      staleTime: Infinity,
      // The feed leaves unchanged entries the same objects.
      structuralSharing: false,
    }),

    /** Keeps recent months readable offline, and mends any others that have missed changes. */
    async prefetch(thisMonth: MonthKey): Promise<void> {
      const indexes = await cache.indexes();
      // Next month too, since a period that starts mid-month reaches into it.
      const recent = Array.from({length: MONTHS_PREFETCHED + 1}, (_, back) =>
        addMonths(thisMonth, 1 - back),
      );
      // One at a time, which leaves the connection and the thread to the screens.
      for (const month of new Set([...recent, ...indexes.keys()])) {
        await ensure(month, indexes.get(month));
      }
    },
  };
}
