import {
  CATEGORY_COLOURS,
  type Category,
  type CategoryChange,
} from '../api/categories';
import type {Kind} from '../api/fields';
import {foldText} from '../text';
import {FIRST_REVISION} from './feed';
import {
  broaderStarter,
  STARTER_CATEGORIES,
  STARTER_KEYS,
  type Language,
  type StarterKey,
} from './starter-categories';

const GREY = 0;

export const isUncategorised = (
  category: Pick<Category, 'starterKey'>,
): boolean => category.starterKey === 'uncategorised';

/** A starter category follows the app's language until it is renamed. */
export const categoryName = (category: Category, language: Language): string =>
  category.starterKey && !category.renamed
    ? STARTER_CATEGORIES[category.starterKey][language]
    : category.name;

/** Any name that is given is the member's own from then on, even a starter's name in the other language. */
export const changedCategory = <C extends Category>(
  before: C,
  change: CategoryChange,
): C => ({
  ...before,
  ...change,
  renamed: before.renamed || change.name !== undefined,
});

/** The other category that would look the same in a picker, in either language. */
export const namesakeOf = <C extends Category>(
  categories: readonly C[],
  {id, kind, name}: Pick<Category, 'id' | 'kind' | 'name'>,
): C | undefined =>
  categories.find(
    other =>
      other.kind === kind &&
      other.id !== id &&
      [categoryName(other, 'ja'), categoryName(other, 'en')]
        .map(foldText)
        .includes(foldText(name)),
  );

export function uncategorisedOf<
  C extends Pick<Category, 'kind' | 'starterKey'>,
>(categories: readonly C[], kind: Kind): C {
  const found = categories.find(
    category => category.kind === kind && isUncategorised(category),
  );
  if (!found) {
    throw new Error(`The book has no Uncategorised for ${kind}`);
  }
  return found;
}

/** The category for a starter's goods: itself, or else the member's own of that name, or else the broader one. */
export const categoryForStarter = <
  C extends Pick<Category, 'name' | 'starterKey'>,
>(
  categories: readonly C[],
  key: StarterKey,
): C | undefined => {
  const {ja, en} = STARTER_CATEGORIES[key];
  return (
    categories.find(({starterKey}) => starterKey === key) ??
    categories.find(({name}) => name === ja || name === en) ??
    categories.find(({starterKey}) => starterKey === broaderStarter(key))
  );
};

/** The least used colour among the categories of one kind. Grey is kept for Uncategorised. */
export function freeColour(
  siblings: readonly Pick<Category, 'colour'>[],
): number {
  const uses = Array.from({length: CATEGORY_COLOURS}, (_, colour) =>
    colour === GREY
      ? Infinity
      : siblings.filter(sibling => sibling.colour === colour).length,
  );
  return uses.indexOf(Math.min(...uses));
}

export const newBookCategories = (newId: () => string): Category[] =>
  (['expense', 'income'] as const).flatMap(kind =>
    STARTER_KEYS.filter(key =>
      STARTER_CATEGORIES[key].kinds.some(own => own === kind),
    ).map((starterKey, sortOrder) => ({
      id: newId(),
      kind,
      name: STARTER_CATEGORIES[starterKey].ja,
      icon: STARTER_CATEGORIES[starterKey].icon,
      colour: isUncategorised({starterKey}) ? GREY : sortOrder + 1,
      sortOrder,
      hidden: false,
      starterKey,
      renamed: false,
      revision: FIRST_REVISION,
    })),
  );
