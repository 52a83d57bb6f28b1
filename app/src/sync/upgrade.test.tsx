import {screen, waitFor} from '@testing-library/react-native';
import {addManual, edit} from '@tsumoreshi/dev/src/contract/test/samples';
import {createMemoryServices} from '@tsumoreshi/dev/src/memory-device/memory-services';
import {signedInPhone} from '@tsumoreshi/dev/src/memory-device/test/phone';
import {Image} from 'react-native';
import {renderApp, sees} from '../test/render-app';
// All that version 1.0.0 left on a phone. It is never edited.
import VERSION_1 from './test/phone-version-1.json';

const {memberId} = JSON.parse(VERSION_1.storage.session);
const cached = name =>
  JSON.parse(VERSION_1.storage[`cache/1/${memberId}/${name}`]).data;

async function install(device, asMember = memberId) {
  const {files, storage} = JSON.parse(
    JSON.stringify(VERSION_1).replaceAll(memberId, asMember),
  );
  await device.storage.removeMany(await device.storage.getAllKeys());
  await device.storage.setMany(storage);
  await Promise.all(
    files.map(name => device.files.keep(device.newPicture().uri, name)),
  );
}

test('a phone that upgrades offline shows its book, unsent work, draft, wallpaper and language', async () => {
  const services = createMemoryServices({language: 'ja'});
  await install(services.device);
  services.network.setOnline(false);
  renderApp(services);
  // A budget of 50,000, less 1,000 cached, 660 edited and two unsent receipts of 526.
  await sees('¥47,288 left');
  await sees('6 unsent');
  await sees(/スーパーひだまり/);
  await waitFor(() =>
    expect(screen.UNSAFE_getByType(Image).props.source.uri).toMatch(
      /wallpaper-mine/,
    ),
  );
});

test('its unsent work is then sent, and an edit that was overtaken asks', async () => {
  const {phone, api, onServer} = await signedInPhone();
  for (const {version, ...entry} of cached('month/2027-03')) {
    const added = await addManual(api, entry);
    await (version > 1 && edit(api, added, {}));
  }
  await install(phone, phone.client.memberId);
  await phone.restart();
  await phone.restart();
  expect(await phone.shown()).toHaveLength(7);
  expect((await phone.storage.getAllKeys()).join()).not.toContain(
    `${phone.client.memberId}/month`,
  );

  await phone.reconnect();
  await phone.refresh();
  const described = entries =>
    entries.map(({storeName, memo}) => storeName + memo).sort();
  expect(described(await onServer())).toEqual([
    'Cached',
    'Contested',
    'Editedsecond',
    'Queued',
  ]);
  expect(described(await phone.shown())).not.toContain('February');
  expect(phone.unsent()).toMatchObject([
    {value: {storeName: 'Gone'}, failure: {code: 'entry_deleted'}},
    {value: {storeName: 'Refused'}, failure: {code: 'receipt_in_future'}},
    {
      value: {totalYen: 400, memo: 'mine'},
      base: {totalYen: 450},
      state: 'failed',
    },
  ]);
});
