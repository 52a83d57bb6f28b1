import {keptMonth, spent} from './test/spending';
import {yearReport} from './year';

test('a year is the periods named for its months, with special entries and without those not counted', () => {
  const {yen, special, periods} = yearReport(
    [
      spent('2025-12-24', 1),
      spent('2025-12-25', 20),
      spent('2026-08-10', 300, {counting: 'special'}),
      spent('2026-08-11', 4_000, {counting: 'excluded'}),
      spent('2026-12-24', 50_000, {kind: 'income'}),
      spent('2026-12-25', 600_000),
    ],
    2026,
    25,
    '2027-03-10',
  );
  expect(yen).toEqual({expense: 320, income: 50_000, balance: 49_680});
  expect(special.expenseYen).toBe(300);
  expect(periods.map(period => period.yen.balance)).toEqual([
    -20, 0, 0, 0, 0, 0, 0, -300, 0, 0, 0, 50_000,
  ]);
});

test('a running year is set against the same days of the year before', () => {
  const {changeYen, periods} = yearReport(
    [
      ...['01', '02', '11'].flatMap(month => keptMonth(`2026-${month}`, 100)),
      ...keptMonth('2027-01', 110),
      spent('2027-02-03', 150),
    ],
    2027,
    1,
    '2027-02-10',
  );
  expect(changeYen).toEqual({expense: -20, income: 0, balance: 20});
  expect(periods.flatMap(period => period.changeYen?.expense ?? [])).toEqual([
    30, -50,
  ]);
});

test('against the year in which the book was begun, only the periods that were kept are compared', () => {
  const {changeYen, periods} = yearReport(
    [
      ...keptMonth('2025-11', 100),
      ...keptMonth('2026-10'),
      ...keptMonth('2026-11', 200),
    ],
    2026,
    1,
    '2027-03-10',
  );
  expect(changeYen).toBeNull();
  expect(periods.flatMap(period => period.changeYen?.expense ?? [])).toEqual([
    300,
  ]);
});
