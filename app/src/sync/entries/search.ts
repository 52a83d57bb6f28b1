import type {Category} from '@tsumoreshi/core/api/categories';
import type {
  PriceQuery,
  SearchCriteria,
  SearchFigures,
  SearchPage,
} from '@tsumoreshi/core/api/search';
import {LIMITS} from '@tsumoreshi/core/limits';
import {figuresOf, withReplaced} from '@tsumoreshi/core/search/figures';
import {newestFirst} from '@tsumoreshi/core/search/newest-first';
import {purchasesOf} from '@tsumoreshi/core/search/purchases';
import {
  searchEntries,
  type Match,
} from '@tsumoreshi/core/search/search-entries';
import {isFinalRefusal} from '../../middleware/backend-errors';
import type {BookEntry} from '../../models/book-entry';
import type {OpenBook} from '../book';
import {overlay, type EntryOperations} from './overlay';

export interface SearchResults extends SearchFigures {
  matches: Match<BookEntry>[];
  /** Why only the months cached on this phone were searched, if so. */
  failure?: unknown;
}

export interface Page extends SearchPage {
  failure?: unknown;
  /** The operations whose entries were left out of the matches and the sums. */
  leftOut: EntryOperations;
}

async function cachedInstead({cache}: OpenBook, error: unknown) {
  if (isFinalRefusal(error)) {
    throw error;
  }
  return [...(await cache.everyMonth()).values()].flatMap(
    ({entries}) => entries,
  );
}

/** The first page has the sums. They leave out entries with unsent changes, which may be on any page. */
export async function fetchSearchPage(
  book: OpenBook,
  criteria: SearchCriteria,
  categories: readonly Category[],
  cursor?: string,
): Promise<Page> {
  const none: EntryOperations = new Map();
  if (cursor) {
    return {...(await book.api.search({...criteria, cursor})), leftOut: none};
  }
  const leftOut = new Map(
    [...(await book.entryOperations())]
      .sort(([, a], [, b]) => (b.version ?? 0) - (a.version ?? 0))
      .slice(0, LIMITS.searchExclusions),
  );
  try {
    const page = await book.api.search({
      ...criteria,
      exclude: [...leftOut.keys()],
    });
    return {...page, leftOut};
  } catch (failure) {
    const found = searchEntries(
      await cachedInstead(book, failure),
      criteria,
      categories,
    );
    return {...found, nextCursor: null, leftOut: none, failure};
  }
}

/** Joins the pages and lays the outbox over them, sums included. */
export function searchResults(
  pages: Page[],
  current: EntryOperations,
  criteria: SearchCriteria,
  categories: readonly Category[],
): SearchResults {
  const [first] = pages;
  // An operation that has left the outbox stands in for its entry until the search is made again.
  const operations = new Map([...(first?.leftOut ?? []), ...current]);
  const found = pages.flatMap(page => page.matches);
  const replaced = found.filter(
    ({entry: {id}}) => operations.has(id) && !first?.leftOut.has(id),
  );
  const unsent = searchEntries(overlay([], operations), criteria, categories);
  return {
    matches: [
      ...unsent.matches,
      ...found.filter(({entry}) => !operations.has(entry.id)),
    ].sort((a, b) => newestFirst(a.entry, b.entry)),
    ...withReplaced(first ?? figuresOf([]), figuresOf(replaced), unsent),
    failure: first?.failure,
  };
}

export async function fetchPurchases(book: OpenBook, query: PriceQuery) {
  const operations = await book.entryOperations();
  try {
    const known = await book.api.listPurchases(query);
    const purchases = [
      ...purchasesOf(overlay([], operations), query),
      ...known.filter(({entryId}) => !operations.has(entryId)),
    ].sort(newestFirst);
    return {purchases, failure: undefined as unknown};
  } catch (failure) {
    const entries = overlay(await cachedInstead(book, failure), operations);
    return {purchases: purchasesOf(entries, query), failure};
  }
}
