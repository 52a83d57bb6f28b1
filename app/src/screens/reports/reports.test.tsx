import {screen} from '@testing-library/react-native';
import {manual} from '@tsumoreshi/dev/src/contract/test/samples';
import {press} from '../../test/render-app';
import {openBook, openHistory} from '../history/test/open-history';

const thrice = (month, totalYen, categoryId) =>
  ['01', '08', '20'].map(day =>
    manual({date: `${month}-${day}`, totalYen, categoryId}),
  );

it("steps through a category's periods, each with its change and its budget", async () => {
  await openHistory(async ({food}, api) => {
    await api.setBudget({categoryId: food, amountYen: 1_000, month: '2027-03'});
    return [
      ...thrice('2027-01', 100, food),
      ...thrice('2027-02', 200, food),
      manual({date: '2027-03-02', totalYen: 450, categoryId: food}),
      manual({totalYen: 9_000, categoryId: food, counting: 'special'}),
    ];
  });
  await press('Graph', 'radio');
  await press('Food, ¥450, 100.0%, ¥50 more');
  expect(await screen.findByText('¥550 left')).toBeOnTheScreen();
  expect(await screen.findByText('1 special entry')).toBeOnTheScreen();
  expect(await screen.findByText('¥1,350')).toBeOnTheScreen();

  await press('Previous month');
  expect(await screen.findByText('+¥300')).toBeOnTheScreen();
  expect(screen.queryByText('Budget ¥1,000')).toBeNull();
  await press('Mar 2027, ¥450, Plus ¥9,000 of special spending');
  expect(await screen.findByText('Budget ¥1,000')).toBeOnTheScreen();
});

it('offers the recap of the period that has ended, until it is dismissed', async () => {
  await openBook(async ({food}, api) => {
    await api.setBudget({categoryId: null, amountYen: 500, month: '2027-02'});
    await api.setBudget({categoryId: null, amountYen: 900, month: '2027-03'});
    return [...thrice('2027-01', 100, food), ...thrice('2027-02', 200, food)];
  });
  await press(/Feb 2027 in review/);
  expect(await screen.findByText('¥100 over')).toBeOnTheScreen();
  expect(await screen.findByText('¥300 → ¥600')).toBeOnTheScreen();

  await press('Back');
  await press('Dismiss the review');
  expect(screen.queryByText(/in review/)).toBeNull();
});

it('gives no total for a year with a month missing, and names that month', async () => {
  const {services} = await openHistory(({food}) => [
    ...thrice('2024-01', 100, food),
    ...thrice('2024-12', 200, food),
  ]);
  await press(/Go to a month/);
  await press('2024', 'radio');
  await press('Dec 2024', 'radio');
  await press('Graph', 'radio');
  await screen.findByLabelText('Jul 2024, ¥0');
  services.backend.setMode('offline');
  await press('Year');
  expect(
    await screen.findByText(/Totals need Jan 2024–Jun 2024,/),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Dec 2024. Spending ¥600/)).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Spending/)).toBeNull();

  await press(/Medical costs/);
  expect(
    await screen.findByText(/Totals need Jan 2024–Jun 2024,/),
  ).toBeOnTheScreen();
  await press('Back');

  services.backend.setMode('online');
  await press('Try again');
  expect(
    await screen.findByRole('img', {name: 'Spending ¥900'}),
  ).toBeOnTheScreen();
});

it('totals the year so far offline, and says which months to come it leaves out', async () => {
  const {services} = await openHistory(({food}) =>
    thrice('2027-01', 100, food),
  );
  await press('Graph', 'radio');
  await screen.findByLabelText('Jan 2027, ¥300');
  services.backend.setMode('offline');
  await press('Year');
  expect(
    await screen.findByText(/Totals leave out \w+ 2027–Dec 2027,/),
  ).toBeOnTheScreen();
  expect(screen.getByRole('img', {name: 'Spending ¥300'})).toBeOnTheScreen();
  expect(
    await screen.findByText(/Comparisons need Jan 2026/),
  ).toBeOnTheScreen();
});
