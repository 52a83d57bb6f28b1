import {
  addManual,
  edit,
  FEBRUARY,
  item,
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
afterEach(() => jest.restoreAllMocks());

const keyOf = month => `cache/1/${phone.member.memberId}/month/${month}`;

test('a month fetched before an add and a delete neither hides the one nor revives the other', async () => {
  const old = await addManual(api);
  const release = holdReplies(phone, /listEntries/);
  void phone.fetchMonths();
  await quiet();
  const {id} = await phone.add();
  await phone.member.actions.remove(old);
  phone.member.endUndo();
  await phone.member.sendAll();
  await release();

  expect(await phone.shown()).toMatchObject([{id, status: 'registered'}]);
  await phone.restart();
  expect(await phone.shown()).toMatchObject([{id}]);
});

test('a slow download does not replace a later one', async () => {
  const release = holdReplies(phone, /listEntries/);
  void phone.member.months.download('2027-03');
  await quiet();
  delete phone.faults.backend;
  const entry = await addManual(api);
  await phone.fetchMonths();
  await release();
  expect(await phone.shown()).toEqual([entry]);
});

test('an entry stays in the outbox until its month is stored', async () => {
  phone.faults.storage = failing(/setMany/);
  const {id} = await phone.add();
  await phone.restart();
  expect(await phone.shown()).toMatchObject([{id, status: 'queued'}]);
  delete phone.faults.storage;
  await phone.member.sendAll();
  await phone.restart();
  expect(await phone.shown()).toMatchObject([{id, status: 'registered'}]);
});

test('a repeated answer does not replace a later version', async () => {
  server.setMode('reply-lost');
  await phone.add();
  server.setMode('online');
  const later = await edit(api, (await onServer())[0], {memo: 'later'});
  await phone.fetchMonths();
  await phone.member.sendAll();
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

test('an entry that another phone moved is counted once while only one month is fresh', async () => {
  await phone.add();
  const moved = await edit(api, (await onServer())[0], {date: '2027-02-28'});
  await phone.fetchMonths(FEBRUARY);
  expect(await phone.shown()).toEqual([moved]);
});

test('one accepted entry does not pass for a month that was never fetched', async () => {
  const opened = await addManual(api);
  await phone.change(opened, {date: '2020-01-01'});
  expect(await phone.member.months.restore('2020-01')).toBeUndefined();
});

test('a month of many pages and over 2 MB opens whole', async () => {
  for (let count = 0; count < 60; count++) {
    await addManual(api, {
      lines: Array.from({length: 100}, () => item('𠮷'.repeat(49), 5)),
    });
  }
  await phone.fetchMonths();
  const fetched = await phone.shown();
  await phone.restart();
  expect(fetched).toHaveLength(60);
  expect(JSON.stringify(await phone.shown())).toBe(JSON.stringify(fetched));
});

test.each(['{"savedAt":1,"da', '{"savedAt":1,"data":{}}', '3'])(
  'a month stored as %s is not cached, and the others are',
  async damaged => {
    await phone.add();
    await phone.storage.setItem(keyOf('2027-02'), damaged);
    await phone.restart();
    expect(await phone.member.months.restore('2027-02')).toBeUndefined();
    expect(await phone.shown()).toHaveLength(1);
  },
);

test('opening the book reads only the month that is asked for', async () => {
  await phone.member.prefetch();
  const read = [];
  phone.faults.storage = (_name, proceed, args) => {
    read.push(...args.flat());
    return proceed();
  };
  await phone.restart();
  await phone.shown(MARCH);
  expect(read).toEqual(['session', keyOf('2027-03')]);
});

describe('prefetching', () => {
  const stored = async () => (await phone.member.months.storedMonths()).sort();
  const aDayLater = () =>
    jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 86_500_000);

  test('keeps thirteen months and the next, and drops older ones', async () => {
    await phone.member.prefetch();
    aDayLater();
    server.clock.setToday('2027-06-01');
    await phone.member.prefetch();
    const months = await stored();
    expect([months.length, months[0], months.at(-1)]).toEqual([
      14,
      '2026-06',
      '2027-07',
    ]);
  });

  test('drops nothing however long the phone is offline', async () => {
    await phone.member.prefetch();
    const before = await stored();
    aDayLater();
    server.clock.setToday('2030-01-01');
    phone.network.setOnline(false);
    await phone.member.prefetch();
    expect(await stored()).toEqual(before);
  });

  test('fetches a month again within a day only when the whole book is refreshed', async () => {
    await phone.member.prefetch();
    const imported = await addManual(api, {date: '2026-08-01'});
    await phone.member.prefetch();
    expect(await phone.member.months.everyEntry()).toEqual([]);
    await phone.member.refreshBook();
    await quiet();
    expect(await phone.member.months.everyEntry()).toEqual([imported]);
  });
});
