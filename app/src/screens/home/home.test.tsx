import {screen, waitFor} from '@testing-library/react-native';
import {addManual, rentRule} from '@tsumoreshi/dev/src/contract/test/samples';
import {createMemoryServices} from '@tsumoreshi/dev/src/memory-device/memory-services';
import {fillIn, press, renderApp, sees} from '../../test/render-app';

const isGone = text =>
  waitFor(() => expect(screen.queryByText(text)).toBeNull());

it('offers a new book its first steps until they are done or closed, and payday keeps the budget', async () => {
  const services = createMemoryServices({today: '2027-03-10'});
  const {api} = await services.signIn();
  renderApp(services);
  await sees('No entries yet — scan your first receipt.');
  await press(/^Decide on a budget/);
  await press(/^Overall budget/);
  await fillIn('Amount per period', '50000');
  await press('Save');
  await isGone('Amount per period');
  await press('Back');
  await isGone('Decide on a budget');

  // Today is then in February's period.
  await press(/^Start your month on payday/);
  await press('15', 'radio');
  await press('Save');
  await isGone('Start your month on payday');
  await sees('¥10,000 a day for 5 days');

  await addManual(api, {date: '2027-03-10'});
  screen.unmount();
  renderApp(services);
  await sees('Bring in your records');
  await press('Close these suggestions');
  await isGone('Set up your book');
  screen.unmount();
  renderApp(services);
  await sees('Recent entries');
  expect(screen.queryByText('Set up your book')).toBeNull();
});

it('flags rent that a rule made and the member also entered, in a book that needs no first steps', async () => {
  const services = createMemoryServices({today: '2027-03-28'});
  const {api, categories} = await services.signIn();
  await addManual(api, {date: '2027-03-27', totalYen: 80_000, storeName: null});
  await api.saveRecurring(crypto.randomUUID(), rentRule(categories[0].id));
  renderApp(services);
  await sees('Entered twice?');
  expect(screen.queryByText('Set up your book')).toBeNull();
  await press(/Entered twice/);
  await sees('This may already be in your book.');
});
