import {ApiError} from '../../api/api-error';
import type {ImportedEntry} from '../../api/imports';
import {LIMITS} from '../../limits';
import {groupDigits} from '../../money';

interface AlreadyInBook {
  rowKeys: Iterable<string>;
  /** Of deleted entries too. */
  entryIds: Iterable<string>;
  /** The rows that this import has brought so far. */
  rowCount: number;
}

/** The entries whose id and rows are in neither the book nor an earlier entry of the batch, and their rows. */
export function acceptedFromBatch(
  batch: readonly ImportedEntry[],
  book: AlreadyInBook,
): {entries: ImportedEntry[]; rowKeys: string[]} {
  const rows = new Set(book.rowKeys);
  const ids = new Set(book.entryIds);
  const entries = batch.filter(entry => {
    const isNew =
      !ids.has(entry.id) && !entry.rowKeys.some(key => rows.has(key));
    if (isNew) {
      ids.add(entry.id);
      entry.rowKeys.forEach(key => rows.add(key));
    }
    return isNew;
  });
  const rowKeys = [...new Set(entries.flatMap(entry => entry.rowKeys))];
  if (book.rowCount + rowKeys.length > LIMITS.importRows) {
    throw new ApiError(
      'too_many_rows',
      `An import can have at most ${groupDigits(LIMITS.importRows)} rows`,
    );
  }
  return {entries, rowKeys};
}
