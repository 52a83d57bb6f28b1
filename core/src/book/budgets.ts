import type {Budget} from '../api/budgets';
import type {MonthKey} from '../dates';

/** The budgets that hold in the period named for `month`. */
export const budgetsIn = (
  budgets: readonly (Budget & {month?: MonthKey})[],
  month: MonthKey,
): Budget[] => budgets.filter(budget => (budget.month ?? month) <= month);
