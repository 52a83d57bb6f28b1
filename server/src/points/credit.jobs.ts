import {Inject, Injectable} from '@nestjs/common';
import {
  addMonths,
  dayInJapan,
  firstDayOf,
  monthOf,
  type Clock,
} from '@tsumoreshi/core/dates';
import {EntityManager, IsNull, LessThan, Not} from 'typeorm';
import {CLOCK} from '../platform/clock';
import {builtOnce} from '../platform/database/built-once';
import {CronJob, PartnerJobHandler} from '../platform/jobs/job.decorators';
import {LoyaltyClient} from '../platform/partners/loyalty.client';
import {Award} from './award.entity';
import {CountedDay} from './counted-day.entity';
import {PointMetrics} from './point-metrics.service';

export const CREDIT_AWARD = 'credit_award';

const findUncredited = builtOnce<
  {id: string},
  Pick<Award, 'cardReference' | 'points'>[]
>(manager =>
  manager
    .createQueryBuilder(Award, 'award')
    .select('award.cardReference', 'cardReference')
    .addSelect('award.points', 'points')
    .where('award.id = :id AND award.creditedAt IS NULL'),
);

const markCredited = builtOnce<{id: string; now: Date}>(manager =>
  manager
    .createQueryBuilder()
    .update(Award)
    .set({creditedAt: () => ':now'})
    .where('id = :id'),
);

@Injectable()
export class CreditJobs {
  constructor(
    @Inject(CLOCK) private readonly clock: Clock,
    private readonly manager: EntityManager,
    private readonly loyalty: LoyaltyClient,
    private readonly metrics: PointMetrics,
  ) {}

  /** The award's id is the idempotency key, so a retry after a lost reply pays nothing more. */
  @PartnerJobHandler(CREDIT_AWARD)
  async credit({awardId: id}: {awardId: string}): Promise<void> {
    const [award] = await findUncredited(this.manager, {id});
    if (award) {
      await this.loyalty.creditPoints(id, award);
      await markCredited(this.manager, {id, now: new Date()});
      this.metrics.credited.inc(award.points);
    }
  }

  /** What a deleted account left behind is needed only until it is paid and its month can earn no more. */
  @CronJob('forget_deleted_accounts_points', '10 18 * * *')
  async forgetSettled(): Promise<void> {
    // A whole month late, so that no process with a slow clock is still in the forgotten month.
    const lastMonth = addMonths(monthOf(dayInJapan(this.clock.now())), -1);
    await this.manager.delete(CountedDay, {
      memberId: IsNull(),
      day: LessThan(firstDayOf(lastMonth)),
    });
    await this.manager.delete(Award, {
      memberId: IsNull(),
      monthKey: LessThan(lastMonth),
      creditedAt: Not(IsNull()),
    });
  }
}
