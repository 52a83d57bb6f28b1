import type {KnownCategories} from '@tsumoreshi/core/book/writes/known-categories';
import {knownCategoriesQuery} from '../categories/read-categories';
import type {BookRead} from '../change-book';
import {Tombstone} from '../changes/tombstone.entity';
import {EntryEntity} from './entry.entity';

/** The book's categories, and whether it has or had an entry of that id. One query, as every registration asks. */
export async function readBeforeInsert(
  book: BookRead,
  id: string,
): Promise<{categories: KnownCategories; stored: boolean; deleted: boolean}> {
  const rows = await knownCategoriesQuery(book)
    .addSelect(
      query =>
        query
          .select('entry.bookId = :bookId')
          .from(EntryEntity, 'entry')
          .where('entry.id = :id'),
      'stored',
    )
    .addSelect(
      query =>
        query
          .select('true')
          .from(Tombstone, 'gone')
          .where(
            "gone.bookId = :bookId AND gone.id = :id AND gone.kind = 'entry'",
          ),
      'deleted',
    )
    .setParameters({id})
    .getRawMany<
      KnownCategories[number] & Record<'stored' | 'deleted', boolean | null>
    >();
  // A book always has categories, and each of their rows repeats the two answers.
  return {
    categories: rows,
    stored: rows.some(row => row.stored),
    deleted: rows.some(row => row.deleted),
  };
}
