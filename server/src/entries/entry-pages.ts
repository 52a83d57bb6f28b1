import type {EntryPage} from '@tsumoreshi/core/api/entries';
import {day, id} from '@tsumoreshi/core/api/fields';
import type {Brackets, DataSource, FindOptionsWhere} from 'typeorm';
import {z} from 'zod';
import {cutPage, readCursor} from '../book/pages';
import {entryOf} from './entry-of';
import {EntryEntity} from './entry.entity';

const milliseconds = z
  .string()
  .regex(/^\d{1,13}$/)
  .transform(ms => new Date(Number(ms)));

/** Entries sort by date, then by when they were registered, then by id. */
const entryKeySchema = z.tuple([day, milliseconds, id]);

/** Newest first. */
export async function pageOfEntries(
  database: DataSource,
  where: FindOptionsWhere<EntryEntity> | Brackets,
  size: number,
  cursor?: string,
): Promise<EntryPage> {
  const query = database
    .createQueryBuilder(EntryEntity, 'entry')
    .where(where)
    .orderBy({
      'entry.date': 'DESC',
      'entry.registeredAt': 'DESC',
      'entry.id': 'DESC',
    })
    .limit(size + 1);
  if (cursor) {
    query.andWhere('(entry.date, entry.registeredAt, entry.id) < (:...key)', {
      key: readCursor(cursor, entryKeySchema),
    });
  }
  const {rows, nextCursor} = cutPage(await query.getMany(), size, row => [
    row.date,
    row.registeredAt.getTime(),
    row.id,
  ]);
  return {entries: rows.map(entryOf), nextCursor};
}
