import {manual, receipt} from '@tsumoreshi/dev/src/contract/test/samples';
import {failing} from '@tsumoreshi/dev/src/memory-device/memory-device';
import {
  holdReplies,
  quiet,
  signedInPhone,
} from '@tsumoreshi/dev/src/memory-device/test/phone';
import {Refusal, Unreachable} from '../../middleware/backend-errors';

let server, phone, api, onServer;

beforeEach(async () => {
  ({server, phone, api, onServer} = await signedInPhone());
});

function stateOf(id) {
  const {state = 'registered', failure} =
    phone.unsent().find(one => one.id === id) ?? {};
  return {
    status: state,
    failure,
    points: phone.client.pointsOf(id) ?? undefined,
  };
}
const refusal = status =>
  new Refusal(status, {
    code: 'any',
    reason: 'Because',
    fields: [],
    requestId: '1',
  });
const firstShown = async () => (await phone.shown())[0];

describe('a receipt', () => {
  test('whose reply is lost makes one entry and one award, and shows the original result', async () => {
    phone.faults.backend = (name, proceed) =>
      name === 'addEntry'
        ? proceed().then(() => Promise.reject(new Unreachable()))
        : proceed();
    const {id} = await phone.add(receipt());
    expect([stateOf(id).status, (await onServer()).length]).toEqual([
      'queued',
      1,
    ]);

    delete phone.faults.backend;
    await phone.client.sendAll();
    expect(stateOf(id)).toMatchObject({
      status: 'registered',
      points: {result: 'earned'},
    });
    expect(await onServer()).toHaveLength(1);
    expect((await api.listAwards()).awards).toHaveLength(1);
  });

  test('registered offline arrives with its photo after a kill', async () => {
    phone.network.setOnline(false);
    const {id} = await phone.add(receipt());
    await phone.restart();
    expect(await phone.shown()).toMatchObject([{id, status: 'queued'}]);

    await phone.reconnect();
    const [entry] = await onServer();
    expect(await phone.shown()).toEqual([{...entry, id}]);
    expect(
      (await api.downloadPhoto(entry.receiptImageKey)).size,
    ).toBeGreaterThan(0);
    expect(await phone.files.list()).toEqual([]);
  });

  test('still uploads after the system has emptied the cache folder', async () => {
    server.setMode('offline');
    const {photoName} = await phone.add(receipt());
    const photo = await phone.files.formPart(photoName);
    phone.emptyCacheFolder();
    server.setMode('online');
    await phone.client.sendAll();
    expect(await api.downloadPhoto((await firstShown()).receiptImageKey)).toBe(
      photo,
    );
  });

  test('uploads again if the server no longer has its photo', async () => {
    phone.faults.backend = failing(/addEntry/, new Unreachable());
    const {id} = await phone.add(receipt());
    await api.deletePhoto((await api.findUpload(id)).key);
    delete phone.faults.backend;
    await phone.client.sendAll();
    expect(stateOf(id)).toMatchObject({points: {result: 'earned'}});
  });

  test('that was refused earns once it is mended', async () => {
    const {id} = await phone.add(receipt({date: '2027-03-11'}));
    expect(stateOf(id)).toMatchObject({
      status: 'failed',
      failure: {code: 'receipt_in_future'},
    });
    await phone.change(await firstShown(), {date: '2027-03-09'});
    expect(stateOf(id)).toMatchObject({points: {result: 'earned'}});
  });

  test.each([
    ['photo_unreadable', () => phone.keepPhoto(new Blob(['words']))],
    ['photo_missing', async () => 'gone.jpg'],
  ])(
    'that fails with %s is kept as a manual entry when it is resent',
    async (code, photo) => {
      const {id, content} = await phone.add(receipt(), {
        photoName: await photo(),
      });
      expect(stateOf(id).failure.code).toBe(code);
      await phone.change(await firstShown(), {});
      expect(await onServer()).toMatchObject([
        {source: 'manual', totalYen: content.totalYen},
      ]);
      expect(await phone.files.list()).toEqual([]);
    },
  );
});

describe('a refusal', () => {
  test.each([401, 408, 429, 500, 503])(
    'with %i leaves the entry queued',
    async status => {
      phone.faults.backend = failing(/addEntry/, refusal(status));
      expect(stateOf((await phone.add()).id)).toEqual({status: 'queued'});
    },
  );

  test('with any other 4xx fails the entry, which keeps its reason and is not sent again', async () => {
    server.setMode('refusing', {reason: 'Not today'});
    await phone.add();
    server.setMode('online');
    await phone.restart();
    await phone.client.sendAll();
    expect(await phone.shown()).toMatchObject([
      {status: 'failed', failure: {reason: 'Not today'}},
    ]);
    expect(await onServer()).toEqual([]);
  });

  test('of one entry with 503 holds up no other', async () => {
    phone.network.setOnline(false);
    const stuck = await phone.add();
    const other = await phone.add();
    await phone.restart();
    const sent = [];
    phone.faults.backend = (name, proceed, [{id} = {}]) => {
      sent.push(...(id ? [id] : []));
      return id === stuck.id ? Promise.reject(refusal(503)) : proceed();
    };
    await phone.reconnect();
    expect(sent).toEqual([stuck.id, other.id]);
    expect([stateOf(stuck.id).status, stateOf(other.id).status]).toEqual([
      'queued',
      'registered',
    ]);
  });

  test('or any other fault sends that entry last in the next round', async () => {
    phone.network.setOnline(false);
    const tried = await phone.add();
    const untried = await phone.add();
    await phone.restart();
    await phone.client.book.entries.waitForRegistration(tried.id);
    await phone.reconnect();
    expect(await onServer()).toMatchObject([{id: tried.id}, {id: untried.id}]);
  });

  test('of a delete shows the entry again as failed, and sending it again deletes it', async () => {
    await phone.add(manual({memo: 'kept'}));
    server.setMode('refusing');
    await phone.client.book.entries.remove(await firstShown());
    phone.client.endUndo();
    await phone.client.sendAll();
    expect(await phone.shown()).toMatchObject([
      {memo: 'kept', status: 'failed'},
    ]);
    server.setMode('online');
    await phone.settle('requeue');
    expect([await phone.shown(), await onServer()]).toEqual([[], []]);
  });
});

describe('an edit', () => {
  test('is no conflict with an earlier one whose reply was lost', async () => {
    await phone.add();
    server.setMode('reply-lost');
    for (const memo of ['one', 'two', 'three']) {
      await phone.change(await firstShown(), {memo});
    }
    server.setMode('online');
    await phone.client.sendAll();
    expect(await onServer()).toMatchObject([{memo: 'three', version: 3}]);
  });

  test("is not overtaken by this phone's own, accepted while the form was open", async () => {
    const release = holdReplies(phone, /addEntry/);
    await phone.add();
    await phone.change(await firstShown(), {memo: 'one'});
    const opened = await firstShown();
    await release();
    await phone.change(opened, {memo: 'two'});
    expect(await onServer()).toMatchObject([{memo: 'two'}]);
  });

  test('that changes nothing sends nothing', async () => {
    await phone.add();
    await phone.change(await firstShown(), {});
    expect(await onServer()).toMatchObject([{version: 1}]);
  });

  test('carries its corrections', async () => {
    const corrections = {stores: [{key: '03', storeName: 'みどり'}], items: []};
    await phone.add();
    const opened = await firstShown();
    await phone.client.book.entries.change(
      opened,
      {...opened, storeName: 'みどり'},
      corrections,
    );
    await quiet();
    expect(await api.listCorrections()).toEqual(corrections);
  });

  test('of a queued receipt replaces a date that would now be too old', async () => {
    phone.network.setOnline(false);
    const {id} = await phone.add(receipt({date: '2026-12-10'}));
    const [opened] = await phone.shown({from: '2026-12-01', to: '2026-12-31'});
    await phone.change(opened, {date: '2027-03-10'});
    server.clock.setToday('2027-03-11');
    await phone.reconnect();
    expect(stateOf(id)).toMatchObject({points: {result: 'earned'}});
  });
});

test('a create that arrived and was deleted elsewhere does not come back', async () => {
  server.setMode('reply-lost');
  const {id} = await phone.add();
  server.setMode('online');
  await api.deleteEntry(id);
  await phone.client.sendAll();
  await quiet();
  expect([await phone.shown(), phone.unsent()]).toEqual([[], []]);
});

test('a new entry does not wait for a backlog that hangs', async () => {
  const release = holdReplies(phone, /uploadPhoto/);
  await phone.add(receipt());
  void phone.client.sendAll();
  expect(stateOf((await phone.add()).id).status).toBe('registered');
  await release();
});
