import {multipliesTo} from '../rows/count';
import {parseRow, type Row} from '../rows/row';

/** A count, a price or both, with no words. */
const isFigure = ({name, kind, percent, count, amount}: Row) =>
  name === '' &&
  kind === 'text' &&
  percent === null &&
  (count ?? amount) !== null;

export const isLoneAmount = (row: Row): boolean =>
  isFigure(row) && row.amount !== null && row.amount.form !== 'implied';

/** The pieces as one row, if they are an amount with its count, or with its count and unit price. */
function asCountedAmount(pieces: readonly Row[]): Row | null {
  if (!pieces.every(piece => isFigure(piece) && !piece.text.startsWith('('))) {
    return null;
  }
  const row = parseRow({text: pieces.map(({text}) => text).join('\t')});
  const {count, amount, label} = row;
  const isCounted =
    count &&
    amount &&
    (count.unitYen === null || multipliesTo(count, amount.yen));
  const isWhole =
    amount?.yen === pieces.at(-1)?.amount?.yen && !/\d/.test(label);
  return isCounted && isWhole && isLoneAmount(row) ? row : null;
}

/** Makes one piece of an amount and the count before it, which would else be taken for a label or a price. */
export function withCountsJoined(pieces: readonly Row[]): Row[] {
  const rows: Row[] = [];
  for (const piece of pieces) {
    rows.push(piece);
    for (const size of isLoneAmount(piece) ? [3, 2] : []) {
      const joined = asCountedAmount(rows.slice(-size));
      if (joined) {
        rows.splice(-size, size, joined);
        break;
      }
    }
  }
  return rows;
}
