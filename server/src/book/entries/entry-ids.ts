import {Any} from 'typeorm';
import {valuesIn} from '../../platform/database/values-in';
import type {BookRead} from '../change-book';
import {Tombstone} from '../changes/tombstone.entity';
import {EntryEntity} from './entry.entity';

// By the primary key alone. Naming the book could make PostgreSQL read all of it through another index.
const inAnyBook = ({manager}: BookRead, ids: string[]) =>
  manager.find(EntryEntity, {
    select: {id: true, bookId: true, payerId: true},
    where: {id: Any(ids)},
  });

/** The book's entries that have one of the ids. */
export const liveEntries = async (
  book: BookRead,
  ids: string[],
): Promise<Map<string, Pick<EntryEntity, 'payerId'>>> =>
  new Map(
    (await inAnyBook(book, ids))
      .filter(row => row.bookId === book.bookId)
      .map(row => [row.id, row]),
  );

export const deletedEntryIds = (
  {manager, bookId}: BookRead,
  ids: string[],
): Promise<string[]> =>
  valuesIn(manager, Tombstone, {bookId, kind: 'entry'}, 'id', ids);

/** Those of the ids that a new entry of the book cannot have. */
export const takenEntryIds = async (
  book: BookRead,
  ids: string[],
): Promise<string[]> => [
  ...(await inAnyBook(book, ids)).map(({id}) => id),
  ...(await deletedEntryIds(book, ids)),
];
