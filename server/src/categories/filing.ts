import type {Category} from '@tsumoreshi/core/api/categories';
import type {EntryContent} from '@tsumoreshi/core/api/entries';
import type {Kind} from '@tsumoreshi/core/api/fields';
import {uncategorisedOf} from '@tsumoreshi/core/book/categories';

export type OwnCategories = readonly Pick<
  Category,
  'id' | 'kind' | 'starterKey'
>[];

/** Never a refusal: an entry that waited offline may name a category that has been deleted since. */
export const fileUnder = (
  own: OwnCategories,
  kind: Kind,
  categoryId: string,
): string =>
  own.some(category => category.id === categoryId && category.kind === kind)
    ? categoryId
    : uncategorisedOf(own, kind).id;

export const fileEntry = <E extends EntryContent>(
  own: OwnCategories,
  entry: E,
): E => ({
  ...entry,
  categoryId: entry.categoryId && fileUnder(own, entry.kind, entry.categoryId),
  lines: entry.lines.map(line => ({
    ...line,
    categoryId: fileUnder(own, entry.kind, line.categoryId),
  })),
});
