import type {PointOutcome} from '../api/points';

const MOST_TELLING_FIRST: PointOutcome['result'][] = [
  'earned',
  'no_card',
  'before_first_day',
  'already_earned',
  'duplicate',
];

/** What several receipts came to together, in whatever order the server took them. Null for none. */
export function combineOutcomes(
  outcomes: readonly PointOutcome[],
): PointOutcome | null {
  const [furthest] = [...outcomes].sort(
    (a, b) => b.registrationDays - a.registrationDays,
  );
  const result = MOST_TELLING_FIRST.find(wanted =>
    outcomes.some(outcome => outcome.result === wanted),
  );
  return furthest && result
    ? {...furthest, result, awards: outcomes.flatMap(({awards}) => awards)}
    : null;
}
