import {Injectable} from '@nestjs/common';
import type {Recurring, RecurringChange} from '@tsumoreshi/core/api/recurring';
import {LIMITS} from '@tsumoreshi/core/limits';
import {DataSource, type EntityManager} from 'typeorm';
import {changeBook} from '../book/change-book';
import {entryDeleted, notFound, refuseTakenId} from '../book/refusals';
import {CategoryEntity} from '../categories/category.entity';
import {fileUnder} from '../categories/filing';
import {ApiError} from '../common/api-error';
import {Tombstone} from '../entries/tombstone.entity';
import {OccurrencesService} from './occurrences.service';
import {RecurringRule} from './recurring-rule.entity';

async function addRule(
  manager: EntityManager,
  memberId: string,
  rule: Omit<Recurring, 'nextDate'>,
): Promise<void> {
  // A deleted rule that came back would make the entries of all its past months again.
  if (await manager.existsBy(Tombstone, {memberId, entryId: rule.id})) {
    throw entryDeleted();
  }
  if (
    (await manager.countBy(RecurringRule, {memberId})) >=
    LIMITS.recurringEntries
  ) {
    throw new ApiError(
      'too_many_recurring',
      `A book can have at most ${LIMITS.recurringEntries} recurring entries`,
    );
  }
  await manager.insert(RecurringRule, {...rule, memberId}).catch(refuseTakenId);
}

/** Each call first makes what was already due, so the book never depends on when the schedule last ran. */
@Injectable()
export class RecurringService {
  constructor(
    private readonly database: DataSource,
    private readonly occurrences: OccurrencesService,
  ) {}

  async list(memberId: string): Promise<Recurring[]> {
    await this.occurrences.catchUp(memberId);
    return this.database.manager.find(RecurringRule, {
      where: {memberId},
      order: {dayOfMonth: 'ASC', id: 'ASC'},
    });
  }

  async save(
    memberId: string,
    id: string,
    change: RecurringChange,
  ): Promise<Recurring> {
    await this.occurrences.catchUp(memberId);
    return changeBook(this.database, memberId, async manager => {
      const categories = await manager.findBy(CategoryEntity, {memberId});
      const rule = {
        ...change,
        id,
        categoryId: fileUnder(categories, change.kind, change.categoryId),
      };
      const {affected} = await manager.update(
        RecurringRule,
        {id, memberId},
        rule,
      );
      if (!affected) {
        await addRule(manager, memberId, rule);
      }
      return this.occurrences.make(manager, memberId, rule);
    });
  }

  async remove(memberId: string, id: string): Promise<void> {
    await this.occurrences.catchUp(memberId);
    await changeBook(this.database, memberId, async manager => {
      const {affected} = await manager.delete(RecurringRule, {id, memberId});
      if (!affected) {
        throw notFound('recurring entry');
      }
      await manager.insert(Tombstone, {memberId, entryId: id});
    });
  }
}
