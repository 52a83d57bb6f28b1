import {z} from 'zod';
import {LIMITS} from '../limits';

/** What our own rules can find wrong with a field. The app translates the key; the API gives the sentence. */
const PROBLEMS = {
  not_text: 'Contains a character that is not text',
  not_a_number: 'Must be a whole number',
  date_out_of_range: `Must be between ${LIMITS.firstDate} and ${LIMITS.lastDate}`,
  ends_before_start: 'Must not be before the start',
  below_minimum: 'Must not be less than the minimum',
  card_digits: 'Must be 16 digits',
  barcode: 'Must be an EAN-13, EAN-8 or UPC-A code with a valid check digit',
  store_required: 'A receipt needs a store name',
  lines_required: 'A receipt needs at least one line',
  photo_required: 'A receipt needs its photo and the hash of that photo',
  expense_only: 'Only an expense can be a receipt or a refund',
  amount_required: 'The amount must be above 0',
  total_mismatch:
    'Must equal the sum of quantity × unitPriceYen over the lines',
  wrong_sign:
    'Items and tax cannot be negative, and discounts cannot be positive',
  line_too_large: `A line cannot exceed ${LIMITS.entryYen} yen`,
  repeated_id: 'This id is used twice',
  unknown_parent:
    'Only a discount has a parent, which must be an item of the same entry',
} as const;

export type Problem = keyof typeof PROBLEMS;

/** Options for `refine` and `addIssue`. They carry no message, so that a form can supply its own. */
export const problem = (name: Problem, ...path: PropertyKey[]) => ({
  code: 'custom' as const,
  params: {problem: name},
  path,
});

export const problemOf = (
  issue: z.core.$ZodRawIssue | z.core.$ZodIssue,
): Problem | undefined =>
  issue.code === 'custom'
    ? (issue.params?.problem as Problem | undefined)
    : undefined;

z.config({
  customError: issue => {
    const name = problemOf(issue);
    return name && PROBLEMS[name];
  },
});
