export const errors = {
  unreachable:
    'The server could not be reached. Check your connection, or try again in a moment.',
  offline: 'This needs a connection. Check yours and try again.',
  unexpected:
    'That did not work. Check that the phone has free space, then try again.',
  crash: {
    title: 'Something went wrong',
    message: 'Your entries and any unsent receipts are safe.',
    restart: 'Start again',
  },
  codes: {
    invalid_input: 'This was not accepted: {{reason}}',
    unauthorised: 'Please sign in again.',
    sign_in_refused: 'Your sign-in could not be confirmed. Please try again.',
    session_ended:
      'You have been signed out. Sign in again to carry on; nothing has been lost.',
    account_deleted: 'This account has been deleted.',
    not_found: 'This is no longer in your book.',
    book_not_found: 'This book can’t be opened.',
    book_restored: 'The server was restored from a backup. Please try again.',
    invitation_invalid:
      'This code is not valid. Check it, or ask for a new invitation.',
    already_in_household:
      'You are already in a household. Leave it first to start or join another.',
    household_full: 'A household can have up to {{people}} people.',
    display_name_taken: 'Someone in this household already has this name.',
    founder_only: 'Only the household’s founder can remove people.',
    last_person:
      'You are the last person in this household. You can keep its book or delete it.',
    others_remain: 'A household can’t be deleted while others are in it.',
    author_only: 'Only the person who added an entry can move it.',
    entry_moved: 'This entry is now in your other book.',
    category_unmatched:
      'The other book has no matching category. Try again and choose one.',
    product_unknown: "This product can't be looked up — edit the name by hand.",
    id_taken: 'This could not be saved as it is. Open it and save it again.',
    card_in_use:
      'This card is linked to another account. Unlink it there first.',
    category_name_taken: 'You already have a category with this name.',
    entry_overtaken:
      'This entry was changed on another phone. Save again to keep your version.',
    entry_deleted: 'This has been deleted.',
    body_too_large:
      'This is too much to send at once. The limit is {{bodyMegabytes}} MB.',
    photo_too_large:
      'This photo is too large. The limits are {{photoMegabytes}} MB and {{megapixels}} megapixels ({{heavyMegapixels}} or {{progressiveMegapixels}} in some formats), with {{photoSide}} pixels on a side.',
    photo_unreadable:
      'This file is not a photo that can be read. Use a JPEG or PNG.',
    card_rejected: '{{reason}}',
    category_protected: 'Uncategorised cannot be deleted or hidden.',
    too_many_categories: 'A book can have up to {{categories}} categories.',
    too_many_budgets: 'A budget can be set for up to {{budgets}} periods.',
    too_many_recurring:
      'A book can have up to {{recurring}} recurring entries.',
    too_many_rows: 'A file can have up to {{rows}} rows.',
    receipt_in_future: "A receipt's date cannot be in the future.",
    receipt_too_old:
      'A receipt more than {{days}} days old cannot be registered.',
    photo_missing: "The receipt's photo could not be found.",
    photo_hash_mismatch:
      "The receipt's photo did not arrive whole. Send it again.",
    rate_limited: 'Too many tries. Wait a while, then try again.',
    server_fault: 'Something went wrong on our side. Try again in a moment.',
    partner_unavailable:
      'The points programme is not answering. Try again in a moment.',
  },
  fields: {
    required: 'Fill this in.',
    invalid: 'Check what you entered.',
    tooLong: 'Use up to {{limit}} characters.',
    tooMany: 'Use up to {{limit}} lines.',
    tooLarge: 'Enter {{limit}} or less.',
    tooSmall: 'Enter {{limit}} or more.',
  },
  problems: {
    not_text: 'This holds a character that cannot be saved.',
    not_a_number: 'Enter a whole number, in digits only.',
    date_out_of_range: 'Choose a date from {{first}} to {{last}}.',
    ends_before_start: 'The end cannot be before the start.',
    below_minimum: 'This is less than the lowest amount.',
    card_digits: 'Enter the 16 digits on your card.',
    barcode: 'This is not a product barcode.',
    store_required: 'Enter the store name.',
    lines_required: 'Add at least one line.',
    photo_required: 'A receipt needs its photo.',
    expense_only: 'Only an expense can be a receipt or a refund.',
    amount_required: 'Enter an amount above ¥0.',
    total_mismatch: 'The total does not match the lines.',
    wrong_sign: 'Enter the amount without a minus sign.',
    line_too_large: 'One line can come to {{yen}} at most.',
    repeated_id: 'This line is here twice. Remove one.',
    unknown_parent: "This discount's item is no longer here.",
  },
};
