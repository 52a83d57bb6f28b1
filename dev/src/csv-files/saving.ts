import Encoding from 'encoding-japanese';
import Papa from 'papaparse';

export const asUtf8 = (text: string): Buffer => Buffer.from(text);

/** Characters that Shift-JIS lacks become question marks, as in Excel. */
export const asShiftJis = (text: string): Buffer =>
  Buffer.from(
    Encoding.convert(Encoding.stringToCode(text), {
      from: 'UNICODE',
      to: 'SJIS',
    }),
  );

/** The same file after a change to its table, as if made in a spreadsheet. */
export function edited(
  text: string,
  change: (rows: string[][]) => string[][],
  options?: Papa.UnparseConfig,
): string {
  const table = Papa.parse<string[]>(text, {
    delimiter: ',',
    skipEmptyLines: true,
  });
  return Papa.unparse(change(table.data), options);
}

function asExcelShows(cell: string): string {
  const parts = cell.split(/[-/]/).map(Number);
  if (/^\d{4}[-/]\d\d?[-/]\d\d?$/.test(cell)) {
    return parts.join('/');
  }
  if (/^\d\d?[-/]\d\d?$/.test(cell)) {
    return `${parts[0]}月${parts[1]}日`;
  }
  if (/^\d{12,}$/.test(cell)) {
    return Number(cell).toExponential(5).toUpperCase();
  }
  if (/^[+-]?\d+(\.\d+)?$/.test(cell)) {
    return String(Number(cell));
  }
  if (/^(true|false)$/i.test(cell)) {
    return cell.toUpperCase();
  }
  return /^[=+\-@]./s.test(cell) ? '#NAME?' : cell;
}

/** Our model of opening a file in Japanese Excel and saving it: dates, numbers and formulas are reread. */
export const throughExcel = (text: string): string =>
  edited(text, rows => rows.map(cells => cells.map(asExcelShows)));
