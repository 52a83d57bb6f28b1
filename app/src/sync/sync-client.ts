import {QueryClient} from '@tanstack/query-core';
import {mergeCorrections} from '@tsumoreshi/core/receipt/corrections';
import {Offline} from '../middleware/backend-errors';
import type {TokenSource} from '../middleware/bearer.middleware';
import type {Services} from '../services/services';
import {createCacheStore} from './cache-store';
import {createDelivery} from './delivery';
import {createEntryActions} from './entry-actions';
import {createMonthCache} from './month-cache';
import {createOutbox} from './outbox';
import {createPrefetch} from './prefetch';
import {createRecordCache} from './record-cache';
import {recordQueries} from './record-queries';
import {createRegistrations} from './registrations';
import {createSender} from './sender';
import {createUndoHolds} from './undo-holds';

export type SyncServices = Pick<
  Services,
  'backend' | 'clock' | 'crashReporter' | 'files' | 'network' | 'storage'
>;

export type SyncClient = ReturnType<typeof openSyncClient>;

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
  memberId: string,
  tokens: TokenSource,
) {
  const {backend, clock, files, network, storage} = services;
  const api = backend.forMember({
    current: () =>
      network.isOnline() ? tokens.current() : Promise.reject(new Offline()),
    renew: refused => tokens.renew(refused),
  });

  const queryClient = createQueryClient();
  const store = createCacheStore(storage, memberId);
  const records = createRecordCache(queryClient, store);
  const queries = recordQueries(backend, api, records);
  const months = createMonthCache(queryClient, store, api);
  const prefetch = createPrefetch(months, store, clock);

  const outbox = createOutbox(services, memberId);
  const registrations = createRegistrations();
  const holds = createUndoHolds(id => void send(id));
  const {send, sendAll} = createSender({
    outbox,
    isHeld: (id): boolean => holds.has(id),
    deliver: createDelivery({
      api,
      files,
      outbox,
      async acknowledge(ack, formerMonth) {
        await months.acknowledge(ack, formerMonth);
        queryClient.setQueriesData({queryKey: ['entry', ack.id]}, ack.entry);
        await queryClient.invalidateQueries({queryKey: ['search']});
      },
      async onAccepted(answer, corrections) {
        registrations.note(answer);
        if (corrections) {
          await records.change(queries.corrections, known =>
            mergeCorrections(known, corrections),
          );
        }
      },
    }),
    onSent(retried) {
      // A repeated answer can be older than what the server now holds.
      if (retried) {
        void queryClient.invalidateQueries({queryKey: ['month']});
      }
      void queryClient.invalidateQueries({queryKey: ['points']});
    },
  });
  void outbox.load();

  return {
    memberId,
    api,
    queryClient,
    queries,
    records,
    months,
    outbox,
    registrations,
    actions: createEntryActions({
      clock,
      files,
      holds,
      months,
      outbox,
      registrations,
      send,
    }),
    sendAll,
    endUndo: holds.clear,

    /** Stores what the member will want offline. */
    async prefetch(): Promise<void> {
      await prefetch.run();
      await queryClient.prefetchQuery({
        ...queries.corrections,
        staleTime: Infinity,
      });
    },

    /** For a change that may have touched any record. Resolves when what is on screen has been fetched. */
    async refreshBook(): Promise<void> {
      await queryClient.invalidateQueries({
        predicate: ({queryKey}) => queryKey[0] !== 'photo',
      });
      void prefetch.runAfresh();
    },

    async close(): Promise<void> {
      holds.clear();
      await Promise.all([outbox.close(), store.close()]);
    },
  };
}
