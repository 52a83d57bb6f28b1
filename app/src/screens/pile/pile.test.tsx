import {screen} from '@testing-library/react-native';
import {press, sees} from '../../test/render-app';
import {
  openCamera,
  phoneThatReads,
  printed,
  takePhoto,
} from '../receipt/test/scanning';

/** Picks a photo that reads as each text from the gallery, and for null a file that is no picture. */
async function pickFromGallery(texts) {
  const phone = await phoneThatReads();
  const {device, gallery, textRecognition} = phone.services;
  const unread = texts.filter(Boolean);
  gallery.pick = async () => texts.map(text => text && device.newPicture());
  textRecognition.recognise = async () => unread.shift();
  await openCamera(phone.services);
  await press('Gallery');
  return phone;
}

test('offline, the ready receipts queue in one tap and the others say why they wait', async () => {
  const {services, book} = await pickFromGallery([
    printed(),
    null,
    [],
    printed(),
    printed({date: '2027年3月9日(火) 12:00'}),
  ]);
  await sees(/^One photo was not added/);
  await sees('No text could be read');
  await sees('May be in this pile twice');
  await sees('2 of 4 ready');
  expect(services.device.temporaryFiles()).toEqual([]);

  services.device.network.setOnline(false);
  await press('Register 2');
  await sees('2 receipts to send');
  await sees('Saved on this phone');
  services.device.network.setOnline(true);
  await sees('2 receipts registered');
  expect(await screen.findByTestId('points-earned')).toHaveTextContent('+1 pt');
  expect(await book()).toHaveLength(2);

  await press(/2 receipts are not registered yet/);
  await sees('May be in your book already');
  for (const name of ['Discard receipt: スーパーひだまり', 'Discard receipt']) {
    await press(name);
    await press('Discard');
  }
  await screen.findByRole('button', {name: 'Scan receipt'});
  expect(await services.files.list()).toEqual([]);
});

test('the 51st receipt is refused, from the gallery and from the camera', async () => {
  const unending = new Promise(() => {});
  const {services} = await pickFromGallery(Array(51).fill(unending));
  await sees(/^One photo was not added. The pile holds up to 50 receipts/);
  await press('Add more receipts');
  await press('Take photo');
  await sees(/^The pile holds up to 50 receipts/);
  expect(await services.files.list()).toHaveLength(50);
  expect(services.device.temporaryFiles()).toEqual([]);
});

test('two shots that do not meet are warned of, and no shot is left behind', async () => {
  const {services} = await phoneThatReads();
  const texts = [printed().slice(0, 4), printed().slice(5)];
  services.textRecognition.recognise = async () => texts.shift();
  const shoot = async taken => {
    await press('Take photo');
    await sees(`${taken} of up to 3 shots taken`);
  };
  await openCamera(services);
  await press('Long receipt', 'radio');
  await shoot(1);
  await press('Close');
  await press('Scan receipt');
  await press('Long receipt', 'radio');
  await shoot(1);
  await shoot(2);
  await press('Undo shot');
  await shoot(2);
  await press('Read it');

  await sees(/missing or counted twice where the shots meet/);
  expect(await services.files.list()).toHaveLength(1);
  expect(services.device.temporaryFiles()).toEqual([]);
});

test.each([
  ['2027-03-10', 'Already earned today'],
  ['2027-03-03', 'Points start on the 5th'],
])('on %s the second result leads with the budget', async (today, message) => {
  const {services, api} = await phoneThatReads(printed({date: today}));
  services.clock.setToday(today);
  await api.setBudget({categoryId: null, amountYen: 10_000});
  await openCamera(services);
  await takePhoto();
  await press('Register');
  await screen.findByTestId('registration-days');
  expect(screen.queryByText(/ left$/)).toBeNull();

  await press('Scan another');
  await takePhoto();
  await press('Register');
  await sees('¥6,768 left');
  await sees(message);
});
