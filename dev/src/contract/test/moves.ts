import {withCounterparts} from '@tsumoreshi/core/book/writes/moves';
import {v4 as uuid} from 'uuid';
import {expectRefusal, newMember} from './members';
import {
  addManual,
  edit,
  item,
  manual,
  MARCH,
  newCategory,
  rentRule,
} from './samples';
import {joined, newCouple, started} from './sharing';

const moveTo = (toBookId, more) => ({operationId: uuid(), toBookId, ...more});
const idsOf = records => records.map(({id}) => id).sort();

async function addImported(api, categories = []) {
  const [importId, id] = [uuid(), uuid()];
  await api.startImport({id: importId, fileName: 'a.csv', categories});
  await api.addImportedEntries(importId, [
    {...manual({categoryId: categories[0]?.id ?? null}), id, rowKeys: ['a']},
  ]);
  return {importId, id};
}

export function moveContract(server) {
  test("starting with a book's contents moves all of it, and what was waiting on a phone stays private", async () => {
    const aya = await newMember(server);
    const {api, profile} = aya;
    const cat = newCategory();
    const imported = await addImported(api, [cat]);
    const lines = [item('猫砂', 526, {categoryId: cat.id})];
    const corrections = {
      stores: [],
      items: [{key: '猫砂', name: null, categoryId: cat.id}],
    };
    const {entry} = await aya.register({lines, corrections});
    const budget = await api.setBudget({
      categoryId: aya.starter('food'),
      amountYen: 900,
    });
    const rule = await api.saveRecurring(uuid(), rentRule(aya.starter('food')));
    await api.changeBook({monthStartDay: 25});
    const waiting = await aya.newReceipt({lines});
    const categories = await api.listCategories();
    const {cursor} = await api.readChanges();

    await started(aya, {withContents: true});
    const ken = await joined(await newMember(server), aya);
    const shared = await ken.shared.readChanges();
    const catId = shared.categories.find(({name}) => name === cat.name).id;
    const foodId = ken.inHousehold.starter('food');
    expect(shared).toMatchObject({
      book: {monthStartDay: 25},
      categories: {length: categories.length},
      budgets: [{id: budget.id, categoryId: foodId}],
      recurring: [{id: rule.id, categoryId: foodId, payerId: profile.id}],
      imports: [{id: imported.importId}],
      corrections: {items: [{categoryId: catId}]},
    });
    expect(await ken.shared.readEntry(entry.id)).toEqual({
      ...entry,
      authorId: profile.id,
      payerId: profile.id,
      revision: 1,
      lines: [{...lines[0], categoryId: catId}],
    });
    await ken.shared.downloadPhoto(entry.receiptImageKey);
    expect(
      (await ken.shared.search({q: '猫砂', categoryId: catId})).count,
    ).toBe(1);
    expect((await ken.shared.findKnownRows(['a'])).rowKeys).toEqual(['a']);

    expect(idsOf((await api.readChanges(cursor)).deleted)).toEqual(
      [entry.id, imported.id, imported.importId, budget.id, rule.id].sort(),
    );
    expect(await api.listCategories()).toEqual(categories);
    expect((await api.findKnownRows(['a'])).rowKeys).toEqual([]);
    await api.addEntry(waiting);
    expect((await api.listEntries(MARCH)).entries).toMatchObject([
      {id: waiting.id, lines},
    ]);
    await expectRefusal(
      ken.shared.downloadPhoto(waiting.receiptImageKey),
      'not_found',
    );

    await ken.shared.undoImport(imported.importId);
    expect(idsOf((await aya.shared.listEntries(MARCH)).entries)).toEqual([
      entry.id,
    ]);
  });

  test.each(['alone', 'with the whole book'])(
    'writes to an entry that moved %s are sent after it, and none is applied twice',
    async how => {
      const aya = await newMember(server);
      const {api} = aya;
      const creation = await aya.newReceipt({categoryId: aya.starter('food')});
      const {entry, points} = await api.addEntry(creation);
      const applied = {memo: '一', operationId: uuid()};
      const edited = await edit(api, entry, applied);
      const {shared, householdId, inHousehold} = await started(aya, {
        withContents: how !== 'alone',
      });
      if (how === 'alone') {
        await api.moveEntry(entry.id, moveTo(householdId));
      }

      const restored = {...entry, operationId: uuid(), baseVersion: 2};
      for (const call of [
        () => api.readEntry(entry.id),
        () => api.addEntry(creation),
        () => api.addEntry({...creation, restored}),
        () => edit(api, edited, {memo: '二'}),
        () => api.deleteEntry(entry.id, 2),
        () => api.moveEntry(entry.id, moveTo(householdId)),
      ]) {
        await expectRefusal(call(), 'entry_moved');
      }

      const carried = withCounterparts(
        edited,
        aya.categories,
        inHousehold.categories,
      );
      const latest = await edit(shared, carried, {memo: '二'});
      expect(latest).toMatchObject({
        version: 3,
        categoryId: inHousehold.starter('food'),
      });
      expect(await shared.addEntry(creation)).toMatchObject({
        entry: {version: 1, revision: 0},
        points,
      });
      expect(await edit(shared, entry, applied)).toMatchObject({
        version: 2,
        revision: 0,
      });
      expect(await shared.readEntry(entry.id)).toEqual(latest);
    },
  );

  test('an author moves an entry there and back with its photo, and a repeat moves nothing', async () => {
    const {aya, ken} = await newCouple(server);
    const {entry} = await aya.register();
    const {id, receiptImageKey} = entry;
    const {cursor} = await aya.api.readChanges();
    server.clock.setToday('2027-03-11');

    const there = moveTo(aya.householdId);
    const moved = await aya.api.moveEntry(id, there);
    expect(moved).toMatchObject({
      version: 1,
      receiptImageKey,
      payerId: aya.profile.id,
    });
    expect(await aya.api.moveEntry(id, there)).toEqual(moved);
    const {entries, changesCursor} = await ken.shared.listEntries(MARCH);
    expect(entries).toEqual([moved]);
    await ken.shared.downloadPhoto(receiptImageKey);
    await expectRefusal(
      ken.shared.moveEntry(id, moveTo(ken.profile.id)),
      'author_only',
    );
    await expectRefusal(
      aya.shared.moveEntry(id, moveTo(ken.profile.id)),
      'book_not_found',
    );
    await expectRefusal(
      aya.shared.moveEntry(id, moveTo(aya.householdId)),
      'invalid_input',
    );

    const back = await aya.shared.moveEntry(id, moveTo(aya.profile.id));
    expect(back).toEqual({...entry, revision: back.revision});
    await expectRefusal(aya.api.moveEntry(id, there), 'entry_moved');
    expect(await aya.api.readChanges(cursor)).toMatchObject({
      entries: [back],
      deleted: [],
    });
    await aya.api.downloadPhoto(receiptImageKey);
    expect((await aya.api.readPointSummary()).balance).toBe(1);

    expect(await ken.shared.readChanges(changesCursor)).toMatchObject({
      entries: [],
      deleted: [{id}],
    });
    await expectRefusal(ken.shared.downloadPhoto(receiptImageKey), 'not_found');
    await expectRefusal(
      edit(ken.shared, moved, {memo: '見た'}),
      'entry_deleted',
    );
    const restored = {...moved, operationId: uuid(), baseVersion: 1};
    await expectRefusal(ken.shared.addEntry({...moved, restored}), 'id_taken');
    await ken.shared.deleteEntry(id, 1);
    expect(await aya.api.readEntry(id)).toEqual(back);
  });

  test('a move finds categories by starter key, then by name, and otherwise asks', async () => {
    const {api, shared, starter, inHousehold, householdId} = await started(
      await newMember(server),
    );
    await shared.changeCategory(inHousehold.starter('food'), {name: 'ごはん'});
    const theirCat = await shared.addCategory(newCategory('ネコ'));
    const cat = await api.addCategory(newCategory('ねこ'));
    const dog = await api.addCategory(newCategory('いぬ'));
    const {id} = await addManual(api, {
      totalYen: 300,
      lines: [starter('food'), cat.id, dog.id].map(categoryId =>
        item('品', 100, {categoryId}),
      ),
    });

    await expectRefusal(
      api.moveEntry(id, moveTo(householdId)),
      'category_unmatched',
    );
    const categoryIds = {[dog.id]: theirCat.id};
    const {lines} = await api.moveEntry(id, moveTo(householdId, {categoryIds}));
    expect(lines.map(line => line.categoryId)).toEqual([
      inHousehold.starter('food'),
      theirCat.id,
      theirCat.id,
    ]);
  });

  test('a moved entry no longer belongs to its import or its rule', async () => {
    const {api, shared, householdId} = await started(await newMember(server));
    const {importId} = await addImported(api);
    await api.saveRecurring(uuid(), rentRule(uuid(), {dayOfMonth: 1}));
    for (const {id} of (await api.listEntries(MARCH)).entries) {
      await api.moveEntry(id, moveTo(householdId));
    }
    await api.undoImport(importId);
    expect((await api.listEntries(MARCH)).entries).toEqual([]);
    expect((await shared.listEntries(MARCH)).entries).toMatchObject([
      {recurringId: null},
      {recurringId: null},
    ]);
  });
}
