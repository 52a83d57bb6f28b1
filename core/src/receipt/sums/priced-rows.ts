import type {Amount} from '../rows/amount';
import type {Row} from '../rows/row';
import type {RowKind} from '../rows/row-kind';

/** A row that has an amount, with its index among all rows. */
export interface PricedRow extends Row {
  amount: Amount;
  at: number;
  /** The real price seems to be on the next row, and this to be a unit price, a count or the end of the name. */
  isPricedBelow: boolean;
}

export const yenOf = (row: PricedRow): number => row.amount.yen;

function isPricedBelow({amount, text}: Row, next: Row | undefined): boolean {
  if (
    !next?.amount ||
    next.name !== '' ||
    next.amount.isNegative ||
    next.amount.form === 'implied'
  ) {
    return false;
  }
  const isPriceItself =
    amount?.form === 'money' || /(^|\t)\d\d+\D?$/.test(text);
  const unitYen =
    next.count?.unitYen ?? next.amount.yen / (next.count?.quantity ?? NaN);
  return !isPriceItself || unitYen === amount?.yen;
}

/** Whether that is the tax at that share of the base. Shops round up, down or to the nearest yen. */
export const isShareOf = (
  baseYen: number,
  share: number,
  yen: number,
): boolean => Math.abs(baseYen * share - yen) < 1;

/** A rate with no legible word beside it may head a base or its tax. The amount above tells which. */
function kindUnder(
  above: Row | undefined,
  {kind, percent, amount}: Row,
): RowKind {
  const isTax =
    kind === 'taxBase' &&
    percent !== null &&
    (above?.percent ?? percent) === percent &&
    [100, 100 + percent].some(
      whole =>
        above?.amount &&
        amount &&
        isShareOf(above.amount.yen, percent / whole, amount.yen),
    );
  return isTax ? 'tax' : kind;
}

export const pricedRows = (rows: readonly Row[]): PricedRow[] =>
  rows.flatMap((row, at) =>
    row.amount
      ? {
          at,
          isPricedBelow: isPricedBelow(row, rows[at + 1]),
          ...row,
          kind: kindUnder(rows[at - 1], row),
          amount: row.amount,
        }
      : [],
  );
