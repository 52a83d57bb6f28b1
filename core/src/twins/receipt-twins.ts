import {printedReadings} from '../editing/printed-total';
import {receiptContent, statedPayment} from '../editing/receipt-content';
import type {ReplacingReceipt} from '../editing/take-over';
import type {ReceiptDraft} from '../receipt/draft';
import {areTwins, isSamePhoto, type TwinCandidate} from './are-twins';

/** A receipt that has been read and not yet registered. */
export interface ScannedReceipt extends ReceiptDraft, ReplacingReceipt {
  entryId: string;
  /** A draft of 1.0.0 has none. */
  imageHash?: string;
}

/** What is known of a receipt's purchase. */
export const purchaseOf = (receipt: ScannedReceipt): TwinCandidate => ({
  ...receiptContent(receipt, 'receipt'),
  payment: statedPayment(receipt),
  imageHash: receipt.imageHash,
});

/** The records that a receipt probably is, at any total that it may have, and the one that it was chosen to replace. */
export function twinsOfReceipt<Other extends TwinCandidate & {id?: string}>(
  receipt: ScannedReceipt,
  others: readonly Other[],
): Other[] {
  const {date, entryId, replacement} = receipt;
  const purchase = purchaseOf(receipt);
  const readings = [
    ...new Set([purchase.totalYen, ...printedReadings(receipt)]),
  ].map(totalYen => ({...purchase, totalYen}));
  const isTwin = (other: Other) =>
    date === null
      ? isSamePhoto(purchase, other)
      : readings.some(reading => areTwins(reading, other));
  return others.filter(
    other =>
      (replacement && other.id === replacement.entryId) ||
      (other.id !== entryId && isTwin(other)),
  );
}
