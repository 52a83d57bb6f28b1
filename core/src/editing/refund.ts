import {z} from 'zod';
import type {EntryContent} from '../api/entries';
import {day, memo, positiveYen, typedNumber} from '../api/fields';
import {lineYen, type Line} from '../api/lines';
import {bookedAmounts} from '../book/booked-amounts';
import {mainCategoryId} from '../book/main-category';
import {spreadYen} from '../money';
import {compareShops} from '../twins/compare-shops';

/** No more can come back than was paid. */
export const refundFormSchema = (paidYen: number) =>
  z.object({amount: typedNumber(positiveYen.max(paidYen)), date: day, memo});

type CheckedRefund = z.output<ReturnType<typeof refundFormSchema>>;

/** Gives each item its amount, and leaves out those that get nothing. */
const repriced = (lines: readonly Line[], amounts: readonly number[]): Line[] =>
  lines.flatMap((line, at) => {
    const yen = amounts[at] ?? 0;
    const quantity = yen === lineYen(line) ? line.quantity : 1;
    return line.role === 'item' && yen > 0
      ? {...line, quantity, unitPriceYen: yen / quantity}
      : [];
  });

/** A purchase's items at what was paid for each, after discounts and tax. */
export const returnableItems = ({lines}: EntryContent): Line[] =>
  repriced(lines, bookedAmounts(lines));

/**
 * A new entry for money that came back on a purchase. It is shared among the `returned` items, or among
 * all if none is named, so that it comes off the categories that the purchase went into.
 */
export function refundOf(
  purchase: EntryContent,
  {amount, ...typed}: CheckedRefund,
  returned: readonly Line[],
  newId: () => string,
): EntryContent {
  const items = returned.length > 0 ? returned : returnableItems(purchase);
  return {
    ...purchase,
    ...typed,
    source: 'manual',
    refund: true,
    totalYen: amount,
    lines: repriced(items, spreadYen(amount, items.map(lineYen))).map(line => ({
      ...line,
      id: newId(),
    })),
  };
}

/** What may have come back on a purchase already. No link says so, since a return receipt could have none. */
export const earlierRefunds = <Entry extends EntryContent>(
  purchase: EntryContent,
  entries: readonly Entry[],
): Entry[] =>
  entries.filter(
    entry =>
      entry.refund &&
      entry.date >= purchase.date &&
      entry.totalYen <= purchase.totalYen &&
      ((purchase.storeName ?? entry.storeName)
        ? compareShops(purchase.storeName, entry.storeName, false) === 'same'
        : mainCategoryId(entry) === mainCategoryId(purchase)),
  );
