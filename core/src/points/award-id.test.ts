import {awardIdOf} from './award-id';

test('ids never change between releases, since the programme remembers them', () => {
  const day = {awardDate: '2027-03-10', monthKey: '2027-03', tierDays: null};
  expect([
    awardIdOf('card', day),
    awardIdOf('card', {...day, tierDays: 10}),
  ]).toEqual([
    '26481098-057f-5445-ae94-f2f24ec22054',
    '97052de4-c805-5570-b1f7-f1db49198907',
  ]);
});
