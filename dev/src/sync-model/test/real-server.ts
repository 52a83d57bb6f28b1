import {SignInClient} from '@tsumoreshi/server/src/platform/partners/sign-in.client';
import {PHONE_REDIRECT_URI} from '@tsumoreshi/server/src/platform/settings/settings';
import {startRealServer} from '../../contract/test/real-server';

const UNCHECKED = 'x'.repeat(43);

/** A run signs in many times. The partner's page and its mailed code are no part of syncing, so a code here is the address itself. */
export async function startRealServerWithoutSignInPage() {
  const real = await startRealServer();
  real.server.get(SignInClient).identify = async ({code}) => ({
    id: code,
    email: code,
  });
  return {
    ...real,
    authorise: email => ({
      code: email,
      codeVerifier: UNCHECKED,
      nonce: UNCHECKED,
      redirectUri: PHONE_REDIRECT_URI,
    }),
  };
}
