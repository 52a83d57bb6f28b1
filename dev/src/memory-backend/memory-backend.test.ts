import {Unreachable} from '@tsumoreshi/app/src/middleware/backend-errors';
import {expectRefusal, newMember} from '../contract/test/members';
import {startMemoryServer} from '../contract/test/memory-server';
import {addManual, MARCH} from '../contract/test/samples';

let server, api;

beforeEach(async () => {
  jest.useFakeTimers();
  server = startMemoryServer();
  ({api} = await newMember(server));
});
afterEach(() => jest.useRealTimers());

async function entryCount() {
  server.setMode('online');
  return (await api.listEntries(MARCH)).entries.length;
}

test.each([
  ['offline', 0],
  ['reply-lost', 1],
])('%s fails a call, having stored %i entries', async (mode, count) => {
  server.setMode(mode);
  await expect(addManual(api)).rejects.toThrow(Unreachable);
  expect(await entryCount()).toBe(count);
});

test('slow carries a call out after its delay', async () => {
  server.setMode('slow', {delayMs: 4_000});
  void addManual(api);
  await jest.advanceTimersByTimeAsync(3_999);
  expect(await entryCount()).toBe(0);
  await jest.advanceTimersByTimeAsync(1);
  expect(await entryCount()).toBe(1);
});

test('refusing turns a change down with a reason, and still answers a read', async () => {
  server.setMode('refusing', {code: 'receipt_too_old'});
  await expectRefusal(addManual(api), 'receipt_too_old');
  expect((await api.listEntries(MARCH)).entries).toEqual([]);
});

test('a sign-in code expires, and a made-up one never works', async () => {
  await expectRefusal(
    server.openSession({...server.authorise(), code: '000000'}),
    'sign_in_refused',
  );
  const grant = server.authorise();
  jest.advanceTimersByTime(61_000);
  await expectRefusal(server.openSession(grant), 'sign_in_refused');
});
