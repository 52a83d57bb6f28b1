import type {EntryContent} from '../api/entries';
import {bookedAmounts} from './booked-amounts';

/** The category that takes most of an entry, however the entry is counted. */
export function mainCategoryId({
  categoryId,
  lines,
}: Pick<EntryContent, 'categoryId' | 'lines'>): string | null {
  const booked = bookedAmounts(lines);
  const totals = new Map<string, number>();
  lines.forEach(({categoryId: id}, at) => {
    if (booked[at]) {
      totals.set(id, (totals.get(id) ?? 0) + booked[at]);
    }
  });
  const [main] = [...totals].sort(([, a], [, b]) => Math.abs(b) - Math.abs(a));
  return main?.[0] ?? categoryId;
}
