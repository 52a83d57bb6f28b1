import {without} from '@tsumoreshi/app/src/sync/record-lists';
import {
  importBatchSchema,
  newImportSchema,
  OWN_ROW_PREFIX,
  rowKeysSchema,
} from '@tsumoreshi/core/api/imports';
import {entriesOf, insertEntry} from './book';
import {addCategory} from './category-calls';
import type {Account, Calls, ImportRecord} from './records';
import {checked, refuse} from './refusals';

const knownRows = ({entries, imports}: Account) =>
  new Set([
    ...[...entries.keys()].map(id => OWN_ROW_PREFIX + id),
    ...imports.flatMap(({rows}) => [...rows.values()].flat()),
  ]);

const categoriesInUse = (account: Account) =>
  [
    ...entriesOf(account).flatMap(entry => [entry, ...entry.lines]),
    ...account.budgets,
    ...[...account.recurring.values()].map(({rule}) => rule),
  ].map(({categoryId}) => categoryId);

const summaryOf = ({id, fileName, createdAt, rows}: ImportRecord) => ({
  id,
  fileName,
  createdAt,
  entryCount: rows.size,
});

export const importCalls: Calls<
  | 'listImports'
  | 'findKnownRows'
  | 'startImport'
  | 'addImportedEntries'
  | 'undoImport'
> = (account, {clock}) => {
  const find = (id: string) => account.imports.find(record => record.id === id);

  return {
    listImports: async () => account.imports.map(summaryOf),

    async findKnownRows(rowKeys) {
      const known = knownRows(account);
      return checked(rowKeysSchema, {rowKeys}).rowKeys.filter(key =>
        known.has(key),
      );
    },

    async startImport(input) {
      const {id, fileName, categories} = checked(newImportSchema, input);
      const record = find(id) ?? {
        id,
        fileName,
        createdAt: clock.now().toISOString(),
        categoryIds: categories.map(
          category => addCategory(account, category).id,
        ),
        rows: new Map<string, string[]>(),
      };
      account.imports = [record, ...without(account.imports, id)];
      return summaryOf(record);
    },

    async addImportedEntries(id, entries) {
      const batch = checked(importBatchSchema, {entries}).entries;
      const {rows} = find(id) ?? refuse('not_found');
      const known = knownRows(account);
      let added = 0;
      for (const {rowKeys, ...entry} of batch) {
        const isUsed =
          account.entries.has(entry.id) || account.tombstones.has(entry.id);
        if (!isUsed && !rowKeys.some(key => known.has(key))) {
          rowKeys.forEach(key => known.add(key));
          rows.set(insertEntry(account, clock, entry).id, rowKeys);
          added += 1;
        }
      }
      return {added, skipped: batch.length - added};
    },

    async undoImport(id) {
      const {rows, categoryIds} = find(id) ?? refuse('not_found');
      [...rows.keys()].forEach(entryId => account.entries.delete(entryId));
      const used = categoriesInUse(account);
      account.categories = account.categories.filter(
        category =>
          !categoryIds.includes(category.id) || used.includes(category.id),
      );
      account.imports = without(account.imports, id);
    },
  };
};
