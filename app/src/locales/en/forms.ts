export const forms = {
  paper: {
    crop: 'As printed on the receipt',
    next: 'Next',
    left: '{{count}} left to check',
    checkName: 'Check name',
    removeLine: 'Remove line',
  },
  totalOnly: {
    title: 'Total only',
    note: 'One line for the whole amount takes the place of the items. The photo stays, and so do your points.',
    confirm: 'Use this total',
    undo: 'Bring back items',
  },
  twin: {
    warning: 'This may already be in your book.',
    replace: 'Replace it with this receipt',
    replacing: 'This receipt will replace this entry.',
    carried: 'Its memo, category and way of counting carry over.',
    keepBoth: 'Keep both',
  },
  receivedBy: 'Received by',
  countingNotes: {
    ordinary: 'In the month’s totals and budget',
    special: 'Outside the monthly budget, like a trip or a fridge',
    excluded: 'In no total, like money fronted for work',
  },
  manual: {
    usual: 'Usual purchases',
    suggested: 'From your book',
    plus: 'Plus',
    minus: 'Minus',
    saveAndAdd: 'Save and add another',
    savedYen: 'Saved {{yen}}',
    copy: 'Copy',
    copyNote: 'Starts a new entry like this one, dated today.',
  },
};
