import fc from 'fast-check';
import {addDays, dayInJapan} from './dates';
import {
  isInPeriod,
  monthsCovering,
  periodContaining,
  periodMonth,
  periodOfMonth,
  shiftPeriod,
} from './periods';

it('runs from the start day to the day before the next', () => {
  expect(periodContaining('2027-03-25', 25)).toEqual({
    from: '2027-03-25',
    to: '2027-04-24',
  });
  expect(periodContaining('2027-03-24', 25)).toEqual({
    from: '2027-02-25',
    to: '2027-03-24',
  });
  expect(periodContaining('2028-02-29', 1)).toEqual({
    from: '2028-02-01',
    to: '2028-02-29',
  });
});

it('keeps 23:59 on the last day in its period', () => {
  const day = dayInJapan(new Date('2027-04-24T23:59:00+09:00'));
  expect(periodContaining(day, 25).from).toBe('2027-03-25');
});

it('puts every day in exactly one period, with no gaps', () => {
  fc.assert(
    fc.property(
      fc.nat(4_000),
      fc.integer({min: 1, max: 28}),
      (offset, startDay) => {
        const day = addDays('2020-01-01', offset);
        const period = periodContaining(day, startDay);
        expect(
          [-1, 0, 1].map(step => isInPeriod(day, shiftPeriod(period, step))),
        ).toEqual([false, true, false]);
        expect(shiftPeriod(period, 1).from).toBe(addDays(period.to, 1));
        expect(periodOfMonth(periodMonth(period), startDay)).toEqual(period);
      },
    ),
  );
});

it('names every month that a range touches', () => {
  expect(monthsCovering({from: '2026-11-25', to: '2027-01-01'})).toEqual([
    '2026-11',
    '2026-12',
    '2027-01',
  ]);
});

it.each([
  ['2027-05-18', 25, '2027-05'],
  ['2027-05-18', 15, '2027-05'],
  ['2027-05-18', 16, '2027-06'],
  ['2027-12-25', 25, '2028-01'],
])('heads %s, with a start on day %i, as %s', (day, startDay, month) =>
  expect(periodMonth(periodContaining(day, startDay))).toBe(month),
);
