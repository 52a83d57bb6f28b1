import {lineYen, type Line} from '../api/lines';
import {spreadYen} from '../money';

type Priced = Pick<
  Line,
  'id' | 'role' | 'quantity' | 'unitPriceYen' | 'taxRate' | 'parentLineId'
>;

interface Slot {
  line: Priced;
  yen: number;
}

function bearersOf(line: Priced, items: Slot[]): Slot[] {
  const own = items.filter(item =>
    line.parentLineId
      ? item.line.id === line.parentLineId
      : item.line.taxRate === line.taxRate,
  );
  if (own.length > 0 && (line.parentLineId || line.taxRate !== null)) {
    return own;
  }
  // A rate that no item is marked with belongs to the unmarked ones.
  const unmarked =
    line.taxRate === null
      ? []
      : items.filter(item => item.line.taxRate === null);
  return unmarked.length > 0 ? unmarked : items;
}

// Each step is weighed by what the items cost after the steps before it.
const STEPS: ((line: Priced) => boolean)[] = [
  line => line.role === 'discount' && line.parentLineId !== null,
  line => line.role === 'discount' && line.parentLineId === null,
  line => line.role === 'tax',
  line => line.role === 'adjustment',
];

/**
 * What each line counts for in the book, in the lines' order. Discounts, added tax and adjustments move
 * onto the items they belong to and count for 0 themselves, so the amounts always sum to the total.
 */
export function bookedAmounts(lines: readonly Priced[]): number[] {
  const slots = lines.map(line => ({line, yen: lineYen(line)}));
  const items = slots.filter(slot => slot.line.role === 'item');
  if (items.length > 0 && items.length < slots.length) {
    for (const slot of STEPS.flatMap(isInStep =>
      slots.filter(({line}) => isInStep(line)),
    )) {
      const bearers = bearersOf(slot.line, items);
      const shares = spreadYen(
        slot.yen,
        bearers.map(bearer => bearer.yen),
      );
      bearers.forEach((bearer, at) => {
        bearer.yen += shares[at] ?? 0;
      });
      slot.yen = 0;
    }
  }
  return slots.map(slot => slot.yen);
}
