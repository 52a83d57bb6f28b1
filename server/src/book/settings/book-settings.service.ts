import {Injectable} from '@nestjs/common';
import type {Book, BookChange} from '@tsumoreshi/core/api/books';
import type {Repeatable} from '@tsumoreshi/core/api/fields';
import {DataSource} from 'typeorm';
import type {BookAccess} from '../book-access';
import {BookEntity} from '../book.entity';
import {changeBook, isNewOperation, type BookWrite} from '../change-book';

export async function saveBookSettings(
  {manager, bookId, revision}: BookWrite,
  change: BookChange,
): Promise<void> {
  await manager.update(BookEntity, {id: bookId}, {...change, revision});
}

@Injectable()
export class BookSettingsService {
  constructor(private readonly database: DataSource) {}

  change(
    access: BookAccess,
    {operationId, ...change}: Repeatable<BookChange>,
  ): Promise<Book> {
    return changeBook(this.database, access, async write => {
      if (await isNewOperation(write, operationId)) {
        await saveBookSettings(write, change);
      }
      return write.manager.findOneByOrFail(BookEntity, {id: write.bookId});
    });
  }
}
