import type {Category} from '../api/categories';
import type {EntryContent} from '../api/entries';
import type {SearchCriteria, SearchFigures} from '../api/search';
import {bookedParts, type BookedPart} from '../book/booked-parts';
import {sumOf} from '../money';
import {figuresOf} from './figures';
import {foldForSearch} from './fold';
import {newestFirst} from './newest-first';
import {searchRule, type SearchRule, type SearchWord} from './search-rule';

export type Searchable = EntryContent & {id: string};

export interface Match<E = Searchable> {
  entry: E;
  lineIds: string[];
  matchedYen: number;
}

/** Folding removes white space, so no word can match across this. */
export const FIELD_BREAK = '\n';

export const foldedHeading = (
  entry: Pick<EntryContent, 'storeName' | 'memo'>,
): string =>
  foldForSearch(entry.storeName ?? '') +
  FIELD_BREAK +
  foldForSearch(entry.memo);

const isWithin = <Value>(value: Value, least = value, most = value) =>
  value >= least && value <= most;

/** The filters that look at the entry as a whole. */
const passesFilters = (
  entry: Searchable,
  {from, to, payerId, payment}: SearchRule,
) =>
  isWithin(entry.date, from, to) &&
  (!payerId || payerId === entry.payerId) &&
  (!payment || payment === (entry.payment ?? 'none'));

/**
 * A store's name finds the whole entry. Other words find the items that hold them in their name or their
 * category's, where the store or the memo may supply all but one. A memo finds the whole entry only if no
 * item is found. With a category filter, "the whole entry" is what it has in that category.
 */
function matchedParts(
  entry: Searchable,
  {words, categoryId, knownIds, uncategorised}: SearchRule,
): Pick<BookedPart, 'line' | 'yen'>[] {
  const store = foldForSearch(entry.storeName ?? '');
  const memo = foldForSearch(entry.memo);
  const wanted = words.filter(({folded}) => !store.includes(folded));
  const missing = wanted.filter(({folded}) => !memo.includes(folded));
  const categoryOf = (part: BookedPart) =>
    knownIds.find(id => id === part.categoryId) ?? uncategorised[entry.kind];

  function holdsWords(part: BookedPart) {
    const name =
      part.line?.role === 'item' ? foldForSearch(part.line.name) : '';
    const holds = ({folded, categoryIds}: SearchWord) =>
      name.includes(folded) || categoryIds.includes(categoryOf(part));
    return wanted.some(holds) && missing.every(holds);
  }

  const parts = bookedParts(entry).filter(
    part => !categoryId || categoryOf(part) === categoryId,
  );
  const found = wanted.length > 0 ? parts.filter(holdsWords) : [];
  if (found.length > 0 || missing.length > 0) {
    return found;
  }
  return categoryId ? parts : [{line: null, yen: entry.totalYen}];
}

export function matchEntry<E extends Searchable>(
  entry: E,
  rule: SearchRule,
): Match<E> | null {
  const parts = passesFilters(entry, rule) ? matchedParts(entry, rule) : [];
  const matchedYen = sumOf(parts, ({yen}) => yen);
  return parts.length > 0 && isWithin(matchedYen, rule.minYen, rule.maxYen)
    ? {entry, lineIds: parts.flatMap(({line}) => line?.id ?? []), matchedYen}
    : null;
}

/** Every match, newest first, with the count and sums that the server gives. */
export function searchEntries<E extends Searchable>(
  entries: readonly E[],
  criteria: SearchCriteria,
  categories: readonly Category[],
): SearchFigures & {matches: Match<E>[]} {
  const rule = searchRule(criteria, categories);
  const matches = entries
    .flatMap(entry => matchEntry(entry, rule) ?? [])
    .sort((a, b) => newestFirst(a.entry, b.entry));
  return {matches, ...figuresOf(matches)};
}
