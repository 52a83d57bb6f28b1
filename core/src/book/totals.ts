import type {EntryContent} from '../api/entries';
import type {Counting, Kind} from '../api/fields';
import {sumOf} from '../money';
import {bookedAmounts} from './booked-amounts';

type Counted = Pick<EntryContent, 'kind' | 'refund' | 'totalYen'> & {
  counting?: Counting;
};
type Categorised = Counted & Pick<EntryContent, 'categoryId' | 'lines'>;

export interface Totals {
  /** Net of refunds, so it can be below zero. */
  expenseYen: number;
  incomeYen: number;
}

/** Yen by category id. The null key is an entry that names no category. */
export type CategoryTotals = Map<string | null, number>;

/** Which entries a figure takes in. */
export type Scope = 'period' | 'special' | 'year' | 'all';

const COUNTED: Record<Scope, readonly Counting[]> = {
  period: ['ordinary'],
  special: ['special'],
  year: ['ordinary', 'special'],
  all: ['ordinary', 'special', 'excluded'],
};

export const countsIn = (
  {counting = 'ordinary'}: Pick<Counted, 'counting'>,
  scope: Scope,
): boolean => COUNTED[scope].includes(counting);

const signed = (entry: Counted, yen: number) => (entry.refund ? 0 - yen : yen);

export const totalOfKind = (
  entries: readonly Counted[],
  kind: Kind,
  scope: Scope = 'period',
): number =>
  sumOf(entries, entry =>
    entry.kind === kind && countsIn(entry, scope)
      ? signed(entry, entry.totalYen)
      : 0,
  );

export const totalsOf = (
  entries: readonly Counted[],
  scope: Scope = 'period',
): Totals => ({
  expenseYen: totalOfKind(entries, 'expense', scope),
  incomeYen: totalOfKind(entries, 'income', scope),
});

/** Comes from the lines where an entry has any, and always sums to `totalOfKind`. */
export function totalsByCategory(
  entries: readonly Categorised[],
  kind: Kind,
  scope: Scope = 'period',
): CategoryTotals {
  const totals: CategoryTotals = new Map();
  for (const entry of entries.filter(
    one => one.kind === kind && countsIn(one, scope),
  )) {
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
