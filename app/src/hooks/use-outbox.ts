import {useSyncExternalStore} from 'react';
import {useSync} from '../context/sync.context';
import type {OutboxState} from '../sync/outbox';
import type {Pending} from '../sync/pending';

export function useOutbox(): OutboxState {
  const {outbox} = useSync();
  return useSyncExternalStore(outbox.subscribe, outbox.get);
}

/** What is unsent of one entry. */
export function usePending(id: string): Pending | undefined {
  const {outbox} = useSync();
  return useSyncExternalStore(outbox.subscribe, () => outbox.find(id));
}
