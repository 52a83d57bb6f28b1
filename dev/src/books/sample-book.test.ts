import {periodContaining} from '@tsumoreshi/core/periods';
import {priceRises} from '@tsumoreshi/core/reports/price-rises';
import {createMemoryServices} from '../memory-device/memory-services';
import {fillSampleBook} from './sample-book';

const today = '2027-05-18';

it('fills a book once, with every way of paying and counting, rent, budgets, medical costs and dearer milk', async () => {
  const {api} = await createMemoryServices({today}).signIn();
  expect([
    await fillSampleBook(api, today),
    await fillSampleBook(api, today),
  ]).toEqual([true, false]);

  const entries = [];
  let cursor;
  do {
    const page = await api.listEntries({from: '2020-01-01', to: today, cursor});
    entries.push(...page.entries);
    cursor = page.nextCursor;
  } while (cursor);
  const kindsOf = field =>
    new Set(entries.map(entry => entry[field]).filter(Boolean)).size;
  expect(['payment', 'counting', 'recurringId'].map(kindsOf)).toEqual([
    5, 3, 3,
  ]);
  expect(entries.some(({medical}) => medical?.length)).toBe(true);
  expect(
    priceRises(entries, periodContaining('2027-04-01', 1)).map(
      ({name}) => name,
    ),
  ).toContain('牛乳 1L');
  expect(await api.listBudgets()).toHaveLength(4);
  expect(entries.at(-1).date).toMatch(/^2024-05/);
});
