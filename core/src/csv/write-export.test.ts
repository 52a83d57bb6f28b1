import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import {zaimMonth} from '@tsumoreshi/dev/src/csv-files/invented-books';
import {edited, throughExcel} from '@tsumoreshi/dev/src/csv-files/saving';
import {zaimFile} from '@tsumoreshi/dev/src/csv-files/zaim-file';
import fc from 'fast-check';
import Papa from 'papaparse';
import {sumOf} from '../money';
import {arbitraryBook} from './test/arbitrary-book';
import {faultsOf, importIntoNewBook, keysOf, planOf} from './test/importing';
import {exportCategories, exportHeader, exportRows} from './write-export';

const exported = ({entries, categories}, language = 'ja') =>
  exportHeader(language) +
  exportRows(entries, categories, language) +
  exportCategories(categories, language);

/** A book with each id replaced by what it points to. */
function contentOf({entries, categories}) {
  const category = categoryId => {
    const found = categories.find(({id}) => id === categoryId);
    return found && [found.kind, found.name, found.starterKey];
  };
  return entries.map(({id: _id, rowKeys: _keys, ...entry}) => ({
    ...entry,
    categoryId: category(entry.categoryId),
    medical: entry.medical?.map(details => ({
      ...details,
      lineId: entry.lines.findIndex(({id}) => id === details.lineId),
    })),
    lines: entry.lines.map(({id: _lineId, ...line}) => ({
      ...line,
      categoryId: category(line.categoryId),
      icon: categories.find(({id}) => id === line.categoryId).icon,
      parentLineId: entry.lines.findIndex(({id}) => id === line.parentLineId),
    })),
  }));
}

const language = fc.constantFrom('ja', 'en');

test.each([
  ['as it is', file => file],
  ['after a spreadsheet saved it again', throughExcel],
])('an export gives an empty account the same book, %s', async (_, save) => {
  await fc.assert(
    fc.asyncProperty(arbitraryBook, language, async (book, words) => {
      const copy = await importIntoNewBook(save(exported(book, words)));
      expect(contentOf(copy)).toEqual(contentOf(book));
    }),
  );
});

test('no cell starts a formula', () => {
  fc.assert(
    fc.property(arbitraryBook, book => {
      const cells = Papa.parse(exported(book), {delimiter: ','}).data.flat();
      const signed = cells.filter(cell => /^\s*[=+\-@＝＋－＠]/.test(cell));
      expect(signed.filter(cell => !/^-\d+$/.test(cell))).toEqual([]);
    }),
  );
});

test.each(['ja', 'en'])(
  'what release 1.0.0 exported in %s imports whole',
  async words => {
    const file = readFileSync(
      join(__dirname, `test/format-1.${words}.csv`),
      'utf8',
    );
    const {entries, categories} = await importIntoNewBook(file);
    const again = exportHeader(words) + exportRows(entries, categories, words);
    const upToId = text => Papa.parse(text).data.map(row => row.slice(0, 20));
    expect(entries).toHaveLength(7);
    expect(upToId(again)).toEqual(upToId(file));
  },
);

describe('an exported month', () => {
  let book;
  let file;
  beforeAll(async () => {
    book = await importIntoNewBook(zaimFile(zaimMonth('2026-03')));
    book.entries[0].lines[0].barcode = '4901234567894';
    file = exported(book);
  });

  test('opens in Japanese Excel, where its spending column sums to the total', () => {
    expect(file).toMatch(/^\ufeff日付,[^\n]*\r\n/);
    const {data} = Papa.parse(file, {header: true, skipEmptyLines: true});
    const counted = data.filter(row => row.集計 !== '集計しない');
    expect(sumOf(counted, row => Number(row.支出))).toBe(47_980);
  });

  test('names each entry by its id, so that its own book knows it', async () => {
    expect(await keysOf(file)).toEqual(
      book.entries.map(({id}) => `entry:${id}`),
    );
  });

  test('leaves out control characters, which would make it unreadable', async () => {
    const entries = [{...book.entries[1], memo: '\u001b=1+\u00071'}];
    const text = exported({...book, entries});
    expect(text).toContain(",'=1+1,");
    expect((await planOf(text)).fileEntries[0].memo).toBe('=1+1');
  });

  test('may be sorted', async () => {
    const sorted = edited(file, ([top, ...rows]) => [top, ...rows.reverse()]);
    const copy = await importIntoNewBook(sorted);
    expect(contentOf(copy).reverse()).toEqual(contentOf(book));
  });

  test('may gain a row without an id', async () => {
    const added = `${file}2026/3/9,支出,,食費,パン,150${','.repeat(24)}`;
    expect((await planOf(added)).expenseYen).toBe(48_130);
  });

  test('holds back a whole entry when one of its rows is unreadable', async () => {
    expect(await faultsOf(file.replace(',640,', ',64O,'))).toEqual([
      [2, 'entry_incomplete'],
      [3, 'amount'],
      [4, 'entry_incomplete'],
      [5, 'entry_incomplete'],
    ]);
  });

  test.each([
    ['total_mismatch', '298', '300'],
    ['rows_disagree', '2026-03-01', '2026-03-09'],
  ])('reports %s when one row was changed', async (code, from, to) => {
    expect(await faultsOf(file.replace(from, to))).toEqual(
      [2, 3, 4, 5].map(row => [row, code]),
    );
  });

  test('keeps a line whose barcode a spreadsheet rounded, and names the row', async () => {
    const plan = await planOf(file.replace("'4901234567894", '4.90123E+12'));
    expect(plan.expenseYen).toBe(47_980);
    expect(plan.adjusted.get('barcode_dropped')).toEqual([2]);
  });
});
