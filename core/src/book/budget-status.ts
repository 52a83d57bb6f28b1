import {daysBetween, type Day} from '../dates';
import type {Period} from '../periods';

export type BudgetLevel = 'fine' | 'near' | 'over';

/** Near from exactly 80% to exactly 100%, over above that. Whole numbers keep the edges exact. */
export function budgetLevel(spentYen: number, budgetYen: number): BudgetLevel {
  if (spentYen > budgetYen) {
    return 'over';
  }
  return spentYen * 5 >= budgetYen * 4 ? 'near' : 'fine';
}

/** Today counts as a day left. */
export const daysLeft = (period: Period, today: Day): number =>
  daysBetween(today, period.to) + 1;

/** Rounded down, so that spending it every day stays within the budget. */
export const allowancePerDay = (leftYen: number, days: number): number =>
  Math.floor(Math.max(leftYen, 0) / days);
