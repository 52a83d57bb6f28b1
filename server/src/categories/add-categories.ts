import type {Category, NewCategory} from '@tsumoreshi/core/api/categories';
import {freeColour} from '@tsumoreshi/core/book/categories';
import {LIMITS} from '@tsumoreshi/core/limits';
import type {EntityManager} from 'typeorm';
import {refuseTakenId} from '../book/refusals';
import {ApiError} from '../common/api-error';
import {refuseTakenName} from './category-names';
import {CategoryEntity} from './category.entity';

/** Each goes last among its kind. One that the book already has, by id, is left as it is. */
export async function addCategories(
  manager: EntityManager,
  origin: Pick<CategoryEntity, 'memberId' | 'importId'>,
  wanted: readonly NewCategory[],
): Promise<void> {
  const book: Category[] = await manager.findBy(CategoryEntity, {
    memberId: origin.memberId,
  });
  const had = book.length;
  for (const category of wanted) {
    if (book.some(({id}) => id === category.id)) {
      continue;
    }
    if (book.length >= LIMITS.categories) {
      throw new ApiError(
        'too_many_categories',
        `A book can have at most ${LIMITS.categories} categories`,
      );
    }
    refuseTakenName(book, category);
    const siblings = book.filter(({kind}) => kind === category.kind);
    book.push({
      ...category,
      colour: freeColour(siblings),
      sortOrder: Math.max(...siblings.map(({sortOrder}) => sortOrder)) + 1,
      hidden: false,
      starterKey: null,
      renamed: false,
    });
  }
  await manager
    .insert(
      CategoryEntity,
      book.slice(had).map(category => ({...category, ...origin})),
    )
    .catch(refuseTakenId);
}
