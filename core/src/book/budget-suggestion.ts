import {sumOf} from '../money';

export const SUGGESTION_PERIODS = 3;

const ROUNDING_YEN = 100;

/** The average of what those periods spent, rounded up. Null if they spent nothing. */
export function suggestedBudgetYen(spentYen: readonly number[]): number | null {
  const totalYen = sumOf(spentYen, yen => yen);
  return totalYen > 0
    ? Math.ceil(totalYen / spentYen.length / ROUNDING_YEN) * ROUNDING_YEN
    : null;
}
