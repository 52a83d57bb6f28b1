import {screen} from '@testing-library/react-native';
import {createMemoryServices} from '@tsumoreshi/dev/src/memory-device/memory-services';
import {fillIn, press, renderApp, sees} from '../../test/render-app';

async function openEditor(...savings) {
  const services = createMemoryServices({today: '2027-03-10'});
  const {api, categories} = await services.signIn();
  const id = crypto.randomUUID();
  for (const saved of savings) {
    await api.saveRecurring(id, {
      kind: 'expense',
      amountYen: 990,
      categoryId: categories[0].id,
      storeName: 'Music',
      memo: '',
      ...saved,
    });
  }
  renderApp(services);
  await press('Settings', 'tab');
  await press(/^Recurring/);
  await press(savings.length > 0 ? /^Music/ : 'Add recurring entry');
  return {services, api};
}

it("says that saving adds today's entry, and starts a day that has passed next month", async () => {
  await openEditor();
  await sees('Saving adds an entry now, dated Wed 10 Mar 2027.');
  await press(/^Repeats on/);
  await press('Day 9', 'radio');
  await sees('The next entry is added on Fri 9 Apr 2027.');
});

it('counts only the months that an ended rule has not had when it is extended', async () => {
  const {api} = await openEditor({
    dayOfMonth: 1,
    startMonth: '2026-11',
    endMonth: '2027-01',
  });
  await sees('No more entries will be added.');
  await press(/^Ends/);
  await press('No end');
  await sees('Saving adds 2 entries now, for Feb 2027–Mar 2027.');
  await press('Save');
  await sees('Next: Thu 1 Apr');
  const {entries} = await api.listEntries({
    from: '2026-01-01',
    to: '2027-12-31',
  });
  expect(entries).toHaveLength(5);
});

it('promises no entries for months that were made before the start was moved forward', async () => {
  const rule = {dayOfMonth: 1, startMonth: '2027-01', endMonth: null};
  await openEditor(rule, {...rule, startMonth: '2027-05'});
  await press(/^Starts/);
  await press('Jan 2027', 'radio');
  await sees('The next entry is added on Thu 1 Apr 2027.');
});

it('warns where a holiday would move an entry into another period', async () => {
  await openEditor({
    dayOfMonth: 31,
    onHoliday: 'after',
    startMonth: '2027-03',
    endMonth: null,
  });
  await sees(/31 Jul would move to 2 Aug, and count in Aug 2027/);
  await press(/^Repeats on/);
  await press('Day 9', 'radio');
  expect(screen.queryByText(/would move/)).toBeNull();
});

it('shows what is wrong beside its field, and saves nothing', async () => {
  const {api} = await openEditor();
  await fillIn('Amount', '12あ');
  await press('Save');
  await sees('Enter a whole number, in digits only.');
  await fillIn('Amount', '1200');
  await press(/^Ends/);
  await press('Feb 2027', 'radio');
  await press('Save');
  await sees('The end cannot be before the start.');
  expect(await api.listRecurring()).toEqual([]);
});

it('lists a rule that is not yet sent, and saves it once', async () => {
  const {services, api} = await openEditor();
  await fillIn('Amount', '￥１，２８０');
  services.backend.setMode('reply-lost');
  await press('Save');
  await sees('Next: Sat 10 Apr');
  services.backend.setMode('online');
  services.network.setOnline(true);
  await screen.findByRole('button', {name: /Everything has been sent/});
  expect(await api.listRecurring()).toMatchObject([{amountYen: 1280}]);
});

it('asks before what was typed is lost', async () => {
  await openEditor();
  await fillIn('Amount', '500');
  await press('Back');
  await press('Keep editing');
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('500');
});
