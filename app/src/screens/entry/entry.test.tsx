import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {failing} from '@tsumoreshi/dev/src/memory-device/memory-device';
import {v4 as uuid} from 'uuid';
import {fillIn, press, renderApp} from '../../test/render-app';
import {
  openReview,
  phoneThatReads,
  removeLine,
  takePhoto,
} from '../receipt/test/scanning';

const expectBook = (book, entries) =>
  waitFor(async () => expect(await book()).toMatchObject(entries));

async function openManualEntry() {
  const phone = await phoneThatReads();
  renderApp(phone.services);
  await press('Manual entry');
  return phone;
}

async function addItem(name, price) {
  await press('Add line');
  await fillIn('Name', name);
  await fillIn('Unit price', price);
  await press('Add');
  await screen.findByLabelText(`Scan barcode: ${name}`);
}

describe('a manual entry', () => {
  test('keeps the form after 12あ, takes ￥１，２８０ and saves once for a double tap', async () => {
    const {book} = await openManualEntry();
    await fillIn('Memo', '八百屋');
    await fillIn('Amount', '12あ');
    await press('Save');
    await screen.findByText('Enter a whole number, in digits only.');
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('12あ');

    await fillIn('Amount', '￥１，２８０');
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('￥１，２８０');
    const save = screen.getByRole('button', {name: 'Save'});
    fireEvent.press(save);
    fireEvent.press(save);
    await screen.findByText('Saved');
    await expectBook(book, [{totalYen: 1280, memo: '八百屋', version: 1}]);
  });

  test('refuses a key that would pass the limit', async () => {
    await openManualEntry();
    await fillIn('Amount', '9999999');
    await press('00');
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('¥9,999,999');
    expect(
      screen.getByText('An entry can come to ¥99,999,999 at most.'),
    ).toBeOnTheScreen();
  });

  test('never files income under an expense category', async () => {
    const {book, categories} = await openManualEntry();
    await press('Food', 'radio');
    await addItem('古本', '500');
    await press('Income', 'radio');
    await press('Other income', 'radio');
    await fillIn('Received from', '古書店');
    await press('Save');
    const categoryId = categories.find(
      category => category.starterKey === 'otherIncome',
    ).id;
    await expectBook(book, [
      {kind: 'income', totalYen: 500, categoryId, lines: [{categoryId}]},
    ]);
  });

  test('is raised by its items, falls back, and books the rest as one line', async () => {
    const {book} = await openManualEntry();
    await fillIn('Amount', '1000');
    await addItem('洗剤', '300');
    await addItem('お米', '2000');
    await screen.findAllByText('Raised to ¥2,300 to cover the items.');
    await removeLine('お米');
    await screen.findByText(/The remaining ¥700/);
    await press('Save');
    await expectBook(book, [
      {
        totalYen: 1000,
        lines: [{name: '洗剤'}, {name: 'Other', unitPriceYen: 700}],
      },
    ]);

    await press(/2 items/);
    await press('Edit');
    await fillIn('Amount', '800');
    await press('Save');
    await expectBook(book, [
      {
        totalYen: 800,
        lines: [{name: '洗剤'}, {name: 'Other', unitPriceYen: 500}],
      },
    ]);
  });

  test('is not lost to a failed save or the back arrow', async () => {
    const {services, book} = await openManualEntry();
    await press('5');
    services.device.faults.storage = failing(/^set/);
    await press('Save');
    await screen.findByText(/has free space/);
    await press('Back');
    await press('Keep editing');
    services.device.faults.storage = undefined;
    await press('Save');
    await expectBook(book, [{totalYen: 5}]);
  });
});

describe('a registered receipt', () => {
  let phone;
  beforeEach(async () => {
    phone = await openReview();
    await press('Register');
    await screen.findByTestId('points-earned');
    await press(/スーパーひだまり/);
  });

  test('stays in the book when an item of it is refunded', async () => {
    await press(/Record a refund/);
    await fillIn('Amount refunded', '1617');
    await press('Save');
    await screen.findByText(/1,616 or less/);
    await press(/洗剤/, 'checkbox');
    await press('Save');
    await screen.findByText('Refund recorded');
    await expectBook(
      async () => (await phone.book()).sort((a, b) => a.totalYen - b.totalYen),
      [
        {refund: true, totalYen: 616, lines: [{name: '洗剤'}]},
        {refund: false, totalYen: 1616, version: 1},
      ],
    );
    await press('Back');
    await press(/Record a refund/);
    await screen.findByText(/this is ¥616 more than you paid/);
  });

  test('stays editable, also into a refund, when it is over 90 days old', async () => {
    phone.services.clock.setToday('2027-09-01');
    await press('Edit');
    await press(/This is a refund/, 'switch');
    await removeLine('洗剤');
    await press('Save');
    await expectBook(phone.book, [{totalYen: 1000, refund: true}]);
    expect(await screen.findByTestId('entry-total')).toHaveTextContent(
      '¥1,000',
    );
  });

  test('has a name corrected in Edit filled in on the next receipt', async () => {
    await press('Edit');
    await press(/^洗剤/);
    await fillIn('Name', '台所用洗剤');
    await press('Done');
    await screen.findByLabelText('Scan barcode: 台所用洗剤');
    await press('Save');
    await screen.findByTestId('entry-total');
    await press('Back');
    await press('Scan receipt');
    await takePhoto();
    expect(
      await screen.findByLabelText('Scan barcode: 台所用洗剤'),
    ).toBeOnTheScreen();
  });

  test('is deleted at once and comes back with Undo', async () => {
    await press('Delete');
    await screen.findByText('No entries yet — scan your first receipt.');
    await press('Undo');
    await screen.findByText('スーパーひだまり');
    expect(await phone.book()).toHaveLength(1);
  });

  describe('that another phone changed during an edit', () => {
    beforeEach(async () => {
      await press('Edit');
      await fillIn('Memo', 'mine');
      const [entry] = await phone.book();
      await phone.api.changeEntry(entry.id, {
        ...entry,
        memo: 'theirs',
        operationId: uuid(),
        baseVersion: 1,
      });
      await press('Save');
      await screen.findByText(/changed on another phone/);
    });

    test('shows both versions, and can keep what was typed', async () => {
      expect(screen.getByLabelText('On the other phone')).toHaveTextContent(
        /Memotheirs/,
      );
      await press("Keep this phone's");
      await expectBook(phone.book, [{memo: 'mine'}]);
    });

    test('can have the change discarded', async () => {
      await press("Keep the other phone's");
      await waitFor(() => expect(screen.queryAllByText('mine').length).toBe(0));
      expect(screen.getByText('theirs')).toBeOnTheScreen();
    });
  });
});
