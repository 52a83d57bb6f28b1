import {
  displayNameSchema,
  newHouseholdSchema,
} from '@tsumoreshi/core/api/households';
import {
  checkHasNoHousehold,
  checkMayDelete,
  checkMayLeave,
  checkNameIsFree,
  householdOf,
  isLastPerson,
  personToRemove,
} from '@tsumoreshi/core/book/writes/households';
import type {Clock} from '@tsumoreshi/core/dates';
import {v4 as uuid} from 'uuid';
import {
  allOf,
  changeBook,
  changeBookOnce,
  newBook,
  putRecord,
  type MemoryBook,
} from './book';
import {moveContents} from './move-calls';
import {readHousehold, type Calls, type Shared} from './records';
import {checked, refuse} from './refusals';

export function addPerson(
  book: MemoryBook,
  clock: Clock,
  id: string,
  name: string,
): void {
  book.people = [
    ...book.people.filter(person => person.id !== id),
    {id, name, joinedAt: clock.now().toISOString(), hasLeft: false},
  ];
}

function markAsLeft(book: MemoryBook, id: string) {
  book.people = book.people.map(person =>
    person.id === id ? {...person, hasLeft: true} : person,
  );
  book.invitations = book.invitations.filter(({inviterId}) => inviterId !== id);
  allOf(book, 'recurring')
    .filter(({payerId}) => payerId === id)
    .forEach(({payerId, ...rule}) => putRecord(book, 'recurring', rule));
}

function takeNameAndPhotosOff(book: MemoryBook, memberId: string) {
  const unlessTheirs = (id?: string) => (id === memberId ? undefined : id);
  for (const entry of allOf(book, 'entry')) {
    const {authorId, payerId, receiptImageKey} = entry;
    const uploaderId = book.photos.get(receiptImageKey ?? '')?.memberId;
    if ([authorId, payerId, uploaderId].includes(memberId)) {
      putRecord(book, 'entry', {
        ...entry,
        authorId: unlessTheirs(authorId),
        payerId: unlessTheirs(payerId),
        ...(uploaderId === memberId && {
          receiptImageKey: null,
          imageHash: undefined,
        }),
      });
    }
  }
  [...book.photos.values()]
    .filter(photo => photo.memberId === memberId)
    .forEach(({key}) => book.photos.delete(key));
  book.people = book.people.filter(({id}) => id !== memberId);
}

/** What deleting an account does to every household that the member is or was in. */
export function forgetMember(memberId: string, {households}: Shared): void {
  for (const [id, book] of households) {
    if (isLastPerson({memberId, people: book.people})) {
      households.delete(id);
    } else if (book.people.some(person => person.id === memberId)) {
      changeBook(book, () => {
        markAsLeft(book, memberId);
        takeNameAndPhotosOff(book, memberId);
      });
    }
  }
}

export const householdCalls: Calls<
  | 'startHousehold'
  | 'changeDisplayName'
  | 'removePerson'
  | 'leaveHousehold'
  | 'deleteHousehold'
> = (caller, shared) => {
  const {account, book, memberId} = caller;
  const household = () => householdOf(book.settings.id, book.people);

  return {
    async startHousehold(input) {
      const start = checked(newHouseholdSchema, input);
      changeBookOnce(account.book, start.operationId, () => {
        checkHasNoHousehold(readHousehold(memberId, shared));
        const started = newBook(uuid());
        shared.households.set(started.settings.id, started);
        addPerson(started, shared.clock, memberId, start.name);
        account.invitationCode = undefined;
        if (start.withContents) {
          moveContents(account.book, started);
        }
      });
      return readHousehold(memberId, shared) ?? refuse('not_found');
    },

    async changeDisplayName(typed) {
      const {name} = checked(displayNameSchema, {name: typed});
      checkNameIsFree(caller, name);
      book.people = book.people.map(person =>
        person.id === memberId ? {...person, name} : person,
      );
      return household();
    },

    async removePerson(id, operationId) {
      changeBookOnce(book, operationId, () => {
        if (personToRemove(caller, id)) {
          markAsLeft(book, id);
          book.invitations = [];
        }
      });
      return household();
    },

    leaveHousehold: async operationId =>
      changeBookOnce(book, operationId, () => {
        checkMayLeave(caller);
        markAsLeft(book, memberId);
      }),

    async deleteHousehold() {
      checkMayDelete(caller);
      shared.households.delete(book.settings.id);
    },
  };
};
