import {useCallback, useSyncExternalStore} from 'react';
import {useSync} from '../context/sync.context';
import {isRead, type DraftChange, type PileItem} from '../models/draft';
import {bookOf} from '../sync/drafts/drafts';

type Pile = readonly PileItem[];

/** Keeps each book's part of a pile the same array from one render to the next. */
const parts = new WeakMap<Pile, Record<string, Pile>>();

function partOf(pile: Pile, bookKey: string): Pile {
  const byBook = parts.get(pile) ?? {};
  parts.set(pile, byBook);
  return (byBook[bookKey] ??= pile.filter(item => bookOf(item) === bookKey));
}

/** Of the open book's receipts that are not registered yet. Renders again only when the selected part changes. */
export function usePile<Part>(select: (pile: Pile) => Part): Part {
  const {book, drafts} = useSync();
  return useSyncExternalStore(drafts.pile.subscribe, () =>
    select(partOf(drafts.pile.get(), book.key)),
  );
}

export const usePileItem = (id: string) =>
  usePile(pile => pile.find(({entryId}) => entryId === id));

/** Undefined while the receipt waits for its turn. */
export function useReadingProgress(entryId: string) {
  const {progress} = useSync().drafts;
  return useSyncExternalStore(
    progress.subscribe,
    () => progress.get()[entryId],
  );
}

/** One receipt under review. `draft` is undefined once it is registered or discarded. */
export function useDraft(entryId: string) {
  const {drafts} = useSync();
  const item = usePileItem(entryId);
  return {
    draft: item && isRead(item) ? item : undefined,
    unstored: useSyncExternalStore(
      drafts.unstored.subscribe,
      drafts.unstored.get,
    ),
    change: useCallback(
      (changesTo: DraftChange) => drafts.change(entryId, changesTo),
      [drafts, entryId],
    ),
  };
}
