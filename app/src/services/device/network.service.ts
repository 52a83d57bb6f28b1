import {
  addEventListener,
  configure,
  refresh,
  type NetInfoState,
} from '@react-native-community/netinfo';
import {AppState} from 'react-native';
import type {Network} from './network';

// Both are null while the phone is finding out.
const isOnline = (state: NetInfoState) =>
  state.isConnected !== false && state.isInternetReachable !== false;

export function createNetwork({baseUrl}: {baseUrl: string}): Network {
  configure({
    // The library would ask Google.
    reachabilityUrl: `${baseUrl}/health/ping`,
    reachabilityMethod: 'GET',
    // Android's own verdict can be "no internet" on a network that reaches our server.
    useNativeReachability: false,
  });

  let online = true;
  const listeners = new Set<(online: boolean) => void>();
  addEventListener(state => {
    if (isOnline(state) !== online) {
      online = !online;
      listeners.forEach(listener => listener(online));
    }
  });
  // iOS tells a suspended app nothing of network changes.
  AppState.addEventListener('change', state => {
    if (state === 'active') {
      void refresh();
    }
  });

  return {
    isOnline: () => online,
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
