import type {Payment} from '../api/fields';
import type {Day} from '../dates';
import {LIMITS} from '../limits';
import {parseWhole} from '../money';
import {clipText, foldText} from '../text';
import {paymentFromAccount} from './account-payment';
import {RowFault, type RowFaultCode} from './faults';
import type {Header} from './header';
import type {Adjustment, FileCategory} from './layout';
import {remembered} from './pace';
import {contentKeys} from './row-keys';
import type {TableRow} from './table';

const QUOTED_LENGTH = 40;
const UNSTORABLE = /[\0\p{Cs}]/gu;
const PLAIN_NUMBER = /^-?\d+$|^-?\d+(\.\d+)?e[+-]?\d+$/i;
// Accounting formats write zero as ¥-, and minus 116 as (116), ¥(116) or 116-.
const ACCOUNTING_ZERO = /^[¥￥\\]\s*-$/;
const ACCOUNTING_MINUS = /^[¥￥\\]?\s*[(（](.+)[)）]$|^(.+)-$/;

/** Reads the cells of a file's rows, one row at a time. What cannot be read throws a `RowFault`. */
export class Cells<Column extends string> {
  row: TableRow = {number: 0, cells: []};
  readonly adjusted = new Map<Adjustment, Set<number>>();
  readonly contentKey = contentKeys();
  private readonly fold = remembered(foldText);
  private readonly paymentOf = remembered(paymentFromAccount);
  readonly categories = new Map<string, FileCategory>();

  constructor(
    public header: Header,
    private readonly days: ReadonlyMap<string, Day | null>,
  ) {}

  moveTo(row: TableRow, header: Header): void {
    this.row = row;
    this.header = header;
  }

  /** Refuses a row that is too short for its columns, or runs on past the header. */
  inShape(): this {
    const {cells, number} = this.row;
    const {positions, width} = this.header;
    if (
      cells.length !== width &&
      (Object.values(positions).some(at => at >= cells.length) ||
        cells.slice(width).some(cell => cell.trim()))
    ) {
      throw new RowFault('cell_count', {row: number});
    }
    return this;
  }

  raw(column: Column): string {
    const {layout, positions} = this.header;
    const cell = this.row.cells[positions[column] ?? -1]?.trim() ?? '';
    return layout.unwrap ? layout.unwrap(cell) : cell;
  }

  fault(code: RowFaultCode, column: Column): RowFault {
    return new RowFault(code, {
      row: this.row.number,
      column: this.header.layout.columns[column]?.replace('…', ''),
      value: clipText(
        this.raw(column).slice(0, 2 * QUOTED_LENGTH),
        QUOTED_LENGTH,
      ),
    });
  }

  note(adjustment: Adjustment): void {
    const rows = this.adjusted.get(adjustment) ?? new Set();
    this.adjusted.set(adjustment, rows.add(this.row.number));
  }

  text(column: Column, maxLength: number = LIMITS.nameLength): string {
    const whole = this.raw(column).replace(UNSTORABLE, '').trim();
    const clipped = clipText(whole.slice(0, 2 * maxLength), maxLength);
    if (clipped.length < whole.length) {
      this.note('shortened');
    }
    return clipped.trimEnd();
  }

  /** The cell whatever its width, case or spacing. */
  folded(column: Column): string {
    return this.fold(this.raw(column));
  }

  is(column: Column, word: string): boolean {
    return this.folded(column) === this.fold(word);
  }

  choice<Choice extends string>(
    column: Column,
    words: Record<Choice, string>,
    ifEmpty?: NoInfer<Choice>,
  ): Choice {
    if (ifEmpty && this.raw(column) === '') {
      return ifEmpty;
    }
    for (const choice in words) {
      if (this.is(column, words[choice])) {
        return choice;
      }
    }
    throw this.fault('unknown_value', column);
  }

  /** The way of paying that the account in this cell stands for. */
  payment(column: Column): Payment | null {
    return this.paymentOf(this.raw(column));
  }

  hasDay(column: Column): boolean {
    return Boolean(this.days.get(this.raw(column)));
  }

  day(column: Column): Day {
    const day = this.days.get(this.raw(column));
    if (!day) {
      throw this.fault('date', column);
    }
    if (day < LIMITS.firstDate || day > LIMITS.lastDate) {
      throw this.fault('date_range', column);
    }
    return day;
  }

  /** Null if the cell holds no whole number. */
  whole(column: Column): number | null {
    const cell = this.raw(column);
    const number = PLAIN_NUMBER.test(cell)
      ? Number(cell) + 0
      : parseWhole(
          cell.replace(ACCOUNTING_ZERO, '0').replace(ACCOUNTING_MINUS, '-$1$2'),
        );
    return Number.isInteger(number) ? number : null;
  }

  between(column: Column, least: number, most: number): number {
    const number = this.whole(column);
    if (number === null || number < least || number > most) {
      throw this.fault('unknown_value', column);
    }
    return number;
  }

  yen(column: Column): number {
    const yen = this.whole(column);
    if (yen === null) {
      throw this.fault('amount', column);
    }
    if (Math.abs(yen) > LIMITS.entryYen) {
      throw this.fault('amount_too_large', column);
    }
    return yen;
  }

  /** The amount of a row that has a column for spending and one for income. */
  yenOfPair(column: Column, unused: Column): number {
    if (this.raw(unused) !== '' && this.yen(unused) !== 0) {
      throw this.fault('amount_misplaced', unused);
    }
    return this.yen(column);
  }

  category(category: FileCategory): FileCategory {
    const key = category.kind + category.name;
    const known = this.categories.get(key);
    if (!known) {
      this.categories.set(key, category);
      return category;
    }
    known.icon ??= category.icon;
    return known;
  }
}
