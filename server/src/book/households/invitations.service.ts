import {createHash, randomBytes, randomUUID} from 'node:crypto';
import {Inject, Injectable} from '@nestjs/common';
import type {
  Household,
  Invitation,
  InvitationPreview,
  IssuedInvitation,
  Joining,
} from '@tsumoreshi/core/api/households';
import {
  INVITATION_CODE_LENGTH,
  invitationCodeFrom,
} from '@tsumoreshi/core/book/invitation-code';
import {
  checkHasNoHousehold,
  checkNameIsFree,
  checkRoomForPerson,
  founderOf,
  invitationExpiry,
  invitationInvalid,
  previewOf,
} from '@tsumoreshi/core/book/writes/households';
import type {Clock} from '@tsumoreshi/core/dates';
import {DataSource, LessThan, MoreThan, type EntityManager} from 'typeorm';
import {findMember} from '../../members/find-member';
import {CLOCK} from '../../platform/clock';
import {queueNotice} from '../../platform/mail/notice.jobs';
import type {BookAccess} from '../book-access';
import {changeBook, changeMemberAndBook, lockBookIfAny} from '../change-book';
import {addPerson} from './add-person';
import {InvitationEntity} from './invitation.entity';
import {PersonEntity} from './person.entity';
import {findHousehold, readHousehold, readPeople} from './read-people';

const hashOf = (code: string) =>
  createHash('sha256').update(code).digest('hex');

const invitationOf = (row: InvitationEntity): Invitation => ({
  id: row.id,
  inviterId: row.inviterId,
  expiresAt: row.expiresAt.toISOString(),
});

@Injectable()
export class InvitationsService {
  constructor(
    @Inject(CLOCK) private readonly clock: Clock,
    private readonly database: DataSource,
  ) {}

  create(access: BookAccess): Promise<IssuedInvitation> {
    return changeBook(this.database, access, async write => {
      const {manager, bookId} = write;
      checkRoomForPerson(write);
      const now = this.clock.now();
      const code = invitationCodeFrom(randomBytes(INVITATION_CODE_LENGTH));
      const row = {
        id: randomUUID(),
        bookId,
        inviterId: write.memberId,
        codeHash: hashOf(code),
        expiresAt: invitationExpiry(now),
      };
      await manager.delete(InvitationEntity, {
        bookId,
        expiresAt: LessThan(now),
      });
      await manager.insert(InvitationEntity, row);
      return {...invitationOf(row), code};
    });
  }

  async list({bookId}: BookAccess): Promise<Invitation[]> {
    const rows = await this.database.manager.find(InvitationEntity, {
      where: {bookId, expiresAt: MoreThan(this.clock.now())},
      order: {expiresAt: 'ASC'},
    });
    return rows.map(invitationOf);
  }

  revoke(access: BookAccess, id: string): Promise<void> {
    return changeBook(this.database, access, async ({manager, bookId}) => {
      await manager.delete(InvitationEntity, {id, bookId});
    });
  }

  preview(memberId: string, code: string): Promise<InvitationPreview> {
    return this.database.transaction('REPEATABLE READ', async manager => {
      const {bookId} = await this.findUsable(manager, memberId, hashOf(code));
      return previewOf({people: await readPeople(manager, bookId)});
    });
  }

  /** It is a write to the own book too, whose feed then tells the member's phones if a restore undoes it. */
  join(memberId: string, {code, name}: Joining): Promise<Household> {
    const codeHash = hashOf(code);
    const ownBook = {memberId, bookId: memberId};
    return changeMemberAndBook(this.database, ownBook, async ({manager}) => {
      const cameByIt = {memberId, codeHash, hasLeft: false};
      if (await manager.existsBy(PersonEntity, cameByIt)) {
        return findHousehold(manager, memberId);
      }
      const {id, bookId} = await this.findUsable(manager, memberId, codeHash);
      // Whoever holds the book's lock first gets the code, and the last place.
      const write = await lockBookIfAny(manager, bookId);
      const {affected} = await manager.delete(InvitationEntity, {id});
      if (!write || !affected) {
        throw invitationInvalid();
      }
      const people = await readPeople(manager, bookId);
      checkRoomForPerson({people});
      checkNameIsFree({memberId, people}, name);
      const joinedAt = this.clock.now();
      await addPerson(write, {memberId, name, joinedAt, codeHash});
      const founder = await findMember(manager, founderOf({people}).id);
      await queueNotice(manager, founder.email, {kind: 'person_joined', name});
      return findHousehold(manager, memberId);
    });
  }

  /** A member who cannot join is told so first, and learns nothing of the code. */
  private async findUsable(
    manager: EntityManager,
    memberId: string,
    codeHash: string,
  ) {
    checkHasNoHousehold(await readHousehold(manager, memberId));
    const invitation = await manager.findOneBy(InvitationEntity, {
      codeHash,
      expiresAt: MoreThan(this.clock.now()),
    });
    if (!invitation) {
      throw invitationInvalid();
    }
    return invitation;
  }
}
