import {addDays} from '@tsumoreshi/core/dates';
import {localDayOf, localNoonOf} from './local-day';

test('opens the picker at noon of that day on the phone', () => {
  expect(localNoonOf('2027-03-05')).toEqual(new Date(2027, 2, 5, 12));
});

test('reads the day shown on the phone, from its first minute to its last', () => {
  expect(localDayOf(new Date(2027, 0, 1, 0, 0))).toBe('2027-01-01');
  expect(localDayOf(new Date(2026, 11, 31, 23, 59))).toBe('2026-12-31');
});

test('every day of a leap year comes back unchanged', () => {
  const days = Array.from({length: 366}, (_, n) => addDays('2028-01-01', n));
  expect(days.map(day => localDayOf(localNoonOf(day)))).toEqual(days);
});
