/** A calendar day, `YYYY-MM-DD`. These compare correctly as strings. */
export type Day = string;
/** A calendar month, `YYYY-MM`. */
export type MonthKey = string;

/** Decides what "today" is. Token lifetimes and retries use the real time instead. */
export interface Clock {
  now(): Date;
}

const DAY_MS = 86_400_000;
// Japan has no daylight saving time, so a fixed offset is exact.
const JAPAN_OFFSET_MS = 9 * 3_600_000;

const dayAt = (utcMs: number): Day =>
  new Date(utcMs).toISOString().slice(0, 10);

/** The day in Asia/Tokyo at that moment. */
export const dayInJapan = (moment: Date): Day =>
  dayAt(moment.getTime() + JAPAN_OFFSET_MS);

/** The time in Asia/Tokyo at that moment, `HH:mm`. */
export const timeInJapan = (moment: Date): string =>
  new Date(moment.getTime() + JAPAN_OFFSET_MS).toISOString().slice(11, 16);

export const addDays = (day: Day, days: number): Day =>
  dayAt(Date.parse(day) + days * DAY_MS);

export const daysBetween = (from: Day, to: Day): number =>
  (Date.parse(to) - Date.parse(from)) / DAY_MS;

export const dayOfMonth = (day: Day): number => Number(day.slice(8));

/** 0 is Sunday. */
export const weekdayOf = (day: Day): number => new Date(day).getUTCDay();

export const yearOf = (date: Day | MonthKey): number =>
  Number(date.slice(0, 4));

export const monthOf = (day: Day): MonthKey => day.slice(0, 7);

const firstMsOf = (month: MonthKey, monthsLater: number): number =>
  Date.UTC(Number(month.slice(0, 4)), Number(month.slice(5)) - 1 + monthsLater);

export const addMonths = (month: MonthKey, months: number): MonthKey =>
  monthOf(dayAt(firstMsOf(month, months)));

export const firstDayOf = (month: MonthKey): Day => `${month}-01`;

export const lastDayOf = (month: MonthKey): Day =>
  dayAt(firstMsOf(month, 1) - DAY_MS);

/** The day with those parts, or null if the calendar has none (30 February). */
export function dayFromParts(
  year: number,
  month: number,
  day: number,
): Day | null {
  const date = new Date(Date.UTC(year, month - 1, day));
  const exists =
    date.getUTCFullYear() === year &&
    date.getUTCMonth() === month - 1 &&
    date.getUTCDate() === day;
  return exists ? dayAt(date.getTime()) : null;
}
