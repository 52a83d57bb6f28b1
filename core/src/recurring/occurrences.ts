import type {RecurringChange} from '../api/recurring';
import {
  addDays,
  addMonths,
  lastDayOf,
  monthOf,
  type Day,
  type MonthKey,
} from '../dates';
import {isBankHoliday} from '../holidays';
import {LIMITS} from '../limits';
import {isInPeriod, monthsCovering, type Period} from '../periods';

export type Schedule = Pick<
  RecurringChange,
  'dayOfMonth' | 'onHoliday' | 'startMonth' | 'endMonth'
>;

export type Timing = Pick<Schedule, 'dayOfMonth' | 'onHoliday'>;

/** A bank holiday can move the date out of the month that it is for. */
export interface Occurrence {
  month: MonthKey;
  date: Day;
}

function movedOffHoliday(day: Day, step: number): Day {
  let moved = day;
  while (isBankHoliday(moved)) {
    moved = addDays(moved, step);
  }
  return moved < LIMITS.firstDate || moved > LIMITS.lastDate ? day : moved;
}

/** Worked out afresh for each month, so that February does not pull March back to the 28th. */
export function occurrenceDate(
  month: MonthKey,
  {dayOfMonth, onHoliday}: Timing,
): Day {
  const wanted = `${month}-${String(dayOfMonth).padStart(2, '0')}`;
  const last = lastDayOf(month);
  const day = wanted < last ? wanted : last;
  return onHoliday === 'keep'
    ? day
    : movedOffHoliday(day, onHoliday === 'before' ? -1 : 1);
}

// Golden Week of 2019.
const LONGEST_HOLIDAY_DAYS = 10;

/** Those that are dated in the period, whichever month they are for. */
export const occurrencesIn = (rule: Schedule, period: Period): Occurrence[] =>
  monthsCovering({
    from: addDays(period.from, -LONGEST_HOLIDAY_DAYS),
    to: addDays(period.to, LONGEST_HOLIDAY_DAYS),
  })
    .filter(
      month => month >= rule.startMonth && month <= (rule.endMonth ?? month),
    )
    .map(month => ({month, date: occurrenceDate(month, rule)}))
    .filter(({date}) => isInPeriod(date, period));

/**
 * The occurrences to make now, oldest first, and the one after them. A month in `madeMonths` never
 * gets another, even if its entry was deleted or the rule's day has changed since.
 */
export function planOccurrences(
  rule: Schedule,
  today: Day,
  madeMonths: ReadonlySet<MonthKey>,
): {due: Occurrence[]; nextDate: Day | null} {
  const due: Occurrence[] = [];
  const end = rule.endMonth ?? monthOf(LIMITS.lastDate);
  for (let month = rule.startMonth; month <= end; month = addMonths(month, 1)) {
    if (!madeMonths.has(month)) {
      const date = occurrenceDate(month, rule);
      if (date > today) {
        return {due, nextDate: date};
      }
      due.push({month, date});
    }
  }
  return {due, nextDate: null};
}
