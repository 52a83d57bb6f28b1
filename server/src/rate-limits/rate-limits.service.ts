import {createHash} from 'node:crypto';
import {Inject, Injectable} from '@nestjs/common';
import * as ipaddr from 'ipaddr.js';
import {RateLimiterPostgres, RateLimiterRes} from 'rate-limiter-flexible';
import {DataSource, LessThan} from 'typeorm';
import {callerOf, type CallerRequest} from '../auth/caller';
import {CronJob} from '../jobs/job.decorators';
import {Member} from '../profile/member.entity';
import {SETTINGS, type Settings} from '../settings/settings';
import {RateLimitCount} from './rate-limit.entity';

export type RateLimitName = keyof Settings['rateLimits'];

const byMember = (request: CallerRequest) => callerOf(request).memberId;

/** A member who deletes the account and signs in again has a new id, but the same partner account. */
async function byPartnerAccount(
  request: CallerRequest,
  database: DataSource,
): Promise<string> {
  const {authUserId} = await database.manager.findOneByOrFail(Member, {
    id: byMember(request),
  });
  return createHash('sha256').update(authUserId).digest('hex');
}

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
  cardLink: {seconds: 3600, keyOf: byPartnerAccount},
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
      await limiter.consume(await keyOf(request, this.database));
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
