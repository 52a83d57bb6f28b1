import type {EntryContent} from '../api/entries';
import type {Day} from '../dates';
import type {Period} from '../periods';
import {comparisonOf, entriesIn, type Comparison} from './comparison';
import {daysOfYear, periodsOfYear} from './spans';
import {summaryOf, type Summary} from './summary';

/** Its change is from the same period a year before. */
export interface YearPeriod extends Summary {
  period: Period;
  isEmpty: boolean;
}

export interface YearReport<Entry> extends Summary {
  days: Period;
  entries: Entry[];
  comparison: Comparison<Entry> | null;
  periods: YearPeriod[];
}

/** A year with its special entries. `known` holds its entries, and either all or none of the year before's. */
export function yearReport<Entry extends EntryContent>(
  known: readonly Entry[],
  year: number,
  monthStartDay: number,
  today: Day,
): YearReport<Entry> {
  const days = daysOfYear(year, monthStartDay);
  const entries = entriesIn(known, days);
  const comparison = comparisonOf(known, days, today, 'year');
  return {
    ...summaryOf(entries, comparison, 'year'),
    days,
    entries,
    comparison,
    periods: periodsOfYear(year, monthStartDay).map(period => {
      const own = entriesIn(entries, period);
      return {
        ...summaryOf(
          own,
          comparisonOf(known, period, today, 'period', 'year'),
          'year',
        ),
        period,
        isEmpty: own.length === 0,
      };
    }),
  };
}
