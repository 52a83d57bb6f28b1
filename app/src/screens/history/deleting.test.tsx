import {fireEvent, screen} from '@testing-library/react-native';
import {manual} from '@tsumoreshi/dev/src/contract/test/samples';
import {en} from '../../locales/en';
import {press, sees} from '../../test/render-app';
import {actOnRow, openHistory} from './test/open-history';

const twoEntries = () => [
  manual({storeName: '花屋', totalYen: 900}),
  manual({storeName: 'パン屋', totalYen: 400}),
];

it('offers Undo for each of two quick deletes, and says which is which', async () => {
  await openHistory(twoEntries);
  await actOnRow(/花屋/, 'delete');
  await sees('Undo');
  await actOnRow(/パン屋/, 'delete');
  await sees('パン屋 ¥400');
  await sees('花屋 ¥900');

  fireEvent.press(screen.getAllByRole('button', {name: 'Undo'})[0]);
  await screen.findByLabelText('Spending ¥900');
  await press('Undo');
  expect(await screen.findByLabelText('Spending ¥1,300')).toBeOnTheScreen();
});

it('takes Undo away on signing out', async () => {
  await openHistory(twoEntries);
  await actOnRow(/花屋/, 'delete');
  await sees('Undo');
  await press('Settings', 'tab');
  await press('Sign out');
  await sees(en.settings.signOut.title);
  fireEvent.press(
    screen.getAllByRole('button', {name: en.settings.signOut.confirm}).at(-1),
  );
  await sees(en.account.welcome.signIn);
  expect(screen.queryByText('Undo')).toBeNull();
});
