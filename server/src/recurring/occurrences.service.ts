import {randomUUID} from 'node:crypto';
import {Inject, Injectable} from '@nestjs/common';
import type {Recurring} from '@tsumoreshi/core/api/recurring';
import {dayInJapan, monthOf, type Clock} from '@tsumoreshi/core/dates';
import {occurrenceEntry} from '@tsumoreshi/core/recurring/occurrence-entry';
import {planOccurrences} from '@tsumoreshi/core/recurring/occurrences';
import {DataSource, LessThanOrEqual, type EntityManager} from 'typeorm';
import {changeBook} from '../book/change-book';
import {CLOCK} from '../common/clock';
import {insertEntries} from '../entries/insert-entries';
import {CronJob} from '../jobs/job.decorators';
import {queueJob} from '../jobs/queue-job';
import {Occurrence} from './occurrence.entity';
import {RecurringRule} from './recurring-rule.entity';

const MAKE_OCCURRENCES = 'make_occurrences';
// Rent and salary fall on the same few days for everyone. Short jobs let the process shut down meanwhile.
const RULES_PER_JOB = 200;

@Injectable()
export class OccurrencesService {
  constructor(
    @Inject(CLOCK) private readonly clock: Clock,
    private readonly database: DataSource,
  ) {}

  /** Makes the entries that a rule owes. Belongs in a `changeBook`. */
  async make(
    manager: EntityManager,
    memberId: string,
    rule: Omit<Recurring, 'nextDate'>,
  ): Promise<Recurring> {
    const now = this.clock.now();
    const recurringId = rule.id;
    const made = await manager.findBy(Occurrence, {recurringId});
    const {due, nextDate} = planOccurrences(
      rule,
      dayInJapan(now),
      new Set(made.map(({monthKey}) => monthKey)),
    );
    await manager.insert(
      Occurrence,
      due.map(date => ({recurringId, monthKey: monthOf(date)})),
    );
    await insertEntries(
      manager,
      memberId,
      now,
      due.map(date => ({
        ...occurrenceEntry(rule, date),
        id: randomUUID(),
        recurringId,
      })),
    );
    await manager.update(RecurringRule, {id: recurringId}, {nextDate});
    return {...rule, nextDate};
  }

  /** Called before a book is read, so that what is due shows without waiting for the schedule. */
  async catchUp(memberId: string): Promise<void> {
    const due = {...this.due(), memberId};
    if (await this.database.manager.existsBy(RecurringRule, due)) {
      await changeBook(this.database, memberId, async manager => {
        for (const rule of await manager.findBy(RecurringRule, due)) {
          await this.make(manager, memberId, rule);
        }
      });
    }
  }

  @CronJob(MAKE_OCCURRENCES, '0 * * * *')
  async catchUpEveryone(): Promise<void> {
    const rules = await this.database.manager.find(RecurringRule, {
      select: {id: true, memberId: true},
      where: this.due(),
      take: RULES_PER_JOB,
    });
    for (const memberId of new Set(rules.map(rule => rule.memberId))) {
      await this.catchUp(memberId);
    }
    if (rules.length === RULES_PER_JOB) {
      await queueJob(this.database.manager, MAKE_OCCURRENCES, {});
    }
  }

  private due() {
    return {nextDate: LessThanOrEqual(dayInJapan(this.clock.now()))};
  }
}
