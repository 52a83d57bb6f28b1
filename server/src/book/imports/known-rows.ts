import type {KnownRows} from '@tsumoreshi/core/api/imports';
import {
  entryIdsOfRows,
  knownRowsAmong,
  type RowLink,
} from '@tsumoreshi/core/book/writes/imports';
import type {BookRead} from '../change-book';
import {liveEntries} from '../entries/entry-ids';

/**
 * $1 book, $2 keys. The limit makes PostgreSQL look up each key on its own. A join would be planned from
 * statistics that an import outgrows within seconds, and would then read the whole book for every batch.
 */
const STORED_ROWS = `
  SELECT stored.* FROM unnest($2::text[]) AS wanted (key), LATERAL (
    SELECT row_key AS "rowKey", entry_id AS "entryId", twin_source AS "twinSource", import_id AS "importId"
    FROM imported_rows WHERE book_id = $1 AND row_key = wanted.key LIMIT 1
  ) AS stored`;

export async function knownRows(
  book: BookRead,
  rowKeys: string[],
): Promise<KnownRows> {
  const stored = await book.manager.query<RowLink[]>(STORED_ROWS, [
    book.bookId,
    rowKeys,
  ]);
  const live = await liveEntries(book, entryIdsOfRows(rowKeys, stored));
  return knownRowsAmong(rowKeys, stored, live);
}
