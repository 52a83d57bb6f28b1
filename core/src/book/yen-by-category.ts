import type {EntryContent} from '../api/entries';
import type {Kind} from '../api/fields';
import {totalsByCategory, type Scope} from './totals';

/** Yen by the id of the category that shows it, so amounts with no category, or a deleted one, join Uncategorised. */
export function yenByCategory(
  entries: readonly EntryContent[],
  kind: Kind,
  categoryOf: (id: string | null, kind: Kind) => {id: string},
  scope?: Scope,
): Map<string, number> {
  const shown = new Map<string, number>();
  for (const [named, yen] of totalsByCategory(entries, kind, scope)) {
    const {id} = categoryOf(named, kind);
    shown.set(id, (shown.get(id) ?? 0) + yen);
  }
  return shown;
}
