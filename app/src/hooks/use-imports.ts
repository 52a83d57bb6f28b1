import {useMutation} from '@tanstack/react-query';
import {useSync} from '../context/sync.context';
import {nullIfGone} from '../middleware/backend-errors';
import type {BookRecords} from '../sync/cache/apply-changes';
import {listOf, useRecords} from './use-records';

const newestFirst = (records: BookRecords) =>
  [...listOf(records, 'imports')].sort(
    (a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt),
  );

export const useImports = () => useRecords(newestFirst);

export function useUndoImport() {
  const {book} = useSync();
  return useMutation({
    mutationFn: (id: string) => book.api.undoImport(id).catch(nullIfGone),
    onSuccess: () => book.refresh().catch(() => {}),
  });
}
