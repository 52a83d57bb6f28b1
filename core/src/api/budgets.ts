import {z} from 'zod';
import {monthOf} from '../dates';
import {LIMITS} from '../limits';
import {id, monthKey, positiveYen, revision} from './fields';

/** A budget from this month on holds in every period. */
export const FIRST_MONTH = monthOf(LIMITS.firstDate);

/** Names a budget without its id, which a phone that set it offline does not know. */
export const budgetKeySchema = z.object({
  /** Null for the overall budget. */
  categoryId: id.nullable(),
  /** The month that its first period is named for. */
  month: monthKey.default(FIRST_MONTH),
  /** It holds in that period only, rather than from it on. */
  once: z.boolean().default(false),
});

export const budgetFields = budgetKeySchema.extend({
  /** Null ends an earlier budget, which past periods keep. */
  amountYen: positiveYen.nullable(),
});

export const budgetSchema = budgetFields.extend({id, revision});

/** Without a month it sets the category's one budget for every period, in place of all that it had. */
export const budgetChangeSchema = budgetFields
  .extend({month: monthKey.optional()})
  .refine(({month, once}) => month !== undefined || !once, {
    path: ['month'],
    message: 'Required with `once`',
  });

export const budgetQuerySchema = z.object({month: monthKey.optional()});

export type Budget = z.infer<typeof budgetSchema>;
export type BudgetKey = z.infer<typeof budgetKeySchema>;
export type BudgetFields = z.infer<typeof budgetFields>;
export type BudgetChange = z.input<typeof budgetChangeSchema>;
export type BudgetClearing = z.input<typeof budgetKeySchema>;
