import {randomUUID} from 'node:crypto';
import {Injectable} from '@nestjs/common';
import {InjectRepository} from '@nestjs/typeorm';
import {ApiError} from '@tsumoreshi/core/api/api-error';
import type {Tokens} from '@tsumoreshi/core/api/auth';
import {
  IsNull,
  LessThanOrEqual,
  Raw,
  Repository,
  type EntityManager,
} from 'typeorm';
import {builtOnce} from '../platform/database/built-once';
import type {Caller, SessionCheck} from '../platform/http/caller';
import {CronJob} from '../platform/jobs/job.decorators';
import {MemberSession} from './session.entity';
import {SESSION_IDLE_DAYS, TokensService} from './tokens.service';

const sessionEnded = () =>
  new ApiError('session_ended', 'This session has ended. Sign in again');

const findSession = builtOnce<Caller, unknown[]>(manager =>
  manager
    .createQueryBuilder(MemberSession, 'session')
    .select('session.id')
    .where('session.id = :sessionId AND session.memberId = :memberId'),
);

@Injectable()
export class SessionsService implements SessionCheck {
  constructor(
    @InjectRepository(MemberSession)
    private readonly sessions: Repository<MemberSession>,
    private readonly tokens: TokensService,
  ) {}

  async open(manager: EntityManager, memberId: string): Promise<Tokens> {
    const session = {id: randomUUID(), memberId, generation: 1};
    await manager.insert(MemberSession, session);
    return this.tokens.issue({...session, sessionId: session.id});
  }

  /**
   * A token is answered with the generation after its own until that one is used,
   * so a lost reply signs nobody out. An older token has been copied, and ends the session.
   */
  async refresh(refreshToken: string): Promise<Tokens> {
    const grant = this.tokens.refresh.read(refreshToken);
    if (!grant) {
      throw sessionEnded();
    }
    const {sessionId: id, memberId} = grant;
    const generation = grant.generation + 1;
    const {affected} = await this.sessions.update(
      // The row can also be behind the token, after a restore from backup.
      {id, memberId, generation: LessThanOrEqual(generation)},
      {generation, refreshedAt: () => 'now()'},
    );
    if (affected) {
      return this.tokens.issue({...grant, generation});
    }
    await this.sessions.delete({id, memberId});
    // The phone wipes its unsent entries on this answer, so a member who is merely missing, as from a wrong database, never gets it.
    throw (await this.sessions.existsBy({id, memberId: IsNull()}))
      ? new ApiError('account_deleted', 'This account has been deleted')
      : sessionEnded();
  }

  /** Succeeds whether or not the session is still open. */
  async close(refreshToken: string): Promise<void> {
    const grant = this.tokens.refresh.read(refreshToken);
    if (grant) {
      await this.sessions.delete({id: grant.sessionId});
    }
  }

  async isOpen(caller: Caller): Promise<boolean> {
    return (await findSession(this.sessions.manager, caller)).length > 0;
  }

  @CronJob('sweep_sessions', '10 18 * * *')
  async sweep(): Promise<void> {
    await this.sessions.delete({
      refreshedAt: Raw(at => `${at} < now() - make_interval(days => :days)`, {
        days: SESSION_IDLE_DAYS,
      }),
    });
  }
}
