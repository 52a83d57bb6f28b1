import type {EntityManager} from 'typeorm';
import {BookEntity} from './book.entity';
import {removePhotos} from './media/photo-removals';

/** Removes the book with all that it holds. Call it in a transaction. */
export async function deleteBook(
  manager: EntityManager,
  id: string,
): Promise<void> {
  // Stronger than a write's lock: it also holds off an upload, whose file would be left behind.
  await manager.findOne(BookEntity, {
    where: {id},
    lock: {mode: 'pessimistic_write'},
  });
  await removePhotos(manager, {bookId: id});
  await manager.delete(BookEntity, {id});
}
