import {IsNull, Not} from 'typeorm';
import type {BookWrite} from '../change-book';
import {EntryEntity} from '../entries/entry.entity';
import {ImportedRow} from './imported-row.entity';

/** Pairs an entry with the rows that the one it replaces stood for, so that it is no other row's twin. */
export async function handOverRows(
  {manager, bookId}: BookWrite,
  replacedId: string,
  entryId: string,
): Promise<void> {
  const own = {bookId, entryId: replacedId};
  await manager.update(
    ImportedRow,
    {...own, twinSource: Not(IsNull())},
    {entryId},
  );
  const replaced = await manager.findOne(EntryEntity, {
    select: {id: true, date: true, importId: true, statement: true},
    where: {bookId, id: replacedId},
  });
  if (replaced?.importId && replaced.statement) {
    await manager.update(
      ImportedRow,
      {...own, importId: replaced.importId},
      {entryId, twinSource: replaced.statement, twinDate: replaced.date},
    );
  }
}
