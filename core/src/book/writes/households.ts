import {ApiError, invalidField, notFound} from '../../api/api-error';
import type {Household, InvitationPreview, Person} from '../../api/households';
import {LIMITS} from '../../limits';

/** A book's people, longest-standing first. A member's own book has none. */
interface Roll {
  people: Person[];
}

/** A member who may open a book, among that book's people. */
export interface Membership extends Roll {
  memberId: string;
}

export const currentPeople = ({people}: Roll): Person[] =>
  people.filter(({hasLeft}) => !hasLeft);

/** Whoever started it has stood longest, so succession needs no rule of its own. */
export function founderOf(roll: Roll): Person {
  const [founder] = currentPeople(roll);
  if (!founder) {
    throw notFound('household');
  }
  return founder;
}

export const householdOf = (id: string, people: Person[]): Household => ({
  id,
  founderId: founderOf({people}).id,
  people,
});

/** The one place that decides who may read and change a book. */
export const mayOpen = (bookId: string, membership: Membership): boolean =>
  bookId === membership.memberId ||
  currentPeople(membership).some(({id}) => id === membership.memberId);

/** Another's book is refused like one that does not exist. */
export function checkMayOpen(bookId: string, membership: Membership): void {
  if (!mayOpen(bookId, membership)) {
    throw new ApiError('book_not_found', 'There is no such book');
  }
}

export function checkHasNoHousehold(household: Household | null): void {
  if (household) {
    throw new ApiError(
      'already_in_household',
      'You can be in only one household. Leave this one first',
    );
  }
}

/** The one answer to a code that is used, expired, revoked or guessed. */
export const invitationInvalid = (): ApiError =>
  new ApiError(
    'invitation_invalid',
    'This code is not valid. Ask for a new invitation',
  );

export const invitationExpiry = (now: Date): Date =>
  new Date(now.getTime() + LIMITS.invitationHours * 3_600_000);

export function checkRoomForPerson(roll: Roll): void {
  if (roll.people.length === 0) {
    throw notFound('household');
  }
  if (currentPeople(roll).length >= LIMITS.householdPeople) {
    throw new ApiError(
      'household_full',
      `A household can have at most ${LIMITS.householdPeople} people`,
    );
  }
}

/** All that a code shows of a household before joining. */
export function previewOf(roll: Roll): InvitationPreview {
  checkRoomForPerson(roll);
  return {
    founderName: founderOf(roll).name,
    peopleCount: currentPeople(roll).length,
  };
}

export function checkNameIsFree(membership: Membership, name: string): void {
  const spelling = (text: string) => text.normalize('NFKC').toLowerCase();
  if (
    currentPeople(membership).some(
      other =>
        other.id !== membership.memberId &&
        spelling(other.name) === spelling(name),
    )
  ) {
    const message = 'Someone in this household already has that name';
    throw new ApiError('display_name_taken', message, [
      {path: 'name', message},
    ]);
  }
}

/** Undefined if that person is out already. */
export function personToRemove(
  membership: Membership,
  personId: string,
): Person | undefined {
  if (founderOf(membership).id !== membership.memberId) {
    throw new ApiError('founder_only', 'Only the founder can remove people');
  }
  if (personId === membership.memberId) {
    throw invalidField('id', 'Must be another person');
  }
  return currentPeople(membership).find(({id}) => id === personId);
}

export const isLastPerson = (membership: Membership): boolean =>
  founderOf(membership).id === membership.memberId &&
  currentPeople(membership).length === 1;

export function checkMayLeave(membership: Membership): void {
  if (isLastPerson(membership)) {
    throw new ApiError(
      'last_person',
      'The last person keeps the book, and can only delete it',
    );
  }
}

export function checkMayDelete(membership: Membership): void {
  if (!isLastPerson(membership)) {
    throw new ApiError(
      'others_remain',
      'A household can be deleted only by the last person in it',
    );
  }
}
