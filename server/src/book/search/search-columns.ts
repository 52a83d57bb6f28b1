import type {EntryContent} from '@tsumoreshi/core/api/entries';
import {bookedAmounts} from '@tsumoreshi/core/book/booked-amounts';
import {bearsAmount} from '@tsumoreshi/core/book/booked-parts';
import {foldForSearch} from '@tsumoreshi/core/search/fold';
import {
  FIELD_BREAK,
  foldedHeading,
} from '@tsumoreshi/core/search/search-entries';

/**
 * All that a search needs, kept on the entry's own row so that it never reads the lines. Each line
 * has a name in `foldedItems`, empty unless it is an item, an amount in `bookedYen`, and a category in
 * `bookedCategories`, null if it has passed its amount on. `foldedText` rules most entries out before
 * those arrays are opened.
 */
export function searchColumns(entry: EntryContent) {
  const heading = foldedHeading(entry);
  const items = entry.lines.map(line =>
    line.role === 'item' ? foldForSearch(line.name) : '',
  );
  const bookedYen = bookedAmounts(entry.lines);
  return {
    foldedText: [heading, ...items].join(FIELD_BREAK),
    foldedHeading: heading,
    foldedItems: items,
    bookedYen,
    bookedCategories: entry.lines.map((line, at) =>
      bearsAmount(line, bookedYen[at]) ? line.categoryId : null,
    ),
  };
}
