import type {EntryContent} from '../api/entries';
import {countsIn} from '../book/totals';
import type {Day} from '../dates';
import type {Period} from '../periods';
import {breakdownOf} from './breakdown';
import {comparisonOf, entriesIn, FEWEST_ENTRIES} from './comparison';
import {byCategory, type Categories} from './groupings';
import {priceRises} from './price-rises';
import {summaryOf} from './summary';

/** How many periods before its own a recap reads. */
export const EARLIER_PERIODS = 3;

const MOST_CHANGES = 3;
const MOST_RISES = 5;

/** `entries` are the period's own. */
export const hasRecap = (
  entries: readonly EntryContent[],
  period: Period,
  today: Day,
): boolean =>
  period.to < today &&
  entries.filter(entry => countsIn(entry, 'period')).length >= FEWEST_ENTRIES;

/** `known` holds the period's entries, and either all or none of the earlier periods'. */
export function recapOf<Category extends {id: string}>(
  known: readonly EntryContent[],
  period: Period,
  book: Categories<Category>,
  today: Day,
) {
  const entries = entriesIn(known, period);
  const comparison = comparisonOf(known, period, today);
  const {legend: categories} = breakdownOf(
    entries,
    byCategory(book, 'expense', 'period'),
    comparison,
  );
  return {
    ...summaryOf(entries, comparison, 'period'),
    comparison,
    categories,
    changedMost: categories
      .flatMap(({changeYen, ...figure}) =>
        changeYen ? {...figure, changeYen} : [],
      )
      .sort((a, b) => Math.abs(b.changeYen) - Math.abs(a.changeYen))
      .slice(0, MOST_CHANGES),
    rises: priceRises(known, period).slice(0, MOST_RISES),
  };
}
