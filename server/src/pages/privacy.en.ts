import {SESSION_IDLE_DAYS} from '../members/tokens.service';
import type {PrivacyWords} from './privacy-words';

export const en: PrivacyWords = ({operator, programme, reviewService}) => ({
  title: 'Privacy notice',
  lead: `${operator} runs Tsumoreshi. We use your data to keep your account book, pay your points and prevent their misuse. The app has no advertising and does not track you.`,
  sections: [
    {
      heading: 'What we keep',
      points: [
        'Your account: your partner account’s id, its verified e-mail address, your settings, and when you joined and were last signed in. We never see your password.',
        'Your card: its last four digits, a keyed hash of its number, the programme’s reference and the points that you earn. We do not keep the whole number.',
        'Your book: entries with their dates, shops, items, barcodes, amounts, ways of paying and memos; categories, budgets and recurring entries; and your corrections to what was read.',
        'The photos of receipts that you register, without their location or camera data. Receipts are read on your phone.',
        'Medical costs, if you enter them: who each was for, its kind, what insurance paid back and whether it counts for the deduction. We use them only for your totals and exports.',
        'Imports: a statement or another app’s file is read on your phone. We get its entries, a name for the import and digests that recognise its rows, but never the file. We do not connect to your bank or card issuer.',
        'Your network address, for about an hour after a sign-in or a check for deleted accounts, to limit repeated attempts. Search words and barcodes that you look up are answered and not stored.',
      ],
    },
    {
      heading: 'If you share a household',
      points: [
        'Everyone in it can see, change and export its whole book, including photos, memos, imported entries and medical costs, and who added and paid each entry.',
        'They see your display name and when you joined. They do not see your own book, e-mail address, card or points.',
        'If you leave or are removed, your entries, their photos and your display name stay in it.',
      ],
    },
    {
      heading: 'Who else receives data',
      points: [
        `${programme} signs you in. It gets your account’s id and card number when you link a card, and after that the points to credit. It is not sent your purchases.`,
        `${reviewService} gets the barcodes and names of products that you register, with a random id that stands for you, only while you have sharing on. It is off at first. Turning it off in Settings does not take back what was sent.`,
        'Our mail service gets your address, to tell you that a card was linked or unlinked, that someone joined your household or that your account was deleted.',
        'Bugsnag may get a report when the app fails: the kind of error, where in the code it happened, and facts about the app and phone such as version and model. It holds nothing from your book and no id of you or your phone. Bugsnag sees the network address that it comes from.',
        'Google’s ML Kit reads text and barcodes on your phone. It sends Google diagnostics about the phone, the app and its own use and performance, with an id for this installation. It does not send the pictures or what it read.',
      ],
    },
    {
      heading: 'On your phone',
      points: [
        'The app holds a copy of your book, which signing out removes.',
        'Unsent changes, receipts that you have not registered and a photo wallpaper stay after you sign out, so that nothing is lost.',
      ],
    },
    {
      heading: 'Exporting and deleting',
      points: [
        'We keep your data until you delete it. You can correct or delete any entry, export your book as CSV, and delete your account in the app or on the web.',
        'Deleting your account erases it with your own book and photos. Each of your phones clears what it holds the next time the app starts with a connection.',
      ],
    },
    {
      heading: 'What outlives a deleted account',
      points: [
        'Entries that you added to a household that still has other people, without your name and photos. Whatever was typed in them stays, including memos and the names in medical costs.',
        'Digests of registered receipts, linked to no one, so that a receipt cannot earn twice.',
        'The card’s hash and reference with its recent days and awards, so that none is paid twice. They go once they are credited and the following month is over.',
        `A digest of the account’s random id, and the random ids of its sign-ins for up to ${SESSION_IDLE_DAYS} days, so that your phones learn of the deletion.`,
        'Your e-mail address, until the mail that confirms the deletion has been sent.',
        `Your points and account at ${programme}, products already sent to ${reviewService}, files that you exported, and our backups until they are discarded.`,
      ],
    },
  ],
  contact: {
    title: 'Contact us',
    lead: `Write to ${operator} about the app or your points, or to see, correct or delete your data. Please leave out your full card number.`,
  },
});
