import type {RecurringChange} from '../api/recurring';
import {addMonths, lastDayOf, monthOf, type Day, type MonthKey} from '../dates';
import {LIMITS} from '../limits';

export type Schedule = Pick<
  RecurringChange,
  'dayOfMonth' | 'startMonth' | 'endMonth'
>;

/** Worked out afresh for each month, so that February does not pull March back to the 28th. */
export function occurrenceIn(month: MonthKey, dayOfMonth: number): Day {
  const wanted = `${month}-${String(dayOfMonth).padStart(2, '0')}`;
  const last = lastDayOf(month);
  return wanted < last ? wanted : last;
}

/**
 * The occurrences to make now, oldest first, and the one after them. A month in `madeMonths` never
 * gets another, even if its entry was deleted or the rule's day has changed since.
 */
export function planOccurrences(
  rule: Schedule,
  today: Day,
  madeMonths: ReadonlySet<MonthKey>,
): {due: Day[]; nextDate: Day | null} {
  const due: Day[] = [];
  const end = rule.endMonth ?? monthOf(LIMITS.lastDate);
  for (let month = rule.startMonth; month <= end; month = addMonths(month, 1)) {
    if (!madeMonths.has(month)) {
      const date = occurrenceIn(month, rule.dayOfMonth);
      if (date > today) {
        return {due, nextDate: date};
      }
      due.push(date);
    }
  }
  return {due, nextDate: null};
}
