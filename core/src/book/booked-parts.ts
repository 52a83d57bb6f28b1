import type {EntryContent} from '../api/entries';
import type {Line} from '../api/lines';
import {bookedAmounts} from './booked-amounts';

export interface BookedPart {
  /** Null for an entry that has no lines. */
  line: Line | null;
  categoryId: string | null;
  /** After discounts and tax. */
  yen: number;
}

/** Other lines pass their amounts on to the items, if there are any. */
export const bearsAmount = ({role}: Line, bookedYen = 0): boolean =>
  role === 'item' || bookedYen !== 0;

/** What an entry puts into categories. The amounts sum to its total. */
export function bookedParts({
  lines,
  categoryId,
  totalYen,
}: Pick<EntryContent, 'lines' | 'categoryId' | 'totalYen'>): BookedPart[] {
  if (lines.length === 0) {
    return [{line: null, categoryId, yen: totalYen}];
  }
  const booked = bookedAmounts(lines);
  return lines
    .map((line, at) => ({
      line,
      categoryId: line.categoryId,
      yen: booked[at] ?? 0,
    }))
    .filter(({line, yen}) => bearsAmount(line, yen));
}
