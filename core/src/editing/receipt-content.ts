import type {EntryContent} from '../api/entries';
import type {Counting} from '../api/fields';
import type {ReceiptDraft} from '../receipt/draft';
import {foldText} from '../text';
import {linesYen, reopenLines} from './lines';

/** What a member can change of a receipt, before or after it is registered. */
export type ReceiptFields = Pick<
  ReceiptDraft,
  'storeName' | 'date' | 'lines' | 'refund' | 'payment'
> & {memo: string; counting?: Counting};

/** A saved receipt, ready for its form. */
export const receiptFieldsOf = (entry: EntryContent): ReceiptFields => ({
  ...entry,
  storeName: entry.storeName ?? '',
  lines: reopenLines(entry.lines),
});

/** Yet to be checked: a missing date or store is left empty for `entryContentSchema` to find. */
export const receiptContent = (
  {
    storeName,
    date,
    memo,
    lines,
    refund = false,
    payment = null,
    counting = 'ordinary',
  }: ReceiptFields,
  source: EntryContent['source'],
): EntryContent => ({
  kind: 'expense',
  source,
  date: date ?? '',
  storeName: source === 'manual' ? storeName.trim() || null : storeName,
  totalYen: linesYen(lines),
  categoryId: null,
  memo,
  refund,
  payment,
  counting,
  lines,
});

/** Whether the book already holds a purchase, or for a refund a refund, of that store, date and total. */
export function isAlreadyBooked(
  {storeName, date, totalYen, refund}: EntryContent,
  entries: readonly EntryContent[],
): boolean {
  const store = foldText(storeName ?? '');
  return entries.some(
    entry =>
      entry.kind === 'expense' &&
      entry.refund === refund &&
      entry.date === date &&
      entry.totalYen === totalYen &&
      foldText(entry.storeName ?? '') === store,
  );
}
