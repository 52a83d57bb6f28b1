import {LIMITS} from '../../limits';
import {sumOf} from '../../money';
import {isSummary} from '../rows/row-kind';
import {
  printedSums,
  repeats,
  roundedTotals,
  taxedYenOf,
  yenOfKind,
  type Footer,
} from './footer';
import {evidenceAgainst} from './objections';
import {paymentsOf} from './payments';
import {yenOf} from './priced-rows';
import {isAsPrinted, isLabelled, type TaxSet} from './taxes';

export interface Total {
  yen: number;
  /** How strongly the footer alone speaks for it. The items have no say here. */
  evidence: number;
  /** Something in the footer says that it was only a stage on the way. */
  isContradicted: boolean;
}

/** The evidence that the word 合計 gives by itself. */
export const LABELLED = 5;
/** The evidence of that word and a second witness. */
export const CONFIRMED = LABELLED + 1.5;
/** The evidence of one payment or one bare 計. Less makes no total. */
export const MENTIONED = 2;

type Witness = [weight: number, amounts: readonly number[]];

const MOST_TOTALS = 6;

const endsAsTotal = (yen: number, {totalEndings}: Footer) =>
  yen > 999 && totalEndings.includes(yen % 1000);

/** Tax bases with their tax. A sum that isn't printed counts only if its tax is labelled and leaves nothing out. */
function sumsWithTax(
  set: TaxSet,
  footer: Footer,
  subtotals: readonly number[],
  printed: readonly number[],
): number[] {
  const {taxes} = set;
  const netYen = sumOf(taxes, tax => tax.netYen ?? NaN);
  const grossYen = sumOf(taxes, tax => tax.grossYen ?? NaN);
  const taxedYen = taxedYenOf(footer);
  const ifPrinted = (...sums: number[]) =>
    sums.filter(yen => printed.includes(yen) || endsAsTotal(yen, footer));
  if (!isLabelled(set)) {
    return isAsPrinted(set)
      ? ifPrinted(netYen + set.yen, grossYen === taxedYen ? grossYen : NaN)
      : [];
  }
  const leavesNothingOut = (yen: number) =>
    subtotals.every(subtotal => subtotal === yen) &&
    (subtotals.length > 0 || taxedYen === yen);
  if (leavesNothingOut(netYen) && grossYen !== netYen) {
    return [netYen + set.yen];
  }
  return taxedYen === grossYen && leavesNothingOut(grossYen)
    ? [grossYen]
    : ifPrinted(grossYen, ...[netYen, ...subtotals].map(yen => yen + set.yen));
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
    [LABELLED, [first]],
    [3, later.filter(yen => yen !== first)],
    [1.5, later.filter(yen => yen > first)],
    [2.5, labelled.flatMap(row => row.amount.otherYen)],
    [
      1.5,
      footer.rows.flatMap(row =>
        row.kind === 'sum' || row.kind === 'payment' ? row.amount.otherYen : [],
      ),
    ],
    [LABELLED, roundedTotals(footer)],
    [3, paid],
    // A few bare digits after a card's name count its instalments.
    [
      2,
      footer.rows
        .filter(
          ({kind, amount}) =>
            kind === 'payment' && (amount.form === 'money' || amount.yen > 99),
        )
        .map(yenOf),
    ],
    [2, yenOfKind(footer, 'sum')],
    [2, taxSets.flatMap(set => sumsWithTax(set, footer, subtotals, printed))],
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
  return [...support]
    .map(
      ([yen, weight]) =>
        [yen, endsAsTotal(yen, footer) ? weight + LABELLED : weight] as const,
    )
    .filter(
      ([yen, weight]) =>
        yen > 0 && yen <= LIMITS.entryYen && weight >= MENTIONED,
    )
    .map(([yen, weight]) => {
      const against = evidenceAgainst(yen, footer, taxSets, paid);
      return {yen, evidence: weight - against, isContradicted: against > 0};
    })
    .filter(({evidence}) => evidence >= MENTIONED)
    .sort((a, b) => b.evidence - a.evidence || b.yen - a.yen)
    .slice(0, MOST_TOTALS);
}
