import {frameAround} from '../layout/frames';
import type {PrintedRow} from '../layout/printed-row';
import type {TextLine} from '../text-line';

/** One photo of a part of a receipt, with its size in pixels. */
export interface Shot {
  lines: readonly TextLine[];
  width: number;
  height: number;
}

/** A band across a shot. The tall picture is these, one under another and flush left, at their own size. */
export type Slice<Of extends Shot> = Of & {top: number};

/** In pixels, so that the cut does not graze the letters. */
const MARGIN = 4;

/** Cuts each shot down to the rows that it gives, and moves their frames to where they lie in the tall picture. */
export function stack<Of extends Shot>(
  parts: readonly {shot: Of; rows: readonly PrintedRow[]}[],
): {rows: PrintedRow[]; slices: Slice<Of>[]} {
  const stacked: PrintedRow[] = [];
  let filled = 0;
  const slices = parts.map(({shot, rows}, at) => {
    const used = frameAround(rows) ?? {top: 0, height: shot.height};
    const top =
      at === 0 ? 0 : Math.min(Math.max(used.top - MARGIN, 0), shot.height - 1);
    const bottom =
      at === parts.length - 1
        ? shot.height
        : Math.min(used.top + used.height + MARGIN, shot.height);
    for (const {frame, ...row} of rows) {
      stacked.push({
        ...row,
        frame: frame && {...frame, top: frame.top - top + filled},
      });
    }
    const height = Math.max(bottom - top, 1);
    filled += height;
    return {...shot, top, height};
  });
  return {rows: stacked, slices};
}
