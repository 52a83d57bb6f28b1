import type {Category} from '../api/categories';
import type {EntryContent} from '../api/entries';
import {yenByCategory} from '../book/yen-by-category';
import type {Categories} from './groupings';

export interface EntryPart<Entry> {
  entry: Entry;
  /** Below zero for a refund. */
  yen: number;
  itemNames: string[];
}

/** The entries that have something in a category, however they count, each with that part of it. */
export const partsInCategory = <Entry extends EntryContent>(
  entries: readonly Entry[],
  {id, kind}: Category,
  {categoryOf}: Categories<Category>,
): EntryPart<Entry>[] =>
  entries.flatMap(entry => {
    const yen = yenByCategory([entry], kind, categoryOf, 'all').get(id);
    if (yen === undefined) {
      return [];
    }
    const items = entry.lines.filter(
      line =>
        line.role === 'item' && categoryOf(line.categoryId, kind).id === id,
    );
    return {entry, yen, itemNames: items.map(({name}) => name)};
  });
