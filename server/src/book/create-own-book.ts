import {randomUUID} from 'node:crypto';
import {newBookCategories} from '@tsumoreshi/core/book/categories';
import {FIRST_REVISION} from '@tsumoreshi/core/book/feed';
import type {EntityManager} from 'typeorm';
import {BookEntity} from './book.entity';
import {CategoryEntity} from './categories/category.entity';
import {lockBook} from './change-book';

/** Belongs in the transaction that creates the member, who always has a book with its Uncategorised. */
export async function createOwnBook(
  manager: EntityManager,
  memberId: string,
): Promise<void> {
  await manager.insert(BookEntity, {
    id: memberId,
    ownerId: memberId,
    revision: FIRST_REVISION,
    lastRevision: 0,
  });
  const {bookId} = await lockBook(manager, memberId);
  await manager.insert(
    CategoryEntity,
    newBookCategories(randomUUID).map(category => ({...category, bookId})),
  );
}
