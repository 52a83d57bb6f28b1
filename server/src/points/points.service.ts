import {Inject, Injectable} from '@nestjs/common';
import type {NewEntry} from '@tsumoreshi/core/api/entries';
import {day} from '@tsumoreshi/core/api/fields';
import type {
  AwardPage,
  PointOutcome,
  PointSummary,
} from '@tsumoreshi/core/api/points';
import {
  dayInJapan,
  monthOf,
  type Clock,
  type Day,
} from '@tsumoreshi/core/dates';
import {awardIdOf} from '@tsumoreshi/core/points/award-id';
import {settleReceipt} from '@tsumoreshi/core/points/earning';
import {progressOf} from '@tsumoreshi/core/points/progress';
import {
  DataSource,
  IsNull,
  type EntityManager,
  type FindOptionsWhere,
} from 'typeorm';
import {z} from 'zod';
import {findMember} from '../members/find-member';
import type {Member} from '../members/member.entity';
import {CLOCK} from '../platform/clock';
import {jointInsert} from '../platform/database/insert-rows';
import {cutPage, readCursor} from '../platform/database/pages';
import {queueJob} from '../platform/jobs/queue-job';
import {Award} from './award.entity';
import {CountedDay} from './counted-day.entity';
import {CREDIT_AWARD} from './credit.jobs';
import {MonthRules} from './month-rules.service';
import {claimReceipt, readStanding} from './standing';

const AWARDS_PER_PAGE = 50;

// A day has one registration award, and at most one bonus for each tier.
const TIER = 'coalesce(award.tier_days, 0)';
const awardKeySchema = z.tuple([day, z.string().regex(/^\d\d?$/)]);

const insertDayWithAwards = jointInsert(CountedDay, Award);

@Injectable()
export class PointsService {
  constructor(
    @Inject(CLOCK) private readonly clock: Clock,
    private readonly database: DataSource,
    private readonly rules: MonthRules,
  ) {}

  /** Belongs in the `changeMember` that stores the receipt. */
  async earn(
    manager: EntityManager,
    member: Member,
    receipt: NewEntry,
    today: Day,
  ): Promise<PointOutcome> {
    const {id: memberId, cardHash, cardReference} = member;
    const rules = await this.rules.of(monthOf(today), manager);
    const standing = await claimReceipt(manager, member, receipt, today);
    const {countsDay, ...outcome} = settleReceipt(rules, today, standing);
    if (!countsDay || cardHash === null || cardReference === null) {
      return {...outcome, awards: []};
    }
    const awards = outcome.awards.map(award => ({
      ...award,
      id: awardIdOf(cardHash, award),
      entryId: receipt.id,
    }));
    const earner = {memberId, cardHash, cardReference};
    await insertDayWithAwards(
      manager,
      [{memberId, cardHash, day: today}],
      awards.map(award => ({...award, ...earner, creditedAt: null})),
    );
    await queueJob(
      manager,
      CREDIT_AWARD,
      ...awards.map(({id}) => ({awardId: id})),
    );
    return {...outcome, awards};
  }

  /** Read from one snapshot, so that the days and the sums agree. */
  async summary(memberId: string): Promise<PointSummary> {
    const now = this.clock.now();
    const today = dayInJapan(now);
    const monthKey = monthOf(today);
    const rules = await this.rules.of(monthKey);
    return this.database.transaction('REPEATABLE READ', async manager => {
      const member = await findMember(manager, memberId);
      const {countedDays, paidTiers} = await readStanding(
        manager,
        member,
        today,
      );
      const sum = async (where: FindOptionsWhere<Award>) =>
        (await manager.sum(Award, 'points', {...where, memberId})) ?? 0;
      return {
        ...progressOf(rules, countedDays.length, paidTiers),
        userId: memberId,
        balance: await sum({}),
        monthKey,
        monthRegistrationPoints: await sum({monthKey, type: 'registration'}),
        monthBonusPoints: await sum({monthKey, type: 'bonus'}),
        countedDays: [...countedDays],
        rules,
        asOf: now.toISOString(),
      };
    });
  }

  /** Changes when the summary or the awards do: with the month, each day that is counted, and each credit. */
  async mark(manager: EntityManager, memberId: string): Promise<string> {
    const latest = await manager.findOne(CountedDay, {
      where: {memberId},
      order: {day: 'DESC'},
    });
    const uncredited = await manager.countBy(Award, {
      memberId,
      creditedAt: IsNull(),
    });
    const month = monthOf(dayInJapan(this.clock.now()));
    return [month, latest?.day, uncredited].join('/');
  }

  async listAwards(memberId: string, cursor?: string): Promise<AwardPage> {
    const query = this.database
      .createQueryBuilder(Award, 'award')
      .where({memberId})
      .orderBy({'award.awardDate': 'DESC', [TIER]: 'DESC'})
      .limit(AWARDS_PER_PAGE + 1);
    if (cursor) {
      query.andWhere(`(award.award_date, ${TIER}) < (:...key)`, {
        key: readCursor(cursor, awardKeySchema),
      });
    }
    const {rows, nextCursor} = cutPage(
      await query.getMany(),
      AWARDS_PER_PAGE,
      award => [award.awardDate, award.tierDays ?? 0],
    );
    const awards = rows.map(({creditedAt, ...award}) => ({
      ...award,
      credited: creditedAt !== null,
    }));
    return {awards, nextCursor};
  }
}
