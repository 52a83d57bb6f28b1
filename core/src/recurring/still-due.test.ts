import {randomUUID} from 'node:crypto';
import fc from 'fast-check';
import {totalOfKind} from '../book/totals';
import {dueOccurrences} from '../book/writes/recurring';
import {addDays} from '../dates';
import {isInPeriod, periodContaining} from '../periods';
import {stillDueYen} from './still-due';

const rent = {
  id: randomUUID(),
  kind: 'expense',
  amountYen: 80_000,
  storeName: null,
  payment: null,
  dayOfMonth: 27,
  onHoliday: 'keep',
  startMonth: '2027-01',
  endMonth: '2027-12',
  madeMonths: [],
};
const APRIL = periodContaining('2027-04-01', 1);

test('spent and still due come to what the period ends with, and each month is made once, wherever holidays move it', () => {
  fc.assert(
    fc.property(
      fc.record({
        dayOfMonth: fc.integer({min: 1, max: 31}),
        onHoliday: fc.constantFrom('keep', 'before', 'after'),
      }),
      fc.integer({min: 1, max: 28}),
      fc.nat(390),
      (timing, startDay, offset) => {
        const today = addDays('2026-12-20', offset);
        const period = periodContaining(today, startDay);
        const within = entries =>
          entries.filter(({date}) => isInPeriod(date, period));
        const now = dueOccurrences({...rent, ...timing}, today);
        const all = [
          ...now.entries,
          ...dueOccurrences(now.rule, '2028-02-01').entries,
        ];
        const booked = within(now.entries);

        expect([all.length, new Set(all.map(({id}) => id)).size]).toEqual([
          12, 12,
        ]);
        expect(
          totalOfKind(booked, 'expense') +
            stillDueYen([now.rule], period, booked),
        ).toBe(totalOfKind(within(all), 'expense'));
      },
    ),
  );
});

test('income is not set aside, nor rent that is in the book before its rule says so or by hand', () => {
  const made = dueOccurrences(rent, APRIL.to).entries.at(-1);
  const byHand = {...made, id: randomUUID(), recurringId: null};
  expect([
    stillDueYen([{...rent, kind: 'income'}], APRIL, []),
    stillDueYen([rent], APRIL, [{...made, totalYen: 1}]),
    stillDueYen([rent], APRIL, [byHand]),
    stillDueYen([rent, {...rent, id: randomUUID()}], APRIL, [byHand]),
  ]).toEqual([0, 0, 0, 80_000]);
});
