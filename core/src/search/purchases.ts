import type {Line} from '../api/lines';
import type {PriceQuery, Purchase} from '../api/search';
import {bookedAmounts} from '../book/booked-amounts';
import {isUnnamedItem} from '../book/unnamed-item';
import {foldForSearch} from './fold';
import {newestFirst} from './newest-first';
import type {Searchable} from './search-entries';

/** The folded name that an item is known by. Null if it was not read, since such items have nothing in common. */
export const itemKey = (name: string): string | null =>
  isUnnamedItem(name) ? null : foldForSearch(name);

export const hasPriceHistory = ({role, name, barcode}: Line): boolean =>
  role === 'item' && (barcode !== null || !isUnnamedItem(name));

/** Each time that an item was bought, newest first. */
export function purchasesOf(
  entries: readonly Searchable[],
  query: PriceQuery,
): Purchase[] {
  const name = itemKey(query.name);
  const isSameItem = (line: Line) =>
    line.role === 'item' &&
    (line.barcode === query.barcode || foldForSearch(line.name) === name);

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
