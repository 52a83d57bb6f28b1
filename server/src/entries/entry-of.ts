import type {Entry, EntryContent} from '@tsumoreshi/core/api/entries';
import type {EntryEntity} from './entry.entity';

/** An entry as the API gives it. */
export const entryOf = (
  row: Pick<EntryEntity, Exclude<keyof Entry, 'status'>>,
): Entry => ({
  id: row.id,
  version: row.version,
  status: 'registered',
  kind: row.kind,
  source: row.source,
  date: row.date,
  storeName: row.storeName,
  totalYen: row.totalYen,
  categoryId: row.categoryId,
  memo: row.memo,
  refund: row.refund,
  lines: row.lines,
  receiptImageKey: row.receiptImageKey,
  recurringId: row.recurringId,
  registeredAt: row.registeredAt.toISOString(),
  updatedAt: row.updatedAt.toISOString(),
});

/**
 * The entry as an accepted operation left it. Old versions need no stored copy: if the entry has
 * moved on, the operation that is being sent again brings its own content.
 */
export const entryAsAnswered = (
  row: EntryEntity,
  resent: EntryContent,
  made: Pick<EntryEntity, 'version' | 'updatedAt'>,
): Entry =>
  entryOf(
    row.version === made.version
      ? row
      : {...row, ...resent, ...made, receiptImageKey: row.receiptImageKey},
  );
