import {receipt} from '@tsumoreshi/dev/src/contract/test/samples';
import {
  quiet,
  signedInPhone,
} from '@tsumoreshi/dev/src/memory-device/test/phone';
import {keepInSync} from './keep-in-sync';

let server, phone, onServer, sync;

beforeEach(async () => {
  jest.useFakeTimers();
  ({server, phone, onServer} = await signedInPhone());
  sync = keepInSync(phone.member, phone.network);
});
afterEach(() => jest.useRealTimers());

async function queueWhileServerIsDown() {
  server.setMode('offline');
  await phone.add(receipt());
  server.setMode('online');
}

test('sends on launch', async () => {
  await queueWhileServerIsDown();
  await phone.restart();
  keepInSync(phone.member, phone.network);
  await quiet();
  expect(await onServer()).toHaveLength(1);
});

test('sends on reconnecting', async () => {
  phone.network.setOnline(false);
  await phone.add(receipt());
  phone.network.setOnline(true);
  await quiet();
  expect(await onServer()).toHaveLength(1);
});

test('sends within fifteen seconds of the server coming back, however long it was away', async () => {
  await queueWhileServerIsDown();
  server.setMode('offline');
  await jest.advanceTimersByTimeAsync(3_600_000);
  server.setMode('online');
  await jest.advanceTimersByTimeAsync(15_000);
  expect(await onServer()).toHaveLength(1);
});

test('prefetches only after the first screen has had its turn', async () => {
  await quiet();
  expect(await phone.member.months.storedMonths()).toHaveLength(2);
  await jest.advanceTimersByTimeAsync(5_000);
  expect(await phone.member.months.storedMonths()).toHaveLength(14);
});

test('leaves no timer once stopped', () => {
  jest.advanceTimersByTime(0);
  sync.stop();
  expect(jest.getTimerCount()).toBe(0);
});
