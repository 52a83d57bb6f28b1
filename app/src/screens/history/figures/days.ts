import {countsIn, totalsOf, type Totals} from '@tsumoreshi/core/book/totals';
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

/** One cell of a list: a heading and the entries under it. */
export interface DaySection {
  bookDay: BookDay;
  entries: BookEntry[];
  /** Whether the section before holds this day's first entries. */
  continues: boolean;
}

// A cell is drawn whole, so a long day takes several.
const ENTRIES_PER_SECTION = 20;

function entriesByDay(entries: readonly BookEntry[]) {
  const byDay = new Map<Day, BookEntry[]>();
  for (const entry of entries) {
    const sameDay = byDay.get(entry.date) ?? [];
    sameDay.push(entry);
    byDay.set(entry.date, sameDay);
  }
  return byDay;
}

const toBookDay = (day: Day, entries: BookEntry[] = []): BookDay => ({
  day,
  entries,
  ...totalsOf(entries),
});

/** The days that have entries, in the entries' order. */
export const bookDays = (entries: readonly BookEntry[]): BookDay[] =>
  [...entriesByDay(entries)].map(([day, own]) => toBookDay(day, own));

/** A day without entries still has its heading. */
export function sectionsOf(bookDay: BookDay): DaySection[] {
  const length = Math.ceil(bookDay.entries.length / ENTRIES_PER_SECTION) || 1;
  return Array.from({length}, (_, at) => ({
    bookDay,
    entries: bookDay.entries.slice(
      at * ENTRIES_PER_SECTION,
      (at + 1) * ENTRIES_PER_SECTION,
    ),
    continues: at > 0,
  }));
}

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
      return isInPeriod(day, period) ? toBookDay(day, byDay.get(day)) : null;
    }),
  );
}

/** The totals of the kinds that the day has ordinary entries of. A purchase refunded that day leaves a real ¥0. */
export const dayTotals = ({entries, expenseYen, incomeYen}: BookDay) =>
  (
    [
      {kind: 'expense', yen: expenseYen},
      {kind: 'income', yen: incomeYen},
    ] as const
  ).filter(({kind}) =>
    entries.some(entry => entry.kind === kind && countsIn(entry, 'period')),
  );

/** The ways in which that day's entries are kept out of its totals. */
export const countingsApart = ({entries}: BookDay) =>
  (['special', 'excluded'] as const).filter(way =>
    entries.some(({counting}) => counting === way),
  );
