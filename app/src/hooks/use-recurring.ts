import {useMutation, useQuery} from '@tanstack/react-query';
import type {RecurringChange} from '@tsumoreshi/core/api/recurring';
import {useSync} from '../context/sync.context';
import {nullIfGone} from '../middleware/backend-errors';
import {withItem, without} from '../sync/record-lists';

export const useRecurring = () => useQuery(useSync().queries.recurring);

/** Adds or changes. The server makes the occurrences that are already due, so the book is fetched again. */
export function useSaveRecurring() {
  const {api, queries, records, refreshBook} = useSync();
  return useMutation({
    mutationFn: ({id, ...change}: RecurringChange & {id: string}) =>
      api.saveRecurring(id, change),
    async onSuccess(saved) {
      await records.change(queries.recurring, all => withItem(all, saved));
      void refreshBook();
    },
    onError: () => records.doubt(queries.recurring),
  });
}

export function useDeleteRecurring() {
  const {api, queries, records} = useSync();
  return useMutation({
    mutationFn: (id: string) => api.deleteRecurring(id).catch(nullIfGone),
    onSuccess: (_nothing, id) =>
      records.change(queries.recurring, all => without(all, id)),
    onError: () => records.doubt(queries.recurring),
  });
}
