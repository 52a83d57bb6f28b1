import {entryContentSchema, type EntryContent} from '../api/entries';
import {receiptDateFault} from '../book/receipt-date';
import type {Day} from '../dates';
import {isMismatch} from '../editing/printed-total';
import {receiptContent} from '../editing/receipt-content';
import type {ReceiptDraft} from '../receipt/draft';
import type {TwinCandidate} from '../twins/are-twins';
import {
  purchaseOf,
  twinsOfReceipt,
  type ScannedReceipt,
} from '../twins/receipt-twins';

/** Why a receipt of the pile is not registered unseen. */
export type Hold =
  | 'blank'
  | 'not_receipt'
  | 'join'
  | 'store'
  | 'date'
  | 'receipt_in_future'
  | 'receipt_too_old'
  | 'total'
  | 'mismatch'
  | 'incomplete'
  | 'twin_in_book'
  | 'twin_in_pile';

export interface SortedPile<Draft> {
  ready: {draft: Draft; content: EntryContent}[];
  /** By entry id, for the others. */
  holds: Map<string, Hold[]>;
}

export const isBlank = ({
  lines,
  date,
  printedTotalYen,
}: ReceiptDraft): boolean =>
  lines.length === 0 && date === null && printedTotalYen === null;

function doubtsOf(draft: ReceiptDraft, today: Day): Hold[] {
  if (isBlank(draft)) {
    return ['blank'];
  }
  const {date, storeName, printedTotalYen} = draft;
  const isTotalOpen = printedTotalYen === null || draft.totalDoubted;
  const doubts: (Hold | false | null | undefined)[] = [
    draft.mayNotBeReceipt && 'not_receipt',
    draft.joinDoubted && 'join',
    (draft.storeDoubt !== null || storeName.trim() === '') && 'store',
    date === null || draft.dateDoubt ? 'date' : receiptDateFault(date, today),
    isTotalOpen ? 'total' : isMismatch(draft) && 'mismatch',
  ];
  return doubts.flatMap(doubt => doubt || []);
}

/** Parts a pile into what one tap may register and what waits. Of two photos of one receipt, the first sound one is ready. */
export function sortPile<Draft extends ScannedReceipt>(
  drafts: readonly Draft[],
  book: readonly (TwinCandidate & {id: string})[],
  today: Day,
): SortedPile<Draft> {
  const sorted: SortedPile<Draft> = {ready: [], holds: new Map()};
  const earlier: TwinCandidate[] = [];
  const judged = drafts.map(draft => ({draft, holds: doubtsOf(draft, today)}));
  const soundFirst = [
    ...judged.filter(({holds}) => holds.length === 0),
    ...judged.filter(({holds}) => holds.length > 0),
  ];
  for (const {draft, holds} of soundFirst) {
    const content = receiptContent(draft, 'receipt');
    if (twinsOfReceipt(draft, book).length > 0) {
      holds.unshift('twin_in_book');
    } else if (twinsOfReceipt(draft, earlier).length > 0) {
      holds.unshift('twin_in_pile');
    }
    earlier.push(purchaseOf(draft));
    if (holds.length > 0) {
      sorted.holds.set(draft.entryId, holds);
    } else if (entryContentSchema.safeParse(content).success) {
      sorted.ready.push({draft, content});
    } else {
      sorted.holds.set(draft.entryId, ['incomplete']);
    }
  }
  return sorted;
}
