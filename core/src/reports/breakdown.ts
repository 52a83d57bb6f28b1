import {sumOf} from '../money';
import type {Comparison} from './comparison';
import type {Group, Grouping} from './groupings';

export interface GroupFigure<Shown> {
  group: Shown;
  yen: number;
  /** Its part of the ring, from 0 to 1. */
  share: number;
  /** Null where there is nothing to compare with. */
  changeYen: number | null;
}

/** `own` is the grouping's order, which for categories is the member's. */
export type Order = 'own' | 'amount';

/** A group that refunds took to zero or below, or that had entries only before, is in the legend alone. */
export function breakdownOf<Shown extends Group, Entry>(
  entries: readonly Entry[],
  {groups, totals}: Grouping<Shown, Entry>,
  comparison: Comparison<Entry> | null,
  order: Order = 'own',
) {
  const whole = totals(entries);
  const now =
    comparison && comparison.now.length < entries.length
      ? totals(comparison.now)
      : whole;
  const before = comparison && totals(comparison.before);
  const ringYen = sumOf([...whole.values()], yen => Math.max(yen, 0));
  const legend = groups
    .filter(({id}) => whole.has(id) || before?.get(id))
    .map((group): GroupFigure<Shown> => {
      const yen = whole.get(group.id) ?? 0;
      return {
        group,
        yen,
        share: yen > 0 ? yen / ringYen : 0,
        changeYen:
          before && (now.get(group.id) ?? 0) - (before.get(group.id) ?? 0),
      };
    });
  if (order === 'amount') {
    legend.sort((a, b) => b.yen - a.yen);
  }
  return {
    legend,
    slices: legend.filter(({yen}) => yen > 0),
    totalYen: sumOf(legend, ({yen}) => yen),
  };
}
