import type {Category} from '../api/categories';
import type {EntryContent} from '../api/entries';
import type {Kind} from '../api/fields';
import {totalOfKind, type Scope} from '../book/totals';
import {yenByCategory} from '../book/yen-by-category';
import type {Day} from '../dates';
import {sumOf} from '../money';
import type {Period} from '../periods';
import {entriesIn, wasKept} from './comparison';
import type {Categories} from './groupings';

export interface TrendBar {
  period: Period;
  yen: number;
  /** Apart from `yen`. */
  specialYen: number;
}

const trendOf = (
  entries: readonly EntryContent[],
  periods: readonly Period[],
  yenOf: (own: EntryContent[], scope: Scope) => number,
): TrendBar[] =>
  periods.map(period => {
    const own = entriesIn(entries, period);
    return {
      period,
      yen: yenOf(own, 'period'),
      specialYen: yenOf(own, 'special'),
    };
  });

export const kindTrend = (
  entries: readonly EntryContent[],
  periods: readonly Period[],
  kind: Kind,
): TrendBar[] =>
  trendOf(entries, periods, (own, scope) => totalOfKind(own, kind, scope));

export const categoryTrend = (
  entries: readonly EntryContent[],
  periods: readonly Period[],
  {id, kind}: Category,
  {categoryOf}: Categories<Category>,
): TrendBar[] =>
  trendOf(
    entries,
    periods,
    (own, scope) => yenByCategory(own, kind, categoryOf, scope).get(id) ?? 0,
  );

/** Of the periods that have ended and in which the book was kept. Null unless there are two. */
export function averageOf(
  bars: readonly TrendBar[],
  entries: readonly EntryContent[],
  today: Day,
): number | null {
  const whole = bars.filter(
    ({period}) => period.to < today && wasKept(entries, period),
  );
  return whole.length > 1
    ? Math.round(sumOf(whole, ({yen}) => yen) / whole.length)
    : null;
}
