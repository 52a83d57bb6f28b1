import {numberOf} from '../rows/amount';
import type {Row} from '../rows/row';
import {isSummary} from '../rows/row-kind';
import {foursIn, groupOf, holdsMoney, isGrouped, type Four} from './fours';

export interface WeighedFour extends Four {
  /** Above zero, it is likelier to be a yen sign. */
  odds: number;
}

export const ODDS = {slight: 1, fair: 2, clear: 2.6, strong: 4, decisive: 8};

const isSigned = ({amount}: Row) => amount?.yenSign === 'read';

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

/** Most amounts are printed more than once, and seldom misread alike. */
function oddsByRepeats(
  {figure}: Four,
  plainYen: ReadonlySet<number | undefined>,
  figures: ReadonlySet<string>,
): number {
  if (plainYen.has(numberOf(figure)) || figures.has(`4${figure}`)) {
    return -ODDS.decisive;
  }
  return figure.length > 2 && plainYen.has(numberOf(figure.slice(1)))
    ? ODDS.strong
    : 0;
}

/** What the look of the receipt says about each leading 4, before any arithmetic. */
export function weighFours(rows: readonly Row[]): WeighedFour[] {
  const fours = foursIn(rows);
  const plain = plainAmong(rows, fours);
  const plainYen = new Set(plain.map(row => row.amount?.yen));
  const figures = new Set(fours.map(({figure}) => figure));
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
      oddsByRepeats(four, plainYen, figures),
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
