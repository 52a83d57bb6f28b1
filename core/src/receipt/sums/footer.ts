import {sumOf} from '../../money';
import {NUMBER, numberOf} from '../rows/amount';
import type {Row} from '../rows/row';
import {isSummary, type RowKind} from '../rows/row-kind';
import {isShareOf, yenOf, type PricedRow} from './priced-rows';

/** The figures under the items, by which a reading is checked. */
export interface Footer {
  /** The rows of sums and payments, and the unlabelled rows among them. */
  rows: PricedRow[];
  /** The tax rates that the receipt prints, lowest first. */
  rates: number[];
  /** What each rate applies to. Some shops print it with the tax, and some without. */
  bases: {rate: number | null; yen: number}[];
  itemCount: number | null;
  /** The last three digits of a total whose thousands were lost. */
  totalEndings: number[];
}

// These only help to recognise a tax or a rate that is hard to read. No line is given a rate that isn't printed.
export const USUAL_RATES = [8, 10];

const HIGHEST_CREDIBLE_RATE = 15;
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

/** What is left of the last total after the rounding printed under it, unless that only recaps what led to it. */
export function roundedTotals(footer: Footer): number[] {
  const {rows} = footer;
  const total = rows.filter(row => row.kind === 'total').at(-1);
  const rounding = rows.find(
    row => row.kind === 'discount' && /端数|切り?捨/.test(row.label),
  );
  return total &&
    rounding &&
    rounding.at > total.at &&
    !rounding.isAside &&
    !printedSums(footer).includes(yenOf(total) + yenOf(rounding))
    ? [yenOf(total) - yenOf(rounding)].filter(yen => yen % 5 === 0)
    : [];
}

function footerRows(priced: readonly PricedRow[]): PricedRow[] {
  const figures = priced.filter(
    ({kind, amount}) =>
      amount.form === 'money' ||
      (isSummary(kind) && amount.form !== 'cut') ||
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

/** A speck makes 28% of 8%, so an unusual rate is checked against the printed tax. */
function ratesIn(
  rows: readonly Row[],
  figures: readonly PricedRow[],
  bases: Footer['bases'],
): number[] {
  const printed = rows.flatMap(({percent, kind, text}) =>
    percent && (kind === 'tax' || kind === 'taxBase' || text.includes('税率'))
      ? percent
      : [],
  );
  const taxed = [
    ...bases.map(base => base.yen),
    ...figures
      .filter(({kind}) => kind === 'subtotal' || kind === 'total')
      .map(yenOf),
  ];
  const isBelieved = (rate: number) => {
    const taxes = figures.filter(
      ({kind, percent}) => kind === 'tax' && (percent ?? rate) === rate,
    );
    const isChargedAt = (charged: number) =>
      taxes.some(tax =>
        taxed.some(yen =>
          [100, 100 + charged].some(whole =>
            isShareOf(yen, charged / whole, yenOf(tax)),
          ),
        ),
      );
    return (
      USUAL_RATES.includes(rate) ||
      isChargedAt(rate) ||
      (rate <= HIGHEST_CREDIBLE_RATE && !USUAL_RATES.some(isChargedAt))
    );
  };
  return [...new Set(printed)]
    .filter(isBelieved)
    .slice(0, 4)
    .sort((a, b) => a - b);
}

export function footerOf(
  rows: readonly Row[],
  priced: readonly PricedRow[],
): Footer {
  const figures = footerRows(priced);
  const bases = figures.flatMap(baseOf).filter(base => base.yen > 0);
  const rates = ratesIn(rows, figures, bases);
  const believed = (rate: number | null) =>
    rates.find(known => known === rate) ?? null;
  return {
    rows: figures,
    rates,
    bases: bases.map(({rate, yen}) => ({rate: believed(rate), yen})),
    itemCount: itemCountOf(rows),
    totalEndings: priced
      .filter(row => row.kind === 'total' && row.amount.form === 'cut')
      .map(row => yenOf(row) % 1000),
  };
}
