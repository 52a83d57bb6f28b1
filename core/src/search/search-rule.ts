import type {Category} from '../api/categories';
import type {Kind} from '../api/fields';
import type {SearchCriteria, SearchFilters} from '../api/search';
import {categoryName, uncategorisedOf} from '../book/categories';
import {foldForSearch} from './fold';

export interface SearchWord {
  folded: string;
  /** The categories whose name holds it. */
  categoryIds: string[];
}

/** What was asked for, worked out against one book's categories. */
export interface SearchRule extends SearchFilters {
  words: SearchWord[];
  knownIds: string[];
  /** Where an entry is found that names no category, or one that has been deleted. */
  uncategorised: Record<Kind, string>;
}

export function searchRule(
  {q = '', ...filters}: SearchCriteria,
  categories: readonly Category[],
): SearchRule {
  const named = categories.map(category => ({
    id: category.id,
    names: [categoryName(category, 'ja'), categoryName(category, 'en')].map(
      foldForSearch,
    ),
  }));
  return {
    ...filters,
    words: q
      .split(/\s+/)
      .map(foldForSearch)
      .filter(Boolean)
      .map(folded => ({
        folded,
        categoryIds: named
          .filter(({names}) => names.some(name => name.includes(folded)))
          .map(({id}) => id),
      })),
    knownIds: categories.map(({id}) => id),
    uncategorised: {
      expense: uncategorisedOf(categories, 'expense').id,
      income: uncategorisedOf(categories, 'income').id,
    },
  };
}
