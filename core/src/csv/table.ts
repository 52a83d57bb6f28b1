import Papa from 'papaparse';
import {LIMITS} from '../limits';
import {decode} from './decode';
import {FileFault} from './faults';
import type {Pause} from './pace';

export interface TableRow {
  number: number;
  cells: string[];
}

interface Table {
  rows: TableRow[];
  fault?: FileFault;
}

/** How far down the header may be, under a title and notes. */
export const HEADER_DEPTH = 30;

const MOST_ROWS = HEADER_DEPTH + LIMITS.importRows + LIMITS.categories;
const CHUNK_LENGTH = 64 * 1024;
// papaparse reads an unfinished row again with every chunk.
const MOST_CHUNKS_IN_ROW = 4;
const SAMPLE_LENGTH = 4000;

// papaparse's own guess wants rows of equal length, which a title above the header spoils.
function commonestSeparator(text: string): string {
  const unquoted = text.slice(0, SAMPLE_LENGTH).replace(/"[^"]*("|$)/g, 'q');
  const uses = (separator: string) => unquoted.split(separator).length;
  return [',', ';', '\t', '|'].reduce((a, b) => (uses(b) > uses(a) ? b : a));
}

/** The rows that hold anything, up to the first fault that makes reading on pointless. */
export async function readUntilFault(
  bytes: Uint8Array,
  pause: Pause,
): Promise<Table> {
  const text = await decode(bytes, pause);
  const table: Table = {rows: []};
  let number = 0;
  let chunksInRow = 0;

  function take({data, errors}: Papa.ParseResult<string[]>) {
    chunksInRow = data.length === 0 ? chunksInRow + 1 : 0;
    for (const [at, cells] of data.entries()) {
      number += 1;
      if (at === errors[0]?.row) {
        return new FileFault('broken_quotes', {row: number});
      }
      if (cells.some(cell => cell.trim() !== '')) {
        table.rows.push({number, cells});
      }
    }
    if (chunksInRow > MOST_CHUNKS_IN_ROW) {
      return new FileFault('broken_quotes', {row: number + 1});
    }
    return table.rows.length > MOST_ROWS
      ? new FileFault('too_many_rows')
      : undefined;
  }

  return new Promise((resolve, reject) => {
    Papa.parse<string[]>(text, {
      delimiter: commonestSeparator,
      newline: '\n',
      chunkSize: CHUNK_LENGTH,
      chunk: (chunk: Papa.ParseResult<string[]>, parser: Papa.Parser) => {
        table.fault = take(chunk);
        if (table.fault) {
          return parser.abort();
        }
        parser.pause();
        pause()
          .then(() => parser.resume())
          .catch(reject);
      },
      complete: () => resolve(table),
    });
  });
}

/** The rows that hold anything. Rejects with a `FileFault`. */
export async function readTable(
  bytes: Uint8Array,
  pause: Pause,
): Promise<TableRow[]> {
  const {rows, fault} = await readUntilFault(bytes, pause);
  if (fault) {
    throw fault;
  }
  return rows;
}
