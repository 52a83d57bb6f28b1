import {
  invitationCodeSchema,
  joiningSchema,
} from '@tsumoreshi/core/api/households';
import {
  INVITATION_CODE_LENGTH,
  invitationCodeFrom,
} from '@tsumoreshi/core/book/invitation-code';
import {
  checkHasNoHousehold,
  checkNameIsFree,
  checkRoomForPerson,
  householdOf,
  invitationExpiry,
  invitationInvalid,
  previewOf,
} from '@tsumoreshi/core/book/writes/households';
import {parse as bytesOf, v4 as uuid} from 'uuid';
import {changeBook, type MemoryBook} from './book';
import {addPerson} from './household-calls';
import {readHousehold, type Calls} from './records';
import {checked} from './refusals';

export const invitationCalls: Calls<
  | 'createInvitation'
  | 'listInvitations'
  | 'revokeInvitation'
  | 'previewInvitation'
  | 'joinHousehold'
> = ({account, book, memberId}, shared) => {
  const {clock, households} = shared;
  const openIn = ({invitations}: MemoryBook) =>
    invitations.filter(({expiresAt}) => new Date(expiresAt) > clock.now());

  function bookInvitingBy(code: string): MemoryBook {
    checkHasNoHousehold(readHousehold(memberId, shared));
    const found = [...households.values()].find(one =>
      openIn(one).some(invitation => invitation.code === code),
    );
    if (!found) {
      throw invitationInvalid();
    }
    return found;
  }

  return {
    async createInvitation() {
      checkRoomForPerson(book);
      const invitation = {
        id: uuid(),
        inviterId: memberId,
        expiresAt: invitationExpiry(clock.now()).toISOString(),
        code: invitationCodeFrom(
          bytesOf(uuid()).slice(-INVITATION_CODE_LENGTH),
        ),
      };
      book.invitations.push(invitation);
      return invitation;
    },

    listInvitations: async () => openIn(book).map(({code, ...shown}) => shown),

    async revokeInvitation(id) {
      book.invitations = book.invitations.filter(one => one.id !== id);
    },

    previewInvitation: async code =>
      previewOf(bookInvitingBy(checked(invitationCodeSchema, {code}).code)),

    async joinHousehold(input) {
      const {code, name} = checked(joiningSchema, input);
      const current = readHousehold(memberId, shared);
      if (current && account.invitationCode === code) {
        return current;
      }
      const joined = bookInvitingBy(code);
      checkRoomForPerson(joined);
      checkNameIsFree({memberId, people: joined.people}, name);
      joined.invitations = joined.invitations.filter(one => one.code !== code);
      changeBook(account.book, () => addPerson(joined, clock, memberId, name));
      account.invitationCode = code;
      return householdOf(joined.settings.id, joined.people);
    },
  };
};
