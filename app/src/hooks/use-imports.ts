import {useMutation, useQuery} from '@tanstack/react-query';
import {useSync} from '../context/sync.context';
import {nullIfGone} from '../middleware/backend-errors';

export const useImports = () => useQuery(useSync().queries.imports);

export function useUndoImport() {
  const {api, refreshBook} = useSync();
  return useMutation({
    mutationFn: (id: string) => api.undoImport(id).catch(nullIfGone),
    onSuccess: refreshBook,
  });
}
