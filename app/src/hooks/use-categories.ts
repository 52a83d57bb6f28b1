import {useMutation} from '@tanstack/react-query';
import type {
  Category,
  CategoryChange,
  CategoryOrder,
  NewCategory,
} from '@tsumoreshi/core/api/categories';
import {useSync} from '../context/sync.context';
import type {OpenBook} from '../sync/book';
import type {BookRecords} from '../sync/cache/apply-changes';
import {categoryValue} from '../sync/settings/setting-kinds';
import {useRecords} from './use-records';

const inOrder = ({categories}: BookRecords) =>
  [...categories].sort(
    (a, b) =>
      Number(a.kind > b.kind) - Number(a.kind < b.kind) ||
      a.sortOrder - b.sortOrder,
  );

/** By kind, and then in the member's order. */
export const useCategories = (book?: OpenBook) => useRecords(inOrder, book);

export function useAddCategory() {
  const {settings} = useSync().book;
  return useMutation({
    mutationFn: ({id, ...fields}: NewCategory) =>
      settings.save('category', id, {...fields, hidden: false}),
  });
}

/** `opened` is the category as it was when its form opened. */
export function useChangeCategory() {
  const {settings} = useSync().book;
  return useMutation({
    mutationFn: ({opened, ...change}: CategoryChange & {opened: Category}) =>
      settings.save('category', opened.id, change, categoryValue(opened)),
  });
}

export function useOrderCategories() {
  const {settings} = useSync().book;
  return useMutation({
    mutationFn: (order: CategoryOrder) =>
      settings.save('order', order.kind, order),
  });
}

export function useDeleteCategory() {
  const {settings} = useSync().book;
  return useMutation({
    mutationFn: (id: string) => settings.remove('category', id),
  });
}
