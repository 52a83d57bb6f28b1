import Encoding from 'encoding-japanese';
import type {Pause} from './pace';

const PIECE_BYTES = 64 * 1024;

// UTF-16 by its byte order, which only the first piece can tell.
const ENCODINGS: Encoding.Encoding[] = [
  'UTF16LE',
  'UTF16BE',
  'BINARY',
  'ASCII',
  'UTF8',
  'EUCJP',
  'SJIS',
];

/** Spaces and punctuation are part of no longer character, and UTF-16 can be cut at any even place. */
function endOfPiece(bytes: Uint8Array, start: number): number {
  const from = start + PIECE_BYTES;
  const skipped = bytes
    .subarray(from, from + PIECE_BYTES)
    .findIndex(byte => byte >= 0x20 && byte < 0x30);
  return from + (skipped < 0 ? PIECE_BYTES : skipped + (skipped % 2));
}

/** The file's text, with line feeds for line ends. In pieces, as 10 MB at once holds a phone for seconds. */
export async function decode(bytes: Uint8Array, pause: Pause): Promise<string> {
  const pieces: string[] = [];
  let from: Encoding.Encoding = 'ASCII';
  for (let start = 0; start < bytes.length;) {
    const piece = bytes.subarray(start, endOfPiece(bytes, start));
    if (from === 'ASCII') {
      from = Encoding.detect(piece, ENCODINGS) || 'BINARY';
    }
    const text = Encoding.convert(piece, {from, to: 'UNICODE', type: 'string'});
    pieces.push(text.replace(/\r\n?/g, '\n'));
    start += piece.length;
    await pause();
  }
  return pieces.join('');
}
