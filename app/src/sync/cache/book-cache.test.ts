import {
  addManual,
  edit,
  FEBRUARY,
  item,
  manual,
  MARCH,
} from '@tsumoreshi/dev/src/contract/test/samples';
import {failing} from '@tsumoreshi/dev/src/memory-device/memory-device';
import {
  holdReplies,
  quiet,
  signedInPhone,
} from '@tsumoreshi/dev/src/memory-device/test/phone';

let server, phone, api, onServer;

beforeEach(async () => {
  ({server, phone, api, onServer} = await signedInPhone());
});

const keyOf = name => `cache/1/${phone.client.accountKey}/books/own/${name}`;
const JANUARY = {from: '2027-01-01', to: '2027-01-31'};

function watchCalls() {
  const calls = [];
  phone.faults.backend = (name, proceed) => {
    calls.push(name);
    return proceed();
  };
  return calls;
}

test('a slow download neither hides what was added meanwhile nor revives what was deleted', async () => {
  const old = await addManual(api, {date: JANUARY.from});
  const release = holdReplies(phone, /listEntries/);
  void phone.refresh(JANUARY);
  await quiet();
  const {id} = await phone.add(manual({date: JANUARY.to}));
  await api.deleteEntry(old.id);
  await phone.refresh();
  await release();

  expect(await phone.shown(JANUARY)).toMatchObject([{id}]);
  await phone.restart();
  expect(await phone.shown(JANUARY)).toMatchObject([{id}]);
});

test('a full disk hides no change, and a restart loses none', async () => {
  phone.faults.storage = failing(/setMany/);
  const theirs = await addManual(api, {date: MARCH.from});
  const {id} = await phone.add();
  expect(await phone.shown()).toMatchObject([{id}, theirs]);
  await phone.restart();
  expect(await phone.shown()).toMatchObject([{id, status: 'registered'}]);

  delete phone.faults.storage;
  await phone.refresh();
  await phone.restart();
  expect(await phone.shown()).toEqual(await onServer());
  expect(phone.client.outbox.list()).toEqual([]);
});

test('a record that cannot be read costs only itself, and is fetched again after an update', async () => {
  const sound = await addManual(api);
  const {id, date} = await addManual(api);
  phone.faults.backend = async (_name, proceed) => ({
    ...(await proceed()),
    entries: [sound],
    unreadable: [{kind: 'entry', id, date}, {kind: 'budget'}],
  });
  const incomplete = async ({cache} = phone.client.book) =>
    [
      await cache.month('2027-02'),
      await cache.month('2027-03'),
      await cache.records(),
    ].map(one => one.incomplete);
  await phone.refresh();
  expect(await phone.shown()).toEqual([sound]);
  expect(await incomplete()).toEqual([false, true, true]);

  delete phone.faults.backend;
  await phone.restart();
  await phone.refresh();
  expect(await phone.shown()).toHaveLength(2);
  expect(await incomplete()).toEqual([false, false, false]);
});

test('a repeated answer does not replace a later version', async () => {
  server.setMode('reply-lost');
  await phone.add();
  server.setMode('online');
  const later = await edit(api, (await onServer())[0], {memo: 'later'});
  await phone.refresh();
  await phone.client.sendAll();
  expect(await phone.shown()).toEqual([later]);
});

test('an edit moves an entry between months that are only in storage', async () => {
  await phone.add();
  phone.network.setOnline(false);
  await phone.change((await phone.shown())[0], {date: '2027-02-28'});
  expect(await phone.shown(MARCH)).toEqual([]);
  await phone.restart();
  await phone.reconnect();
  expect(await phone.shown(MARCH)).toEqual([]);
  expect(await phone.shown(FEBRUARY)).toMatchObject([{status: 'registered'}]);
});

test('an entry that another phone moved is counted once', async () => {
  await phone.add();
  const moved = await edit(api, (await onServer())[0], {date: '2027-02-28'});
  await phone.refresh(FEBRUARY);
  expect(await phone.shown()).toEqual([moved]);
});

test('one accepted entry does not pass for a month that was never fetched', async () => {
  const opened = await addManual(api);
  await phone.change(opened, {date: '2020-01-01'});
  expect(await phone.client.book.cache.month('2020-01')).toBeUndefined();
});

test('a month of many pages and over 2 MB opens whole', async () => {
  for (let count = 0; count < 60; count++) {
    await addManual(api, {
      lines: Array.from({length: 100}, () => item('𠮷'.repeat(49), 5)),
    });
  }
  await phone.refresh();
  const fetched = await phone.shown();
  await phone.restart();
  expect(fetched).toHaveLength(60);
  expect(JSON.stringify(await phone.shown())).toBe(JSON.stringify(fetched));
});

test.each(['{"savedAt":1,"da', '{"savedAt":1,"data":{}}', '3'])(
  'a month stored as %s is not cached, and the others are',
  async damaged => {
    await phone.add();
    await phone.storage.setItem(keyOf('month/2027-02'), damaged);
    await phone.restart();
    expect(await phone.client.book.cache.month('2027-02')).toBeUndefined();
    expect(await phone.shown()).toHaveLength(1);
  },
);

test('opening the book reads only the month that is asked for', async () => {
  await phone.client.book.prefetch();
  const read = [];
  phone.faults.storage = (_name, proceed, args) => {
    read.push(...args.flat());
    return proceed();
  };
  await phone.restart();
  await phone.shown(MARCH);
  expect(read.filter(key => key.includes('/books/'))).toEqual([
    keyOf('records'),
    keyOf('month/2027-03'),
  ]);
});

test.each(['records', 'index/2027-03'])(
  'a month misses no change when %s is damaged',
  async name => {
    const {id} = await phone.add();
    await phone.storage.setItem(keyOf(name), '{');
    await api.deleteEntry(id);
    await phone.restart();
    await phone.refresh();
    expect(await phone.shown()).toEqual([]);
  },
);

test('thirteen months and the next are downloaded once, and then follow the feed', async () => {
  await phone.client.book.prefetch();
  expect((await phone.client.book.cache.indexes()).size).toBe(14);
  const imported = await addManual(api, {date: '2026-08-01'});
  server.clock.setToday('2027-03-20');
  await phone.restart();
  const calls = watchCalls();
  await phone.refresh();
  await phone.client.book.prefetch();
  expect(await phone.shown({from: imported.date, to: imported.date})).toEqual([
    imported,
  ]);
  expect(calls).not.toContain('listEntries');
});
