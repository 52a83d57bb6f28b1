import {parseRow, type Row} from '../rows/row';
import {groupOf, isGrouped} from './fours';
import {ODDS, weighFours, type WeighedFour} from './odds';

/** The rows with some of their leading fours taken for yen signs. */
export interface SignReading {
  rows: readonly Row[];
  /** How strongly the look of the receipt speaks against it. */
  strain: number;
}

/**
 * A price or a tax as it was read stays open to the sums, in case its yen sign was merely lost. A total keeps its 4
 * only in a reading of its own, which is weighed against this one.
 */
function withSigns(row: Row, places: readonly number[] = []): Row {
  if (places.length === 0) {
    return row;
  }
  const text = row.text.replace(/4/g, (four, at: number) =>
    places.includes(at) ? '¥' : four,
  );
  const signed = parseRow({...row, text});
  const {amount} = signed;
  if (!amount || !row.amount || amount.yen === row.amount.yen) {
    return signed;
  }
  const asRead = groupOf(signed) === 'sum' ? [] : [row.amount.yen];
  return {
    ...signed,
    amount: {
      ...amount,
      yenSign: 'guessed',
      otherYen: [...amount.otherYen, ...asRead],
    },
  };
}

const isLikely = ({odds}: WeighedFour) => odds > 0;
const isPossible = ({odds}: WeighedFour) => odds > -ODDS.strong;

// Misreads come in habits, so fours are taken for signs by the kind rather than one by one.
const HABITS: ((four: WeighedFour) => boolean)[] = [
  isLikely,
  () => false,
  four => isLikely(four) && !isGrouped(four.figure),
  four => isPossible(four) && four.figure.length > 3,
  isPossible,
];

/** Which leading fours may be yen signs, likeliest first. The receipt's arithmetic chooses between the readings. */
export function signReadingsOf(rows: readonly Row[]): SignReading[] {
  const fours = weighFours(rows);
  const distinct = new Map(
    HABITS.map(isSign => [fours.map(isSign).join(), isSign]),
  );
  return [...distinct.values()].map(isSign => {
    const places = new Map<Row, number[]>();
    for (const {row, at} of fours.filter(isSign)) {
      places.set(row, [...(places.get(row) ?? []), at]);
    }
    const strained = fours.filter(four => isSign(four) !== isLikely(four));
    return {
      rows: rows.map(row => withSigns(row, places.get(row))),
      strain: Math.max(0, ...strained.map(({odds}) => Math.abs(odds))),
    };
  });
}
