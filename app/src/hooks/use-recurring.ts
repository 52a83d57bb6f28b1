import {useMutation} from '@tanstack/react-query';
import type {RecurringChange} from '@tsumoreshi/core/api/recurring';
import type {Period} from '@tsumoreshi/core/periods';
import {planOccurrences} from '@tsumoreshi/core/recurring/occurrences';
import {stillDueYen} from '@tsumoreshi/core/recurring/still-due';
import {useCallback} from 'react';
import {useSync} from '../context/sync.context';
import type {BookEntry} from '../models/book-entry';
import type {BookRecords} from '../sync/cache/apply-changes';
import {ruleValue} from '../sync/settings/setting-kinds';
import {listOf, useRecords} from './use-records';
import {useToday} from './use-today';

/** By day of the month. The next dates are worked out here, since the server has none for an unsent rule. */
export function useRecurring() {
  const today = useToday();
  return useRecords(
    useCallback(
      (records: BookRecords) =>
        listOf(records, 'recurring')
          .map(rule => ({
            ...rule,
            nextDate: planOccurrences(rule, today, new Set(rule.madeMonths))
              .nextDate,
          }))
          .sort((a, b) => a.dayOfMonth - b.dayOfMonth),
      [today],
    ),
  );
}

/** What the rules have yet to add to the spending of a period with those entries. */
export const useStillDueYen = (period: Period, entries: readonly BookEntry[]) =>
  useRecords(
    useCallback(
      (records: BookRecords) =>
        stillDueYen(listOf(records, 'recurring'), period, entries),
      [period, entries],
    ),
  );

/** Adds a rule, or changes the one that its form `opened` with. The server makes the entries. */
export function useSaveRecurring(opened?: RecurringChange) {
  const {settings} = useSync().book;
  return useMutation({
    mutationFn: ({id, ...change}: RecurringChange & {id: string}) =>
      settings.save('recurring', id, change, opened && ruleValue(opened)),
  });
}

export function useDeleteRecurring() {
  const {settings} = useSync().book;
  return useMutation({
    mutationFn: (id: string) => settings.remove('recurring', id),
  });
}
