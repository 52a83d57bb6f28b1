import {sumOf} from '../../money';
import type {RowKind} from '../rows/row-kind';
import {yenOfKind, type Footer} from './footer';
import {yenOf, type PricedRow} from './priced-rows';

export interface Payments {
  /** What the purchase cost, going by what was handed over less the change. */
  paid: number[];
  /** Cash handed over and the change from it, neither of which is ever the total. */
  exchanged: PricedRow[];
}

const WAYS_TO_PAY: RowKind[] = ['tender', 'payment'];

/** One label of the two is enough, or none if they differ by an amount printed above. */
function isChangeFrom(
  tender: PricedRow,
  change: PricedRow,
  above: readonly number[],
): boolean {
  const dueYen = tender.amount.yen - change.amount.yen;
  if (dueYen <= 0 || ![...WAYS_TO_PAY, 'text', 'sum'].includes(tender.kind)) {
    return false;
  }
  const isUnlabelled =
    change.kind === 'text' &&
    !change.isAside &&
    !change.amount.isNegative &&
    change.percent === null;
  const isCash =
    WAYS_TO_PAY.includes(tender.kind) ||
    tender.amount.yen % 5 === 0 ||
    change.amount.yen === 0;
  return (
    change.kind === 'change' ||
    (isUnlabelled && isCash && above.includes(dueYen))
  );
}

/** A bill split between cash, cards, vouchers and points counts where the parts make up a printed sum. */
function splitBillYen(footer: Footer, changeYen: number): number[] {
  const parts = new Set(yenOfKind(footer, ...WAYS_TO_PAY, 'points'));
  const yen = sumOf([...parts], part => part) - changeYen;
  const sums = [
    ...yenOfKind(footer, 'total', 'sum'),
    ...(parts.size > 1 ? yenOfKind(footer, 'text') : []),
  ];
  return sums.includes(yen) ? [yen] : [];
}

export function paymentsOf(footer: Footer): Payments {
  // Tax is often recapped between the tender and the change.
  const rows = footer.rows.filter(
    ({kind}) => kind !== 'tax' && kind !== 'taxBase',
  );
  const places = rows.flatMap((row, at) => {
    const tender = rows[at - 1];
    const above = [
      ...footer.bases.map(base => base.yen),
      ...rows.slice(0, at - 1).map(yenOf),
    ];
    return tender && isChangeFrom(tender, row, above) ? at : [];
  });
  // An item and its free option also look like tender and change.
  const changeAt =
    places.find(at => rows[at]?.kind === 'change') ?? places[0] ?? -1;
  const [tender, change] = [rows[changeAt - 1], rows[changeAt]];
  const split = splitBillYen(footer, change?.amount.yen ?? 0);
  if (!tender || !change) {
    return {paid: split, exchanged: []};
  }
  const dueYen = tender.amount.yen - change.amount.yen;
  const isPrinted = yenOfKind(footer, 'total', 'sum').includes(dueYen);
  const isCredible =
    WAYS_TO_PAY.includes(tender.kind) ||
    tender.amount.yen % 100 === 0 ||
    footer.rows.some(row => row.amount.yen === dueYen);
  return {
    paid: isCredible && (isPrinted || split.length === 0) ? [dueYen] : split,
    exchanged:
      isCredible && change.amount.yen > 0 ? [tender, change] : [change],
  };
}
