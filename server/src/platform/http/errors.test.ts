import {randomUUID} from 'node:crypto';
import {rename} from 'node:fs/promises';
import {errorSchema} from '@tsumoreshi/core/api/errors';
import {LIMITS} from '@tsumoreshi/core/limits';
import {startStack} from '@tsumoreshi/dev/src/stack/start-stack';
import {call} from '../../test/call';
import {eventually} from '../../test/eventually';
import {withoutDatabase} from '../../test/without-database';

let stack;
let session;
let token;
beforeAll(async () => {
  stack = await startStack({settings: {ROLE: 'api'}});
  session = await stack.signIn();
  token = session.accessToken;
});
afterAll(() => stack.stop());

test.each([
  ['an unknown route', 'GET /nowhere', {}, 404, /no such route/],
  ['an unknown method', 'PATCH /profile', {}, 404, /no such route/],
  ['a malformed address', 'GET /entries/%E0%A4%A', {}, 400, /malformed/],
  [
    'an overlong address',
    `GET /faq?q=${'x'.repeat(20_000)}`,
    {},
    400,
    /too long/,
  ],
  [
    'broken JSON',
    'PUT /profile',
    {body: Buffer.from('{"a":')},
    400,
    /not valid JSON/,
  ],
  ['an empty body', 'PUT /profile', {body: Buffer.alloc(0)}, 400, /empty/],
  ['no body', 'PUT /profile', {}, 400, /expected object/],
  [
    'a prototype in the body',
    'PUT /profile',
    {body: Buffer.from('{"__proto__":{"a":1}}')},
    400,
    /JSON/,
  ],
  [
    'another content type',
    'PUT /profile',
    {body: {}, headers: {'content-type': 'text/xml'}},
    400,
    /Content-Type/,
  ],
  [
    'a body past the limit',
    'PUT /profile',
    {body: 'x'.repeat(LIMITS.jsonBytes)},
    413,
    /1 MB/,
  ],
  [
    'a flood of empty items',
    `POST /imports/${randomUUID()}/entries`,
    {body: {entries: Array(600).fill({lines: Array(500).fill({})})}},
    413,
    /20000 items/,
  ],
  [
    'nesting deeper than the stack',
    'PUT /profile',
    {
      body: Buffer.from(
        `${'{"wallpaperKey":'.repeat(50_000)}1${'}'.repeat(50_000)}`,
      ),
    },
    400,
    /wallpaperKey/,
  ],
])(
  '%s is refused in the one shape',
  async (_case, route, request, status, reason) => {
    const answer = await call(stack, route, {token, ...request});
    expect(answer.status).toBe(status);
    expect(errorSchema.strict().parse(answer.body).reason).toMatch(reason);
  },
);

test("a member's data is not left in HTTP caches", async () => {
  const {headers} = await call(stack, 'GET /profile', {token});
  expect(headers.get('cache-control')).toBe('no-store');
  expect(headers.get('x-content-type-options')).toBe('nosniff');
});

test.each(['GET', 'HEAD'])(
  '%s /health/ping answers 204 to anyone',
  async method => {
    expect((await call(stack, `${method} /health/ping`)).status).toBe(204);
  },
);

test('health fails while the media directory is away', async () => {
  await rename(stack.mediaDirectory, `${stack.mediaDirectory}-away`);
  const answer = await call(stack, 'GET /health');
  await rename(`${stack.mediaDirectory}-away`, stack.mediaDirectory);
  expect(answer).toMatchObject({
    status: 500,
    body: {reason: expect.stringContaining('media')},
  });
  expect((await call(stack, 'GET /health')).body).toEqual({status: 'ok'});
});

test('a lost database is a fault of ours, which signs nobody out and mends itself', async () => {
  const refresh = () => call(stack, 'POST /auth/refresh', {body: session});
  const answers = await withoutDatabase(stack, async () => {
    await eventually(async () =>
      expect((await call(stack, 'GET /health')).status).toBe(500),
    );
    return [await call(stack, 'GET /profile', {token}), await refresh()];
  });
  expect(answers).toMatchObject(
    Array(2).fill({status: 500, body: {code: 'server_fault'}}),
  );
  await eventually(async () => expect((await refresh()).status).toBe(200));
});
