import {
  addDays,
  addMonths,
  monthOf,
  type Day,
  type MonthKey,
} from '@tsumoreshi/core/dates';
import {isInPeriod, periodContaining} from '@tsumoreshi/core/periods';
import {
  occurrenceDate,
  occurrencesIn,
  type Schedule,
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

// In two years, any day of the month has fallen on a weekend.
const DAYS_AHEAD = 730;

/** The next entry that a holiday moves out of the period in which it is due. */
export const nextPeriodCrossing = (
  schedule: Schedule,
  today: Day,
  monthStartDay: number,
): {due: Day; date: Day} | undefined =>
  occurrencesIn(schedule, {from: today, to: addDays(today, DAYS_AHEAD)})
    .map(({month, date}) => ({
      date,
      due: occurrenceDate(month, {...schedule, onHoliday: 'keep'}),
    }))
    .find(
      ({due, date}) => !isInPeriod(date, periodContaining(due, monthStartDay)),
    );
