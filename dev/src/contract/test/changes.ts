import {CHANGES_PER_PAGE} from '@tsumoreshi/core/book/feed';
import {mergeCorrections} from '@tsumoreshi/core/receipt/corrections';
import {everyPage} from '@tsumoreshi/server/src/test/members';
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

const byId = records => Object.fromEntries(records.map(one => [one.id, one]));

/** A copy of the book that is kept by the feed alone, and takes a record only if its revision is higher. */
async function follow(api) {
  const held = new Map();
  let corrections = {stores: [], items: []};
  let cursor;

  async function pullPage() {
    const page = await api.readChanges(cursor);
    const {categories, budgets, recurring, imports, entries, deleted} = page;
    const gone = deleted.map(deletion => ({...deletion, gone: true}));
    for (const record of [
      categories,
      budgets,
      recurring,
      imports,
      entries,
      gone,
    ].flat()) {
      if (record.revision > (held.get(record.id)?.revision ?? 0)) {
        held.set(record.id, record);
      }
    }
    corrections = mergeCorrections(corrections, page.corrections);
    cursor = page.cursor;
    return page;
  }

  async function expectAgreement() {
    const pages = [await pullPage()];
    while (pages.at(-1).more) {
      pages.push(await pullPage());
    }
    const months = await everyPage(next =>
      api.listEntries({...MARCH, cursor: next}),
    );
    expect(byId([...held.values()].filter(({gone}) => !gone))).toEqual(
      byId([
        ...(await api.listCategories()),
        ...(await api.listBudgets()),
        ...(await api.listRecurring()),
        ...(await api.listImports()),
        ...months.flatMap(({entries}) => entries),
      ]),
    );
    expect(corrections).toEqual(await api.listCorrections());
    expect(months[0]).toMatchObject({
      changesCursor: cursor,
      revision: pages.at(-1).revision,
    });
    return pages;
  }

  await pullPage();
  return {pullPage, expectAgreement};
}

const rows = (count, rest) =>
  Array.from({length: count}, () => ({
    id: uuid(),
    rowKeys: [uuid()],
    ...manual(rest),
  }));

export function changeContract(server) {
  test('tells all that each kind of write touches', async () => {
    const {api, register} = await newMember(server);
    const copy = await follow(api);
    const [cats, dogs] = ['ねこ', 'いぬ'].map(newCategory);
    const categoryId = cats.id;
    const [ruleId, importId] = [uuid(), uuid()];
    const correction = {key: 'えき', name: 'えさ', categoryId};
    let entry;

    for (const write of [
      () => api.addCategory(cats),
      () => api.changeCategory(categoryId, {hidden: true}),
      () => api.orderCategories({kind: 'expense', ids: [categoryId]}),
      () => api.setBudget({categoryId, amountYen: 1000}),
      () => api.setBudget({categoryId, amountYen: 2000}),
      () => api.setBudget({categoryId: null, amountYen: 9000}),
      () => api.clearBudget({categoryId: null}),
      () => addManual(api, {categoryId}),
      async () => {
        ({entry} = await register({
          lines: [item('えさ', 526, {categoryId})],
          corrections: {stores: [], items: [correction]},
        }));
      },
      () =>
        edit(api, entry, {
          memo: 'edited',
          corrections: {
            stores: [],
            items: [{...correction, barcode: '4901234567894'}],
          },
        }),
      () => api.saveRecurring(ruleId, rentRule(categoryId)),
      () => server.clock.setToday('2027-03-27'),
      () => api.saveRecurring(ruleId, {amountYen: 81_000}),
      () => api.deleteCategory(categoryId),
      () => api.deleteRecurring(ruleId),
      () => api.deleteEntry(entry.id),
      () =>
        api.startImport({id: importId, fileName: 'a.csv', categories: [dogs]}),
      () => api.addImportedEntries(importId, rows(2, {categoryId: dogs.id})),
      () => api.undoImport(importId),
    ]) {
      await write();
      await copy.expectAgreement();
    }
    expect((await api.listEntries(MARCH)).entries).toMatchObject([
      {memo: '家賃', recurringId: null},
      {totalYen: 500},
    ]);
    expect((await api.listCorrections()).items).toMatchObject([
      {barcode: '4901234567894'},
    ]);
  });

  test('starts with every record but the entries, and then tells only what is new', async () => {
    const {api, categories, profile} = await newMember(server, {card: false});
    await addManual(api);
    const first = await api.readChanges();
    expect(first).toMatchObject({
      book: {id: profile.id, monthStartDay: 1},
      entries: [],
      more: false,
      profile,
    });
    expect(byId(first.categories)).toEqual(byId(categories));
    expect(await api.readChanges(first.cursor)).toEqual({
      ...first,
      book: null,
      categories: [],
    });

    const entry = await addManual(api);
    expect(await api.readChanges(first.cursor)).toMatchObject({
      book: null,
      categories: [],
      entries: [entry],
      revision: entry.revision,
    });
    await expectRefusal(api.readChanges('nonsense'), 'invalid_input');
  });

  test('pages inside one revision, and misses nothing that changes between pages', async () => {
    const {api} = await newMember(server);
    const copy = await follow(api);
    const {id} = await api.startImport({
      id: uuid(),
      fileName: 'a.csv',
      categories: [],
    });
    await api.addImportedEntries(id, rows(CHANGES_PER_PAGE.deletions + 2));

    const first = await copy.pullPage();
    const [told, deleted] = first.entries;
    expect([first.more, first.entries.length, first.revision]).toEqual([
      true,
      CHANGES_PER_PAGE.entries,
      told.revision - 1,
    ]);
    await edit(api, told, {memo: 'between pages'});
    await api.deleteEntry(deleted.id);
    await api.addCategory(newCategory());
    await copy.expectAgreement();

    await api.undoImport(id);
    await addManual(api);
    expect(await copy.expectAgreement()).toHaveLength(2);
  });

  test('tells of the month start day, the profile and the points', async () => {
    const {api, register} = await newMember(server);
    const before = await api.readChanges();
    const book = await api.changeBook({monthStartDay: 25});
    await api.changeProfile({reviewSharing: true});
    const after = await api.readChanges(before.cursor);
    expect(after).toMatchObject({
      book,
      profile: {monthStartDay: 25, reviewSharing: true},
      pointsMark: before.pointsMark,
    });

    await api.changeProfile({monthStartDay: 10});
    await register();
    const last = await api.readChanges(after.cursor);
    expect(last.book.monthStartDay).toBe(10);
    expect(last.pointsMark).not.toBe(before.pointsMark);
  });

  test("a book can be named, unless it is another's", async () => {
    const {accessToken, profile} = await server.backend.openSession(
      await server.authorise(),
    );
    const token = async () => accessToken;
    const named = bookId =>
      server.backend.forMember({current: token, renew: token}, bookId);
    const other = await newMember(server);

    const entry = await addManual(named(profile.id));
    expect(await named().readEntry(entry.id)).toEqual(entry);
    await expectRefusal(
      named(other.profile.id).readChanges(),
      'book_not_found',
    );
    await expectRefusal(
      named().readChanges((await other.api.readChanges()).cursor),
      'book_restored',
    );
  });
}
