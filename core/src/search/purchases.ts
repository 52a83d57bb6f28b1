import type {Line} from '../api/lines';
import type {PriceQuery, Purchase} from '../api/search';
import {bookedAmounts} from '../book/booked-amounts';
import {foldText} from '../text';
import {newestFirst} from './newest-first';
import type {Searchable} from './search-entries';

/** Each time that an item was bought, newest first. */
export function purchasesOf(
  entries: readonly Searchable[],
  query: PriceQuery,
): Purchase[] {
  const name = foldText(query.name);
  const isSameItem = (line: Line) =>
    line.role === 'item' &&
    (line.barcode === query.barcode || foldText(line.name) === name);

  return entries
    .filter(
      entry =>
        entry.kind === 'expense' &&
        !entry.refund &&
        entry.lines.some(isSameItem),
    )
    .sort(newestFirst)
    .flatMap(entry => {
      const booked = bookedAmounts(entry.lines);
      return entry.lines.flatMap((line, at) =>
        isSameItem(line)
          ? {
              entryId: entry.id,
              lineId: line.id,
              date: entry.date,
              storeName: entry.storeName,
              quantity: line.quantity,
              unitPriceYen: line.unitPriceYen,
              paidYen: booked[at] ?? 0,
            }
          : [],
      );
    });
}
