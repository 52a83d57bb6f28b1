import {Refusal} from './backend-errors';

/** One member's tokens, so that a call can never go out under another member's. */
export interface TokenSource {
  /** An access token that is not about to lapse. */
  current(): Promise<string>;
  /** A new access token, after the server refused this one. */
  renew(refused: string): Promise<string>;
}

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
