import {randomUUID} from 'node:crypto';
import {newBookCategories} from '@tsumoreshi/core/book/categories';
import {FIRST_REVISION} from '@tsumoreshi/core/book/feed';
import type {EntityManager} from 'typeorm';
import {BookEntity} from './book.entity';
import {CategoryEntity} from './categories/category.entity';
import {lockBook, type BookWrite} from './change-book';

/** Without an owner it is a household's. Its first write must give it categories, among them Uncategorised. */
export async function createBook(
  manager: EntityManager,
  ownerId?: string,
): Promise<BookWrite> {
  const id = ownerId ?? randomUUID();
  await manager.insert(BookEntity, {
    id,
    ownerId,
    revision: FIRST_REVISION,
    lastRevision: 0,
  });
  return lockBook(manager, id);
}

export async function addStarterCategories({
  manager,
  bookId,
}: BookWrite): Promise<void> {
  await manager.insert(
    CategoryEntity,
    newBookCategories(randomUUID).map(category => ({...category, bookId})),
  );
}
