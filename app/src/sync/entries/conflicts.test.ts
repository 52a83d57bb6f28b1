import {addManual, edit} from '@tsumoreshi/dev/src/contract/test/samples';
import {signedInPhone} from '@tsumoreshi/dev/src/memory-device/test/phone';

let phone, api, onServer, opened;

beforeEach(async () => {
  ({phone, api, onServer} = await signedInPhone());
  opened = await addManual(api, {totalYen: 600});
  await phone.refresh();
});

describe.each([
  ['has not heard of', async () => {}],
  ['heard of while the form was open', () => phone.refresh()],
])("against another phone's edit that this one %s", (_when, hear) => {
  test('an edit of another field merges', async () => {
    await edit(api, opened, {totalYen: 6_000});
    await hear();
    await phone.change(opened, {memo: 'lunch'});
    expect(await onServer()).toMatchObject([{totalYen: 6_000, memo: 'lunch'}]);
    expect(await phone.shown()).toEqual(await onServer());
  });

  test.each([
    ['requeue', 'mine'],
    ['discard', 'theirs'],
  ])(
    'an edit of the same field holds both versions, and %s keeps %s',
    async (way, memo) => {
      await edit(api, opened, {memo: 'theirs', totalYen: 6_000});
      await hear();
      await phone.change(opened, {memo: 'mine'});
      await phone.restart();
      expect(phone.unsent()).toMatchObject([
        {state: 'failed', base: {memo: 'theirs'}, value: {memo: 'mine'}},
      ]);
      await phone.settle(way);
      expect(await onServer()).toMatchObject([{memo, totalYen: 6_000}]);
      expect(await phone.shown()).toMatchObject([{memo, status: 'registered'}]);
    },
  );

  test.each([
    ['requeue', []],
    ['discard', [{totalYen: 6_000}]],
  ])('a delete asks, and %s settles it', async (way, left) => {
    await edit(api, opened, {totalYen: 6_000});
    await hear();
    await phone.client.book.entries.remove(opened);
    phone.client.endUndo();
    await phone.reconnect();
    expect(await phone.shown()).toMatchObject([
      {totalYen: 6_000, status: 'failed'},
    ]);
    expect(await onServer()).toHaveLength(1);
    await phone.settle(way);
    expect([await onServer(), await phone.shown()]).toMatchObject([left, left]);
  });
});

test('a conflict stays one when the entry is saved from a form that never showed it', async () => {
  await edit(api, opened, {memo: 'theirs'});
  await phone.change(opened, {memo: 'mine'});
  await phone.change(opened, {memo: 'mine again'});
  expect(await phone.shown()).toMatchObject([
    {memo: 'mine again', status: 'failed'},
  ]);
  expect(await onServer()).toMatchObject([{memo: 'theirs'}]);
});

test.each([
  ['requeue', [{memo: 'mine'}]],
  ['discard', []],
])(
  'an edit of an entry deleted elsewhere asks, and %s settles it',
  async (way, left) => {
    await api.deleteEntry(opened.id);
    await phone.change(opened, {memo: 'mine'});
    expect(await onServer()).toEqual([]);
    expect(await phone.shown()).toMatchObject([
      {failure: {code: 'entry_deleted'}},
    ]);
    await phone.settle(way);
    expect([await onServer(), await phone.shown()]).toMatchObject([left, left]);
  },
);
