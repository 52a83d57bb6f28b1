import {
  longZaimBook,
  zaimMonth,
} from '@tsumoreshi/dev/src/csv-files/invented-books';
import {
  asShiftJis,
  asUtf8,
  edited,
  throughExcel,
} from '@tsumoreshi/dev/src/csv-files/saving';
import {zaimFile} from '@tsumoreshi/dev/src/csv-files/zaim-file';
import {LIMITS} from '../limits';
import {readBookFile} from './read-file';
import {faultsOf, importIntoNewBook, planOf} from './test/importing';

const date = '2026-03-24';
const clean = zaimFile(zaimMonth('2026-03'));
const saved = options => edited(clean, rows => rows, options);
const dated = (...dates) => zaimFile(dates.map(day => ({date: day, yen: 1})));

test.each([
  ['Excel', asShiftJis(throughExcel(clean))],
  ['a byte order mark', `\ufeff${saved({quotes: true})}`],
  ['Unicode text', Buffer.from(`\ufeff${saved({delimiter: '\t'})}`, 'utf16le')],
  ['semicolons', `sep=;\n${saved({delimiter: ';'})}`],
  [
    'spaces after commas',
    edited(clean, rows => rows.map(row => row.map(cell => ` ${cell}`))),
  ],
  ['old Mac line ends', clean.replaceAll('\n', '\r')],
  ['mixed line ends', clean.replace('\n', '\r\n')],
  ['a title', `家計簿, 2026年\n\n${saved({delimiter: '\t'})}`],
  ['empty rows', `${clean.replace('\n', '\n\n  \n')},,,\n\n`],
  ['a total row', `${clean}合計,,,,,,,,,,250000,47980\n`],
  ['a longer label on its total', `${clean}合計金額,,,,,,,,,,250000,47980\n`],
  ['a spaced label on its total', `${clean}合　計：,,,,,,,,,,250000,47980\n`],
  ['AutoSum below the amounts', `${clean},,,,,,,,,,250000,"¥47,980",,,,\n`],
  ['zero in the accounting format', clean.replace(/,0(?=,)/g, ', ¥- ')],
  ['moved columns', edited(clean, rows => rows.map(row => row.reverse()))],
  ['an added column', edited(clean, rows => rows.map(row => ['済', ...row]))],
])('a file saved with %s reads like the clean one', async (_, file) => {
  expect(await planOf(file)).toEqual(await planOf(clean));
});

test.each([
  '2026/3/24',
  '2026.03.24',
  '20260324',
  '２０２６年３月２４日(火)',
  '26年3月24日 火曜日',
  '2026/3/24 火',
  '2026/03/24 Tue',
  '2026 年 3 月 24 日',
  '令和8年3月24日',
  'R8.3.24',
  '2026/3/24 23:59',
  '2026-03-23T15:30:00Z',
  '46105',
  '24/03/2026',
  '3/24/26',
  '24-Mar-26',
  'Tuesday, March 24, 2026',
])('%s is 24 March 2026', async spelling => {
  expect((await planOf(dated(spelling))).fileEntries[0].date).toBe(date);
});

test('the other dates of a file settle the order of day and month', async () => {
  const {range} = await planOf(dated('03/04/2026', '24/04/2026'));
  expect(range).toEqual({from: '2026-04-03', to: '2026-04-24'});
});

test.each([
  ['1,280', 1280],
  ['￥１，２８０', 1280],
  ['\\1,280 ', 1280],
  ['1280円', 1280],
  ['1280.00', 1280],
  ['1.28E+03', 1280],
  ['▲1,280', -1280],
  ['(1,280)', -1280],
  ['(¥1,280)', -1280],
  ['¥ (1,280)', -1280],
  ['1280-', -1280],
])('the amount %s is %d', async (yen, expenseYen) => {
  expect(await planOf(zaimFile([{date, yen}]))).toMatchObject({expenseYen});
});

test('unreadable rows are numbered as in a spreadsheet, and the rest are read', async () => {
  const file = `題\n\n${zaimFile([
    {date, yen: 100, memo: '二\n行'},
    {date: '2026-02-30', yen: 1},
    {date: '1969-12-31', yen: 1},
    {date, yen: '1.280'},
    {date, yen: ''},
    {date, yen: 100_000_000},
    {date, yen: 'SPLIT'},
    {date, yen: 1, method: 'gift'},
  ]).replace('SPLIT', '1,280')}${date},payment,食費`;
  expect(await faultsOf(file)).toEqual([
    [5, 'date'],
    [6, 'date_range'],
    [7, 'amount'],
    [8, 'amount'],
    [9, 'amount_too_large'],
    [10, 'cell_count'],
    [11, 'unknown_value'],
    [12, 'cell_count'],
  ]);
  const plan = await planOf(file);
  expect(plan.expenseYen).toBe(100);
  expect(plan.unreadable[2].describe()).toBe(
    'The amount is not a whole number of yen (row 7, 支出, "1.280")',
  );
});

const [header, firstRow] = clean.split('\n');

test.each([
  ['has lost its date', firstRow.replace(/^[^,]+/, '')],
  ['is cut short', ',1280'],
  [
    'holds only an amount, above other rows',
    `,,,,,,,,,,,1280,,,,\n${firstRow}`,
  ],
])('a row that %s is not taken for a total', async (_case, rows) => {
  const {unreadable} = await planOf(`${header}\n${firstRow}\n${rows}`);
  const own = unreadable.filter(({code}) => code !== 'entry_incomplete');
  expect(own.map(fault => fault.place.row)).toEqual([3]);
});

test.each([
  ['no_rows', '', {}],
  ['no_rows', header, {}],
  ['unknown_layout', '日付,摘要,残高\n2026-03-24,利息,1', {}],
  ['unknown_layout', 'PK\u0003\u0004,"a"b', {}],
  [
    'missing_columns',
    clean.replace('お店', '店'),
    {format: 'zaim', column: 'お店'},
  ],
  [
    'refused_layout',
    '利用日,ご利用店名及び商品名,本人・家族区分,支払区分名称,利用金額',
    {format: 'saisonCard'},
  ],
  ['repeated_column', clean.replace('振替', '支出'), {column: '支出'}],
  ['broken_quotes', `${header}\n${firstRow}\n"${firstRow}\n`, {row: 3}],
  ['broken_quotes', `${header}\n${','.repeat(5_000_000)}`, {row: 2}],
  ['ambiguous_dates', dated('03/04/2026'), {value: '03/04/2026'}],
  ['too_large', new Uint8Array(LIMITS.importBytes + 1), {}],
  ['too_many_rows', header + '\nx'.repeat(LIMITS.importRows + 1), {}],
  ['too_many_rows', header + '\nx'.repeat(LIMITS.importRows * 9), {}],
])('a whole file is refused with %s', async (code, file, place) => {
  await expect(planOf(file)).rejects.toMatchObject({code, place});
});

test.each([
  ['UTF-8', asUtf8],
  ['Shift-JIS', asShiftJis],
  ['UTF-16', text => Buffer.from(`\ufeff${text}`, 'utf16le')],
])(
  'a long file in %s is read whole, with pauses along the way',
  async (_, save) => {
    const {rows} = longZaimBook(3000);
    const file = edited(zaimFile(rows), table => table, {quotes: true});
    const pause = jest.fn(() => new Promise(resolve => setTimeout(resolve)));
    const read = await readBookFile(save(file), pause);
    expect(read.rows.map(row => [row.number, row.yen, row.itemName])).toEqual(
      rows.map((row, at) => [at + 2, row.yen, row.item ?? '']),
    );
    expect(pause.mock.calls.length).toBeGreaterThan(30);
  },
);

test('batches stay under the body limit with the longest text', async () => {
  const long = '\u001a'.repeat(200);
  const rows = Array.from({length: 3000}, (_, at) => ({
    date,
    yen: at % 2 ? -10_000 : 20_000,
    item: long,
    memo: long,
    shop: at < 2000 ? long : '',
  }));
  const {batches, entries} = await importIntoNewBook(zaimFile(rows));
  expect(entries.flatMap(entry => entry.rowKeys)).toHaveLength(3000);
  for (const batch of batches) {
    const bytes = Buffer.byteLength(JSON.stringify({entries: batch}));
    expect(bytes).toBeLessThan(LIMITS.jsonBytes);
  }
});

test.each([
  ['an entry each', ''],
  ['entries of the most lines', '店'],
])(
  'batches stay under the limit on list items with the shortest rows, as %s',
  async (_case, shop) => {
    const rows = Array.from({length: LIMITS.jsonListItems / 2 + 1}, () => ({
      date,
      yen: 1,
      shop,
    }));
    const {batches, entries} = await importIntoNewBook(zaimFile(rows));
    expect(entries.flatMap(entry => entry.rowKeys)).toHaveLength(rows.length);
    for (const batch of batches) {
      const items = batch.flatMap(entry => [
        entry,
        ...entry.lines,
        ...entry.rowKeys,
      ]);
      expect(items.length).toBeLessThanOrEqual(LIMITS.jsonListItems);
    }
  },
);
