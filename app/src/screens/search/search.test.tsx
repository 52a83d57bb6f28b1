import {screen, waitFor} from '@testing-library/react-native';
import {item, manual, receipt} from '@tsumoreshi/dev/src/contract/test/samples';
import {fillIn, press} from '../../test/render-app';
import {openHistory} from '../history/test/open-history';

const FIELD = 'Store, item, category or memo';

async function openSearch(entries) {
  const opened = await openHistory(() => entries);
  await screen.findByLabelText(/^Spending/);
  await press('Search');
  return opened;
}

it('sums spending net of refunds, apart from income', async () => {
  await openSearch([
    receipt({memo: '旅行の朝ごはん'}),
    manual({memo: '旅行の払い戻し', totalYen: 26, refund: true}),
    manual({memo: '旅行の補助', totalYen: 8_000, kind: 'income'}),
  ]);
  await fillIn(FIELD, '旅行');
  for (const figure of ['Found 3 entries', 'Spending ¥500', 'Income ¥8,000']) {
    expect(await screen.findByLabelText(figure)).toBeOnTheScreen();
  }
  expect(screen.getByText('旅行の朝ごはん')).toBeOnTheScreen();
});

it('keeps the text as typed when nothing is found, and when it is too long', async () => {
  await openSearch([receipt()]);
  await fillIn(FIELD, ' ぎゅうｎ');
  expect(await screen.findByText('Nothing found')).toBeOnTheScreen();
  expect(screen.getByLabelText(FIELD).props.value).toBe(' ぎゅうｎ');

  await fillIn(FIELD, 'あ'.repeat(101));
  expect(await screen.findByRole('alert')).toHaveTextContent(/100/);
  expect(screen.getByLabelText(FIELD).props.value).toHaveLength(101);

  await press('Clear');
  expect(await screen.findByText('Find any purchase')).toBeOnTheScreen();
});

it('searches the saved months when offline, and says so there and in the prices', async () => {
  const {services} = await openSearch([
    receipt(),
    receipt({date: '2019-05-05', totalYen: 150, lines: [item('牛乳', 150)]}),
  ]);
  services.backend.setMode('offline');
  await fillIn(FIELD, '牛乳');
  expect(await screen.findByLabelText('Found 1 entry')).toBeOnTheScreen();
  expect(screen.getByText(/^Offline: only the months saved/)).toBeOnTheScreen();

  await press('牛乳, ¥198. Price history');
  expect(await screen.findByText('1 purchase')).toBeOnTheScreen();
  expect(screen.getByText(/^Offline: only the months saved/)).toBeOnTheScreen();

  services.backend.setMode('online');
  await press('Try again');
  expect(await screen.findByLabelText('From ¥150 to ¥198')).toBeOnTheScreen();
  expect(screen.queryByText(/^Offline/)).toBeNull();
});

it.each([
  ['broken', /went wrong on our side/],
  ['reply-lost', /server could not be reached/],
])('names the true cause when the server is %s', async (mode, cause) => {
  const {services} = await openSearch([receipt()]);
  services.backend.setMode(mode);
  await fillIn(FIELD, '牛乳');
  expect(await screen.findByLabelText('Found 1 entry')).toBeOnTheScreen();
  expect(screen.queryByText(/Offline/)).toBeNull();
  expect(screen.getByText(cause)).toHaveTextContent(/Only the months saved/);
});

it('keeps the results when the next page fails, and says why', async () => {
  const {services} = await openSearch(Array(120).fill(manual({memo: 'バス'})));
  await fillIn(FIELD, 'ばす');
  await screen.findByLabelText('Spending ¥60,000');
  await screen.findByLabelText('Found 120 entries');
  services.backend.setMode('offline');
  await press('Show more');
  expect(await screen.findByText(/needs a connection/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Found 120 entries')).toBeOnTheScreen();
});

it('calls no one store the cheapest in a tie', async () => {
  await openSearch(['甲', '乙', '丙'].map(storeName => receipt({storeName})));
  await fillIn(FIELD, '甲 牛乳');
  await press('牛乳, ¥198. Price history');
  await screen.findByText('3 purchases');
  expect(screen.getByText('The same at 3 stores')).toBeOnTheScreen();
});

it('recategorises a chosen entry of a month that the phone lacks, and undoes that beside another edit', async () => {
  const {api} = await openSearch([
    receipt({date: '2019-05-05', storeName: '甲'}),
    receipt({storeName: '乙'}),
  ]);
  const inHealth = async () => (await api.search({q: '医療'})).matches;
  await fillIn(FIELD, '牛乳');
  await press('Change categories');
  await press(/^甲/, 'checkbox');
  await press('Choose a category');
  await press('Health', 'radio');
  await press('Move 1 entry');
  await waitFor(async () =>
    expect(await inHealth()).toMatchObject([{matchedYen: 198}]),
  );

  const [{entry}] = await inHealth();
  await api.changeEntry(entry.id, {
    operationId: entry.id,
    baseVersion: entry.version,
    memo: '別の端末',
  });
  await press('Undo');
  await waitFor(async () => expect(await inHealth()).toEqual([]));
  expect((await api.readEntry(entry.id)).memo).toBe('別の端末');
});

it('offers to move the newest 200 of more, and says that some are left', async () => {
  await openSearch(
    Array(201)
      .fill(manual({date: '2019-05-05', memo: 'バス'}))
      .concat(manual()),
  );
  await fillIn(FIELD, 'バス');
  await press('Change categories');
  await press('Select all');
  await press('Choose a category');
  await press('Health', 'radio');
  expect(await screen.findByText('Move 200 entries')).toBeOnTheScreen();
  expect(screen.getByText(/again for the rest/)).toBeOnTheScreen();
});
