import {id} from '@tsumoreshi/core/api/fields';
import {OWN_ROW_PREFIX} from '@tsumoreshi/core/api/imports';
import {valuesIn} from '../../platform/database/values-in';
import type {BookRead} from '../change-book';
import {liveEntryIds} from '../entries/entry-ids';
import {ImportedRow} from './imported-row.entity';

const exportedEntryId = (rowKey: string) =>
  rowKey.startsWith(OWN_ROW_PREFIX)
    ? id.safeParse(rowKey.slice(OWN_ROW_PREFIX.length)).data
    : undefined;

/** The rows that an import has brought in, or that were exported from an entry which the book still has. */
export async function knownRows(
  book: BookRead,
  rowKeys: string[],
): Promise<string[]> {
  const {manager, bookId} = book;
  const imported = await valuesIn(
    manager,
    ImportedRow,
    {bookId},
    'rowKey',
    rowKeys,
  );
  const exported = await liveEntryIds(
    book,
    rowKeys.flatMap(key => exportedEntryId(key) ?? []),
  );
  const known = new Set([
    ...imported,
    ...exported.map(entryId => OWN_ROW_PREFIX + entryId),
  ]);
  return rowKeys.filter(key => known.has(key));
}
