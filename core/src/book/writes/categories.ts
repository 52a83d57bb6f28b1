import {ApiError, notFound} from '../../api/api-error';
import type {
  Category,
  CategoryChange,
  CategoryOrder,
  NewCategory,
} from '../../api/categories';
import {LIMITS} from '../../limits';
import {
  changedCategory,
  freeColour,
  isUncategorised,
  namesakeOf,
  uncategorisedOf,
} from '../categories';

type Categories = readonly Category[];

export function findCategory(all: Categories, id: string): Category {
  const found = all.find(category => category.id === id);
  if (!found) {
    throw notFound('category');
  }
  return found;
}

function checkNameIsFree(all: Categories, category: NewCategory): void {
  if (namesakeOf(all, category)) {
    throw new ApiError('category_name_taken', 'Another category has this name');
  }
}

/** It goes last among its kind. */
export function addedCategory(
  all: Categories,
  category: NewCategory,
): Category {
  if (all.length >= LIMITS.categories) {
    throw new ApiError(
      'too_many_categories',
      `A book can have at most ${LIMITS.categories} categories`,
    );
  }
  checkNameIsFree(all, category);
  const siblings = all.filter(({kind}) => kind === category.kind);
  return {
    ...category,
    colour: freeColour(siblings),
    sortOrder: Math.max(...siblings.map(({sortOrder}) => sortOrder)) + 1,
    hidden: false,
    starterKey: null,
    renamed: false,
    revision: 0,
  };
}

/** One that the book already has, by id, is left out. */
export function addedCategories(
  all: Categories,
  wanted: readonly NewCategory[],
): Category[] {
  const grown = [...all];
  for (const category of wanted) {
    if (!grown.some(({id}) => id === category.id)) {
      grown.push(addedCategory(grown, category));
    }
  }
  return grown.slice(all.length);
}

export function editedCategory(
  all: Categories,
  id: string,
  change: CategoryChange,
): Category {
  const edited = changedCategory(findCategory(all, id), change);
  if (change.name !== undefined) {
    checkNameIsFree(all, edited);
  }
  return edited;
}

/** The categories that the order moves, each with its new place. */
export function reorderedCategories(
  all: Categories,
  {kind, ids}: CategoryOrder,
): Category[] {
  const place = ({id}: Category) =>
    ids.includes(id) ? ids.indexOf(id) : ids.length;
  return all
    .filter(category => category.kind === kind)
    .sort((a, b) => place(a) - place(b) || a.sortOrder - b.sortOrder)
    .flatMap((category, sortOrder) =>
      category.sortOrder === sortOrder ? [] : {...category, sortOrder},
    );
}

/** The category that takes over from this one when it is deleted. */
export function replacementFor(all: Categories, id: string): Category {
  const category = findCategory(all, id);
  if (isUncategorised(category)) {
    throw new ApiError('category_protected', 'Uncategorised cannot be deleted');
  }
  return uncategorisedOf(all, category.kind);
}

export function checkBudgetCategory(
  all: Categories,
  categoryId: string | null,
): void {
  if (
    categoryId &&
    !all.some(({id, kind}) => id === categoryId && kind === 'expense')
  ) {
    throw notFound('expense category');
  }
}
