import {dequal} from 'dequal/lite';
import type {Category} from '../api/categories';
import type {EntryContent} from '../api/entries';
import type {Match, Searchable} from './search-entries';

type Filing = Pick<EntryContent, 'categoryId' | 'lines'>;

function refiled({entry, lineIds}: Match, categoryId: string): Filing {
  const isMatched = (id: string) =>
    lineIds.length === 0 || lineIds.includes(id);
  // A manual entry's line for the rest has the entry's id, and is made again in the entry's category at each save.
  const hasOwnCategory = entry.lines.length === 0 || entry.categoryId !== null;
  return {
    categoryId:
      hasOwnCategory && isMatched(entry.id) ? categoryId : entry.categoryId,
    lines: entry.lines.map(line =>
      isMatched(line.parentLineId ?? line.id) ? {...line, categoryId} : line,
    ),
  };
}

/**
 * The edits that move what matched into a category: only the matched lines, with their own discounts.
 * Entries of the other kind, and those that are there already, need none.
 */
export const recategorise = <E extends Searchable>(
  matches: readonly Match<E>[],
  {id, kind}: Pick<Category, 'id' | 'kind'>,
): {before: E; after: E}[] =>
  matches
    .filter(({entry}) => entry.kind === kind)
    .map(match => ({
      before: match.entry,
      after: {...match.entry, ...refiled(match, id)},
    }))
    .filter(({before, after}) => !dequal(before, after));
