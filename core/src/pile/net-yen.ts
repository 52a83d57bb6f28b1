import type {EntryContent} from '../api/entries';
import {sumOf} from '../money';

/** What receipts come to, less those that are returns. */
export const netYen = (
  receipts: readonly Pick<EntryContent, 'refund' | 'totalYen'>[],
): number =>
  sumOf(receipts, ({refund, totalYen}) => (refund ? -totalYen : totalYen));
