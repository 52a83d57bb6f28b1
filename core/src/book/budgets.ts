import type {Budget, BudgetFields, BudgetKey} from '../api/budgets';
import type {MonthKey} from '../dates';

/** A budget that holds in some period. */
export type PeriodBudget = Budget & {amountYen: number};

/** A book has at most one budget with each of these. */
export const budgetKeyText = ({categoryId, month, once}: BudgetKey): string =>
  `${categoryId ?? 'overall'}.${once ? 'in' : 'from'}.${month}`;

/** The budgets of the period named for `month`: the overall one first, then at most one for each category. */
export function budgetsIn(
  budgets: readonly Budget[],
  month: MonthKey,
): PeriodBudget[] {
  const holding = new Map<string | null, Budget>();
  for (const budget of budgets) {
    const rival = holding.get(budget.categoryId);
    const wins = budget.once
      ? budget.month === month
      : budget.month <= month &&
        (!rival || (!rival.once && rival.month < budget.month));
    if (wins) {
      holding.set(budget.categoryId, budget);
    }
  }
  return [...holding.values()]
    .filter((budget): budget is PeriodBudget => budget.amountYen !== null)
    .sort((a, b) => ((a.categoryId ?? '') < (b.categoryId ?? '') ? -1 : 1));
}

/** The month in which a budget from `month` on would give way to a later one. */
export const nextChangeMonth = (
  budgets: readonly Budget[],
  categoryId: string | null,
  month: MonthKey,
): MonthKey | undefined =>
  budgets
    .filter(
      budget =>
        budget.categoryId === categoryId &&
        !budget.once &&
        budget.month > month,
    )
    .map(budget => budget.month)
    .sort()[0];

/** A new month start day can give the present period an earlier name. These keep what began in it in force. */
export const budgetsCarriedBack = (
  budgets: readonly Budget[],
  was: MonthKey,
  month: MonthKey,
): BudgetFields[] =>
  budgets
    .filter(budget => month < was && budget.month === was && !budget.once)
    .map(({categoryId, amountYen}) => ({
      categoryId,
      month,
      once: false,
      amountYen,
    }));
