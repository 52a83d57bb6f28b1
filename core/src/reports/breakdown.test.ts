import {periodContaining} from '../periods';
import {breakdownOf} from './breakdown';
import {comparisonOf} from './comparison';
import {byCategory, byField} from './groupings';
import {book, keptMonth, spent} from './test/spending';

const march = [
  spent('2027-03-02', 500, {payment: 'qr'}),
  spent('2027-03-03', 50, {payment: 'qr', refund: true}),
  spent('2027-03-04', 9_000, {payment: 'card', counting: 'special'}),
  spent('2027-03-27', 80_000, {categoryId: 'rent'}),
];
const comparison = comparisonOf(
  [
    ...keptMonth('2027-02'),
    spent('2027-02-05', 700, {categoryId: 'fun'}),
    spent('2027-02-27', 80_000, {categoryId: 'rent'}),
    ...march,
  ],
  periodContaining('2027-03-10', 1),
  '2027-03-10',
);
const legendOf = (grouping, order?) =>
  breakdownOf(march, grouping, comparison, order).legend.map(
    ({group, yen, changeYen}) => [group.id, yen, changeYen],
  );
const categories = byCategory(book, 'expense', 'period');

test('rent that is not yet due is no change, and a category that has stopped stays listed', () => {
  expect(legendOf(categories)).toEqual([
    ['food', 450, 250],
    ['rent', 80_000, 0],
    ['fun', 0, -700],
  ]);
});

test('the largest comes first when asked', () => {
  expect(legendOf(categories, 'amount').map(([id]) => id)).toEqual([
    'rent',
    'food',
    'fun',
  ]);
});

test('the ways of paying divide the same total', () => {
  const ways = ['card', 'qr', null].map(id => ({id}));
  expect(
    legendOf(byField(ways, ({payment}) => payment, 'expense', 'period')),
  ).toEqual([
    ['qr', 450, 450],
    [null, 80_000, -900],
  ]);
});
