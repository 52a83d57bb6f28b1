import {useQuery} from '@tanstack/react-query';
import {useSync} from '../context/sync.context';
import {nullIfGoneOrMoved} from '../middleware/backend-errors';
import type {BookEntry} from '../models/book-entry';
import {shownEntry} from '../sync/entries/overlay';
import {useOutbox} from './use-outbox';
import {useQueryCache} from './use-query-cache';

interface OneEntry {
  entry: BookEntry | undefined;
  /** `gone`: deleted. `unavailable`: not on this phone, and the server cannot be reached. */
  state: 'loading' | 'ready' | 'gone' | 'unavailable';
  /** Why it is unavailable. */
  error: unknown;
  refetch: () => Promise<unknown>;
}

/** One entry, from the outbox, a cached month or the server, in that order. */
export function useEntry(id: string): OneEntry {
  const {api, cache, key} = useSync().book;
  const unsent = useOutbox(({entries}) => entries.get(id));
  const operation = unsent?.book === key ? unsent : undefined;
  const cached = useQueryCache(() => cache.peekEntry(id));
  const {data, error, refetch} = useQuery({
    queryKey: ['entry', key, id],
    queryFn: () => api.readEntry(id).catch(nullIfGoneOrMoved),
    enabled: !operation && !cached,
    gcTime: 0,
  });

  const known = cached ?? data ?? undefined;
  const entry = operation ? shownEntry(operation, known) : known;
  if (entry || operation || data === null) {
    return {entry, state: entry ? 'ready' : 'gone', error: null, refetch};
  }
  return {entry, state: error ? 'unavailable' : 'loading', error, refetch};
}
