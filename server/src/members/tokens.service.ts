import {Inject, Injectable} from '@nestjs/common';
import type {Tokens} from '@tsumoreshi/core/api/auth';
import {createSigner, createVerifier} from 'fast-jwt';
import type {Caller} from '../platform/http/caller';
import {SETTINGS, type Settings} from '../platform/settings/settings';

const ACCESS_MINUTES = 15;
/** A session that is not refreshed for this long ends. */
export const SESSION_IDLE_DAYS = 180;

type Grant = Caller & {generation: number};

/** Each kind of token has its own type, so that neither can be used as the other. */
class TokenKind {
  private readonly signer: (claims: object) => string;
  private readonly verifiers: ((token: string) => {
    sub: string;
    sid: string;
    gen: number;
  })[];

  constructor(
    {tokenSecret, previousTokenSecret}: Settings,
    typ: string,
    lifetimeMs: number,
  ) {
    this.signer = createSigner({
      key: tokenSecret,
      algorithm: 'HS256',
      header: {alg: 'HS256', typ},
      expiresIn: lifetimeMs,
    });
    this.verifiers = [tokenSecret, previousTokenSecret]
      .filter(key => key !== undefined)
      .map(key => createVerifier({key, algorithms: ['HS256'], checkTyp: typ}));
  }

  sign({memberId, sessionId, generation}: Grant): string {
    return this.signer({sub: memberId, sid: sessionId, gen: generation});
  }

  /** Null for a token that is malformed, forged, expired or of the other kind. */
  read(token: string): Grant | null {
    for (const verify of this.verifiers) {
      try {
        const {sub, sid, gen} = verify(token);
        return {memberId: sub, sessionId: sid, generation: gen};
      } catch {
        // The previous secret may have signed it.
      }
    }
    return null;
  }
}

@Injectable()
export class TokensService {
  readonly access: TokenKind;
  readonly refresh: TokenKind;
  /** Answers the web page's question whether to delete the account. */
  readonly deletion: TokenKind;

  constructor(@Inject(SETTINGS) settings: Settings) {
    this.access = new TokenKind(settings, 'at+jwt', ACCESS_MINUTES * 60_000);
    this.refresh = new TokenKind(
      settings,
      'refresh+jwt',
      SESSION_IDLE_DAYS * 86_400_000,
    );
    this.deletion = new TokenKind(settings, 'deletion+jwt', 10 * 60_000);
  }

  issue(grant: Grant): Tokens {
    return {
      accessToken: this.access.sign(grant),
      refreshToken: this.refresh.sign(grant),
    };
  }
}
