import type {Point, TextLine} from '@tsumoreshi/core/receipt/text-line';
import type {PaperRow} from './print-sale';

/** How the paper lay in the photo. */
export interface Pose {
  /** Clockwise, in degrees. */
  turn: number;
  /** The steepest slope that a wave in the paper gives a row. */
  curl: number;
}

export const PAPER_WIDTH = 520;
export const ROW_PITCH = 30;
const LETTER = 24;
const WAVE_LENGTH = 1500;

const widthOf = (text: string) =>
  (LETTER / 2) * (text.length + text.replace(/[ -¥]/g, '').length);

function place({x, y}: Point, {turn, curl}: Pose): Point {
  const bent =
    y +
    curl * Math.sin((2 * Math.PI * y) / WAVE_LENGTH) * (x - PAPER_WIDTH / 2);
  const angle = (turn * Math.PI) / 180;
  return {
    x: x * Math.cos(angle) - bent * Math.sin(angle),
    y: x * Math.sin(angle) + bent * Math.cos(angle),
  };
}

function lineAt(
  text: string,
  x: number,
  y: number,
  pose: Pose,
): Required<TextLine> {
  const right = x + widthOf(text);
  const cornerPoints = [
    {x, y},
    {x: right, y},
    {x: right, y: y + LETTER},
    {x, y: y + LETTER},
  ].map(corner => place(corner, pose));
  const xs = cornerPoints.map(corner => corner.x);
  const ys = cornerPoints.map(corner => corner.y);
  const left = Math.min(...xs);
  const top = Math.min(...ys);
  return {
    text,
    cornerPoints,
    frame: {
      left,
      top,
      width: Math.max(...xs) - left,
      height: Math.max(...ys) - top,
    },
  };
}

/** As ML Kit gives it: names and prices apart, each with its frame and corners. */
export const scanWithCorners = (
  rows: readonly PaperRow[],
  pose: Pose,
): TextLine[] =>
  rows.flatMap(([left, right], at) => [
    lineAt(left, 0, at * ROW_PITCH, pose),
    ...(right
      ? [lineAt(right, PAPER_WIDTH - widthOf(right), at * ROW_PITCH, pose)]
      : []),
  ]);

export const scanWithFrames = (
  rows: readonly PaperRow[],
  pose: Pose,
): TextLine[] =>
  scanWithCorners(rows, pose).map(({text, frame}) => ({text, frame}));

/** With no geometry: the names of so many rows, then their prices, and so on. */
export function scanAsText(
  rows: readonly PaperRow[],
  rowsPerBlock: number,
): TextLine[] {
  const blocks = Array.from(
    {length: Math.ceil(rows.length / rowsPerBlock)},
    (_, at) => rows.slice(at * rowsPerBlock, (at + 1) * rowsPerBlock),
  );
  return blocks
    .flatMap(block => [
      ...block.map(([left]) => left),
      ...block.flatMap(([, right]) => right ?? []),
    ])
    .map(text => ({text}));
}
