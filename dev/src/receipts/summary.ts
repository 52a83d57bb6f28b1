import type {Day} from '@tsumoreshi/core/dates';
import {sumOf} from '@tsumoreshi/core/money';
import type {Reading, ReadLine} from '@tsumoreshi/core/receipt/reading';

/** A receipt's main figures. What was not read is null. */
export interface Summary {
  store: string | null;
  date: Day | null;
  totalYen: number | null;
  items: {name: string | null; quantity: number; amountYen: number}[];
  /** All discounts, as a positive number. */
  discountYen: number;
  addedTaxYen: number;
}

export function summarise({store, date, totalYen, lines}: Reading): Summary {
  const linesOf = (role: ReadLine['role']) =>
    lines.filter(line => line.role === role);
  return {
    store: store.name || null,
    date,
    totalYen,
    items: linesOf('item').map(({name, quantity, amountYen}) => ({
      name: name || null,
      quantity,
      amountYen,
    })),
    discountYen: sumOf(linesOf('discount'), line => -line.amountYen),
    addedTaxYen: sumOf(linesOf('tax'), line => line.amountYen),
  };
}
