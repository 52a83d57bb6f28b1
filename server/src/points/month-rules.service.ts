import {isDeepStrictEqual} from 'node:util';
import {Inject, Injectable} from '@nestjs/common';
import type {PointRules} from '@tsumoreshi/core/api/points';
import {dayInJapan, monthOf, type Clock} from '@tsumoreshi/core/dates';
import {EntityManager} from 'typeorm';
import {CLOCK} from '../platform/clock';
import {CronJob} from '../platform/jobs/job.decorators';
import {LOG, type Log} from '../platform/logging/log';
import {SETTINGS, type Settings} from '../platform/settings/settings';
import {PointMonth} from './point-month.entity';
import {wasPaidBy} from './was-paid-by';

/** A month keeps the rules that it began with. The settings decide only those of a month that has none yet. */
@Injectable()
export class MonthRules {
  private known: PointMonth | null = null;

  constructor(
    @Inject(SETTINGS) private readonly settings: Settings,
    @Inject(CLOCK) private readonly clock: Clock,
    @Inject(LOG) private readonly log: Log,
    private readonly manager: EntityManager,
  ) {}

  async of(monthKey: string, manager = this.manager): Promise<PointRules> {
    const stored =
      this.known?.monthKey === monthKey
        ? this.known
        : await manager.findOneBy(PointMonth, {monthKey});
    if (stored) {
      this.known = stored;
      return stored.rules;
    }
    await manager
      .createQueryBuilder()
      .insert()
      .into(PointMonth)
      .values({monthKey, rules: this.settings.pointRules})
      .orIgnore()
      .execute();
    // Another process may have been first. Not remembered yet, since the caller's transaction can still roll back.
    return (await manager.findOneByOrFail(PointMonth, {monthKey})).rules;
  }

  /** Also run at midnight in Japan, so that a month begins though nobody asks. */
  @CronJob('begin_point_month', '0 15 * * *')
  current(): Promise<PointRules> {
    return this.of(this.thisMonth());
  }

  /** For a server's start. Release 1.0.0 stored no rules, so a month that it began is held to what it paid. */
  async checkSettings(): Promise<void> {
    const monthKey = this.thisMonth();
    const {pointRules} = this.settings;
    if (
      !(await this.manager.existsBy(PointMonth, {monthKey})) &&
      !(await wasPaidBy(this.manager, monthKey, pointRules))
    ) {
      throw new Error(
        `The points of ${monthKey} were paid by other rules than the POINTS_ settings give. Start once with the rules that the month began with, and change them after that.`,
      );
    }
    if (!isDeepStrictEqual(await this.of(monthKey), pointRules)) {
      this.log.warn('The changed POINTS_ settings apply from next month');
    }
  }

  private thisMonth(): string {
    return monthOf(dayInJapan(this.clock.now()));
  }
}
