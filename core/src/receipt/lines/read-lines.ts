import {LIMITS} from '../../limits';
import {sumOf} from '../../money';
import {withoutColumnMarks} from '../names/column-marks';
import {BARE_ITEM, type ReadLine} from '../reading';
import {yenOfKind} from '../sums/footer';
import type {Settlement} from '../sums/settle';
import type {Tax} from '../sums/taxes';
import {assess, suspectsAmong} from './confidence';
import {purchasesOf, type Purchase} from './purchases';
import {quantityOf, withColumnCounts} from './quantities';
import {taxRatesOf} from './tax-rates';

const taxLine = ({yen, rate}: Tax, isBalanced: boolean): ReadLine => ({
  ...BARE_ITEM,
  role: 'tax',
  name: rate === null ? '消費税' : `消費税 ${rate}%`,
  amountYen: yen,
  taxRate: rate,
  confidence: isBalanced ? 1 : 0.75,
});

/** The member is asked for the price. It is not worked out from the gap, which may have other causes too. */
const unpricedLine = (name: string): ReadLine => ({
  ...BARE_ITEM,
  name,
  doubt: 'amount_unclear',
});

/** What the purchases fall short by. A subtotal that they meet clears them, even if tax or total was misread. */
function gapOf({
  taken,
  addedTaxes,
  totalYen,
  footer,
}: Settlement): number | null {
  const yen = sumOf(taken, entry => entry.yen);
  if (yenOfKind(footer, 'subtotal').includes(yen)) {
    return 0;
  }
  return totalYen === null
    ? null
    : totalYen - yen - sumOf(addedTaxes, tax => tax.yen);
}

/** Items by the index of their row, with counts and tax rates, which depend on all of them together. */
function itemsByRow(purchases: readonly Purchase[], settlement: Settlement) {
  const offYen = new Map<number, number>();
  for (const {parent, yen} of purchases) {
    if (parent) {
      offYen.set(parent.row.at, (offYen.get(parent.row.at) ?? 0) + yen);
    }
  }
  const items = withoutColumnMarks(
    withColumnCounts(
      purchases.filter(({yen}) => yen > 0),
      settlement.footer.itemCount,
    ),
    settlement.rows.map(({text}) => text),
  );
  const rates = taxRatesOf(
    items.map(({name, isMarked, yen, row}) => ({
      name,
      isMarked,
      netYen: yen + (offYen.get(row.at) ?? 0),
    })),
    settlement,
  );
  return new Map(
    items.map((item, at) => [item.row.at, {item, taxRate: rates[at] ?? null}]),
  );
}

/** The receipt's items, discounts and added tax, in printed order. */
export function readLines(settlement: Settlement): ReadLine[] {
  const purchases = purchasesOf(settlement);
  const items = itemsByRow(purchases, settlement);
  const gapYen = gapOf(settlement);
  const suspects = suspectsAmong(purchases, gapYen ?? 0);
  const lines: ReadLine[] = [];
  const lineOf = new Map<Purchase | null, number>();
  for (const purchase of purchases) {
    if (gapYen !== null && gapYen > 0 && lines.length > 0) {
      lines.push(...purchase.unpricedNames.map(unpricedLine));
    }
    const {item = purchase, taxRate = null} = items.get(purchase.row.at) ?? {};
    lineOf.set(purchase, lines.length);
    lines.push({
      role: item.yen > 0 ? 'item' : 'discount',
      name: item.name,
      quantity: quantityOf(item),
      amountYen: item.yen,
      taxRate,
      hasReducedRate:
        item.isMarked ||
        (taxRate !== null &&
          settlement.footer.rates.some(rate => rate > taxRate)),
      barcode: item.barcode,
      frame: item.frame,
      parent: lineOf.get(item.parent) ?? null,
      ...assess(item, gapYen, suspects),
    });
  }
  const taxes = settlement.addedTaxes.map(tax =>
    taxLine(tax, settlement.isBalanced),
  );
  return [...lines.slice(0, LIMITS.linesPerEntry - taxes.length), ...taxes];
}
