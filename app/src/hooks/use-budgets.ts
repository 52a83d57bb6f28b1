import {useMutation} from '@tanstack/react-query';
import type {BudgetChange, BudgetKey} from '@tsumoreshi/core/api/budgets';
import {useSync} from '../context/sync.context';
import type {BookRecords} from '../sync/cache/apply-changes';
import {budgetId} from '../sync/settings/setting-kinds';
import {listOf, useRecords} from './use-records';

const budgetsOf = (records: BookRecords) => listOf(records, 'budgets');

export const useBudgets = () => useRecords(budgetsOf);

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
