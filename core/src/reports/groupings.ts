import type {EntryContent} from '../api/entries';
import type {Kind} from '../api/fields';
import {countsIn, totalOfKind, type Scope} from '../book/totals';
import {yenByCategory} from '../book/yen-by-category';

export interface Group {
  id: string | null;
}

/** One way to divide a total. Every yen of it falls to exactly one group. */
export interface Grouping<Shown extends Group, Entry = EntryContent> {
  /** In their default order. */
  groups: readonly Shown[];
  totals: (entries: readonly Entry[]) => ReadonlyMap<Group['id'], number>;
}

export interface Categories<Category> {
  categories: readonly Category[];
  categoryOf: (id: string | null, kind: Kind) => Category;
}

export const byCategory = <Category extends {id: string}>(
  {categories, categoryOf}: Categories<Category>,
  kind: Kind,
  scope: Scope,
): Grouping<Category> => ({
  groups: categories,
  totals: entries => yenByCategory(entries, kind, categoryOf, scope),
});

/** By something that an entry has one of, such as its way of paying. `groups` must cover every id. */
export const byField = <Shown extends Group, Entry extends EntryContent>(
  groups: readonly Shown[],
  idOf: (entry: Entry) => Group['id'],
  kind: Kind,
  scope: Scope,
): Grouping<Shown, Entry> => ({
  groups,
  totals(entries) {
    const totals = new Map<Group['id'], number>();
    for (const entry of entries) {
      if (entry.kind === kind && countsIn(entry, scope)) {
        const id = idOf(entry);
        totals.set(
          id,
          (totals.get(id) ?? 0) + totalOfKind([entry], kind, scope),
        );
      }
    }
    return totals;
  },
});
