import {LIMITS} from '../limits';
import {sumOf} from '../money';
import type {Cells} from './cells';
import type {FileEntry, FileLine} from './file-entries';
import type {FileRow, Outcomes} from './layout';

/** A discount goes to the nearest item of its category that can bear it, so category totals stay as they were. */
function attachDiscounts(lines: FileLine[]): void {
  const items = lines.map((line, at) => ({line, at, left: line.unitPriceYen}));
  for (const {line: discount, at} of items) {
    if (discount.role === 'discount') {
      const bearer = [...items.slice(0, at).reverse(), ...items.slice(at)].find(
        ({line, left}) =>
          line.category === discount.category && left >= -discount.unitPriceYen,
      );
      if (bearer) {
        bearer.left += discount.unitPriceYen;
        discount.parent = bearer.at;
      }
    }
  }
}

function linesOf(rows: FileRow[], refund: boolean): FileLine[] {
  const lines = rows.map((row): FileLine => ({
    role: row.yen < 0 && !refund ? 'discount' : 'item',
    name: row.itemName || row.subcategory || row.category.name || row.storeName,
    barcode: null,
    quantity: 1,
    unitPriceYen: refund ? Math.abs(row.yen) : row.yen,
    category: row.category,
    taxRate: null,
    parent: null,
    ocrConfidence: null,
    nameSource: 'manual',
  }));
  attachDiscounts(lines);
  return lines;
}

function fileEntryOf(rows: FileRow[], yen: number): FileEntry {
  const main = rows.reduce((a, b) =>
    Math.abs(b.yen) > Math.abs(a.yen) ? b : a,
  );
  const hasLines = rows.length > 1 || main.itemName !== '';
  return {
    kind: main.kind,
    source: 'manual',
    date: main.date,
    storeName: main.storeName || null,
    totalYen: Math.abs(yen),
    category: main.category,
    memo: main.memo || (hasLines ? '' : main.subcategory),
    refund: yen < 0,
    payment: main.payment,
    counting: main.counting,
    statement: main.statement,
    lines: hasLines ? linesOf(rows, yen < 0) : [],
    rowKeys: rows.map(row => row.key),
  };
}

function withinLimits(rows: FileRow[]): FileRow[][] {
  let part: FileRow[] = [];
  let yen = 0;
  const parts = [part];
  for (const row of rows) {
    yen += Math.abs(row.yen);
    if (part.length === LIMITS.linesPerEntry || yen > LIMITS.entryYen) {
      part = [];
      yen = Math.abs(row.yen);
      parts.push(part);
    }
    part.push(row);
  }
  return parts;
}

const yenOf = (rows: FileRow[]) => sumOf(rows, row => row.yen);

/** Negative rows are discounts while something is left to pay. Otherwise they are a refund of their own. */
const apartFromRefund = (rows: FileRow[]): FileRow[][] =>
  yenOf(rows) > 0 || rows.every(row => row.yen <= 0)
    ? [rows]
    : [rows.filter(row => row.yen >= 0), rows.filter(row => row.yen < 0)];

/** Makes one entry of rows that were paid together, or several where one cannot hold them. */
export function assemblePurchase(rows: FileRow[], outcomes: Outcomes): void {
  for (const part of withinLimits(rows).flatMap(apartFromRefund)) {
    const yen = yenOf(part);
    if (yen === 0) {
      outcomes.skip('zero', part.length);
    } else {
      outcomes.add(fileEntryOf(part, yen));
    }
  }
}

/** The book has no negative income, so money that was paid back becomes spending. */
export function withoutNegativeIncome<Row extends FileRow>(
  row: Row,
  cells: Pick<Cells<string>, 'note' | 'category'>,
): Row {
  if (row.kind === 'expense' || row.yen >= 0) {
    return row;
  }
  cells.note('negative_income');
  const category = cells.category({kind: 'expense', name: ''});
  return {...row, kind: 'expense', yen: -row.yen, group: row.key, category};
}
