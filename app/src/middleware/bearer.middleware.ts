import type {TokenSource} from '../services/backend';
import {Refusal} from '../services/backend-errors';

/** Makes a call with the member's access token, and once more with a new one after a 401. */
export async function withBearer<Reply>(
  tokens: TokenSource,
  call: (accessToken: string) => Promise<Reply>,
): Promise<Reply> {
  const accessToken = await tokens.current();
  try {
    return await call(accessToken);
  } catch (error) {
    if (error instanceof Refusal && error.status === 401) {
      return call(await tokens.renew(accessToken));
    }
    throw error;
  }
}
