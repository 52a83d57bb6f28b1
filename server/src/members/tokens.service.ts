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
  private readonly verifier: (token: string) => {
    sub: string;
    sid: string;
    gen: number;
  };

  constructor(key: string, typ: string, lifetimeMs: number) {
    this.signer = createSigner({
      key,
      algorithm: 'HS256',
      header: {alg: 'HS256', typ},
      expiresIn: lifetimeMs,
    });
    this.verifier = createVerifier({key, algorithms: ['HS256'], checkTyp: typ});
  }

  sign({memberId, sessionId, generation}: Grant): string {
    return this.signer({sub: memberId, sid: sessionId, gen: generation});
  }

  /** Null for a token that is malformed, forged, expired or of the other kind. */
  read(token: string): Grant | null {
    try {
      const {sub, sid, gen} = this.verifier(token);
      return {memberId: sub, sessionId: sid, generation: gen};
    } catch {
      return null;
    }
  }
}

@Injectable()
export class TokensService {
  readonly access: TokenKind;
  readonly refresh: TokenKind;

  constructor(@Inject(SETTINGS) {tokenSecret}: Settings) {
    this.access = new TokenKind(tokenSecret, 'at+jwt', ACCESS_MINUTES * 60_000);
    this.refresh = new TokenKind(
      tokenSecret,
      'refresh+jwt',
      SESSION_IDLE_DAYS * 86_400_000,
    );
  }

  issue(grant: Grant): Tokens {
    return {
      accessToken: this.access.sign(grant),
      refreshToken: this.refresh.sign(grant),
    };
  }
}
