import {LIMITS} from '../../limits';
import {sumOf} from '../../money';
import {isSummary} from '../rows/row-kind';
import {printedSums, yenOfKind, type Footer} from './footer';
import {evidenceAgainst} from './objections';
import {paymentsOf} from './payments';
import {yenOf} from './priced-rows';
import {isLabelled, type TaxSet} from './taxes';

export interface Total {
  yen: number;
  /** How strongly the footer alone speaks for it. The items have no say here. */
  evidence: number;
}

type Witness = [weight: number, amounts: readonly number[]];

const MOST_TOTALS = 6;
const LEAST_EVIDENCE = 2;

const repeats = (amounts: readonly number[]) =>
  amounts.filter((yen, at) => amounts.indexOf(yen) < at);

/** Tax bases with their tax. A sum that isn't printed counts only if the bases leave none of the subtotal out. */
function sumsWithTax(
  set: TaxSet,
  subtotals: readonly number[],
  printed: readonly number[],
): number[] {
  const netYen = sumOf(set.taxes, tax => tax.netYen ?? NaN);
  const grossYen = sumOf(set.taxes, tax => tax.grossYen ?? NaN);
  if (!isLabelled(set)) {
    const isAsPrinted = set.taxes.every(
      ({source}) => source === 'labelled' || source === 'recognised',
    );
    return printed.filter(yen => isAsPrinted && yen === netYen + set.yen);
  }
  if (
    subtotals.length === 1 &&
    subtotals[0] === netYen &&
    grossYen !== netYen
  ) {
    return [netYen + set.yen];
  }
  return [grossYen, ...[netYen, ...subtotals].map(yen => yen + set.yen)].filter(
    yen => printed.includes(yen),
  );
}

/** Each way in which a receipt speaks for its total, with the amounts that it speaks for. */
function witnessesIn(
  footer: Footer,
  taxSets: readonly TaxSet[],
  paid: readonly number[],
): Witness[] {
  const labelled = footer.rows.filter(row => row.kind === 'total');
  const [first = 0, ...later] = labelled.map(yenOf);
  const subtotals = yenOfKind(footer, 'subtotal');
  const printed = printedSums(footer);
  const underItems = footer.rows.slice(
    footer.rows.findIndex(row => isSummary(row.kind)),
  );
  const repeated = repeats(
    underItems.filter(row => row.kind !== 'taxBase').map(yenOf),
  );
  return [
    [5, [first]],
    [3, later.filter(yen => yen !== first)],
    [1.5, later.filter(yen => yen > first)],
    [2.5, labelled.flatMap(row => row.amount.otherYen)],
    [
      1.5,
      footer.rows.flatMap(row =>
        row.kind === 'sum' ? row.amount.otherYen : [],
      ),
    ],
    [3, paid],
    [2, yenOfKind(footer, 'payment')],
    [2, yenOfKind(footer, 'sum')],
    [2, taxSets.flatMap(set => sumsWithTax(set, subtotals, printed))],
    [0.5, yenOfKind(footer, 'subtotal', 'tender', 'text')],
    [0.5, repeated],
    [
      1,
      repeats(repeated).filter(yen =>
        yenOfKind(footer, 'subtotal', 'taxBase').includes(yen),
      ),
    ],
  ];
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
  const support = new Map<number, number>();
  for (const [weight, amounts] of witnessesIn(footer, taxSets, paid)) {
    for (const yen of new Set(amounts)) {
      support.set(yen, (support.get(yen) ?? 0) + weight);
    }
  }
  const finals = [...paid, ...yenOfKind(footer, 'total', 'payment')];
  return [...support]
    .filter(
      ([yen, weight]) =>
        yen > 0 && yen <= LIMITS.entryYen && weight >= LEAST_EVIDENCE,
    )
    .map(([yen, weight]) => ({
      yen,
      evidence: weight - evidenceAgainst(yen, footer, taxSets, finals),
    }))
    .filter(({evidence}) => evidence >= LEAST_EVIDENCE)
    .sort((a, b) => b.evidence - a.evidence || b.yen - a.yen)
    .slice(0, MOST_TOTALS);
}
