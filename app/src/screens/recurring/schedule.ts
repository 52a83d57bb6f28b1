import type {Recurring} from '@tsumoreshi/core/api/recurring';
import {
  addDays,
  addMonths,
  monthOf,
  type Day,
  type MonthKey,
} from '@tsumoreshi/core/dates';
import {LIMITS} from '@tsumoreshi/core/limits';
import {
  occurrenceIn,
  planOccurrences,
  type Schedule,
} from '@tsumoreshi/core/recurring/occurrences';

/** A day that has passed starts next month, since the member has probably entered this month's by hand. */
export const firstMonthAhead = (dayOfMonth: number, today: Day): MonthKey =>
  addMonths(
    monthOf(today),
    occurrenceIn(monthOf(today), dayOfMonth) < today ? 1 : 0,
  );

/** What saving would add at once, and the date after that. A saved rule has had every month before its next date. */
export function effectOfSaving(
  schedule: Schedule,
  saved: Recurring | undefined,
  today: Day,
) {
  const madeUntil = saved?.nextDate
    ? addDays(saved.nextDate, -1)
    : LIMITS.lastDate;
  const made = saved ? planOccurrences(saved, madeUntil, new Set()).due : [];
  return planOccurrences(schedule, today, new Set(made.map(monthOf)));
}
