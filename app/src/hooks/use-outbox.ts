import {useMemo, useSyncExternalStore} from 'react';
import {useSync} from '../context/sync.context';
import {operationsIn, type EntryOperations} from '../sync/entries/overlay';
import type {OutboxState} from '../sync/outbox/outbox';

/** Renders again only when the selected part changes. */
export function useOutbox<Part>(select: (outbox: OutboxState) => Part): Part {
  const {outbox} = useSync();
  return useSyncExternalStore(outbox.subscribe, () => select(outbox.get()));
}

/** Those of the open book, to lay over its entries. */
export function useEntryOperations(): EntryOperations {
  const {key} = useSync().book;
  const all = useOutbox(({entries}) => entries);
  return useMemo(() => operationsIn(key, all), [key, all]);
}
