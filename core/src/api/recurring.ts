import {z} from 'zod';
import {
  day,
  id,
  kind,
  memo,
  monthKey,
  name,
  payment,
  positiveYen,
  revision,
} from './fields';
import {problem} from './problems';

/** A day that a month lacks falls on its last day, so the 31st is always the month's end. */
export const MONTH_END = 31;

export const recurringFields = z.object({
  kind,
  amountYen: positiveYen,
  categoryId: id,
  storeName: name.nullable(),
  memo,
  payment: payment.nullable(),
  dayOfMonth: z.int().min(1).max(MONTH_END),
  /** On a bank holiday it keeps its date, or moves to the working day before or after. */
  onHoliday: z.enum(['keep', 'before', 'after']),
  startMonth: monthKey,
  endMonth: monthKey.nullable(),
  /** In a household, the author and payer of its entries. */
  payerId: id.optional(),
});

/** The fields that a new rule may leave out. */
export const RULE_DEFAULTS = {payment: null, onHoliday: 'keep'} as const;

export const recurringChangeSchema = recurringFields.refine(
  rule => rule.endMonth === null || rule.endMonth >= rule.startMonth,
  problem('ends_before_start', 'endMonth'),
);

/** `nextDate` is null once the last occurrence has been made. */
export const recurringSchema = recurringFields.extend({
  id,
  payment: recurringFields.shape.payment.default(RULE_DEFAULTS.payment),
  onHoliday: recurringFields.shape.onHoliday.default(RULE_DEFAULTS.onHoliday),
  nextDate: day.nullable(),
  /** The months whose entries it has made, including any that were deleted since. */
  madeMonths: z.array(monthKey).default([]),
  revision,
});

export type RecurringChange = z.infer<typeof recurringChangeSchema>;
export type Recurring = z.infer<typeof recurringSchema>;
