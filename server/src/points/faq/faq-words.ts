import type {PointRules} from '@tsumoreshi/core/api/points';

/** In the order in which the app lists them. */
export const FAQ_IDS = [
  'daily-points',
  'bonus',
  'point-month',
  'no-points',
  'duplicates',
  'offline',
  'crediting',
  'edits',
  'old-receipts',
  'totals',
  'product-not-found',
  'review-sharing',
  'card',
  'household',
  'household-privacy',
  'household-leaving',
  'account-deletion',
] as const;

/** What the answers take from the settings. */
export interface FaqFacts extends PointRules {
  programme: string;
  reviewService: string;
}

/** An answer is a list of paragraphs. Whatever does not apply under the current rules is false. */
export type FaqWords = Record<
  (typeof FAQ_IDS)[number],
  {question: string; answer: (string | false)[]} | false
>;
