import type {EntryContent} from '../api/entries';
import type {Counting, Payment} from '../api/fields';
import type {ReceiptDraft} from '../receipt/draft';
import {linesYen, reopenLines} from './lines';

/** What a member can change of a receipt, before or after it is registered. */
export type ReceiptFields = Pick<
  ReceiptDraft,
  'storeName' | 'date' | 'lines' | 'refund' | 'payment'
> & {
  memo: string;
  counting?: Counting;
  payerId?: string;
  /** True while the payment is only the shop's usual one, and false once the member has chosen. */
  isPaymentGuessed?: boolean;
};

/** How the paper or the member says it was paid. */
export const statedPayment = ({
  payment = null,
  isPaymentGuessed,
}: ReceiptFields): Payment | null => (isPaymentGuessed ? null : payment);

/** The shop's usual payment, unless the paper or the member has spoken. */
export const guessedPayment = (
  {payment, isPaymentGuessed = !payment}: Partial<ReceiptFields>,
  usual: Payment | null = null,
): Partial<ReceiptFields> =>
  isPaymentGuessed ? {payment: usual, isPaymentGuessed} : {};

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
    payerId,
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
  ...(payerId && {payerId}),
});
