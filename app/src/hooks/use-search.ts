import {
  keepPreviousData,
  skipToken,
  useInfiniteQuery,
  useQuery,
} from '@tanstack/react-query';
import type {PriceQuery, SearchCriteria} from '@tsumoreshi/core/api/search';
import {useCallback} from 'react';
import {useSync} from '../context/sync.context';
import {
  fetchPurchases,
  fetchSearchPage,
  searchResults,
  type Page,
} from '../sync/entries/search';
import {useCategories} from './use-categories';
import {useEntryOperations} from './use-outbox';

export type Search = ReturnType<typeof useSearchResults>;

export const hasCriteria = (criteria: SearchCriteria) =>
  Object.values(criteria).some(one => one !== undefined);

/** `data` has the matches of every page so far. It is the last search's until this one is answered, and undefined for an empty one. */
export function useSearchResults(criteria: SearchCriteria) {
  const {book} = useSync();
  const operations = useEntryOperations();
  const categories = useCategories().data;
  const isAsked = hasCriteria(criteria);
  return useInfiniteQuery({
    queryKey: ['search', book.key, 'entries', criteria],
    queryFn:
      isAsked && categories
        ? ({pageParam}) =>
            fetchSearchPage(book, criteria, categories, pageParam)
        : skipToken,
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => page.nextCursor,
    select: useCallback(
      ({pages}: {pages: Page[]}) =>
        categories && searchResults(pages, operations, criteria, categories),
      [operations, criteria, categories],
    ),
    placeholderData: isAsked ? keepPreviousData : undefined,
    staleTime: 0,
    gcTime: 0,
  });
}

/** `data` is `{purchases, failure}`, newest first. */
export function usePurchases(query: PriceQuery) {
  const {book} = useSync();
  return useQuery({
    queryKey: ['search', book.key, 'purchases', query],
    queryFn: () => fetchPurchases(book, query),
    staleTime: 0,
    gcTime: 0,
  });
}
