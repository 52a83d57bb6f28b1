import {randomUUID} from 'node:crypto';
import {REMEMBERED_CORRECTIONS} from '@tsumoreshi/core/api/corrections';
import {stackForTests} from '../../test/harness';
import {newMember} from '../../test/members';

const stack = stackForTests();
let me;
beforeEach(async () => {
  me = await newMember(stack);
});

const item = (key, name = key, categoryId = null) => ({key, name, categoryId});
const stores = [{key: '0312345678', storeName: 'ライフ 中野店'}];
const correct = items => me.register({corrections: {stores, items}});

test('the latest correction of each store and item is remembered, for that member alone', async () => {
  const milk = item('ギユウニユウ', '牛乳', me.category('food'));
  const first = await me.receipt({
    corrections: {stores, items: [item(milk.key, '豆乳')]},
  });
  await me.api.addEntry(first);
  await correct([item(milk.key, '低脂肪乳'), milk]);
  await me.api.addEntry(first);

  expect(await me.api.listCorrections()).toEqual({stores, items: [milk]});
  expect(await (await newMember(stack)).api.listCorrections()).toEqual({
    stores: [],
    items: [],
  });
});

test('a category that the book does not have is remembered as Uncategorised', async () => {
  await correct([item('エサ', null, randomUUID())]);

  expect((await me.api.listCorrections()).items).toEqual([
    item('エサ', null, me.category('uncategorised')),
  ]);
});

test('past the limit, the correction that was made longest ago is forgotten', async () => {
  await correct(
    Array.from({length: REMEMBERED_CORRECTIONS}, (_, at) => item(`k${at}`)),
  );
  await correct([item('k0'), item('new')]);

  const remembered = await me.api.listCorrections();
  const keys = remembered.items.map(({key}) => key);
  expect(keys).toHaveLength(REMEMBERED_CORRECTIONS);
  expect([keys[0], ...keys.slice(-2)]).toEqual(['k2', 'k0', 'new']);
  expect(remembered.stores).toEqual(stores);
});
