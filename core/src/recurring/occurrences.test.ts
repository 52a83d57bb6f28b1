import {occurrenceIn, planOccurrences} from './occurrences';

const rent = {dayOfMonth: 31, startMonth: '2027-01', endMonth: null};

test('rent on the 31st falls on 31 January, 28 February and 31 March', () => {
  expect(planOccurrences(rent, '2027-03-31', new Set())).toEqual({
    due: ['2027-01-31', '2027-02-28', '2027-03-31'],
    nextDate: '2027-04-30',
  });
});

test('a leap year has its 29th, and an early day keeps two digits', () => {
  expect(occurrenceIn('2028-02', 30)).toBe('2028-02-29');
  expect(occurrenceIn('2028-02', 5)).toBe('2028-02-05');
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
    due: ['2027-01-31'],
    nextDate: null,
  });
  expect(
    planOccurrences({...rent, startMonth: '2099-12'}, '2099-12-31', new Set())
      .nextDate,
  ).toBeNull();
});
