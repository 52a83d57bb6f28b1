import {lineYen, type Line} from '../api/lines';
import type {DraftLine} from '../receipt/draft';
import {linesYen, putLine, removeLine} from './lines';

/** Tills round tax in their own ways. */
const TOLERATED_YEN = 1;

/** What the lines lack of the printed total, or 0 if that is too little to warn about. */
export function missingYen(
  lines: readonly Line[],
  printedYen: number | null,
): number {
  const gap = printedYen === null ? 0 : printedYen - linesYen(lines);
  return Math.abs(gap) > TOLERATED_YEN ? gap : 0;
}

/** Makes the lines come to the printed total. `blank` becomes the adjustment, unless there is one to change. */
export function matchPrintedTotal(
  lines: readonly DraftLine[],
  printedYen: number,
  blank: DraftLine,
): DraftLine[] {
  const adjustment = lines.find(line => line.role === 'adjustment') ?? blank;
  const unitPriceYen = printedYen - linesYen(lines) + lineYen(adjustment);
  return unitPriceYen === 0
    ? removeLine(lines, adjustment.id)
    : putLine(lines, {
        ...adjustment,
        role: 'adjustment',
        quantity: 1,
        unitPriceYen,
      });
}
