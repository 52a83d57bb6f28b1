import {randomUUID} from 'node:crypto';
import {OWN_ROW_PREFIX} from '@tsumoreshi/core/api/imports';
import {totalsOf} from '@tsumoreshi/core/book/totals';
import {LIMITS} from '@tsumoreshi/core/limits';
import {raceAt, refusalOf, sql, stackForTests} from '../../test/harness';
import {newMember} from '../../test/members';

const stack = stackForTests();
let me;
beforeEach(async () => {
  me = await newMember(stack);
});

const newCategory = name => ({
  id: randomUUID(),
  kind: 'expense',
  name,
  icon: 'paw',
});
const start = (categories = [], id = randomUUID(), member = me) =>
  member.api.startImport({id, fileName: 'zaim.csv', categories});
const row = (rowKeys, more = {}) => ({
  ...me.manual({totalYen: 230, ...more}),
  rowKeys,
});
const importRows = async rows =>
  me.api.addImportedEntries((await start()).id, rows);

test('two equal fares stay two, however often their file or an overlapping one comes', async () => {
  expect(await importRows([row(['fare:1']), row(['fare:2'])])).toEqual({
    added: 2,
    skipped: 0,
  });
  expect(await importRows([row(['fare:1']), row(['fare:2', 'new'])])).toEqual({
    added: 0,
    skipped: 2,
  });

  expect(totalsOf(await me.entries()).expenseYen).toBe(460);
  expect((await me.api.findKnownRows(['new', 'fare:2'])).rowKeys).toEqual([
    'fare:2',
  ]);
});

test('repeating the calls of an interrupted import adds nothing, even while the first are under way', async () => {
  const pets = newCategory('ペット');
  const started = await start([pets]);
  const rows = [row(['a']), row(['b'])];
  const send = () => me.api.addImportedEntries(started.id, rows);

  expect(await start([pets], started.id)).toEqual(started);
  expect(await raceAt(stack, 'entries', [send, send])).toEqual([
    {added: 2, skipped: 0},
    {added: 0, skipped: 2},
  ]);
  expect(await me.api.listImports()).toEqual([
    {...started, entryCount: 2, revision: expect.any(Number)},
  ]);
});

test('a row or an id that comes twice in one batch is added once', async () => {
  const first = row(['a', 'a']);

  expect(
    await importRows([first, row(['a']), row(['b'], {id: first.id})]),
  ).toEqual({added: 1, skipped: 2});
});

test('an imported entry that the member deleted does not come back', async () => {
  const first = row(['a']);
  await importRows([first]);
  await me.api.deleteEntry(first.id);

  expect(await importRows([row(['a']), row(['b'], {id: first.id})])).toEqual({
    added: 0,
    skipped: 2,
  });
});

test('the rows of an export are known to the book that it came from, and to no other', async () => {
  const own = OWN_ROW_PREFIX + (await me.enter()).id;
  await importRows([row(['a'])]);

  expect(
    (await me.api.findKnownRows([own, `${OWN_ROW_PREFIX}no-id`])).rowKeys,
  ).toEqual([own]);
  expect(await importRows([row([own])])).toEqual({added: 0, skipped: 1});
  expect(
    (await (await newMember(stack)).api.findKnownRows([own, 'a'])).rowKeys,
  ).toEqual([]);
});

test('an imported receipt may be of any age, keeps its lines and earns nothing', async () => {
  const receipt = {
    source: 'receipt',
    storeName: '髙﨑商店',
    lines: [me.line('①りんご', 230)],
  };
  await importRows([
    row(['old'], {...receipt, date: '2015-05-05'}),
    row(['new'], receipt),
  ]);

  expect(await me.entries()).toMatchObject([receipt, receipt]);
  expect(await me.api.readPointSummary()).toMatchObject({
    balance: 0,
    registrationDays: 0,
  });
});

test('undoing removes its entries and its unused categories, and the file can come again', async () => {
  const made = ['unused', 'in an entry', 'budgeted'].map(newCategory);
  const {id} = await start(made);
  await me.api.addImportedEntries(id, [
    row(['a'], {lines: [me.line('えさ', 230, {categoryId: made[0].id})]}),
  ]);
  const own = await me.enter({categoryId: made[1].id});
  await me.api.setBudget({categoryId: made[2].id, amountYen: 1000});

  await me.api.undoImport(id);

  const left = (await me.api.listCategories()).filter(
    ({starterKey}) => !starterKey,
  );
  expect(left).toMatchObject(made.slice(1));
  expect(await me.entries()).toEqual([own]);
  expect(await me.api.listImports()).toEqual([]);
  expect(await refusalOf(me.api.addImportedEntries(id, [row(['late'])]))).toBe(
    'not_found',
  );
  expect(await importRows([row(['a'])])).toEqual({added: 1, skipped: 0});
});

test('a batch that would pass the row limit is refused whole', async () => {
  const {id} = await start();
  await sql(
    stack,
    'UPDATE imports SET row_count = $2 WHERE id = $1',
    id,
    LIMITS.importRows - 2,
  );
  await me.api.addImportedEntries(id, [row(['a'])]);

  expect(
    await refusalOf(me.api.addImportedEntries(id, [row(['b']), row(['c'])])),
  ).toBe('too_many_rows');
  expect(await me.api.addImportedEntries(id, [row(['b'])])).toEqual({
    added: 1,
    skipped: 0,
  });
});

test("another member's import and entries cannot be reached through an import", async () => {
  const other = await newMember(stack);
  const theirs = await start([], randomUUID(), other);
  const entry = await other.enter();

  expect(await refusalOf(start([], theirs.id))).toBe('id_taken');
  expect(
    await refusalOf(me.api.addImportedEntries(theirs.id, [row(['a'])])),
  ).toBe('not_found');
  expect(await refusalOf(me.api.undoImport(theirs.id))).toBe('not_found');
  expect(
    await refusalOf(importRows([row(['a']), row(['b'], {id: entry.id})])),
  ).toBe('id_taken');
  expect([await me.entries(), await other.entries()]).toEqual([[], [entry]]);
  expect(await other.api.listImports()).toEqual([theirs]);
});
