import {sumOf} from '../money';
import type {ReadLine} from './reading';
import type {Settlement} from './sums/settle';
import {CONFIRMED, MENTIONED} from './sums/totals';

/** A slip's one line always comes to its total, so only a larger amount on it can speak against that. */
function isBorneOut(
  {rows, totalYen, isBalanced}: Settlement,
  lines: readonly ReadLine[],
): boolean {
  const linesYen = sumOf(lines, line => line.amountYen);
  const isDwarfed = rows.some(
    ({kind, amount}) =>
      kind === 'text' && amount?.yenSign && amount.yen > linesYen,
  );
  return isBalanced || (linesYen === totalYen && !isDwarfed);
}

/** Items also come to a subtotal, so a balance doesn't make up for a 合計 or a payment that says otherwise. */
function isDisputed({
  rows,
  totalYen,
  evidence,
  rivalTotal,
  taken,
  taxCheck,
}: Settlement): boolean {
  if (taxCheck === 'fits') {
    return rivalTotal !== undefined && rivalTotal.evidence >= evidence;
  }
  // One with a discount under it was only a stage.
  const labelled = rows
    .slice(taken.filter(({yen}) => yen < 0).at(-1)?.row.at)
    .filter(row => row.kind === 'total');
  return (
    taxCheck === 'exceeds' ||
    rivalTotal !== undefined ||
    (labelled.length > 0 && labelled.every(row => row.amount?.yen !== totalYen))
  );
}

/** Whether the receipt gives too little reason to trust its total as it was read. */
export function isTotalWeak(
  settlement: Settlement,
  lines: readonly ReadLine[],
): boolean {
  const {totalYen, evidence} = settlement;
  return (
    totalYen !== null &&
    evidence < CONFIRMED &&
    (evidence < MENTIONED ||
      !isBorneOut(settlement, lines) ||
      isDisputed(settlement))
  );
}
