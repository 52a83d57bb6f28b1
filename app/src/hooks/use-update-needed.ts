import {useSync} from '../context/sync.context';
import {useQueryCache} from './use-query-cache';

/** Whether what is on screen lacks a record that this version of the app cannot read. */
export function useUpdateNeeded(): boolean {
  const {book, queryClient} = useSync();
  return useQueryCache(() =>
    queryClient
      .getQueriesData<{incomplete?: boolean}>({
        queryKey: book.cache.queryKey,
        type: 'active',
      })
      .some(([, data]) => data?.incomplete),
  );
}
