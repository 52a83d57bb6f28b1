import {
  importBatchSchema,
  newImportSchema,
  OWN_ROW_PREFIX,
  rowKeysSchema,
  type Import,
} from '@tsumoreshi/core/api/imports';
import {acceptedFromBatch} from '@tsumoreshi/core/book/writes/imports';
import {
  allOf,
  changeBook,
  deleteRecord,
  insertEntry,
  putRecord,
  tombstoneOf,
  type ImportRecord,
  type MemoryBook,
} from './book';
import {addCategories, referencesTo} from './category-calls';
import type {Calls} from './records';
import {checked, refuse} from './refusals';

const knownRows = (book: MemoryBook) =>
  new Set([
    ...allOf(book, 'entry').map(({id}) => OWN_ROW_PREFIX + id),
    ...allOf(book, 'import').flatMap(({rowKeys}) => rowKeys),
  ]);

export const importOf = ({
  categoryIds,
  entryIds,
  rowKeys,
  ...shown
}: ImportRecord): Import => shown;

export const importCalls: Calls<
  | 'listImports'
  | 'findKnownRows'
  | 'startImport'
  | 'addImportedEntries'
  | 'undoImport'
> = ({book}, {clock}) => {
  const {records} = book;
  const findImport = (id: string) =>
    records.import.get(id) ?? refuse('not_found');

  return {
    listImports: async () => allOf(book, 'import').reverse().map(importOf),

    async findKnownRows(rowKeys) {
      const known = knownRows(book);
      return checked(rowKeysSchema, {rowKeys}).rowKeys.filter(key =>
        known.has(key),
      );
    },

    async startImport(input) {
      const {id, fileName, categories} = checked(newImportSchema, input);
      if (tombstoneOf(book, 'import', id)) {
        refuse('entry_deleted');
      }
      return importOf(
        records.import.get(id) ??
          changeBook(book, () =>
            putRecord(book, 'import', {
              id,
              revision: 0,
              fileName,
              createdAt: clock.now().toISOString(),
              entryCount: 0,
              categoryIds: addCategories(book, categories).map(made => made.id),
              entryIds: [],
              rowKeys: [],
            }),
          ),
      );
    },

    async addImportedEntries(importId, input) {
      const batch = checked(importBatchSchema, {entries: input}).entries;
      const before = findImport(importId);
      const {entries, rowKeys} = acceptedFromBatch(batch, {
        rowKeys: knownRows(book),
        entryIds: batch
          .map(({id}) => id)
          .filter(
            id => records.entry.has(id) || tombstoneOf(book, 'entry', id),
          ),
        rowCount: before.rowKeys.length,
      });
      changeBook(book, () => {
        const ids = entries.map(
          ({rowKeys: _keys, ...entry}) => insertEntry(book, clock, entry).id,
        );
        putRecord(book, 'import', {
          ...before,
          entryCount: before.entryCount + ids.length,
          entryIds: [...before.entryIds, ...ids],
          rowKeys: [...before.rowKeys, ...rowKeys],
        });
      });
      return {added: entries.length, skipped: batch.length - entries.length};
    },

    undoImport: async importId =>
      changeBook(book, () => {
        const {entryIds, categoryIds} = findImport(importId);
        const isUnused = (id: string) =>
          Object.values(referencesTo(book, id)).flat().length === 0;
        entryIds
          .filter(id => records.entry.has(id))
          .forEach(id => deleteRecord(book, 'entry', id));
        categoryIds
          .filter(id => records.category.has(id) && isUnused(id))
          .forEach(id => deleteRecord(book, 'category', id));
        deleteRecord(book, 'import', importId);
      }),
  };
};
