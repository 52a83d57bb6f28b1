import {addDays, addMonths, lastDayOf, monthOf, type Day} from '../dates';
import {isInPeriod, type Period} from '../periods';

interface Dated {
  date: Day;
}

/** Like against like: the entries of the same days in two periods, or in two years. */
export interface Comparison<Entry> {
  span: Span;
  /** Whether both are cut short, since the later has not ended. */
  isRunning: boolean;
  /** The earlier of the two stretches of days. */
  days: Period;
  now: Entry[];
  before: Entry[];
}

/** `openingDays` is how far into the span the book may have been begun. */
const SPANS = {
  period: {months: 1, openingDays: 7},
  year: {months: 12, openingDays: 31},
};

type Span = keyof typeof SPANS;

/** Fewer than this say nothing about how a household spends. */
export const FEWEST_ENTRIES = 3;

export const entriesIn = <Entry extends Dated>(
  entries: readonly Entry[],
  days: Period,
): Entry[] => entries.filter(({date}) => isInPeriod(date, days));

/** Whether the book was kept from the start of those days. Entries from before them show that it was. */
export function wasKept(
  entries: readonly Dated[],
  days: Period,
  span: Span = 'period',
): boolean {
  const opened = addDays(days.from, SPANS[span].openingDays);
  return (
    entries.some(({date}) => date < opened) &&
    entriesIn(entries, days).length >= FEWEST_ENTRIES
  );
}

function monthsBefore(day: Day, months: number): Day {
  const month = addMonths(monthOf(day), -months);
  const [same, last] = [month + day.slice(7), lastDayOf(month)];
  return same < last ? same : last;
}

/**
 * Sets a period or a year against the one a `step` before it. While it is running, both are cut at today's
 * date. Null where that would mislead. `entries` must hold all of both, and may hold more.
 */
export function comparisonOf<Entry extends Dated>(
  entries: readonly Entry[],
  {from, to}: Period,
  today: Day,
  span: Span = 'period',
  step: Span = span,
): Comparison<Entry> | null {
  const {months} = SPANS[step];
  const whole = {
    from: monthsBefore(from, months),
    to: addDays(monthsBefore(addDays(to, 1), months), -1),
  };
  const isRunning = today < to;
  const days = isRunning ? {...whole, to: monthsBefore(today, months)} : whole;
  const now = entriesIn(entries, {from, to: isRunning ? today : to});
  return now.length > 0 && wasKept(entries, whole, span)
    ? {span, isRunning, days, now, before: entriesIn(entries, days)}
    : null;
}
