import {OWN_ROW_PREFIX} from '@tsumoreshi/core/api/imports';
import {everyPage} from '@tsumoreshi/server/src/test/members';
import {v4 as uuid} from 'uuid';
import {expectRefusal, newMember} from './members';
import {addManual, manual, MARCH} from './samples';

const row = (key, rest) => ({id: uuid(), rowKeys: [key], ...manual(rest)});
const start = (api, categories = []) =>
  api.startImport({id: uuid(), fileName: 'book.csv', categories});

export function importContract(server) {
  test('a row that the book already has is skipped', async () => {
    const {api} = await newMember(server);
    const exported = OWN_ROW_PREFIX + (await addManual(api)).id;
    const {id} = await start(api);
    expect(await api.addImportedEntries(id, [row('a'), row(exported)])).toEqual(
      {added: 1, skipped: 1},
    );
    expect(await api.addImportedEntries(id, [row('a'), row('b')])).toEqual({
      added: 1,
      skipped: 1,
    });
    expect((await api.findKnownRows(['a', 'c', exported])).rowKeys).toEqual([
      'a',
      exported,
    ]);
    expect(await api.listImports()).toMatchObject([
      {id, fileName: 'book.csv', entryCount: 2},
    ]);
  });

  test('a pair is stored until its row is let in or its import undone', async () => {
    const {api} = await newMember(server);
    const {id: entryId, date, totalYen} = await addManual(api);
    const pair = (source, key) => ({entryId, source, date, rowKeys: [key]});
    const booked = () =>
      api.findBookedPurchases({from: date, to: date, totalsYen: [totalYen]});
    const {id} = await start(api);
    await api.addImportedEntries(id, [], [pair('jcb', 'a'), pair('zaim', 'b')]);
    expect((await api.findKnownRows(['a'])).entries).toEqual([
      {id: entryId, state: 'paired', rowKeys: ['a'], importId: id},
    ]);

    const wanted = {...row('a', {totalYen: 1}), statement: 'jcb', letIn: true};
    expect(await api.addImportedEntries(id, [row('b'), wanted])).toEqual({
      added: 1,
      skipped: 1,
    });
    expect(await api.readEntry(wanted.id)).toMatchObject({statement: 'jcb'});
    expect(await booked()).toMatchObject([
      {id: entryId, statement: null, pairs: [{source: 'zaim', date}]},
    ]);
    await api.undoImport(id);
    expect(await booked()).toMatchObject([{id: entryId, pairs: []}]);
  });

  test('an entry is paired with the rows of the one that it replaces', async () => {
    const {api} = await newMember(server);
    const first = {...row('a'), statement: 'jcb'};
    const {id: entryId, date, totalYen} = first;
    const {id} = await start(api);
    await api.addImportedEntries(
      id,
      [first],
      [{entryId, source: 'zaim', date, rowKeys: ['b']}],
    );
    await addManual((await newMember(server)).api, {replacesId: entryId});
    await addManual(api, {replacesId: entryId});
    await api.deleteEntry(entryId);
    const [{pairs}] = await api.findBookedPurchases({
      from: date,
      to: date,
      totalsYen: [totalYen],
    });
    expect(new Set(pairs)).toEqual(
      new Set(['jcb', 'zaim'].map(source => ({source, date}))),
    );
  });

  test('a deleted entry’s row says so, and comes again once if it is let in', async () => {
    const {api} = await newMember(server);
    const first = row('a');
    const {id} = await start(api);
    await api.addImportedEntries(id, [first]);
    await api.deleteEntry(first.id);
    expect((await api.findKnownRows(['a'])).entries).toEqual([
      {id: first.id, state: 'deleted', rowKeys: ['a'], importId: id},
    ]);

    const again = () =>
      api.addImportedEntries(id, [{...row('a'), letIn: true}]);
    expect([(await again()).added, (await again()).added]).toEqual([1, 0]);
    expect(await api.listImports()).toMatchObject([{entryCount: 1}]);
  });

  test('undoing an import removes its entries, and its categories unless they are now in use', async () => {
    const {api, categories} = await newMember(server);
    const [unused, used] = ['猫', '犬'].map(name => ({
      id: uuid(),
      kind: 'expense',
      name,
      icon: 'paw',
    }));
    const {id} = await start(api, [unused, used]);
    await api.addImportedEntries(id, [row('a', {categoryId: unused.id})]);
    const own = await addManual(api, {categoryId: used.id});
    await api.undoImport(id);

    const idsOf = list => list.map(category => category.id).sort();
    expect((await api.listEntries(MARCH)).entries).toEqual([own]);
    expect(idsOf(await api.listCategories())).toEqual(
      idsOf([...categories, used]),
    );
    expect([
      await api.listImports(),
      (await api.findKnownRows(['a'])).rowKeys,
    ]).toEqual([[], []]);
    await expectRefusal(api.undoImport(id), 'not_found');
  });

  test('a long month and a long search come in pages that hold each entry once', async () => {
    const {api} = await newMember(server);
    const rows = Array.from({length: 230}, (_, at) =>
      row(`row-${at}`, {memo: 'fare'}),
    );
    await api.addImportedEntries((await start(api)).id, rows);
    const listed = await everyPage(cursor =>
      api.listEntries({...MARCH, cursor}),
    );
    const found = await everyPage(cursor => api.search({q: 'fare', cursor}));

    const ids = rows.map(({id}) => id).sort();
    expect(Math.min(listed.length, found.length)).toBeGreaterThan(1);
    expect(
      listed.flatMap(page => page.entries.map(({id}) => id)).sort(),
    ).toEqual(ids);
    expect(
      found.flatMap(page => page.matches.map(({entry}) => entry.id)).sort(),
    ).toEqual(ids);
  });
}
