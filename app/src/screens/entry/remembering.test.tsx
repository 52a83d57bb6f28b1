import {screen, waitFor} from '@testing-library/react-native';
import {manual} from '@tsumoreshi/dev/src/contract/test/samples';
import {v4 as uuid} from 'uuid';
import {fillIn, press, renderApp, sees} from '../../test/render-app';
import {
  openReview,
  phoneThatReads,
  phoneWithDraft,
  printed,
  register,
  resumeDraft,
  takePhoto,
} from '../receipt/test/scanning';

const expectBook = (book, entries) =>
  waitFor(async () =>
    expect(
      (await book()).sort((a, b) => a.totalYen - b.totalYen),
    ).toMatchObject(entries),
  );

/** Opens the app on a book that holds one typed gift. */
async function openWithEntry(date = '2027-03-10') {
  const phone = await phoneThatReads();
  const categoryId = phone.categories.find(
    ({starterKey}) => starterKey === 'social',
  ).id;
  const own = {memo: '手土産', payment: 'card', counting: 'special'};
  await phone.api.addEntry({
    id: uuid(),
    ...manual({
      ...own,
      categoryId,
      date,
      storeName: 'ひだまり',
      totalYen: 1616,
    }),
  });
  renderApp(phone.services);
  return {...phone, categoryId, own};
}

test('a shop brings its category and payment, the pad adds, and another entry can follow', async () => {
  const {book, categoryId} = await openWithEntry();
  await press('Manual entry');
  expect(screen.queryByLabelText('Usual purchases')).toBeNull();
  await fillIn('Store', 'ﾋﾀﾞ');
  await press('ひだまり Gifts & social');
  for (const key of ['1', '6', '00', 'Plus', '1', '6']) {
    await press(key);
  }
  expect(await screen.findByTestId('twin')).toHaveTextContent(
    /10 Mar · ひだまり · ¥1,616/,
  );
  await press('Minus');
  await press('6');
  expect(screen.queryByTestId('twin')).toBeNull();
  await press('Save and add another');
  await sees('Saved ¥1,610');
  await press('5');
  await press(/^Counts as/);
  await press(/Not counted/, 'radio');
  await press('Save');
  await expectBook(book, [
    {totalYen: 5, storeName: null, payment: null, counting: 'excluded'},
    {totalYen: 1610, categoryId, payment: 'card', counting: 'ordinary'},
    {totalYen: 1616},
  ]);
});

test('a copy is a new entry of today', async () => {
  const {book, categoryId, own} = await openWithEntry('2027-03-02');
  await press(/ひだまり/);
  await sees('Card');
  await sees('Special');
  await sees('Gifts & social');
  await press(/Starts a new entry/);
  await press('0');
  await press('Save');
  await expectBook(book, [
    {date: '2027-03-02', version: 1},
    {...own, categoryId, date: '2027-03-10', totalYen: 16160},
  ]);
});

test('a receipt replaces the typed entry, also after leaving Review, and keeps what was put on it', async () => {
  const {book, categoryId, own} = await openWithEntry();
  await press('Scan receipt');
  await takePhoto();
  await press('Replace it with this receipt');
  await press('Back');
  await press(/A receipt is not registered yet/);
  await sees('Keep both');
  await register();
  await expectBook(book, [
    {...own, source: 'receipt', lines: [{categoryId}, {categoryId}]},
  ]);
});

test('"Total only" makes one line of lines that do not add up, and can be undone', async () => {
  const {book} = await openReview(printed({soap: '¥290'}));
  await press('Total only');
  await press('Use this total');
  await press('Bring back items');
  expect(screen.getByTestId('lines-total')).toHaveTextContent('¥1,290');
  await press('Total only');
  await press('Use this total');
  await sees('Bring back items');
  await press(/^Paid by/);
  await press(/Cash/, 'radio');
  await register();
  await expectBook(book, [{payment: 'cash', lines: [{unitPriceYen: 1616}]}]);
});

test('a corrected shop brings its usual payment to a receipt', async () => {
  await openWithEntry('2027-03-02');
  await press('Scan receipt');
  await takePhoto();
  await sees('Not set');
  await fillIn('Store', 'ひだまり');
  await sees('Card');
});

test('with no crops, doubts still come in turn, amounts first, and a removal among them can be undone', async () => {
  const doubts = ['name_unclear', 'maybe_extra'];
  await resumeDraft(
    await phoneWithDraft(({lines}) => ({
      lines: lines.map((line, at) => ({...line, doubt: doubts[at]})),
    })),
  );
  await press(/2 to check/);
  expect(screen.queryByLabelText('As printed on the receipt')).toBeNull();
  await press('Remove line');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('牛乳');
  await fillIn('Name', '低脂肪乳');
  await press('Done');
  await sees('低脂肪乳');
  await press('Undo');
  expect(screen.getByTestId('lines-total')).toHaveTextContent('¥1,616');
});
