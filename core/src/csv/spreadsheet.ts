import Papa from 'papaparse';
import {MONTH_NAMES} from './file-dates';

const WORDS = `(?:[ap]m?|[ehrs]|(?:${MONTH_NAMES.join('|')})[a-z]{0,6})(?![a-z])`;
const NUMBER_OR_DATE = `(?=[^]*\\p{Nd})(?:[\\p{Nd}\\p{P}\\p{S}\\s年月日時分秒]|令和|平成|昭和|${WORDS})+`;

/**
 * Text that a spreadsheet would not keep as it is: a formula (Japanese Excel also takes the full-width
 * signs), a number, a date or a truth value. It covers what these turn into, such as `#NAME?`.
 */
export const NOT_KEPT_AS_TEXT = new RegExp(
  `^(?:['=+\\-@#＝＋－−＠]|(?:true|false|${NUMBER_OR_DATE})$)`,
  'iu',
);

// One control character makes programs take a whole file for binary data.
const CONTROL = /(?![\t\n])\p{Cc}/gu;

/** Puts an apostrophe before such text, which makes a spreadsheet leave it alone. */
export function asText(text?: string | null): string {
  const cell = text?.replace(CONTROL, '').trim() ?? '';
  return NOT_KEPT_AS_TEXT.test(cell) ? `'${cell}` : cell;
}

export const withoutTextMark = (cell: string): string =>
  cell.startsWith("'") ? cell.slice(1) : cell;

// Without it, Japanese Excel reads the file as Shift-JIS.
export const BYTE_ORDER_MARK = '\ufeff';
const NEWLINE = '\r\n';

export const unparse = (rows: unknown[][]): string =>
  rows.length === 0
    ? ''
    : Papa.unparse(rows, {
        newline: NEWLINE,
        // Some spreadsheets also split at these, which would let a formula start mid-cell.
        quotes: (cell: unknown) =>
          typeof cell === 'string' && /[;\t|]/.test(cell),
      }) + NEWLINE;
