import {readProductFile} from './product-file';

const MILK = {barcode: '4901234567894', name: '牛乳'};
const TEA = {barcode: '0036000291452', name: 'Tea'};

const read = file => readProductFile(new Uint8Array(Buffer.from(file)));

test.each([
  ['a plain file', 'barcode,name\n4901234567894,牛乳\n036000291452,Tea\n'],
  [
    'a byte order mark and CRLF',
    '\ufeffBarcode,Product Name\r\n4901234567894,牛乳\r\n036000291452,Tea',
  ],
  ['no header', '4901234567894,牛乳\n036000291452,Tea'],
  [
    'a title, and names first with no header',
    '商品一覧,\n牛乳,4901234567894\nTea,036000291452',
  ],
  [
    'a title, empty rows and other columns',
    '商品マスタ 2027年1月\n\n商品コード,商品名,ＪＡＮコード,価格\n1,牛乳,4901234567894,198\n,,,\n2,Tea,036000291452,98',
  ],
  ['semicolons', 'name;JAN_CODE\n 牛乳 ;4901234567894\nTea;036000291452'],
  [
    'full-width digits and spaces',
    'JAN,品名\n４９０１２３４　５６７８９４,牛乳\n0-36000-29145-2,Tea',
  ],
  [
    "a spreadsheet's guards",
    `JAN,品名\n="4901234567894",牛乳\n'036000291452,Tea`,
  ],
  [
    'numbers that lost a zero or gained a point',
    'JAN,品名\n4901234567894.0,牛乳\n36000291452,Tea',
  ],
  [
    'a repeated row',
    'JAN,品名\n4901234567894,牛乳\n036000291452,Tea\n0036000291452,Tea',
  ],
  [
    'UTF-16 with tabs',
    Buffer.from(
      '\ufeffJAN\t品名\r\n4901234567894\t牛乳\r\n036000291452\tTea',
      'utf16le',
    ),
  ],
  [
    'Shift-JIS',
    Buffer.from(
      'JAN,\x8f\xa4\x95\x69\x96\xbc\r\n4901234567894,\x8b\x8d\x93\xfb\r\n036000291452,Tea',
      'latin1',
    ),
  ],
])('%s gives the same products', async (_case, file) => {
  expect(await read(file)).toEqual({products: [MILK, TEA], skipped: []});
});

test.each([
  ['4.90123E+12,Bread', 'rounded'],
  ['4901234567895,Bread', 'check digit'],
  ['036000291452,', 'name'],
  ['036000291452,Tea, green', 'too many cells'],
  [`036000291452,${'長'.repeat(101)}`, '100'],
  ['2012345678903,Pork', "shop's own"],
  ['4901234567894,豆乳', 'another name'],
])('the row %s is skipped with its cause', async (row, cause) => {
  expect(await read(`barcode,name\n4901234567894,牛乳\n\n${row}`)).toEqual({
    products: [MILK],
    skipped: [{row: 4, reason: expect.stringContaining(cause)}],
  });
});

test.each([
  ['', 'no_rows'],
  ['4901234567894,牛乳,明治', 'missing_columns'],
  ['JAN,価格\n4901234567894,198', 'missing_columns'],
  ['JAN,UPC,name\n4901234567894,,牛乳', 'repeated_column'],
])('the file %j is refused as %s', async (file, code) => {
  await expect(read(file)).rejects.toMatchObject({code});
});
