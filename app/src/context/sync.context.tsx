import {QueryClientProvider} from '@tanstack/react-query';
import {createContext, useEffect, useRef, type PropsWithChildren} from 'react';
import {AppState} from 'react-native';
import {useToday} from '../hooks/use-today';
import {keepInSync} from '../sync/keep-in-sync';
import type {SyncClient} from '../sync/sync-client';
import {useRequired} from './required';
import {useServices} from './services.context';
import {useSessionState} from './session.context';

const SyncContext = createContext<SyncClient | null>(null);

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
      client?.book.refresh().catch(() => {});
    }
  }, [client, today]);

  return (
    client && (
      <SyncContext value={client}>
        <QueryClientProvider client={client.queryClient}>
          {children}
        </QueryClientProvider>
      </SyncContext>
    )
  );
}

export const useSync = (): SyncClient => useRequired(SyncContext);
