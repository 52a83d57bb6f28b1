import {entryContentSchema} from '../api/entries';
import {lineYen} from '../api/lines';
import type {MedicalDetails} from '../api/medical';
import {sumOf} from '../money';
import {foldText} from '../text';
import {toEntry, type FileEntry, type FileLine} from './file-entries';
import {RowFault, type RowFaultCode} from './faults';
import type {FileCategory, FileRow, Outcomes} from './layout';
import {assemblePurchase} from './purchases';

interface OwnLine extends Omit<FileLine, 'name' | 'category' | 'parent'> {
  number: number;
  parentNumber: number | null;
}

export interface OwnRow extends FileRow, Pick<FileEntry, 'refund' | 'source'> {
  entryCategory: FileCategory | null;
  /** Null for an entry without lines. */
  line: OwnLine | null;
  medical: MedicalDetails | null;
}

type LineRow = OwnRow & {line: OwnLine};

const ANY_ID = '00000000-0000-4000-8000-000000000000';
const SHARED = ['date', 'kind', 'storeName', 'memo'] as const;

const isSame = (a: string, b: string) => a === b || foldText(a) === foldText(b);

const isLineOf = (first: OwnRow, row: OwnRow): row is LineRow =>
  row.line !== null &&
  row.refund === first.refund &&
  row.payment === first.payment &&
  row.counting === first.counting &&
  SHARED.every(field => isSame(row[field], first[field]));

/** The rows are in the order of the entry's lines. */
function withMedical(fileEntry: FileEntry, rows: OwnRow[]): FileEntry {
  const medical = rows.flatMap((row, at) =>
    row.medical ? {...row.medical, line: fileEntry.lines[at] ? at : null} : [],
  );
  return medical.length > 0 ? {...fileEntry, medical} : fileEntry;
}

function fileEntryOf(all: [OwnRow, ...OwnRow[]]): FileEntry | RowFaultCode {
  const [first] = all;
  // By number, since the rows may have been sorted in a spreadsheet.
  const rows = all
    .filter(row => isLineOf(first, row))
    .sort((a, b) => a.line.number - b.line.number);
  const positions = new Map<number | null, number>(
    rows.map((row, at) => [row.line.number, at]),
  );
  if (positions.size < all.length) {
    return 'rows_disagree';
  }
  const lines = rows.map(({line, itemName, category}) => ({
    ...line,
    name: itemName,
    category,
    parent: positions.get(line.parentNumber) ?? null,
  }));
  const totalYen = sumOf(lines, lineYen);
  if (totalYen !== sumOf(rows, row => (row.refund ? -row.yen : row.yen))) {
    return 'total_mismatch';
  }
  const fileEntry: FileEntry = {
    kind: first.kind,
    source: first.source,
    date: first.date,
    storeName: first.storeName || null,
    totalYen,
    category: first.entryCategory,
    memo: first.memo,
    refund: first.refund,
    payment: first.payment,
    counting: first.counting,
    lines,
    rowKeys: [first.key],
  };
  const entry = toEntry(fileEntry, ANY_ID, 0, () => ANY_ID);
  return entryContentSchema.safeParse(entry).success
    ? withMedical(fileEntry, rows)
    : 'rows_disagree';
}

/** Puts an exported entry together again from its rows. */
export function assembleOwnEntry(
  rows: [OwnRow, ...OwnRow[]],
  outcomes: Outcomes,
): void {
  if (rows.length === 1 && !rows[0].line) {
    const add = (fileEntry: FileEntry) =>
      outcomes.add(withMedical(fileEntry, rows));
    return assemblePurchase(rows, {...outcomes, add});
  }
  const fileEntry = fileEntryOf(rows);
  if (typeof fileEntry !== 'string') {
    return outcomes.add(fileEntry);
  }
  for (const row of rows) {
    outcomes.refuse(new RowFault(fileEntry, {row: row.number}));
  }
}
