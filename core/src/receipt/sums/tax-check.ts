import {sumOf} from '../../money';
import {USUAL_RATES, yenOfKind, type Footer} from './footer';
import {isAsPrinted, mostTaxOn, type TaxSet} from './taxes';

/** Whether the printed tax is the tax of a total, or more than it could hold. Less says little: some goods bear none. */
export type TaxCheck = 'fits' | 'silent' | 'exceeds';

// Some tills round the tax of each item.
const SLACK_YEN = 2;
// With that slack, a few yen would fit any small total.
const LEAST_TELLING_YEN = 5;

export function checkTax(
  totalYen: number,
  footer: Footer,
  taxSets: readonly TaxSet[],
): TaxCheck {
  const within = [...USUAL_RATES, ...footer.rates].map(
    rate => (totalYen * rate) / (100 + rate),
  );
  const fits = (yen: number) =>
    yen >= LEAST_TELLING_YEN &&
    yen > Math.min(...within) - SLACK_YEN &&
    yen < Math.max(...within) + SLACK_YEN;
  const labelled = yenOfKind(footer, 'tax').filter(Boolean);
  const printed = [
    ...taxSets.filter(isAsPrinted).map(set => set.yen),
    sumOf(labelled, yen => yen) || NaN,
  ];
  if (printed.some(fits)) {
    return 'fits';
  }
  return labelled.length > 0 &&
    labelled.every(yen => yen > mostTaxOn(totalYen, footer))
    ? 'exceeds'
    : 'silent';
}
