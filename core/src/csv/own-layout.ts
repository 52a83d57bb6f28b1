import {OWN_ROW_PREFIX} from '../api/imports';
import {normaliseBarcode} from '../barcode';
import type {Language} from '../book/starter-categories';
import {LIMITS} from '../limits';
import type {Cells} from './cells';
import type {Layout} from './layout';
import {ownCategories} from './own-categories';
import {assembleOwnEntry, type OwnRow} from './own-entries';
import {
  format1Columns,
  OWN_WORDS,
  type OwnColumn,
  type OwnWords,
} from './own-words';
import {withoutNegativeIncome} from './purchases';
import {withoutTextMark} from './spreadsheet';

type OwnCells = Cells<OwnColumn>;

const UUID = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/i;

function decimal(cells: OwnCells, column: OwnColumn, most: number) {
  if (cells.raw(column) === '') {
    return null;
  }
  const cell = cells.raw(column).normalize('NFKC');
  const number = Number(cell.replace(',', '.').replace(/%$/, ''));
  if (!(number >= 0 && number <= most)) {
    throw cells.fault('unknown_value', column);
  }
  return number;
}

function barcodeOf(cells: OwnCells): string | null {
  const cell = cells.raw('barcode');
  const barcode = cell === '' ? null : normaliseBarcode(cell);
  if (cell !== '' && barcode === null) {
    cells.note('barcode_dropped');
  }
  return barcode;
}

function lineOf(cells: OwnCells, words: OwnWords): OwnRow['line'] {
  if (cells.raw('line') === '') {
    return null;
  }
  if (cells.text('item') === '') {
    throw cells.fault('unknown_value', 'item');
  }
  return {
    number: cells.between('line', 1, LIMITS.linesPerEntry),
    parentNumber:
      cells.raw('parent') === ''
        ? null
        : cells.between('parent', 1, LIMITS.linesPerEntry),
    role: cells.choice('role', words.roles),
    barcode: barcodeOf(cells),
    quantity: cells.between('quantity', 1, LIMITS.quantity),
    unitPriceYen: cells.yen('unitPrice'),
    taxRate: decimal(cells, 'taxRate', 100),
    ocrConfidence: decimal(cells, 'confidence', 1),
    nameSource: cells.choice('nameSource', words.nameSources, 'manual'),
  };
}

function medicalOf(cells: OwnCells, words: OwnWords): OwnRow['medical'] {
  if (cells.raw('medicalKind') === '') {
    return null;
  }
  return {
    person: cells.text('patient', LIMITS.patientNameLength),
    kind: cells.choice('medicalKind', words.medicalKinds),
    reimbursedYen: cells.raw('reimbursed')
      ? cells.between('reimbursed', 0, LIMITS.entryYen)
      : 0,
    qualifies:
      cells.choice('deduction', words.deductions, 'qualifies') === 'qualifies',
  };
}

const entryKey = (id = '') => OWN_ROW_PREFIX + id.trim().toLowerCase();

/** Reads our own export, as written in that language. */
function ownLayout(language: Language): Layout<OwnColumn, OwnRow> {
  const words = OWN_WORDS[language];
  const {categoryOf, readCategoryRow} = ownCategories(language);

  return {
    format: 'tsumoreshi',
    columns: words.columns,
    optional: ['payer'],
    unwrap: withoutTextMark,
    bonds: {
      of: row => row.key,
      // In any cell, since a stray separator moves the id out of its column.
      possibleFor: ({cells}) => [
        entryKey(cells.find(cell => UUID.test(cell.trim()))),
      ],
    },
    read(cells) {
      if (readCategoryRow(cells)) {
        return null;
      }
      const date = cells.day('date');
      const type = cells.choice('type', words.types);
      const kind = type === 'income' ? 'income' : 'expense';
      const amount = cells.yenOfPair(
        kind,
        kind === 'income' ? 'expense' : 'income',
      );
      const line = lineOf(cells, words);
      const yen = type === 'refund' && !line ? 0 - Math.abs(amount) : amount;
      const storeName = cells.text('store');
      const itemName = cells.text('item');
      const memo = cells.text('memo', LIMITS.memoLength);
      const category = cells.text('category');
      const entryCategory = cells.text('entryCategory');
      const id = cells.raw('id');
      if (id !== '' && !UUID.test(id)) {
        throw cells.fault('unknown_value', 'id');
      }
      // A row without an id was added in a spreadsheet.
      const key = id
        ? entryKey(id)
        : cells.contentKey(`own|${date}|${kind}|${yen}`, [
            storeName,
            itemName,
            memo,
            category,
          ]);
      const row: OwnRow = {
        number: cells.row.number,
        key,
        group: key,
        date,
        kind,
        yen,
        storeName,
        itemName,
        memo,
        category: categoryOf(cells, kind, category, cells.raw('icon')),
        subcategory: '',
        payment: cells.raw('payment')
          ? cells.choice('payment', words.payments)
          : null,
        payer: cells.text('payer'),
        counting: cells.choice('counting', words.countings, 'ordinary'),
        refund: type === 'refund',
        source: cells.choice('source', words.sources, 'manual'),
        entryCategory: entryCategory
          ? categoryOf(cells, kind, entryCategory)
          : null,
        line,
        medical: medicalOf(cells, words),
      };
      return line ? row : withoutNegativeIncome(row, cells);
    },
    assemble: assembleOwnEntry,
  };
}

/** Both formats, in both languages. */
export const ownLayouts = (): Layout<OwnColumn, OwnRow>[] =>
  (['ja', 'en'] as const).flatMap(language => {
    const layout = ownLayout(language);
    return [layout, {...layout, columns: format1Columns(OWN_WORDS[language])}];
  });
