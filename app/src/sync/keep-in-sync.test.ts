import {addManual, receipt} from '@tsumoreshi/dev/src/contract/test/samples';
import {
  quiet,
  signedInPhone,
} from '@tsumoreshi/dev/src/memory-device/test/phone';
import {keepInSync} from './keep-in-sync';

let server, phone, api, onServer, sync;

beforeEach(async () => {
  jest.useFakeTimers();
  ({server, phone, api, onServer} = await signedInPhone());
  sync = keepInSync(phone.client, phone.network);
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
  keepInSync(phone.client, phone.network);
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

test("shows another phone's change within twenty seconds, but asks nothing in the background", async () => {
  await quiet();
  const entry = await addManual(api);
  await jest.advanceTimersByTimeAsync(20_000);
  expect(await phone.shown()).toEqual([entry]);

  sync.sleep();
  await api.deleteEntry(entry.id);
  await jest.advanceTimersByTimeAsync(60_000);
  expect(await phone.shown()).toEqual([entry]);
  sync.wake();
  await quiet();
  expect(await phone.shown()).toEqual([]);
});

test('prefetches only after the first screen has had its turn', async () => {
  await quiet();
  expect((await phone.client.book.cache.indexes()).size).toBe(2);
  await jest.advanceTimersByTimeAsync(5_000);
  expect((await phone.client.book.cache.indexes()).size).toBe(14);
});

test('leaves no timer once stopped', () => {
  jest.advanceTimersByTime(0);
  sync.stop();
  expect(jest.getTimerCount()).toBe(0);
});
