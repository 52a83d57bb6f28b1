import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
} from '@tanstack/react-query';
import type {PriceQuery} from '@tsumoreshi/core/api/search';
import {useCallback} from 'react';
import {useSync} from '../context/sync.context';
import {
  fetchPurchases,
  fetchSearchPage,
  searchResults,
  type Page,
} from '../sync/entries/search';
import {useEntryOperations} from './use-outbox';

/** `data` has the matches of every page so far. It is the last search's until this one is answered, and undefined for an empty one. */
export function useSearchResults(typed: string) {
  const {book} = useSync();
  const operations = useEntryOperations();
  const q = typed.trim();
  return useInfiniteQuery({
    queryKey: ['search', 'entries', q],
    queryFn: ({pageParam}) => fetchSearchPage(book, q, pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => page.nextCursor,
    select: useCallback(
      ({pages}: {pages: Page[]}) => searchResults(pages, operations, q),
      [operations, q],
    ),
    enabled: q !== '',
    placeholderData: q === '' ? undefined : keepPreviousData,
    staleTime: 0,
    gcTime: 0,
  });
}

/** `data` is `{purchases, failure}`, newest first. */
export function usePurchases(query: PriceQuery) {
  const {book} = useSync();
  return useQuery({
    queryKey: ['search', 'purchases', query],
    queryFn: () => fetchPurchases(book, query),
    staleTime: 0,
    gcTime: 0,
  });
}
