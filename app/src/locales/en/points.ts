export const points = {
  balance: 'Earned with Tsumoreshi',
  registrationThisMonth: 'Receipts this month',
  bonusThisMonth: 'Bonus this month',
  daysThisMonth: 'Days this month',
  countedToday: 'Today is counted',
  notCountedToday: 'None yet today',
  nextBonus: 'Next bonus',
  toGo_one: '{{count}} more day',
  toGo_other: '{{count}} more days',
  noBonus: {
    all_earned: {
      figure: 'All done',
      note: 'Every bonus earned',
      line: 'Every bonus earned',
    },
    out_of_reach: {
      figure: 'Next month',
      note: 'Too few days left',
      line: 'Bonuses start again next month',
    },
  },
  unlinked:
    'Receipts are still saved, but earn no points until a card is linked.',
  stamps: {
    title: 'Stamp card for {{month}}',
    summary: '{{count}} of {{total}} days stamped',
    rule: 'One stamp for each day you register a receipt. From day {{first}} of the month, each such day also earns {{points}} pt.',
    next_one: '{{count}} more day for +{{points}} pt',
    next_other: '{{count}} more days for +{{points}} pt',
  },
  history: 'Award history',
  registration: 'Receipt registered',
  bonus: '{{days}}-day bonus',
  credited: 'On your card',
  uncredited: 'Not on card yet',
  none: 'No points yet. Register a receipt to earn your first.',
  how: 'How points work',
};
