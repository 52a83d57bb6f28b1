import type {EntryContent} from '../api/entries';
import {mainCategoryId} from '../book/main-category';
import type {DraftLine} from '../receipt/draft';
import {statedPayment, type ReceiptFields} from './receipt-content';

/** What a receipt can take over, with each line's category by its id. */
const carriedOf = ({
  memo,
  payment,
  isPaymentGuessed,
  payerId,
  counting,
  lines,
}: ReceiptFields) => ({
  fields: {memo, payment, isPaymentGuessed, payerId, counting},
  categoryIds: Object.fromEntries(
    lines.map(line => [line.id, line.categoryId]),
  ),
});

type Carried = ReturnType<typeof carriedOf>;

export interface ReplacingReceipt extends ReceiptFields {
  /** The entry that the member chose to replace, and what that choice changed. */
  replacement?: {entryId: string; before: Carried; after: Carried};
}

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
  entry: EntryContent & {id: string},
  uncategorisedId: string,
): Partial<ReplacingReceipt> {
  const {lines, counting = 'ordinary'} = receipt;
  const categoryId = mainCategoryId(entry) ?? uncategorisedId;
  const payment = statedPayment(receipt) ?? entry.payment;
  const taken = {
    memo: joinedMemo(receipt.memo, entry.memo),
    ...(payment && {payment, isPaymentGuessed: false}),
    ...(entry.payerId && {payerId: receipt.payerId ?? entry.payerId}),
    counting: counting === 'ordinary' ? entry.counting : counting,
    lines:
      categoryId === uncategorisedId
        ? lines
        : recategorised(lines, categoryId, uncategorisedId),
  };
  return {
    ...taken,
    replacement: {
      entryId: entry.id,
      before: carriedOf(receipt),
      after: carriedOf({...receipt, ...taken}),
    },
  };
}

/** Undoes `takenOver`, and keeps whatever the member has changed since. */
export function givenBack(
  receipt: ReplacingReceipt,
): Partial<ReplacingReceipt> {
  if (!receipt.replacement) {
    return {};
  }
  const {before, after} = receipt.replacement;
  const undone = <Field extends keyof Carried['fields']>(field: Field) =>
    receipt[field] === after.fields[field]
      ? before.fields[field]
      : receipt[field];
  return {
    replacement: undefined,
    memo: undone('memo'),
    payment: undone('payment'),
    isPaymentGuessed:
      receipt.payment === after.fields.payment &&
      before.fields.isPaymentGuessed,
    payerId: undone('payerId'),
    counting: undone('counting'),
    lines: receipt.lines.map(line =>
      line.categoryId === after.categoryIds[line.id]
        ? {...line, categoryId: before.categoryIds[line.id] ?? line.categoryId}
        : line,
    ),
  };
}
