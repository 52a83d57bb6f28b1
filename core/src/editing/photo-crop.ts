import {sumOf} from '../money';
import type {ReceiptDraft} from '../receipt/draft';
import {frameAround} from '../receipt/layout/frames';
import type {Frame} from '../receipt/text-line';

/** Degrees clockwise that stand the print upright. */
export type Turn = 0 | 90 | 180 | 270;

/** How the receipt lies in its photo. */
export interface PaperPose {
  turn: Turn;
  /** Around all that was read. Null without geometry. */
  print: Frame | null;
}

/** The share of a frame's size that shows around it. */
const MARGIN = 0.08;

export const isSideways = (turn: Turn): boolean => turn % 180 !== 0;

/** Rows are longer than they are high, and the total comes after the first item. */
export function poseOf({
  lines,
  frames,
}: Pick<ReceiptDraft, 'lines' | 'frames'>): PaperPose {
  const known = (all: (Frame | null | undefined)[]) =>
    all.flatMap(frame => frame ?? []);
  const rows = known([...lines.map(({frame}) => frame), frames?.total]);
  const all = known([frames?.store, frames?.date, ...rows]);
  const sideways = sumOf(all, ({width, height}) => height - width) > 0;
  const edge = sideways ? 'left' : 'top';
  const runsBack = (rows.at(-1)?.[edge] ?? 0) < (rows[0]?.[edge] ?? 0);
  const turns = sideways ? ([90, 270] as const) : ([0, 180] as const);
  return {
    turn: turns[runsBack ? 1 : 0],
    print: frameAround(all.map(frame => ({frame}))),
  };
}

const uprightSize = ({width, height}: Frame, turn: Turn) =>
  isSideways(turn) ? {width: height, height: width} : {width, height};

/** Of that upright width and shape, with the frame's centre. */
function centredOn(frame: Frame, turn: Turn, wide: number, shape: number) {
  const {width, height} = uprightSize(
    {...frame, width: wide, height: wide / shape},
    turn,
  );
  return {
    left: frame.left + (frame.width - width) / 2,
    top: frame.top + (frame.height - height) / 2,
    width,
    height,
  };
}

/** The part of the photo that holds the frame. `shape` is its width over its height, once it stands upright. */
export function cropAround(frame: Frame, turn: Turn, shape: number): Frame {
  const {width, height} = uprightSize(frame, turn);
  const wide = Math.max(width, height * shape) * (1 + MARGIN);
  return centredOn(frame, turn, wide, shape);
}

/** The largest part of the frame that has that shape and starts at its upright top. */
export function cropTop(frame: Frame, turn: Turn, shape: number): Frame {
  const {width, height} = uprightSize(frame, turn);
  const crop = centredOn(frame, turn, Math.min(width, height * shape), shape);
  const [edge, size] = isSideways(turn)
    ? (['left', 'width'] as const)
    : (['top', 'height'] as const);
  const inset = turn < 180 ? 0 : frame[size] - crop[size];
  return {...crop, [edge]: frame[edge] + inset};
}

/** The head of the receipt with some paper around it, in that shape. */
export function cropHead(print: Frame, turn: Turn, shape: number): Frame {
  const {width, height} = uprightSize(print, turn);
  const wide = width * (1 + MARGIN);
  const high = Math.max(height + 2 * MARGIN * width, wide / shape);
  return cropTop(centredOn(print, turn, wide, wide / high), turn, shape);
}
