import {QueryClientProvider} from '@tanstack/react-query';
import {
  createContext,
  useEffect,
  useMemo,
  useRef,
  useSyncExternalStore,
  type PropsWithChildren,
} from 'react';
import {AppState} from 'react-native';
import {useToday} from '../hooks/use-today';
import type {BooksState} from '../sync/books';
import {keepInSync} from '../sync/keep-in-sync';
import type {SyncClient} from '../sync/sync-client';
import {useRequired} from './required';
import {useServices} from './services.context';
import {useSessionState} from './session.context';

type Sync = SyncClient & BooksState;

const SyncContext = createContext<Sync | null>(null);

/** Renders nothing until it is known which book is on show. */
function OpenBooks({
  client,
  children,
}: PropsWithChildren<{client: SyncClient}>) {
  const books = useSyncExternalStore(client.books.subscribe, client.books.get);
  const sync = useMemo(() => ({...client, ...books}), [client, books]);
  return (
    <SyncContext value={sync}>
      <QueryClientProvider client={client.queryClient}>
        {books.isLoaded && children}
      </QueryClientProvider>
    </SyncContext>
  );
}

/** Provides the signed-in member's data and keeps it in step with the server. Renders nothing for nobody. */
export function SyncProvider({children}: PropsWithChildren) {
  const {network} = useServices();
  const {client} = useSessionState();

  useEffect(() => {
    if (!client) {
      return;
    }
    const sync = keepInSync(client, network);
    const foreground = AppState.addEventListener('change', state =>
      state === 'active' ? sync.wake() : sync.sleep(),
    );
    return () => {
      foreground.remove();
      sync.stop();
    };
  }, [client, network]);

  // A new day can be earned on again, and may begin a new month of points.
  const today = useToday();
  const lastDay = useRef(today);
  useEffect(() => {
    if (lastDay.current !== today) {
      lastDay.current = today;
      void client?.queryClient.invalidateQueries({queryKey: ['points']});
      client?.books.refresh().catch(() => {});
    }
  }, [client, today]);

  return client && <OpenBooks client={client}>{children}</OpenBooks>;
}

export const useSync = (): Sync => useRequired(SyncContext);
