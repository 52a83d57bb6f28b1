import {z} from 'zod';
import {id, positiveYen} from './fields';

export const budgetSchema = z.object({
  id,
  /** Null for the overall budget. */
  categoryId: id.nullable(),
  amountYen: positiveYen,
});

/** Sets the one budget of that category, whether or not it has one already. */
export const budgetChangeSchema = budgetSchema.omit({id: true});

export type Budget = z.infer<typeof budgetSchema>;
export type BudgetChange = z.infer<typeof budgetChangeSchema>;
