import {randomUUID} from 'node:crypto';
import {addDays} from '@tsumoreshi/core/dates';
import {purchasesOf} from '@tsumoreshi/core/search/purchases';
import {searchEntries} from '@tsumoreshi/core/search/search-entries';
import {foldText} from '@tsumoreshi/core/text';
import fc from 'fast-check';
import {DataSource} from 'typeorm';
import {SearchDashes1799280000005} from '../../platform/database/migrations/1799280000005-search-dashes';
import {stackForTests, TODAY} from '../../test/harness';
import {editOf, everyPage, newMember} from '../../test/members';

const barcode = '4901234567894';
const NAMES = [
  '牛乳',
  '低脂肪 牛乳',
  'ﾖｰｸﾞﾙﾄ',
  'ﾖ-ｸﾞﾙﾄ',
  'ヨーグルト',
  '商品',
  '果汁100%',
  '果汁1000',
  'a_b',
  'axb',
  'C:\\',
  '"NULL"',
  'ライフのパン',
];
const category = fc.constantFrom('food', 'health', 'uncategorised');
const outline = fc.record({
  daysAgo: fc.nat(2000),
  storeName: fc.constantFrom('ライフ', 'ＡＥＯＮ 中野', '牛乳屋', null),
  memo: fc.constantFrom('', '', '朝ごはん', '牛乳が安かった'),
  sort: fc.constantFrom({}, {}, {refund: true}, {kind: 'income'}),
  payment: fc.constantFrom(null, 'cash', 'card'),
  counting: fc.constantFrom('ordinary', 'ordinary', 'special', 'excluded'),
  key: fc.option(category),
  items: fc.array(
    fc.record({
      itemKey: category,
      name: fc.constantFrom(...NAMES),
      yen: fc.integer({min: 100, max: 900}),
      quantity: fc.integer({min: 1, max: 3}),
      barcode: fc.constantFrom(null, null, null, barcode),
    }),
    {maxLength: 5},
  ),
});

const stack = stackForTests();

async function memberWithBook(seed) {
  const member = await newMember(stack);
  const entries = fc
    .sample(outline, {seed, numRuns: 300})
    .map(({daysAgo, sort, items, key, ...heading}, at) => {
      const lines = items.map(({name, yen, itemKey, ...more}) =>
        member.line(name, yen, {...more, categoryId: member.category(itemKey)}),
      );
      if (lines.length > 1) {
        lines.splice(
          1,
          0,
          member.line('牛乳', -31, {
            role: 'discount',
            parentLineId: lines[0].id,
            barcode,
          }),
        );
        lines.push(member.line('外税', 77, {role: 'tax'}));
      }
      return member.manual({
        ...heading,
        ...sort,
        lines,
        categoryId: key && member.category(key),
        date: addDays(TODAY, -daysAgo),
        rowKeys: [`row${at}`],
      });
    });
  const {id} = await member.api.startImport({
    id: randomUUID(),
    fileName: 'a.csv',
    categories: [],
  });
  await member.api.addImportedEntries(id, entries);
  return member;
}

describe('beside another member, the server finds what the phone would find in the same book', () => {
  let me;
  let book;
  let categories;
  beforeAll(async () => {
    await memberWithBook(1);
    me = await memberWithBook(2);
    book = await me.entries();
    categories = await me.api.listCategories();
  });

  test.each([
    '牛乳',
    '乳',
    'よーぐると',
    'ヨ－グルト',
    '安かった 牛乳',
    'aeon',
    'らいふ',
    'ライフ　牛乳',
    '牛乳 低脂肪',
    '朝ゴハン 中野 パン',
    '100%',
    'a_b',
    '\\',
    '"null"',
    '医療',
    'health 牛乳',
    'ライフ 未分類',
    '朝ごはん 食費',
    {key: 'health'},
    {key: 'uncategorised'},
    {key: 'uncategorised', kind: 'income'},
    {key: 'health', q: 'ライフ'},
    {key: 'food', q: '牛乳', minYen: 500},
    {key: 'health', q: '医療 安かった'},
    {from: addDays(TODAY, -900), to: addDays(TODAY, -10)},
    {minYen: 1_000, maxYen: 3_000},
    {q: '牛乳', maxYen: 600, payment: 'card'},
    {payment: 'none'},
  ])('for %j', async asked => {
    const {key, kind, ...rest} = typeof asked === 'string' ? {q: asked} : asked;
    const criteria = {...rest, categoryId: key && me.category(key, kind)};
    const {matches, ...totals} = searchEntries(book, criteria, categories);
    const pages = await everyPage(cursor =>
      me.api.search({...criteria, cursor}),
    );

    expect(totals.count).toBeGreaterThan(0);
    expect(pages.flatMap(page => page.matches)).toEqual(matches);
    expect(pages).toMatchObject(
      Array(Math.ceil(totals.count / 50)).fill(totals),
    );
  });

  test.each(['外税', 'axb ヨーグルト', 'ライフ牛乳', "' OR true --"])(
    'which is nothing for %s',
    async q => {
      expect(await me.api.search({q})).toEqual({
        matches: [],
        count: 0,
        expenseYen: 0,
        incomeYen: 0,
        special: {expenseYen: 0, incomeYen: 0},
        excluded: {expenseYen: 0, incomeYen: 0},
        nextCursor: null,
      });
    },
  );

  test.each([
    {name: '牛乳'},
    {name: 'よーぐると'},
    {name: '牛乳', barcode},
    {name: '商品', barcode},
    {name: '別の名前', barcode},
  ])('for the prices of %j', async query => {
    const purchases = await me.api.listPurchases(query);

    expect(purchases.length).toBeGreaterThan(0);
    expect(purchases).toEqual(purchasesOf(book, query));
  });
});

test('a search follows edits and deletes', async () => {
  const me = await newMember(stack);
  const spentOn = async q => (await me.api.search({q})).expenseYen;
  const entry = await me.enter({lines: [me.line('牛乳', 200)]});

  await me.api.changeEntry(
    entry.id,
    editOf(entry, {lines: [me.line('豆乳', 300)], totalYen: 300}),
  );
  expect([await spentOn('牛乳'), await spentOn('豆乳')]).toEqual([0, 300]);

  await me.api.deleteEntry(entry.id);
  expect(await spentOn('豆乳')).toBe(0);
});

test('the migration refolds what 1.0.0 stored into what is stored now', async () => {
  const me = await newMember(stack);
  const [storeName, memo] = ['ｽ-ﾊﾟ-', '－‐‑‒–—―−─'];
  const names = ['ｺ-ﾋ-', '{"a",b-\\}', 'NULL'];
  const {id} = await me.enter({
    storeName,
    memo,
    lines: names.map(name => me.line(name, 200)),
  });
  const runner = stack.server.get(DataSource).createQueryRunner();
  const columns = 'folded_text, folded_heading, folded_items';
  const stored = () =>
    runner.query(`SELECT ${columns} FROM entries WHERE id = $1`, [id]);
  const current = await stored();

  const heading = [storeName, memo].map(foldText).join('\n');
  const items = names.map(foldText);
  await runner.query(
    `UPDATE entries SET (${columns}) = ($2, $3, $4) WHERE id = $1`,
    [id, [heading, ...items].join('\n'), heading, items],
  );
  const before = await me.api.search({q: 'コーヒー'});
  await new SearchDashes1799280000005().up(runner);
  const migrated = await stored();
  await runner.release();

  expect(before.count).toBe(0);
  expect(migrated).toEqual(current);
  expect(await me.api.search({q: 'コーヒー'})).toMatchObject({expenseYen: 200});
});
