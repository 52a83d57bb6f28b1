import {productSchema, type Product} from '@tsumoreshi/core/api/products';
import {isInStoreCode, normaliseBarcode} from '@tsumoreshi/core/barcode';
import {FileFault} from '@tsumoreshi/core/csv/faults';
import {noPause} from '@tsumoreshi/core/csv/pace';
import {
  HEADER_DEPTH,
  readTable,
  type TableRow,
} from '@tsumoreshi/core/csv/table';
import {parseWhole} from '@tsumoreshi/core/money';
import {foldText, withoutSeparators} from '@tsumoreshi/core/text';

// Of each column's headings, the likelier comes first: 商品コード is often a shop's own number.
const HEADINGS = {
  barcode: [
    /^((jan|ean|upc|gtin)(13|code|cd|コード)?|barcode|バーコード)$/,
    /^(code|(商品)?コード)$/,
  ],
  name: [
    /^((product|item)name|(商品|製品|品)名称?)$/,
    /^(name|product|名称|名前)$/,
  ],
};

interface Layout {
  barcode: number;
  name: number;
  width: number;
  body: TableRow[];
}

/** Spreadsheets guard a long number as ="…" or '…, and otherwise drop a UPC-A code's leading zeros. */
function digitsIn(cell = ''): string {
  const digits = withoutSeparators(cell).replace(/^="|^'|"$|\.0+$/g, '');
  return /^\d{9,11}$/.test(digits) ? digits.padStart(12, '0') : digits;
}

function columnOf(
  {cells, number}: TableRow,
  column: keyof typeof HEADINGS,
): number {
  const headings = cells.map(cell => foldText(cell).replace(/[_-]/g, ''));
  const pattern = HEADINGS[column].find(each =>
    headings.some(heading => each.test(heading)),
  );
  const matches = headings.map(heading => pattern?.test(heading));
  if (matches.indexOf(true) !== matches.lastIndexOf(true)) {
    throw new FileFault('repeated_column', {row: number, column});
  }
  return matches.indexOf(true);
}

/** From the header, which may lie under a title. A file of just two columns needs none. */
function findLayout(rows: TableRow[]): Layout {
  const top = rows.slice(0, HEADER_DEPTH);
  for (const [at, row] of top.entries()) {
    const named = {
      barcode: columnOf(row, 'barcode'),
      name: columnOf(row, 'name'),
    };
    if (named.barcode >= 0 && named.name >= 0) {
      return {...named, width: row.cells.length, body: rows.slice(at + 1)};
    }
  }
  for (const {cells} of top) {
    const barcode = cells.findIndex(cell => normaliseBarcode(digitsIn(cell)));
    const [name, ...more] = cells.flatMap((cell, column) =>
      column !== barcode && cell.trim() ? column : [],
    );
    if (
      barcode >= 0 &&
      name !== undefined &&
      more.length === 0 &&
      parseWhole(cells[name] ?? '') === null
    ) {
      const first = rows.findIndex(
        row => row.cells[barcode]?.trim() && row.cells[name]?.trim(),
      );
      return {barcode, name, width: cells.length, body: rows.slice(first)};
    }
  }
  throw new FileFault('missing_columns', {
    column: 'barcode or JANコード, and name or 商品名',
  });
}

/** The row's product, or why it has none. */
function readRow(cells: string[], layout: Layout): Product | string {
  const barcode = digitsIn(cells[layout.barcode]);
  if (/^[\d.]+e\+?\d+$/i.test(barcode)) {
    return 'A spreadsheet has rounded the barcode. Format the column as text and save it again';
  }
  if (cells.slice(layout.width).some(cell => cell.trim())) {
    return 'The row has too many cells. Put a name that holds the separator in quotation marks';
  }
  const {data, error} = productSchema.safeParse({
    barcode,
    name: cells[layout.name]?.replace(/\s*\n\s*/g, ' ') ?? '',
  });
  if (error) {
    return error.issues
      .map(({path, message}) => `${path.join()}: ${message}`)
      .join('; ');
  }
  return isInStoreCode(data.barcode)
    ? "The barcode is a shop's own, and means something else in other shops"
    : data;
}

/** Reads an operator's product list. Throws a `FileFault` if none of it can be used. */
export async function readProductFile(bytes: Uint8Array) {
  const rows = await readTable(bytes, noPause);
  if (rows.length === 0) {
    throw new FileFault('no_rows');
  }
  const layout = findLayout(rows);
  const products = new Map<string, Product>();
  const skipped: {row: number; reason: string}[] = [];
  for (const {cells, number: row} of layout.body) {
    const read = readRow(cells, layout);
    if (typeof read === 'string') {
      skipped.push({row, reason: read});
    } else if ((products.get(read.barcode) ?? read).name !== read.name) {
      skipped.push({
        row,
        reason: 'An earlier row gives this barcode another name',
      });
    } else {
      products.set(read.barcode, read);
    }
  }
  return {products: [...products.values()], skipped};
}
