import {notifyManager, useQuery} from '@tanstack/react-query';
import {useCallback, useSyncExternalStore} from 'react';
import {useSync} from '../context/sync.context';
import {nullIfGone} from '../middleware/backend-errors';
import type {BookEntry} from '../models/book-entry';
import {unsentEntry} from '../sync/overlay';
import {usePending} from './use-outbox';

interface OneEntry {
  entry: BookEntry | undefined;
  /** `gone`: deleted. `unavailable`: not on this phone, and the server cannot be reached. */
  state: 'loading' | 'ready' | 'gone' | 'unavailable';
  error: unknown;
  refetch: () => Promise<unknown>;
}

/** One entry, from the outbox, a cached month or the server, in that order. */
export function useEntry(id: string): OneEntry {
  const {api, months, queryClient} = useSync();
  const pending = usePending(id);
  const subscribe = useCallback(
    (onChange: () => void) =>
      queryClient.getQueryCache().subscribe(notifyManager.batchCalls(onChange)),
    [queryClient],
  );
  const cached = useSyncExternalStore(subscribe, () => months.find(id));
  const {data, error, refetch} = useQuery({
    queryKey: ['entry', id],
    queryFn: () => api.readEntry(id).catch(nullIfGone),
    enabled: !pending && !cached,
    gcTime: 0,
  });

  const entry = pending ? unsentEntry(pending) : (cached ?? data ?? undefined);
  if (entry || pending || data === null) {
    return {entry, state: entry ? 'ready' : 'gone', error, refetch};
  }
  return {entry, state: error ? 'unavailable' : 'loading', error, refetch};
}
