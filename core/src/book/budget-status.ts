import type {Entry, EntryContent} from '../api/entries';
import {daysBetween, type Day} from '../dates';
import type {Period} from '../periods';
import {totalsByCategory} from './totals';

export type BudgetLevel = 'fine' | 'near' | 'over';

export interface BudgetUse {
  spentYen: number;
  budgetYen: number;
  /** It pays a fixed cost such as rent, so reaching it is no cause for a warning. */
  fixed?: boolean;
}

/** Near from exactly 80% to exactly 100%, over above that. Whole numbers keep the edges exact. */
export function budgetLevel({
  spentYen,
  budgetYen,
  fixed,
}: BudgetUse): BudgetLevel {
  if (spentYen > budgetYen) {
    return 'over';
  }
  return !fixed && spentYen * 5 >= budgetYen * 4 ? 'near' : 'fine';
}

/** A category's cost is taken as fixed if it meets its budget to the yen, or if recurring entries make all of it. */
export function categoryBudgetUse(
  categoryId: string,
  {spentYen, budgetYen}: BudgetUse,
  entries: readonly (EntryContent & Pick<Entry, 'recurringId'>)[],
): BudgetUse {
  const recurring = entries.filter(({recurringId}) => recurringId !== null);
  const recurringYen = totalsByCategory(recurring, 'expense').get(categoryId);
  return {
    spentYen,
    budgetYen,
    fixed: spentYen === budgetYen || spentYen === recurringYen,
  };
}

/** Today counts as a day left. */
export const daysLeft = (period: Period, today: Day): number =>
  daysBetween(today, period.to) + 1;

/** Rounded down, so that spending it every day stays within the budget. */
export const allowancePerDay = (leftYen: number, days: number): number =>
  Math.floor(Math.max(leftYen, 0) / days);
