import {useMutation} from '@tanstack/react-query';
import {useSync} from '../context/sync.context';

/** Gives null for a product that can't be looked up, and fails with `Unreachable` offline. */
export function useProductLookup() {
  const {api} = useSync();
  return useMutation({
    mutationFn: (barcode: string) => api.lookUpProduct(barcode),
  });
}
