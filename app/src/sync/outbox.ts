import type {Services} from '../services/services';
import {createMutex} from '../utils/mutex';
import {createObservable} from '../utils/observable';
import {parseStored} from '../utils/stored-json';
import {
  oldestFirst,
  pendingSchema,
  type Pending,
  type PendingById,
} from './pending';
import {namesUnder, outboxPrefix} from './storage-keys';

export interface OutboxState {
  state: 'loading' | 'ready' | 'unavailable';
  pending: PendingById;
}

export type Outbox = ReturnType<typeof createOutbox>;

/** One member's unsent work. Memory changes only after storage has, so what screens show survives a kill. */
export function createOutbox(
  {crashReporter, storage}: Pick<Services, 'crashReporter' | 'storage'>,
  memberId: string,
) {
  const prefix = outboxPrefix(memberId);
  const runExclusive = createMutex();
  const current = createObservable<OutboxState>({
    state: 'loading',
    pending: new Map(),
  });
  /** Stored entries that are still to be read. Null until the keys have been listed. */
  let unread: Set<string> | null = null;
  let closed = false;

  async function readStored(): Promise<Set<string>> {
    const ids = (unread ??= new Set(
      namesUnder(prefix, await storage.getAllKeys()),
    ));
    const pending = new Map(current.get().pending);
    // Singly, so that one value that cannot be read leaves the others readable.
    await Promise.allSettled(
      [...ids].map(async id => {
        const stored = parseStored(
          pendingSchema,
          await storage.getItem(prefix + id),
        );
        ids.delete(id);
        if (stored) {
          pending.set(id, stored);
        } else {
          crashReporter.report(new Error('An outbox value is damaged'));
        }
      }),
    );
    current.set({state: 'ready', pending});
    return ids;
  }

  return {
    get: current.get,
    subscribe: current.subscribe,
    find: (id: string) => current.get().pending.get(id),

    list: () => oldestFirst(current.get().pending),

    /** Reads whatever has not been read yet. */
    load: () =>
      runExclusive(async () => {
        if (unread?.size !== 0) {
          await readStored().catch(() =>
            current.set({...current.get(), state: 'unavailable'}),
          );
        }
      }),

    /** Stores an entry's next state. With nothing left to send, it leaves the outbox. */
    update: (id: string, step: (pending?: Pending) => Pending | undefined) =>
      runExclusive(async () => {
        if (closed) {
          throw new Error('The outbox is closed');
        }
        if ((!unread || unread.has(id)) && (await readStored()).has(id)) {
          throw new Error('Unsent work for this entry cannot be read');
        }
        const before = current.get().pending.get(id);
        const after = step(before);
        if (after === before) {
          return;
        }
        const pending = new Map(current.get().pending);
        if (after && (after.writes.length > 0 || after.removal)) {
          await storage.setItem(prefix + id, JSON.stringify(after));
          pending.set(id, after);
        } else {
          await storage.removeItem(prefix + id);
          pending.delete(id);
        }
        current.set({state: 'ready', pending});
      }),

    /** Once this resolves nothing more is written, so the member's next outbox is the only writer. */
    close: () =>
      runExclusive(() => {
        closed = true;
      }),
  };
}
