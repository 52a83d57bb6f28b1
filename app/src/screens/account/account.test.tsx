import {screen, waitFor} from '@testing-library/react-native';
import {createMemoryServices} from '@tsumoreshi/dev/src/memory-device/memory-services';
import {fillIn, press, renderApp} from '../../test/render-app';

async function openCardLink() {
  const services = createMemoryServices();
  await services.signIn({card: false});
  renderApp(services);
  return services;
}

it('says why sign-in failed, and goes on after a retry', async () => {
  const services = createMemoryServices();
  services.backend.setMode('offline');
  renderApp(services);
  await press('Sign in with partner account');
  expect(await screen.findByText(/needs a connection/)).toBeOnTheScreen();

  services.backend.setMode('online');
  await press('Try again');
  expect(await screen.findByLabelText('Card number')).toBeOnTheScreen();
});

it("follows the phone's language", async () => {
  renderApp(createMemoryServices({language: 'ja'}));
  expect(await screen.findByLabelText('つもレシ')).toBeOnTheScreen();
});

it('links a card typed in full-width digits with spaces and hyphens', async () => {
  await openCardLink();
  await fillIn('Card number', '７０００　１１１１-２２２２ー３３３３');
  await press('Link card');
  expect(
    await screen.findByText('No entries yet — scan your first receipt.'),
  ).toBeOnTheScreen();
});

it.each([
  ['7000 1111', 'Enter the 16 digits on your card.'],
  ['7999000000000001', 'This card has expired.'],
])(
  'keeps %s in the form and says why it did not link',
  async (typed, reason) => {
    await openCardLink();
    await fillIn('Card number', typed);
    await press('Link card');
    expect(await screen.findByText(reason)).toBeOnTheScreen();
    expect(screen.getByLabelText('Card number')).toHaveDisplayValue(typed);
  },
);

it("opens the programme's registration page in the browser", async () => {
  const {links} = await openCardLink();
  const opened = jest.spyOn(links, 'openInBrowser');
  await press('Open the card registration page');
  await waitFor(() =>
    expect(opened).toHaveBeenCalledWith('https://midori.example/register'),
  );
});

it('reports a crash, and starts again with the member still signed in', async () => {
  const services = createMemoryServices();
  await services.signIn();
  renderApp(services);
  await screen.findByRole('button', {name: 'Set a budget'});
  const quiet = jest.spyOn(console, 'error').mockImplementation();
  const clock = jest
    .spyOn(services.clock, 'now')
    .mockReturnValue(new Date(NaN));

  expect(await screen.findByText('Something went wrong')).toBeOnTheScreen();
  expect(services.device.crashes).toContainEqual(expect.any(RangeError));
  clock.mockRestore();
  quiet.mockRestore();
  await press('Start again');
  expect(
    await screen.findByRole('button', {name: 'Scan receipt'}),
  ).toBeOnTheScreen();
});

it('names the programme whose account it asks for', async () => {
  renderApp(createMemoryServices());
  expect(
    await screen.findByText(/Membership of Midori Point/),
  ).toBeOnTheScreen();
});

it('lets a member who is stuck at Card Link delete their account', async () => {
  const {backend, storage} = await openCardLink();
  const {memberId} = JSON.parse(await storage.getItem('session'));
  await press('Delete account');
  await press('Delete for good');
  await screen.findByText('Sign in with partner account');
  expect(await backend.findDeletedAccounts([memberId])).toEqual([memberId]);
});

it('opens the privacy notice from Settings, and gives its address on a phone with no browser', async () => {
  const services = createMemoryServices();
  services.links.openInBrowser = jest.fn().mockRejectedValue(new Error());
  await services.signIn();
  renderApp(services);
  await press('Settings', 'tab');
  await press(/^Privacy notice/);
  const address = 'https://api.tsumoreshi.example/privacy?language=en';
  await screen.findByText(address, {exact: false});
  expect(services.links.openInBrowser).toHaveBeenCalledWith(address);
});

it("is drawn with the phone's compiled styles", async () => {
  renderApp(createMemoryServices());
  expect(await screen.findByText('Tsumoreshi')).toHaveStyle({
    fontFamily: 'NotoSansJP-ExtraBold',
    fontSize: 36,
    color: 'rgba(255, 255, 255, 1)',
  });
});
