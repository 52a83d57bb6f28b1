import {Inject, Injectable} from '@nestjs/common';
import {RateLimiterPostgres, RateLimiterRes} from 'rate-limiter-flexible';
import {DataSource, LessThan} from 'typeorm';
import {CronJob} from '../jobs/job.decorators';
import {SETTINGS, type Settings} from '../settings/settings';
import {RateLimitCount} from './rate-limit.entity';

export type RateLimitName = keyof Settings['rateLimits'];

const WINDOW_SECONDS = {
  signIn: 60,
  cardLink: 3600,
  lookUp: 60,
  upload: 3600,
  invitation: 3600,
};

/** Counts calls in PostgreSQL, so that every process sees the same counts. */
@Injectable()
export class RateLimitsService {
  constructor(
    @Inject(SETTINGS) private readonly settings: Settings,
    private readonly database: DataSource,
  ) {}

  /** Counts the call. Gives 0 if it may go ahead, or else the seconds until one may. */
  async count(name: RateLimitName, key: string): Promise<number> {
    try {
      await this.limiter(name).consume(key);
      return 0;
    } catch (refusal) {
      if (refusal instanceof RateLimiterRes) {
        return Math.max(1, Math.ceil(refusal.msBeforeNext / 1000));
      }
      throw refusal;
    }
  }

  /** Takes back the count of one call. */
  async giveBack(name: RateLimitName, key: string): Promise<void> {
    await this.limiter(name).reward(key);
  }

  @CronJob('sweep_rate_limits', '20 * * * *')
  async sweep(): Promise<void> {
    await this.database.manager.delete(RateLimitCount, {
      expire: LessThan(String(Date.now())),
    });
  }

  private limiter(name: RateLimitName): RateLimiterPostgres {
    return new RateLimiterPostgres({
      storeClient: this.database,
      storeType: 'typeorm',
      tableName: this.database.getMetadata(RateLimitCount).tableName,
      tableCreated: true,
      clearExpiredByTimeout: false,
      keyPrefix: name,
      points: this.settings.rateLimits[name],
      duration: WINDOW_SECONDS[name],
    });
  }
}
