import type {EntryContent} from '@tsumoreshi/core/api/entries';
import {bookedAmounts} from '@tsumoreshi/core/book/booked-amounts';
import {
  FIELD_BREAK,
  foldedHeading,
} from '@tsumoreshi/core/search/search-entries';
import {foldText} from '@tsumoreshi/core/text';

/**
 * All that a search needs, kept on the entry's own row so that it never reads the lines. Each line
 * has a field in `foldedItems`, empty unless it is an item, and an amount in `bookedYen`.
 */
export const searchColumns = (entry: EntryContent) => ({
  foldedHeading: foldedHeading(entry),
  foldedItems: entry.lines
    .map(line => (line.role === 'item' ? foldText(line.name) : ''))
    .join(FIELD_BREAK),
  bookedYen: bookedAmounts(entry.lines),
});
