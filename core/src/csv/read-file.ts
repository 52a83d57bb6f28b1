import {LIMITS} from '../limits';
import {parseWhole} from '../money';
import {foldText} from '../text';
import {Cells} from './cells';
import {FileFault, RowFault} from './faults';
import {readDates} from './file-dates';
import {findHeader, type Header} from './header';
import type {Adjustment, FileRow, Layout, SkipReason} from './layout';
import {moneyForward} from './money-forward';
import {ownLayout} from './own-layout';
import {forEachPaced, noPause, type Pause} from './pace';
import {readUntilFault, type TableRow} from './table';
import {zaim} from './zaim';

export interface BookFile {
  layout: Layout;
  rows: FileRow[];
  skipped: Map<SkipReason, number>;
  unreadable: RowFault[];
  /** Groups that must not be imported, because one of their rows is unreadable. */
  spoiled: Set<string>;
  adjusted: Map<Adjustment, Set<number>>;
}

const LAYOUTS = [zaim, moneyForward, ownLayout('ja'), ownLayout('en')];

const TOTAL = /^(総?合計(金?額)?|総[計額]|小計|集計|(grand|sub)?total|sum):?$/;

export function checkFileSize(bytes: number): void {
  if (bytes > LIMITS.importBytes) {
    throw new FileFault('too_large');
  }
}

const dateCell = (row: TableRow, header: Header) =>
  row.cells[header.positions.date ?? -1]?.trim() ?? '';

/** A sum added in a spreadsheet, or the header of a second file pasted below the first. */
const isDecoration = (row: TableRow, header: Header) =>
  dateCell(row, header) === dateCell(header.row, header) ||
  (!/\p{Nd}/u.test(dateCell(row, header)) &&
    TOTAL.test(foldText(row.cells.find(cell => cell.trim()) ?? '')));

/** What AutoSum leaves below the last row: amounts, with no label. */
const isBareSum = (row: TableRow, header: Header) =>
  dateCell(row, header) === '' &&
  row.cells.length === header.row.cells.length &&
  row.cells.every(cell => !cell.trim() || parseWhole(cell) !== null);

/** Reads each row of a Zaim, Money Forward ME or Tsumoreshi file. Rejects with a `FileFault`. */
export async function readBookFile(
  bytes: Uint8Array,
  pause: Pause = noPause,
): Promise<BookFile> {
  checkFileSize(bytes.length);
  const table = await readUntilFault(bytes, pause);
  if (table.rows.length === 0 && !table.fault) {
    throw new FileFault('no_rows');
  }
  // First, so that a photo or a workbook is not blamed on its quotation marks.
  const header = findHeader(table.rows, LAYOUTS);
  if (table.fault) {
    throw table.fault;
  }
  const {layout} = header;

  const last = table.rows.at(-1);
  const body: TableRow[] = [];
  const dates = new Set<string>();
  await forEachPaced(table.rows, pause, row => {
    if (
      row.number > header.row.number &&
      !isDecoration(row, header) &&
      !(row === last && isBareSum(row, header))
    ) {
      body.push(row);
      dates.add(dateCell(row, header));
    }
  });
  if (body.length === 0 || body.length > LIMITS.importRows) {
    throw new FileFault(body.length === 0 ? 'no_rows' : 'too_many_rows');
  }

  const cells = new Cells(header, await readDates(dates, pause));
  const file: BookFile = {
    layout,
    rows: [],
    skipped: new Map(),
    unreadable: [],
    spoiled: new Set(),
    adjusted: cells.adjusted,
  };
  const fewest = Math.max(...Object.values(header.positions)) + 1;
  const isMisshapen = (row: TableRow) =>
    row.cells.length < fewest ||
    row.cells.slice(header.row.cells.length).some(cell => cell.trim());

  await forEachPaced(body, pause, row => {
    cells.row = row;
    try {
      if (isMisshapen(row)) {
        throw new RowFault('cell_count', {row: row.number});
      }
      const read = layout.read(cells);
      if (typeof read === 'string') {
        file.skipped.set(read, (file.skipped.get(read) ?? 0) + 1);
      } else {
        file.rows.push(read);
      }
    } catch (fault) {
      if (!(fault instanceof RowFault)) {
        throw fault;
      }
      file.unreadable.push(fault);
      if (layout.spoiledGroup) {
        file.spoiled.add(layout.spoiledGroup(row.cells));
      }
    }
  });
  return file;
}
