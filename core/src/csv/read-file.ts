import {LIMITS} from '../limits';
import {parseWhole} from '../money';
import {foldText} from '../text';
import {Cells} from './cells';
import {FileFault, RowFault} from './faults';
import {readDates} from './file-dates';
import {findHeader, headerAfter, type Header} from './header';
import type {
  Adjustment,
  FileCategory,
  FileRow,
  Layout,
  SkipReason,
  UnreadableRow,
} from './layout';
import {moneyForward} from './money-forward';
import {ownLayouts} from './own-layout';
import {forEachPaced, noPause, remembered, type Pause} from './pace';
import {statementLayout} from './statements/statement-layout';
import {STATEMENTS} from './statements/statements';
import {readUntilFault, type TableRow} from './table';
import {zaimLayouts} from './zaim';

export interface BookFile {
  layout: Layout;
  rows: FileRow[];
  categories: FileCategory[];
  skipped: Map<SkipReason, number>;
  unreadable: RowFault[];
  /** Whether the row may belong to a purchase of which another row is unreadable. */
  isHeldBack(row: FileRow): boolean;
  adjusted: Map<Adjustment, Set<number>>;
  /** In a household. */
  payerOf?(row: FileRow): string;
}

// Afresh for each file, as a statement's reader remembers where in it it is.
const allLayouts = (): Layout[] => [
  ...zaimLayouts,
  moneyForward,
  ...ownLayouts(),
  ...STATEMENTS.map(statementLayout),
];

const TOTAL = /^(総?合計(金?額)?|総[計額]|小計|集計|(grand|sub)?total|sum):?$/;

export function checkFileSize(bytes: number): void {
  if (bytes > LIMITS.importBytes) {
    throw new FileFault('too_large');
  }
}

const dateCell = (row: TableRow, header: Header) =>
  row.cells[header.positions.date ?? -1]?.trim() ?? '';

/** A sum added in a spreadsheet. */
const isLabelledSum = (row: TableRow, header: Header) =>
  !/\p{Nd}/u.test(dateCell(row, header)) &&
  TOTAL.test(foldText(row.cells.find(cell => cell.trim()) ?? ''));

/** What AutoSum leaves below the last row: amounts, with no label. A statement counts such a row as its own. */
const isBareSum = (row: TableRow, header: Header) =>
  !header.layout.isNote &&
  dateCell(row, header) === '' &&
  row.cells.length === header.width &&
  row.cells.every(cell => !cell.trim() || parseWhole(cell) !== null);

async function readBody(bytes: Uint8Array, pause: Pause) {
  const table = await readUntilFault(bytes, pause);
  if (table.rows.length === 0 && !table.fault) {
    throw new FileFault('no_rows');
  }
  // First, so that a photo or a workbook is not blamed on its quotation marks.
  const header = findHeader(table.rows, allLayouts());
  if (table.fault) {
    throw table.fault;
  }

  const last = table.rows.at(-1);
  const body: {row: TableRow; header: Header}[] = [];
  const dates = new Set<string>();
  const fold = remembered(foldText);
  let current = header;
  // Notes, and an export's categories, do not count toward the limit.
  let dated = 0;
  let dateHeading: string | undefined;
  await forEachPaced(table.rows, pause, row => {
    const date = dateCell(row, current);
    if (row.number <= header.number) {
      dateHeading = fold(date);
    } else if (fold(date) === dateHeading) {
      current = headerAfter(row, current);
    } else if (
      !isLabelledSum(row, current) &&
      !(row === last && isBareSum(row, current))
    ) {
      body.push({row, header: current});
      dates.add(date);
      dated += Number(date !== '');
    }
  });
  if (body.length === 0 || dated > LIMITS.importRows) {
    throw new FileFault(body.length === 0 ? 'no_rows' : 'too_many_rows');
  }
  const days = await readDates(dates, pause, header.layout.hasShortDates);
  return {header, body, days};
}

/** Reads each row of an account book's file or of a statement. Rejects with a `FileFault`. */
export async function readBookFile(
  bytes: Uint8Array,
  pause: Pause = noPause,
): Promise<BookFile> {
  checkFileSize(bytes.length);
  const {header, body, days} = await readBody(bytes, pause);
  const {layout} = header;
  const cells = new Cells(header, days);
  const rows: FileRow[] = [];
  const skipped = new Map<SkipReason, number>();
  const unreadable: RowFault[] = [];
  const gaps: (UnreadableRow & {at: number})[] = [];

  await forEachPaced(body, pause, line => {
    cells.moveTo(line.row, line.header);
    layout.mend?.(cells);
    try {
      const read = layout.isNote?.(cells)
        ? 'note'
        : layout.read(cells.inShape());
      if (typeof read === 'string') {
        skipped.set(read, (skipped.get(read) ?? 0) + 1);
      } else if (read) {
        rows.push(read);
      }
    } catch (fault) {
      if (!(fault instanceof RowFault)) {
        throw fault;
      }
      unreadable.push(fault);
      const date = days.get(dateCell(line.row, line.header)) ?? null;
      gaps.push({cells: line.row.cells, date, at: rows.length});
    }
  });

  const {bonds} = layout;
  const broken = new Set<string | undefined>();
  await forEachPaced(gaps, pause, ({at, ...gap}) =>
    bonds
      ?.possibleFor({...gap, above: rows[at - 1], below: rows[at]})
      .forEach(bond => broken.add(bond)),
  );
  return {
    layout,
    rows,
    categories: [...cells.categories.values()],
    skipped,
    unreadable,
    isHeldBack: row => broken.size > 0 && broken.has(bonds?.of(row)),
    adjusted: cells.adjusted,
  };
}
