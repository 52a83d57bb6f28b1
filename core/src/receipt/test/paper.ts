import type {PaperRow} from '@tsumoreshi/dev/src/receipts/print-sale';
import {parseRow, type Row} from '../rows/row';
import {footerOf, type Footer} from '../sums/footer';
import {pricedRows} from '../sums/priced-rows';
import {settle, type Settlement} from '../sums/settle';
import type {TextLine} from '../text-line';

/** A receipt is written a row to a line, with two or more spaces before what stands at the right margin. */
export const paperRows = (paper: string): PaperRow[] =>
  paper
    .trim()
    .split('\n')
    .map(line => {
      const [, left = line.trim(), right] =
        /^(.*\S) {2,}(.+)$/.exec(line.trim()) ?? [];
      return [left, right];
    });

/** As a recogniser that keeps each row whole would give it. */
export const textLines = (paper: string): TextLine[] =>
  paper.split('\n').map(text => ({text}));

export const parsedRows = (paper: string): Row[] =>
  paperRows(paper).map(cells => parseRow({text: cells.join('\t').trim()}));

export const settled = (paper: string): Settlement => settle(parsedRows(paper));

export function footerIn(paper: string): Footer {
  const rows = parsedRows(paper);
  return footerOf(rows, pricedRows(rows));
}
