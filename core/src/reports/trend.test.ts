import {periodContaining} from '../periods';
import {periodsUpTo} from './spans';
import {book, keptMonth, spent} from './test/spending';
import {averageOf, categoryTrend} from './trend';

const TODAY = '2027-03-10';
const periods = periodsUpTo(periodContaining(TODAY, 1), 12);
const foodAverage = entries =>
  averageOf(
    categoryTrend(entries, periods, book.categories[0], book),
    entries,
    TODAY,
  );

test('the average leaves out the running period, and those before the book was kept', () => {
  expect(
    foodAverage([
      spent('2026-12-30', 10),
      ...keptMonth('2027-01', 100),
      ...keptMonth('2027-02', 200),
      ...keptMonth('2027-03', 1),
    ]),
  ).toBe(450);
});

test('one period has no average', () => {
  expect(foodAverage(keptMonth('2027-02'))).toBeNull();
});
