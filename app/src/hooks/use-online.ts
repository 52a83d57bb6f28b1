import {useSyncExternalStore} from 'react';
import {useServices} from '../context/services.context';

export function useOnline(): boolean {
  const {network} = useServices();
  return useSyncExternalStore(network.subscribe, network.isOnline);
}
