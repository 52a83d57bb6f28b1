import {useCallback} from 'react';
import {useSync} from '../context/sync.context';
import type {EntryEdit} from '../sync/entries/entry-actions';

/** Stores edits that were made outside an entry's form, and then sends them. */
export function useEntryEdits() {
  const {book, sendAll} = useSync();
  return useCallback(
    (edits: readonly EntryEdit[]) =>
      book.entries.storeEdits(edits).finally(() => void sendAll()),
    [book, sendAll],
  );
}
