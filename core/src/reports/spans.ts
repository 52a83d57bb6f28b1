import {addMonths, yearOf} from '../dates';
import {periodMonth, periodOfMonth, shiftPeriod, type Period} from '../periods';

/** Oldest first, ending with that period. */
export const periodsUpTo = (last: Period, length: number): Period[] =>
  Array.from({length}, (_, at) => shiftPeriod(last, at + 1 - length));

export const yearOfPeriod = (period: Period): number =>
  yearOf(periodMonth(period));

/** A book's year is the twelve periods named for its months. */
export const periodsOfYear = (year: number, monthStartDay: number): Period[] =>
  Array.from({length: 12}, (_, at) =>
    periodOfMonth(addMonths(`${year}-01`, at), monthStartDay),
  );

export const daysOfYear = (year: number, monthStartDay: number): Period => ({
  from: periodOfMonth(`${year}-01`, monthStartDay).from,
  to: periodOfMonth(`${year}-12`, monthStartDay).to,
});
