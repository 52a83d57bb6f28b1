import type {EntryContent} from '../api/entries';
import type {Kind} from '../api/fields';
import {sumOf} from '../money';
import {bookedAmounts} from './booked-amounts';

type Counted = Pick<EntryContent, 'kind' | 'refund' | 'totalYen'>;
type Categorised = Counted & Pick<EntryContent, 'categoryId' | 'lines'>;

export interface Totals {
  /** Net of refunds, so it can be below zero. */
  expenseYen: number;
  incomeYen: number;
}

/** Yen by category id. The null key is an entry that names no category. */
export type CategoryTotals = Map<string | null, number>;

const signed = (entry: Counted, yen: number) => (entry.refund ? 0 - yen : yen);

export const totalOfKind = (entries: readonly Counted[], kind: Kind): number =>
  sumOf(entries, entry =>
    entry.kind === kind ? signed(entry, entry.totalYen) : 0,
  );

export const totalsOf = (entries: readonly Counted[]): Totals => ({
  expenseYen: totalOfKind(entries, 'expense'),
  incomeYen: totalOfKind(entries, 'income'),
});

/** Comes from the lines where an entry has any, and always sums to `totalOfKind`. */
export function totalsByCategory(
  entries: readonly Categorised[],
  kind: Kind,
): CategoryTotals {
  const totals: CategoryTotals = new Map();
  for (const entry of entries.filter(candidate => candidate.kind === kind)) {
    const add = (categoryId: string | null, yen: number) =>
      totals.set(
        categoryId,
        (totals.get(categoryId) ?? 0) + signed(entry, yen),
      );
    if (entry.lines.length === 0) {
      add(entry.categoryId, entry.totalYen);
    }
    const booked = bookedAmounts(entry.lines);
    entry.lines.forEach((line, at) => {
      if (booked[at]) {
        add(line.categoryId, booked[at]);
      }
    });
  }
  return totals;
}
