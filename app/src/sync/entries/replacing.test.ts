import {manual, receipt} from '@tsumoreshi/dev/src/contract/test/samples';
import {
  quiet,
  signedInPhone,
} from '@tsumoreshi/dev/src/memory-device/test/phone';
import {v4 as uuid} from 'uuid';

let server, phone, api, onServer;

async function start() {
  ({server, phone, api, onServer} = await signedInPhone());
}

beforeEach(() => {
  jest.useFakeTimers();
  return start();
});
afterEach(() => jest.useRealTimers());

const sources = entries => entries.map(({source}) => source);
const everywhere = async () => [
  sources(await phone.shown()),
  sources(await onServer()),
];

async function type() {
  await phone.add(manual({totalYen: 526}));
  return (await phone.shown())[0];
}

test.each(['sent', 'unsent'])(
  'offline, a receipt takes the place of an entry that is %s',
  async state => {
    phone.network.setOnline(state === 'sent');
    const replaces = await type();
    phone.network.setOnline(false);
    await phone.add(receipt(), {replaces});
    await phone.restart();
    expect(sources(await phone.shown())).toEqual(['receipt']);
    await phone.reconnect();
    expect(await everywhere()).toEqual([['receipt'], ['receipt']]);
    expect(phone.unsent()).toEqual([]);
  },
);

test('a receipt stands for the rows of the entry that it replaces', async () => {
  const replaces = await type();
  const {id} = await api.startImport({
    id: uuid(),
    fileName: 'JCB',
    categories: [],
  });
  const pair = {
    entryId: replaces.id,
    source: 'jcb',
    date: replaces.date,
    rowKeys: ['a'],
  };
  await api.addImportedEntries(id, [], [pair]);
  await phone.add(receipt(), {replaces});
  expect((await api.findKnownRows(['a'])).entries).toMatchObject([
    {id: (await onServer())[0].id, state: 'paired'},
  ]);
});

test.each([
  ['discard', 'manual'],
  ['requeue', 'receipt'],
])('after a refusal, %s leaves only the %s entry', async (way, left) => {
  const replaces = await type();
  server.backend.setMode('refusing');
  await phone.add(receipt(), {replaces});
  server.backend.setMode('online');
  await phone.reconnect();
  expect(await everywhere()).toEqual([['receipt'], ['manual']]);
  await phone.settle(way);
  await quiet();
  expect(await everywhere()).toEqual([[left], [left]]);
});

test('an edit that another phone made meanwhile is not deleted unseen', async () => {
  const replaces = await type();
  await api.changeEntry(replaces.id, {
    memo: 'theirs',
    operationId: uuid(),
    baseVersion: 1,
  });
  await phone.add(receipt(), {replaces});
  expect(await phone.shown()).toContainEqual(
    expect.objectContaining({memo: 'theirs', status: 'failed'}),
  );
});

test('a kill at any write leaves the purchase in the book once', async () => {
  for (let allowed = 1, wasKilled = true; wasKilled; allowed++) {
    await start();
    const replaces = await type();
    let writes = 0;
    phone.faults.storage = (name, proceed) =>
      /^(set|remove)/.test(name) && ++writes > allowed
        ? new Promise(() => {})
        : proceed();
    await phone.add(receipt(), {replaces});
    wasKilled = writes > allowed;
    phone.faults.storage = undefined;
    await phone.restart();
    await phone.refresh();
    expect(sources(await phone.shown())).toEqual(['receipt']);
    await phone.reconnect();
    expect(await everywhere()).toEqual([['receipt'], ['receipt']]);
  }
});
