import type {
  EntryMove,
  Joining,
  NewHousehold,
} from '@tsumoreshi/core/api/households';
import {v4 as uuid} from 'uuid';
import {nullIf} from '../../middleware/backend-errors';
import type {MemberApi} from '../../services/backend';
import type {Books} from '../books';

/** What a member can do about a household. Each needs a connection, is safe to repeat, and resolves once the phone shows it. */
export function createHouseholdActions(books: Books, memberId: string) {
  async function enter(call: (api: MemberApi) => Promise<unknown>) {
    await call(books.own.api);
    await books.refresh();
    const {householdBook} = books.get();
    if (householdBook) {
      books.dismissEnding();
      await books.show(householdBook);
      void householdBook.prefetch();
    }
  }

  async function change(call: (api: MemberApi) => Promise<unknown>) {
    const {householdBook} = books.get();
    if (householdBook) {
      await call(householdBook.api).catch(nullIf('book_not_found'));
      await books.refresh();
    }
  }

  return {
    start: (start: NewHousehold) => enter(api => api.startHousehold(start)),
    join: (joining: Joining) => enter(api => api.joinHousehold(joining)),
    rename: (name: string) => change(api => api.changeDisplayName(name)),
    remove: (id: string) => change(api => api.removePerson(id, uuid())),
    leave: () => change(api => api.leaveHousehold(uuid())),
    delete: () => change(api => api.deleteHousehold()),

    /** From the book on show to the other. */
    async moveEntry(id: string, categoryIds?: EntryMove['categoryIds']) {
      const {book, household} = books.get();
      const toBookId =
        household && book === books.own ? household.id : memberId;
      await book.api
        .moveEntry(id, {operationId: uuid(), toBookId, categoryIds})
        .catch(nullIf('entry_moved'));
      await books.refresh();
    },
  };
}
