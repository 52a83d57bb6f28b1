import {item, manual, receipt} from '@tsumoreshi/dev/src/contract/test/samples';
import {failing} from '@tsumoreshi/dev/src/memory-device/memory-device';
import {
  holdReplies,
  quiet,
  signedInPhone,
} from '@tsumoreshi/dev/src/memory-device/test/phone';
import {budgetKeyText} from '@tsumoreshi/core/book/budgets';
import {v4 as uuid} from 'uuid';
import {Unreachable} from '../../middleware/backend-errors';
import {ONLY} from './setting-kinds';

const id = uuid();
const travel = {
  kind: 'expense',
  name: 'Travel',
  icon: 'airplane',
  hidden: false,
};
const rent = categoryId => ({
  kind: 'expense',
  amountYen: 80_000,
  categoryId,
  storeName: null,
  memo: '',
  dayOfMonth: 1,
  startMonth: '2027-03',
  endMonth: null,
});

let phone, api, onServer, food;

beforeEach(async () => {
  ({phone, api, onServer} = await signedInPhone());
  [food] = await api.listCategories();
});

const named = async name =>
  (await api.listCategories()).filter(one => one.name === name);

test('every kind is changed offline, survives a restart, and goes after what it depends on', async () => {
  phone.network.setOnline(false);
  await phone.saveSetting('category', id, {...travel, name: 'Trip'});
  await phone.add(manual({categoryId: id}));
  await phone.saveBudget({categoryId: id, amountYen: 9_000});
  await phone.saveSetting('recurring', uuid(), rent(id));
  await phone.saveSetting('order', 'expense', {kind: 'expense', ids: [id]});
  await phone.saveSetting('book', ONLY, {monthStartDay: 25});
  await phone.saveSetting('category', id, {name: 'Travel'});
  await phone.client.book.settings.remove('category', food.id);
  await phone.restart();

  async function expectAll() {
    const {categories, ...rest} = await phone.settings();
    expect(rest).toMatchObject({
      book: {monthStartDay: 25},
      budgets: [{categoryId: id}],
      recurring: [{categoryId: id}],
    });
    expect(
      categories.filter(one => [id, food.id].includes(one.id)),
    ).toMatchObject([{name: 'Travel', sortOrder: 0}]);
  }
  await expectAll();
  await phone.reconnect();
  expect(phone.unsent()).toEqual([]);
  await expectAll();
  expect(await onServer()).toMatchObject([{categoryId: id}, {categoryId: id}]);
});

test('a category and a rule that are corrected after a lost reply arrive as corrected', async () => {
  const ruleId = uuid();
  phone.faults.backend = (name, proceed) =>
    name === 'readChanges'
      ? proceed()
      : proceed().then(() => Promise.reject(new Unreachable()));
  await phone.saveSetting('category', id, {...travel, name: 'Trvel'});
  await phone.saveSetting('recurring', ruleId, {
    ...rent(food.id),
    amountYen: 8_000,
  });
  expect(await named('Trvel')).toHaveLength(1);
  delete phone.faults.backend;
  await phone.saveSetting('category', id, travel);
  await phone.saveSetting('recurring', ruleId, rent(food.id));
  expect(await named('Travel')).toMatchObject([{id}]);
  expect(await api.listRecurring()).toMatchObject([{amountYen: 80_000}]);
});

test('a budget that is set again while its removal is on the way arrives', async () => {
  await phone.saveBudget({categoryId: null, amountYen: 1});
  const [budget] = await api.listBudgets();
  const release = holdReplies(phone, /clearBudget/);
  await phone.client.book.settings.remove('budget', budgetKeyText(budget));
  await quiet();
  await phone.saveBudget({categoryId: null, amountYen: 2});
  await release();
  expect([await api.listBudgets(), phone.unsent()]).toMatchObject([
    [{amountYen: 2}],
    [],
  ]);
});

test('two phones that each make a category of one name share it', async () => {
  phone.network.setOnline(false);
  await phone.saveSetting('category', id, travel);
  await phone.saveBudget({categoryId: id, amountYen: 9_000});
  await phone.add(manual({categoryId: id}));
  const {id: categoryId} = await api.addCategory({...travel, id: uuid()});
  await phone.reconnect();
  expect([
    await onServer(),
    await api.listBudgets(),
    phone.unsent(),
  ]).toMatchObject([[{categoryId}], [{categoryId}], []]);
});

test('changes to different fields merge, and the same field or a delete asks', async () => {
  const other = (await api.listCategories())[1];
  phone.network.setOnline(false);
  await phone.saveSetting('category', food.id, {icon: 'pizza'});
  await phone.saveBudget({
    categoryId: null,
    amountYen: 1,
  });
  await phone.client.book.settings.remove('category', other.id);
  await api.changeCategory(food.id, {name: 'Meals'});
  await api.changeCategory(other.id, {name: 'Kept'});
  await api.setBudget({categoryId: null, amountYen: 2});
  await phone.reconnect();
  expect(await named('Meals')).toMatchObject([{icon: 'pizza'}]);
  expect(phone.unsent()).toMatchObject([
    {state: 'failed', value: {amountYen: 1}, base: {amountYen: 2}},
    {state: 'failed', deleting: true, base: {name: 'Kept'}},
  ]);
  await phone.settle('requeue');
  expect([await api.listBudgets(), await named('Kept')]).toMatchObject([
    [{amountYen: 1}],
    [],
  ]);
});

describe('turning sharing off', () => {
  const barcoded = () =>
    receipt({
      totalYen: 198,
      lines: [item('牛乳', 198, {barcode: '4901234567894'})],
    });
  const turn = reviewSharing =>
    phone.saveSetting('profile', ONLY, {reviewSharing});

  test('holds back a receipt that was queued before it, until the server knows', async () => {
    await turn(true);
    phone.network.setOnline(false);
    await phone.add(barcoded());
    await turn(false);
    phone.faults.backend = failing(/changeProfile/, new Unreachable());
    await phone.reconnect();
    expect(await onServer()).toEqual([]);
    delete phone.faults.backend;
    await phone.reconnect();
    expect(await onServer()).toHaveLength(1);
    expect((await api.readProfile()).reviewSharing).toBe(false);
  });

  test('holds back a receipt whose photo is on its way', async () => {
    await turn(true);
    const release = holdReplies(phone, /uploadPhoto/);
    await phone.add(barcoded());
    phone.faults.backend = failing(/changeProfile/, new Unreachable());
    await turn(false);
    await release();
    expect(await onServer()).toEqual([]);
  });

  test('on another phone beats a consent that was given without knowing of it', async () => {
    phone.network.setOnline(false);
    await turn(true);
    await phone.saveSetting('profile', ONLY, {wallpaperKey: 'sea'});
    await api.changeProfile({reviewSharing: true});
    await api.changeProfile({reviewSharing: false});
    await phone.reconnect();
    expect([await api.readProfile(), phone.unsent()]).toMatchObject([
      {reviewSharing: false, wallpaperKey: 'sea'},
      [],
    ]);
    await turn(true);
    expect((await api.readProfile()).reviewSharing).toBe(true);
  });

  test('can be taken back on the same phone, though its reply was lost', async () => {
    await turn(true);
    phone.faults.backend = (_name, proceed) =>
      proceed().then(() => Promise.reject(new Unreachable()));
    await turn(false);
    delete phone.faults.backend;
    await turn(true);
    expect((await api.readProfile()).reviewSharing).toBe(true);
  });

  test('is not undone by the earlier consent arriving late', async () => {
    let arriveLate;
    phone.faults.backend = (_name, proceed) => {
      arriveLate = proceed;
      return Promise.reject(new Unreachable());
    };
    await turn(true);
    delete phone.faults.backend;
    await turn(false);
    await arriveLate();
    expect((await api.readProfile()).reviewSharing).toBe(false);
  });
});
