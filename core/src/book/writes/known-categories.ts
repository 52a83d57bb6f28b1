import type {Category} from '../../api/categories';
import type {Corrections} from '../../api/corrections';
import type {EntryContent} from '../../api/entries';
import type {Kind} from '../../api/fields';
import {uncategorisedOf} from '../categories';

export type KnownCategories = readonly Pick<
  Category,
  'id' | 'kind' | 'starterKey'
>[];

/** An unknown category becomes Uncategorised, never a refusal: what waited offline may name one deleted since. */
export const knownCategoryId = (
  known: KnownCategories,
  kind: Kind,
  categoryId: string,
): string =>
  known.some(category => category.id === categoryId && category.kind === kind)
    ? categoryId
    : uncategorisedOf(known, kind).id;

export const withKnownCategories = <E extends EntryContent>(
  known: KnownCategories,
  entry: E,
): E => ({
  ...entry,
  categoryId:
    entry.categoryId && knownCategoryId(known, entry.kind, entry.categoryId),
  lines: entry.lines.map(line => ({
    ...line,
    categoryId: knownCategoryId(known, entry.kind, line.categoryId),
  })),
});

export const correctionsWithKnownCategories = (
  known: KnownCategories,
  {stores, items}: Corrections,
): Corrections => ({
  stores,
  items: items.map(item => ({
    ...item,
    categoryId:
      item.categoryId && knownCategoryId(known, 'expense', item.categoryId),
  })),
});
