import {alreadyDeleted, notFound} from '@tsumoreshi/core/api/api-error';
import type {EntryPage} from '@tsumoreshi/core/api/entries';
import {day, id as uuid} from '@tsumoreshi/core/api/fields';
import {entryMoved} from '@tsumoreshi/core/book/writes/moves';
import type {
  Brackets,
  EntityManager,
  FindOptionsWhere,
  SelectQueryBuilder,
} from 'typeorm';
import {z} from 'zod';
import {cutPage, readCursor} from '../../platform/database/pages';
import {selectProperties} from '../../platform/database/select-properties';
import {hasAccess} from '../book-access';
import type {BookRead} from '../change-book';
import {wasDeleted} from '../changes/tombstones';
import {entryOf} from './entry-of';
import {EntryEntity} from './entry.entity';
import {LineItem} from './line-item.entity';

const milliseconds = z
  .string()
  .regex(/^\d{1,13}$/)
  .transform(ms => new Date(Number(ms)));

/** Entries sort by date, then by when they were registered, then by id. */
const entryKeySchema = z.tuple([day, milliseconds, uuid]);

export const entriesWithLines = (
  manager: EntityManager,
): SelectQueryBuilder<EntryEntity> =>
  manager
    .createQueryBuilder(EntryEntity, 'entry')
    .leftJoinAndSelect('entry.lines', 'line')
    .orderBy('line.position');

/**
 * The rows that a query on `entry` picks. Each one's lines come as one JSON value: a join would repeat
 * the entry for every line, and a page would take far longer to read.
 */
export async function withLines(
  manager: EntityManager,
  picked: SelectQueryBuilder<EntryEntity>,
): Promise<EntryEntity[]> {
  const lines = selectProperties(manager, LineItem, 'line')
    .where('line.entryId = entry.id')
    .orderBy('line.position');
  const {entities, raw} = await picked
    .addSelect(`(SELECT json_agg(own) FROM (${lines.getQuery()}) own)`, 'lines')
    .getRawAndEntities<{lines: LineItem[] | null}>();
  return entities.map((row, at) =>
    Object.assign(row, {lines: raw[at]?.lines ?? []}),
  );
}

type MemberRead = BookRead & {memberId: string};

/** For an entry that has left the book. To anyone who cannot follow it, it is simply deleted. */
export async function checkNotMoved(
  {manager, memberId}: MemberRead,
  id: string,
): Promise<void> {
  const moved = await manager.findOne(EntryEntity, {
    select: {id: true, bookId: true},
    where: {id},
  });
  if (moved && (await hasAccess(manager, {memberId, bookId: moved.bookId}))) {
    throw entryMoved();
  }
}

export async function findEntry(
  book: MemberRead,
  id: string,
): Promise<EntryEntity> {
  const {manager, bookId} = book;
  const row = await entriesWithLines(manager).where({id, bookId}).getOne();
  if (row) {
    return row;
  }
  if (!(await wasDeleted(book, 'entry', id))) {
    throw notFound('entry');
  }
  await checkNotMoved(book, id);
  throw alreadyDeleted('entry');
}

/** Newest first. */
export async function pageOfEntries(
  manager: EntityManager,
  where: FindOptionsWhere<EntryEntity> | Brackets,
  size: number,
  cursor?: string,
): Promise<Pick<EntryPage, 'entries' | 'nextCursor'>> {
  const picked = manager
    .createQueryBuilder(EntryEntity, 'entry')
    .where(where)
    .orderBy({
      'entry.date': 'DESC',
      'entry.registeredAt': 'DESC',
      'entry.id': 'DESC',
    })
    .limit(size + 1);
  if (cursor) {
    picked.andWhere('(entry.date, entry.registeredAt, entry.id) < (:...key)', {
      key: readCursor(cursor, entryKeySchema),
    });
  }
  const {rows, nextCursor} = cutPage(
    await withLines(manager, picked),
    size,
    row => [row.date, row.registeredAt.getTime(), row.id],
  );
  return {entries: rows.map(entryOf), nextCursor};
}
