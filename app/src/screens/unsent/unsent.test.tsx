import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {
  addManual,
  newCategory,
} from '@tsumoreshi/dev/src/contract/test/samples';
import {createMemoryServices} from '@tsumoreshi/dev/src/memory-device/memory-services';
import {Image, RefreshControl} from 'react-native';
import {press, renderApp, sees} from '../../test/render-app';

let services, api;

beforeEach(async () => {
  services = createMemoryServices();
  ({api} = await services.signIn());
  renderApp(services);
  await sees('Set a budget');
});

const pullDown = () =>
  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');

it('offers to send back what a restored server lacks', async () => {
  const restore = services.backend.backUp();
  const {id} = await addManual(api, {storeName: 'Bakery'});
  pullDown();
  await sees('Bakery');
  restore();
  pullDown();
  await press('Review');
  await press('Send them back');
  await sees('Everything has been sent.');
  expect((await api.readEntry(id)).storeName).toBe('Bakery');
});

it('offers only to discard a change to a category that has been deleted', async () => {
  const restore = services.backend.backUp();
  const category = await api.addCategory(newCategory());
  await addManual(api, {storeName: 'Bakery'});
  pullDown();
  await sees('Bakery');
  restore();
  await api.addCategory(category);
  await api.deleteCategory(category.id);
  pullDown();
  await press('Review');
  await press('Send them back');
  await sees('This has been deleted.');
  expect(screen.queryByText('Send again')).toBeNull();
});

it('says when the server does not answer, and when an update is needed', async () => {
  services.backend.setMode('broken');
  pullDown();
  await sees('Not synced');
  services.backend.setMode('online');
  services.device.faults.backend = async (name, proceed) =>
    name === 'readChanges'
      ? {...(await proceed()), unreadable: [{kind: 'budget'}]}
      : proceed();
  await press('Not synced');
  await sees(/^Update the app/);
});

it('takes a photo wallpaper offline, and keeps it whatever another phone chooses', async () => {
  services.network.setOnline(false);
  await press('Settings', 'tab');
  await press(/^Wallpaper/);
  await press('Choose a photo');
  await screen.findByRole('radio', {name: 'Your photo', checked: true});
  await press('Back');
  await press('Home', 'tab');

  await api.changeProfile({wallpaperKey: 'photo:another'});
  await addManual(api, {storeName: 'Bakery'});
  services.network.setOnline(true);
  await sees('Bakery');
  await waitFor(() =>
    expect(screen.UNSAFE_getByType(Image).props.source.uri).toMatch(
      /wallpaper/,
    ),
  );
});
