import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {createMemoryServices} from '@tsumoreshi/dev/src/memory-device/memory-services';
import {AccessibilityInfo, Modal, Platform, TextInput} from 'react-native';
import {fillIn, press, renderApp} from '../test/render-app';

async function openBudgetSheet() {
  const services = createMemoryServices();
  await services.signIn();
  renderApp(services);
  await press('Settings', 'tab');
  await press(/^Budget/);
  await press(/^Overall budget/);
}

it('gives iOS one modal for a sheet and the dialog that closes with it', async () => {
  await openBudgetSheet();
  await fillIn('Amount per period', '500');
  await press('Close');
  await screen.findByRole('button', {name: 'Discard'});
  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);

  await press('Discard');
  await waitFor(() =>
    expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(0),
  );
});

it("has the screen reader say a field's error in a sheet", async () => {
  await openBudgetSheet();
  await press('Save');
  const {children: error} = (await screen.findByRole('alert')).props;
  await waitFor(() =>
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      error,
    ),
  );
});

it("focuses a sheet's first field on Android only once its window is there to raise the keyboard", async () => {
  const services = createMemoryServices();
  await services.signIn();
  renderApp(services);
  await press('Settings', 'tab');
  await press(/^Budget/);
  await screen.findByRole('button', {name: /^Overall budget/});
  const android = jest.replaceProperty(Platform, 'OS', 'android');
  const focus = TextInput.prototype.focus.mockClear();
  try {
    await press(/^Overall budget/);
    const field = await screen.findByLabelText('Amount per period');
    expect(field).toHaveProp('autoFocus', false);
    expect(focus).not.toHaveBeenCalled();

    fireEvent(screen.UNSAFE_getByType(Modal), 'show');
    await waitFor(() => expect(focus).toHaveBeenCalledTimes(1));
  } finally {
    android.restore();
  }
});
