import {useMutation, useQuery} from '@tanstack/react-query';
import type {Household} from '@tsumoreshi/core/api/households';
import {currentPeople} from '@tsumoreshi/core/book/writes/households';
import {useSync} from '../../context/sync.context';

export function useInvitations(household: Household) {
  const {book, householdBook} = useSync();
  const {api} = householdBook ?? book;
  const {data: open = [], refetch} = useQuery({
    // Joining uses an invitation up, and a removal revokes them all.
    queryKey: ['invitations', household.id, currentPeople(household).length],
    queryFn: () => api.listInvitations(),
    staleTime: 0,
    gcTime: 0,
  });
  const onSettled = () => void refetch();
  return {
    open,
    inviting: useMutation({
      mutationFn: () => api.createInvitation(),
      onSettled,
      gcTime: 0,
    }),
    revoking: useMutation({
      mutationFn: (id: string) => api.revokeInvitation(id),
      onSettled,
    }),
  };
}
