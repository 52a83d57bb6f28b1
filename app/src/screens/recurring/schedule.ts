import {
  addMonths,
  monthOf,
  type Day,
  type MonthKey,
} from '@tsumoreshi/core/dates';
import {occurrenceIn} from '@tsumoreshi/core/recurring/occurrences';

/** A day that has passed starts next month, since the member has probably entered this month's by hand. */
export const firstMonthAhead = (dayOfMonth: number, today: Day): MonthKey =>
  addMonths(
    monthOf(today),
    occurrenceIn(monthOf(today), dayOfMonth) < today ? 1 : 0,
  );
