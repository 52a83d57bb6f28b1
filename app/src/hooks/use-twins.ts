import {addDays, type Day} from '@tsumoreshi/core/dates';
import {
  areTwins,
  TWIN_DAYS,
  type TwinCandidate,
} from '@tsumoreshi/core/twins/are-twins';
import {useEntries} from './use-entries';
import type {BookEntry} from '../models/book-entry';

/** The book's other entries that are probably that purchase, at any of the totals that it may have. */
export function useTwins(
  entryId: string,
  purchase: Omit<TwinCandidate, 'totalYen'>,
  totals: readonly number[],
): BookEntry[] {
  const near = (days: number): Day => addDays(purchase.date, days);
  return useEntries({
    from: near(-TWIN_DAYS),
    to: near(TWIN_DAYS),
  }).entries.filter(
    entry =>
      entry.id !== entryId &&
      totals.some(totalYen => areTwins({...purchase, totalYen}, entry)),
  );
}
