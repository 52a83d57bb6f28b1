import {ApiError, invalidField} from '../../api/api-error';
import type {Category} from '../../api/categories';
import type {Entry, EntryContent} from '../../api/entries';
import type {EntryMove} from '../../api/households';
import {categoryName, namesakeOf, uncategorisedOf} from '../categories';
import type {Membership} from './households';
import {withKnownPeople} from './known-people';

type Categories = readonly Category[];
type Choices = EntryMove['categoryIds'];

/** One of the member's two books. */
interface Side extends Membership {
  categories: Categories;
}

export const entryMoved = (): ApiError =>
  new ApiError('entry_moved', 'This entry is now in your other book');

export function checkIsOtherBook(bookId: string, {toBookId}: EntryMove): void {
  if (toBookId === bookId) {
    throw invalidField('toBookId', 'Must be your other book');
  }
}

function counterpartOf(category: Category, to: Categories, chosen: Choices) {
  const {id, kind, starterKey} = category;
  const ofKind = to.filter(other => other.kind === kind);
  return (
    ofKind.find(other => other.id === chosen?.[id]) ??
    ofKind.find(other => starterKey && other.starterKey === starterKey) ??
    namesakeOf(ofKind, {id, kind, name: categoryName(category, 'ja')}) ??
    namesakeOf(ofKind, {id, kind, name: categoryName(category, 'en')})
  );
}

/** The entry's categories for which the other book has none of the same starter key or name. */
export const unmatchedCategories = (
  entry: EntryContent,
  from: Categories,
  to: Categories,
  chosen?: Choices,
): Category[] =>
  from.filter(
    category =>
      [entry, ...entry.lines].some(one => one.categoryId === category.id) &&
      !counterpartOf(category, to, chosen),
  );

/** For each category's id, that of its counterpart in the other book, or else of Uncategorised there. */
export const counterpartIds = (
  from: Categories,
  to: Categories,
): Map<string, string> =>
  new Map(
    from.map(category => [
      category.id,
      (
        counterpartOf(category, to, undefined) ??
        uncategorisedOf(to, category.kind)
      ).id,
    ]),
  );

/** The entry with the other book's categories. One with no counterpart becomes Uncategorised. */
export function withCounterparts<Content extends EntryContent>(
  entry: Content,
  from: Categories,
  to: Categories,
  chosen?: Choices,
): Content {
  function counterpartId(id: string) {
    const category = from.find(one => one.id === id);
    const counterpart = category && counterpartOf(category, to, chosen);
    return (counterpart ?? uncategorisedOf(to, entry.kind)).id;
  }
  return {
    ...entry,
    categoryId: entry.categoryId && counterpartId(entry.categoryId),
    lines: entry.lines.map(line => ({
      ...line,
      categoryId: counterpartId(line.categoryId),
    })),
  };
}

/** What a move makes of an entry, if it is accepted. It keeps its version, so a waiting edit still applies. */
export function movedEntry(
  entry: Entry,
  from: Side,
  to: Side,
  chosen: Choices,
): Entry {
  if (from.people.length > 0 && entry.authorId !== from.memberId) {
    throw new ApiError('author_only', 'Only its author can move an entry');
  }
  const mapping = [entry, from.categories, to.categories, chosen] as const;
  if (unmatchedCategories(...mapping).length > 0) {
    throw new ApiError(
      'category_unmatched',
      'The other book lacks a category of this entry. Choose one for it in categoryIds',
    );
  }
  return {
    ...withKnownPeople(to, withCounterparts(...mapping)),
    recurringId: null,
  };
}
