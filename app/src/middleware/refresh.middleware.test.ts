import {failing} from '@tsumoreshi/dev/src/memory-device/memory-device';
import {
  quiet,
  signedInPhone,
} from '@tsumoreshi/dev/src/memory-device/test/phone';
import {Refusal, Unreachable} from './backend-errors';
import {createTokenSource} from './refresh.middleware';

const MINUTE = 60_000;
let server, phone, refreshes;

beforeEach(async () => {
  jest.useFakeTimers();
  ({server, phone} = await signedInPhone());
  refreshes = 0;
  phone.faults.backend = (name, proceed) => {
    refreshes += Number(name === 'refreshSession');
    return proceed();
  };
});
afterEach(() => jest.useRealTimers());

const call = () => phone.client.api.readProfile();
const moveClock = ms => jest.setSystemTime(Date.now() + ms);

test('calls that are refused together share one refresh', async () => {
  server.expireAccessTokens();
  await Promise.all([call(), call(), call()]);
  expect(refreshes).toBe(1);
});

test.each([0, 365, -365])(
  'a token is renewed in its last minute on a phone %i days ahead',
  async days => {
    const iat = Math.floor(Date.now() / 1000) - days * 86_400;
    const claims = btoa(JSON.stringify({iat, exp: iat + 900}));
    const held = {
      accessToken: `e30.${claims}.x`,
      refreshToken: 'r',
      receivedAt: Date.now(),
    };
    const tokens = createTokenSource(
      {refreshSession: async () => ({accessToken: 'renewed'})},
      {read: async () => held, keep: async () => {}},
      () => {},
    );
    moveClock(13.9 * MINUTE);
    expect(await tokens.current()).toBe(held.accessToken);
    moveClock(0.2 * MINUTE);
    expect(await tokens.current()).toBe('renewed');
  },
);

test.each([
  ['is lost', new Unreachable()],
  ['is a 503', new Refusal(503, {code: 'partner_unavailable'})],
  ['is a 429', new Refusal(429, {code: 'rate_limited'})],
])(
  'nobody is signed out when the reply to a refresh %s',
  async (_name, error) => {
    moveClock(20 * MINUTE);
    phone.faults.backend = (name, proceed) =>
      name === 'refreshSession'
        ? proceed().then(() => Promise.reject(error))
        : proceed();
    await expect(call()).rejects.toBe(error);
    delete phone.faults.backend;
    expect((await call()).id).toBe(phone.client.memberId);
  },
);

test('a refused refresh signs the member out, and is no verdict on the call that needed it', async () => {
  const {client} = phone;
  moveClock(20 * MINUTE);
  phone.faults.backend = failing(
    /refreshSession/,
    new Refusal(400, {code: 'invalid_input'}),
  );
  await expect(call()).rejects.toThrow(Unreachable);
  await quiet();
  expect(phone.session.get().expired).toBe(true);
  await expect(client.api.readProfile()).rejects.toThrow(Unreachable);
});

test('tokens that the keychain would not take are used, and stored once it will', async () => {
  phone.faults.keychain = failing(/write/);
  for (let round = 0; round < 2; round++) {
    moveClock(20 * MINUTE);
    await call();
  }
  delete phone.faults.keychain;
  await call();
  await phone.restart();
  expect((await call()).id).toBe(phone.client.memberId);
});
