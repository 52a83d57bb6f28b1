import {numberOf} from './amount';
import {multipliesTo} from './count';
import {parseRow, type Row} from './row';
import {isDeduction, isSummary} from './row-kind';

/** The rows with some of their leading fours taken for yen signs. */
export interface SignReading {
  rows: readonly Row[];
  /** How strongly the look of the receipt speaks against it. */
  strain: number;
}

/** A figure that starts with a 4, which ML Kit also makes of a yen sign. */
interface Four {
  row: Row;
  /** The place of the 4 in the row's text. */
  at: number;
  figure: string;
  /** Above zero, it is likelier to be a yen sign. */
  odds: number;
}

const FOUR =
  /(?<![\d¥,.])4[1-9]\d{0,2}(?:[,.]\d{3})+(?!\d)|(?<![\d¥,.:/#単@×xX]|\d-)4(?:-?[1-9]\d{0,4}|0)(?![\d:/%]|[,.-]\d)/g;

const ODDS = {slight: 1, fair: 2, clear: 2.6, strong: 4, decisive: 8};

const isGrouped = (figure: string) => /[,.]/.test(figure);

/** A till prints the sign on all rows of one such group, or on none. */
function groupOf({kind, amount}: Row): 'tax' | 'sum' | 'deduction' | 'item' {
  if (amount?.isNegative || isDeduction(kind)) {
    return 'deduction';
  }
  if (kind === 'tax' || kind === 'taxBase') {
    return 'tax';
  }
  return isSummary(kind) || kind === 'payment' ? 'sum' : 'item';
}

const isSigned = ({amount}: Row) => amount?.yenSign === 'read';

const holdsMoney = ({kind}: Row) =>
  kind !== 'note' && kind !== 'heading' && kind !== 'itemCount';

/** Its count and unit price, as they were read, make an amount on its row or next to it. */
function isProvenByCount(row: Row, rows: readonly Row[]): boolean {
  const at = rows.indexOf(row);
  return (
    (row.count?.quantity ?? 1) > 1 &&
    (row.amount?.form === 'implied'
      ? [rows[at - 1], rows[at + 1]]
      : [row]
    ).some(
      other =>
        other?.amount &&
        [
          other.amount.yen,
          Number(String(other.amount.yen).replace(/^4/, '')),
        ].some(yen => multipliesTo(row.count, yen)),
    )
  );
}

function standsAsAmount(
  figure: string,
  row: Row,
  rows: readonly Row[],
): boolean {
  const {amount, count, reachesPrices} = row;
  if (figure.includes('-')) {
    return isDeduction(row.kind);
  }
  if (!amount || isProvenByCount(row, rows)) {
    return false;
  }
  return (
    isGrouped(figure) ||
    groupOf(row) === 'tax' ||
    (holdsMoney(row) &&
      (reachesPrices !== false || groupOf(row) === 'sum') &&
      [amount.yen, count?.unitYen].includes(numberOf(figure)))
  );
}

/** Few purchases come to ¥40,000, many prices start with ¥400, and most tills print a comma in ¥4,000. */
function oddsByShape({figure, row, at}: Four, plain: readonly Row[]): number {
  const after = row.text.charAt(at + figure.length);
  if (/^\d{4}\D/.test(figure)) {
    return ODDS.decisive;
  }
  // Taxis and ticket machines print both, as in ¥980円, and often no comma.
  if (after === '円' && figure.length <= 4) {
    return figure.length === 4 ? -ODDS.fair : -ODDS.clear;
  }
  if (figure.length < 4) {
    return row.amount?.form === 'glued' ? -ODDS.strong : -ODDS.clear;
  }
  // A closing dash goes with a yen sign: ¥3,300-.
  if (figure.length > 6 || after === '-') {
    return ODDS.clear;
  }
  const thousands = plain.find(other => (other.amount?.yen ?? 0) >= 1000);
  if (isGrouped(figure) || !thousands) {
    return ODDS.slight;
  }
  return /\d[,.]\d{3}/.test(thousands.text) ? ODDS.clear : -ODDS.fair;
}

/** Where its like have a yen sign, an amount without one has had it misread. */
function oddsByPeers({row, figure}: Four, plain: readonly Row[]): number {
  const group = groupOf(row);
  const peers = plain.filter(other => groupOf(other) === group);
  if (peers.length > 0) {
    // Some tills print it on the total alone, so its absence elsewhere doesn't settle ¥40,000.
    const against = isGrouped(figure) ? ODDS.fair : ODDS.strong;
    return 2 * peers.filter(isSigned).length >= peers.length
      ? ODDS.strong
      : -against;
  }
  if (!plain.some(isSigned)) {
    return 0;
  }
  return group === 'sum' || group === 'tax' ? ODDS.strong : ODDS.fair;
}

/** One amount in ten starts with a 4, so it is no chance if nearly all do. */
function oddsByNumbers(fours: readonly Four[], plain: readonly Row[]): number {
  const figures = new Set(fours.map(({figure}) => figure));
  const unsigned = new Set(
    plain.filter(row => !isSigned(row)).map(row => row.amount?.yen),
  );
  const long = [...figures].filter(figure => figure.length > 3).length;
  return long > 0 &&
    figures.size + long >= 4 &&
    figures.size > 2 * unsigned.size
    ? ODDS.strong
    : 0;
}

/** The rows that show beyond doubt whether their amount has a yen sign. Bare numbers under the sums are codes. */
function plainAmong(rows: readonly Row[], fours: readonly Four[]): Row[] {
  const doubtful = new Set(fours.map(({row}) => row));
  const sumsAt = rows.findIndex(row => isSummary(row.kind) && row.amount);
  return rows.filter((row, at) => {
    const isPrice =
      row.amount?.form === 'money' ||
      (row.amount?.form === 'bare' &&
        row.reachesPrices !== false &&
        row.name !== '');
    const isInPlace = groupOf(row) !== 'item' || sumsAt < 0 || at < sumsAt;
    return (
      isSigned(row) ||
      (isPrice &&
        isInPlace &&
        holdsMoney(row) &&
        !row.count &&
        !doubtful.has(row))
    );
  });
}

/** Most amounts are printed more than once, and seldom misread alike. */
function oddsByRepeats(
  {figure}: Four,
  plain: readonly Row[],
  fours: readonly Four[],
): number {
  const isPrinted = (digits: string) =>
    plain.some(row => row.amount?.yen === numberOf(digits));
  if (isPrinted(figure) || fours.some(four => four.figure === `4${figure}`)) {
    return -ODDS.decisive;
  }
  return figure.length > 2 && isPrinted(figure.slice(1)) ? ODDS.strong : 0;
}

function foursIn(rows: readonly Row[]): Four[] {
  const fours = rows.flatMap(row =>
    [...row.text.matchAll(FOUR)]
      .map(({0: figure, index: at}) => ({row, at, figure, odds: 0}))
      .filter(({figure}) => standsAsAmount(figure, row, rows)),
  );
  const plain = plainAmong(rows, fours);
  // Before a comma the sign is misread far more often, which says little about the other amounts.
  const ofAll = oddsByNumbers(fours, plain);
  const ofSmall = oddsByNumbers(
    fours.filter(({figure}) => !isGrouped(figure)),
    plain,
  );
  const weighed = fours.map(four => ({
    ...four,
    odds:
      oddsByShape(four, plain) +
      ((isGrouped(four.figure) ? ofAll : ofSmall) || oddsByPeers(four, plain)) +
      oddsByRepeats(four, plain, fours),
  }));
  // A 4 that is surely a sign shows that its like have one, as a sign that was read does.
  const signedGroups = weighed
    .filter(({odds}) => odds >= ODDS.strong)
    .map(({row}) => groupOf(row));
  return weighed.map(four =>
    signedGroups.includes(groupOf(four.row)) &&
    !plain.some(row => groupOf(row) === groupOf(four.row))
      ? {...four, odds: four.odds + ODDS.fair}
      : four,
  );
}

/** The amount as it was read stays open to the sums, in case its yen sign was merely lost. */
function withSigns(row: Row, signs: readonly Four[]): Row {
  const places = signs.filter(sign => sign.row === row).map(({at}) => at);
  if (places.length === 0) {
    return row;
  }
  const text = row.text.replace(/4/g, (four, at: number) =>
    places.includes(at) ? '¥' : four,
  );
  const signed = parseRow({...row, text});
  const {amount} = signed;
  return amount && row.amount && amount.yen !== row.amount.yen
    ? {
        ...signed,
        amount: {
          ...amount,
          yenSign: 'guessed',
          otherYen: [...amount.otherYen, row.amount.yen],
        },
      }
    : signed;
}

const isLikely = ({odds}: Four) => odds > 0;
const isPossible = ({odds}: Four) => odds > -ODDS.strong;

// Misreads come in habits, so fours are taken for signs by the kind rather than one by one.
const HABITS: ((four: Four) => boolean)[] = [
  isLikely,
  () => false,
  four => isLikely(four) && !isGrouped(four.figure),
  four => isPossible(four) && four.figure.length > 3,
  isPossible,
];

/** Which leading fours may be yen signs, likeliest first. The receipt's arithmetic chooses between the readings. */
export function signReadingsOf(rows: readonly Row[]): SignReading[] {
  const fours = foursIn(rows);
  const distinct = new Map(
    HABITS.map(isSign => [fours.map(isSign).join(), isSign]),
  );
  return [...distinct.values()].map(isSign => {
    const signs = fours.filter(isSign);
    const strained = fours.filter(four => isSign(four) !== isLikely(four));
    return {
      rows: rows.map(row => withSigns(row, signs)),
      strain: Math.max(0, ...strained.map(({odds}) => Math.abs(odds))),
    };
  });
}
