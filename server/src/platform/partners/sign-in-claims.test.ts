import {createServer} from 'node:http';
import {listen} from '@tsumoreshi/dev/src/partners/listen';
import {generateKeyPair, SignJWT} from 'jose';
import {otherServersOf} from '../../test/another-server';
import {call} from '../../test/call';
import {stackForTests} from '../../test/harness';

const stack = stackForTests({ROLE: 'api'});
const startServer = otherServersOf(stack);

let provider;
let idToken;
beforeAll(async () => {
  // One answer serves as both the discovery document and the tokens.
  const server = createServer((_request, response) =>
    response.writeHead(200, {'content-type': 'application/json'}).end(
      JSON.stringify({
        issuer: provider.url,
        token_endpoint: `${provider.url}/token`,
        token_type: 'Bearer',
        access_token: 'token',
        id_token: idToken,
      }),
    ),
  );
  provider = await listen(server, {host: '127.0.0.1'});
});
afterAll(() => provider.stop());

const errorNaming = setting => [
  {level: 'error', msg: expect.stringContaining(setting)},
];

test.each([
  ['iss', 'partner_unavailable', errorNaming('OIDC_ISSUER')],
  ['aud', 'partner_unavailable', errorNaming('OIDC_CLIENT_ID')],
  ['nonce', 'sign_in_refused', []],
])(
  'an ID token with a wrong %s is answered with %s',
  async (claim, code, log) => {
    const server = await startServer({OIDC_ISSUER: provider.url});
    const body = await stack.authorise();
    idToken = await new SignJWT({
      sub: 'someone',
      iss: provider.url,
      aud: stack.environment.OIDC_CLIENT_ID,
      nonce: body.nonce,
      [claim]: 'other',
    })
      .setProtectedHeader({alg: 'RS256'})
      .setIssuedAt()
      .setExpirationTime('5m')
      .sign((await generateKeyPair('RS256')).privateKey);

    expect((await call(server, 'POST /auth/session', {body})).body.code).toBe(
      code,
    );
    expect(server.log).toMatchObject(log);
  },
);
