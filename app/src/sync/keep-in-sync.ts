import {isFinalRefusal} from '../middleware/backend-errors';
import type {Network} from '../services/device/network';
import type {SyncClient} from './sync-client';

const RETRY_EVERY_MS = 10_000;
/** Long enough for the first screen to have loaded. */
const PREFETCH_AFTER_MS = 2_000;

/** Sends now, on reconnecting and on a timer, until stopped. Call `wake` when the app comes to the front. */
export function keepInSync(member: SyncClient, network: Network) {
  const {queryClient} = member;
  let prefetchTimer: ReturnType<typeof setTimeout> | undefined;

  function wake() {
    void member.sendAll();
    void queryClient.refetchQueries(
      {type: 'active', stale: true},
      {cancelRefetch: false},
    );
    clearTimeout(prefetchTimer);
    prefetchTimer = setTimeout(member.prefetch, PREFETCH_AFTER_MS);
  }

  // A server that comes back, or a portal that lets the phone through, raises no network event.
  function retry() {
    void member.sendAll();
    if (network.isOnline()) {
      void queryClient.refetchQueries({
        type: 'active',
        fetchStatus: 'idle',
        predicate: ({state}) =>
          state.status === 'error' && !isFinalRefusal(state.error),
      });
    }
  }

  const retryTimer = setInterval(retry, RETRY_EVERY_MS);
  const stopListening = network.subscribe(online => online && wake());
  wake();

  return {
    wake,
    stop() {
      stopListening();
      clearInterval(retryTimer);
      clearTimeout(prefetchTimer);
      member.endUndo();
    },
  };
}
