import {NUMBER, numberOf, type Amount} from '../rows/amount';
import type {Row} from '../rows/row';
import {isSummary, type RowKind} from '../rows/row-kind';

/** A row that has an amount, with its index among all rows. */
export interface PricedRow extends Row {
  amount: Amount;
  at: number;
}

/** The figures under the items, by which a reading is checked. */
export interface Footer {
  /** The rows of sums and payments, and the unlabelled rows among them. */
  rows: PricedRow[];
  /** The tax rates that the receipt prints, lowest first. */
  rates: number[];
  /** What each rate applies to. Some shops print it with the tax, and some without. */
  bases: {rate: number | null; yen: number}[];
  itemCount: number | null;
}

const MOST_ROWS = 30;
const GARBLED_RUN = 3;
const BASE_BESIDE_TAX = new RegExp(
  String.raw`(${NUMBER})円?[^\d%.]*税[^\d%]*$`,
);

export const pricedRows = (rows: readonly Row[]): PricedRow[] =>
  rows.flatMap((row, at) =>
    row.amount ? {...row, amount: row.amount, at} : [],
  );

export const yenOfKind = (footer: Footer, ...kinds: RowKind[]): number[] =>
  footer.rows
    .filter(row => kinds.includes(row.kind))
    .map(row => row.amount.yen);

function footerRows(priced: readonly PricedRow[]): PricedRow[] {
  const figures = priced.filter(
    ({kind, amount}) =>
      amount.form === 'money' ||
      isSummary(kind) ||
      (amount.form === 'bare' &&
        !['note', 'heading', 'itemCount'].includes(kind)),
  );
  const isNearSums = (at: number) =>
    at >= figures.length - GARBLED_RUN ||
    figures
      .slice(Math.max(at - GARBLED_RUN, 0), at + GARBLED_RUN)
      .some(row => isSummary(row.kind));
  return figures
    .filter((row, at) => row.kind === 'payment' || isNearSums(at))
    .slice(-MOST_ROWS);
}

function baseOf({
  kind,
  label,
  amount,
  percent: rate,
}: PricedRow): Footer['bases'] {
  if (kind === 'taxBase') {
    return [{rate, yen: amount.yen}];
  }
  const [, digits] = (kind === 'tax' && BASE_BESIDE_TAX.exec(label)) || [];
  return digits ? [{rate, yen: numberOf(digits)}] : [];
}

function itemCountOf(rows: readonly Row[]): number | null {
  const counts = rows.map(({kind, text, count}) => {
    if (kind === 'itemCount') {
      return Number(/(\d+)\D*$/.exec(text)?.[1]);
    }
    return kind === 'subtotal' || kind === 'total' ? count?.quantity : null;
  });
  return counts.find(Boolean) ?? null;
}

export function footerOf(
  rows: readonly Row[],
  priced: readonly PricedRow[],
): Footer {
  const figures = footerRows(priced);
  const rates = rows.flatMap(({percent, kind, text}) =>
    percent && (kind === 'tax' || kind === 'taxBase' || text.includes('税率'))
      ? percent
      : [],
  );
  return {
    rows: figures,
    rates: [...new Set(rates)].slice(0, 4).sort((a, b) => a - b),
    bases: figures.flatMap(baseOf).filter(base => base.yen > 0),
    itemCount: itemCountOf(rows),
  };
}
