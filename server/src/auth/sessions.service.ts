import {randomUUID} from 'node:crypto';
import {Injectable} from '@nestjs/common';
import {InjectRepository} from '@nestjs/typeorm';
import type {Session, SignIn, Tokens} from '@tsumoreshi/core/api/auth';
import {IsNull, LessThanOrEqual, Raw, Repository} from 'typeorm';
import {ApiError} from '../common/api-error';
import {CronJob} from '../jobs/job.decorators';
import {SignInClient} from '../partners/sign-in.client';
import {enrolMember} from '../profile/enrol-member';
import {profileOf} from '../profile/profile-of';
import type {Caller} from './caller';
import {MemberSession} from './session.entity';
import {SESSION_IDLE_DAYS, TokensService} from './tokens.service';

export const FIND_SESSION =
  'select from sessions where id = $1 and member_id = $2';

const sessionEnded = () =>
  new ApiError('session_ended', 'This session has ended. Sign in again');

@Injectable()
export class SessionsService {
  constructor(
    @InjectRepository(MemberSession)
    private readonly sessions: Repository<MemberSession>,
    private readonly partner: SignInClient,
    private readonly tokens: TokensService,
  ) {}

  async open(signIn: SignIn): Promise<Session> {
    const account = await this.partner.identify(signIn);
    return this.sessions.manager.transaction(async manager => {
      const member = await enrolMember(manager, account);
      const session = {id: randomUUID(), memberId: member.id, generation: 1};
      await manager.insert(MemberSession, session);
      const tokens = this.tokens.issue({
        ...session,
        sessionId: session.id,
      });
      return {...tokens, profile: profileOf(member)};
    });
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

  // Plain SQL, because every request runs it and the query builder costs more than the query.
  async isOpen({sessionId, memberId}: Caller): Promise<boolean> {
    const rows = await this.sessions.query<unknown[]>(FIND_SESSION, [
      sessionId,
      memberId,
    ]);
    return rows.length > 0;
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
