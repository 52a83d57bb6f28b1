import type {RecordKind} from '@tsumoreshi/core/api/changes';
import {In, type FindOptionsWhere} from 'typeorm';
import {insertRows} from '../../platform/database/insert-rows';
import {BudgetEntity} from '../budgets/budget.entity';
import {CategoryEntity} from '../categories/category.entity';
import type {BookRead, BookWrite} from '../change-book';
import {EntryEntity} from '../entries/entry.entity';
import {ImportEntity} from '../imports/import.entity';
import {RecurringRule} from '../recurring/recurring-rule.entity';
import {Tombstone} from './tombstone.entity';

export const ENTITIES = {
  entry: EntryEntity,
  category: CategoryEntity,
  budget: BudgetEntity,
  recurring: RecurringRule,
  import: ImportEntity,
};

export const leaveTombstones = (
  {manager, bookId, revision}: BookWrite,
  kind: RecordKind,
  deleted: {id: string; version?: number}[],
): Promise<void> =>
  insertRows(
    manager,
    Tombstone,
    deleted.map(({id, version = 0}) => ({bookId, id, kind, revision, version})),
  );

/** The one way out of a book: each record leaves a tombstone. Gives how many there were. */
export async function deleteRecords<Kind extends RecordKind>(
  write: BookWrite,
  kind: Kind,
  where: FindOptionsWhere<InstanceType<(typeof ENTITIES)[Kind]>>,
): Promise<number> {
  const {raw} = await write.manager
    .createQueryBuilder()
    .delete()
    .from(ENTITIES[kind])
    .where({...where, bookId: write.bookId})
    .returning(kind === 'entry' ? 'id, version' : 'id')
    .execute();
  await leaveTombstones(write, kind, raw);
  return raw.length;
}

/** Whether any of these has been deleted from the book. */
export const wasDeleted = (
  {manager, bookId}: BookRead,
  kind: RecordKind,
  ...ids: string[]
): Promise<boolean> => manager.existsBy(Tombstone, {bookId, kind, id: In(ids)});
