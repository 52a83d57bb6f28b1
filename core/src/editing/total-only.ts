import {UNNAMED_ITEM} from '../book/unnamed-item';
import type {ReceiptDraft} from '../receipt/draft';
import {newLine} from './lines';

/** One line for the whole receipt. It has no name of its own, which keeps it out of the price history. */
export const totalOnly = (
  yen: number,
  categoryId: string,
  lineId: string,
): Partial<ReceiptDraft> => ({
  lines: [
    {...newLine(lineId, categoryId), name: UNNAMED_ITEM, unitPriceYen: yen},
  ],
  printedTotalYen: yen,
  totalDoubted: false,
  otherTotal: null,
});
