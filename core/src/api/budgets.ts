import {z} from 'zod';
import {id, positiveYen, revision} from './fields';

export const budgetSchema = z.object({
  id,
  /** Null for the overall budget. */
  categoryId: id.nullable(),
  amountYen: positiveYen,
  revision,
});

/** Sets the one budget of that category, whether or not it has one already. */
export const budgetChangeSchema = budgetSchema.omit({id: true, revision: true});

/** Names a budget without its id, which a phone that set it offline does not know. */
export const budgetKeySchema = budgetSchema.pick({categoryId: true});

export type Budget = z.infer<typeof budgetSchema>;
export type BudgetChange = z.infer<typeof budgetChangeSchema>;
export type BudgetKey = z.infer<typeof budgetKeySchema>;
