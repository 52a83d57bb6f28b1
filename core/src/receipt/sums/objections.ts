import {sumOf} from '../../money';
import {isDeduction} from '../rows/row-kind';
import {printedSums, type Footer} from './footer';
import {yenOf, type PricedRow} from './priced-rows';
import {isLabelled, mostTaxOn, type TaxSet} from './taxes';

const STRONG = 4;
const FAIR = 2.5;

/** An item or a sum above it is far larger than any discounts explain. */
function isDwarfed(
  yen: number,
  above: readonly PricedRow[],
  footer: Footer,
): boolean {
  const offYen = sumOf(
    footer.rows.filter(row => row.amount.isNegative || isDeduction(row.kind)),
    yenOf,
  );
  return above
    .filter(
      ({kind, amount}) =>
        amount.form === 'money' && ['subtotal', 'sum', 'text'].includes(kind),
    )
    .some(row => yenOf(row) > 2 * (yen + offYen));
}

/** A later sum is larger, or any later amount is larger by no more than tax. */
const isExceeded = (yen: number, below: readonly PricedRow[], footer: Footer) =>
  below
    .filter(row => yenOf(row) > yen && row.kind !== 'tender')
    .some(
      row =>
        row.kind === 'total' ||
        row.kind === 'sum' ||
        yenOf(row) <= yen + mostTaxOn(yen, footer),
    );

/** It is one tax rate's share of a printed sum. */
const isShare = (yen: number, footer: Footer) =>
  footer.bases.some(base => base.yen === yen) &&
  footer.bases.some(base => printedSums(footer).includes(yen + base.yen));

/**
 * How strongly the footer says that an amount was only a stage on the way to the total.
 * `finals` are the amounts that it calls a total or shows to have been paid.
 */
export function evidenceAgainst(
  yen: number,
  footer: Footer,
  taxSets: readonly TaxSet[],
  finals: readonly number[],
): number {
  const at = footer.rows.findIndex(row => yenOf(row) === yen);
  const above = footer.rows.slice(0, Math.max(at, 0));
  const below = footer.rows.slice(at + 1);
  const added = taxSets.filter(
    set =>
      isLabelled(set) &&
      set.taxes.every(
        tax => tax.netYen !== null && tax.netYen !== tax.grossYen,
      ),
  );

  const later = [
    ...finals,
    ...below.filter(row => row.kind !== 'tender').map(yenOf),
  ];
  const leadsToFinal =
    added.some(tax => later.includes(yen + tax.yen)) ||
    below.some(
      row =>
        row.kind === 'discount' &&
        yenOf(row) > 0 &&
        finals.includes(yen - yenOf(row)),
    );
  if (leadsToFinal || isDwarfed(yen, above, footer)) {
    return STRONG;
  }
  const isTaxedLater = added.some(({taxes}) =>
    taxes.some(tax => tax.netYen === yen),
  );
  return !finals.includes(yen) &&
    (isTaxedLater || isExceeded(yen, below, footer) || isShare(yen, footer))
    ? FAIR
    : 0;
}
