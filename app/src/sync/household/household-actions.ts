import type {
  EntryMove,
  Joining,
  NewHousehold,
} from '@tsumoreshi/core/api/households';
import type {ErrorCode} from '@tsumoreshi/core/api/errors';
import {v4 as uuid} from 'uuid';
import {isRefusal} from '../../middleware/backend-errors';
import type {MemberApi} from '../../services/backend';
import type {Books} from '../books';

/** For a refusal that means that an earlier try got through. */
const ignoring = (code: ErrorCode) => (error: unknown) =>
  isRefusal(error, code) ? undefined : Promise.reject(error);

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
      await call(householdBook.api).catch(ignoring('book_not_found'));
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
        .catch(ignoring('entry_moved'));
      await books.refresh();
    },
  };
}
