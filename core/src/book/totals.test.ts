import {line} from './test/lines';
import {totalsByCategory, totalsOf} from './totals';

const entry = (totalYen, rest) => ({
  kind: 'expense',
  refund: false,
  categoryId: null,
  lines: [],
  totalYen,
  ...rest,
});

const book = [
  entry(1_100, {
    categoryId: 'other',
    lines: [
      line(600, {categoryId: 'food'}),
      line(400, {categoryId: 'clothes'}),
      line(100, {role: 'tax'}),
    ],
  }),
  entry(2_990, {categoryId: 'clothes', refund: true}),
  entry(280_000, {kind: 'income', categoryId: 'salary'}),
];

it('counts a refund as less spending, never as income', () => {
  expect(totalsOf(book)).toEqual({expenseYen: -1_890, incomeYen: 280_000});
});

it("takes category figures from an entry's lines", () => {
  expect(Object.fromEntries(totalsByCategory(book, 'expense'))).toEqual({
    food: 660,
    clothes: -2_550,
  });
});

it.each([
  [undefined, 1],
  ['special', 20],
  ['year', 21],
  ['all', 321],
])('takes in what counts in the scope %s', (scope, yen) => {
  const entries = [
    entry(1, {counting: 'ordinary'}),
    entry(20, {counting: 'special'}),
    entry(300, {counting: 'excluded'}),
  ];
  expect([
    totalsOf(entries, scope).expenseYen,
    totalsByCategory(entries, 'expense', scope).get(null),
  ]).toEqual([yen, yen]);
});
