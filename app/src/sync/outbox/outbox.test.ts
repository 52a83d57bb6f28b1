import {addManual} from '@tsumoreshi/dev/src/contract/test/samples';
import {signedInPhone} from '@tsumoreshi/dev/src/memory-device/test/phone';
import FORMAT_1 from '../test/outbox-format-1.json';

let phone, api, onServer;

beforeEach(async () => {
  ({phone, api, onServer} = await signedInPhone());
});

const keyOf = id => `outbox/${phone.client.memberId}/${id}`;

// Phones hold values like these. A new format gets a file of its own, and this one is never edited.
test('an outbox stored in format 1 opens whole, and is sent', async () => {
  const {create, twoEdits, removal, failed} = FORMAT_1;
  await addManual(api, {id: twoEdits.id});
  await addManual(api, {id: removal.id});
  await phone.refresh();
  await phone.files.keep(phone.newPicture().uri, 'receipt.jpg');
  for (const stored of Object.values(FORMAT_1)) {
    await phone.storage.setItem(keyOf(stored.id), JSON.stringify(stored));
  }
  await phone.restart();
  expect(await phone.shown()).toMatchObject([
    {...failed.writes[0].content, status: 'failed', failure: failed.failure},
    {...create.writes[0].content, status: 'queued', photoName: 'receipt.jpg'},
    {...twoEdits.writes[1].content, status: 'queued'},
  ]);

  await phone.client.sendAll();
  expect(await onServer()).toMatchObject([
    {
      id: create.id,
      receiptImageKey: expect.any(String),
      lines: [{name: '牛乳', quantity: 2}],
    },
    {id: twoEdits.id, memo: 'second', version: 2},
  ]);
  expect(await api.listCorrections()).toEqual(create.corrections);
});

test('entries are sent in the order they were saved, whatever order storage lists them in', async () => {
  phone.network.setOnline(false);
  const saved = [await phone.add(), await phone.add(), await phone.add()];
  phone.faults.storage = async (name, proceed) =>
    name === 'getAllKeys' ? (await proceed()).reverse() : proceed();
  await phone.restart();
  expect(phone.unsent().map(({id}) => id)).toEqual(saved.map(({id}) => id));
});

test('a damaged value is reported and left where it is, and the rest are sent', async () => {
  phone.network.setOnline(false);
  const [damaged, sound] = [await phone.add(), await phone.add()];
  await phone.storage.setItem(keyOf(damaged.id), '{"format":1,"wri');
  await phone.restart();
  await phone.reconnect();
  expect(await onServer()).toMatchObject([{id: sound.id}]);
  expect(await phone.storage.getItem(keyOf(damaged.id))).toBe(
    '{"format":1,"wri',
  );
  expect(phone.crashes).toHaveLength(1);
});

test('a value that cannot be read for now is not overwritten, and is sent once it can be', async () => {
  phone.network.setOnline(false);
  const [unreadable, sound] = [await phone.add(), await phone.add()];
  const opened = (await phone.shown()).find(({id}) => id === unreadable.id);
  phone.faults.storage = (name, proceed, [key]) =>
    name === 'getItem' && key.endsWith(unreadable.id)
      ? Promise.reject(new Error('Busy'))
      : proceed();
  await phone.restart();
  await phone.reconnect();
  expect(await onServer()).toMatchObject([{id: sound.id}]);
  await expect(phone.change(opened, {memo: 'blind'})).rejects.toThrow(
    'cannot be read',
  );

  delete phone.faults.storage;
  await phone.client.sendAll();
  expect(await onServer()).toHaveLength(2);
});
