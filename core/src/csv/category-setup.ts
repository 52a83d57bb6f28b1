import type {Category, CategoryChange} from '../api/categories';
import {changedCategory, isUncategorised, namesakeOf} from '../book/categories';
import {STARTER_CATEGORIES, STARTER_KEYS} from '../book/starter-categories';
import type {FileCategory} from './layout';

/** What gives a book the categories that an export lists. */
export interface CategorySetup {
  /** In their order. Each is made, also if no entry uses it. */
  listed: FileCategory[];
  /** To the book's starter categories, in an order in which no two ever share a name. */
  changes: {id: string; change: CategoryChange}[];
  /** The book's categories after those. */
  book: Category[];
}

const counterpartOf = (own: Category, listed: readonly FileCategory[]) =>
  listed.find(
    ({kind, starter, name}) =>
      kind === own.kind &&
      (own.starterKey ? starter === own.starterKey : name === own.name),
  );

/** A starter that the file's book had deleted is hidden, which loses nothing that this book has in it. */
function changeFor(own: Category, listed: readonly FileCategory[]) {
  const theirs = counterpartOf(own, listed);
  const {name = own.name, icon = own.icon} = theirs ?? {};
  const hidden = theirs?.listed?.hidden ?? !isUncategorised(own);
  const isRenamed = theirs?.listed?.renamed && name !== own.name;
  return {
    ...(isRenamed && {name}),
    ...(icon !== own.icon && {icon}),
    ...(hidden !== own.hidden && {hidden}),
  };
}

const isEmpty = (change: CategoryChange) => Object.keys(change).length === 0;

const isAsItStarted = ({starterKey, renamed, hidden, icon}: Category) =>
  starterKey &&
  !renamed &&
  !hidden &&
  icon === STARTER_CATEGORIES[starterKey].icon;

function isInFirstOrder(book: readonly Category[]): boolean {
  const starters = book.flatMap(({kind, sortOrder, starterKey}) =>
    starterKey
      ? {kind, sortOrder, first: STARTER_KEYS.indexOf(starterKey)}
      : [],
  );
  return starters.every(a =>
    starters.every(
      b => a.kind !== b.kind || a.first >= b.first || a.sortOrder < b.sortOrder,
    ),
  );
}

/** Null unless the file lists its categories, and taking them over undoes nothing that the member has set up. */
export function categorySetup(
  categories: readonly FileCategory[],
  before: readonly Category[],
): CategorySetup | null {
  const listed = categories
    .filter(category => category.listed)
    .sort((a, b) => (a.listed?.position ?? 0) - (b.listed?.position ?? 0));
  const isSafe = (own: Category) =>
    own.starterKey
      ? isAsItStarted(own) || isEmpty(changeFor(own, listed))
      : counterpartOf(own, listed);
  if (listed.length === 0 || !before.every(isSafe) || !isInFirstOrder(before)) {
    return null;
  }

  const book = [...before];
  const changes: CategorySetup['changes'] = [];
  // One round can free a name for the next. Two starters that swapped names keep their own.
  for (let done = -1; done < changes.length;) {
    done = changes.length;
    book.forEach((own, at) => {
      const {name, ...rest} = changeFor(own, listed);
      const isFree = name && !namesakeOf(book, {...own, name});
      const change = isFree ? {...rest, name} : rest;
      if (own.starterKey && !isEmpty(change)) {
        changes.push({id: own.id, change});
        book[at] = changedCategory(own, change);
      }
    });
  }
  return {listed, changes, book};
}
