import type {Kind} from '../api/fields';
import type {StarterKey} from '../book/starter-categories';
import type {Day} from '../dates';
import type {Cells} from './cells';
import type {Draft} from './drafts';
import type {RowFault} from './faults';

export type Format = 'zaim' | 'moneyForward' | 'tsumoreshi';

export type SkipReason =
  'transfer' | 'balance' | 'excluded' | 'zero' | 'repeated';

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
}

export interface FileRow {
  number: number;
  /** Makes the row known again in a later file. */
  key: string;
  /** Rows that share this are one entry. */
  group: string;
  date: Day;
  kind: Kind;
  /** Below zero for a discount or a refund. */
  yen: number;
  storeName: string;
  itemName: string;
  memo: string;
  category: FileCategory;
  /** The book has no second level, so this stands in for a missing item name or memo. */
  subcategory: string;
}

/** Takes what becomes of a group's rows. Each row goes to exactly one of these. */
export interface Outcomes {
  add(draft: Draft): void;
  skip(reason: SkipReason, rows: number): void;
  refuse(fault: RowFault): void;
}

/** How one app writes its book. */
export interface Layout<
  Column extends string = string,
  Row extends FileRow = FileRow,
> {
  format: Format;
  /** The headings of the columns that are read. A file needs them all. */
  columns: Record<Column, string>;
  /** Takes off whatever the app writes around or in place of a value. */
  unwrap?(cell: string): string;
  /** Throws a `RowFault` if the row cannot be read. */
  read(cells: Cells<Column>): Row | SkipReason;
  /** For apps whose rows are only imported together: the group of a row that could not be read. */
  spoiledGroup?(cells: string[]): string;
  assemble(rows: [Row, ...Row[]], outcomes: Outcomes): void;
}
