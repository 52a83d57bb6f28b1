import {webcrypto} from 'node:crypto';
import {Inject, Injectable} from '@nestjs/common';
import type {Tokens} from '@tsumoreshi/core/api/auth';
import {jwtVerify, SignJWT} from 'jose';
import {SETTINGS, type Settings} from '../settings/settings';
import type {Caller} from './caller';

/** A session that is not refreshed for this long ends. */
export const SESSION_IDLE_DAYS = 180;

// Each kind has its own type, so that neither can be used as the other.
const ACCESS = {typ: 'at+jwt', lifetime: '15 minutes'};
const REFRESH = {typ: 'refresh+jwt', lifetime: `${SESSION_IDLE_DAYS} days`};

type TokenKind = typeof ACCESS;
type Grant = Caller & {generation: number};

@Injectable()
export class TokensService {
  // Imported once: jose would otherwise do it again for every request.
  private readonly key: Promise<webcrypto.CryptoKey>;

  constructor(@Inject(SETTINGS) {tokenSecret}: Settings) {
    this.key = webcrypto.subtle.importKey(
      'raw',
      Buffer.from(tokenSecret),
      {name: 'HMAC', hash: 'SHA-256'},
      false,
      ['sign', 'verify'],
    );
  }

  async issue(grant: Grant): Promise<Tokens> {
    return {
      accessToken: await this.sign(ACCESS, grant),
      refreshToken: await this.sign(REFRESH, grant),
    };
  }

  readAccessToken(token: string): Promise<Caller | null> {
    return this.read(ACCESS, token);
  }

  readRefreshToken(token: string): Promise<Grant | null> {
    return this.read(REFRESH, token);
  }

  private async sign({typ, lifetime}: TokenKind, grant: Grant) {
    return new SignJWT({sid: grant.sessionId, gen: grant.generation})
      .setProtectedHeader({alg: 'HS256', typ})
      .setSubject(grant.memberId)
      .setIssuedAt()
      .setExpirationTime(lifetime)
      .sign(await this.key);
  }

  private async read({typ}: TokenKind, token: string): Promise<Grant | null> {
    try {
      const {payload} = await jwtVerify<{
        sub: string;
        sid: string;
        gen: number;
      }>(token, await this.key, {algorithms: ['HS256'], typ});
      return {
        memberId: payload.sub,
        sessionId: payload.sid,
        generation: payload.gen,
      };
    } catch {
      return null;
    }
  }
}
