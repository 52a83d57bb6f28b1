import {
  bookedPurchaseSchema,
  importBatchSchema,
  newImportSchema,
  rowKeysSchema,
  twinQuerySchema,
  type Import,
} from '@tsumoreshi/core/api/imports';
import {
  acceptedFromBatch,
  knownRowsAmong,
  rowKeysOfBatch,
  withPairs,
} from '@tsumoreshi/core/book/writes/imports';
import {withKnownPeople} from '@tsumoreshi/core/book/writes/known-people';
import {
  allOf,
  changeBook,
  deleteRecord,
  entriesOf,
  insertEntry,
  putRecord,
  tombstoneOf,
  type ImportRecord,
  type MemoryBook,
} from './book';
import {addCategories, referencesTo} from './category-calls';
import type {Calls} from './records';
import {checked, refuse} from './refusals';

const knownRows = ({importedRows, records}: MemoryBook, rowKeys: string[]) =>
  knownRowsAmong(
    rowKeys,
    rowKeys.flatMap(key => importedRows.get(key) ?? []),
    records.entry,
  );

export function handOverRows(
  {importedRows, records}: MemoryBook,
  replacedId: string,
  entryId: string,
): void {
  const {statement, date = null} = records.entry.get(replacedId) ?? {};
  for (const row of importedRows.values()) {
    const twinSource = row.twinSource ?? statement;
    if (row.entryId === replacedId && twinSource) {
      const twinDate = row.twinDate ?? date;
      importedRows.set(row.rowKey, {...row, entryId, twinSource, twinDate});
    }
  }
}

export const importOf = ({
  categoryIds,
  entryIds,
  rowCount,
  ...shown
}: ImportRecord): Import => shown;

export const importCalls: Calls<
  | 'listImports'
  | 'findKnownRows'
  | 'findBookedPurchases'
  | 'startImport'
  | 'addImportedEntries'
  | 'undoImport'
> = (caller, {clock}) => {
  const {book} = caller;
  const {records, importedRows} = book;
  const findImport = (id: string) =>
    records.import.get(id) ?? refuse('not_found');
  const isLive = (id: string) => records.entry.has(id);

  return {
    listImports: async () => allOf(book, 'import').reverse().map(importOf),

    findKnownRows: async rowKeys =>
      knownRows(book, checked(rowKeysSchema, {rowKeys}).rowKeys),

    async findBookedPurchases(query) {
      const {from, to, totalsYen} = checked(twinQuerySchema, query);
      const totals = new Set(totalsYen);
      const entries = entriesOf(book).filter(
        ({date, totalYen}) =>
          date >= from && date <= to && totals.has(totalYen),
      );
      return bookedPurchaseSchema
        .array()
        .parse(withPairs(entries.reverse(), importedRows.values()));
    },

    async startImport(input) {
      const {id, fileName, fileKey, categories} = checked(
        newImportSchema,
        input,
      );
      if (tombstoneOf(book, 'import', id)) {
        refuse('entry_deleted');
      }
      return changeBook(book, () => {
        const made = addCategories(book, categories);
        const started =
          records.import.get(id) ??
          putRecord(book, 'import', {
            id,
            revision: 0,
            fileName,
            fileKey: fileKey ?? null,
            createdAt: clock.now().toISOString(),
            entryCount: 0,
            rowCount: 0,
            categoryIds: [],
            entryIds: [],
          });
        started.categoryIds.push(...made.map(category => category.id));
        return importOf(started);
      });
    },

    async addImportedEntries(importId, input, pairs) {
      const batch = checked(importBatchSchema, {entries: input, pairs});
      const before = findImport(importId);
      const {entries, rows, replacedKeys, rowCount} = acceptedFromBatch(batch, {
        known: knownRows(book, rowKeysOfBatch(batch)),
        entryIds: batch.entries
          .map(({id}) => id)
          .filter(id => isLive(id) || tombstoneOf(book, 'entry', id)),
        rowCount: before.rowCount,
      });
      changeBook(book, () => {
        const ids = entries.map(
          ({rowKeys: _keys, letIn: _letIn, statement = null, ...entry}) =>
            insertEntry(
              book,
              clock,
              withKnownPeople(caller, {...entry, statement}),
            ).id,
        );
        const entryIds = [...before.entryIds, ...ids];
        rows.forEach(row => importedRows.set(row.rowKey, {...row, importId}));
        putRecord(book, 'import', {
          ...before,
          entryIds,
          rowCount,
          entryCount:
            replacedKeys.length > 0
              ? entryIds.filter(isLive).length
              : before.entryCount + ids.length,
        });
      });
      return {
        added: entries.length,
        skipped: batch.entries.length - entries.length,
      };
    },

    undoImport: async importId =>
      changeBook(book, () => {
        const {entryIds, categoryIds} = findImport(importId);
        const isUnused = (id: string) =>
          Object.values(referencesTo(book, id)).flat().length === 0;
        entryIds.filter(isLive).forEach(id => deleteRecord(book, 'entry', id));
        categoryIds
          .filter(id => records.category.has(id) && isUnused(id))
          .forEach(id => deleteRecord(book, 'category', id));
        [...importedRows.values()]
          .filter(row => row.importId === importId)
          .forEach(row => importedRows.delete(row.rowKey));
        deleteRecord(book, 'import', importId);
      }),
  };
};
