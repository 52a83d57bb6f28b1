import {sumOf} from '../../money';
import {NUMBER, numberOf} from '../rows/amount';
import type {Row} from '../rows/row';
import {isSummary, type RowKind} from '../rows/row-kind';
import {yenOf, type PricedRow} from './priced-rows';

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
const BASE_BESIDE_TAX = new RegExp(String.raw`[\s¥](${NUMBER})[^\d%.点個]*$`);

export const yenOfKind = (footer: Footer, ...kinds: RowKind[]): number[] =>
  footer.rows.filter(row => kinds.includes(row.kind)).map(yenOf);

/** Every amount that may be a sum of the items, with or without their tax. */
export const printedSums = (footer: Footer): number[] =>
  yenOfKind(footer, 'subtotal', 'sum', 'total', 'payment', 'tender', 'text');

/** Every printing of an amount but its first. */
export const repeats = (amounts: readonly number[]): number[] =>
  amounts.filter((yen, at) => amounts.indexOf(yen) < at);

/** The bases of all the rates together. */
export const taxedYenOf = ({rates, bases}: Footer): number =>
  sumOf(rates, rate => bases.find(base => base.rate === rate)?.yen ?? 0);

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
      .some(row => isSummary(row.kind) || row.kind === 'payment');
  return figures.filter((_, at) => isNearSums(at)).slice(-MOST_ROWS);
}

function baseOf({
  kind,
  label,
  amount,
  percent: rate,
}: PricedRow): Footer['bases'] {
  const isAboutTax = kind === 'tax' || kind === 'taxBase' || rate !== null;
  const besideYen = numberOf(BASE_BESIDE_TAX.exec(label)?.[1] ?? '');
  if (isAboutTax && besideYen > amount.yen) {
    return [{rate, yen: besideYen}];
  }
  return kind === 'taxBase' && !amount.isNegative
    ? [{rate, yen: amount.yen}]
    : [];
}

function itemCountOf(rows: readonly Row[]): number | null {
  const counts = rows.map(({kind, text, count}) => {
    if (kind === 'itemCount') {
      return Number(/(\d+)\D*$/.exec(text)?.[1]);
    }
    return isSummary(kind) ? count?.quantity : null;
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
