import {replaceEqualDeep, useQueries} from '@tanstack/react-query';
import type {Entry} from '@tsumoreshi/core/api/entries';
import {monthsCovering, type Period} from '@tsumoreshi/core/periods';
import {useCallback, useMemo, useRef} from 'react';
import {useSync} from '../context/sync.context';
import type {BookEntry} from '../models/book-entry';
import {overlay} from '../sync/entries/overlay';
import {useEntryOperations, useOutbox} from './use-outbox';

export interface PeriodEntries {
  /** Newest first. Only some of them unless the state is `ready`, so no total may be shown before. */
  entries: BookEntry[];
  /** `unavailable`: not cached, and the server cannot be reached. */
  state: 'loading' | 'ready' | 'unavailable';
  /** Why it is unavailable. */
  error: unknown;
  refetch: () => Promise<void>;
}

type Month = Entry[] | 'loading' | 'unavailable';

/** The array of the last render, for as long as it has the same items. */
function useSameArray<Item>(items: Item[]): Item[] {
  const last = useRef(items);
  if (
    last.current.length !== items.length ||
    items.some((item, at) => item !== last.current[at])
  ) {
    last.current = items;
  }
  return last.current;
}

/** One result for each period, in their order. It stays the same object until the entries change. */
export function useEntriesByPeriod(wanted: readonly Period[]): PeriodEntries[] {
  const {book, outbox, queryClient} = useSync();
  const operations = useEntryOperations();
  const outboxState = useOutbox(({state}) => state);
  const lastPeriods = useRef(wanted);
  const periods = (lastPeriods.current = replaceEqualDeep(
    lastPeriods.current,
    wanted,
  ));
  const keys = useMemo(
    () => [...new Set(periods.flatMap(monthsCovering))],
    [periods],
  );
  const queries = useMemo(() => keys.map(book.queries.month), [keys, book]);
  const results = useQueries({queries});
  const error = results.find(({data, isError}) => isError && !data)?.error;
  const months = useSameArray(
    results.map(
      ({data, isError}): Month =>
        data?.entries ?? (isError ? 'unavailable' : 'loading'),
    ),
  );

  const refetch = useCallback(async () => {
    await Promise.all([
      outbox.load(),
      book.refresh().catch(() => {}),
      ...queries.map(({queryKey}) => queryClient.refetchQueries({queryKey})),
    ]);
  }, [book, outbox, queries, queryClient]);

  return useMemo(
    () =>
      periods.map(period => {
        const own = monthsCovering(period).map(
          key => months[keys.indexOf(key)],
        );
        const cached = own.flatMap(month =>
          Array.isArray(month) ? month : [],
        );
        const states = [outboxState, ...own];
        return {
          entries: overlay(cached, operations, period),
          state:
            (['unavailable', 'loading'] as const).find(state =>
              states.includes(state),
            ) ?? 'ready',
          error,
          refetch,
        };
      }),
    [periods, keys, months, operations, outboxState, error, refetch],
  );
}

/** The entries of a range of days, with unsent changes laid over them. */
export const useEntries = ({from, to}: Period) =>
  useEntriesByPeriod([{from, to}])[0] as PeriodEntries;
