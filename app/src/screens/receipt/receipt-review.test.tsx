import {screen, waitFor} from '@testing-library/react-native';
import {failing} from '@tsumoreshi/dev/src/memory-device/memory-device';
import {pictureFile} from '@tsumoreshi/dev/src/memory-device/memory-files';
import {fillIn, press, renderApp} from '../../test/render-app';
import {
  openCamera,
  openReview,
  phoneThatReads,
  printed,
  register,
  removeLine,
  takePhoto,
  untilStored,
} from './test/scanning';

const BARCODE = '4599999000017';

test('removed lines come back with Undo, the last one first', async () => {
  const {book} = await openReview();
  await removeLine('牛乳');
  expect(screen.getByTestId('lines-total')).toHaveTextContent('¥616');
  await removeLine('洗剤');
  await press('Undo');
  await screen.findByText('Removed 牛乳');
  await press('Undo');
  expect(screen.getByTestId('lines-total')).toHaveTextContent('¥1,616');
  await register();
  expect(await book()).toMatchObject([
    {lines: [{name: '牛乳'}, {name: '洗剤'}]},
  ]);
});

test('Undo is no longer offered once the receipt is registered', async () => {
  await openReview();
  await removeLine('牛乳');
  await register('Register ¥616');
  expect(screen.queryByText('Undo')).toBeNull();
});

test('a double tap on Register does not close the result', async () => {
  await openReview();
  jest.useFakeTimers();
  try {
    await press('Register');
    await press('Done');
    expect(await screen.findByTestId('points-earned')).toBeOnTheScreen();

    await jest.advanceTimersByTimeAsync(1_000);
  } finally {
    jest.useRealTimers();
  }
  await waitFor(async () => {
    await press('Done');
    expect(screen.queryByTestId('points-earned')).not.toBeOnTheScreen();
  });
});

test('a queued receipt leads to the point rules, though the FAQ was never opened', async () => {
  const {services} = await openReview();
  services.backend.setMode('offline');
  await press('Register');
  await press('How points work');
  expect(await screen.findByText(/When do I earn points/)).toBeOnTheScreen();
});

test('Review warns for as long as the draft cannot be stored', async () => {
  const {services} = await openReview();
  services.device.faults.storage = failing(/^set/);
  await fillIn('Memo', '週末');
  await screen.findByText(/could not be stored/);
  services.device.faults.storage = undefined;
  await fillIn('Memo', '週末の分');
  await waitFor(() =>
    expect(screen.queryByText(/could not be stored/)).not.toBeOnTheScreen(),
  );
});

test('one category can be given to every line', async () => {
  const {book, categories} = await openReview();
  await press('Category for all');
  await press('Gifts & social', 'radio');
  await register();
  const categoryId = categories.find(
    category => category.starterKey === 'social',
  ).id;
  expect(await book()).toMatchObject([{lines: [{categoryId}, {categoryId}]}]);
});

test('offline, the scanner keeps the code and says that look-up needs a connection', async () => {
  const {services, book} = await openReview();
  services.backend.setMode('offline');
  await press('Scan barcode: 牛乳');
  services.scanner.show(BARCODE);
  await screen.findByText(
    'The code is kept. Looking up its name needs a connection.',
  );
  await press('Close');
  services.backend.setMode('online');
  await register();
  expect((await book())[0].lines[0]).toMatchObject({
    name: '牛乳',
    barcode: BARCODE,
  });
});

test('a receipt that is too old is not registered, but can be kept with its lines and photo', async () => {
  const {api, book} = await openReview(
    printed({date: '2026年12月9日(水) 12:00'}),
  );
  await press('Register');
  await screen.findByText(
    'A receipt more than 90 days old cannot be registered.',
  );
  await press('Keep as a manual entry');

  await waitFor(async () =>
    expect(await book()).toMatchObject([
      {
        source: 'manual',
        date: '2026-12-09',
        lines: [{}, {}],
        receiptImageKey: expect.any(String),
      },
    ]),
  );
  expect(await api.readPointSummary()).toMatchObject({
    balance: 0,
    registrationDays: 0,
  });
});

test('a date in the future must be corrected first', async () => {
  const {services, book} = await openReview(
    printed({date: '2027年3月11日(木) 12:00'}),
  );
  await press('Register');
  await screen.findByText("A receipt's date cannot be in the future.");
  await press(/^Date/);
  services.datePicker.pick('2027-03-10');
  await screen.findByText('Wed 10 Mar 2027');
  await register();
  expect(await book()).toMatchObject([{date: '2027-03-10'}]);
});

test('the same photo again is warned of, earns nothing, and can be taken out of the book', async () => {
  const {services, book} = await phoneThatReads();
  services.camera.capture = async () =>
    services.device.newPicture(pictureFile('same'));
  await openCamera(services);
  await takePhoto();
  await register();
  await press('Scan another');
  await takePhoto();
  await fillIn('Store', '青空薬局');
  await screen.findByText('This may already be in your book.');
  expect(screen.queryByText('Replace it with this receipt')).toBeNull();
  await fillIn('Store', 'スーパーひだまり');
  await press('Register');

  await screen.findByText('No points: duplicate receipt');
  expect(await book()).toHaveLength(2);
  await press('Take it out of the book');
  await screen.findByText('Undo');
  expect(screen.getByTestId('period-totals')).toHaveTextContent(/Mar¥1,616/);
});

test('a corrected store is filled in on its next receipt, even before the first is sent', async () => {
  const {services} = await openReview(printed({store: 'スーノペーひだまリ'}));
  services.backend.setMode('offline');
  await screen.findByText('This name is a guess. Check it.');
  await fillIn('Store', '駅前のスーパー');
  await press('Register');
  await press('Scan another');
  await takePhoto();

  expect(screen.getByLabelText('Store')).toHaveDisplayValue('駅前のスーパー');
  expect(screen.queryByText('This name is a guess. Check it.')).toBeNull();
});

test('a misread store takes the name of one that the book holds', async () => {
  const {services} = await phoneThatReads(printed({store: 'スーパーひたまリ'}));
  renderApp(services);
  await press('Manual entry');
  await press('5');
  await fillIn('Store', 'スーパーひだまり');
  await press('Save');
  await press('Scan receipt');
  await takePhoto();

  expect(screen.getByLabelText('Store')).toHaveDisplayValue('スーパーひだまり');
});

test('without a card the receipt is saved and the result offers to link one', async () => {
  const {api, book} = await openReview();
  await api.unlinkCard();
  await press('Register');
  await press('Link your card');

  await screen.findByLabelText('Card number');
  expect(await book()).toHaveLength(1);
});

test('a refused receipt shows the reason, and earns once it is edited and resent', async () => {
  const {services, book} = await openReview();
  services.backend.setMode('refusing', {reason: 'Not this store'});
  await press('Register');
  await screen.findByText(/Not this store/);
  services.backend.setMode('online');
  await press('Edit and resend');
  await fillIn('Store', 'こもれびマート');
  await press('Send again');

  expect(await screen.findByTestId('points-earned')).toHaveTextContent('+1 pt');
  expect(await book()).toMatchObject([{storeName: 'こもれびマート'}]);
});

test('a receipt that cannot be stored stays in Review, also after a restart', async () => {
  const {services, book} = await openReview();
  await fillIn('Memo', '週末の分');
  await untilStored(services, '週末の分');
  services.device.faults.storage = failing(/^set/);
  await press('Register');
  await screen.findByText(/has free space/);

  screen.unmount();
  services.device.faults.storage = undefined;
  services.restart();
  renderApp(services);
  await press(/A receipt is not registered yet/);
  await register();
  expect(await book()).toMatchObject([
    {memo: '週末の分', receiptImageKey: expect.any(String)},
  ]);
  expect(await services.files.list()).toEqual([]);
});

test("one member's draft is not shown to another", async () => {
  const {services} = await openReview();
  await untilStored(services, '牛乳');
  screen.unmount();
  services.restart();
  services.chooseAccount('other@example.com');
  await services.signIn();
  await openCamera(services);
  await takePhoto();
  expect(await services.files.list()).toHaveLength(2);
});
