import type {Entry} from '@tsumoreshi/core/api/entries';
import {tombstoneOf} from './book';
import {householdBookOf, type Caller, type Shared} from './records';
import {refuse} from './refusals';

/** Looks for an entry in the caller's book, and says why it is not there. */
export function entryFinder({account, book, memberId}: Caller, shared: Shared) {
  function checkNotMoved(id: string): void {
    const books = [account.book, householdBookOf(memberId, shared)];
    if (
      tombstoneOf(book, 'entry', id) &&
      books.some(other => other?.records.entry.has(id))
    ) {
      refuse('entry_moved');
    }
  }

  function findEntry(id: string): Entry {
    checkNotMoved(id);
    return (
      book.records.entry.get(id) ??
      refuse(tombstoneOf(book, 'entry', id) ? 'entry_deleted' : 'not_found')
    );
  }

  function checkIdIsFree(id: string): void {
    const everyBook = [
      ...[...shared.accounts.values()].map(other => other.book),
      ...shared.households.values(),
    ];
    if (everyBook.some(({records}) => records.entry.has(id))) {
      refuse('id_taken');
    }
  }

  return {checkIdIsFree, checkNotMoved, findEntry};
}
