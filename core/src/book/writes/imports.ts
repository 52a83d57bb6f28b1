import {ApiError} from '../../api/api-error';
import {id} from '../../api/fields';
import {
  OWN_ROW_PREFIX,
  type BookedPurchase,
  type ImportBatch,
  type ImportedEntry,
  type KnownRows,
} from '../../api/imports';
import type {Day} from '../../dates';
import {LIMITS} from '../../limits';
import {groupDigits} from '../../money';

/** What a book keeps of a file's row. */
export interface StoredRow {
  rowKey: string;
  /** The entry that it became or was paired with. Release 1.0.0 kept none. */
  entryId: string | null;
  /** These two are set for a row that was left out as that entry's twin. */
  twinSource: string | null;
  twinDate: Day | null;
}

export type RowLink = Omit<StoredRow, 'twinDate'> & {importId: string};

const exportedEntryId = (rowKey: string) =>
  rowKey.startsWith(OWN_ROW_PREFIX)
    ? id.safeParse(rowKey.slice(OWN_ROW_PREFIX.length)).data
    : undefined;

/** The entries that these rows may stand for. */
export const entryIdsOfRows = (
  rowKeys: readonly string[],
  stored: readonly RowLink[],
): string[] => [
  ...new Set([
    ...rowKeys.flatMap(key => exportedEntryId(key) ?? []),
    ...stored.flatMap(row => row.entryId ?? []),
  ]),
];

/** The rows that an import has stored, or that were exported from an entry which the book still has. */
export function knownRowsAmong(
  rowKeys: readonly string[],
  stored: readonly RowLink[],
  liveEntries: ReadonlyMap<string, {payerId?: string | null}>,
): KnownRows {
  const links = new Map(stored.map(row => [row.rowKey, row]));
  const entries = new Map<string, KnownRows['entries'][number]>();
  const known = rowKeys.filter(rowKey => {
    const exported = exportedEntryId(rowKey);
    const link =
      exported && liveEntries.has(exported)
        ? {entryId: exported, twinSource: null, importId: undefined}
        : links.get(rowKey);
    if (link?.entryId) {
      const ifLive = link.twinSource ? 'paired' : 'added';
      const state = liveEntries.has(link.entryId) ? ifLive : 'deleted';
      const key = state + link.entryId;
      if (!entries.get(key)?.rowKeys.push(rowKey)) {
        entries.set(key, {
          id: link.entryId,
          state,
          rowKeys: [rowKey],
          importId: link.importId,
          payerId: liveEntries.get(link.entryId)?.payerId ?? undefined,
        });
      }
    }
    return link;
  });
  return {rowKeys: known, entries: [...entries.values()]};
}

/** Each entry with the source and date of the rows that were left out for it. */
export function withPairs(
  entries: readonly Omit<BookedPurchase, 'pairs'>[],
  stored: Iterable<StoredRow>,
): BookedPurchase[] {
  const purchases = new Map<string | null, BookedPurchase>(
    entries.map(entry => [entry.id, {...entry, pairs: []}]),
  );
  for (const {entryId, twinSource: source, twinDate: date} of stored) {
    const pairs = purchases.get(entryId)?.pairs;
    if (source && date && pairs?.every(pair => pair.source !== source)) {
      pairs.push({source, date});
    }
  }
  return [...purchases.values()];
}

interface AlreadyInBook {
  known: KnownRows;
  /** Of deleted entries too. */
  entryIds: Iterable<string>;
  /** The rows that this import has brought so far. */
  rowCount: number;
}

interface Accepted {
  entries: ImportedEntry[];
  rows: StoredRow[];
  /** The keys among those rows that the book has stored before. */
  replacedKeys: string[];
  rowCount: number;
}

export const rowKeysOfBatch = ({entries, pairs}: ImportBatch): string[] =>
  [...entries, ...pairs].flatMap(({rowKeys}) => rowKeys);

/** The entries and pairs whose id and rows are in neither the book nor an earlier part of the batch. */
export function acceptedFromBatch(
  batch: ImportBatch,
  book: AlreadyInBook,
): Accepted {
  const ids = new Set(book.entryIds);
  const known = new Set(book.known.rowKeys);
  const added = new Set(
    book.known.entries.flatMap(({state, rowKeys}) =>
      state === 'added' ? rowKeys : [],
    ),
  );
  const rows = new Map<string, StoredRow>();
  const isFree = (key: string, letIn = false) =>
    !rows.has(key) && !(letIn ? added : known).has(key);
  const store = (keys: string[], link: Omit<StoredRow, 'rowKey'>) =>
    keys.forEach(rowKey => rows.set(rowKey, {rowKey, ...link}));

  const entries = batch.entries.filter(({id: entryId, rowKeys, letIn}) => {
    const isNew = !ids.has(entryId) && rowKeys.every(key => isFree(key, letIn));
    if (isNew) {
      ids.add(entryId);
      store(rowKeys, {entryId, twinSource: null, twinDate: null});
    }
    return isNew;
  });
  for (const {entryId, source, date, rowKeys} of batch.pairs) {
    if (rowKeys.every(key => isFree(key))) {
      store(rowKeys, {entryId, twinSource: source, twinDate: date});
    }
  }

  const replacedKeys = [...rows.keys()].filter(key => known.has(key));
  const rowCount = book.rowCount + rows.size - replacedKeys.length;
  if (rowCount > LIMITS.importRows) {
    throw new ApiError(
      'too_many_rows',
      `An import can have at most ${groupDigits(LIMITS.importRows)} rows`,
    );
  }
  return {entries, rows: [...rows.values()], replacedKeys, rowCount};
}
