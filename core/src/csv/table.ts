import Encoding from 'encoding-japanese';
import Papa from 'papaparse';
import {LIMITS} from '../limits';
import {FileFault} from './faults';
import type {Pause} from './pace';

export interface TableRow {
  number: number;
  cells: string[];
}

/** How far down the header may be, under a title and notes. */
export const HEADER_DEPTH = 30;

const CHUNK_LENGTH = 64 * 1024;
const SAMPLE_LENGTH = 4000;

// papaparse's own guess wants rows of equal length, which a title above the header spoils.
function commonestSeparator(text: string): string {
  const unquoted = text.slice(0, SAMPLE_LENGTH).replace(/"[^"]*("|$)/g, 'q');
  const uses = (separator: string) => unquoted.split(separator).length;
  return [',', ';', '\t', '|'].reduce((a, b) => (uses(b) > uses(a) ? b : a));
}

/** The rows that hold anything. Stops as soon as there are too many. */
export function readTable(
  bytes: Uint8Array,
  pause: Pause,
): Promise<TableRow[]> {
  const text = Encoding.convert(bytes, {
    to: 'UNICODE',
    from: 'AUTO',
    type: 'string',
  }).replace(/\r\n?/g, '\n');
  const rows: TableRow[] = [];
  let number = 0;

  return new Promise((resolve, reject) => {
    Papa.parse<string[]>(text, {
      delimiter: commonestSeparator,
      newline: '\n',
      chunkSize: CHUNK_LENGTH,
      chunk: (chunk: Papa.ParseResult<string[]>, parser: Papa.Parser) => {
        // An error past the last row is about a row that the chunk cut in two.
        const broken = chunk.errors[0]?.row ?? Infinity;
        if (broken < chunk.data.length) {
          reject(new FileFault('broken_quotes', {row: number + broken + 1}));
          return parser.abort();
        }
        for (const cells of chunk.data) {
          number += 1;
          if (cells.some(cell => cell.trim() !== '')) {
            rows.push({number, cells});
          }
        }
        if (rows.length > LIMITS.importRows + HEADER_DEPTH) {
          reject(new FileFault('too_many_rows'));
          return parser.abort();
        }
        parser.pause();
        pause()
          .then(() => parser.resume())
          .catch(reject);
      },
      complete: () => resolve(rows),
    });
  });
}
