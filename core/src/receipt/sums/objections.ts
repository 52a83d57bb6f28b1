import {sumOf} from '../../money';
import {isDeduction} from '../rows/row-kind';
import {
  printedSums,
  repeats,
  roundedTotals,
  taxedYenOf,
  yenOfKind,
  type Footer,
} from './footer';
import {yenOf, type PricedRow} from './priced-rows';
import {isAsPrinted, isLabelled, mostTaxOn, type TaxSet} from './taxes';

const DECISIVE = 7;
const STRONG = 4;
const FAIR = 2.5;
const SMALL_TAX_YEN = 20;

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
        amount.form === 'money' &&
        amount.otherYen.length === 0 &&
        ['subtotal', 'sum', 'text'].includes(kind),
    )
    .some(row => yenOf(row) > 2 * (yen + offYen));
}

/** A later sum is larger, or any later amount is larger by no more than tax. */
const isExceeded = (yen: number, below: readonly PricedRow[], footer: Footer) =>
  below
    .filter(row => yenOf(row) > yen && !row.amount.otherYen.includes(yen))
    .some(
      row =>
        row.kind === 'total' ||
        row.kind === 'sum' ||
        yenOf(row) <= yen + mostTaxOn(yen, footer),
    );

/** A discount under it leads to a final amount. */
const isDiscounted = (
  yen: number,
  below: readonly PricedRow[],
  finals: readonly number[],
) =>
  below.some(
    row =>
      row.kind === 'discount' &&
      yenOf(row) > 0 &&
      finals.includes(yen - yenOf(row)),
  );

/** It is one tax rate's share of a printed sum. */
const isShare = (yen: number, footer: Footer) =>
  footer.bases.some(base => base.yen === yen) &&
  footer.bases.some(base => printedSums(footer).includes(yen + base.yen));

/** Tax was charged on more than this, which is printed once, and no discount explains the difference. */
function isBelowTaxed(yen: number, footer: Footer): boolean {
  const overYen = taxedYenOf(footer) - yen;
  const mostYen = mostTaxOn(yen, footer);
  const tooMuch = yenOfKind(footer, 'tax').filter(tax => tax > mostYen);
  // One figure that is far too large is a misread, or some other row's.
  const isShown =
    overYen > 0
      ? overYen <= yen || tooMuch.length > 0
      : tooMuch.some(tax => tax < 2 * mostYen);
  return (
    isShown &&
    !repeats(printedSums(footer)).includes(yen) &&
    !yenOfKind(footer, 'discount').includes(overYen)
  );
}

/** The included tax of two rates can pass for one rate's added tax, and a small tax fits either way. */
const fitsOnTop = (set: TaxSet, yen: number, footer: Footer) =>
  sumOf(set.taxes, tax => tax.netYen ?? NaN) === yen &&
  set.taxes.length >= footer.rates.length &&
  set.yen > SMALL_TAX_YEN &&
  !/内|うち/.test(
    footer.rows.find(row => yenOf(row) === set.taxes[0]?.yen)?.label ?? '',
  );

/** It is only what was left to pay after points. */
const isRestOfBill = (yen: number, footer: Footer) =>
  yenOfKind(footer, 'points').some(Boolean) &&
  !yenOfKind(footer, 'total', 'sum', 'subtotal', 'taxBase', 'text').includes(
    yen,
  );

/** What was paid, as two later figures agree, is more by no more than tax. */
function isOutpaid(
  yen: number,
  later: readonly number[],
  footer: Footer,
): boolean {
  return (
    !later.includes(yen) &&
    repeats(later).some(
      other => other > yen && other <= yen + mostTaxOn(yen, footer),
    )
  );
}

/** How strongly the footer says that an amount was only a stage on the way to the total. */
export function evidenceAgainst(
  yen: number,
  footer: Footer,
  taxSets: readonly TaxSet[],
  paid: readonly number[],
): number {
  const rounded = roundedTotals(footer);
  if (rounded.includes(yen)) {
    return 0;
  }
  const finals = [
    ...paid,
    ...rounded,
    ...yenOfKind(footer, 'total', 'payment'),
  ];
  const at = footer.rows.findIndex(row => yenOf(row) === yen);
  const above = footer.rows.slice(0, Math.max(at, 0));
  const below = footer.rows
    .slice(at + 1)
    .filter(({kind}) => kind !== 'tender' && kind !== 'change');
  const added = taxSets.filter(
    set =>
      isLabelled(set) &&
      set.taxes.every(
        tax => tax.netYen !== null && tax.netYen !== tax.grossYen,
      ),
  );
  const onTop = taxSets.filter(
    set => isAsPrinted(set) && fitsOnTop(set, yen, footer),
  );

  const later = [...finals, ...below.map(yenOf)];
  const leadsOn = (set: TaxSet) => later.includes(yen + set.yen);
  if (onTop.some(leadsOn) || isDiscounted(yen, below, finals)) {
    return DECISIVE;
  }
  if (
    added.some(leadsOn) ||
    onTop.some(isLabelled) ||
    isOutpaid(yen, [...paid, ...below.map(yenOf)], footer) ||
    isDwarfed(yen, above, footer)
  ) {
    return STRONG;
  }
  const isTaxedLater = added.some(({taxes}) =>
    taxes.some(tax => tax.netYen === yen),
  );
  const isPassedBy =
    !finals.includes(yen) &&
    (isTaxedLater || isExceeded(yen, below, footer) || isShare(yen, footer));
  return isPassedBy || isBelowTaxed(yen, footer) || isRestOfBill(yen, footer)
    ? FAIR
    : 0;
}
