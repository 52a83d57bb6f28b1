import type {Amount} from '../rows/amount';
import type {Row} from '../rows/row';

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

export const pricedRows = (rows: readonly Row[]): PricedRow[] =>
  rows.flatMap((row, at) =>
    row.amount
      ? {
          at,
          isPricedBelow: isPricedBelow(row, rows[at + 1]),
          ...row,
          amount: row.amount,
        }
      : [],
  );
