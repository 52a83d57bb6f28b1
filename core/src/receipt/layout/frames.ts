import type {Frame, Point, TextLine} from '../text-line';

function frameOver(points: readonly Point[]): Frame | null {
  const xs = points.map(({x}) => Math.round(x) || 0);
  const ys = points.map(({y}) => Math.round(y) || 0);
  const left = Math.min(...xs);
  const top = Math.min(...ys);
  const width = Math.max(...xs) - left;
  const height = Math.max(...ys) - top;
  return width > 0 && height > 0 && Number.isFinite(width + height)
    ? {left, top, width, height}
    : null;
}

const cornersOf = ({left, top, width, height}: Frame): Point[] => [
  {x: left, y: top},
  {x: left + width, y: top + height},
];

/** Where a line lies in the photo, in whole pixels. */
export const frameOf = ({frame, cornerPoints = []}: TextLine): Frame | null =>
  frameOver(frame ? cornersOf(frame) : cornerPoints);

/** The smallest frame that holds all of these that have one. */
export const frameAround = (
  parts: readonly {frame?: Frame | null}[],
): Frame | null =>
  frameOver(parts.flatMap(({frame}) => (frame ? cornersOf(frame) : [])));
