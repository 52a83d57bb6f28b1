import type {EntryContent} from '../api/entries';
import type {ReceiptDraft} from '../receipt/draft';
import {foldText} from '../text';
import {linesYen} from './lines';

/** What a member can change of a receipt, before or after it is registered. */
export type ReceiptFields = Pick<
  ReceiptDraft,
  'storeName' | 'date' | 'lines'
> & {memo: string};

/** Yet to be checked: a missing date or store is left empty for `entryContentSchema` to find. */
export const receiptContent = (
  {storeName, date, memo, lines}: ReceiptFields,
  source: EntryContent['source'],
): EntryContent => ({
  kind: 'expense',
  source,
  date: date ?? '',
  storeName: source === 'manual' ? storeName.trim() || null : storeName,
  totalYen: linesYen(lines),
  categoryId: null,
  memo,
  refund: false,
  lines,
});

/** Whether the book already holds a purchase of that store, date and total. */
export function isAlreadyBooked(
  {storeName, date, lines}: ReceiptFields,
  entries: readonly EntryContent[],
): boolean {
  const store = foldText(storeName);
  const totalYen = linesYen(lines);
  return entries.some(
    entry =>
      entry.kind === 'expense' &&
      !entry.refund &&
      entry.date === date &&
      entry.totalYen === totalYen &&
      entry.storeName !== null &&
      foldText(entry.storeName) === store,
  );
}
