import {LIMITS} from '../../limits';
import {sumOf} from '../../money';
import {isSummary} from '../rows/row-kind';
import {yenOfKind, type Footer} from './footer';
import type {PricedRow} from './priced-rows';
import {paymentsOf} from './payments';
import {mostTaxOn, type TaxSet} from './taxes';

export interface Total {
  yen: number;
  /** How strongly the footer alone speaks for it. The items have no say here. */
  evidence: number;
}

const MOST_TOTALS = 6;
const LEAST_EVIDENCE = 2;

const yenOf = (row: PricedRow) => row.amount.yen;

const repeats = (amounts: readonly number[]) =>
  amounts.filter((yen, at) => amounts.indexOf(yen) < at);

const isLabelled = ({taxes}: TaxSet) =>
  taxes.every(tax => tax.source === 'labelled');

/** Tax bases with their tax. A sum that isn't printed counts only if the bases leave none of the subtotal out. */
function taxedSums(footer: Footer, taxSets: readonly TaxSet[]): number[] {
  const printed = yenOfKind(
    footer,
    'subtotal',
    'sum',
    'total',
    'payment',
    'tender',
    'text',
  );
  const subtotals = yenOfKind(footer, 'subtotal');
  return taxSets.flatMap(set => {
    const {taxes, yen} = set;
    const netYen = sumOf(taxes, tax => tax.netYen ?? NaN);
    if (!isLabelled(set)) {
      return taxes.every(
        tax => tax.source === 'labelled' || tax.source === 'recognised',
      ) && printed.includes(netYen + yen)
        ? netYen + yen
        : [];
    }
    const grossYen = sumOf(taxes, tax => tax.grossYen ?? NaN);
    const isWhole =
      subtotals.length === 1 && subtotals[0] === netYen && grossYen !== netYen;
    const sums = [
      grossYen,
      netYen + yen,
      ...subtotals.map(subtotal => subtotal + yen),
    ];
    return isWhole ? [netYen + yen] : sums.filter(sum => printed.includes(sum));
  });
}

/** How strongly the rows under an amount say that it was only a stage on the way to the total. */
function evidenceAgainst(
  yen: number,
  footer: Footer,
  taxSets: readonly TaxSet[],
  finals: readonly number[],
): number {
  const at = footer.rows.findIndex(row => yenOf(row) === yen);
  const below = footer.rows.slice(at + 1);
  const offYen = sumOf(footer.rows, row =>
    row.amount.isNegative || row.kind === 'discount' || row.kind === 'points'
      ? yenOf(row)
      : 0,
  );
  const isDwarfed = footer.rows
    .slice(0, Math.max(at, 0))
    .some(
      row =>
        row.amount.form === 'money' &&
        ['subtotal', 'sum', 'text'].includes(row.kind) &&
        yenOf(row) > 2 * (yen + offYen),
    );
  const onTop = taxSets
    .filter(isLabelled)
    .filter(({taxes}) =>
      taxes.every(tax => tax.netYen !== null && tax.netYen !== tax.grossYen),
    );
  const steps = [
    ...onTop.map(set => set.yen),
    ...below.filter(row => row.kind === 'discount').map(row => -yenOf(row)),
  ];
  if (
    isDwarfed ||
    steps.some(step => step !== 0 && finals.includes(yen + step))
  ) {
    return 4;
  }
  if (finals.includes(yen)) {
    return 0;
  }
  const isTaxedLater = onTop.some(({taxes}) =>
    taxes.some(tax => tax.netYen === yen),
  );
  const isExceeded = below.some(
    row =>
      yenOf(row) > yen &&
      (row.kind === 'total' ||
        row.kind === 'sum' ||
        yenOf(row) <= yen + mostTaxOn(yen, footer)) &&
      row.kind !== 'tender',
  );
  const isShare =
    footer.bases.some(base => base.yen === yen) &&
    footer.bases.some(base =>
      yenOfKind(footer, 'subtotal', 'sum', 'total', 'text').includes(
        yen + base.yen,
      ),
    );
  return isTaxedLater || isExceeded || isShare ? 2.5 : 0;
}

/** What the total may be, likeliest first. Each is printed, or follows from printed sums, tax and payments. */
export function possibleTotals(
  whole: Footer,
  taxSets: readonly TaxSet[],
): Total[] {
  const {paid, exchanged} = paymentsOf(whole);
  const footer = {
    ...whole,
    rows: whole.rows.filter(row => !exchanged.includes(row)),
  };
  const [first = 0, ...later] = yenOfKind(footer, 'total');
  const sums = footer.rows
    .slice(footer.rows.findIndex(row => isSummary(row.kind)))
    .filter(row => row.kind !== 'taxBase')
    .map(yenOf);
  const witnesses: [weight: number, amounts: number[]][] = [
    [5, [first]],
    [3, later.filter(yen => yen !== first)],
    [1.5, later.filter(yen => yen > first)],
    [
      2.5,
      footer.rows.flatMap(row =>
        row.kind === 'total' ? row.amount.otherYen : [],
      ),
    ],
    [3, paid],
    [2, yenOfKind(footer, 'payment')],
    [2, yenOfKind(footer, 'sum')],
    [2, taxedSums(footer, taxSets)],
    [0.5, yenOfKind(footer, 'subtotal', 'tender', 'text')],
    [0.5, repeats(sums)],
    [
      1,
      repeats(repeats(sums)).filter(yen =>
        yenOfKind(footer, 'subtotal', 'taxBase').includes(yen),
      ),
    ],
  ];
  const evidence = new Map<number, number>();
  for (const [weight, amounts] of witnesses) {
    for (const yen of new Set(amounts)) {
      evidence.set(yen, (evidence.get(yen) ?? 0) + weight);
    }
  }
  const finals = [...paid, ...yenOfKind(footer, 'total', 'payment')];
  return [...evidence]
    .map(([yen, weight]) => ({
      yen,
      evidence: weight - evidenceAgainst(yen, footer, taxSets, finals),
    }))
    .filter(
      total =>
        total.yen > 0 &&
        total.yen <= LIMITS.entryYen &&
        total.evidence >= LEAST_EVIDENCE,
    )
    .sort((a, b) => b.evidence - a.evidence || b.yen - a.yen)
    .slice(0, MOST_TOTALS);
}
