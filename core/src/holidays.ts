import holidayJp from '@holiday-jp/holiday_jp';
import type {Language} from './book/starter-categories';
import {weekdayOf, type Day} from './dates';

const HOLIDAYS: Partial<Record<Day, {name: string; name_en: string}>> =
  holidayJp.holidays;

const NEW_YEAR_BREAK = ['12-31', '01-01', '01-02', '01-03'];
const WEEKEND = [0, 6];

/** Null unless it is a national holiday in Japan. */
export const holidayName = (day: Day, language: Language): string | null =>
  HOLIDAYS[day]?.[language === 'ja' ? 'name' : 'name_en'] ?? null;

/** A day on which banks are closed, weekends included. */
export const isBankHoliday = (day: Day): boolean =>
  day in HOLIDAYS ||
  WEEKEND.includes(weekdayOf(day)) ||
  NEW_YEAR_BREAK.includes(day.slice(5));
