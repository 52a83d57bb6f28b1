import {randomUUID} from 'node:crypto';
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
import {
  fingerprintOf,
  settleReceipt,
  type Standing,
} from '@tsumoreshi/core/points/earning';
import {progressOf} from '@tsumoreshi/core/points/progress';
import {DataSource, type EntityManager, type FindOptionsWhere} from 'typeorm';
import {z} from 'zod';
import type {BookOwner} from '../book/change-book';
import {cutPage, readCursor} from '../book/pages';
import {CLOCK} from '../common/clock';
import {Member} from '../profile/member.entity';
import {SETTINGS, type Settings} from '../settings/settings';
import {Award} from './award.entity';
import {CREDIT_AWARD} from './credit.jobs';
import {READ_STANDING, RECORD_DAY} from './earning.sql';

const AWARDS_PER_PAGE = 50;

// A day has one registration award, and at most one bonus for each tier.
const TIER = 'coalesce(award.tier_days, 0)';
const awardKeySchema = z.tuple([day, z.string().regex(/^\d\d?$/)]);

async function standingOf(
  manager: EntityManager,
  {id, cardHash}: BookOwner,
  today: Day,
  receipt?: NewEntry,
): Promise<Standing> {
  const hasCard = cardHash !== null;
  const fingerprint = hasCard && receipt ? fingerprintOf(receipt) : null;
  const [onRecord] = await manager.query<[Omit<Standing, 'hasCard'>]>(
    READ_STANDING,
    [id, cardHash, today, monthOf(today), fingerprint],
  );
  return {...onRecord, hasCard};
}

@Injectable()
export class PointsService {
  constructor(
    @Inject(SETTINGS) private readonly settings: Settings,
    @Inject(CLOCK) private readonly clock: Clock,
    private readonly database: DataSource,
  ) {}

  /** Belongs in the `changeBook` that stores the receipt. */
  async earn(
    manager: EntityManager,
    owner: BookOwner,
    receipt: NewEntry,
    today: Day,
  ): Promise<PointOutcome> {
    const standing = await standingOf(manager, owner, today, receipt);
    const {countsDay, ...outcome} = settleReceipt(
      this.settings.pointRules,
      today,
      standing,
    );
    const awards = outcome.awards.map(award => ({
      ...award,
      id: randomUUID(),
      entryId: receipt.id,
    }));
    if (countsDay) {
      await manager.query(RECORD_DAY, [
        owner.id,
        owner.cardHash,
        today,
        owner.cardReference,
        JSON.stringify(awards),
        CREDIT_AWARD,
      ]);
    }
    return {...outcome, awards};
  }

  /** Read from one snapshot, so that the days and the sums agree. */
  summary(memberId: string): Promise<PointSummary> {
    return this.database.transaction('REPEATABLE READ', async manager => {
      const owner = await manager.findOneByOrFail(Member, {id: memberId});
      const now = this.clock.now();
      const today = dayInJapan(now);
      const monthKey = monthOf(today);
      const rules = this.settings.pointRules;
      const {countedDays, paidTiers} = await standingOf(manager, owner, today);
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
    return {awards: rows, nextCursor};
  }
}
