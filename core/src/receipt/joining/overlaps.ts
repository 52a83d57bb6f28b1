import {distance} from 'fastest-levenshtein';
import type {PrintedRow} from '../layout/printed-row';
import {bestOf} from '../ranking';
import {outlineOf} from '../text/outline';

/** Where two shots meet: the upper one gives its rows before `upperEnd`, and the lower one those from `lowerStart`. */
export interface Seam {
  upperEnd: number;
  lowerStart: number;
}

/** One way in which the end of a shot may be the start of the next. */
interface Overlap {
  score: number;
  /** One after each row that both show, from the top down. */
  seams: Seam[];
}

const MOST_SHARED_ROWS = 60;
/** Rows that are less alike than this count against an overlap. */
const ALIKE = 0.55;
const COST_OF_MISSED_ROW = 0.7;
/** The edge of a photo cuts through a row, which is then missed or read as anything. */
const COST_AT_EDGE = 0.1;
const LEAST_SCORE = 0.2;

const NONE: Overlap = {score: 0, seams: []};

/** From -1 for rows that have nothing in common to 1 for the same text. */
function agreementOf(a: string, b: string): number {
  const length = Math.max(a.length, b.length);
  return length === 0
    ? 0
    : Math.max(-1, (1 - distance(a, b) / length - ALIKE) / (1 - ALIKE));
}

const scored = ({score, seams}: Overlap, gain: number, seam?: Seam) => ({
  score: score + gain,
  seams: seam ? [...seams, seam] : seams,
});

/**
 * Aligns the last rows of one shot with the first of the next, allowing for misread and missed rows. An item that
 * was bought twice running allows several overlaps, so all are given, the likeliest first, each as its seams.
 */
export function overlapsOf(
  upperRows: readonly PrintedRow[],
  lowerRows: readonly PrintedRow[],
): Seam[][] {
  const outlines = (rows: readonly PrintedRow[]) =>
    rows.map(({text}) => outlineOf(text));
  const upper = outlines(upperRows.slice(-MOST_SHARED_ROWS));
  const lower = outlines(lowerRows.slice(0, MOST_SHARED_ROWS));
  const above = upperRows.length - upper.length;
  const costOf = (isEdge: boolean) =>
    isEdge ? COST_AT_EDGE : COST_OF_MISSED_ROW;

  // The best overlap that ends at the upper row in hand, for each count of lower rows.
  let best = [NONE];
  lower.forEach((_, at) =>
    best.push(scored(best[at] ?? NONE, -costOf(at === 0))),
  );
  upper.forEach((upperText, upperAt) => {
    const before = best;
    const isLast = upperAt === upper.length - 1;
    best = [NONE];
    lower.forEach((lowerText, at) => {
      const agreement = agreementOf(upperText, lowerText);
      const seam = {upperEnd: above + upperAt + 1, lowerStart: at + 1};
      const ways = [
        scored(
          before[at] ?? NONE,
          isLast || at === 0 ? Math.max(agreement, -COST_AT_EDGE) : agreement,
          agreement > 0 ? seam : undefined,
        ),
        scored(before[at + 1] ?? NONE, -costOf(isLast)),
        scored(best[at] ?? NONE, -costOf(at === 0)),
      ];
      best.push(bestOf(ways, ({score}) => score) ?? NONE);
    });
  });

  return best
    .filter(({score}) => score >= LEAST_SCORE)
    .sort((a, b) => b.score - a.score)
    .map(({seams}) => seams);
}
