export const household = {
  title: 'Household',
  note: 'Keep one book with your family',
  books: {own: 'My book', household: 'Household'},
  destinations: {own: 'To: My book', household: 'To: Household'},
  switching: {
    title: 'Choose a book',
    label: '{{book}}. Switch books',
    own: 'Only you see it',
    household: 'Seen by {{names}}',
    drafts_one: '{{count}} receipt to register',
    drafts_other: '{{count}} receipts to register',
    unsent_one: '{{count}} unsent change is in your other book.',
    unsent_other: '{{count}} unsent changes are in your other book.',
    open: 'Switch to {{book}}',
  },
  payer: {expense: 'Who paid', income: 'Who earned it'},
  paidBy: {expense: 'Paid by {{name}}', income: 'Earned by {{name}}'},
  addedBy: 'Added by {{name}}',
  person: 'Person',
  everyone: 'Everyone',
  nobody: 'Nobody named',
  intro: {
    title: 'One book, kept together',
    message:
      'Up to {{people}} people can share a book. Each keeps their own account, card, points and private book.',
  },
  name: {
    label: 'Your name in the household',
    hint: 'The others see this beside what you paid.',
    change: 'Change your name',
  },
  start: {
    title: 'Start a household',
    confirm: 'Start',
    way: 'How it starts',
    empty: 'Start empty',
    emptyNote: 'All that is in your book now stays private.',
    moving: 'Move my book into it',
    movingNote: 'Your own book is left empty, with its categories.',
    unsent_one:
      '{{count}} change is not sent yet. New entries among them stay in your own book.',
    unsent_other:
      '{{count}} changes are not sent yet. New entries among them stay in your own book.',
  },
  seen: {
    title: 'Others will see, and can change',
    empty:
      'Only what you save in the household’s book, with its items, memo and photo, under your name.',
    moving:
      'Every entry that you have ever saved, with its items, memo, photo and medical details. Also your categories, budgets, recurring entries, imports and learned names, and all that you save there later.',
    never: 'They never see',
    neverNote: 'Your own book, e-mail address, card or points.',
  },
  join: {
    title: 'Join with a code',
    code: 'Invitation code',
    codeHint: 'Type it, or paste the whole message.',
    next: 'Continue',
    whose: '{{name}}’s household',
    people_one: '{{count}} person',
    people_other: '{{count}} people',
    confirm: 'Join',
  },
  people: {
    title: 'People ({{count}} of {{most}})',
    you: 'You',
    founder: 'Founder',
    joined: 'Joined {{date}}',
  },
  remove: {
    label: 'Remove {{name}}',
    title: 'Remove {{name}}?',
    message:
      'They lose the book at once, so export it first if they want a copy. Their entries stay here. Open invitations stop working.',
    confirm: 'Remove',
  },
  invite: {
    group: 'Invitations',
    title: 'Invite someone',
    note: 'A code lets one person in, within {{hours}} hours',
    expires: 'Valid until {{moment}}',
    once: 'Whoever uses this code sees the whole of the household’s book. It is shown only now.',
    share: 'Send the code',
    message:
      'Join my household’s book in Tsumoreshi. Open Settings › Household › Join with a code, and enter:\n{{code}}\nIt works once, until {{moment}}.',
    open: 'Invitation from {{name}}',
    revoke: 'Revoke',
    revoked: 'That code no longer works.',
  },
  export: 'Export the household’s book',
  unsent_one:
    '{{count}} change has not reached the household. A new entry goes to your own book; any other change is dropped.',
  unsent_other:
    '{{count}} changes have not reached the household. New entries go to your own book; other changes are dropped.',
  leave: {
    title: 'Leave the household',
    book: 'You lose its book at once',
    bookNote:
      'It is cleared from your phones. To come back, you need a new invitation.',
    entries: 'Your entries stay with the others',
    entriesNote:
      'They keep your name and photos. To take one with you, move it to your own book first.',
    successor: '{{name}} becomes the founder',
    confirm: 'Leave',
    done: 'You have left the household.',
  },
  delete: {
    title: 'Delete the household',
    book: 'The household’s book is erased',
    bookNote:
      'You are the last person in it. Every entry, photo, category and budget in it goes for good.',
    entries: 'Your own book and points stay',
    entriesNote: 'To keep an entry, move it to your own book first.',
    confirm: 'Delete for good',
    done: 'The household has been deleted.',
  },
  deleteAccount: {
    entries: 'Your entries stay in the household',
    entriesNote: 'You leave it, and your name and photos are taken off them.',
  },
  ending: {
    closed: 'You are no longer in the household.',
    cleared: 'Its book has been cleared from this phone.',
    kept_one:
      '{{count}} entry that had not reached it is now in your own book.',
    kept_other:
      '{{count}} entries that had not reached it are now in your own book.',
    dropped_one: '{{count}} unsent change to it could not be made.',
    dropped_other: '{{count}} unsent changes to it could not be made.',
    dismiss: 'Got it',
  },
  move: {
    own: 'Move to my book',
    ownNote: 'The others will no longer see it',
    household: 'Move to the household',
    householdNote: 'The others will see it, with its memo and photo',
    unmatched: '“{{category}}” becomes',
    unsent: 'It can be moved once it has been sent.',
    confirm: 'Move',
    done: 'Moved to {{book}}.',
  },
};
