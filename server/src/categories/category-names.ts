import type {Category, NewCategory} from '@tsumoreshi/core/api/categories';
import {categoryName} from '@tsumoreshi/core/book/categories';
import {foldText} from '@tsumoreshi/core/text';
import {ApiError} from '../common/api-error';

/** Two categories of one kind must not look the same in a picker, in either language. */
export function refuseTakenName(
  book: readonly Category[],
  {id, kind, name}: NewCategory,
): void {
  const taken = book
    .filter(other => other.kind === kind && other.id !== id)
    .flatMap(other => [categoryName(other, 'ja'), categoryName(other, 'en')])
    .map(foldText);
  if (taken.includes(foldText(name))) {
    throw new ApiError('category_name_taken', 'Another category has this name');
  }
}
