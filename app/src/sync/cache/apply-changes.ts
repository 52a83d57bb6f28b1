import type {Book} from '@tsumoreshi/core/api/books';
import type {Entry} from '@tsumoreshi/core/api/entries';
import {monthOf, type MonthKey} from '@tsumoreshi/core/dates';
import {v4 as uuid} from 'uuid';
import type {MemberApi} from '../../services/backend';

export type FeedPage = Awaited<ReturnType<MemberApi['readChanges']>>;
export type ListName = 'categories' | 'budgets' | 'recurring' | 'imports';

interface Cached {
  /** Names the snapshot that the feed has been followed from. A month of another generation has missed changes. */
  generation: string | null;
  /** This version of the app could not read a record that belongs here. */
  incomplete: boolean;
}

/** All of a book but its entries and corrections, and its place in the feed. */
export interface BookRecords
  extends Cached, Pick<FeedPage, ListName | 'profile' | 'pointsMark'> {
  book: Book;
  household?: FeedPage['household'];
  lastWithdrawal?: FeedPage['lastWithdrawal'];
  /** Null until a snapshot has been taken. */
  cursor: string | null;
  /** By the server's clock, the latest edit of an entry that the feed has told. */
  latestEditAt: string;
  /** Lists that are empty only because they were never fetched. */
  unfetched?: ListName[];
}

export interface Month extends Cached {
  entries: Entry[];
}

/** Between two copies of a record, or a copy and a tombstone, the higher revision wins. */
export function latestCopies<Copy extends {id: string; revision: number}>(
  copies: readonly Copy[],
  tombstones: FeedPage['deleted'] = [],
): Copy[] {
  const byId = new Map<string, Copy>();
  const wins = ({id, revision}: {id: string; revision: number}) =>
    revision > (byId.get(id)?.revision ?? -1);
  copies.forEach(copy => wins(copy) && byId.set(copy.id, copy));
  tombstones.forEach(tombstone => wins(tombstone) && byId.delete(tombstone.id));
  return [...byId.values()];
}

const deletedOf = (page: FeedPage, kind: FeedPage['deleted'][number]['kind']) =>
  page.deleted.filter(tombstone => tombstone.kind === kind);

export const unreadableEntries = (page: FeedPage, month: MonthKey) =>
  page.unreadable.filter(
    ({kind, date}) => kind === 'entry' && (!date || monthOf(date) === month),
  );

/** With nothing held, the page is a snapshot. */
export function recordsAfter(page: FeedPage, held?: BookRecords): BookRecords {
  const book = page.book ?? held?.book;
  if (!book) {
    throw new Error('A snapshot has no book');
  }
  const {cursor, household, lastWithdrawal, pointsMark, profile} = page;
  return {
    book,
    cursor,
    household,
    lastWithdrawal,
    pointsMark,
    profile,
    generation: held?.generation ?? uuid(),
    incomplete:
      held?.incomplete || page.unreadable.some(({kind}) => kind !== 'entry'),
    latestEditAt: latestEditOf(page.entries, held?.latestEditAt),
    categories: latestCopies(
      [...(held?.categories ?? []), ...page.categories],
      deletedOf(page, 'category'),
    ),
    budgets: latestCopies(
      [...(held?.budgets ?? []), ...page.budgets],
      deletedOf(page, 'budget'),
    ),
    recurring: latestCopies(
      [...(held?.recurring ?? []), ...page.recurring],
      deletedOf(page, 'recurring'),
    ),
    imports: latestCopies(
      [...(held?.imports ?? []), ...page.imports],
      deletedOf(page, 'import'),
    ),
  };
}

export const latestEditOf = (entries: Entry[], since = ''): string =>
  entries.reduce(
    (latest, {updatedAt}) => (updatedAt > latest ? updatedAt : latest),
    since,
  );

export const monthAfter = (
  page: FeedPage,
  month: MonthKey,
  held: Month,
): Month => ({
  generation: held.generation,
  incomplete: held.incomplete || unreadableEntries(page, month).length > 0,
  entries: latestCopies(
    [...held.entries, ...page.entries],
    deletedOf(page, 'entry'),
  ).filter(({date}) => monthOf(date) === month),
});
