import type {EntryContent} from '../api/entries';
import {bookedAmounts} from '../book/booked-amounts';
import {totalsOf, type Totals} from '../book/totals';
import {sumOf} from '../money';
import {foldText} from '../text';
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
  q.split(/\s+/).map(foldText).filter(Boolean);

export const foldedHeading = (
  entry: Pick<EntryContent, 'storeName' | 'memo'>,
): string =>
  foldText(entry.storeName ?? '') + FIELD_BREAK + foldText(entry.memo);

/** The whole entry if its store and memo hold every word, else the items that hold the rest. */
export function matchEntry<E extends Searchable>(
  entry: E,
  words: readonly string[],
): Match<E> | null {
  const heading = foldedHeading(entry);
  const missing = words.filter(word => !heading.includes(word));
  if (missing.length === 0) {
    return {entry, lineIds: [], matchedYen: entry.totalYen};
  }
  const found = entry.lines.flatMap(({id, role, name}, at) => {
    const folded = foldText(name);
    return role === 'item' && missing.every(word => folded.includes(word))
      ? {id, at}
      : [];
  });
  if (found.length === 0) {
    return null;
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
