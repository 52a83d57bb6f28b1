import {LIMITS} from '../../limits';
import {sumOf} from '../../money';
import {yenOfKind, type Footer, type PricedRow} from './footer';
import {mostTaxOn, type TaxSet} from './taxes';

export interface Total {
  yen: number;
  /** How strongly the footer alone speaks for it. The items have no say here. */
  evidence: number;
}

const MOST_TOTALS = 6;

const yenOf = (row: PricedRow) => row.amount.yen;

/** What was handed over, in one or several ways, less the change. */
function paidYen({rows}: Footer): number[] {
  const changeAt = rows.findIndex(row => row.kind === 'change');
  const totalAt = rows.findIndex(row => row.kind === 'total');
  const change = rows[changeAt]?.amount.yen ?? 0;
  const ways = rows
    .slice(totalAt + 1, changeAt < 0 ? undefined : changeAt)
    .filter(
      ({kind}) =>
        kind === 'tender' ||
        kind === 'payment' ||
        (totalAt >= 0 && kind === 'points'),
    );
  const amounts = [...new Set(ways.map(yenOf))];
  const together = sumOf(amounts, yen => yen) - change;
  if (together === rows[totalAt]?.amount.yen) {
    return [together];
  }
  return changeAt < 0 ? [] : amounts.map(yen => yen - change);
}

/** Amounts that a later pair of rows differs by, as tender and change do whatever their labels were read as. */
const differences = ({rows}: Footer): number[] =>
  rows.flatMap((row, at) => {
    const next = rows[at + 1];
    const isCash =
      next &&
      ['text', 'change'].includes(next.kind) &&
      ['text', 'tender', 'payment'].includes(row.kind);
    const yen = isCash ? yenOf(row) - yenOf(next) : 0;
    return rows.slice(0, at).some(earlier => yenOf(earlier) === yen) ? yen : [];
  });

/** Sums of tax bases with their printed tax, where the bases leave none of the subtotal out. */
function taxedSums(footer: Footer, taxSets: readonly TaxSet[]): number[] {
  const printed = footer.rows.map(yenOf);
  const subtotals = yenOfKind(footer, 'subtotal');
  return taxSets
    .filter(({taxes}) => taxes.every(tax => tax.isPrinted))
    .flatMap(({taxes, yen}) => {
      const netYen = sumOf(taxes, tax => tax.netYen ?? NaN);
      const grossYen = sumOf(taxes, tax => tax.grossYen ?? NaN);
      const sums = [
        grossYen,
        netYen + yen,
        ...subtotals.map(subtotal => subtotal + yen),
      ];
      return sums.filter(
        sum =>
          printed.includes(sum) ||
          (sum === netYen + yen &&
            subtotals.length === 1 &&
            subtotals[0] === netYen),
      );
    });
}

/** Whether tax seems to be added to the amount further down, or it is one rate's share of a larger sum. */
function isPartial(
  yen: number,
  footer: Footer,
  taxSets: readonly TaxSet[],
  finals: readonly number[],
): boolean {
  const isFinal = finals.includes(yen);
  const below = footer.rows.slice(
    footer.rows.findIndex(row => yenOf(row) === yen) + 1,
  );
  const taxes = taxSets.filter(set =>
    set.taxes.every(tax => tax.isPrinted && tax.netYen !== null),
  );
  if (isFinal) {
    return taxes.some(set => finals.includes(yen + set.yen));
  }
  return (
    yenOfKind(footer, 'subtotal', 'taxBase').some(sum => sum > yen) ||
    taxes.some(set =>
      set.taxes.some(tax => tax.netYen === yen && tax.grossYen !== yen),
    ) ||
    below.some(
      row =>
        row.kind !== 'tender' &&
        yenOf(row) > yen &&
        yenOf(row) <= yen + mostTaxOn(yen, footer),
    )
  );
}

/** What the total may be, likeliest first. Each is printed, or follows from printed sums, tax and payments. */
export function possibleTotals(
  footer: Footer,
  taxSets: readonly TaxSet[],
): Total[] {
  const labelled = footer.rows.filter(row => row.kind === 'total');
  const paid = paidYen(footer);
  const payments = yenOfKind(footer, 'payment');
  const unlabelled = footer.rows
    .filter(row => row.kind === 'text' && !row.amount.isNegative)
    .map(yenOf);
  const witnesses: [weight: number, amounts: number[]][] = [
    [4.5, labelled.map(yenOf)],
    [0.5, labelled.slice(0, 1).map(yenOf)],
    [2.5, labelled.flatMap(row => row.amount.otherYen)],
    [3, paid],
    [2, payments],
    [1.5, differences(footer)],
    [2, taxedSums(footer, taxSets)],
    [1, yenOfKind(footer, 'subtotal')],
    [0.5, yenOfKind(footer, 'taxBase', 'tender')],
    [0.25, unlabelled],
  ];
  const evidence = new Map<number, number>();
  for (const [weight, amounts] of witnesses) {
    for (const yen of new Set(amounts)) {
      evidence.set(yen, (evidence.get(yen) ?? 0) + weight);
    }
  }
  const finals = [...labelled.map(yenOf), ...paid, ...payments];
  return [...evidence]
    .filter(
      ([yen]) =>
        yen > 0 &&
        yen <= LIMITS.entryYen &&
        !isPartial(yen, footer, taxSets, finals),
    )
    .map(([yen, weight]) => ({yen, evidence: weight}))
    .sort((a, b) => b.evidence - a.evidence || b.yen - a.yen)
    .slice(0, MOST_TOTALS);
}
