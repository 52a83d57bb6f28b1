import type {Category} from '@tsumoreshi/core/api/categories';
import type {KnownCategories} from '@tsumoreshi/core/book/writes/known-categories';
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

/** Only what it takes to check an entry's categories, which every registration does. */
export const knownCategories = ({
  manager,
  bookId,
}: BookRead): Promise<KnownCategories> =>
  manager.find(CategoryEntity, {
    select: {id: true, kind: true, starterKey: true},
    where: {bookId},
  });
