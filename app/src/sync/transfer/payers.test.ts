import {addDays} from '@tsumoreshi/core/dates';
import {startMemoryServer} from '@tsumoreshi/dev/src/contract/test/memory-server';
import {addManual, TODAY} from '@tsumoreshi/dev/src/contract/test/samples';
import {newCouple} from '@tsumoreshi/dev/src/contract/test/sharing';
import {cardStatement} from '@tsumoreshi/dev/src/csv-files/statement-files';
import {zaimFile} from '@tsumoreshi/dev/src/csv-files/zaim-file';
import {exportBook, WHOLE_BOOK} from './export-book';
import {previewImport} from './preview-import';
import {sendImport} from './send-import';

function preview(api, text) {
  const document = {
    name: 'a.csv',
    bytes: 1,
    read: async () => Buffer.from(text),
  };
  return previewImport(api, document, 'ja');
}

const planOf = async (api, text) => (await preview(api, text)).plan;

/** How many entries it adds. */
async function importAs({shared}, text) {
  const job = await preview(shared, text);
  await sendImport(shared, job, {onProgress() {}});
  return job.plan.fileEntries.length;
}

test('an export names who paid, as text, and an import finds them again by name', async () => {
  const server = startMemoryServer();
  const [before, after] = [await newCouple(server), await newCouple(server)];
  await before.aya.shared.changeDisplayName('ママ');
  for (const {ken} of [before, after]) {
    await ken.shared.changeDisplayName('=けん');
  }
  await addManual(before.aya.shared, {date: '2027-03-01'});
  await before.ken.inHousehold.register();
  await before.ken.shared.leaveHousehold();

  const {text} = await exportBook(
    before.aya.shared,
    WHOLE_BOOK,
    'ja',
    () => {},
  );
  expect(text).toMatch(/支払った人.*\r\n.*,ママ,.*\r\n.*[^,]=けん,/);
  const {fileEntries} = await planOf(after.aya.shared, text);
  expect(fileEntries.map(({payerId}) => payerId)).toEqual([
    after.aya.profile.id,
    after.ken.profile.id,
  ]);
});

test("a statement's row is the twin only of what its importer paid", async () => {
  const {aya, ken} = await newCouple(startMemoryServer());
  await addManual(aya.shared, {storeName: 'ドトール', payerId: ken.profile.id});
  const statement = cardStatement([[TODAY, 'ﾄﾞﾄ-ﾙｺ-ﾋ-', 500]]);
  expect((await planOf(aya.shared, statement)).leftOut).toEqual([]);
  expect((await planOf(ken.shared, statement)).leftOut).toMatchObject([
    {reason: 'twin'},
  ]);
});

describe.each([
  ['statements', cardStatement],
  [
    'Zaim files',
    rows => zaimFile(rows.map(([date, shop, yen]) => ({date, shop, yen}))),
  ],
])('two people’s %s', (_, fileOf) => {
  const coffees = (from, to) =>
    fileOf(
      Array.from({length: to - from + 1}, (__, at) => [
        addDays('2026-01-01', from + at),
        'ドトール',
        500,
      ]),
    );

  test('each add a row that both have, once', async () => {
    const {aya, ken} = await newCouple(startMemoryServer());
    await importAs(aya, coffees(1, 3));
    expect(await importAs(ken, coffees(3, 5))).toBe(3);
    expect(await importAs(ken, coffees(3, 6))).toBe(1);
    expect((await aya.shared.listEntries(WHOLE_BOOK)).entries).toHaveLength(7);
  });

  test('add only what is new if they are downloads of one', async () => {
    const {aya, ken} = await newCouple(startMemoryServer());
    await importAs(aya, coffees(1, 3));
    expect(await importAs(ken, coffees(1, 50))).toBe(47);
    expect(await importAs(aya, coffees(36, 90))).toBe(40);
  });
});
