import {sumOf} from '../money';
import type {ReadLine} from './reading';
import type {Settlement} from './sums/settle';
import {CONFIRMED, LABELLED, MENTIONED} from './sums/totals';

/** Whether the receipt gives too little reason to trust its total as it was read. */
export function isTotalWeak(
  {rows, totalYen, evidence, isBalanced, taxCheck}: Settlement,
  lines: readonly ReadLine[],
): boolean {
  if (totalYen === null || evidence >= CONFIRMED) {
    return false;
  }
  if (evidence < MENTIONED || taxCheck === 'exceeds') {
    return true;
  }
  const isDwarfed = rows.some(
    ({kind, amount}) =>
      kind === 'text' && amount?.yenSign && amount.yen > totalYen,
  );
  if (
    !isBalanced &&
    (isDwarfed || sumOf(lines, line => line.amountYen) !== totalYen)
  ) {
    return true;
  }
  // Items also come to a subtotal, so a balance doesn't make up for a 合計 that says otherwise or is unreadable.
  const labelled = rows.filter(row => row.kind === 'total');
  return (
    evidence < LABELLED &&
    taxCheck !== 'fits' &&
    labelled.length > 0 &&
    labelled.every(row => row.amount?.yen !== totalYen)
  );
}
