import {useCallback, useSyncExternalStore} from 'react';
import {useSync} from '../context/sync.context';
import {isRead, type DraftChange, type PileItem} from '../models/draft';

/** Of the member's receipts that are not registered yet. Renders again only when the selected part changes. */
export function usePile<Part>(
  select: (pile: readonly PileItem[]) => Part,
): Part {
  const {pile} = useSync().drafts;
  return useSyncExternalStore(pile.subscribe, () => select(pile.get()));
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
