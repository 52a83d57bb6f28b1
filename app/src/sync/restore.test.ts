import {startMemoryServer} from '@tsumoreshi/dev/src/contract/test/memory-server';
import {
  addManual,
  edit,
  manual,
  receipt,
} from '@tsumoreshi/dev/src/contract/test/samples';
import {failing} from '@tsumoreshi/dev/src/memory-device/memory-device';
import {
  BOTH_MONTHS,
  createPhone,
  quiet,
  signedInPhone,
} from '@tsumoreshi/dev/src/memory-device/test/phone';
import {v4 as uuid} from 'uuid';
import {Unreachable} from '../middleware/backend-errors';
import {ONLY} from './settings/setting-kinds';

const memos = entries => entries.map(({memo}) => memo).sort();

describe('a server that goes back to a backup', () => {
  let server, phone, api, onServer, restore, kept;

  beforeEach(async () => {
    ({server, phone, api, onServer} = await signedInPhone());
    kept = await addManual(api, {memo: 'before'});
    await api.changeProfile({reviewSharing: true});
    await phone.refresh();
    const goBack = await server.backUp();
    restore = async () => {
      await goBack();
      server.clock.setNow(new Date(server.clock.now().getTime() + 1_000));
    };
  });

  test.each([
    ['requeue', ['after', 'lost', 'since']],
    ['discard', ['before', 'since']],
  ])(
    'loses nothing from the phone until the member chooses to %s',
    async (way, left) => {
      await phone.change(kept, {memo: 'after'});
      await phone.add(receipt({memo: 'lost'}));
      await restore();
      await addManual(api, {memo: 'since'});
      await phone.refresh();
      await phone.restart();
      await phone.reconnect();
      expect(memos(await phone.shown())).toEqual(['after', 'lost', 'since']);
      expect(memos(await onServer())).toEqual(['before', 'since']);

      await phone.settle(way);
      expect([memos(await onServer()), memos(await phone.shown())]).toEqual([
        left,
        left,
      ]);
      expect((await api.readPointSummary()).balance).toBe(0);
    },
  );

  test('gets its settings and deletes back too, and a withdrawal of consent unasked', async () => {
    const categoryId = uuid();
    await phone.saveSetting('category', categoryId, {
      kind: 'expense',
      name: 'Pets',
      icon: 'paw',
      hidden: false,
    });
    await phone.saveBudget({categoryId, amountYen: 900});
    await phone.saveSetting('profile', ONLY, {reviewSharing: false});
    await api.deleteEntry(kept.id);
    await phone.add(manual({categoryId}));
    await restore();
    await phone.refresh();
    await phone.reconnect();
    expect((await api.readProfile()).reviewSharing).toBe(false);
    await phone.settle('requeue');
    expect([await onServer(), await api.listBudgets()]).toMatchObject([
      [{categoryId}],
      [{categoryId}],
    ]);
  });

  test('and so ends the session is offered the cache after the next sign-in', async () => {
    await phone.add(manual({memo: 'lost'}));
    await restore();
    server.endSessions();
    await phone.refresh();
    await quiet();
    await phone.restart();
    await phone.signIn('a@example.com');
    await phone.refresh();
    expect(phone.unsent()).toMatchObject([
      {state: 'offered', value: {memo: 'lost'}},
    ]);
  });

  test('is offered an entry that it accepted after the last pull', async () => {
    phone.faults.backend = failing(/readChanges/, new Unreachable());
    await phone.add(manual({memo: 'lost'}));
    await restore();
    delete phone.faults.backend;
    await phone.refresh();
    expect(phone.unsent()).toMatchObject([
      {state: 'offered', value: {memo: 'lost'}},
    ]);
  });

  test("does not let a queued setting replace another phone's unasked", async () => {
    phone.network.setOnline(false);
    await phone.saveBudget({
      categoryId: null,
      amountYen: 1,
    });
    phone.network.setOnline(true);
    await addManual(api);
    await phone.refresh();
    await restore();
    await api.setBudget({categoryId: null, amountYen: 2});
    await phone.refresh();
    await phone.reconnect();
    expect(phone.unsent()[0]).toMatchObject({
      state: 'failed',
      base: {amountYen: 2},
    });
  });

  test('does not undo a lost edit by merging with a queued one', async () => {
    const corrected = await edit(api, kept, {totalYen: 6_000});
    phone.network.setOnline(false);
    await phone.change(corrected, {memo: 'queued'});
    await restore();
    await phone.reconnect();
    expect(await phone.shown()).toMatchObject([
      {totalYen: 6_000, memo: 'queued', status: 'failed'},
    ]);
  });
});

test('a member who joined after the backup finds their unsent receipts and their book under a new id', async () => {
  const server = startMemoryServer();
  const restore = await server.backUp();
  const phone = createPhone(server);
  await phone.restart();
  await phone.signIn('late@example.com');
  await phone.refresh();
  const food = async () => (await phone.client.api.listCategories())[0].id;
  const [firstId, categoryId] = [phone.client.memberId, await food()];
  await phone.add(manual({categoryId, date: '2027-03-01'}));
  phone.network.setOnline(false);
  await phone.add(receipt({categoryId}));
  await restore();
  await phone.reconnect();
  expect(phone.session.get().expired).toBe(true);

  await phone.signIn('late@example.com');
  expect(phone.client.memberId).not.toBe(firstId);
  expect(await phone.shown()).toHaveLength(2);
  await phone.reconnect();
  await phone.settle('requeue');
  expect(
    (await phone.client.api.listEntries(BOTH_MONTHS)).entries,
  ).toMatchObject([
    {categoryId: await food(), receiptImageKey: expect.any(String)},
    {categoryId: await food()},
  ]);
});
