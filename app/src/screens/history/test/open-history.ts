import {randomUUID} from 'node:crypto';
import {fireEvent, screen} from '@testing-library/react-native';
import {seedBook} from '@tsumoreshi/dev/src/books/invented-book';
import {createMemoryServices} from '@tsumoreshi/dev/src/memory-device/memory-services';
import {press, renderApp} from '../../../test/render-app';

/** Launches the app on a book. `entriesOf` gets the ids of the starter categories by their keys, and the member's API. */
export async function openBook(entriesOf, {today, monthStartDay = 1} = {}) {
  const services = createMemoryServices({today});
  const {api, categories} = await services.signIn();
  await api.changeProfile({monthStartDay});
  const ids = Object.fromEntries(
    categories.map(({starterKey, id}) => [starterKey, id]),
  );
  const entries = await entriesOf(ids, api);
  await seedBook(
    api,
    entries.map(entry => ({id: randomUUID(), ...entry})),
  );
  renderApp(services);
  return {services, api};
}

export async function openHistory(...book) {
  const opened = await openBook(...book);
  await press('History', 'tab');
  return opened;
}

/** Runs a row's swipe action, as a screen reader does. */
export const actOnRow = async (name, actionName) =>
  fireEvent(await screen.findByRole('button', {name}), 'accessibilityAction', {
    nativeEvent: {actionName},
  });
