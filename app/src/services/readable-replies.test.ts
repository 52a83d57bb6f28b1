import {newMember} from '@tsumoreshi/dev/src/contract/test/members';
import {startMemoryServer} from '@tsumoreshi/dev/src/contract/test/memory-server';
import {addManual, MARCH} from '@tsumoreshi/dev/src/contract/test/samples';
import {readableChanges, readableEntryPage} from './readable-replies';

test('a record that only a newer app can read costs only itself', async () => {
  const {api, categories} = await newMember(startMemoryServer());
  const known = await addManual(api);
  const {id, date, ...rest} = await addManual(api);
  const entries = [known, {id, date, ...rest, payment: 'barter'}];

  expect(
    readableEntryPage.parse({...(await api.listEntries(MARCH)), entries}),
  ).toMatchObject({
    entries: [known],
    unreadable: [{kind: 'entry', id, date}],
  });
  expect(
    readableChanges.parse({
      ...(await api.readChanges()),
      entries,
      categories: [...categories, null],
      deleted: [{kind: 'wish', id, revision: 2}],
    }),
  ).toMatchObject({
    entries: [known],
    categories,
    deleted: [],
    unreadable: [{kind: 'category'}, {kind: 'entry', id, date}],
  });
});
