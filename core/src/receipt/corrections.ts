import {REMEMBERED_CORRECTIONS, type Corrections} from '../api/corrections';
import type {DraftLine, ReceiptDraft} from './draft';
import type {ItemCorrection} from './recall';

function itemCorrectionsOf({
  filledIn,
  role,
  name,
  categoryId,
}: DraftLine): ItemCorrection[] {
  if (!filledIn || role !== 'item') {
    return [];
  }
  const typed = name.trim();
  const changes = {
    ...(typed !== '' && typed !== filledIn.name && {name: typed}),
    ...(categoryId !== filledIn.categoryId && {categoryId}),
  };
  return Object.keys(changes).length > 0
    ? [{...filledIn.correction, ...changes}]
    : [];
}

/** The last correction of each key, oldest first. */
function latest<C extends {key: string}>(corrections: readonly C[]): C[] {
  const byKey = new Map<string, C>();
  for (const correction of corrections) {
    byKey.delete(correction.key);
    byKey.set(correction.key, correction);
  }
  return [...byKey.values()].slice(-REMEMBERED_CORRECTIONS);
}

/** What the member changed from what was filled in. */
export function correctionsOf(draft: ReceiptDraft): Corrections {
  const storeName = draft.storeName.trim();
  const isRenamed = storeName !== '' && storeName !== draft.filledInStoreName;
  return {
    stores: isRenamed ? draft.storeKeys.map(key => ({key, storeName})) : [],
    items: latest(draft.lines.flatMap(itemCorrectionsOf)),
  };
}

/** A newer correction replaces an older one of the same key. Past the limit, the oldest are forgotten. */
export const mergeCorrections = (
  older: Corrections,
  newer: Corrections,
): Corrections => ({
  stores: latest([...older.stores, ...newer.stores]),
  items: latest([...older.items, ...newer.items]),
});
