import {useInfiniteQuery, useQuery} from '@tanstack/react-query';
import type {AwardPage} from '@tsumoreshi/core/api/points';
import {useSync} from '../context/sync.context';

export const usePointSummary = () => useQuery(useSync().queries.pointSummary);

/** Newest first, a page at a time. */
export function useAwards() {
  const {api, queries} = useSync();
  return useInfiniteQuery<AwardPage>({
    queryKey: ['points', 'awards'],
    queryFn: ({pageParam}) =>
      api.listAwards((pageParam as string | null) ?? undefined),
    // Null, because that is what undefined would come back from storage as.
    initialPageParam: null,
    getNextPageParam: page => page.nextCursor,
    persister: queries.persister,
  });
}
