import {randomUUID} from 'node:crypto';
import type {Category} from '../../api/categories';
import {importBatchSchema} from '../../api/imports';
import {newBookCategories} from '../../book/categories';
import {batchesOf} from '../batches';
import {categoriesToMake, proposeMappings} from '../category-mapping';
import {planImport} from '../plan';
import {readBookFile} from '../read-file';

export async function planOf(file: string | Uint8Array, known: string[] = []) {
  const bytes = typeof file === 'string' ? Buffer.from(file) : file;
  return planImport(await readBookFile(bytes), {
    findKnownRows: async () => ({
      rowKeys: known,
      entries: [{id: randomUUID(), state: 'added', rowKeys: known}],
    }),
    findBookedPurchases: async () => [],
    listImports: async () => [],
  });
}

export const keysOf = async (file: string | Uint8Array) =>
  (await planOf(file)).fileEntries.flatMap(fileEntry => fileEntry.rowKeys);

export const faultsOf = async (file: string) =>
  (await planOf(file)).unreadable.map(fault => [fault.place.row, fault.code]);

/** What an empty book holds after the import. Each batch passes the API's rules on the way. */
export async function importIntoNewBook(file: string | Uint8Array) {
  const plan = await planOf(file);
  const starters = newBookCategories(randomUUID);
  const mappings = proposeMappings(plan.categories, starters, randomUUID);
  const batches = [...batchesOf(plan, mappings, randomUUID())].map(
    batch => batch.entries,
  );
  return {
    plan,
    batches,
    entries: batches.flatMap(
      entries => importBatchSchema.parse({entries}).entries,
    ),
    categories: [...starters, ...categoriesToMake(mappings).map(ownCategory)],
  };
}

export const ownCategory = (fields: Partial<Category>): Category => ({
  id: randomUUID(),
  kind: 'expense',
  name: 'ペット',
  icon: 'paw',
  colour: 1,
  sortOrder: 99,
  hidden: false,
  starterKey: null,
  renamed: false,
  ...fields,
});
