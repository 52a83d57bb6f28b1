import {
  allowancePerDay,
  budgetLevel,
  categoryBudgetUse,
  daysLeft,
} from './budget-status';

it.each([
  [39_999, 'fine'],
  [40_000, 'near'],
  [50_000, 'near'],
  [50_001, 'over'],
])('calls ¥%i of ¥50,000 %s', (spentYen, level) =>
  expect(budgetLevel({spentYen, budgetYen: 50_000})).toBe(level),
);

it('shares what is left over the remaining days, today included', () => {
  const days = daysLeft({from: '2027-03-25', to: '2027-04-24'}, '2027-04-18');
  expect([
    days,
    allowancePerDay(9_000, days),
    allowancePerDay(-1, days),
  ]).toEqual([7, 1_285, 0]);
});

it.each([
  [80_000, null, 'fine'],
  [79_000, null, 'near'],
  [79_000, 'rule', 'fine'],
  [80_001, 'rule', 'over'],
])(
  'calls ¥%i of rent, made by %s, %s against ¥80,000',
  (spentYen, recurringId, level) => {
    const rent = {
      kind: 'expense',
      categoryId: 'housing',
      lines: [],
      totalYen: spentYen,
      recurringId,
    };
    expect(
      budgetLevel(
        categoryBudgetUse('housing', {spentYen, budgetYen: 80_000}, [rent]),
      ),
    ).toBe(level);
  },
);
