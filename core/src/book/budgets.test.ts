import {LIMITS} from '../limits';
import {addMonths} from '../dates';
import {suggestedBudgetYen} from './budget-suggestion';
import {budgetsIn, nextChangeMonth} from './budgets';
import {planBudgetWrite} from './writes/budgets';

const from = (month, amountYen, categoryId = null) => ({
  categoryId,
  month,
  once: false,
  amountYen,
});
const only = (month, amountYen) => ({...from(month, amountYen), once: true});

const budgets = [
  from('2027-01', 9, 'food'),
  from('2027-06', null),
  only('2027-04', 3),
  from('2027-04', 2),
  from('2027-02', 1),
];

it.each([
  ['2026-12', []],
  ['2027-03', [1, 9]],
  ['2027-04', [3, 9]],
  ['2027-05', [2, 9]],
  ['2027-06', [9]],
])('gives %s the budgets %j', (month, amounts) =>
  expect(budgetsIn(budgets, month).map(({amountYen}) => amountYen)).toEqual(
    amounts,
  ),
);

it('finds the next lasting change', () => {
  expect(
    ['2027-01', '2027-04', '2027-06'].map(month =>
      nextChangeMonth(budgets, null, month),
    ),
  ).toEqual(['2027-02', '2027-06', undefined]);
});

it('refuses one period too many, but not a change to one that is there', () => {
  const full = Array.from({length: LIMITS.budgetsPerCategory}, (_, at) =>
    from(addMonths('2000-01', at), 1),
  );
  expect(() => planBudgetWrite(full, only('2000-01', 2))).toThrow(
    'too_many_budgets',
  );
  expect(planBudgetWrite(full, from('2000-01', 2)).current).toBe(full[0]);
});

it.each([
  [[41_000, 39_950, 45_210], 42_100],
  [[82_500, 82_500], 82_500],
  [[0, -300], null],
  [[], null],
])('suggests from %j a budget of %s', (spent, yen) =>
  expect(suggestedBudgetYen(spent)).toBe(yen),
);
