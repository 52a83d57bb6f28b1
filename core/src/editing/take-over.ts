import type {EntryContent} from '../api/entries';
import {mainCategoryId} from '../book/main-category';
import type {DraftLine} from '../receipt/draft';
import type {ReceiptFields} from './receipt-content';

function joinedMemo(own: string, other: string): string {
  if (own.includes(other)) {
    return own;
  }
  return other.includes(own.trim()) ? other : `${other} / ${own}`;
}

/**
 * Where the reader found that category too, its finer split stays. Where it did not, as with sweets that were
 * a gift, the member knew better. A category that they gave an item in Review always stays.
 */
function recategorised(
  lines: readonly DraftLine[],
  categoryId: string,
  uncategorisedId: string,
): DraftLine[] {
  const items = lines.filter(({role}) => role === 'item');
  const isFound = items.some(item => item.categoryId === categoryId);
  const yields = (line: DraftLine) =>
    line.categoryId === uncategorisedId ||
    (!isFound && line.categoryId === line.filledIn?.categoryId);
  return lines.map(line =>
    line.role === 'item' && yields(line) ? {...line, categoryId} : line,
  );
}

/** What a receipt takes over from the entry that it replaces: all that the paper does not say. */
export function takenOver(
  receipt: ReceiptFields,
  entry: EntryContent,
  uncategorisedId: string,
): Pick<ReceiptFields, 'memo' | 'payment' | 'payerId' | 'counting' | 'lines'> {
  const {lines, counting = 'ordinary'} = receipt;
  const categoryId = mainCategoryId(entry) ?? uncategorisedId;
  return {
    memo: joinedMemo(receipt.memo, entry.memo),
    payment: receipt.payment ?? entry.payment,
    ...(entry.payerId && {payerId: receipt.payerId ?? entry.payerId}),
    counting: counting === 'ordinary' ? entry.counting : counting,
    lines:
      categoryId === uncategorisedId
        ? lines
        : recategorised(lines, categoryId, uncategorisedId),
  };
}
