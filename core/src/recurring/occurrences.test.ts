import {occurrenceDate, planOccurrences} from './occurrences';

const rent = {
  dayOfMonth: 31,
  onHoliday: 'keep',
  startMonth: '2027-01',
  endMonth: null,
};

test('rent on the 31st falls on 31 January, 28 February and 31 March', () => {
  expect(planOccurrences(rent, '2027-03-31', new Set())).toEqual({
    due: [
      {month: '2027-01', date: '2027-01-31'},
      {month: '2027-02', date: '2027-02-28'},
      {month: '2027-03', date: '2027-03-31'},
    ],
    nextDate: '2027-04-30',
  });
});

test('a leap year has its 29th, and an early day keeps two digits', () => {
  expect(occurrenceDate('2028-02', {...rent, dayOfMonth: 30})).toBe(
    '2028-02-29',
  );
  expect(occurrenceDate('2028-02', {...rent, dayOfMonth: 5})).toBe(
    '2028-02-05',
  );
});

test('nothing is due before its day', () => {
  expect(planOccurrences(rent, '2027-01-30', new Set())).toEqual({
    due: [],
    nextDate: '2027-01-31',
  });
});

test('a month that was made gets no second occurrence when the day changes', () => {
  expect(
    planOccurrences(
      {...rent, dayOfMonth: 20},
      '2027-01-25',
      new Set(['2027-01']),
    ),
  ).toEqual({
    due: [],
    nextDate: '2027-02-20',
  });
});

test('a rule ends with its end month, or with the last date that the book can hold', () => {
  expect(
    planOccurrences({...rent, endMonth: '2027-01'}, '2030-01-01', new Set()),
  ).toEqual({
    due: [{month: '2027-01', date: '2027-01-31'}],
    nextDate: null,
  });
  expect(
    planOccurrences({...rent, startMonth: '2099-12'}, '2099-12-31', new Set())
      .nextDate,
  ).toBeNull();
});

test.each([
  ['a working day', '2027-03', 25, 'before', '2027-03-25'],
  ['a Sunday', '2027-04', 25, 'before', '2027-04-23'],
  ['Golden Week', '2027-05', 1, 'after', '2027-05-06'],
  ['Golden Week', '2027-05', 5, 'before', '2027-04-30'],
  ['the New Year', '2027-12', 31, 'after', '2028-01-04'],
  ['the New Year', '2028-01', 3, 'before', '2027-12-30'],
  ["the book's last day", '2099-12', 31, 'after', '2099-12-31'],
])('%s: %s, day %i or %s, is %s', (_case, month, dayOfMonth, onHoliday, date) =>
  expect(occurrenceDate(month, {dayOfMonth, onHoliday})).toBe(date),
);
