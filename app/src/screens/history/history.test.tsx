import {randomUUID} from 'node:crypto';
import {screen, waitFor, within} from '@testing-library/react-native';
import {item, manual, receipt} from '@tsumoreshi/dev/src/contract/test/samples';
import {pictureFile} from '@tsumoreshi/dev/src/memory-device/memory-files';
import {PieChart} from 'react-native-gifted-charts';
import {press} from '../../test/render-app';
import {removeLine} from '../receipt/test/scanning';
import {actOnRow, openBook, openHistory} from './test/open-history';

const expectLabel = async label =>
  expect(await screen.findByLabelText(label)).toBeOnTheScreen();
const expectText = async text =>
  expect(await screen.findByText(text)).toBeOnTheScreen();
const expectRing = async name =>
  expect(await screen.findByRole('img', {name})).toBeOnTheScreen();

async function save500ForFood() {
  await press('5');
  await press('00');
  await press('Food', 'radio');
  await press('Save');
}

it('starts the month on the 25th on Home and in every view', async () => {
  await openBook(
    () => [
      manual({date: '2027-03-24', totalYen: 1_000}),
      manual({date: '2027-03-25', totalYen: 2_000}),
    ],
    {today: '2027-04-10', monthStartDay: 25},
  );
  await expectText(/25 Mar–24 Apr/);
  await expectText('-¥2,000');

  await press('History', 'tab');
  await expectLabel('Spending ¥2,000');
  expect(screen.queryByText(/1,000/)).toBeNull();
  await press('Calendar', 'radio');
  await expectLabel('Thu 25 Mar, Spending ¥2,000');
  expect(screen.queryByLabelText(/24 Mar/)).toBeNull();
  await press('Graph', 'radio');
  await expectRing('Spending ¥2,000');
  await expectLabel('Apr 2027, ¥2,000');

  await press('Mar 2027, ¥1,000');
  await expectText('25 Feb–24 Mar');
  await expectRing('Spending ¥1,000');
});

it("keeps an entry made in a period's last minute in that period alone", async () => {
  const {services} = await openHistory(() => [], {
    today: '2027-04-24',
    monthStartDay: 25,
  });
  const now = jest
    .spyOn(services.clock, 'now')
    .mockReturnValue(new Date('2027-04-24T23:59:00+09:00'));
  await press('Add an entry');
  await press('Manual entry');
  await save500ForFood();
  await expectLabel('Spending ¥500');
  await expectText('25 Mar–24 Apr');

  now.mockReturnValue(new Date('2027-04-25T00:00:00+09:00'));
  await expectText('25 Apr–24 May');
  await expectText('No entries in this period.');
  await press('Graph', 'radio');
  for (const bar of ['Mar 2027, ¥0', 'Apr 2027, ¥500', 'May 2027, ¥0']) {
    await expectLabel(bar);
  }
});

it("lowers both of a deleted receipt's categories, and keeps its points", async () => {
  const {api} = await openHistory(async ({food, household}, member) => {
    const {key, imageHash} = await member.uploadPhoto(pictureFile('receipt'));
    await member.addEntry(
      receipt({
        id: randomUUID(),
        receiptImageKey: key,
        imageHash,
        totalYen: 1_616,
        lines: [
          item('豚こま', 1_250, {categoryId: food}),
          item('洗剤', 366, {categoryId: household}),
        ],
      }),
    );
    return [
      manual({totalYen: 300, categoryId: food}),
      manual({totalYen: 100, categoryId: household}),
    ];
  });
  await press('Graph', 'radio');
  await expectLabel(/^Food, ¥1,550/);
  await press(/^Household, ¥466/);
  expect(
    await screen.findByRole('button', {name: /みどり商店/}),
  ).toHaveTextContent(/洗剤¥366of ¥1,616/);
  await press('Back');

  await press('List', 'radio');
  await actOnRow(/みどり商店/, 'delete');
  await press('Graph', 'radio');
  await expectLabel('Food, ¥300, 75.0%');
  await expectLabel('Household, ¥100, 25.0%');
  await waitFor(async () =>
    expect(await api.search({q: 'みどり商店'})).toMatchObject({count: 0}),
  );
  expect(await api.readPointSummary()).toMatchObject({balance: 1});
});

it('keeps a category that refunds took below zero in the legend, and out of the ring', async () => {
  await openHistory(({food, clothing, salary}) => [
    manual({totalYen: 5_000, categoryId: food}),
    manual({totalYen: 1_200, categoryId: clothing, refund: true}),
    manual({totalYen: 250_000, categoryId: salary, kind: 'income'}),
  ]);
  await press('Graph', 'radio');
  await expectLabel('Clothes & beauty, -¥1,200, More refunded than spent');
  await expectRing('Spending ¥3,800');
  expect(screen.UNSAFE_getByType(PieChart).props.data).toMatchObject([
    {value: 5_000},
  ]);

  await press('Income', 'radio');
  await expectLabel('Salary, ¥250,000, 100.0%');
});

it("shows a tapped day's entries, and adds one on that day", async () => {
  await openHistory(() => [
    manual({date: '2027-03-03', memo: 'ひなあられ', totalYen: 280}),
  ]);
  await press('Calendar', 'radio');
  await expectText('No entries on this day.');
  await press('Wed 3 Mar, Spending ¥280', 'radio');
  await expectText('ひなあられ');
  await press('Add an entry on 3 Mar');
  await save500ForFood();
  await expectLabel('Wed 3 Mar, Spending ¥780');

  await actOnRow(/ひなあられ/, 'edit');
  expect(await screen.findByDisplayValue('ひなあられ')).toBeOnTheScreen();
});

it("dates an entry from the add button with the calendar's day", async () => {
  await openHistory(() => [manual()]);
  await press('Calendar', 'radio');
  await press('Wed 3 Mar', 'radio');
  await press('Add an entry');
  await press('Manual entry');
  await save500ForFood();
  await expectLabel('Wed 3 Mar, Spending ¥500');
});

it("keeps today's entry among Home's recent ones, ahead of those to come", async () => {
  await openBook(() => [
    manual({storeName: '花屋'}),
    ...Array(5).fill(manual({date: '2027-03-25', storeName: '予約'})),
  ]);
  const [first] = await screen.findAllByText(/花屋|予約/);
  expect(first).toHaveTextContent('花屋');
});

it('says that a month is not on the phone, and never shows it as ¥0', async () => {
  const {services} = await openHistory(() => [
    manual(),
    manual({date: '2017-06-15', totalYen: 4_200}),
  ]);
  await expectLabel('Spending ¥500');
  services.backend.setMode('offline');
  await press(/Go to a month/);
  await press('2017', 'radio');
  await press('Jun 2017', 'radio');
  for (const view of ['List', 'Calendar', 'Graph']) {
    await press(view, 'radio');
    await expectText(/This month is not saved on this phone/);
    expect(screen.queryByText(/¥/)).toBeNull();
  }

  await press('List', 'radio');
  services.backend.setMode('online');
  await press('Try again');
  await expectLabel('Spending ¥4,200');
  services.backend.setMode('offline');
  await press('Graph', 'radio');
  await expectLabel('Apr 2017, Not saved on this phone');

  await press('Now');
  await expectRing('Spending ¥500');
});

it('marks an entry as queued, and as failed once the server refuses it', async () => {
  const {services} = await openHistory(() => [manual({totalYen: 100})]);
  await expectLabel('Spending ¥100');
  services.backend.setMode('offline');
  services.network.setOnline(false);
  await press('Add an entry');
  await press('Manual entry');
  await save500ForFood();
  await expectLabel('Spending ¥600');
  expect(
    within(screen.getByRole('button', {name: /Food/})).getByText('Queued'),
  ).toBeOnTheScreen();

  services.backend.setMode('refusing');
  services.network.setOnline(true);
  await expectText('Failed');
});

describe('a book whose entries are all old', () => {
  const old = () => [receipt({date: '2023-06-15'})];

  it('shows them on Home with their year, and leads to their period', async () => {
    await openBook(old, {monthStartDay: 25});
    await expectText(/15 Jun 2023/);
    expect(screen.queryByText(/No entries yet/)).toBeNull();
    await press('See all');
    await expectText('25 May–24 Jun');
    await expectLabel('Spending ¥526');

    await press('Now');
    await expectText('No entries in this period.');
    await press('Go to the latest entry');
    await expectLabel('Spending ¥526');
  });

  it('offers no photo for an imported receipt, which can still be edited', async () => {
    const {api} = await openBook(old);
    await press(/みどり商店/);
    await press('Edit');
    await removeLine('洗剤');
    expect(screen.queryByLabelText(/photo/i)).toBeNull();
    await press('Save');
    await waitFor(async () =>
      expect(await api.search({q: 'みどり商店'})).toMatchObject({
        expenseYen: 198,
      }),
    );
  });
});

it("opens a category's entries from its budget warning on Home", async () => {
  await openBook(async ({food}, api) => {
    await api.setBudget({categoryId: food, amountYen: 400});
    return [manual({categoryId: food})];
  });
  await press('Food, ¥100 over');
  await expectText('1 entry');
});
