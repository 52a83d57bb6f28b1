import {addDays, type Day} from '@tsumoreshi/core/dates';
import {
  areTwins,
  TWIN_DAYS,
  type TwinCandidate,
} from '@tsumoreshi/core/twins/are-twins';
import {twinsOfReceipt} from '@tsumoreshi/core/twins/receipt-twins';
import type {BookEntry} from '../models/book-entry';
import type {Draft} from '../models/draft';
import {useEntries} from './use-entries';
import {useRecentEntries} from './use-habits';
import {useToday} from './use-today';

const useEntriesNear = (date: Day) =>
  useEntries({from: addDays(date, -TWIN_DAYS), to: addDays(date, TWIN_DAYS)})
    .entries;

/** The book's other entries that are probably that purchase. */
export const useTwins = (
  entryId: string,
  purchase: TwinCandidate,
): BookEntry[] =>
  useEntriesNear(purchase.date).filter(
    entry => entry.id !== entryId && areTwins(purchase, entry),
  );

/** Also looks through the recent months, since the same photo may be there under a corrected date. */
export function useReceiptTwins(draft: Draft): BookEntry[] {
  const today = useToday();
  const near = useEntriesNear(draft.date ?? today);
  return [...new Set(twinsOfReceipt(draft, near.concat(useRecentEntries())))];
}
