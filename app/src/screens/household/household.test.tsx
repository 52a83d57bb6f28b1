import {act, screen, waitFor} from '@testing-library/react-native';
import {newMember} from '@tsumoreshi/dev/src/contract/test/members';
import {addManual, MARCH} from '@tsumoreshi/dev/src/contract/test/samples';
import {
  householdOf,
  joined,
  started,
} from '@tsumoreshi/dev/src/contract/test/sharing';
import {createMemoryServices} from '@tsumoreshi/dev/src/memory-device/memory-services';
import {press, renderApp, sees} from '../../test/render-app';

let services, me, partner;

beforeEach(async () => {
  services = createMemoryServices();
  me = await services.signIn();
  partner = await newMember({...services.backend, backend: services.backend});
});

async function switchToHousehold() {
  await press(/Switch books$/);
  await press(/Seen by/, 'radio');
  await waitFor(() => expect(screen.queryByText('Choose a book')).toBeNull());
}

it('takes a typed entry along to the other book', async () => {
  await started(me);
  renderApp(services);
  await press('Manual entry');
  await press('7');
  await press('Food', 'radio');
  await switchToHousehold();
  await press('Save');
  await waitFor(async () =>
    expect((await me.shared.listEntries(MARCH)).entries).toMatchObject([
      {
        totalYen: 7,
        categoryId: me.inHousehold.starter('food'),
        payerId: me.memberId,
      },
    ]),
  );
});

it('closes an entry of the household when the member is removed', async () => {
  await joined(me, await started(partner));
  await addManual(partner.shared, {storeName: 'Bakery'});
  renderApp(services);
  await switchToHousehold();
  await press(/Bakery/);
  await sees('Paid by あや');
  expect(screen.queryByText('Move to my book')).toBeNull();

  await partner.shared.removePerson(me.memberId);
  act(() => [false, true].forEach(services.device.network.setOnline));

  await sees(/Its book has been cleared from this phone/);
  expect(
    screen.queryByText('Bakery', {includeHiddenElements: true}),
  ).toBeNull();
});

it('lets the founder revoke a code, remove a person, and delete the household after an export', async () => {
  await joined(partner, await started(me));
  await me.shared.createInvitation();
  renderApp(services);
  await press('Settings', 'tab');
  await press(/あや, けん/);
  await press('Revoke');
  await sees('That code no longer works.');
  expect(await me.shared.listInvitations()).toEqual([]);

  await press('Remove けん');
  await press('Remove');
  await press(/Delete the household/);
  await press(/Export the household’s book/);
  await screen.findByRole('heading', {name: /^Export/});
  await sees('Household');
  await press('Back');
  await press(/Delete the household/);
  await press('Delete for good');
  await sees('The household has been deleted.');
  expect([await householdOf(me), await householdOf(partner)]).toEqual([
    null,
    null,
  ]);
});
