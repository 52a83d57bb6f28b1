import {periodContaining} from '../periods';
import {comparisonOf} from './comparison';
import {keptMonth, spent} from './test/spending';

const MARCH = periodContaining('2027-03-01', 1);
const datesOf = entries => entries.map(({date}) => date);

test('a running period is cut at today on both sides', () => {
  const entries = [...keptMonth('2027-02'), ...keptMonth('2027-03')];
  const {now, before} = comparisonOf(entries, MARCH, '2027-03-10');
  expect(datesOf(now)).toEqual(['2027-03-01', '2027-03-10']);
  expect(datesOf(before)).toEqual(['2027-02-01', '2027-02-10']);
});

test.each([
  ['2027-03-15', 1, '2027-03-30', '2027-02-01', '2027-02-28'],
  ['2027-02-15', 1, '2027-02-27', '2027-01-01', '2027-01-27'],
  ['2027-02-15', 1, '2027-02-28', '2027-01-01', '2027-01-31'],
  ['2027-02-15', 1, '2027-06-01', '2027-01-01', '2027-01-31'],
  ['2027-03-15', 25, '2027-03-02', '2027-01-25', '2027-02-02'],
  ['2027-03-15', 28, '2027-04-01', '2027-01-28', '2027-02-27'],
])(
  'the period of %s from day %i is set on %s against %s to %s',
  (day, start, today, from, to) => {
    const entries = ['2027-01', '2027-02', '2027-03'].flatMap(month =>
      keptMonth(month),
    );
    expect(
      comparisonOf(entries, periodContaining(day, start), today).days,
    ).toEqual({from, to});
  },
);

const lateFebruary = ['20', '22', '27'].map(day =>
  spent(`2027-02-${day}`, 100),
);

test.each([
  [
    'a book of two entries',
    [spent('2027-02-01', 100), spent('2027-03-01', 900)],
  ],
  [
    'a book begun late in the period before',
    [...lateFebruary, ...keptMonth('2027-03')],
  ],
  ['a period in which nothing was entered', keptMonth('2027-02')],
])('%s is not compared', (_, entries) => {
  expect(comparisonOf(entries, MARCH, '2027-04-01')).toBeNull();
});

test('an older book is compared even if the period before began quietly', () => {
  const entries = [
    spent('2027-01-27', 100),
    ...lateFebruary,
    ...keptMonth('2027-03'),
  ];
  expect(comparisonOf(entries, MARCH, '2027-04-01').before).toEqual(
    lateFebruary,
  );
});

test('a period to come is not compared', () => {
  const entries = [...keptMonth('2027-02'), ...keptMonth('2027-03')];
  expect(comparisonOf(entries, MARCH, '2027-02-27')).toBeNull();
});
