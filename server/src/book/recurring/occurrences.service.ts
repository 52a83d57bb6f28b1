import {Inject, Injectable} from '@nestjs/common';
import type {Recurring} from '@tsumoreshi/core/api/recurring';
import {dueOccurrences} from '@tsumoreshi/core/book/writes/recurring';
import {dayInJapan, type Clock} from '@tsumoreshi/core/dates';
import {DataSource, LessThanOrEqual} from 'typeorm';
import {CLOCK} from '../../platform/clock';
import {CronJob} from '../../platform/jobs/job.decorators';
import {queueJob} from '../../platform/jobs/queue-job';
import {lockBook, type BookWrite} from '../change-book';
import {takenEntryIds} from '../entries/entry-ids';
import {insertEntries, newEntryRow} from '../entries/write-entries';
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

  /** Makes the entries that a rule owes, and stores the rule as that leaves it. */
  async make(write: BookWrite, owing: Recurring): Promise<Recurring> {
    const {manager, revision} = write;
    const now = this.clock.now();
    const {rule, entries} = dueOccurrences(
      {...owing, revision},
      dayInJapan(now),
    );
    // After a restore, a phone may have sent some of them back already.
    const taken = await takenEntryIds(
      write,
      entries.map(({id}) => id),
    );
    await insertEntries(
      write,
      entries
        .filter(({id}) => !taken.includes(id))
        .map(entry => newEntryRow(write, now, entry)),
    );
    await manager.update(RecurringRule, {id: rule.id}, rule);
    return rule;
  }

  /** Called before a book is read, so that what is due shows without waiting for the schedule. */
  async catchUp(bookId: string): Promise<void> {
    const due = {...this.due(), bookId};
    if (await this.database.manager.existsBy(RecurringRule, due)) {
      await this.database.transaction(async manager => {
        const write = await lockBook(manager, bookId);
        for (const rule of await manager.findBy(RecurringRule, due)) {
          await this.make(write, rule);
        }
      });
    }
  }

  @CronJob(MAKE_OCCURRENCES, '0 * * * *')
  async catchUpEveryone(): Promise<void> {
    const rules = await this.database.manager.find(RecurringRule, {
      select: {id: true, bookId: true},
      where: this.due(),
      take: RULES_PER_JOB,
    });
    for (const bookId of new Set(rules.map(rule => rule.bookId))) {
      await this.catchUp(bookId);
    }
    if (rules.length === RULES_PER_JOB) {
      await queueJob(this.database.manager, MAKE_OCCURRENCES, {});
    }
  }

  private due() {
    return {nextDate: LessThanOrEqual(dayInJapan(this.clock.now()))};
  }
}
