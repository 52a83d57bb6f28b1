import {distance} from 'fastest-levenshtein';
import type {LineDoubt, ReadLine} from '../reading';
import {multipliesTo} from '../rows/count';
import {looksLike} from '../text/digits';
import {namePlausibility} from './name-plausibility';
import type {Purchase} from './purchases';
import {quantityOf} from './quantities';

type Assessment = Pick<ReadLine, 'confidence' | 'doubt'>;

const DOUBTFUL_BELOW = 0.6;

/** The print ran into the name, lost its first digits, or had to be reread. */
const isDamaged = ({cost, row}: Purchase) =>
  cost > 0 || row.amount.form === 'glued' || row.amount.form === 'cut';

/** How likely a recogniser is to have read this amount where the other was printed. 0 if it takes more than one slip. */
function slipOdds({yen, row}: Purchase, printedYen: number): number {
  const [read, printed] = [String(Math.abs(yen)), String(Math.abs(printedYen))];
  if (yen * printedYen <= 0) {
    return 0;
  }
  // First digits are lost together with the yen sign, seldom from behind it.
  if (printed.endsWith(read) || read.endsWith(printed)) {
    return row.amount.yenSign === 'read'
      ? Number(distance(read, printed) === 1)
      : 3;
  }
  if (distance(read, printed) !== 1) {
    return 0;
  }
  const isLookalike = [...read].every((digit, at) =>
    looksLike(digit, printed.charAt(at)),
  );
  return read.length !== printed.length || isLookalike ? 3 : 2;
}

/** The rows whose amounts are likeliest to be behind the gap. While one is visibly damaged, no clean one is blamed. */
export function suspectsAmong(
  purchases: readonly Purchase[],
  gapYen: number,
): Set<number> {
  const unproven = purchases.filter(
    ({count, yen}) => gapYen !== 0 && !multipliesTo(count, yen),
  );
  if (unproven.some(isDamaged)) {
    return new Set();
  }
  const areSigned =
    2 * purchases.filter(({row}) => row.amount.yenSign).length >
    purchases.length;
  const odds = unproven.map(purchase => {
    const lacksSign =
      areSigned && purchase.yen > 0 && purchase.row.amount.yenSign !== 'read';
    const slip = slipOdds(purchase, purchase.yen + gapYen);
    return lacksSign ? 2 * slip + 1 : slip;
  });
  const best = Math.max(1, ...odds);
  return new Set(
    unproven.filter((_, at) => odds[at] === best).map(({row}) => row.at),
  );
}

function amountTrust(
  purchase: Purchase,
  gapYen: number | null,
  suspects: ReadonlySet<number>,
): number {
  const {row, yen, count} = purchase;
  const isPlain = !isDamaged(purchase);
  if (gapYen === 0 || multipliesTo(count, yen)) {
    return isPlain ? 1 : 0.7;
  }
  if (!isPlain) {
    return 0.3;
  }
  return suspects.has(row.at) ? 0.5 : 0.75;
}

/** `gapYen` is what the lines fall short of the receipt's own sums by, or null if it prints none. */
export function assess(
  purchase: Purchase,
  gapYen: number | null,
  suspects: ReadonlySet<number>,
): Assessment {
  const {name, yen, count, row} = purchase;
  const ofAmount = amountTrust(purchase, gapYen, suspects);
  const trusts: [LineDoubt, number][] = [['amount_unclear', ofAmount]];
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
  // A wrong amount matters more than a wrong name.
  const weighed = trusts.filter(
    ([reason]) => ofAmount >= DOUBTFUL_BELOW || !reason.startsWith('name_'),
  );
  const [doubt, trust] = weighed.reduce((weakest, next) =>
    next[1] < weakest[1] ? next : weakest,
  );
  return {
    confidence: Math.round(trust * 100) / 100,
    doubt: trust < DOUBTFUL_BELOW ? doubt : null,
  };
}
