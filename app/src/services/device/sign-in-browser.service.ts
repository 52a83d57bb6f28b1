import {authorize} from 'react-native-app-auth';
import type {SignInBrowser} from './sign-in-browser';
import {isSignInCancel} from './sign-in-cancel';

// Both native projects register the app id as this scheme.
const REDIRECT_URI = 'jp.tsumoreshi.app:/signed-in';

export const signInBrowser: SignInBrowser = {
  async authorise(
    {authorizationEndpoint, tokenEndpoint, clientId, scopes},
    nonce,
  ) {
    try {
      const {authorizationCode: code, codeVerifier} = await authorize({
        serviceConfiguration: {authorizationEndpoint, tokenEndpoint},
        clientId,
        scopes,
        redirectUrl: REDIRECT_URI,
        // Our server exchanges the code, so the partner's tokens never reach the phone.
        skipCodeExchange: true,
        // Without the prompt, the browser's cookie would sign the last member straight back in.
        additionalParameters: {nonce, prompt: 'login'},
        // Spares the member iOS's question about sharing Safari's cookies.
        iosPrefersEphemeralSession: true,
      });
      if (!code || !codeVerifier) {
        throw new Error('The sign-in page gave no code');
      }
      return {code, codeVerifier, redirectUri: REDIRECT_URI};
    } catch (error) {
      if (isSignInCancel(error)) {
        return null;
      }
      throw error;
    }
  },
};
