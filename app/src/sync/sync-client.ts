import {QueryClient} from '@tanstack/query-core';
import type {PointOutcome} from '@tsumoreshi/core/api/points';
import {Offline} from '../middleware/backend-errors';
import type {TokenSource} from '../middleware/bearer.middleware';
import type {Services} from '../services/services';
import {openBooks, type Books} from './books';
import {createCacheStore} from './cache/cache-store';
import {createMemberQueries} from './cache/member-queries';
import {createDrafts} from './drafts/drafts';
import {createUndoHolds} from './entries/undo-holds';
import {createHouseholdActions} from './household/household-actions';
import {createOutbox} from './outbox/outbox';
import {createSender} from './outbox/sender';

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
  const {backend, network, storage} = services;
  const onlineTokens: TokenSource = {
    current: () =>
      network.isOnline() ? tokens.current() : Promise.reject(new Offline()),
    renew: refused => tokens.renew(refused),
  };
  const queryClient = createQueryClient();
  const store = createCacheStore(storage, accountKey);
  const outbox = createOutbox(services, accountKey);
  const pointOutcomes = new Map<string, PointOutcome>();

  const send = (key: string): Promise<void> => sender.send(key);
  const holds = createUndoHolds(id => void send(id));
  void outbox.load();
  const drafts = createDrafts({
    ...services,
    accountKey,
    outbox,
    entriesOf: bookKey => (books.find(bookKey) ?? books.own).entries,
  });
  const books: Books = openBooks({
    ...services,
    accountKey,
    apiFor: bookId => backend.forMember(onlineTokens, bookId),
    drafts,
    holds,
    memberId,
    outbox,
    queryClient,
    send,
    sendAll: () => sender.sendAll(),
    store,
    onPoints: (entryId, points) => pointOutcomes.set(entryId, points),
  });
  const sender = createSender({
    outbox,
    deliver: books.deliver,
    isHeld: ({id}) => holds.has(id),
    onSent: () => books.refresh().catch(() => {}),
  });
  const {api} = books.own;

  return {
    accountKey,
    memberId,
    api,
    books,
    /** The one on show. */
    get book() {
      return books.get().book;
    },
    drafts,
    householdActions: createHouseholdActions(books, memberId),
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
