import {startStack} from '@tsumoreshi/dev/src/stack/start-stack';
import {createServer} from '../../create-server';
import {call} from '../../test/call';
import {sql} from '../../test/harness';
import {readSettings} from '../settings/settings';
import {RateLimitsService} from './rate-limits.service';

let stack;
const servers = [];

/** Another server on the same database, which allows two calls of each kind. */
async function strictServer(variables = {}) {
  const settings = readSettings({
    ...stack.environment,
    ROLE: 'api',
    RATE_LIMIT_SIGN_IN: '2',
    RATE_LIMIT_CARD_LINK: '2',
    RATE_LIMIT_LOOK_UP: '2',
    RATE_LIMIT_UPLOAD: '2',
    RATE_LIMIT_INVITATION: '2',
    ...variables,
  });
  const server = await createServer({settings, clock: stack.clock});
  servers.push(server);
  await server.listen(0, '127.0.0.1');
  return {url: await server.getUrl()};
}

let first;
let second;
beforeAll(async () => {
  stack = await startStack();
  first = await strictServer();
  second = await strictServer();
});
afterAll(async () => {
  await Promise.all(servers.map(server => server.close()));
  await stack.stop();
});

beforeEach(() => sql(stack, 'delete from rate_limits'));

async function signInsFrom(server, addresses) {
  const body = {
    code: 'guess',
    codeVerifier: 'v'.repeat(43),
    nonce: 'n'.repeat(16),
    redirectUri: 'other:/',
  };
  const statuses = [];
  for (const address of addresses) {
    const headers = {'x-forwarded-for': address};
    statuses.push(
      (await call(server, 'POST /auth/session', {body, headers})).status,
    );
  }
  return statuses;
}

test.each([
  ['POST /card/link', {cardNumber: '1234567812345678'}],
  ['GET /products/barcode/4901234567894', undefined],
  ['POST /media', new FormData()],
  ['POST /household/invitations', undefined],
  ['POST /households/preview', {code: 'guess'}],
  ['POST /households/join', {code: 'guess', name: 'けん'}],
])(
  '%s is counted across servers, for each member on one address',
  async (route, body) => {
    const [member, neighbour] = await Promise.all([
      stack.signIn(),
      stack.signIn(),
    ]);
    const send = (server, {accessToken: token}) =>
      call(server, route, {token, body});

    const {status: usual} = await send(first, member);
    expect(usual).not.toBe(429);
    expect((await send(second, member)).status).toBe(usual);
    const refused = await send(first, member);
    expect(refused).toMatchObject({status: 429, body: {code: 'rate_limited'}});
    expect(Number(refused.headers.get('retry-after'))).toBeGreaterThan(0);
    expect((await send(first, neighbour)).status).toBe(usual);
  },
);

test('deleting the account and signing in again brings no new card guesses', async () => {
  const body = {cardNumber: '1234567812345678'};
  const statuses = [];
  while (statuses.length < 3) {
    const {accessToken: token} = await stack.signIn('again@example.com');
    statuses.push((await call(first, 'POST /card/link', {token, body})).status);
    await call(first, 'DELETE /account', {token});
  }
  expect(statuses).toEqual([422, 422, 429]);
});

test.each([
  ['an address', ['192.0.2.1', '192.0.2.1', '192.0.2.1', '192.0.2.2']],
  [
    'an address, however it is written',
    ['192.0.2.1', '::ffff:192.0.2.1', '192.0.2.1:4711', '::ffff:192.0.2.2'],
  ],
  [
    'an IPv6 network',
    ['2001:db8::1', '2001:db8::2', '2001:db8::a:0:0:3', '2001:db8:0:1::1'],
  ],
  [
    'what the proxy saw, not what the caller claims',
    [
      '198.51.100.1, 192.0.2.1',
      '198.51.100.2, 192.0.2.1',
      '198.51.100.3, 192.0.2.1',
      '192.0.2.2',
    ],
  ],
])('behind a proxy, sign-ins are counted by %s', async (_case, addresses) => {
  expect(await signInsFrom(first, addresses)).toEqual([401, 401, 429, 401]);
});

test('a forwarded address from anyone but a trusted proxy is ignored', async () => {
  const direct = await strictServer({TRUSTED_PROXIES: '10.0.0.0/8'});
  expect(
    await signInsFrom(direct, ['192.0.2.1', '192.0.2.2', '192.0.2.3']),
  ).toEqual([401, 401, 429]);
});

test('a count ends with its window, and is then swept', async () => {
  await signInsFrom(first, [
    '192.0.2.1',
    '192.0.2.1',
    '192.0.2.1',
    '192.0.2.2',
  ]);
  await sql(stack, 'update rate_limits set expire = expire - 60000');
  expect(await signInsFrom(second, ['192.0.2.1'])).toEqual([401]);
  await stack.server.get(RateLimitsService).sweep();
  expect(await sql(stack, 'select key from rate_limits')).toEqual([
    {key: 'signIn:192.0.2.1'},
  ]);
});
