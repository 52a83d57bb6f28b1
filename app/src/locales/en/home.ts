export const home = {
  budget: {
    bar: 'Budget used',
    spent: 'Spent',
    spentIn: 'Spent {{period}}',
    budget: 'Budget',
    left: '{{yen}} left',
    over: '{{yen}} over',
    perDay_one: '{{yen}} for today, the last day',
    perDay_other: '{{yen}} a day for {{count}} days',
    used: '{{percent}}% used',
    set: 'Set a budget',
  },
  unlinked: 'Receipts earn no points without one.',
  watch: 'Budgets to watch',
  recent: 'Recent entries',
  seeAll: 'See all',
  failed_one: '{{count}} entry could not be registered.',
  failed_other: '{{count}} entries could not be registered.',
  seeWhy: 'See why',
  unsent: {
    title: 'Unsent entries',
    failed: 'Needs your attention',
    queued: 'Waiting to be sent',
    queuedNote:
      'These are safe on this phone and go by themselves once there is a connection. A receipt counts for points on the day it arrives.',
    none: 'Everything has been sent.',
  },
};
