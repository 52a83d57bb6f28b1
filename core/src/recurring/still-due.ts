import type {Recurring} from '../api/recurring';
import {sumOf} from '../money';
import type {Period} from '../periods';
import {areTwins, type TwinCandidate} from '../twins/are-twins';
import {occurrenceEntry} from './occurrence-entry';
import {occurrencesIn} from './occurrences';

type Booked = TwinCandidate & {id: string};

/**
 * The recurring expenses of a period that are not yet among its entries. That includes one whose day has
 * passed while the phone was offline, and leaves out one that the member has already entered.
 */
export function stillDueYen(
  rules: readonly Recurring[],
  period: Period,
  entries: readonly Booked[],
): number {
  const owed = rules
    .filter(({kind}) => kind === 'expense')
    .flatMap(rule =>
      occurrencesIn(rule, period)
        .filter(({month}) => !rule.madeMonths.includes(month))
        .map(occurrence => occurrenceEntry(rule, occurrence)),
    );
  const unclaimed = new Set(entries);
  return sumOf(owed, one => {
    const booked = [...unclaimed].find(
      entry =>
        entry.id === one.id || (!entry.recurringId && areTwins(one, entry)),
    );
    return booked && unclaimed.delete(booked) ? 0 : one.totalYen;
  });
}
