import type {Category} from '../api/categories';
import type {EntryContent} from '../api/entries';
import type {Scope} from '../book/totals';
import {yenByCategory} from '../book/yen-by-category';
import type {Day} from '../dates';
import {sumOf} from '../money';
import type {Period} from '../periods';
import {entriesIn, wasKept} from './comparison';
import type {Categories} from './groupings';

type Named = Pick<Category, 'id' | 'kind'>;

export interface EntryPart<Entry> {
  entry: Entry;
  /** Below zero for a refund. */
  yen: number;
  itemNames: string[];
}

/** The entries that have something in a category, however they count, each with that part of it. */
export const partsInCategory = <Entry extends EntryContent>(
  entries: readonly Entry[],
  {id, kind}: Named,
  {categoryOf}: Categories<Named>,
): EntryPart<Entry>[] =>
  entries.flatMap(entry => {
    const yen = yenByCategory([entry], kind, categoryOf, 'all').get(id);
    if (yen === undefined) {
      return [];
    }
    const items = entry.lines.filter(
      line =>
        line.role === 'item' && categoryOf(line.categoryId, kind).id === id,
    );
    return {entry, yen, itemNames: items.map(({name}) => name)};
  });

/** A category over several periods. The average is of those that have ended and were kept, if there are two. */
export function categoryTrend(
  entries: readonly EntryContent[],
  periods: readonly Period[],
  {id, kind}: Named,
  {categoryOf}: Categories<Named>,
  today: Day,
) {
  const figures = periods.map(period => {
    const own = entriesIn(entries, period);
    const yenIn = (scope: Scope) =>
      yenByCategory(own, kind, categoryOf, scope).get(id) ?? 0;
    return {period, yen: yenIn('period'), specialYen: yenIn('special')};
  });
  const whole = figures.filter(
    ({period}) => period.to < today && wasKept(entries, period),
  );
  return {
    periods: figures,
    totalYen: sumOf(figures, ({yen}) => yen),
    specialYen: sumOf(figures, ({specialYen}) => specialYen),
    averageYen:
      whole.length > 1
        ? Math.round(sumOf(whole, ({yen}) => yen) / whole.length)
        : null,
  };
}
