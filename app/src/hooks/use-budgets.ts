import {useMutation, useQuery} from '@tanstack/react-query';
import type {BudgetChange} from '@tsumoreshi/core/api/budgets';
import {useSync} from '../context/sync.context';
import {nullIfGone} from '../middleware/backend-errors';
import {without} from '../sync/record-lists';

export const useBudgets = () => useQuery(useSync().queries.budgets);

export function useSetBudget() {
  const {api, queries, records} = useSync();
  return useMutation({
    mutationFn: (change: BudgetChange) => api.setBudget(change),
    onSuccess: budget =>
      records.change(queries.budgets, all => [
        ...all.filter(other => other.categoryId !== budget.categoryId),
        budget,
      ]),
    onError: () => records.doubt(queries.budgets),
  });
}

export function useDeleteBudget() {
  const {api, queries, records} = useSync();
  return useMutation({
    mutationFn: (id: string) => api.deleteBudget(id).catch(nullIfGone),
    onSuccess: (_nothing, id) =>
      records.change(queries.budgets, all => without(all, id)),
    onError: () => records.doubt(queries.budgets),
  });
}
