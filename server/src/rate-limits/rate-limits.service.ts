import {Inject, Injectable} from '@nestjs/common';
import * as ipaddr from 'ipaddr.js';
import {RateLimiterPostgres, RateLimiterRes} from 'rate-limiter-flexible';
import {DataSource, LessThan} from 'typeorm';
import {callerOf, type CallerRequest} from '../auth/caller';
import {CronJob} from '../jobs/job.decorators';
import {SETTINGS, type Settings} from '../settings/settings';
import {RateLimitCount} from './rate-limit.entity';

export type RateLimitName = keyof Settings['rateLimits'];

const byMember = (request: CallerRequest) => callerOf(request).memberId;

/** An IPv6 subscriber holds a whole /64. Some proxies write a port after an IPv4 address. */
function byNetwork({ip}: CallerRequest): string {
  const address = ip.replace(/^([\d.]+):\d+$/, '$1');
  return ipaddr.isValid(address)
    ? ipaddr.process(address).toByteArray().slice(0, 8).join('.')
    : 'unknown';
}

// Thousands of phones share a carrier's address, so only the route with no member yet counts by network.
const WINDOWS = {
  signIn: {seconds: 60, keyOf: byNetwork},
  cardLink: {seconds: 3600, keyOf: byMember},
  lookUp: {seconds: 60, keyOf: byMember},
  upload: {seconds: 3600, keyOf: byMember},
};

/** Counts calls in PostgreSQL, so that every process sees the same counts. */
@Injectable()
export class RateLimitsService {
  constructor(
    @Inject(SETTINGS) private readonly settings: Settings,
    private readonly database: DataSource,
  ) {}

  /** Counts the call. Gives 0 if it may go ahead, or else the seconds until one may. */
  async count(name: RateLimitName, request: CallerRequest): Promise<number> {
    const {seconds, keyOf} = WINDOWS[name];
    const limiter = new RateLimiterPostgres({
      storeClient: this.database,
      storeType: 'typeorm',
      tableName: this.database.getMetadata(RateLimitCount).tableName,
      tableCreated: true,
      clearExpiredByTimeout: false,
      keyPrefix: name,
      points: this.settings.rateLimits[name],
      duration: seconds,
    });
    try {
      await limiter.consume(keyOf(request));
      return 0;
    } catch (refusal) {
      if (refusal instanceof RateLimiterRes) {
        return Math.max(1, Math.ceil(refusal.msBeforeNext / 1000));
      }
      throw refusal;
    }
  }

  @CronJob('sweep_rate_limits', '20 * * * *')
  async sweep(): Promise<void> {
    await this.database.manager.delete(RateLimitCount, {
      expire: LessThan(String(Date.now())),
    });
  }
}
