import {allowancePerDay, budgetLevel, daysLeft} from './budget-status';

it.each([
  [39_999, 'fine'],
  [40_000, 'near'],
  [50_000, 'near'],
  [50_001, 'over'],
])('calls ¥%i of ¥50,000 %s', (spentYen, level) =>
  expect(budgetLevel(spentYen, 50_000)).toBe(level),
);

it('shares what is left over the remaining days, today included', () => {
  const days = daysLeft({from: '2027-03-25', to: '2027-04-24'}, '2027-04-18');
  expect([
    days,
    allowancePerDay(9_000, days),
    allowancePerDay(-1, days),
  ]).toEqual([7, 1_285, 0]);
});
