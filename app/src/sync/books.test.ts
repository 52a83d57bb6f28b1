import {budgetKeyText} from '@tsumoreshi/core/book/budgets';
import {newMember} from '@tsumoreshi/dev/src/contract/test/members';
import {
  addManual,
  manual,
  MARCH,
  receipt,
} from '@tsumoreshi/dev/src/contract/test/samples';
import {started} from '@tsumoreshi/dev/src/contract/test/sharing';
import {
  holdReplies,
  quiet,
  signedInPhone,
} from '@tsumoreshi/dev/src/memory-device/test/phone';
import {v4 as uuid} from 'uuid';

let server, phone, api, onServer;

beforeEach(async () => {
  ({server, phone, api, onServer} = await signedInPhone());
});

const foodIn = async ({listCategories}) =>
  (await listCategories()).find(({starterKey}) => starterKey === 'food').id;

test('when another phone shares the book, a queued edit follows its entry and a queued new entry stays private', async () => {
  const entry = await addManual(api);
  await phone.refresh();
  phone.network.setOnline(false);
  await phone.change(entry, {categoryId: await foodIn(api)});
  const secret = await phone.add(receipt());
  await api.startHousehold({
    operationId: uuid(),
    name: 'あや',
    withContents: true,
  });

  await phone.reconnect();

  const shared = phone.client.books.get().householdBook.api;
  expect(await onServer()).toMatchObject([{id: secret.id}]);
  expect((await shared.listEntries(MARCH)).entries).toMatchObject([
    {id: entry.id, categoryId: await foodIn(shared)},
  ]);
  expect([phone.client.book.kind, phone.unsent()]).toEqual(['own', []]);
});

describe('when another phone shares a rule and a budget', () => {
  const ruleId = uuid();
  let budgetKey;

  beforeEach(async () => {
    const fields = {categoryId: await foodIn(api), amountYen: 1};
    await phone.saveSetting('recurring', ruleId, {
      ...fields,
      kind: 'expense',
      storeName: null,
      memo: '',
      dayOfMonth: 1,
      startMonth: '2028-01',
      endMonth: null,
    });
    await phone.saveBudget(fields);
    budgetKey = budgetKeyText((await api.listBudgets())[0]);
    phone.network.setOnline(false);
  });

  async function shareAndReconnect() {
    await api.startHousehold({
      operationId: uuid(),
      name: 'あや',
      withContents: true,
    });
    await phone.reconnect();
    expect([await api.listBudgets(), phone.unsent()]).toEqual([[], []]);
    const shared = phone.client.books.get().householdBook.api;
    return [...(await shared.listRecurring()), ...(await shared.listBudgets())];
  }

  test('queued deletes follow them', async () => {
    await phone.client.book.settings.remove('recurring', ruleId);
    await phone.client.book.settings.remove('budget', budgetKey);
    await quiet();
    expect(await shareAndReconnect()).toEqual([]);
  });

  test('queued edits follow them', async () => {
    const change = {amountYen: 2};
    await phone.saveSetting('recurring', ruleId, change);
    await phone.saveSetting('budget', budgetKey, change);
    expect(await shareAndReconnect()).toMatchObject([change, change]);
  });
});

describe('in a household', () => {
  let aya;
  const inHousehold = async () => (await aya.shared.listEntries(MARCH)).entries;
  const beRemoved = () => aya.shared.removePerson(phone.client.memberId);
  const traces = async () =>
    Object.entries(
      await phone.storage.getMany(await phone.storage.getAllKeys()),
    )
      .filter(item => item.join().includes(aya.householdId))
      .map(([key]) => key);

  beforeEach(async () => {
    aya = await started(await newMember(server));
    const {code} = await aya.shared.createInvitation();
    await phone.client.householdActions.join({code, name: 'けん'});
    await phone.refresh();
  });

  test('the book that was open opens again offline, with who paid', async () => {
    phone.network.setOnline(false);
    await phone.add();
    await phone.restart();
    const {book, memberId} = phone.client;
    expect(book.key).toBe(aya.householdId);
    expect(await phone.shown()).toMatchObject([
      {authorId: memberId, payerId: memberId},
    ]);
  });

  test('a removal clears the book, and keeps what it never got in the own book', async () => {
    const theirs = await addManual(aya.shared);
    await phone.refresh();
    phone.network.setOnline(false);
    await phone.change(theirs, {memo: 'too late'});
    await phone.add(manual({categoryId: await foodIn(aya.shared)}));
    await phone.client.drafts.add(aya.householdId, [phone.newPicture()]);
    await beRemoved();

    await phone.reconnect();
    await phone.restart();

    expect(await onServer()).toMatchObject([{categoryId: await foodIn(api)}]);
    expect(await inHousehold()).toEqual([theirs]);
    expect(phone.client.books.get()).toMatchObject({
      household: null,
      ending: {kept: 2, dropped: 1},
    });
    await phone.client.drafts.loaded;
    expect(phone.client.drafts.pile.get()).toMatchObject([{book: 'own'}]);
    expect(await traces()).toEqual([]);
  });

  test('a receipt that the household got is not doubled, though the reply comes after the removal', async () => {
    const release = holdReplies(phone, /addEntry/);
    await phone.add(receipt());
    await beRemoved();
    await phone.refresh();
    await release();
    await phone.reconnect();

    expect([
      await onServer(),
      phone.unsent(),
      await phone.files.list(),
      await traces(),
    ]).toEqual([[], [], [], []]);
    expect(await inHousehold()).toHaveLength(1);
  });

  test('an edit of an entry that its author took private can be kept, as a copy', async () => {
    const theirs = await addManual(aya.shared);
    await phone.refresh();
    await aya.shared.moveEntry(theirs.id, {
      operationId: uuid(),
      toBookId: theirs.authorId,
    });
    await phone.change(theirs, {memo: 'mine'});

    await phone.settle('requeue');

    expect(await inHousehold()).toMatchObject([{memo: 'mine'}]);
    expect(await aya.api.readEntry(theirs.id)).toMatchObject({memo: ''});
  });

  test('a restore that undoes a move neither deletes nor doubles the entry', async () => {
    const {books, householdActions} = phone.client;
    await books.show(books.own);
    const entry = await addManual(api);
    const later = await addManual(api);
    const restore = await server.backUp();
    await householdActions.moveEntry(entry.id);

    await restore();
    await phone.refresh();
    await phone.settle('requeue');

    expect((await onServer()).map(({id}) => id).sort()).toEqual(
      [entry.id, later.id].sort(),
    );
    expect([await inHousehold(), phone.unsent()]).toEqual([[], []]);
  });
});
