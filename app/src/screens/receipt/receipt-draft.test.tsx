import {screen} from '@testing-library/react-native';
import {failing} from '@tsumoreshi/dev/src/memory-device/memory-device';
import {fillIn, press, sees} from '../../test/render-app';
import {phoneWithDraft, register, resumeDraft} from './test/scanning';

test('a draft stored by 1.0.0 opens and registers as it was', async () => {
  const {book} = await resumeDraft(await phoneWithDraft());
  await register();
  expect(await book()).toMatchObject([
    {
      storeName: 'スーパーひだまり',
      totalYen: 1616,
      refund: false,
      lines: [{name: '牛乳'}, {name: '洗剤'}],
    },
  ]);
});

test('a doubt that it is a receipt at all is shown', async () => {
  await resumeDraft(await phoneWithDraft(() => ({mayNotBeReceipt: true})));
  await sees(/This may not be a receipt/);
});

test('a receipt switched to a refund is promised no points, queued or sent', async () => {
  const {services, book} = await resumeDraft(await phoneWithDraft());
  services.device.network.setOnline(false);
  await press(/This is a refund/, 'switch');
  await press('Register');
  await sees(/can be reached. A return earns no points/);
  services.device.network.setOnline(true);
  await sees('Refund recorded');
  expect(await book()).toMatchObject([{refund: true, totalYen: 1616}]);
});

test('doubted names are looked up by their printed codes once online, but not one that was typed', async () => {
  const codes = ['4599999000017', '4599999000024'];
  const phone = await phoneWithDraft(({lines}) => ({
    lines: lines.map((line, at) => ({
      ...line,
      barcode: codes[at],
      doubt: 'name_unclear',
    })),
  }));
  const {backend, device} = phone.services;
  backend.addProduct({barcode: codes[0], name: 'おいしい牛乳'});
  backend.addProduct({barcode: codes[1], name: '台所用洗剤'});
  device.faults.backend = failing(/^lookUpProduct/);
  await resumeDraft(phone);
  device.network.setOnline(false);
  await press(/^牛乳/);
  await fillIn('Name', '低脂肪乳');
  await press('Next');
  await sees('1 left to check');
  await press('Cancel');
  await sees('低脂肪乳');

  device.faults.backend = undefined;
  device.network.setOnline(true);
  await sees('台所用洗剤');
  expect(screen.queryByText(/Check name/)).toBeNull();
  await register();
  expect((await phone.book())[0].lines).toMatchObject([
    {name: '低脂肪乳', nameSource: 'manual'},
    {name: '台所用洗剤', nameSource: 'barcode'},
  ]);
});
