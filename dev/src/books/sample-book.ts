import {nullIfGone} from '@tsumoreshi/app/src/middleware/backend-errors';
import type {MemberApi} from '@tsumoreshi/app/src/services/backend';
import type {Category} from '@tsumoreshi/core/api/categories';
import {
  categoryForStarter,
  uncategorisedOf,
} from '@tsumoreshi/core/book/categories';
import {
  addMonths,
  firstDayOf,
  monthOf,
  type Day,
  type MonthKey,
} from '@tsumoreshi/core/dates';
import {v4, v5} from 'uuid';
import {inventBook, SEED_FILE_NAME, seedBook} from './invented-book';
import {yearlyEventsOn} from './yearly-events';

const MONTHS = 36;

// prettier-ignore
const RULES = [
  {category: 'housing', storeName: '家賃', amountYen: 82_000, dayOfMonth: 27, onHoliday: 'before', payment: 'bank'},
  {category: 'insurance', storeName: 'やすらぎ生命', amountYen: 9_800, dayOfMonth: 31, onHoliday: 'before', payment: 'bank'},
  {category: 'children', storeName: 'スイミング教室', amountYen: 7_700, dayOfMonth: 15, onHoliday: 'keep', payment: 'card'},
] as const;

const BUDGETS = [
  {category: null, monthsAgo: MONTHS, amountYen: 215_000},
  {category: null, monthsAgo: 12, amountYen: 230_000},
  {category: null, monthsAgo: 1, amountYen: 250_000, once: true},
  {category: 'housing', monthsAgo: MONTHS, amountYen: 82_000},
  {category: 'food', monthsAgo: MONTHS, amountYen: 34_000},
  {category: 'food', monthsAgo: 6, amountYen: 38_000},
  {category: 'dining', monthsAgo: 12, amountYen: 22_000},
] as const;

const DEARER_GOODS = [
  {name: '牛乳 1L', factor: 1.2},
  {name: 'たまご 10個', factor: 1.3},
  {name: 'チョコレート', factor: 1.25},
];

function sampleEntries(categories: Category[], start: MonthKey, today: Day) {
  const lastMonth = firstDayOf(addMonths(monthOf(today), -1));
  const [housing, bonus] = (['housing', 'bonus'] as const).map(
    key => categoryForStarter(categories, key)?.id,
  );
  return (
    inventBook({
      categories,
      from: firstDayOf(start),
      to: today,
      seed: 1,
      priceRises: DEARER_GOODS.map(good => ({...good, from: lastMonth})),
      eventsOn: yearlyEventsOn,
    })
      // A rule makes the rent.
      .filter(
        ({categoryId, counting}) =>
          categoryId !== housing || counting === 'special',
      )
      .map(entry =>
        entry.categoryId === bonus
          ? {...entry, counting: 'special' as const}
          : entry,
      )
  );
}

/** Adds three invented years up to today, with budgets and recurring entries. False if the book has them already. */
export async function fillSampleBook(
  api: MemberApi,
  today: Day,
): Promise<boolean> {
  const {categories, imports} = await api.readChanges();
  if (imports.some(({fileName}) => fileName === SEED_FILE_NAME)) {
    return false;
  }
  const start = addMonths(monthOf(today), -MONTHS);
  const uncategorised = uncategorisedOf(categories, 'expense');
  for (const {category, ...rule} of RULES) {
    // The same id each time, so that filling again after an Undo doubles no rent.
    await api
      .saveRecurring(v5(category, uncategorised.id), {
        ...rule,
        kind: 'expense',
        categoryId: (categoryForStarter(categories, category) ?? uncategorised)
          .id,
        memo: '',
        startMonth: start,
        endMonth: null,
      })
      .catch(nullIfGone);
  }
  for (const {category, monthsAgo, ...budget} of BUDGETS) {
    const categoryId = category && categoryForStarter(categories, category)?.id;
    if (categoryId !== undefined) {
      await api.setBudget({
        ...budget,
        categoryId,
        month: addMonths(monthOf(today), -monthsAgo),
      });
    }
  }
  // The ids of an undone import cannot be used again.
  await seedBook(
    api,
    sampleEntries(categories, start, today).map(entry => ({
      ...entry,
      id: v4(),
    })),
  );
  return true;
}
