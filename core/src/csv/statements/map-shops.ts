import type {Category} from '../../api/categories';
import type {EntryContent} from '../../api/entries';
import {isUncategorised, uncategorisedOf} from '../../book/categories';
import {mainCategoryId} from '../../book/main-category';
import {outlineOf} from '../../receipt/text/outline';
import {shopHabits} from '../../suggestions/shop-habits';
import type {CategoryMapping} from '../category-mapping';
import type {FileCategory} from '../layout';
import {forEachPaced, remembered, type Pause} from '../pace';
import {plainName} from './plain-name';
import {shopOf} from './shops';

/** A statement's shop goes where the book's entries, newest first, usually put it, or else where its trade belongs. */
export async function mapShops(
  shops: ReadonlyMap<FileCategory, number>,
  book: readonly Category[],
  history: readonly EntryContent[],
  pause: Pause,
): Promise<CategoryMapping[]> {
  const telling = book.filter(own => !own.hidden && !isUncategorised(own));
  const tellingIds = new Set<string | null>(telling.map(({id}) => id));
  const keyOf = remembered(name => outlineOf(shopOf(plainName(name)).chain));
  const filed: EntryContent[] = [];
  await forEachPaced(history, pause, entry => {
    if (entry.storeName && tellingIds.has(mainCategoryId(entry))) {
      filed.push({...entry, storeName: keyOf(entry.storeName)});
    }
  });
  const habits = {
    expense: shopHabits(filed, 'expense'),
    income: shopHabits(filed, 'income'),
  };

  const mappings: CategoryMapping[] = [];
  await forEachPaced(shops, pause, ([source, entries]) => {
    const {kind, name, starter} = source;
    const byTrade =
      telling.find(own => own.kind === kind && own.starterKey === starter) ??
      uncategorisedOf(book, kind);
    const targetId = habits[kind].at(outlineOf(name))?.categoryId ?? byTrade.id;
    mappings.push({source, entries, targetId, proposal: null});
  });
  return mappings.sort((a, b) => b.entries - a.entries);
}
