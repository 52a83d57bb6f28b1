import {useMutation} from '@tanstack/react-query';
import {useMember} from '../context/member.context';

/** Gives null for a product that can't be looked up, and fails with `Unreachable` offline. */
export function useProductLookup() {
  const {api} = useMember();
  return useMutation({
    mutationFn: (barcode: string) => api.lookUpProduct(barcode),
  });
}
