import type {PrintedRow} from './layout/printed-row';
import {rowsFromBoxes} from './layout/rows-from-boxes';
import {rowsFromOrder} from './layout/rows-from-order';
import {uprightBoxes} from './layout/upright-boxes';
import {isMedicalBill, withPatientShareOnly} from './papers/medical-bill';
import {asPurchase, isReturn} from './papers/returns';
import {bestOf} from './ranking';
import {parseRows, withLabelAbove} from './rows/parse-rows';
import {settle, type Settlement} from './sums/settle';
import {CONFIRMED, LABELLED} from './sums/totals';
import type {TextLine} from './text-line';
import {signReadingsOf, type SignReading} from './yen-sign/sign-readings';

/** One way to read the whole paper. */
interface Candidate extends Settlement {
  refund: boolean;
  score: number;
}

export interface Verdict {
  best: Candidate;
  /** A reading with another total that the receipt supports nearly as well. */
  rival: Candidate | undefined;
}

type Layout = () => PrintedRow[];

// Each other layout or reading means going through every row again.
const MOST_LINES_TO_RETRY = 800;
// The slope that moves a price by about one row.
const ONE_ROW = 0.07;

// Sums hold with a 4 before every amount too, and tax does not. So tax outweighs any strain, and so does a balance.
const WORTH_OF_TAX = {fits: 4, silent: 0, exceeds: -2};
const WORTH_OF_CHANGE = 3;
const WORTH_PER_EVIDENCE = 0.2;
const COST_PER_STRAIN = 0.6;
const MOST_STRAIN = 5;
const CLEAR_LEAD = 1.5;

/** The ways in which the lines may have stood on the paper, likeliest first. */
export function layoutsOf(lines: readonly TextLine[]): [Layout, ...Layout[]] {
  const boxes = uprightBoxes(lines);
  if (boxes) {
    // Rows are evenly spaced, so prices also line up with the wrong names.
    const sloped = (bias: number) => () => rowsFromBoxes(boxes, bias);
    return [sloped(0), sloped(ONE_ROW), sloped(-ONE_ROW)];
  }
  // What looks like a count may be the price of a bag.
  const texts = lines.map(line => line.text);
  return [() => rowsFromOrder(texts), () => rowsFromOrder(texts, false)];
}

function candidateOf(
  {rows, strain}: SignReading,
  mayReread: boolean,
): Candidate {
  const labelled = rows.map(withLabelAbove);
  const refund = isReturn(labelled);
  const bought = refund ? asPurchase(labelled) : labelled;
  const settlement = settle(
    isMedicalBill(bought) ? withPatientShareOnly(bought) : bought,
    {mayReread},
  );
  // An only item equals the total however a 4 before both is read.
  const {taken, addedTaxes} = settlement;
  const hasSum =
    taken.length + addedTaxes.length > 1 ||
    taken[0]?.row.amount.yenSign === 'read';
  const score =
    WORTH_PER_EVIDENCE * settlement.evidence +
    (hasSum ? settlement.balanceWorth : 0) +
    (settlement.isPaidInFull ? WORTH_OF_CHANGE : 0) +
    WORTH_OF_TAX[settlement.taxCheck] -
    COST_PER_STRAIN * Math.min(strain, MOST_STRAIN);
  return {...settlement, refund, score};
}

/** Other readings of the fours are tried only while the likeliest leaves a question open. */
function candidatesOf(layout: Layout, mayReread: boolean): Candidate[] {
  const rows = parseRows(layout());
  const [likeliest = {rows, strain: 0}, ...others] = signReadingsOf(rows);
  const first = candidateOf(likeliest, mayReread);
  const isProven = first.taxCheck === 'fits' && first.evidence >= CONFIRMED;
  const isOpen = first.isBalanced ? !isProven : mayReread;
  return isOpen && rows.length <= MOST_LINES_TO_RETRY
    ? [first, ...others.map(reading => candidateOf(reading, mayReread))]
    : [first];
}

function verdictOn(layout: Layout, mayReread: boolean): Verdict {
  const candidates = candidatesOf(layout, mayReread);
  const leader = candidates.reduce((ahead, next) =>
    next.score > ahead.score ? next : ahead,
  );
  // Rereading single amounts can reach the same total, but with less to show for it.
  const alike = candidates.filter(({totalYen, balanceWorth, score}) =>
    leader.totalYen === null
      ? totalYen !== null && score > leader.score - CLEAR_LEAD
      : totalYen === leader.totalYen && balanceWorth >= leader.balanceWorth,
  );
  const best = bestOf(alike, ({evidence, score}) => evidence + score) ?? leader;
  const rivals = candidates.filter(
    ({totalYen, score}) =>
      totalYen !== null &&
      totalYen !== best.totalYen &&
      score > best.score - CLEAR_LEAD,
  );
  return {best, rival: bestOf(rivals, ({score}) => score)};
}

/** The receipt's own figures tell which layout is right, and which leading fours are yen signs. */
export function weighReadings(lines: readonly TextLine[]): Verdict {
  const [first, ...others] = layoutsOf(lines);
  const likeliest = verdictOn(first, true);
  if (likeliest.best.isBalanced || lines.length > MOST_LINES_TO_RETRY) {
    return likeliest;
  }
  // A wrong shift also balances, with the subtotal as an item or as the total, but it spoils the footer.
  const least = Math.max(likeliest.best.evidence, LABELLED);
  const convincing = others
    .map(layout => verdictOn(layout, false))
    .filter(({best}) => best.isBalanced && best.evidence >= least);
  return bestOf(convincing, ({best}) => best.evidence) ?? likeliest;
}

/** For rows that are already laid out. */
export const weighRows = (rows: PrintedRow[]): Verdict =>
  verdictOn(() => rows, true);
