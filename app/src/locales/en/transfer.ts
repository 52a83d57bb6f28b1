export const transfer = {
  entries_one: '{{count}} entry',
  entries_other: '{{count, number}} entries',
  rows_one: '{{count}} row',
  rows_other: '{{count, number}} rows',
  more: 'Show more ({{left, number}} left)',
  import: {
    title: 'Import',
    lead: 'Bring in statements and books',
    about:
      'Choose a CSV file. You will see what it holds before anything is added.',
    choose: 'Choose a file',
    another: 'Choose another file',
    where: 'Where to get the file',
    cards: 'Card statements',
    sources: {
      cards:
        "Rakuten Card, SMBC Vpass, JCB, AEON Card, EPOS Card, View Card and PayPay Card. Download a month's statement as CSV from the card's website.",
      payPay:
        'In PayPay, open your transaction history (取引履歴) and download it.',
      zaim: "On Zaim's website, download your records from the file page in Settings (ファイル入出力).",
      moneyForward:
        'On its website, open the household book (家計簿) and download it as CSV. This may need a paid plan.',
      tsumoreshi: 'In Settings, choose Export.',
    },
    reading: 'Reading the file…',
    faults: {
      too_large:
        'This file is larger than {{megabytes}} MB. Export shorter periods and import them one by one.',
      too_many_rows:
        'This file has more than {{rows, number}} rows. Export shorter periods and import them one by one.',
      no_rows: 'This file has no rows to import.',
      unknown_layout:
        'This is not a CSV file from one of the services below, or it is damaged. If it is an Excel workbook, save it as CSV first.',
      refused_layout:
        'This looks like a statement from {{app}}, which cannot be imported. The services below can.',
      missing_columns:
        'A column is missing: {{column}}. If this file is from {{app}}, use it with all the columns it was exported with.',
      repeated_column:
        'The column {{column}} is in this file twice. Remove one and try again.',
      broken_quotes:
        'Row {{row}} does not end, probably because a quotation mark is not closed. Correct it, or export the file again.',
      ambiguous_dates:
        'The order of year, month and day in “{{value}}” is unclear. Save the file with dates such as 2026/03/24.',
    },
    from: 'From {{app}}',
    nothingNew: 'Nothing to add',
    noNewEntries: 'No new entries',
    allKnown: 'Your book already has what this file holds.',
    noneUsable: 'No row of this file can be imported.',
    noPoints:
      'Imported entries earn no points and are never shared. Holder names, card numbers and bank accounts stay on this phone.',
    excluded_one: '{{count}} of them is not counted, and is not in these sums.',
    excluded_other:
      '{{count, number}} of them are not counted, and are not in these sums.',
    unsent_one:
      '{{count}} change has not been sent yet. The file was not compared with it.',
    unsent_other:
      '{{count}} changes have not been sent yet. The file was not compared with them.',
    leftOut: {
      twin: {
        title: 'Probably in your book ({{entries, number}})',
        about:
          'These are left out, so that nothing counts twice. Switch on any that is another purchase.',
      },
      deleted: {
        title: 'Deleted since ({{entries, number}})',
        about:
          'These were imported before, and have been deleted. Switch on any that you want back.',
      },
      missing: {
        title: 'Deleted or changed since ({{entries, number}})',
        about:
          'These were imported before, and your book no longer has them like this. Switch on any that you want back.',
      },
    },
    twinIs: {
      receipt: 'Your receipt: {{entry}}',
      recurring: 'Your recurring entry: {{entry}}',
      manual: 'Your entry: {{entry}}',
    },
    addAll: 'Add them all',
    addNone: 'Leave them all out',
    confirmTwins: 'Mark as already in the book',
    takesCategories:
      'Your categories will be named, ordered and hidden as they are in this file. Undoing the import does not change that back.',
    start_one: 'Import {{count}} entry',
    start_other: 'Import {{count, number}} entries',
    skippedTitle: 'Skipped',
    skipped: {
      known: 'Already imported',
      transfer: 'Transfers between accounts',
      balance: 'Balance adjustments',
      top_up: 'Top-ups',
      points: 'Points and cashback',
      borrowing: 'Cash advances',
      note: 'Totals and notes',
      zero: 'Rows of ¥0',
      repeated: 'Repeated in this file',
    },
    unreadable_one:
      '{{count}} row cannot be read and will be left out. You can correct it and import the file again; nothing is added twice.',
    unreadable_other:
      '{{count, number}} rows cannot be read and will be left out. You can correct them and import the file again; nothing is added twice.',
    unreadableTitle: 'Unreadable rows',
    row: 'Row {{row}}',
    rowFaults: {
      cell_count: 'It has more or fewer cells than the header.',
      date: 'The date cannot be read.',
      date_range: 'The date is not between {{first}} and {{last}}.',
      amount: 'The amount is not a whole number of yen.',
      amount_too_large: 'The amount is above {{yen}}.',
      amount_misplaced: 'The amount is in the wrong column for its type.',
      foreign_currency: 'It has no amount in yen.',
      unknown_value: 'This column is empty or has a value it cannot take.',
      rows_disagree: 'Rows with the same ID do not make one entry.',
      total_mismatch: 'The amounts do not add up to quantity × unit price.',
      entry_incomplete: 'Another row of the same entry cannot be read.',
    },
    adjustedTitle: 'Imported with a change',
    adjusted: {
      shortened: 'Long text is shortened',
      converted: 'Foreign currency counts at its yen amount',
      negative_income: 'Negative income becomes spending',
      barcode_dropped: 'A damaged barcode is left out',
    },
    categories: 'Categories',
    mapHint: 'Tap a category to change where it goes.',
    shopHint:
      'Tap a shop to change its category. The next statement will follow.',
    newCategories_one: '{{count}} new category will be made.',
    newCategories_other: '{{count}} new categories will be made.',
    noCategory: 'No category',
    mapping: '{{from}}, {{detail}}, goes to {{to}}',
    mapTitle: 'Where should “{{name}}” go?',
    isNew: 'New',
    asNew: 'A new category',
    asOwn: 'One of yours',
    sending: 'Importing…',
    progress: '{{arrived, number}} of {{all, number}} entries',
    keepOpen: 'Keep the app open until it finishes.',
    stop: 'Stop',
    interrupted: 'The import is not finished',
    resumable:
      'Continue now, or choose the same file later. Nothing is added twice.',
    resume: 'Continue',
    later: 'Not now',
    done: 'Import complete',
    openHistory: 'Open History',
    next: 'Import another file',
    past: 'Past imports',
    undo: {
      action: 'Undo import',
      of: 'Undo the import of {{name}}',
      title: 'Undo this import?',
      message:
        'All entries from this file will be deleted, even edited ones. You can import it again.',
      done: 'The import was undone',
    },
  },
  export: {
    title: 'Export',
    lead: 'Your book is yours',
    about:
      'Save it as a CSV file that opens in Excel and can be imported again.',
    holds: 'In the file',
    held: 'Entries and their items, who paid and how, how they count, medical details, and your categories.',
    leavesOut: 'Not in the file',
    leftOut:
      'Receipt photos, budgets, the rules of recurring entries, the month start day, what the reader has learnt, the list of past imports, category colours, points and settings.',
    scope: 'What to export',
    whole: 'Whole book',
    range: 'Date range',
    presets: {
      thisMonth: 'This month',
      lastMonth: 'Last month',
      thisYear: 'This year',
      lastYear: 'Last year',
    },
    unsent_one:
      '{{count}} change has not been sent yet, so the file will not have it.',
    unsent_other:
      '{{count}} changes have not been sent yet, so the file will not have them.',
    seeUnsent: 'See unsent changes',
    start: 'Export as CSV',
    progress: 'Exporting… {{entries, number}}',
    empty: 'There are no entries to export.',
    done_one: 'Exported {{count}} entry.',
    done_other: 'Exported {{count, number}} entries.',
    tooLarge:
      'This file is complete, but too large to import in one go. To move your book, export it a few years at a time.',
  },
  recurring: {
    title: 'Recurring entries',
    lead: 'Never type the rent again',
    about:
      'Rent, salary and subscriptions are added to your book every month, on the day you choose.',
    add: 'Add recurring entry',
    addTitle: 'New recurring entry',
    editTitle: 'Edit recurring entry',
    monthly: 'a month',
    name: 'Name or store',
    examples: {expense: 'e.g. Rent', income: 'e.g. Salary'},
    day: 'Repeats on',
    onDay: 'Day {{day}}',
    monthEnd: 'Month end',
    onHoliday: 'On a weekend or bank holiday',
    holidayMoves: {
      keep: 'Keep the date',
      before: 'The working day before',
      after: 'The working day after',
    },
    crossesPeriods:
      'The entry of {{due}} would move to {{date}}, and count in {{month}}. Keep the date to have one in every month.',
    shortMonths: 'In a month without this day, it falls on the last day.',
    start: 'Starts',
    end: 'Ends',
    noEnd: 'No end',
    next: 'Next: {{date}}',
    ended: 'Ended',
    nextIs: 'The next entry is added on {{date}}.',
    noMore: 'No more entries will be added.',
    dueOne: 'Saving adds an entry now, dated {{date}}.',
    dueMany: 'Saving adds {{entries}} entries now, for {{range}}.',
    pastStay: 'Entries that were already added stay as they are.',
    remove: 'Delete recurring entry',
    removeTitle: 'Delete this recurring entry?',
    removed: 'Recurring entry deleted',
  },
};
