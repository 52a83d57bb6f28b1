import moment from 'moment';
import {
  addMonths,
  dayOfMonth,
  firstDayOf,
  monthOf,
  type Day,
  type MonthKey,
} from './dates';

/** A member's own month. Both days are included. */
export interface Period {
  from: Day;
  to: Day;
}

const FORMAT = 'YYYY-MM-DD';

const startingOn = (start: moment.Moment): Period => ({
  from: start.format(FORMAT),
  to: start.add(1, 'month').subtract(1, 'day').format(FORMAT),
});

export function periodContaining(day: Day, monthStartDay: number): Period {
  const monthsBack = dayOfMonth(day) < monthStartDay ? 1 : 0;
  return startingOn(
    moment.utc(day).date(monthStartDay).subtract(monthsBack, 'months'),
  );
}

export const shiftPeriod = (period: Period, months: number): Period =>
  startingOn(moment.utc(period.from).add(months, 'months'));

/** A period that starts on this day or later lies mostly in the next month. */
const LATE_START_DAY = 16;

const monthsAhead = (startDay: number) => (startDay < LATE_START_DAY ? 0 : 1);

/** The month that a period is named for: the one that holds most of it. */
export const periodMonth = ({from}: Period): MonthKey =>
  addMonths(monthOf(from), monthsAhead(dayOfMonth(from)));

export const periodOfMonth = (month: MonthKey, monthStartDay: number): Period =>
  startingOn(
    moment
      .utc(firstDayOf(month))
      .date(monthStartDay)
      .subtract(monthsAhead(monthStartDay), 'months'),
  );

export const isInPeriod = (day: Day, period: Period): boolean =>
  day >= period.from && day <= period.to;

/** Every calendar month that a range of any length touches. */
export function monthsCovering({from, to}: Period): MonthKey[] {
  const months = [];
  for (
    let month = monthOf(from);
    month <= monthOf(to);
    month = addMonths(month, 1)
  ) {
    months.push(month);
  }
  return months;
}
