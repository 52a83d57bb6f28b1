import {totalsOf, type Totals} from '@tsumoreshi/core/book/totals';
import {
  addDays,
  daysBetween,
  weekdayOf,
  type Day,
} from '@tsumoreshi/core/dates';
import {isInPeriod, type Period} from '@tsumoreshi/core/periods';
import type {BookEntry} from '../../../models/book-entry';

export interface BookDay extends Totals {
  day: Day;
  entries: BookEntry[];
}

export type DayListRow = BookDay | BookEntry;

export const isDay = (row: DayListRow): row is BookDay => 'day' in row;

function entriesByDay(entries: readonly BookEntry[]) {
  const byDay = new Map<Day, BookEntry[]>();
  for (const entry of entries) {
    const sameDay = byDay.get(entry.date) ?? [];
    sameDay.push(entry);
    byDay.set(entry.date, sameDay);
  }
  return byDay;
}

const bookDay = (day: Day, entries: BookEntry[] = []): BookDay => ({
  day,
  entries,
  ...totalsOf(entries),
});

/** Each day's heading and then its entries, in the entries' order. */
export const listRows = (entries: readonly BookEntry[]): DayListRow[] =>
  [...entriesByDay(entries)].flatMap(([day, own]) => [
    bookDay(day, own),
    ...own,
  ]);

/** The period in weeks from Sunday. Null fills the places before its first day and after its last. */
export function calendarWeeks(
  period: Period,
  entries: readonly BookEntry[],
): (BookDay | null)[][] {
  const byDay = entriesByDay(entries);
  const firstSunday = addDays(period.from, -weekdayOf(period.from));
  const weeks = Math.floor(daysBetween(firstSunday, period.to) / 7) + 1;
  return Array.from({length: weeks}, (_week, week) =>
    Array.from({length: 7}, (_day, weekday) => {
      const day = addDays(firstSunday, week * 7 + weekday);
      return isInPeriod(day, period) ? bookDay(day, byDay.get(day)) : null;
    }),
  );
}

/** The totals of the kinds that the day has entries of. A purchase refunded that day leaves a real ¥0. */
export const dayTotals = ({entries, expenseYen, incomeYen}: BookDay) =>
  (
    [
      {kind: 'expense', yen: expenseYen},
      {kind: 'income', yen: incomeYen},
    ] as const
  ).filter(({kind}) => entries.some(entry => entry.kind === kind));
