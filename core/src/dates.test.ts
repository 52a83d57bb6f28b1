import {
  addMonths,
  dayFromParts,
  dayInJapan,
  lastDayOf,
  timeInJapan,
} from './dates';

it('turns the day at midnight in Japan', () => {
  expect(dayInJapan(new Date('2027-03-04T14:59:59Z'))).toBe('2027-03-04');
  expect(dayInJapan(new Date('2027-03-04T15:00:00Z'))).toBe('2027-03-05');
  expect(timeInJapan(new Date('2027-03-04T15:30:00Z'))).toBe('00:30');
});

it('counts months across years and knows their ends', () => {
  expect(addMonths('2027-01', -13)).toBe('2025-12');
  expect(['2027-02', '2028-02', '2027-12'].map(lastDayOf)).toEqual([
    '2027-02-28',
    '2028-02-29',
    '2027-12-31',
  ]);
});

it('has no day that the calendar lacks', () => {
  expect(dayFromParts(2028, 2, 29)).toBe('2028-02-29');
  expect(dayFromParts(2027, 2, 29)).toBeNull();
  expect(dayFromParts(2027, 13, 1)).toBeNull();
});
