import {Injectable} from '@nestjs/common';
import {alreadyDeleted, notFound} from '@tsumoreshi/core/api/api-error';
import type {Repeatable} from '@tsumoreshi/core/api/fields';
import type {Recurring, RecurringChange} from '@tsumoreshi/core/api/recurring';
import {withCurrentPayer} from '@tsumoreshi/core/book/writes/known-people';
import {
  checkRoomForRule,
  savedRule,
} from '@tsumoreshi/core/book/writes/recurring';
import {DataSource} from 'typeorm';
import {refuseTakenId} from '../../platform/database/taken-id';
import type {BookAccess} from '../book-access';
import {knownCategories} from '../categories/read-categories';
import {changeBook, isNewOperation} from '../change-book';
import {deleteRecords, wasDeleted} from '../changes/tombstones';
import {EntryEntity} from '../entries/entry.entity';
import {OccurrencesService} from './occurrences.service';
import {RecurringRule} from './recurring-rule.entity';

/** Each call first makes what was already due, so the book never depends on when the schedule last ran. */
@Injectable()
export class RecurringService {
  constructor(
    private readonly database: DataSource,
    private readonly occurrences: OccurrencesService,
  ) {}

  async list({bookId}: BookAccess): Promise<Recurring[]> {
    await this.occurrences.catchUp(bookId);
    return this.database.manager.find(RecurringRule, {
      where: {bookId},
      order: {dayOfMonth: 'ASC', id: 'ASC'},
    });
  }

  async save(
    access: BookAccess,
    id: string,
    {operationId, ...change}: Repeatable<Partial<RecurringChange>>,
  ): Promise<Recurring> {
    await this.occurrences.catchUp(access.bookId);
    return changeBook(this.database, access, async write => {
      const {manager, bookId} = write;
      // A deleted rule that came back would make the entries of all its past months again.
      if (await wasDeleted(write, 'recurring', id)) {
        throw alreadyDeleted('recurring entry');
      }
      const current = await manager.findOneBy(RecurringRule, {id, bookId});
      if (!(await isNewOperation(write, operationId)) && current) {
        return current;
      }
      const rule = withCurrentPayer(
        write,
        savedRule(await knownCategories(write), current ?? {id}, change),
        current,
      );
      if (!current) {
        checkRoomForRule(await manager.countBy(RecurringRule, {bookId}));
        await manager
          .insert(RecurringRule, {...rule, bookId})
          .catch(refuseTakenId);
      }
      return this.occurrences.make(write, rule);
    });
  }

  async remove(access: BookAccess, id: string): Promise<void> {
    await this.occurrences.catchUp(access.bookId);
    await changeBook(this.database, access, async write => {
      const {manager, bookId, revision} = write;
      await manager.update(
        EntryEntity,
        {bookId, recurringId: id},
        {recurringId: null, revision},
      );
      if ((await deleteRecords(write, 'recurring', {id})) === 0) {
        throw notFound('recurring entry');
      }
    });
  }
}
