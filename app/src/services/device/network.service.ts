import {addEventListener, configure} from '@react-native-community/netinfo';
import {AppState} from 'react-native';
import {asNothing, createSend} from '../../middleware/request.middleware';
import {createObservable} from '../../utils/observable';
import type {Network} from './network';

const PAUSE_MS = {online: 60_000, offline: 5_000};

/**
 * Online means that our server answers. NetInfo only says when to ask it: whatever its settings, it passes on
 * Android's own verdict, which can be "no internet" on a network that reaches the server.
 */
export function createNetwork({baseUrl}: {baseUrl: string}): Network {
  const send = createSend(baseUrl, fetch);
  const online = createObservable(true);
  let latestPing = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function settle(verdict: boolean) {
    if (verdict !== online.get()) {
      online.set(verdict);
    }
  }

  async function ping() {
    clearTimeout(timer);
    const thisPing = ++latestPing;
    const answered = await send('GET', '/health/ping', asNothing).then(
      () => true,
      () => false,
    );
    if (thisPing === latestPing) {
      settle(answered);
      timer = setTimeout(ping, answered ? PAUSE_MS.online : PAUSE_MS.offline);
    } else if (answered) {
      // An overtaken ping's silence may be the last network's, but its answer still counts.
      settle(true);
    }
  }

  // The library's own check would ask Google.
  configure({reachabilityShouldRun: () => false});
  addEventListener(({isConnected}) => {
    if (isConnected === false) {
      settle(false);
    }
    void ping();
  });
  // iOS tells a suspended app nothing of network changes.
  AppState.addEventListener('change', state => {
    if (state === 'active') {
      void ping();
    }
  });

  return {
    isOnline: online.get,
    subscribe: listener => online.subscribe(() => listener(online.get())),
  };
}
