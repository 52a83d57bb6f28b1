import {bonusOutlook} from './bonus-outlook';

const april = registrationDays => ({
  monthKey: '2027-04',
  registrationDays,
  nextBonusDays: 10,
  nextBonusPoints: 5,
});

test.each([
  [1, '2027-04-28', true, 'out_of_reach', 3],
  [1, '2027-04-21', true, 'ahead', 10],
  [1, '2027-04-22', true, 'out_of_reach', 9],
  [1, '2027-04-22', false, 'ahead', 10],
  [9, '2027-04-30', false, 'ahead', 10],
  [9, '2027-05-02', false, 'out_of_reach', 9],
])(
  '%d days of April on %s (counted: %s) leave the 10-day bonus %s',
  (days, today, counted, state, mostDays) => {
    expect(bonusOutlook(april(days), today, counted)).toMatchObject({
      state,
      mostDays,
    });
  },
);

test('after the last tier every bonus is earned, however late it is', () => {
  const done = {...april(25), nextBonusDays: null, nextBonusPoints: null};
  expect(bonusOutlook(done, '2027-04-30', true).state).toBe('all_earned');
});
