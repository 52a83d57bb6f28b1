import type {Backend} from '@tsumoreshi/app/src/services/backend';
import {
  memberIdsSchema,
  signInSchema,
  type SignIn,
  type Tokens,
} from '@tsumoreshi/core/api/auth';
import {v4 as uuid} from 'uuid';
import {newAccount, profileOf, type Account, type Shared} from './records';
import {checked, refuse} from './refusals';

const CODE_LIFETIME_MS = 60_000;
const ACCESS_LIFETIME_S = 900;

interface Session {
  memberId: string;
  generation: number;
}

const jwtPart = (value: object) =>
  btoa(JSON.stringify(value)).replace(/[=]+$/, '');

export function createSessions(shared: Shared) {
  const codes = new Map<
    string,
    {signIn: SignIn; email: string; expiresAt: number}
  >();
  let open = new Set<Session>();
  const accessTokens = new Map<string, {session: Session; exp: number}>();
  const refreshTokens = new Map<
    string,
    {session: Session; generation: number}
  >();

  const accountIn = (session: Session) =>
    open.has(session) ? shared.accounts.get(session.memberId) : undefined;

  function issue(session: Session): Tokens {
    const iat = Math.floor(Date.now() / 1000);
    const exp = iat + ACCESS_LIFETIME_S;
    const accessToken = [
      jwtPart({alg: 'none'}),
      jwtPart({iat, exp}),
      uuid(),
    ].join('.');
    const refreshToken = uuid();
    accessTokens.set(accessToken, {session, exp});
    refreshTokens.set(refreshToken, {session, generation: session.generation});
    return {accessToken, refreshToken};
  }

  function end(refreshToken: string) {
    const grant = refreshTokens.get(refreshToken);
    if (grant) {
      open.delete(grant.session);
    }
  }

  const calls: Pick<
    Backend,
    'openSession' | 'refreshSession' | 'closeSession' | 'findDeletedAccounts'
  > = {
    async openSession(input) {
      const signIn = checked(signInSchema, input);
      const issued = codes.get(signIn.code);
      codes.delete(signIn.code);
      if (
        !issued ||
        issued.expiresAt < Date.now() ||
        JSON.stringify(issued.signIn) !== JSON.stringify(signIn)
      ) {
        return refuse('sign_in_refused');
      }
      const account =
        [...shared.accounts.values()].find(
          ({profile}) => profile.authUserId === issued.email,
        ) ?? newAccount(issued.email, shared.clock);
      const session = {memberId: account.profile.id, generation: 1};
      shared.accounts.set(session.memberId, account);
      open.add(session);
      return {...issue(session), profile: profileOf(account)};
    },

    async refreshSession(refreshToken) {
      const grant = refreshTokens.get(refreshToken);
      if (grant && open.has(grant.session) && !accountIn(grant.session)) {
        return refuse('account_deleted');
      }
      if (
        !grant ||
        !open.has(grant.session) ||
        grant.generation < grant.session.generation - 1
      ) {
        end(refreshToken);
        return refuse('session_ended');
      }
      grant.session.generation = grant.generation + 1;
      return issue(grant.session);
    },

    closeSession: async refreshToken => end(refreshToken),

    findDeletedAccounts: async memberIds =>
      checked(memberIdsSchema, {memberIds}).memberIds.filter(id =>
        shared.deletedAccounts.has(id),
      ),
  };

  return {
    calls,

    accountOf(accessToken: string): Account {
      const grant = accessTokens.get(accessToken);
      const account =
        grant && grant.exp * 1000 > Date.now() && accountIn(grant.session);
      return account || refuse('unauthorised');
    },

    /** Returns the function that goes back to the sessions that are open now. */
    backUp() {
      const saved = [...open];
      return () => {
        open = new Set(saved);
      };
    },

    controls: {
      /** What the partner's page brings back for that address: a random code that works once, for a minute. */
      authorise(
        email = `${uuid()}@example.com`,
        nonce: string = uuid(),
      ): SignIn {
        const signIn = {
          code: uuid(),
          codeVerifier: uuid() + uuid(),
          nonce,
          redirectUri: 'memory:/signed-in',
        };
        codes.set(signIn.code, {
          signIn,
          email,
          expiresAt: Date.now() + CODE_LIFETIME_MS,
        });
        return {...signIn};
      },
      expireAccessTokens: () => accessTokens.clear(),
      endSessions: () => open.clear(),
    },
  };
}
