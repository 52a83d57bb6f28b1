import {Inject, Injectable} from '@nestjs/common';
import {notFound} from '@tsumoreshi/core/api/api-error';
import type {Household, NewHousehold} from '@tsumoreshi/core/api/households';
import {
  checkHasNoHousehold,
  checkMayDelete,
  checkMayLeave,
  checkNameIsFree,
  personToRemove,
} from '@tsumoreshi/core/book/writes/households';
import type {Clock} from '@tsumoreshi/core/dates';
import {DataSource} from 'typeorm';
import {CLOCK} from '../../platform/clock';
import type {BookAccess} from '../book-access';
import {changeBook, changeMemberAndBook, isNewOperation} from '../change-book';
import {addStarterCategories, createBook} from '../create-book';
import {deleteBook} from '../delete-book';
import {addPerson} from './add-person';
import {markAsLeft} from './departures';
import {InvitationEntity} from './invitation.entity';
import {moveContents} from './move-contents';
import {PersonEntity} from './person.entity';
import {findHousehold, readHousehold} from './read-people';

@Injectable()
export class HouseholdsService {
  constructor(
    @Inject(CLOCK) private readonly clock: Clock,
    private readonly database: DataSource,
  ) {}

  start(
    memberId: string,
    {operationId, name, withContents}: NewHousehold,
  ): Promise<Household> {
    const access = {memberId, bookId: memberId};
    return changeMemberAndBook(this.database, access, async ownBook => {
      const {manager} = ownBook;
      if (await isNewOperation(ownBook, operationId)) {
        checkHasNoHousehold(await readHousehold(manager, memberId));
        const started = await createBook(manager);
        const joinedAt = this.clock.now();
        await addPerson(started, {memberId, name, joinedAt, codeHash: null});
        await (withContents
          ? moveContents(ownBook, started)
          : addStarterCategories(started));
      }
      return findHousehold(manager, memberId);
    });
  }

  rename(access: BookAccess, name: string): Promise<Household> {
    return changeBook(this.database, access, async write => {
      const {manager, bookId, memberId} = write;
      checkNameIsFree(write, name);
      const {affected} = await manager.update(
        PersonEntity,
        {bookId, memberId},
        {name},
      );
      if (!affected) {
        throw notFound('household');
      }
      return findHousehold(manager, memberId);
    });
  }

  remove(
    access: BookAccess,
    personId: string,
    operationId?: string,
  ): Promise<Household> {
    return changeBook(this.database, access, async write => {
      const {manager, bookId, memberId} = write;
      if (
        (await isNewOperation(write, operationId)) &&
        personToRemove(write, personId)
      ) {
        await markAsLeft(write, personId);
        // They may have been sent a code that is still good.
        await manager.delete(InvitationEntity, {bookId});
      }
      return findHousehold(manager, memberId);
    });
  }

  leave(access: BookAccess, operationId?: string): Promise<void> {
    return changeBook(this.database, access, async write => {
      if (await isNewOperation(write, operationId)) {
        checkMayLeave(write);
        await markAsLeft(write, write.memberId);
      }
    });
  }

  delete(access: BookAccess): Promise<void> {
    return changeBook(this.database, access, write => {
      checkMayDelete(write);
      return deleteBook(write.manager, write.bookId);
    });
  }
}
