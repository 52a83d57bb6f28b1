import type {Partners, SignIn} from '@tsumoreshi/core/api/auth';

export interface SignInBrowser {
  /** Shows the partner's page and brings back a code, with PKCE. Null if the member closes it. */
  authorise(
    partner: Partners['signIn'],
    nonce: string,
  ): Promise<Omit<SignIn, 'nonce'> | null>;
}
