import {categoryName} from '@tsumoreshi/core/book/categories';
import {
  addManual,
  manual,
  newCategory,
} from '@tsumoreshi/dev/src/contract/test/samples';
import {
  longZaimBook,
  zaimMonth,
} from '@tsumoreshi/dev/src/csv-files/invented-books';
import {zaimFile} from '@tsumoreshi/dev/src/csv-files/zaim-file';
import {v4 as uuid} from 'uuid';
import {exportBook, WHOLE_BOOK} from './export-book';
import {importingMember} from './test/member';
import releasedKeys from './test/release-1.0.0-keys.json';

const MARCH = zaimMonth('2027-03');
const REARRANGED = [
  [
    'another category for one item',
    MARCH.map(row =>
      row.item === 'ラップ' || row.item === '掃除機'
        ? {...row, category: '住まい'}
        : row,
    ),
  ],
  ['another account', MARCH.map(row => ({...row, account: '見本カード'}))],
];

let me;
beforeEach(async () => {
  me = await importingMember();
});

test.each(REARRANGED)('a Zaim file with %s adds nothing', async (_, rows) => {
  await me.importFile(zaimFile(MARCH));
  expect((await me.preview(zaimFile(rows))).plan).toMatchObject({
    fileEntries: [],
    leftOut: [],
    knownRows: 10,
  });
});

test('deleted entries are offered, and come back under their first import', async () => {
  await me.importFile(zaimFile(MARCH));
  for (const {id} of await me.entries()) {
    await me.api.deleteEntry(id);
  }
  const job = await me.preview(zaimFile(MARCH));
  expect(job.plan).toMatchObject({
    fileEntries: [],
    leftOut: Array(7).fill({reason: 'deleted'}),
    knownRows: 0,
  });
  await me.letAllIn(job);
  expect(await me.spent()).toBe(47_980);
  expect(await me.api.listImports()).toMatchObject([{entryCount: 7}]);
});

test('one undo takes back a file that was cut off and chosen again', async () => {
  const {rows, entries} = longZaimBook(2400);
  const file = zaimFile(rows.map(row => ({...row, category: '釣り'})));
  const cut = new AbortController();
  await me.send(await me.preview(file), {
    signal: cut.signal,
    onProgress: () => cut.abort(),
  });
  const rest = await me.importFile(file);
  expect(rest.plan.fileEntries.length).toBeGreaterThan(0);
  expect(await me.api.listImports()).toMatchObject([{entryCount: entries}]);

  await me.api.undoImport(rest.id);
  expect([await me.entries(), await me.api.listImports()]).toEqual([[], []]);
  expect(await me.api.listCategories()).toEqual(me.categories);
});

test('reading stops once it is cancelled', async () => {
  const cancel = new AbortController();
  const reading = me.preview(zaimFile(MARCH), cancel.signal);
  cancel.abort();
  await expect(reading).rejects.toThrow('cancelled');
});

describe('a file that release 1.0.0 imported', () => {
  beforeEach(async () => {
    const {fileEntries} = (await me.preview(zaimFile(MARCH))).plan;
    const {id} = await me.api.startImport({
      id: uuid(),
      fileName: 'a.csv',
      categories: [],
    });
    await me.api.addImportedEntries(
      id,
      fileEntries
        .filter(({counting}) => counting !== 'excluded')
        .map(({kind, date, storeName, totalYen}, at) =>
          manual({
            id: uuid(),
            kind,
            date,
            storeName,
            totalYen,
            rowKeys: releasedKeys[at],
          }),
        ),
    );
    // As the server answers for rows that it stored then.
    const {findKnownRows} = me.api;
    me.api.findKnownRows = async keys => ({
      ...(await findKnownRows(keys)),
      entries: [],
    });
  });

  test.each([['no change', MARCH], ...REARRANGED])(
    'with %s adds only the row that is not counted',
    async (_, rows) => {
      const {plan} = await me.preview(zaimFile(rows));
      expect(plan.fileEntries).toMatchObject([{counting: 'excluded'}]);
    },
  );

  test('is known by its keys, and offers what the book has lost', async () => {
    await me.api.deleteEntry((await me.entries())[0].id);
    expect((await me.preview(zaimFile(MARCH))).plan).toMatchObject({
      knownRows: 8,
      leftOut: [{reason: 'missing', fileEntry: {totalYen: 4500}}],
    });
  });
});

describe('an export', () => {
  const categoriesOf = async ({api}) =>
    (await api.listCategories()).map(one => [
      one.kind,
      one.starterKey,
      categoryName(one, 'ja'),
      one.icon,
      one.hidden,
    ]);
  let text;
  beforeEach(async () => {
    const {api, starter} = me;
    await api.changeCategory(starter('food'), {name: 'ごはん'});
    await api.changeCategory(starter('leisure'), {hidden: true});
    await api.changeCategory(starter('transport'), {icon: 'bicycle'});
    const {id} = await api.addCategory(newCategory('食費'));
    await api.changeCategory(id, {hidden: true});
    await api.orderCategories({kind: 'expense', ids: [id, starter('phone')]});
    await addManual(api, {categoryId: starter('food')});
    ({text} = await exportBook(api, WHOLE_BOOK, 'ja', () => {}));
  });

  test('gives a new account the same categories', async () => {
    const other = await importingMember();
    await other.importFile(text);
    expect(await categoriesOf(other)).toEqual(await categoriesOf(me));
    expect(await other.entries()).toMatchObject([
      {categoryId: other.starter('food')},
    ]);
  });

  test('leaves alone the categories of a book that has set up its own', async () => {
    const other = await importingMember();
    await other.api.changeCategory(other.starter('food'), {name: '自炊'});
    const before = await categoriesOf(other);
    await other.importFile(text);
    expect(await categoriesOf(other)).toEqual(before);
    expect(await other.entries()).toMatchObject([
      {categoryId: other.starter('food')},
    ]);
  });
});
