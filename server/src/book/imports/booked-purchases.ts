import {
  bookedPurchaseSchema,
  type BookedPurchase,
  type TwinQuery,
} from '@tsumoreshi/core/api/imports';
import {withPairs} from '@tsumoreshi/core/book/writes/imports';
import {Any, Between, IsNull, Not} from 'typeorm';
import type {BookRead} from '../change-book';
import {EntryEntity} from '../entries/entry.entity';
import {ImportedRow} from './imported-row.entity';

const FIELDS = Object.fromEntries(
  bookedPurchaseSchema
    .omit({pairs: true})
    .keyof()
    .options.map(field => [field, true]),
);

/** The entries of those days that have one of those totals, oldest first. */
export async function bookedPurchases(
  {manager, bookId}: BookRead,
  {from, to, totalsYen}: TwinQuery,
): Promise<BookedPurchase[]> {
  const entries = await manager.find(EntryEntity, {
    select: FIELDS,
    where: {bookId, date: Between(from, to), totalYen: Any(totalsYen)},
    order: {date: 'ASC', registeredAt: 'ASC', id: 'ASC'},
  });
  const paired = await manager.findBy(ImportedRow, {
    bookId,
    entryId: Any(entries.map(({id}) => id)),
    twinSource: Not(IsNull()),
  });
  return withPairs(entries, paired);
}
