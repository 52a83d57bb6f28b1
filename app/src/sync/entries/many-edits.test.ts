import {addManual} from '@tsumoreshi/dev/src/contract/test/samples';
import {
  holdReplies,
  quiet,
  signedInPhone,
} from '@tsumoreshi/dev/src/memory-device/test/phone';

const EDITS = 20;
const UNCACHED_DAY = '2020-01-10';

let phone, api;

const arrived = async () =>
  (
    await api.listEntries({from: UNCACHED_DAY, to: UNCACHED_DAY})
  ).entries.filter(({memo}) => memo === 'edited');

beforeEach(async () => {
  ({phone, api} = await signedInPhone());
  const edits = [];
  for (let count = 0; count < EDITS; count++) {
    const before = await addManual(api, {date: UNCACHED_DAY});
    edits.push({before, after: {...before, memo: 'edited'}});
  }
  await phone.client.book.entries.storeEdits(edits);
});

test('edits go four at a time', async () => {
  const release = holdReplies(phone, /changeEntry/);
  void phone.client.sendAll();
  await quiet();
  expect(await arrived()).toHaveLength(4);
  await release();
  expect(await arrived()).toHaveLength(EDITS);
});

test('the feed confirms them, though their month is not cached', async () => {
  const calls = [];
  phone.faults.backend = (name, proceed) => {
    calls.push(name);
    return proceed();
  };
  await phone.client.sendAll();
  expect(calls).toEqual([...Array(EDITS).fill('changeEntry'), 'readChanges']);
  expect(phone.client.outbox.list()).toEqual([]);
});
