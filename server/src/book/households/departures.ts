import {isLastPerson} from '@tsumoreshi/core/book/writes/households';
import {Any, type EntityManager} from 'typeorm';
import {ABSENT} from '../../platform/database/optional-column';
import {lockBookIfAny, type BookWrite} from '../change-book';
import {deleteBook} from '../delete-book';
import {EntryEntity} from '../entries/entry.entity';
import {removePhotos} from '../media/photo-removals';
import {RecurringRule} from '../recurring/recurring-rule.entity';
import {InvitationEntity} from './invitation.entity';
import {PersonEntity} from './person.entity';
import {readPeople} from './read-people';

/** Their entries stay, under their name. Their invitations lapse, and no rule is paid by them any more. */
export async function markAsLeft(
  {manager, bookId, revision}: BookWrite,
  memberId: string,
): Promise<void> {
  await manager.update(PersonEntity, {bookId, memberId}, {hasLeft: true});
  await manager.delete(InvitationEntity, {bookId, inviterId: memberId});
  await manager.update(
    RecurringRule,
    {bookId, payerId: memberId},
    {payerId: ABSENT, revision},
  );
}

async function takeNameAndPhotosOff(
  {manager, bookId, revision}: BookWrite,
  memberId: string,
) {
  const keys = await removePhotos(manager, {bookId, memberId});
  await manager.update(
    EntryEntity,
    {receiptImageKey: Any(keys)},
    {receiptImageKey: null, imageHash: ABSENT, revision},
  );
  for (const role of ['authorId', 'payerId'] as const) {
    await manager.update(
      EntryEntity,
      {bookId, [role]: memberId},
      {[role]: ABSENT, revision},
    );
  }
}

/** What deleting an account does to every household that the member is or was in. Call it under the member's lock. */
export async function forgetMember(
  manager: EntityManager,
  memberId: string,
): Promise<void> {
  // In one order for everyone, since two members can have been in the same two households.
  const places = await manager.find(PersonEntity, {
    where: {memberId},
    order: {bookId: 'ASC'},
  });
  for (const {bookId} of places) {
    const write = await lockBookIfAny(manager, bookId);
    if (!write) {
      continue;
    }
    if (isLastPerson({memberId, people: await readPeople(manager, bookId)})) {
      await deleteBook(manager, bookId);
    } else {
      await markAsLeft(write, memberId);
      await takeNameAndPhotosOff(write, memberId);
    }
  }
}
