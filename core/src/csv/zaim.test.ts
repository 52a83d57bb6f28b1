import {zaimMonth} from '@tsumoreshi/dev/src/csv-files/invented-books';
import {asShiftJis} from '@tsumoreshi/dev/src/csv-files/saving';
import {zaimFile} from '@tsumoreshi/dev/src/csv-files/zaim-file';
import fc from 'fast-check';
import {totalsByCategory} from '../book/totals';
import {LIMITS} from '../limits';
import {sumOf} from '../money';
import {faultsOf, importIntoNewBook, planOf} from './test/importing';

const date = '2026-03-24';
const month = zaimFile(zaimMonth('2026-03'));
const basket = (...amounts) =>
  zaimFile(amounts.map(yen => ({date, shop: 'こだま市場', item: '品', yen})));
const signedTotals = ({fileEntries}) =>
  fileEntries.map(fileEntry =>
    fileEntry.refund ? -fileEntry.totalYen : fileEntry.totalYen,
  );

test('counts entries, totals and skipped rows by reason', async () => {
  const plan = await planOf(month);
  expect(plan).toMatchObject({
    format: 'zaim',
    expenseYen: 47_980,
    incomeYen: 250_000,
    range: {from: '2026-03-01', to: '2026-03-06'},
    unreadable: [],
  });
  expect(signedTotals(plan)).toEqual([
    1020, 230, 230, 250_000, 3600, 42_000, 4500,
  ]);
  expect(Object.fromEntries(plan.skipped)).toEqual({
    transfer: 1,
    balance: 1,
  });
});

test('rows keep how they count, and how their account pays', async () => {
  const {fileEntries} = await planOf(month);
  expect(fileEntries.map(fileEntry => fileEntry.counting).slice(3, 6)).toEqual([
    'ordinary',
    'excluded',
    'special',
  ]);
  const accounts = {
    お財布: 'cash',
    見本カード: 'card',
    PayPay: 'qr',
    PayPayカード: 'card',
    PayPay銀行: 'bank',
    モバイルSuica: 'emoney',
    夫: null,
  };
  const paid = await planOf(
    zaimFile(Object.keys(accounts).map(account => ({date, yen: 1, account}))),
  );
  expect(paid.fileEntries.map(fileEntry => fileEntry.payment)).toEqual(
    Object.values(accounts),
  );
});

test('its other header reads the same', async () => {
  const other = month
    .replace('カテゴリの内訳', 'ジャンル')
    .replace('品目', '商品')
    .replace('お店', '場所');
  expect(await planOf(other)).toEqual(await planOf(month));
});

test.each([
  ['amount', ',640,', ',64O,'],
  ['cell_count', 'ﾄﾘﾓﾓ①', 'ﾄﾘ,ﾓﾓ'],
  ['date', /2026-03-01(?=.*ﾄﾘﾓﾓ)/, '2026-03-0l'],
])(
  'a purchase is held back whole if an item’s row has a fault of %s',
  async (code, from, to) => {
    expect(await faultsOf(month.replace(from, to))).toEqual([
      [2, 'entry_incomplete'],
      [3, code],
      [4, 'entry_incomplete'],
      [5, 'entry_incomplete'],
    ]);
  },
);

test('UTF-8 and Shift-JIS give the same entries, with 髙﨑 and ① intact', async () => {
  const {fileEntries} = await planOf(asShiftJis(month));
  expect(fileEntries).toEqual((await planOf(month)).fileEntries);
  expect(fileEntries[0].storeName).toBe('こだま市場 髙﨑店');
  expect(fileEntries[0].lines[1].name).toBe('ﾄﾘﾓﾓ①');
  expect(fileEntries[6].memo).toBe('1～2月分, "満タン"\n2回目');
});

test('a discount stays in its own category', async () => {
  const {entries} = await importIntoNewBook(month);
  const totals = totalsByCategory([entries[0]], 'expense');
  expect([...totals.values()]).toEqual([810, 210]);
});

test('a subcategory stands in for a missing memo', async () => {
  expect((await planOf(month)).fileEntries[1].memo).toBe('バス');
});

test('rows group only with the same day, account, shop and memo', async () => {
  const row = {date, shop: 'こだま市場', yen: 100};
  const plan = await planOf(
    zaimFile([
      row,
      {...row, date: '2026-03-25'},
      {...row, account: 'カード'},
      {...row, shop: 'ひかり薬局'},
      {...row, memo: '夕方'},
      {...row, shop: 'こだま\u00a0市場'},
    ]),
  );
  expect(signedTotals(plan)).toEqual([200, 100, 100, 100, 100]);
});

test.each([
  ['a negative row alone is a refund', [-500], [-500]],
  ['a full return is a purchase and a refund', [500, -500], [500, -500]],
  ['a larger return is a refund of its own', [300, -500, -20], [300, -520]],
  ['a group past the yen limit is split', [9e7, 9e7], [9e7, 9e7]],
  ['a group past the line limit is split', Array(501).fill(1), [500, 1]],
])('%s', async (_, amounts, totals) => {
  const {plan} = await importIntoNewBook(basket(...amounts));
  expect(signedTotals(plan)).toEqual(totals);
});

test('a free item stays on its receipt, and is skipped when alone', async () => {
  expect((await planOf(basket(100, 0))).fileEntries[0].lines).toHaveLength(2);
  expect((await planOf(basket(0))).skipped.get('zero')).toBe(1);
});

test('negative income becomes spending, and the row is named', async () => {
  const plan = await planOf(zaimFile([{date, method: 'income', yen: -900}]));
  expect(plan).toMatchObject({expenseYen: 900, incomeYen: 0});
  expect(plan.adjusted.get('negative_income')).toEqual([2]);
});

test('long text is cut between characters, and the row is named', async () => {
  const {plan, entries} = await importIntoNewBook(
    zaimFile([{date, yen: 1, shop: '𠮷'.repeat(101), memo: 'あ'.repeat(201)}]),
  );
  expect(entries[0].storeName).toBe('𠮷'.repeat(100));
  expect(entries[0].memo).toHaveLength(200);
  expect(plan.adjusted.get('shortened')).toEqual([2]);
});

test('another currency counts only at the yen that Zaim converted it to', async () => {
  const file = zaimFile([
    {date, currency: 'USD', yen: 1875, original: 12.5},
    {date, currency: 'USD', yen: 12},
    {date, currency: 'USD', yen: 12.5},
  ]);
  const plan = await planOf(file);
  expect(plan.expenseYen).toBe(1875);
  expect(plan.adjusted.get('converted')).toEqual([2]);
  expect(await faultsOf(file)).toEqual([
    [3, 'foreign_currency'],
    [4, 'foreign_currency'],
  ]);
});

test('any rows make valid entries, and every row and yen is accounted for', async () => {
  const text = fc
    .string({unit: 'binary', maxLength: 220, size: 'max'})
    .map(value => value.replace(/\p{Cc}/gu, ''));
  const row = fc.record({
    date: fc.constant(date),
    method: fc.constantFrom('payment', 'payment', 'income'),
    shop: fc.constantFrom('', 'こだま市場'),
    item: text,
    category: fc.oneof(fc.constantFrom('', '食費', '交通'), text),
    yen: fc.oneof(
      fc.integer({min: -3, max: 3}),
      fc.integer({min: -LIMITS.entryYen, max: LIMITS.entryYen}),
    ),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(row, {minLength: 1}), async rows => {
      const {plan, entries} = await importIntoNewBook(zaimFile(rows));
      expect(plan.incomeYen - plan.expenseYen).toBe(
        sumOf(rows, ({method, yen}) => (method === 'income' ? yen : -yen)),
      );
      const keys = new Set(entries.flatMap(entry => entry.rowKeys));
      expect(keys.size + (plan.skipped.get('zero') ?? 0)).toBe(rows.length);
    }),
  );
});
