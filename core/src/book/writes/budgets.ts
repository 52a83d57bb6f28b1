import {ApiError} from '../../api/api-error';
import {
  FIRST_MONTH,
  type Budget,
  type BudgetChange,
  type BudgetFields,
} from '../../api/budgets';
import {LIMITS} from '../../limits';
import {budgetKeyText} from '../budgets';

interface BudgetWrite {
  fields: BudgetFields;
  /** The stored budget that takes those fields, unless they make a new one. */
  current: Budget | undefined;
  /** The ones to delete. */
  replaced: Budget[];
}

/** `budgets` must hold all of that category's. */
export function planBudgetWrite(
  budgets: readonly Budget[],
  {categoryId, amountYen, month, once = false}: BudgetChange,
): BudgetWrite {
  const fields = {categoryId, amountYen, month: month ?? FIRST_MONTH, once};
  const own = budgets.filter(budget => budget.categoryId === categoryId);
  const current = own.find(
    budget => budgetKeyText(budget) === budgetKeyText(fields),
  );
  if (month === undefined) {
    return {
      fields,
      current,
      replaced: own.filter(budget => budget !== current),
    };
  }
  if (!current && own.length >= LIMITS.budgetsPerCategory) {
    throw new ApiError(
      'too_many_budgets',
      `A budget can be set for at most ${LIMITS.budgetsPerCategory} periods`,
    );
  }
  return {fields, current, replaced: []};
}
