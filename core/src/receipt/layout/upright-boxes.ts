import {sumOf} from '../../money';
import {median} from '../ranking';
import type {Frame, Point, TextLine} from '../text-line';
import {frameOf} from './frames';

/** A piece of text on the upright receipt. `x` and `y` are its centre. */
export interface Box extends Point {
  text: string;
  width: number;
  height: number;
  /** How steeply its own text still runs downhill, where the recogniser tells. */
  slope: number | null;
  /** Where it lay in the photo. */
  frame: Frame | null;
}

type Corners = readonly [Point, Point, Point, Point];

const hasCorners = (points: TextLine['cornerPoints']): points is Corners =>
  points?.length === 4;

const turned = ({x, y}: Point, angle: number): Point => ({
  x: x * Math.cos(angle) + y * Math.sin(angle),
  y: y * Math.cos(angle) - x * Math.sin(angle),
});

function fromCorners(
  lines: readonly (Pick<Box, 'text' | 'frame'> & {corners: Corners})[],
): Box[] {
  const angle = Math.atan2(
    sumOf(lines, ({corners: [from, to]}) => to.y - from.y),
    sumOf(lines, ({corners: [from, to]}) => to.x - from.x),
  );
  return lines.map(({text, frame, corners: [a, b, c, d]}) => {
    const along = turned({x: b.x - a.x, y: b.y - a.y}, angle);
    const {x, y} = turned({x: (a.x + c.x) / 2, y: (a.y + c.y) / 2}, angle);
    return {
      text,
      frame,
      x,
      y,
      width: Math.hypot(along.x, along.y),
      height: Math.hypot(d.x - a.x, d.y - a.y),
      slope: along.x > 0 ? along.y / along.x : null,
    };
  });
}

const STEEPEST_MARGIN = 0.25;
const MARGIN_NEIGHBOURS = 8;

/** How far the left (-1) or right (1) edges of nearby boxes lean from the vertical. */
function marginLean(fromTop: readonly Box[], side: -1 | 1): number {
  const edgeOf = (box: Box) => box.x + (side * box.width) / 2;
  const leans = fromTop.flatMap((box, at) =>
    fromTop
      .slice(at + 1, at + 1 + MARGIN_NEIGHBOURS)
      .map(below => (edgeOf(box) - edgeOf(below)) / (below.y - box.y))
      .filter(lean => Math.abs(lean) < STEEPEST_MARGIN),
  );
  return median(leans);
}

function withStraightMargins(boxes: readonly Box[]): Box[] {
  const fromTop = [...boxes].sort((a, b) => a.y - b.y);
  // Perspective leans the two margins in opposite ways, and a tilt leans both alike.
  const lean = (marginLean(fromTop, -1) + marginLean(fromTop, 1)) / 2;
  return boxes.map(box => ({
    ...box,
    ...turned(box, Math.atan(lean)),
    height: Math.max(box.height - box.width * Math.abs(lean), box.height / 4),
  }));
}

/** Frames don't say which way text runs, but lines are wider than tall and prices stand on the right. */
function fromFrames(frames: readonly Box[]): Box[] {
  const isSideways = sumOf(frames, box => box.height - box.width) > 0;
  const level = isSideways
    ? frames.map(box => ({
        ...box,
        x: box.y,
        y: -box.x,
        width: box.height,
        height: box.width,
      }))
    : frames;
  const middle = sumOf(level, box => box.x) / level.length;
  const prices = level.filter(box =>
    /^(¥[\d,.]+|[1-9][\d,]{1,4})\D?$/.test(box.text),
  );
  const isUpsideDown = sumOf(prices, box => box.x - middle) < 0;
  return withStraightMargins(
    isUpsideDown ? level.map(box => ({...box, x: -box.x, y: -box.y})) : level,
  );
}

function boxesOf(lines: readonly TextLine[]): Box[] {
  const cornered = lines.flatMap(line =>
    hasCorners(line.cornerPoints)
      ? {text: line.text, frame: frameOf(line), corners: line.cornerPoints}
      : [],
  );
  const framed = lines.flatMap(({text, frame}) =>
    frame
      ? {
          text,
          frame,
          x: frame.left + frame.width / 2,
          y: frame.top + frame.height / 2,
          width: frame.width,
          height: frame.height,
          slope: null,
        }
      : [],
  );
  return cornered.length >= framed.length
    ? fromCorners(cornered)
    : fromFrames(framed);
}

const LEAST_PLACED_SHARE = 0.9;

/** Undoes the turn and tilt of the photo. Null if too few lines have usable geometry. */
export function uprightBoxes(lines: readonly TextLine[]): Box[] | null {
  const boxes = boxesOf(lines).filter(
    box =>
      box.height > 0 && Number.isFinite(box.x + box.y + box.width + box.height),
  );
  return boxes.length > lines.length * LEAST_PLACED_SHARE ? boxes : null;
}
