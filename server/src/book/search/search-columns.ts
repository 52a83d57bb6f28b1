import type {EntryContent} from '@tsumoreshi/core/api/entries';
import {bookedAmounts} from '@tsumoreshi/core/book/booked-amounts';
import {foldForSearch} from '@tsumoreshi/core/search/fold';
import {
  FIELD_BREAK,
  foldedHeading,
} from '@tsumoreshi/core/search/search-entries';

/**
 * All that a search needs, kept on the entry's own row so that it never reads the lines. Each line
 * has a name in `foldedItems`, empty unless it is an item, and an amount in `bookedYen`.
 * `foldedText` rules most entries out before those arrays are opened.
 */
export function searchColumns(entry: EntryContent) {
  const heading = foldedHeading(entry);
  const items = entry.lines.map(line =>
    line.role === 'item' ? foldForSearch(line.name) : '',
  );
  return {
    foldedText: [heading, ...items].join(FIELD_BREAK),
    foldedHeading: heading,
    foldedItems: items,
    bookedYen: bookedAmounts(entry.lines),
  };
}
