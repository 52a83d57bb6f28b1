import {numberOf} from '../rows/amount';
import {multipliesTo} from '../rows/count';
import type {Row} from '../rows/row';
import {isDeduction, isSummary} from '../rows/row-kind';

/** A figure that starts with a 4, which ML Kit also makes of a yen sign. */
export interface Four {
  row: Row;
  /** The place of the 4 in the row's text. */
  at: number;
  figure: string;
}

const FOUR =
  /(?<![\d¥,.])4[1-9]\d{0,2}(?:[,.]\d{3})+(?!\d)|(?<![\d¥,.:/#単@×xX]|\d-)4(?:-?[1-9]\d{0,4}|0)(?![\d:/%]|[,.-]\d)/g;

export const isGrouped = (figure: string) => /[,.]/.test(figure);

/** A till prints the sign on all rows of one such group, or on none. */
export function groupOf({
  kind,
  amount,
}: Row): 'tax' | 'sum' | 'deduction' | 'item' {
  if (amount?.isNegative || isDeduction(kind)) {
    return 'deduction';
  }
  if (kind === 'tax' || kind === 'taxBase') {
    return 'tax';
  }
  return isSummary(kind) || kind === 'payment' ? 'sum' : 'item';
}

export const holdsMoney = ({kind}: Row) =>
  kind !== 'note' && kind !== 'heading' && kind !== 'itemCount';

/** Its count and unit price, as they were read, make an amount on its row or next to it. */
function isProvenByCount(
  {count, amount}: Row,
  neighbours: readonly Row[],
): boolean {
  const amounts =
    amount?.form === 'implied'
      ? neighbours.map(other => other.amount)
      : [amount];
  const printed = amounts.flatMap(other =>
    other && other.form !== 'implied' ? other : [],
  );
  const readings = printed.flatMap(other =>
    other === amount ? other.yen : [other.yen, ...other.otherYen],
  );
  return (
    (count?.quantity ?? 1) > 1 && readings.some(yen => multipliesTo(count, yen))
  );
}

function standsAsAmount(
  figure: string,
  row: Row,
  neighbours: readonly Row[],
): boolean {
  const {amount, count, reachesPrices} = row;
  if (figure.includes('-')) {
    return isDeduction(row.kind);
  }
  if (!amount || isProvenByCount(row, neighbours)) {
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

/** The amounts, tax bases and unit prices that start with a 4 and have no yen sign. */
export const foursIn = (rows: readonly Row[]): Four[] =>
  rows.flatMap((row, rowAt) =>
    [...row.text.matchAll(FOUR)]
      .map(({0: figure, index: at}) => ({row, at, figure}))
      .filter(({figure}) =>
        standsAsAmount(
          figure,
          row,
          rows.slice(Math.max(rowAt - 1, 0), rowAt + 2),
        ),
      ),
  );
