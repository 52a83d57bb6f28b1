import type {EntryContent} from '../api/entries';
import {bookedAmounts} from '../book/booked-amounts';
import {totalsOf, type Totals} from '../book/totals';
import {sumOf} from '../money';
import {foldForSearch} from './fold';
import {newestFirst} from './newest-first';

export type Searchable = EntryContent & {id: string};

interface Match<E> {
  entry: E;
  lineIds: string[];
  matchedYen: number;
}

/** Folding removes white space, so no word can match across this. */
export const FIELD_BREAK = '\n';

export const searchWords = (q: string): string[] =>
  q.split(/\s+/).map(foldForSearch).filter(Boolean);

export const foldedHeading = (
  entry: Pick<EntryContent, 'storeName' | 'memo'>,
): string =>
  foldForSearch(entry.storeName ?? '') +
  FIELD_BREAK +
  foldForSearch(entry.memo);

/**
 * A store's name finds the whole entry. Other words find the items that hold them, where the store or
 * the memo may supply all but one. A memo finds the whole entry only if no item is found.
 */
export function matchEntry<E extends Searchable>(
  entry: E,
  words: readonly string[],
): Match<E> | null {
  const store = foldForSearch(entry.storeName ?? '');
  const memo = foldForSearch(entry.memo);
  const wanted = words.filter(word => !store.includes(word));
  const missing = wanted.filter(word => !memo.includes(word));
  const found = entry.lines.flatMap(({id, role, name}, at) => {
    const folded = foldForSearch(name);
    const holds = (word: string) => folded.includes(word);
    return role === 'item' && wanted.some(holds) && missing.every(holds)
      ? {id, at}
      : [];
  });
  if (found.length === 0) {
    return missing.length === 0
      ? {entry, lineIds: [], matchedYen: entry.totalYen}
      : null;
  }
  const booked = bookedAmounts(entry.lines);
  return {
    entry,
    lineIds: found.map(({id}) => id),
    matchedYen: sumOf(found, ({at}) => booked[at] ?? 0),
  };
}

/** Every match, newest first, with the count and sums that the server gives. */
export function searchEntries<E extends Searchable>(
  entries: readonly E[],
  q: string,
): Totals & {matches: Match<E>[]; count: number} {
  const words = searchWords(q);
  const matches = (words.length === 0 ? [] : entries)
    .flatMap(entry => matchEntry(entry, words) ?? [])
    .sort((a, b) => newestFirst(a.entry, b.entry));
  const totals = totalsOf(
    matches.map(({entry: {kind, refund}, matchedYen}) => ({
      kind,
      refund,
      totalYen: matchedYen,
    })),
  );
  return {matches, count: matches.length, ...totals};
}
