import {useQuery} from '@tanstack/react-query';
import {addDays, type Day} from '@tsumoreshi/core/dates';
import {LIMITS} from '@tsumoreshi/core/limits';
import {useSync} from '../../context/sync.context';
import {useEntryOperations} from '../../hooks/use-outbox';
import {overlay} from '../../sync/entries/overlay';

/** The newest entries before that day, however old. They tell a new book from one that was imported or set aside. */
export function useEarlierEntries(day: Day) {
  const {api, key} = useSync().book;
  const operations = useEntryOperations();
  const range = {from: LIMITS.firstDate, to: addDays(day, -1)};
  const {data, isPending} = useQuery({
    // Searches are made again whenever the server takes a change.
    queryKey: ['search', key, 'earlier', day],
    queryFn: () => api.listEntries(range),
  });
  const entries = overlay(data?.entries ?? [], operations, range);
  return {
    entries,
    isPending,
    isNewBook: data !== undefined && entries.length === 0,
  };
}
