import {receipt} from '@tsumoreshi/dev/src/contract/test/samples';
import {failing} from '@tsumoreshi/dev/src/memory-device/memory-device';
import {createMemoryServices} from '@tsumoreshi/dev/src/memory-device/memory-services';
import {
  holdReplies,
  quiet,
  signedInPhone,
} from '@tsumoreshi/dev/src/memory-device/test/phone';
import {Unreachable} from '../middleware/backend-errors';
import {createSession} from './session';

let server, phone, elsewhere, onServer;

beforeEach(async () => {
  ({server, phone, api: elsewhere, onServer} = await signedInPhone());
});

async function queue(count = 1) {
  phone.network.setOnline(false);
  await Promise.all(Array.from({length: count}, () => phone.add(receipt())));
  phone.network.setOnline(true);
}

test("a member's queue is neither shown to the next nor sent by them, and goes when the first returns", async () => {
  await queue(3);
  await phone.session.signOut();
  await phone.signIn('b@example.com');
  await phone.client.sendAll();
  await phone.refresh();
  expect([await phone.shown(), await onServer()]).toEqual([[], []]);

  await phone.session.signOut();
  await phone.signIn('a@example.com');
  await phone.client.sendAll();
  expect(await onServer()).toHaveLength(3);
});

test('signing out clears tokens and caches, even of replies that come later, and ends the session', async () => {
  const {refreshToken} = JSON.parse(await phone.keychain.read());
  const {api} = phone.client;
  const release = holdReplies(phone, /readChanges|refreshSession/);
  void phone.refresh();
  await quiet();
  server.expireAccessTokens();
  api.readProfile().catch(() => {});
  await quiet();
  await phone.session.signOut();
  await release();

  expect([
    await phone.keychain.read(),
    await phone.storage.getAllKeys(),
  ]).toEqual([null, [expect.stringMatching(/^account/)]]);
  expect(phone.session.get()).toEqual({
    state: 'signedOut',
    client: null,
    expired: false,
  });
  await expect(server.refreshSession(refreshToken)).rejects.toThrow(
    'session_ended',
  );
});

test('a reply from before signing out cannot overwrite what was queued after signing in again', async () => {
  const release = holdReplies(phone, /uploadPhoto/);
  await phone.add(receipt());
  await phone.session.signOut();
  await phone.signIn('a@example.com');
  phone.network.setOnline(false);
  await phone.change((await phone.shown())[0], {memo: 'later'});
  await release();
  await phone.restart();
  expect(await phone.shown()).toMatchObject([{memo: 'later'}]);
});

test("a call never goes out under another member's tokens", async () => {
  await queue();
  const mark = await phone.storage.getItem('session');
  await phone.signIn('b@example.com');
  await phone.storage.setItem('session', mark);
  await phone.restart();
  const {client} = phone;
  await client.sendAll();
  await quiet();
  expect(client.outbox.list()).toMatchObject([{version: null}]);
  expect(phone.session.get().state).toBe('signedOut');
});

test('a session that the server ends says so, and keeps the queue', async () => {
  await queue();
  server.endSessions();
  await phone.client.sendAll();
  await quiet();
  expect(phone.session.get()).toEqual({
    state: 'signedOut',
    client: null,
    expired: true,
  });
  await phone.signIn('a@example.com');
  expect(await phone.shown()).toMatchObject([{status: 'queued'}]);
});

test('a locked keychain opens the book, and sends once it is unlocked', async () => {
  phone.faults.keychain = failing(/./);
  await phone.restart();
  await phone.add(receipt());
  expect(await phone.shown()).toMatchObject([{status: 'queued'}]);
  delete phone.faults.keychain;
  await phone.client.sendAll();
  expect(await onServer()).toHaveLength(1);
});

test('tokens that outlived an uninstall sign nobody in', async () => {
  await phone.storage.removeMany(await phone.storage.getAllKeys());
  await phone.restart();
  expect([phone.session.get().state, await phone.keychain.read()]).toEqual([
    'signedOut',
    null,
  ]);
});

test('storage that fails at one launch does not cost the session', async () => {
  phone.faults.storage = failing(/getItem/);
  await phone.restart();
  delete phone.faults.storage;
  await phone.restart();
  await phone.add();
  expect(await onServer()).toHaveLength(1);
});

test('a session stored in format 1 opens', async () => {
  const {accessToken, refreshToken, profile} = await server.openSession(
    server.authorise(),
  );
  await phone.storage.setItem(
    'session',
    `{"format":1,"memberId":"${profile.id}"}`,
  );
  await phone.keychain.write(
    `{"format":1,"memberId":"${profile.id}","accessToken":"${accessToken}","refreshToken":"${refreshToken}","receivedAt":0}`,
  );
  await phone.restart();
  expect(await phone.client.api.readProfile()).toEqual(profile);
});

describe('deleting the account', () => {
  test("wipes that member's queue and files, and nobody else's", async () => {
    await queue();
    await phone.session.signOut();
    const left = async () => [
      await phone.storage.getAllKeys(),
      await phone.files.list(),
    ];
    const others = await left();
    await phone.signIn('b@example.com');
    await queue();
    await phone.session.deleteAccount();
    expect(others.flat()).toHaveLength(3);
    expect(await left()).toEqual(others);
    expect(phone.session.get()).toMatchObject({
      state: 'signedOut',
      expired: false,
    });
  });

  test.each([
    [
      'whose reply was lost',
      async () => {
        server.setMode('reply-lost');
        await expect(phone.session.deleteAccount()).rejects.toThrow(
          Unreachable,
        );
        server.setMode('online');
      },
    ],
    [
      'that was killed before the wipe',
      async () => {
        phone.faults.files = () => new Promise(phone.kill);
        void phone.session.deleteAccount();
        await quiet();
        delete phone.faults.files;
        await phone.restart();
      },
    ],
    ['made on another phone', () => elsewhere.deleteAccount()],
  ])(
    'wipes the phone at the next call after a deletion %s',
    async (_how, leave) => {
      await queue();
      await leave();
      await phone.client?.sendAll();
      await quiet();
      expect([
        await phone.storage.getAllKeys(),
        await phone.files.list(),
      ]).toEqual([[], []]);
      expect(phone.session.get()).toMatchObject({
        state: 'signedOut',
        expired: false,
      });
    },
  );

  test('changes nothing offline', async () => {
    await queue();
    phone.network.setOnline(false);
    await expect(phone.session.deleteAccount()).rejects.toThrow(Unreachable);
    expect(await phone.shown()).toHaveLength(1);
  });
});

test('signing in resolves quietly when cancelled, and rejects when it fails', async () => {
  const services = createMemoryServices();
  const session = createSession(services);
  await session.restore();
  services.backend.setMode('refusing', {code: 'sign_in_refused'});
  await expect(session.signIn()).rejects.toThrow('sign_in_refused');
  services.signInBrowser.authorise = async () => null;
  await session.signIn();
  expect(session.get().state).toBe('signedOut');
});
