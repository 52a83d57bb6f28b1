import {sumOf} from '../../money';
import {median, quantile} from '../ranking';
import {frameAround} from './frames';
import type {PrintedRow} from './printed-row';
import {rowSlopes} from './row-slopes';
import type {Box} from './upright-boxes';

const MOST_PIECES = 12;
// All in line heights.
const ROW_SLACK = 0.62;
const OVERLAP_SLACK = 0.9;
const PRICE_COLUMN_SLACK = 2;

const rightOf = (box: Box) => box.x + box.width / 2;

const levelOf = (row: readonly Box[]) => sumOf(row, box => box.y) / row.length;

const overlapOf = (a: Box, b: Box) =>
  Math.min((a.width + b.width) / 2 - Math.abs(a.x - b.x), a.width, b.width);

const canJoin = (
  upper: readonly Box[],
  lower: readonly Box[],
  lineHeight: number,
) =>
  upper.length + lower.length <= MOST_PIECES &&
  levelOf(lower) - levelOf(upper) < ROW_SLACK * lineHeight &&
  upper.every(a =>
    lower.every(b => overlapOf(a, b) < OVERLAP_SLACK * lineHeight),
  );

/** Joins the closest neighbours first, so that a piece between two rows goes to the nearer. */
function groupByLevel(fromTop: readonly Box[], lineHeight: number): Box[][] {
  const rowOf = fromTop.map(box => [box]);
  const gaps = fromTop
    .slice(1)
    .map((box, above) => ({above, size: box.y - (fromTop[above]?.y ?? 0)}))
    .sort((a, b) => a.size - b.size);
  for (const {above} of gaps) {
    const upper = rowOf[above] ?? [];
    const lower = rowOf[above + 1] ?? [];
    if (canJoin(upper, lower, lineHeight)) {
      rowOf.fill(
        [...upper, ...lower],
        above + 1 - upper.length,
        above + 1 + lower.length,
      );
    }
  }
  return [...new Set(rowOf)];
}

/** Rebuilds the printed rows from where the pieces lie. `bias` is a slope to expect beyond what they show. */
export function rowsFromBoxes(boxes: readonly Box[], bias = 0): PrintedRow[] {
  const lineHeight = median(boxes.map(box => box.height));
  const middle = median(boxes.map(box => box.x));
  const priceEdge = quantile(
    boxes.filter(box => /\d\D?$/.test(box.text)).map(rightOf),
    0.7,
  );

  const fromTop = [...boxes].sort((a, b) => a.y - b.y || a.x - b.x);
  const slopes = rowSlopes(fromTop, lineHeight, bias);
  const flattened = fromTop
    .map((box, at) => ({
      ...box,
      y: box.y - (slopes[at] ?? 0) * (box.x - middle),
    }))
    .sort((a, b) => a.y - b.y);

  return groupByLevel(flattened, lineHeight).map(row => ({
    text: row
      .sort((a, b) => a.x - b.x)
      .map(box => box.text)
      .join('\t'),
    reachesPrices: row.some(
      box => rightOf(box) > priceEdge - PRICE_COLUMN_SLACK * lineHeight,
    ),
    scale: Math.max(...row.map(box => box.height)) / lineHeight,
    frame: frameAround(row),
  }));
}
