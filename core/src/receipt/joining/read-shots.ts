import type {Day} from '../../dates';
import {sumOf} from '../../money';
import type {PrintedRow} from '../layout/printed-row';
import {cleanLines, readingOf} from '../read-receipt';
import type {Reading} from '../reading';
import {layoutsOf, weighRows} from '../weigh-readings';
import {overlapsOf, type Seam} from './overlaps';
import {stack, type Shot, type Slice} from './stack';

const MOST_OVERLAPS = 3;

/** How many rows the joined receipt has, but for a constant. */
const lengthAt = ({upperEnd, lowerStart}: Seam) => upperEnd - lowerStart;

/**
 * The seams worth trying, the likeliest first. The middle of an overlap is furthest from both photos' edges. Its ends
 * take the shared rows from one shot alone, in case the other misread a price.
 */
function seamsBetween(upper: PrintedRow[], lower: PrintedRow[]): Seam[] {
  const overlaps = overlapsOf(upper, lower);
  const middles = overlaps
    .flatMap(seams => seams[Math.floor((seams.length - 1) / 2)] ?? [])
    .filter(
      (seam, at, all) =>
        all.findIndex(other => lengthAt(other) === lengthAt(seam)) === at,
    )
    .slice(0, MOST_OVERLAPS);
  const [likeliest = []] = overlaps;
  const before = likeliest.slice(0, 1).map(({upperEnd, lowerStart}) => ({
    upperEnd: upperEnd - 1,
    lowerStart: lowerStart - 1,
  }));
  return [...new Set([...middles, ...before, ...likeliest.slice(-1)])];
}

/** Every way to take one seam for each pair of shots. A pair with no overlap is joined end to end. */
const combinationsOf = (choices: Seam[][]) =>
  choices.reduce<(Seam | null)[][]>(
    (ways, seams) =>
      ways.flatMap(way =>
        (seams.length > 0 ? seams : [null]).map(seam => [...way, seam]),
      ),
    [[]],
  );

/** Zero if the lines, as they were read, come to a total that is not in doubt. */
function faultsOf({lines, totalYen, totalDoubted}: Reading): number {
  const isBalanced = sumOf(lines, line => line.amountYen) === totalYen;
  const isMended = lines.some(
    ({doubt}) => doubt === 'amount_unclear' || doubt === 'maybe_extra',
  );
  return 2 * Number(!isBalanced || totalDoubted) + Number(isMended);
}

/**
 * Reads overlapping shots of one receipt, given from the top down. The text says where they may meet, and the printed
 * total says which of those seams is right. The reading's frames are in the picture that the slices make.
 */
export function readShots<Of extends Shot>(
  shots: readonly Of[],
  today?: Day,
): {reading: Reading; slices: Slice<Of>[]} {
  const parts = shots.map(shot => {
    const [likeliest] = layoutsOf(cleanLines(shot.lines));
    return {shot, rows: likeliest()};
  });
  const choices = parts
    .slice(1)
    .map(({rows}, at) => seamsBetween(parts[at]?.rows ?? [], rows));

  function joinAt(seams: (Seam | null)[]) {
    const {rows, slices} = stack(
      parts.map((part, at) => ({
        ...part,
        rows: part.rows.slice(seams[at - 1]?.lowerStart, seams[at]?.upperEnd),
      })),
    );
    const reading = readingOf(weighRows(rows), today);
    return {reading, slices, faults: faultsOf(reading)};
  }

  const [first = [], ...others] = combinationsOf(choices);
  let best = joinAt(first);
  for (const seams of others) {
    const other = best.faults > 0 ? joinAt(seams) : best;
    best = other.faults < best.faults ? other : best;
  }
  const joinDoubted =
    best.faults > 0 || choices.some(seams => seams.length === 0);
  return {reading: {...best.reading, joinDoubted}, slices: best.slices};
}
