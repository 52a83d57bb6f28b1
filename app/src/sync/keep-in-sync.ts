import {isFinalRefusal, Refusal} from '../middleware/backend-errors';
import type {Network} from '../services/device/network';
import type {SyncClient} from './sync-client';

const ASK_EVERY_MS = 15_000;
/** Long enough for the first screen to have loaded. */
const PREFETCH_AFTER_MS = 2_000;

/** Asks for changes and sends: now, on reconnecting and on a timer. `wake` and `sleep` follow the app to the front and back. */
export function keepInSync(client: SyncClient, network: Network) {
  const {books, queryClient} = client;
  let askTimer: ReturnType<typeof setTimeout> | undefined;
  let prefetchTimer: ReturnType<typeof setTimeout> | undefined;
  let wasAnswered = true;

  function askAfter(delayMs: number) {
    clearTimeout(askTimer);
    askTimer = setTimeout(poll, delayMs);
  }

  /** Resolves to whether the server answered. */
  const ask = () =>
    books.refresh().then(
      () => true,
      (error: unknown) => {
        if (
          askTimer &&
          error instanceof Refusal &&
          error.retryAfterMs > ASK_EVERY_MS
        ) {
          askAfter(error.retryAfterMs);
        }
        return false;
      },
    );

  async function poll() {
    askAfter(ASK_EVERY_MS);
    const isAnswered = await ask();
    // A server that comes back, or a portal that lets the phone through, raises no network event.
    void (isAnswered && !wasAnswered ? client.sendAll() : client.sendDue());
    wasAnswered = isAnswered;
    if (isAnswered) {
      void queryClient.refetchQueries({
        type: 'active',
        fetchStatus: 'idle',
        predicate: ({state}) =>
          state.status === 'error' && !isFinalRefusal(state.error),
      });
    }
  }

  function wake() {
    askAfter(ASK_EVERY_MS);
    // In that order, so that a restored server is noticed before anything is sent to it.
    void ask().then(isAnswered => {
      wasAnswered = isAnswered;
      return client.sendAll();
    });
    void queryClient.refetchQueries(
      {type: 'active', stale: true},
      {cancelRefetch: false},
    );
    clearTimeout(prefetchTimer);
    prefetchTimer = setTimeout(books.prefetch, PREFETCH_AFTER_MS);
  }

  function sleep() {
    clearTimeout(askTimer);
    clearTimeout(prefetchTimer);
    askTimer = undefined;
  }

  const stopListening = network.subscribe(online => {
    if (online) {
      void (askTimer ? wake() : client.sendAll());
    }
  });
  wake();

  return {
    wake,
    sleep,
    stop() {
      stopListening();
      sleep();
      client.endUndo();
    },
  };
}
