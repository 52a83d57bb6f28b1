import {useMutation} from '@tanstack/react-query';
import type {BudgetFields, BudgetKey} from '@tsumoreshi/core/api/budgets';
import {budgetKeyText, budgetsIn} from '@tsumoreshi/core/book/budgets';
import {periodMonth, type Period} from '@tsumoreshi/core/periods';
import {useCallback} from 'react';
import {useSync} from '../context/sync.context';
import type {BookRecords} from '../sync/cache/apply-changes';
import {listOf, useRecords} from './use-records';

const allBudgets = (records: BookRecords) => listOf(records, 'budgets');

/** The budgets of every period, as they are stored. */
export const useAllBudgets = () => useRecords(allBudgets);

/** The budgets that hold in a period: at most one overall, and one for each category. */
export function useBudgets(period: Period) {
  const month = periodMonth(period);
  return useRecords(
    useCallback(
      (records: BookRecords) => budgetsIn(allBudgets(records), month),
      [month],
    ),
  );
}

export function useSetBudget() {
  const {settings} = useSync().book;
  return useMutation({
    async mutationFn(budget: BudgetFields) {
      await settings.save('budget', budgetKeyText(budget), budget);
      // One for that period alone would hide it there.
      if (!budget.once) {
        await settings.remove('budget', budgetKeyText({...budget, once: true}));
      }
    },
  });
}

export function useClearBudget() {
  const {settings} = useSync().book;
  return useMutation({
    mutationFn: (key: BudgetKey) =>
      settings.remove('budget', budgetKeyText(key)),
  });
}
