import {manual, receipt} from '@tsumoreshi/dev/src/contract/test/samples';
import {failing} from '@tsumoreshi/dev/src/memory-device/memory-device';
import {
  quiet,
  signedInPhone,
} from '@tsumoreshi/dev/src/memory-device/test/phone';
import {Unreachable} from '../../middleware/backend-errors';
import {UNDO_WINDOW_MS} from './undo-holds';

let server, phone, onServer;

beforeEach(async () => {
  jest.useFakeTimers();
  ({server, phone, onServer} = await signedInPhone());
});
afterEach(() => jest.useRealTimers());

const removeFirst = async () =>
  phone.client.book.entries.remove((await phone.shown())[0]);

describe('adding', () => {
  test('is one small write, however much is queued', async () => {
    phone.network.setOnline(false);
    await Promise.all(Array.from({length: 20}, () => phone.add()));
    const calls = [];
    phone.faults.storage = (name, proceed, args) => {
      calls.push([name, JSON.stringify(args).length < 1_000]);
      return proceed();
    };
    await phone.add();
    expect(calls).toEqual([['setItem', true]]);
  });

  test('rejects when storage fails, and then nothing is shown or sent', async () => {
    phone.faults.storage = failing(/setItem/);
    await expect(phone.add()).rejects.toThrow();
    await phone.client.sendAll();
    expect([await phone.shown(), await onServer()]).toEqual([[], []]);
  });

  test('rejects content that the server would refuse', async () => {
    await expect(phone.add(manual({totalYen: 0}))).rejects.toThrow('above 0');
  });

  test.each([
    ['a queued receipt', receipt, false, false],
    ['an accepted receipt', receipt, true, false],
    ['an accepted manual entry', manual, true, true],
  ])(
    '%s again after a kill makes one entry, as last typed',
    async (_name, content, online, look) => {
      phone.network.setOnline(online);
      const draft = await phone.add(content());
      await phone.restart();
      await (look && phone.shown());
      await phone.client.book.entries.add(draft);
      await phone.client.book.entries.add({
        ...draft,
        content: {...draft.content, memo: 'edited'},
      });
      await phone.reconnect();
      expect(await onServer()).toMatchObject([{id: draft.id, memo: 'edited'}]);
    },
  );

  test.each([
    ['receipt', receipt],
    ['manual entry', manual],
  ])(
    'an accepted %s again, edited, keeps the edit though its month is not in memory',
    async (_name, content) => {
      const draft = await phone.add(content());
      await phone.restart();
      await phone.add(
        {...draft.content, memo: 'edited'},
        {id: draft.id, photoName: draft.photoName},
      );
      expect(await onServer()).toMatchObject([{memo: 'edited'}]);
    },
  );

  test("remembers a receipt's corrections for use offline", async () => {
    const corrections = {
      stores: [{key: '0312345678', storeName: 'みどり商店'}],
      items: [],
    };
    await phone.add(receipt(), {corrections});
    phone.network.setOnline(false);
    await phone.restart();
    expect(await phone.client.book.cache.corrections()).toEqual(corrections);
  });
});

describe('waiting for the answer', () => {
  test('gives up after three seconds, while the entry goes on', async () => {
    server.setMode('slow', {delayMs: 2_000});
    const {id} = await phone.add(receipt());
    const first = phone.client.book.entries.waitForRegistration(id);
    await jest.advanceTimersByTimeAsync(3_000);
    await first;
    expect(phone.unsent()).toHaveLength(1);
    const second = phone.client.book.entries.waitForRegistration(id);
    await jest.advanceTimersByTimeAsync(2_000);
    await second;
    expect(phone.client.pointsOf(id)).toMatchObject({result: 'earned'});
  });

  test('takes no time offline', async () => {
    phone.network.setOnline(false);
    const {id} = await phone.add(receipt());
    await phone.client.book.entries.waitForRegistration(id);
    expect(phone.unsent()).toMatchObject([{state: 'queued'}]);
  });
});

describe('deleting', () => {
  test('hides the entry, and sends nothing while Undo is offered', async () => {
    await phone.add(receipt());
    const {undo} = await removeFirst();
    await jest.advanceTimersByTimeAsync(UNDO_WINDOW_MS);
    await phone.client.sendAll();
    expect(await phone.shown()).toEqual([]);

    await undo();
    await jest.advanceTimersByTimeAsync(60_000);
    expect(await onServer()).toHaveLength(1);
    expect(await phone.shown()).toEqual(await onServer());
  });

  test('twice in quick succession leaves each undoable', async () => {
    await phone.add();
    await phone.add();
    const removals = [await removeFirst(), await removeFirst()];
    await Promise.all(removals.map(({undo}) => undo()));
    await jest.advanceTimersByTimeAsync(60_000);
    expect(await onServer()).toMatchObject([{version: 1}, {version: 1}]);
    expect(await phone.shown()).toHaveLength(2);
  });

  test('then removes the entry and its photo, and cannot be undone', async () => {
    await phone.add(receipt());
    const [{id, receiptImageKey}] = await onServer();
    const calls = [];
    phone.faults.backend = (name, proceed, args) => {
      calls.push([name, ...args]);
      return proceed();
    };
    const {undo} = await removeFirst();
    await jest.advanceTimersByTimeAsync(2 * UNDO_WINDOW_MS);
    expect(calls.slice(0, 2)).toEqual([
      ['deleteEntry', id, 1],
      ['deletePhoto', receiptImageKey],
    ]);
    await expect(undo()).rejects.toThrow('too late');
  });

  test('goes through after a kill during the Undo window', async () => {
    await phone.add();
    await removeFirst();
    await phone.restart();
    expect(await phone.shown()).toEqual([]);
    await phone.client.sendAll();
    expect(await onServer()).toEqual([]);
  });

  test('a receipt that never left the phone uploads nothing', async () => {
    phone.network.setOnline(false);
    await phone.add(receipt());
    await removeFirst();
    await phone.restart();
    phone.faults.backend = failing(/uploadPhoto|addEntry/);
    await phone.reconnect();
    expect([phone.unsent(), await phone.files.list()]).toEqual([[], []]);
  });

  test('is not undone by its own create arriving late', async () => {
    let arriveLate;
    phone.faults.backend = (_name, proceed) => {
      arriveLate = proceed;
      return Promise.reject(new Unreachable());
    };
    await phone.add();
    delete phone.faults.backend;
    await removeFirst();
    await jest.advanceTimersByTimeAsync(2 * UNDO_WINDOW_MS);
    await expect(arriveLate()).rejects.toThrow('entry_deleted');
  });
});

test('discarding a refused receipt removes it and its photo', async () => {
  const {id} = await phone.add(receipt({date: '2027-03-11'}));
  await phone.client.book.entries.discard({id});
  await quiet();
  expect([
    await phone.shown(),
    phone.unsent(),
    await phone.files.list(),
  ]).toEqual([[], [], []]);
});
