import {useMutation, useQuery} from '@tanstack/react-query';
import type {
  Category,
  CategoryChange,
  CategoryOrder,
  NewCategory,
} from '@tsumoreshi/core/api/categories';
import {useSync} from '../context/sync.context';
import {nullIfGone} from '../middleware/backend-errors';
import {inOrder, withCategory, without} from '../sync/record-lists';

/** By kind, and then in the member's order. */
export const useCategories = () => useQuery(useSync().queries.categories);

export function useAddCategory() {
  const {api, queries, records} = useSync();
  return useMutation({
    mutationFn: (category: NewCategory) => api.addCategory(category),
    onSuccess: added =>
      records.change(queries.categories, all => withCategory(all, added)),
    onError: () => records.doubt(queries.categories),
  });
}

export function useChangeCategory() {
  const {api, queries, records} = useSync();
  return useMutation({
    mutationFn: ({id, ...change}: CategoryChange & {id: string}) =>
      api.changeCategory(id, change),
    onSuccess: changed =>
      records.change(queries.categories, all => withCategory(all, changed)),
    onError: () => records.doubt(queries.categories),
  });
}

/** Shows the new order at once, and goes back to the old one if it cannot be saved. */
export function useOrderCategories() {
  const {api, queries, queryClient, records} = useSync();
  const {queryKey} = queries.categories;
  const mutationKey = ['order-categories'];
  // Quick drags are saved in turn, and only the last one's outcome may move the list.
  const isLast = () => queryClient.isMutating({mutationKey}) === 1;
  return useMutation({
    mutationKey,
    scope: {id: 'order-categories'},
    mutationFn: (order: CategoryOrder) => api.orderCategories(order),
    onMutate(order) {
      void queryClient.cancelQueries({queryKey});
      const before = queryClient.getQueryData<Category[]>(queryKey);
      queryClient.setQueryData(queryKey, before && inOrder(before, order));
      return before;
    },
    onSuccess: all => isLast() && records.put(queries.categories, all),
    onError(_error, _order, before) {
      if (isLast()) {
        queryClient.setQueryData(queryKey, before);
        records.doubt(queries.categories);
      }
    },
  });
}

/** Its entries, budget and recurring entries change with it, so the whole book is fetched again. */
export function useDeleteCategory() {
  const {api, queries, records, refreshBook} = useSync();
  return useMutation({
    mutationFn: (id: string) => api.deleteCategory(id).catch(nullIfGone),
    async onSuccess(_nothing, id) {
      await records.change(queries.budgets, all =>
        all.filter(budget => budget.categoryId !== id),
      );
      await records.change(queries.categories, all => without(all, id));
      void refreshBook();
    },
    onError: () => records.doubt(queries.categories),
  });
}
