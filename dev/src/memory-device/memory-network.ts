import type {Network} from '@tsumoreshi/app/src/services/device/network';
import {createObservable} from '@tsumoreshi/app/src/utils/observable';

export function createMemoryNetwork(): Network & {
  setOnline(online: boolean): void;
} {
  const online = createObservable(true);
  return {
    isOnline: online.get,
    setOnline: online.set,
    subscribe: listener => online.subscribe(() => listener(online.get())),
  };
}
