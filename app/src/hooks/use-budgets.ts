import {useMutation} from '@tanstack/react-query';
import type {BudgetChange, BudgetKey} from '@tsumoreshi/core/api/budgets';
import {budgetsIn} from '@tsumoreshi/core/book/budgets';
import {periodMonth, type Period} from '@tsumoreshi/core/periods';
import {useCallback} from 'react';
import {useSync} from '../context/sync.context';
import type {BookRecords} from '../sync/cache/apply-changes';
import {budgetId} from '../sync/settings/setting-kinds';
import {listOf, useRecords} from './use-records';

/** The budgets that hold in a period: at most one overall, and one for each category. */
export function useBudgets(period: Period) {
  const month = periodMonth(period);
  return useRecords(
    useCallback(
      (records: BookRecords) => budgetsIn(listOf(records, 'budgets'), month),
      [month],
    ),
  );
}

export function useSetBudget() {
  const {settings} = useSync().book;
  return useMutation({
    mutationFn: (change: BudgetChange) =>
      settings.save('budget', budgetId(change), change),
  });
}

export function useDeleteBudget() {
  const {settings} = useSync().book;
  return useMutation({
    mutationFn: (budget: BudgetKey) =>
      settings.remove('budget', budgetId(budget)),
  });
}
