import {combineOutcomes} from './combine-outcomes';

test('a batch has earned if any of it has, in whatever order it arrived', () => {
  const award = {type: 'registration', points: 1};
  expect(
    combineOutcomes([
      {result: 'duplicate', awards: [], registrationDays: 3},
      {result: 'already_earned', awards: [], registrationDays: 4},
      {result: 'earned', awards: [award], registrationDays: 4},
    ]),
  ).toEqual({result: 'earned', awards: [award], registrationDays: 4});
  expect(combineOutcomes([])).toBeNull();
});
