import type {Tokens} from '@tsumoreshi/core/api/auth';
import {jwtDecode} from 'jwt-decode';
import {
  isFinalRefusal,
  isRefusal,
  Refusal,
  Unreachable,
} from './backend-errors';
import type {TokenSource} from './bearer.middleware';

/** `receivedAt` is by the phone's own clock. */
type HeldTokens = Tokens & {receivedAt: number};

interface TokenStore {
  read(): Promise<HeldTokens | null>;
  keep(tokens: Tokens): Promise<void>;
}

const MARGIN_MS = 60_000;

/** Compares the token's age with its lifetime, so it does not matter how wrong the phone's clock is. */
function isLapsing({accessToken, receivedAt}: HeldTokens): boolean {
  const {exp = Infinity, iat = receivedAt / 1000} = jwtDecode(accessToken);
  const lifetime = (exp - iat) * 1000;
  const age = Date.now() - receivedAt;
  return age < 0 || age > lifetime - Math.min(MARGIN_MS, lifetime / 2);
}

const endsSession = (error: unknown) =>
  (error instanceof Refusal && error.status === 401) || isFinalRefusal(error);

/** `onEnded` is called when the session cannot go on: the server refused it, or its tokens are gone. */
export function createTokenSource(
  backend: {refreshSession(refreshToken: string): Promise<Tokens>},
  vault: TokenStore,
  onEnded: (accountIsDeleted: boolean) => void,
): TokenSource {
  let refreshing: Promise<string> | null = null;

  // Not the server's own refusal, which a caller would take for a verdict on its request.
  function end(refusal?: unknown): never {
    onEnded(isRefusal(refusal, 'account_deleted'));
    throw new Unreachable('Signed out');
  }

  async function exchange(refreshToken: string): Promise<string> {
    try {
      const tokens = await backend.refreshSession(refreshToken);
      await vault.keep(tokens);
      return tokens.accessToken;
    } catch (error) {
      if (endsSession(error)) {
        end(error);
      }
      throw error;
    }
  }

  async function accessToken(isSpent: (held: HeldTokens) => boolean) {
    const held = (await vault.read()) ?? end();
    if (!refreshing && isSpent(held)) {
      refreshing = exchange(held.refreshToken).finally(() => {
        refreshing = null;
      });
    }
    return refreshing ?? held.accessToken;
  }

  return {
    current: () => accessToken(isLapsing),
    renew: refused => accessToken(held => held.accessToken === refused),
  };
}
