import {LIMITS} from '../limits';
import {groupDigits} from '../money';
import {FORMAT_NAMES, type Format} from './formats';

// The app translates these keys; the command line prints the sentences.
const FILE_FAULTS = {
  too_large: `The file is larger than ${LIMITS.importBytes / 2 ** 20} MB`,
  too_many_rows: `The file has more than ${groupDigits(LIMITS.importRows)} rows`,
  no_rows: 'The file has no rows to import',
  unknown_layout:
    'No header row of a known account book or statement was found: the file is from elsewhere, is not CSV, or holds binary data',
  refused_layout: 'Files in this layout cannot be imported',
  missing_columns: 'A column is missing',
  repeated_column: 'A column appears twice',
  broken_quotes:
    'A row does not end, probably because a quotation mark is not closed',
  ambiguous_dates:
    'The order of year, month and day is unclear; write dates as 2026-03-24',
} as const;

const ROW_FAULTS = {
  cell_count: 'The row has more or fewer cells than the header',
  date: 'The date cannot be read',
  date_range: `The date is not between ${LIMITS.firstDate} and ${LIMITS.lastDate}`,
  amount: 'The amount is not a whole number of yen',
  amount_too_large: `The amount is above ${groupDigits(LIMITS.entryYen)} yen`,
  amount_misplaced: 'The amount is in the wrong column for this type of row',
  foreign_currency: 'The row has no amount in yen',
  unknown_value: 'This value cannot stand in this column',
  rows_disagree: 'Rows with the same ID do not make one entry',
  total_mismatch: 'The amounts do not add up to quantity × unit price',
  entry_incomplete: 'Another row of the same entry cannot be read',
} as const;

type FileFaultCode = keyof typeof FILE_FAULTS;
export type RowFaultCode = keyof typeof ROW_FAULTS;

/** Rows are numbered as a spreadsheet shows them, from 1. */
export interface Place {
  /** The layout that the file seems to have. */
  format?: Format;
  row?: number;
  column?: string;
  value?: string;
}

function withPlace(
  sentence: string,
  {format, row, column, value}: Place,
): string {
  const place = [
    format && `from ${FORMAT_NAMES[format].en}`,
    row && `row ${row}`,
    column,
    value && JSON.stringify(value),
  ]
    .filter(Boolean)
    .join(', ');
  return place ? `${sentence} (${place})` : sentence;
}

/** Nothing in the file can be imported. */
export class FileFault extends Error {
  constructor(
    readonly code: FileFaultCode,
    readonly place: Place = {},
  ) {
    super(code);
  }

  describe(): string {
    return withPlace(FILE_FAULTS[this.code], this.place);
  }
}

/** One row cannot be imported. Not an `Error`, as a bad file would collect 100,000 stack traces. */
export class RowFault {
  constructor(
    readonly code: RowFaultCode,
    readonly place: Place & {row: number},
  ) {}

  describe(): string {
    return withPlace(ROW_FAULTS[this.code], this.place);
  }
}
