import {screen} from '@testing-library/react-native';
import {press, renderApp, sees} from '../../test/render-app';
import {phoneWithDraft, register, resumeDraft} from '../receipt/test/scanning';

test('on 28 April with one day counted, no screen promises the 10-day bonus', async () => {
  const expectNoPromise = () => expect(screen.queryByText(/\+5 pt/)).toBeNull();
  const phone = await phoneWithDraft();
  phone.services.clock.setToday('2027-04-28');
  await resumeDraft(phone);
  await register();
  await sees('Bonuses start again next month');
  expectNoPromise();

  screen.unmount();
  phone.services.restart();
  renderApp(phone.services);
  await sees('Too few days left');
  expectNoPromise();
  await press('Points', 'tab');
  await sees('Bonuses start again next month');
  expectNoPromise();
});

test('an award says whether it has reached the card', async () => {
  const phone = await phoneWithDraft();
  const {services} = phone;
  const openPoints = async () => {
    screen.unmount();
    services.restart();
    renderApp(services);
    await press('Points', 'tab');
  };
  services.backend.setCrediting(false);
  await resumeDraft(phone);
  await register();
  await openPoints();
  await sees('Not on card yet');

  services.backend.setCrediting(true);
  await openPoints();
  await sees('On your card');
  expect(screen.queryByText('Not on card yet')).toBeNull();
});
