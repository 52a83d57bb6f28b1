import type {Box} from './upright-boxes';

const STEP = 0.01;
const STEPS_EACH_WAY = 14;
const STEPS = 2 * STEPS_EACH_WAY + 1;
const NEIGHBOURS = 7;
/** How far apart, in line heights, two pieces of one row may lie and still speak for a slope. */
const SLACK = 0.45;
const COST_OF_BENDING = 0.3;

const slopeAt = (step: number) => (step - STEPS_EACH_WAY) * STEP;

/** Adds a vote that is strongest at that slope and fades to nothing within its reach. */
function vote(
  votes: Float64Array,
  slope: number,
  reach: number,
  weight: number,
) {
  const centre = slope / STEP + STEPS_EACH_WAY;
  const radius = reach / STEP;
  const last = Math.min(centre + radius, STEPS - 1);
  for (
    let step = Math.max(Math.ceil(centre - radius), 0);
    step <= last;
    step++
  ) {
    votes[step] =
      (votes[step] ?? 0) + weight * (1 - Math.abs(step - centre) / radius);
  }
}

/** A box speaks for the slope of its own text, and for each slope that would put a neighbour on its row. */
function votesOf(
  box: Box,
  neighbours: readonly Box[],
  lineHeight: number,
  bias: number,
) {
  const votes = new Float64Array(STEPS);
  const trust =
    box.slope === null ? 0.2 : Math.min(box.width / lineHeight / 6, 1.5);
  vote(votes, (box.slope ?? 0) + bias, 0.1, trust);
  for (const other of neighbours) {
    const run = other.x - box.x;
    if (Math.abs(run) > (box.width + other.width) / 2) {
      vote(
        votes,
        (other.y - box.y) / run,
        (SLACK * lineHeight) / Math.abs(run),
        1,
      );
    }
  }
  return votes;
}

/** Of the steps next to this one, that from which it is best reached. */
function stepBefore(totals: Float64Array, step: number): number {
  const straight = (totals[step] ?? 0) + COST_OF_BENDING;
  const lower = totals[step - 1] ?? -Infinity;
  const higher = totals[step + 1] ?? -Infinity;
  if (straight >= lower && straight >= higher) {
    return step;
  }
  return lower > higher ? step - 1 : step + 1;
}

/**
 * The slope of the printed row at each box, from the top down. Curled paper changes it gradually, so this is
 * the smooth run of slopes that wins the most votes (a Viterbi path). `bias` shifts what is expected.
 */
export function rowSlopes(
  fromTop: readonly Box[],
  lineHeight: number,
  bias: number,
): number[] {
  let totals = new Float64Array(STEPS);
  const history = fromTop.map((box, at) => {
    const before = totals;
    totals = votesOf(
      box,
      fromTop.slice(at + 1, at + 1 + NEIGHBOURS),
      lineHeight,
      bias,
    );
    for (let step = 0; step < STEPS; step++) {
      const from = stepBefore(before, step);
      totals[step] =
        (totals[step] ?? 0) +
        (before[from] ?? 0) -
        (from === step ? 0 : COST_OF_BENDING);
    }
    return totals;
  });

  let step = totals.indexOf(Math.max(...totals));
  return history
    .reverse()
    .map(reached => {
      step = stepBefore(reached, step);
      return slopeAt(step);
    })
    .reverse();
}
