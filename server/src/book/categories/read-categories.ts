import type {Category} from '@tsumoreshi/core/api/categories';
import type {KnownCategories} from '@tsumoreshi/core/book/writes/known-categories';
import type {EntityManager, SelectQueryBuilder} from 'typeorm';
import type {BookRead} from '../change-book';
import {CategoryEntity} from './category.entity';

/** By kind, and then in the members' order. */
export const readCategories = ({
  manager,
  bookId,
}: BookRead): Promise<Category[]> =>
  manager.find(CategoryEntity, {
    where: {bookId},
    order: {kind: 'ASC', sortOrder: 'ASC'},
  });

/** Selects only what it takes to check an entry's categories, from the book `:bookId`. */
export const knownCategoriesQuery = (
  manager: EntityManager,
): SelectQueryBuilder<CategoryEntity> =>
  manager
    .createQueryBuilder(CategoryEntity, 'category')
    .select('category.id', 'id')
    .addSelect('category.kind', 'kind')
    .addSelect('category.starterKey', 'starterKey')
    .where('category.bookId = :bookId');

export const knownCategories = ({
  manager,
  bookId,
}: BookRead): Promise<KnownCategories> =>
  knownCategoriesQuery(manager).setParameters({bookId}).getRawMany();
