import type {Kind} from '@tsumoreshi/core/api/fields';
import {sumOf} from '@tsumoreshi/core/money';
import type {ShownCategory, useBook} from '../../../context/book.context';
import type {BookEntry} from '../../../models/book-entry';
import {yenByCategory} from '../../../utils/yen-by-category';

type Categories = Pick<ReturnType<typeof useBook>, 'categories' | 'categoryOf'>;

export interface CategoryFigure {
  category: ShownCategory;
  yen: number;
  /** Its part of the ring, from 0 to 1. */
  share: number;
}

/** In the member's order. A category that refunds took to zero or below is in the legend alone. */
export function categoryRing(
  entries: readonly BookEntry[],
  kind: Kind,
  {categories, categoryOf}: Categories,
): {legend: CategoryFigure[]; slices: CategoryFigure[]; totalYen: number} {
  const byId = yenByCategory(entries, kind, categoryOf);
  const ringYen = sumOf([...byId.values()], yen => Math.max(yen, 0));
  const legend = categories.flatMap(category => {
    const yen = byId.get(category.id);
    return yen === undefined
      ? []
      : {category, yen, share: yen > 0 ? yen / ringYen : 0};
  });
  return {
    legend,
    slices: legend.filter(({yen}) => yen > 0),
    totalYen: sumOf(legend, ({yen}) => yen),
  };
}

/** The slice in that direction from the ring's centre. Slices run clockwise from the top. */
export function sliceToward(
  slices: readonly CategoryFigure[],
  right: number,
  down: number,
): CategoryFigure | undefined {
  const turn = (Math.atan2(right, -down) / (2 * Math.PI) + 1) % 1;
  let end = 0;
  return slices.find(({share}) => turn < (end += share));
}

export interface EntryPart {
  entry: BookEntry;
  /** Below zero for a refund. */
  yen: number;
  itemNames: string[];
}

/** The entries that count toward a category, each with the part of it that does. */
export const partsInCategory = (
  entries: readonly BookEntry[],
  {id, kind}: ShownCategory,
  {categoryOf}: Categories,
): EntryPart[] =>
  entries.flatMap(entry => {
    const yen = yenByCategory([entry], kind, categoryOf).get(id);
    if (yen === undefined) {
      return [];
    }
    const items = entry.lines.filter(
      line =>
        line.role === 'item' && categoryOf(line.categoryId, kind).id === id,
    );
    return {entry, yen, itemNames: items.map(({name}) => name)};
  });
