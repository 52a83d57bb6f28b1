import {LIMITS} from '@tsumoreshi/core/limits';
import {groupDigits} from '@tsumoreshi/core/money';
import type {FaqFacts, FaqWords} from './faq-words';

const ORDINALS = new Intl.PluralRules('en', {type: 'ordinal'});
const SUFFIXES: Record<string, string> = {one: 'st', two: 'nd', few: 'rd'};

const nth = (day: number) => `${day}${SUFFIXES[ORDINALS.select(day)] ?? 'th'}`;
const counted = (count: number, noun: string) =>
  `${groupDigits(count)} ${noun}${count === 1 ? '' : 's'}`;

export const en = ({
  firstEarningDay,
  pointsPerDay,
  tiers,
  programme,
  reviewService,
}: FaqFacts): FaqWords => ({
  'daily-points': {
    question: 'How do I earn points?',
    answer: [
      `From the ${nth(firstEarningDay)} to the end of each month, you earn ${counted(pointsPerDay, 'point')} for every day on which you register a receipt. More receipts on the same day don't earn more.`,
      'The day changes at midnight in Japan. What counts is the day you register, not the date on the receipt.',
      "These are this month's rules. They never change partway through a month.",
    ],
  },
  bonus: tiers.length > 0 && {
    question: 'How do bonus points work?',
    answer: [
      "You get a bonus each time your registration days in a month reach one of these counts. The days don't have to be in a row.",
      tiers
        .map(
          tier =>
            `• ${counted(tier.days, 'day')}: ${counted(tier.points, 'point')}`,
        )
        .join('\n'),
      firstEarningDay > 1 &&
        `Days before the ${nth(firstEarningDay)} earn no points, but they do count toward the bonus.`,
    ],
  },
  'point-month': {
    question: 'Does my month start day affect points?',
    answer: [
      'No. Points and registration days always follow the calendar month. Your start day only changes the period for budgets and History.',
    ],
  },
  'no-points': {
    question: "Why didn't I get points?",
    answer: [
      'An entry is saved without points when:',
      [
        firstEarningDay > 1 &&
          `• you register it before the ${nth(firstEarningDay)} of the month`,
        "• you have already earned that day's points",
        '• the same receipt has been registered before',
        '• no card is linked',
        '• it is a manual entry, a refund, a recurring entry or an import',
      ]
        .filter(Boolean)
        .join('\n'),
    ],
  },
  duplicates: {
    question: 'What is a duplicate receipt?',
    answer: [
      'One with the same store, date, total and photo as a receipt registered before, even if that entry was deleted or belongs to another member.',
      "A duplicate is still saved in your book, but it earns no points and doesn't count toward the bonus.",
    ],
  },
  offline: {
    question: 'Can I register a receipt while offline?',
    answer: [
      "Yes. It is kept on your phone and sent automatically when you're back online with the app open.",
      'It counts on the day it reaches our server. If that is the next day, it counts for the next day.',
    ],
  },
  crediting: {
    question: 'When do points reach my card?',
    answer: [
      `We send them to ${programme} as soon as you earn them. If it can't take them just then, we send them again automatically.`,
      'The award history in Points shows whether each award has reached your card.',
      'The app shows the points you have earned through Tsumoreshi, not the whole balance of your card.',
    ],
  },
  edits: {
    question: 'Do I lose points if I edit or delete an entry?',
    answer: [
      'No. Points and registration days that you have earned stay. Editing never earns new points.',
    ],
  },
  'old-receipts': {
    question: 'How old can a receipt be?',
    answer: [
      `Up to ${LIMITS.receiptAgeDays} days. You can keep an older one as a manual entry, which earns no points.`,
    ],
  },
  totals: {
    question: "Why doesn't the total match my receipt?",
    answer: [
      'Check that discounts and added tax were read correctly. Tap a line to fix it, or add the difference as an adjustment line. You can also register the receipt as it is.',
      'Receipts read best when they lie flat in good light and are photographed from straight above.',
    ],
  },
  'product-not-found': {
    question: "Why can't a product be looked up by its barcode?",
    answer: [
      "Barcodes that a shop prints itself, as on meat, fish and deli food, can't be looked up. New products and shops' own brands may not be in our product list.",
      "Type the name by hand instead. It doesn't affect your points.",
    ],
  },
  'review-sharing': {
    question: 'What is shared with the review service?',
    answer: [
      `Nothing, unless you turn on review sharing in Settings. Then, for each product with a barcode on a receipt you register, ${reviewService} receives:`,
      '• the barcode\n• the product name\n• a random ID used only for sharing',
      'Prices, stores, purchase dates, photos, your e-mail address and your card number are never sent. You can turn sharing off at any time, which also stops anything not yet sent.',
    ],
  },
  card: {
    question: 'Can I change or unlink my card?',
    answer: [
      'Yes, at any time in Settings. Points go to the card that was linked when you earned them.',
      "A card can be linked to one account at a time. Moving it to another account doesn't earn the same day or bonus twice.",
    ],
  },
  household: {
    question: 'Can I keep one book with my family?',
    answer: [
      `Yes. Start a household in Settings › Household and send an invitation code to each person, up to ${LIMITS.householdPeople} in all. A code works once, for ${LIMITS.invitationHours} hours. You can be in one household at a time.`,
      'Everyone keeps their own account, card and private book. Points go to whoever registers a receipt, whoever paid. You earn once a day, counting both books together.',
    ],
  },
  'household-privacy': {
    question: 'What can the others in my household see?',
    answer: [
      "Your display name and everything in the household's book: entries, receipt photos, medical details, budgets and recurring entries. They can change and delete them too.",
      'They never see your own book, e-mail address, card or points. You can move an entry that you added between your two books.',
      "A receipt's products go to the review service only if the person who registered it has turned sharing on.",
    ],
  },
  'household-leaving': {
    question: 'What happens when I leave a household?',
    answer: [
      "When you leave or the founder removes you, the household's book is closed to you at once. The entries you added stay in it, so export them or move them to your own book first. New entries that were not yet sent go to your own book.",
      'If the founder leaves, the longest-standing person takes over. The last person keeps the book until they delete it or their account.',
    ],
  },
  'account-deletion': {
    question: 'What happens when I delete my account?',
    answer: [
      `Your own book and all your receipt photos are deleted for good. Your ${programme} membership and the points you have earned stay.`,
      'Entries in a household that others still keep stay there, without your name or photos.',
      'To avoid paying points twice, we keep only fingerprints of receipts and a record of recent awards to the card, with no link to your account.',
    ],
  },
});
