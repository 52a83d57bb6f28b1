import {distance} from 'fastest-levenshtein';
import type {LineDoubt, ReadLine} from '../reading';
import {multipliesTo} from '../rows/count';
import {looksLike} from '../text/digits';
import {namePlausibility} from './name-plausibility';
import type {Purchase} from './purchases';
import {quantityOf} from './quantities';

type Assessment = Pick<ReadLine, 'confidence' | 'doubt'>;

const DOUBTFUL_BELOW = 0.6;

/** The amounts in which one wrong digit would explain the gap. Where a lookalike digit would, only those. */
export function suspectsAmong(
  purchases: readonly Purchase[],
  gapYen: number,
): Set<number> {
  const near = purchases
    .map(({yen}) => ({yen, read: String(yen), mended: String(yen + gapYen)}))
    .filter(
      ({yen, read, mended}) =>
        yen * (yen + gapYen) > 0 && distance(read, mended) === 1,
    );
  const likely = near.filter(
    ({read, mended}) =>
      read.length !== mended.length ||
      [...read].every((digit, at) => looksLike(digit, mended.charAt(at))),
  );
  return new Set((likely.length > 0 ? likely : near).map(({yen}) => yen));
}

function amountTrust(
  {row, yen, cost, count}: Purchase,
  gapYen: number | null,
  suspects: ReadonlySet<number>,
): number {
  const isPlain = cost === 0 && row.amount.form !== 'glued';
  if (gapYen === 0 || multipliesTo(count, yen)) {
    return isPlain ? 1 : 0.7;
  }
  if (!isPlain) {
    return 0.3;
  }
  return suspects.has(yen) ? 0.5 : 0.75;
}

/** `gapYen` is what the lines fall short of the receipt's own sums by, or null if it prints none. */
export function assess(
  purchase: Purchase,
  gapYen: number | null,
  suspects: ReadonlySet<number>,
): Assessment {
  const {name, yen, count, row} = purchase;
  const trusts: [LineDoubt, number][] = [
    ['amount_unclear', amountTrust(purchase, gapYen, suspects)],
  ];
  if (yen > 0) {
    trusts.push(
      name ? ['name_unclear', namePlausibility(name)] : ['name_missing', 0.2],
    );
  }
  if (count?.unitYen && count.unitYen * quantityOf(purchase) !== yen) {
    trusts.push(['quantity_unclear', 0.55]);
  }
  if (
    gapYen !== null &&
    yen > 0 &&
    (yen === -gapYen || (yen < -gapYen && row.kind !== 'text'))
  ) {
    trusts.push(['maybe_extra', 0.15]);
  }
  const [doubt, trust] = trusts.reduce((weakest, next) =>
    next[1] < weakest[1] ? next : weakest,
  );
  return {
    confidence: Math.round(trust * 100) / 100,
    doubt: trust < DOUBTFUL_BELOW ? doubt : null,
  };
}
