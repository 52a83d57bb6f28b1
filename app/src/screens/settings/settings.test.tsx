import {screen, waitFor} from '@testing-library/react-native';
import {failing} from '@tsumoreshi/dev/src/memory-device/memory-device';
import {createMemoryServices} from '@tsumoreshi/dev/src/memory-device/memory-services';
import {fillIn, press, renderApp} from '../../test/render-app';

async function openSettings(row?) {
  const services = createMemoryServices();
  const {api} = await services.signIn();
  renderApp(services);
  await press('Settings', 'tab');
  if (row) {
    await press(row);
  }
  return {...services, api};
}

const namesOn = async api => (await api.listCategories()).map(({name}) => name);

it("checks a category name's length after conversion to kanji, and never rewrites it", async () => {
  const {api} = await openSettings(/^Categories/);
  const start = 'あ'.repeat(18);
  await press('Add category');
  await fillIn('Name', `${start}しょくひ`);
  expect(screen.getByLabelText('Name')).toHaveDisplayValue(`${start}しょくひ`);
  expect(screen.getByLabelText('Name')).not.toHaveProp('maxLength');
  await press('Save');
  expect(await screen.findByText('Use up to 20 characters.')).toBeOnTheScreen();

  await fillIn('Name', `${start}食費`);
  await press('Save');
  await waitFor(async () =>
    expect(await namesOn(api)).toContain(`${start}食費`),
  );
});

it('names the category that has a name already, though under another in this language', async () => {
  await openSettings(/^Categories/);
  await press('Add category');
  await fillIn('Name', '外食');
  await press('Save');
  expect(
    await screen.findByText(/Japanese name of the category “Eating out”/),
  ).toBeOnTheScreen();
});

it('renames Food to 食費 in English', async () => {
  await openSettings(/^Categories/);
  await press('Food');
  await fillIn('Name', '食費');
  await press('Save');
  expect(await screen.findByRole('button', {name: '食費'})).toBeOnTheScreen();
});

it('keeps a starter category following the language when only its icon changes', async () => {
  const {api} = await openSettings(/^Categories/);
  await press('Food');
  await press('Fish', 'radio');
  await press('Save');
  await waitFor(async () =>
    expect((await api.listCategories())[0]).toMatchObject({
      icon: 'fish',
      renamed: false,
    }),
  );
});

it('offers no way to delete Uncategorised', async () => {
  await openSettings(/^Categories/);
  await press('Uncategorised');
  await screen.findByLabelText('Name');
  expect(screen.queryByText('Delete category')).toBeNull();
});

it('says that a budget could not be stored, and keeps what was typed', async () => {
  const {device} = await openSettings(/^Budget/);
  await press(/^Overall budget/);
  await fillIn('Amount per period', '50,000円');
  device.faults.storage = failing(/setItem/);
  await press('Save');
  expect(await screen.findByText(/free space/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Amount per period')).toHaveDisplayValue(
    '50,000円',
  );
});

it('shares nothing until the member agrees on a sheet that names the recipient', async () => {
  const {api} = await openSettings();
  await press(/Review sharing/, 'switch');
  expect(await screen.findByText(/sent to Kaimono Review/)).toBeOnTheScreen();
  expect((await api.readProfile()).reviewSharing).toBe(false);
  await press('Agree and turn on');
  await waitFor(async () =>
    expect((await api.readProfile()).reviewSharing).toBe(true),
  );
});

it('refuses a wallpaper past the limits by naming them', async () => {
  const {gallery, device} = await openSettings(/^Wallpaper/);
  gallery.pick = async () => [
    {...device.newPicture(), bytes: 11 * 1024 * 1024},
  ];
  await press('Choose a photo');
  expect(await screen.findByText(/10 MB and 50 megapixels/)).toBeOnTheScreen();
});

it('drops the draft of an account that was deleted on another phone', async () => {
  const services = createMemoryServices();
  const {api, memberId} = await services.signIn();
  const byMember = JSON.stringify({
    [memberId]: {
      entryId: 'id',
      photoName: 'photo.jpg',
      storeName: '薬局',
      lines: [],
    },
  });
  await services.storage.setItem('persist:draft', JSON.stringify({byMember}));
  await api.deleteAccount();

  renderApp(services);
  await waitFor(async () =>
    expect(await services.storage.getItem('persist:draft')).not.toContain(
      '薬局',
    ),
  );
});

it('warns before signing out with 3 queued entries', async () => {
  const {backend} = await openSettings();
  backend.setMode('offline');
  await press('Home', 'tab');
  for (const count of ['1', '2', '3']) {
    await press('Manual entry');
    await press(count);
    await press('Save');
    await screen.findByText(`${count} unsent`);
  }
  await press('Settings', 'tab');
  await press('Sign out');
  expect(
    await screen.findByText(/^3 changes have not been sent/),
  ).toBeOnTheScreen();
});
