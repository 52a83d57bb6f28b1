import {startMemoryServer} from '@tsumoreshi/dev/src/contract/test/memory-server';
import {addManual, TODAY} from '@tsumoreshi/dev/src/contract/test/samples';
import {newCouple} from '@tsumoreshi/dev/src/contract/test/sharing';
import {cardStatement} from '@tsumoreshi/dev/src/csv-files/statement-files';
import {exportBook, WHOLE_BOOK} from './export-book';
import {previewImport} from './preview-import';

async function planOf(api, text) {
  const document = {
    name: 'a.csv',
    bytes: 1,
    read: async () => Buffer.from(text),
  };
  return (await previewImport(api, document, 'ja')).plan;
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
  const {drafts} = await planOf(after.aya.shared, text);
  expect(drafts.map(({payerId}) => payerId)).toEqual([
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
