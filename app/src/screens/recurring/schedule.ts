import {
  addMonths,
  monthOf,
  type Day,
  type MonthKey,
} from '@tsumoreshi/core/dates';
import {
  occurrenceDate,
  type Timing,
} from '@tsumoreshi/core/recurring/occurrences';

/** The first month whose date has not passed, since the member has probably entered the others by hand. */
export function firstMonthAhead(timing: Timing, today: Day): MonthKey {
  // A holiday may have moved last month's into this one.
  let month = addMonths(monthOf(today), -1);
  while (occurrenceDate(month, timing) < today) {
    month = addMonths(month, 1);
  }
  return month;
}
