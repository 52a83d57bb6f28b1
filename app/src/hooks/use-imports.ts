import {useMutation, useQuery} from '@tanstack/react-query';
import {useMember} from '../context/member.context';
import {nullIfGone} from '../services/backend-errors';

export const useImports = () => useQuery(useMember().queries.imports);

export function useUndoImport() {
  const {api, refreshBook} = useMember();
  return useMutation({
    mutationFn: (id: string) => api.undoImport(id).catch(nullIfGone),
    onSuccess: refreshBook,
  });
}
