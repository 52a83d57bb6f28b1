/** How a total of each kind is named and coloured. */
export const KIND_LOOKS = {
  expense: {name: 'common.spending', tone: 'ink', plus: ''},
  income: {name: 'common.income', tone: 'success', plus: '+'},
} as const;
