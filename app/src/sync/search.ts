import type {PriceQuery, SearchPage} from '@tsumoreshi/core/api/search';
import {newestFirst} from '@tsumoreshi/core/search/newest-first';
import {purchasesOf} from '@tsumoreshi/core/search/purchases';
import {searchEntries} from '@tsumoreshi/core/search/search-entries';
import {isFinalRefusal} from '../middleware/backend-errors';
import type {BookEntry} from '../models/book-entry';
import {latestCopies, overlay} from './overlay';
import type {PendingById} from './pending';
import type {SyncClient} from './sync-client';

export interface SearchResults {
  matches: {entry: BookEntry; lineIds: string[]; matchedYen: number}[];
  count: number;
  expenseYen: number;
  incomeYen: number;
  /** Why only the months cached on this phone were searched, if so. */
  failure?: unknown;
}

export type Page = SearchPage & {failure?: unknown};

async function cachedInstead({months}: SyncClient, error: unknown) {
  if (isFinalRefusal(error)) {
    throw error;
  }
  return latestCopies(await months.everyEntry());
}

export const fetchSearchPage = (
  member: SyncClient,
  q: string,
  cursor?: string,
): Promise<Page> =>
  member.api.search({q, cursor}).catch(async (error: unknown) => {
    // The cached months cannot continue a list that the server began.
    if (cursor) {
      throw error;
    }
    const entries = await cachedInstead(member, error);
    return {...searchEntries(entries, q), nextCursor: null, failure: error};
  });

/** Joins the pages and lays the outbox over them, sums included. */
export function searchResults(
  pages: Page[],
  pending: PendingById,
  q: string,
): SearchResults {
  const found = pages.flatMap(page => page.matches);
  const replaced = searchEntries(
    found.map(({entry}) => entry).filter(({id}) => pending.has(id)),
    q,
  );
  const unsent = searchEntries(overlay([], pending), q);
  const total = (figure: 'count' | 'expenseYen' | 'incomeYen') =>
    (pages[0]?.[figure] ?? 0) - replaced[figure] + unsent[figure];
  return {
    matches: [
      ...unsent.matches,
      ...found.filter(({entry}) => !pending.has(entry.id)),
    ].sort((a, b) => newestFirst(a.entry, b.entry)),
    count: total('count'),
    expenseYen: total('expenseYen'),
    incomeYen: total('incomeYen'),
    failure: pages[0]?.failure,
  };
}

export const fetchPurchases = (member: SyncClient, query: PriceQuery) =>
  member.api.listPurchases(query).then(
    purchases => ({purchases}),
    async (error: unknown) => {
      const entries = overlay(
        await cachedInstead(member, error),
        member.outbox.get().pending,
      );
      return {purchases: purchasesOf(entries, query), failure: error};
    },
  );
