import {screen, waitFor} from '@testing-library/react-native';
import {LIMITS} from '@tsumoreshi/core/limits';
import {failing} from '@tsumoreshi/dev/src/memory-device/memory-device';
import {fillIn, press} from '../../test/render-app';
import {
  openCamera,
  openReview,
  phoneThatReads,
  printed,
  takePhoto,
} from './test/scanning';

test('a refused camera says why, links to settings and leaves the gallery working', async () => {
  const {services} = await phoneThatReads();
  services.camera.setAccess('refused');
  services.links.openSettings = jest.fn(async () => {});
  await openCamera(services);

  await press('Open settings');
  expect(services.links.openSettings).toHaveBeenCalled();
  expect(screen.getByText(/only to photograph receipts/)).toBeOnTheScreen();
  await press('Gallery');
  expect(await screen.findByTestId('lines-total')).toHaveTextContent('¥1,616');
});

test('a phone with no camera is offered the gallery', async () => {
  const {services} = await phoneThatReads();
  await openCamera(services);
  await press('Light', 'switch');
  services.camera.breakDown();

  await screen.findByText('The camera is not available');
  expect(screen.getByRole('button', {name: 'Gallery'})).toBeOnTheScreen();
});

test.each([{bytes: LIMITS.photoBytes + 1}, {width: 10_000, height: 5_001}])(
  'a photo of %j is refused with the limits',
  async size => {
    const {services} = await phoneThatReads();
    services.gallery.pick = async () => [
      {...services.device.newPicture(), ...size},
    ];
    await openCamera(services);
    await press('Gallery');

    await screen.findByText(/10 MB and 50 megapixels/);
    expect(await services.files.list()).toEqual([]);
    expect(services.device.temporaryFiles()).toEqual([]);
  },
);

test('a reading that was cancelled is ignored when it ends', async () => {
  const {services} = await phoneThatReads();
  const readings = [];
  services.textRecognition.recognise = () =>
    new Promise(resolve => readings.push(resolve));
  await openCamera(services);
  await press('Take photo');
  await press('Cancel');
  await press('Take photo');
  await waitFor(() => expect(readings).toHaveLength(2));
  readings[0](printed({store: 'こもれびマート'}));
  readings[1](printed());

  expect(await screen.findByLabelText('Store')).toHaveDisplayValue(
    'スーパーひだまり',
  );
  expect(await services.files.list()).toHaveLength(1);
});

test('a photo with no text can be retaken, or typed in and registered', async () => {
  const {services, book} = await phoneThatReads([]);
  await openCamera(services);
  await press('Take photo');
  await press('Retake');
  expect(await services.files.list()).toEqual([]);

  await press('Take photo');
  await press('Type it by hand');
  await screen.findByText('The store could not be read. Type it in.');
  await press('Register');
  for (const error of [
    'Enter the store name.',
    'Choose the date on the receipt.',
    'Add at least one line.',
  ]) {
    await screen.findByText(error);
  }
  await fillIn('Store', '八百屋');
  await press(/^Date/);
  services.datePicker.pick('2027-03-09');
  await press('Add line');
  await fillIn('Name', 'だいこん');
  await fillIn('Unit price', '１５０円');
  await press('One more');
  await press('Add');
  await screen.findByLabelText('Scan barcode: だいこん');
  await press('Register');

  await screen.findByTestId('points-earned');
  expect(await book()).toMatchObject([
    {storeName: '八百屋', date: '2027-03-09', totalYen: 300},
  ]);
});

test('a photo that cannot be stored makes no draft', async () => {
  const {services} = await phoneThatReads();
  services.device.faults.files = failing(/keep/);
  await openCamera(services);
  await press('Take photo');

  await screen.findByText(/has free space/);
  expect((await services.storage.getAllKeys()).join()).not.toContain('draft/');
});

test('a retaken draft goes only once the new one is read, and no photo is left behind', async () => {
  const {services, memberId} = await openReview();
  const [first] = await services.files.list();
  expect(first.startsWith(`${memberId}-`)).toBe(true);

  await press('Retake');
  expect(await services.files.list()).toEqual([first]);
  await takePhoto();
  expect(await services.files.list()).toEqual([
    expect.not.stringContaining(first),
  ]);

  await press('Discard receipt');
  await press('Discard');
  expect(await services.files.list()).toEqual([]);
});
