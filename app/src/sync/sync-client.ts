import {QueryClient} from '@tanstack/query-core';
import type {PointOutcome} from '@tsumoreshi/core/api/points';
import {Offline} from '../middleware/backend-errors';
import type {TokenSource} from '../middleware/bearer.middleware';
import type {Services} from '../services/services';
import {openBook} from './book';
import {createCacheStore} from './cache/cache-store';
import {createMemberQueries} from './cache/member-queries';
import {createDrafts} from './drafts/drafts';
import {createUndoHolds} from './entries/undo-holds';
import {createOutbox} from './outbox/outbox';
import {createSender} from './outbox/sender';
import {OWN_BOOK} from './storage-keys';

export type SyncServices = Pick<
  Services,
  'backend' | 'clock' | 'crashReporter' | 'files' | 'network' | 'storage'
>;

export type SyncClient = ReturnType<typeof openSyncClient>;

export interface Identity {
  memberId: string;
  /** Begins the name of everything that this phone keeps for the member. */
  accountKey: string;
}

// Nothing pauses offline: a call fails at once, and `keepInSync` asks again when it is worth it.
const createQueryClient = () =>
  new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: false,
        staleTime: 60_000,
        gcTime: Infinity,
        refetchOnWindowFocus: false,
      },
      mutations: {networkMode: 'always', gcTime: Infinity},
    },
  });

/** Opens one signed-in member's data. Nothing is sent or fetched until something asks. */
export function openSyncClient(
  services: SyncServices,
  {accountKey, memberId}: Identity,
  tokens: TokenSource,
) {
  const {backend, clock, files, network, storage} = services;
  const api = backend.forMember({
    current: () =>
      network.isOnline() ? tokens.current() : Promise.reject(new Offline()),
    renew: refused => tokens.renew(refused),
  });
  const queryClient = createQueryClient();
  const store = createCacheStore(storage, accountKey);
  const outbox = createOutbox(services, accountKey);
  const pointOutcomes = new Map<string, PointOutcome>();

  const send = (key: string): Promise<void> => sender.send(key);
  const holds = createUndoHolds(id => void send(id));
  const book = openBook({
    bookKey: OWN_BOOK,
    api,
    clock,
    files,
    holds,
    memberId,
    outbox,
    queryClient,
    send,
    store,
    onPoints: (entryId, points) => pointOutcomes.set(entryId, points),
  });
  const sender = createSender({
    outbox,
    deliver: book.deliver,
    isHeld: ({id}) => holds.has(id),
    onSent: () => book.refresh().catch(() => {}),
  });
  void outbox.load();
  const drafts = createDrafts({
    ...services,
    accountKey,
    outbox,
    entries: book.entries,
  });

  return {
    accountKey,
    memberId,
    api,
    book,
    drafts,
    outbox,
    queryClient,
    queries: createMemberQueries(queryClient, store, backend, api),
    sendAll: sender.sendAll,
    sendDue: sender.sendDue,
    endUndo: holds.clear,

    /** What a receipt earned, if it was accepted since launch. */
    pointsOf: (entryId: string) => pointOutcomes.get(entryId) ?? null,

    async close(): Promise<void> {
      holds.clear();
      await Promise.all([drafts.close(), outbox.close(), store.close()]);
    },
  };
}
