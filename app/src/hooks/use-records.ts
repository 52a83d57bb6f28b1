import {useQuery} from '@tanstack/react-query';
import {useCallback} from 'react';
import {useSync} from '../context/sync.context';
import {Unreachable} from '../middleware/backend-errors';
import type {OpenBook} from '../sync/book';
import type {BookRecords, ListName} from '../sync/cache/apply-changes';
import {shownRecords} from '../sync/settings/shown-records';
import {useOutbox} from './use-outbox';

/** Part of a book's records, by default the open one's, with unsent changes laid over them. `select` must not be new at each render. */
export function useRecords<Data>(
  select: (records: BookRecords) => Data,
  book?: OpenBook,
) {
  const open = useSync().book;
  const {key, queries} = book ?? open;
  const unsent = useOutbox(({settings}) => settings);
  return useQuery({
    ...queries.records,
    select: useCallback(
      (cached: BookRecords) => select(shownRecords(cached, key, unsent)),
      [key, select, unsent],
    ),
  });
}

/** For a `select`. A list that was never fetched is an error, so that it does not pass for an empty one. */
export function listOf<Name extends ListName>(
  records: BookRecords,
  name: Name,
) {
  if (records.unfetched?.includes(name)) {
    throw new Unreachable('Not cached');
  }
  return records[name];
}
