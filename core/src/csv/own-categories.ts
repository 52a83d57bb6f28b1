import {newCategorySchema} from '../api/categories';
import {kind as kinds, type Kind} from '../api/fields';
import {
  STARTER_CATEGORIES,
  STARTER_KEYS,
  type Language,
  type StarterKey,
} from '../book/starter-categories';
import {LIMITS} from '../limits';
import type {Cells} from './cells';
import type {FileCategory} from './layout';
import {OWN_WORDS, type OwnColumn} from './own-words';

type OwnCells = Cells<OwnColumn>;

/** Reads the categories of an export in that language. */
export function ownCategories(language: Language) {
  const {categoryTypes, visibilities} = OWN_WORDS[language];
  const starters = new Map<string, StarterKey>(
    STARTER_KEYS.map(key => [STARTER_CATEGORIES[key][language], key]),
  );
  const categoryOf = (
    cells: OwnCells,
    kind: Kind,
    name: string,
    icon = '',
  ): FileCategory =>
    cells.category({
      kind,
      name,
      starter: name ? starters.get(name) : 'uncategorised',
      icon: icon
        ? newCategorySchema.shape.icon.safeParse(icon).data
        : undefined,
    });

  return {
    categoryOf,
    /** False if the row is not a category's. What it says overrules what the name suggests. */
    readCategoryRow(cells: OwnCells): boolean {
      const kind = kinds.options.find(one =>
        cells.is('type', categoryTypes[one]),
      );
      if (!kind) {
        return false;
      }
      const name = cells.text('category', LIMITS.categoryNameLength);
      const listed = {
        position: cells.whole('line') ?? cells.row.number,
        hidden: cells.choice('visibility', visibilities, 'shown') === 'hidden',
        renamed: name !== cells.raw('starter'),
      };
      Object.assign(categoryOf(cells, kind, name, cells.raw('icon')), {
        starter: starters.get(cells.raw('starter')),
        listed,
      });
      return true;
    },
  };
}
