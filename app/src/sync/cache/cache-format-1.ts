import {budgetSchema} from '@tsumoreshi/core/api/budgets';
import {categorySchema} from '@tsumoreshi/core/api/categories';
import type {Corrections} from '@tsumoreshi/core/api/corrections';
import {entrySchema} from '@tsumoreshi/core/api/entries';
import {importSchema} from '@tsumoreshi/core/api/imports';
import type {Profile} from '@tsumoreshi/core/api/profile';
import {recurringSchema} from '@tsumoreshi/core/api/recurring';
import type {MonthKey} from '@tsumoreshi/core/dates';
import type {z} from 'zod';
import {namesUnder} from '../storage-keys';
import type {BookRecords, Month} from './apply-changes';
import type {CacheStore} from './cache-store';

const LISTS = ['categories', 'budgets', 'recurring', 'imports'] as const;

/** The book as version 1.0.0 cached it, with no cursor and no revisions. Null if there is none. */
export async function readFormat1(store: CacheStore) {
  const read = async <Data>(name: string) =>
    (await store.read<Data>(name))?.data;

  // The schema fills in the fields that are newer. Any copy from the feed then wins over revision 0.
  async function readList<Item>(name: string, schema: z.ZodType<Item>) {
    const items = await read<object[]>(name);
    const revised =
      Array.isArray(items) && items.map(item => ({...item, revision: 1}));
    return schema
      .array()
      .safeParse(revised)
      .data?.map(item => ({...item, revision: 0}));
  }

  const profile = await read<Profile>('profile');
  const categories = profile && (await readList('categories', categorySchema));
  if (!profile || !categories) {
    return null;
  }
  const names = await store.names();
  const months = new Map<MonthKey, Month>();
  for (const month of namesUnder('month/', names)) {
    const entries = await readList(`month/${month}`, entrySchema);
    if (entries) {
      months.set(month, {generation: null, incomplete: false, entries});
    }
  }
  const records: BookRecords = {
    generation: null,
    incomplete: false,
    cursor: null,
    latestEditAt: '',
    pointsMark: '',
    profile,
    book: {id: profile.id, monthStartDay: profile.monthStartDay, revision: 0},
    categories,
    budgets: (await readList('budgets', budgetSchema)) ?? [],
    recurring: (await readList('recurring', recurringSchema)) ?? [],
    imports: (await readList('imports', importSchema)) ?? [],
    unfetched: LISTS.filter(name => !names.includes(name)),
  };
  return {
    records,
    months,
    corrections: await read<Corrections>('corrections'),
    remove: () =>
      store.remove([
        ...LISTS,
        'profile',
        'corrections',
        ...names.filter(name => name.startsWith('month/')),
      ]),
  };
}
