// Not `crypto.subtle`, which a page lacks when DEV_HOST serves it over plain HTTP.
import {sha256} from '@noble/hashes/sha2.js';
import {randomBytes, utf8ToBytes} from '@noble/hashes/utils.js';
import type {SignInBrowser} from '@tsumoreshi/app/src/services/device/sign-in-browser';
import {showSystemSheet} from './system-sheet';

const base64Url = (bytes: Uint8Array) =>
  btoa(String.fromCharCode(...bytes))
    .replaceAll('+', '-')
    .replaceAll('/', '_')
    .replaceAll('=', '');

/** Shows the partner's pages until they send the member back to this origin. */
const visit = (address: URL) =>
  showSystemSheet<URLSearchParams>(address.host, finish => (
    <iframe
      title="Partner sign-in"
      className="w-full flex-1"
      src={address.href}
      onLoad={({currentTarget: {contentDocument}}) => {
        // Null for as long as the frame shows another origin.
        if (contentDocument) {
          finish(new URL(contentDocument.URL).searchParams);
        }
      }}
    />
  ));

export const signInBrowser: SignInBrowser = {
  async authorise(partner, nonce) {
    const redirectUri = `${window.location.origin}/signed-in`;
    const codeVerifier = base64Url(randomBytes());
    const state = base64Url(randomBytes());
    const address = new URL(partner.authorizationEndpoint);
    address.search = new URLSearchParams({
      response_type: 'code',
      client_id: partner.clientId,
      scope: partner.scopes.join(' '),
      redirect_uri: redirectUri,
      code_challenge: base64Url(sha256(utf8ToBytes(codeVerifier))),
      code_challenge_method: 'S256',
      // Or the partner's cookie would bring back the member who just signed out.
      prompt: 'login',
      state,
      nonce,
    }).toString();

    const answer = await visit(address);
    if (!answer) {
      return null;
    }
    const code = answer.get('code');
    if (!code || answer.get('state') !== state) {
      throw new Error(`Sign-in failed: ${answer.get('error') ?? 'bad state'}`);
    }
    return {code, codeVerifier, redirectUri};
  },
};
