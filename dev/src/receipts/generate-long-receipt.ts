import type {Shot} from '@tsumoreshi/core/receipt/joining/stack';
import {seededRandom, type Random} from '../random';
import {misread} from './misread';
import {printSale, type PaperRow} from './print-sale';
import {randomSale, type Sale} from './sale';
import {PAPER_WIDTH, ROW_PITCH, scanWithCorners} from './scan';

const REPEAT_SHARE = 0.1;
const LETTER_MISREAD_SHARE = 0.03;
/** How often a photo's edge cuts through a row, and how many of that row's letters are then misread. */
const CUT_ROW_SHARE = 0.4;

const garbled = (text: string, share: number, random: Random) =>
  text.replace(/[ぁ-ヶ]/g, letter =>
    random.chance(share) ? random.pick(['ヨ', '人', 'ソ', '']) : letter,
  );

/** What is left of the row just outside a shot: nothing, or some of its letters without the price. */
const cutThrough = (row: PaperRow | undefined, random: Random): PaperRow[] =>
  row && random.chance(CUT_ROW_SHARE)
    ? [[garbled(row[0], CUT_ROW_SHARE, random)]]
    : [];

function shoot(
  paper: readonly PaperRow[],
  [from, to]: [number, number],
  random: Random,
): Shot {
  const seen = paper
    .slice(from, to)
    .map(([left, right]): PaperRow => [
      garbled(left, LETTER_MISREAD_SHARE, random),
      right,
    ]);
  const rows = [
    ...cutThrough(paper[from - 1], random),
    ...misread(seen, random.pick([0.1, 0.3]), random),
    ...cutThrough(paper[to], random),
  ];
  const pose = {turn: random.between(-8, 8), curl: random.between(-0.05, 0.05)};
  return {
    lines: random.shuffle(scanWithCorners(rows, pose)),
    width: PAPER_WIDTH,
    height: rows.length * ROW_PITCH,
  };
}

/**
 * A made-up receipt of 30 to 80 items, some rung up twice running, in two or three shots that overlap by 2 to 10
 * rows. Each shot is tilted and misread in its own way. `whole` is the same paper in one shot.
 */
export function generateLongReceipt(seed: number): {
  sale: Sale;
  shots: Shot[];
  whole: Shot;
} {
  const random = seededRandom(seed);
  const sale = randomSale(random, random.whole(30, 80), REPEAT_SHARE);
  const paper = printSale(sale, random);
  const count = random.pick([2, 3, 3]);
  const starts = Array.from({length: count}, (_, at) =>
    at === 0 ? 0 : Math.round((at * paper.length) / count) - random.whole(0, 6),
  );
  const shots = starts.map((from, at) => {
    const to = (starts[at + 1] ?? paper.length) + random.whole(2, 10);
    return shoot(paper, [from, to], random);
  });
  return {sale, shots, whole: shoot(paper, [0, paper.length], random)};
}
