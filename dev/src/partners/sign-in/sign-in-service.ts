import {createHash, generateKeyPairSync, randomUUID} from 'node:crypto';
import {createServer} from 'node:http';
import type {Mailer} from '@tsumoreshi/server/src/platform/mail/mailer';
import {PHONE_REDIRECT_URI} from '@tsumoreshi/server/src/platform/settings/settings';
import {Provider, type Configuration} from 'oidc-provider';
import {listen, type Address} from '../listen';
import {languageOf, renderPage} from '../page';
import {signInPages} from './interaction';
import {memoryStore} from './memory-store';
import {WORDS} from './words';

const CLIENT_ID = 'tsumoreshi';

function configure(
  clientSecret: string,
  emails: Map<string, string>,
): Configuration {
  const {privateKey} = generateKeyPairSync('ec', {namedCurve: 'P-256'});
  return {
    adapter: memoryStore,
    clients: [
      {
        client_id: CLIENT_ID,
        client_secret: clientSecret,
        application_type: 'native',
        redirect_uris: [PHONE_REDIRECT_URI],
        id_token_signed_response_alg: 'ES256',
      },
    ],
    jwks: {keys: [{...privateKey.export({format: 'jwk'})}]},
    pkce: {required: () => true},
    claims: {email: ['email', 'email_verified']},
    findAccount: (_context, sub) => ({
      accountId: sub,
      claims: () => ({sub, email: emails.get(sub), email_verified: true}),
    }),
    // The built-in pages accept any password.
    features: {
      devInteractions: {enabled: false},
      rpInitiatedLogout: {enabled: false},
    },
    // The session cookie is never sent back, so each sign-in asks who is there.
    cookies: {keys: [randomUUID()], long: {path: '/unused'}},
    ttl: {
      AuthorizationCode: 60,
      AccessToken: 60,
      IdToken: 60,
      Grant: 600,
      Session: 600,
      Interaction: 3600,
    },
    renderError(context) {
      const language = languageOf(context.req);
      context.type = 'html';
      context.body = renderPage(language, WORDS[language].failed);
    },
  };
}

/** The partner's sign-in: a real OpenID Connect provider, with an account for whoever can read an address's mail. */
export async function startSignIn(
  address: Address,
  mailer: Mailer,
  redirectUris: string[],
) {
  const server = createServer();
  const listening = await listen(server, address);
  const clientSecret = randomUUID();
  const emails = new Map<string, string>();
  const provider = new Provider(listening.url, configure(clientSecret, emails));
  // A native client cannot register the preview's address when that is on the local network.
  provider.Client.prototype.redirectUriAllowed = uri =>
    redirectUris.includes(uri);

  const pages = signInPages(provider, mailer, async email => {
    // Derived from the address, so that a kept database still knows its members after a restart.
    const accountId = createHash('sha256')
      .update(email)
      .digest('hex')
      .slice(0, 20);
    emails.set(accountId, email);
    const grant = new provider.Grant({accountId, clientId: CLIENT_ID});
    grant.addOIDCScope('openid email');
    return {login: {accountId}, consent: {grantId: await grant.save()}};
  });
  const protocol = provider.callback();
  server.on('request', (request, response) =>
    (request.url?.startsWith('/interaction/') ? pages : protocol)(
      request,
      response,
    ),
  );
  return {...listening, clientId: CLIENT_ID, clientSecret};
}
