import type {Kind} from '../api/fields';
import type {StarterKey} from '../book/starter-categories';
import type {Day} from '../dates';
import type {Cells} from './cells';
import type {FileEntry} from './file-entries';
import type {RowFault} from './faults';
import type {Format} from './formats';

export type SkipReason =
  | 'transfer'
  | 'balance'
  | 'top_up'
  | 'points'
  | 'borrowing'
  | 'note'
  | 'zero'
  | 'repeated';

/** A way in which a row is imported differently from how it was written. */
export type Adjustment =
  'shortened' | 'converted' | 'negative_income' | 'barcode_dropped';

/** A category as the file names it. The same one is always the same object. */
export interface FileCategory {
  kind: Kind;
  /** Empty where the row names none. */
  name: string;
  /** Our counterpart, if it is one of that app's standard categories. */
  starter?: StarterKey;
  icon?: string;
  /** A statement has no categories, so each of its shops stands for one. */
  isShop?: boolean;
  /** From its own row in an export. */
  listed?: {position: number; hidden: boolean; renamed: boolean};
}

export interface FileRow extends Pick<
  FileEntry,
  'date' | 'kind' | 'payment' | 'counting' | 'statement'
> {
  number: number;
  /** Makes the row known again in a later file. */
  key: string;
  /** The key that release 1.0.0 stored for it, where that was another. */
  releasedKey?: string;
  /** Rows that share this are one entry. */
  group: string;
  /** Below zero for a discount or a refund. */
  yen: number;
  storeName: string;
  itemName: string;
  memo: string;
  /** A display name, in a household's export. */
  payer?: string;
  category: FileCategory;
  /** The book has no second level, so this stands in for a missing item name or memo. */
  subcategory: string;
}

/** What is left to go by when a row cannot be read. */
export interface UnreadableRow {
  cells: string[];
  date: Day | null;
  /** The nearest rows that could. */
  above?: FileRow;
  below?: FileRow;
}

/** Takes what becomes of a group's rows. Each row goes to exactly one of these. */
export interface Outcomes {
  add(fileEntry: FileEntry): void;
  skip(reason: SkipReason, rows: number): void;
  refuse(fault: RowFault): void;
}

/** How one service writes its files. */
export interface Layout<
  Column extends string = string,
  Row extends FileRow = FileRow,
> {
  format: Format;
  /** The headings of the columns that are read. One that ends in … is only how the heading starts. */
  columns: Partial<Record<Column, string>>;
  /** The columns that a file may lack. */
  optional?: Column[];
  /** Headings that are not read, but tell this layout from others. */
  marks?: string[];
  /** For files with no header: their columns in order, and what one of their first rows looks like. */
  headless?: {order: (Column | null)[]; sign: RegExp};
  /** Takes off whatever the app writes around or in place of a value. */
  unwrap?(cell: string): string;
  /** Six digits are a year, a month and a day. */
  hasShortDates?: boolean;
  /** Puts right, in place, a row that the service writes as no CSV should be. */
  mend?(cells: Cells<Column>): void;
  /** Asked first, as totals and notes need not have the header's shape. */
  isNote?(cells: Cells<Column>): boolean;
  /** Null for a row that only adds to others. Throws a `RowFault` if it cannot be read. */
  read(cells: Cells<Column>): Row | SkipReason | null;
  /** A row is held back if an unreadable one may have its bond, so that no part of a purchase comes alone. */
  bonds?: {
    of(row: Row): string;
    possibleFor(row: UnreadableRow): string[];
  };
  assemble(rows: [Row, ...Row[]], outcomes: Outcomes): void;
}
