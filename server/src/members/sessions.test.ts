import {startStack} from '@tsumoreshi/dev/src/stack/start-stack';
import {decodeJwt} from 'jose';
import {DataSource} from 'typeorm';
import {call} from '../test/call';
import {SessionsService} from './sessions.service';

let stack;
beforeAll(async () => {
  stack = await startStack();
});
afterAll(() => stack.stop());

const open = body => call(stack, 'POST /auth/session', {body});
const refresh = ({refreshToken}) =>
  call(stack, 'POST /auth/refresh', {body: {refreshToken}});
const signOut = ({refreshToken}) =>
  call(stack, 'POST /auth/sign-out', {body: {refreshToken}});
const statusWith = async ({accessToken: token}) =>
  (await call(stack, 'GET /profile', {token})).status;

const REFUSED = {status: 401, body: {code: 'sign_in_refused'}};
const ENDED = {status: 401, body: {code: 'session_ended'}};

describe('signing in', () => {
  test('makes a member with no card and no sharing, who is the same next time', async () => {
    const first = await stack.signIn('aiko@example.com');
    expect(first.profile).toMatchObject({
      cardNumberMasked: '',
      cardLinkedAt: null,
      monthStartDay: 1,
      reviewSharing: false,
    });
    expect((await stack.signIn('aiko@example.com')).profile).toEqual(
      first.profile,
    );
  });

  test('twice at once makes one member with one set of categories', async () => {
    const codes = [
      await stack.authorise('twin@example.com'),
      await stack.authorise('twin@example.com'),
    ];
    const [a, b] = await Promise.all(codes.map(open));
    expect(a.body.profile.id).toBe(b.body.profile.id);

    const categoriesOf = async ({accessToken: token}) =>
      (await call(stack, 'GET /categories', {token})).body;
    const usual = await categoriesOf(await stack.signIn());
    expect(usual.length).toBeGreaterThan(0);
    expect(await categoriesOf(a.body)).toHaveLength(usual.length);
  });

  test('a code cannot be used again', async () => {
    const signIn = await stack.authorise();
    expect((await open(signIn)).status).toBe(200);
    expect(await open(signIn)).toMatchObject(REFUSED);
  });

  test.each(['code', 'codeVerifier', 'nonce', 'redirectUri'])(
    'is refused with another %s',
    async field => {
      expect(
        await open({...(await stack.authorise()), [field]: 'x'.repeat(43)}),
      ).toMatchObject(REFUSED);
    },
  );

  test('gives a token for 15 real minutes, wherever today has been moved', async () => {
    stack.clock.setToday('2031-05-05');
    const session = await stack.signIn();
    const {iat, exp} = decodeJwt(session.accessToken);
    expect(exp - iat).toBe(900);
    expect(iat * 1000).toBeLessThanOrEqual(Date.now());
    expect(await statusWith(session)).toBe(200);
    stack.clock.setToday(null);
  });
});

describe('refreshing', () => {
  test('can be repeated after a lost reply', async () => {
    const first = await stack.signIn();
    await refresh(first);
    const again = await refresh(first);
    const next = await refresh(again.body);
    expect(await statusWith(next.body)).toBe(200);
  });

  test('many times at once signs nobody out', async () => {
    const first = await stack.signIn();
    const answers = await Promise.all(
      Array.from({length: 8}, () => refresh(first)),
    );
    expect(answers.map(({status}) => status)).toEqual(Array(8).fill(200));
    expect((await refresh(answers[3].body)).status).toBe(200);
  });

  test('with a token whose successor has been used ends that session alone', async () => {
    const otherPhone = await stack.signIn('copied@example.com');
    const first = await stack.signIn('copied@example.com');
    const third = await refresh((await refresh(first)).body);

    expect(await refresh(first)).toMatchObject(ENDED);
    expect(await refresh(third.body)).toMatchObject(ENDED);
    expect(await statusWith(third.body)).toBe(401);
    expect(await statusWith(otherPhone)).toBe(200);
  });

  test('goes on after the database is restored to an earlier state', async () => {
    const first = await stack.signIn();
    const third = await refresh((await refresh(first)).body);
    await stack.server
      .get(DataSource)
      .query('update sessions set generation = 1 where member_id = $1', [
        first.profile.id,
      ]);
    expect((await refresh(third.body)).status).toBe(200);
  });

  test('neither kind of token stands in for the other', async () => {
    const {accessToken, refreshToken} = await stack.signIn();
    expect(await refresh({refreshToken: accessToken})).toMatchObject(ENDED);
    expect(await statusWith({accessToken: refreshToken})).toBe(401);
  });
});

test('signing out ends both tokens at once, and can be repeated', async () => {
  const session = await stack.signIn();
  expect(await statusWith(session)).toBe(200);
  expect((await signOut(session)).status).toBe(204);
  expect(await statusWith(session)).toBe(401);
  expect(await refresh(session)).toMatchObject(ENDED);
  expect((await signOut(session)).status).toBe(204);
});

test('the sweep removes only sessions that have been idle for 180 days', async () => {
  const sessions = {179: await stack.signIn(), 181: await stack.signIn()};
  for (const [days, {profile}] of Object.entries(sessions)) {
    await stack.server
      .get(DataSource)
      .query(
        'update sessions set refreshed_at = now() - $1::interval where member_id = $2',
        [`${days} days`, profile.id],
      );
  }
  await stack.server.get(SessionsService).sweep();
  expect(await statusWith(sessions[179])).toBe(200);
  expect(await statusWith(sessions[181])).toBe(401);
});
