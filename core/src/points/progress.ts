import type {PointOutcome, PointRules} from '../api/points';

type Progress = Pick<
  PointOutcome,
  'registrationDays' | 'nextBonusDays' | 'nextBonusPoints'
>;

/** A tier that the card was paid under another account is not promised again. */
export function progressOf(
  rules: PointRules,
  registrationDays: number,
  paidTiers: readonly number[],
): Progress {
  const [next] = rules.tiers
    .filter(({days}) => days > registrationDays && !paidTiers.includes(days))
    .sort((a, b) => a.days - b.days);
  return {
    registrationDays,
    nextBonusDays: next?.days ?? null,
    nextBonusPoints: next?.points ?? null,
  };
}
