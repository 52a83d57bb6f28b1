import {randomUUID} from 'node:crypto';
import {entryContentSchema} from '@tsumoreshi/core/api/entries';
import {newBookCategories} from '@tsumoreshi/core/book/categories';
import {totalsOf} from '@tsumoreshi/core/book/totals';
import {createMemoryServices} from '../memory-device/memory-services';
import {inventBook, seedBook} from './invented-book';

const plan = {
  categories: newBookCategories(randomUUID),
  from: '2026-04-01',
  to: '2027-03-31',
  seed: 1,
};

it('invents the same valid book from the same plan', () => {
  const book = inventBook(plan);
  expect(
    book.filter(entry => !entryContentSchema.safeParse(entry).success),
  ).toEqual([]);
  expect(
    new Set(book.flatMap(({lines}) => lines.map(({role}) => role))),
  ).toEqual(new Set(['item', 'discount', 'tax']));
  expect(book.some(entry => entry.refund)).toBe(true);
  expect(inventBook(plan)).toEqual(book);
  expect(totalsOf(inventBook({...plan, seed: 2}))).not.toEqual(totalsOf(book));
});

it.each([
  [3, 1],
  [200, 0],
  [1_000, 10],
])('makes exactly %i entries of %i lines', (entries, linesPerEntry) => {
  const book = inventBook({...plan, entries, linesPerEntry});
  expect(book.map(({lines}) => lines.length)).toEqual(
    Array(entries).fill(linesPerEntry),
  );
});

it('loads a book that needs several requests', async () => {
  const {api, categories} = await createMemoryServices().signIn();
  await seedBook(
    api,
    inventBook({...plan, categories, entries: 500, linesPerEntry: 10}),
  );
  expect(await api.listImports()).toMatchObject([{entryCount: 500}]);
});
