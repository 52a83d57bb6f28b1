import {bestOf} from '../ranking';
import type {Row} from '../rows/row';
import {isSummary} from '../rows/row-kind';
import {
  contentsOf,
  possibleBaskets,
  withThousandsRestored,
  type Basket,
  type Taken,
} from './baskets';
import {boundsOf} from './bounds';
import {footerOf, yenOfKind, type Footer} from './footer';
import {paymentsOf} from './payments';
import {pricedRows} from './priced-rows';
import {checkTax, type TaxCheck} from './tax-check';
import {
  canLeadTo,
  isLabelled,
  NO_TAX,
  possibleTaxes,
  type Tax,
  type TaxSet,
} from './taxes';
import {CONFIRMED, MENTIONED, possibleTotals, type Total} from './totals';
import {unlabelledTotals} from './unlabelled-total';

/** The reading of a receipt's amounts that its own arithmetic supports best. */
export interface Settlement {
  rows: readonly Row[];
  footer: Footer;
  /** The index of the first row under the heading. */
  startAt: number;
  taken: Taken[];
  addedTaxes: Tax[];
  totalYen: number | null;
  /** Items less discounts plus added tax come to the total. */
  isBalanced: boolean;
  /** How strongly the footer speaks for the total. */
  evidence: number;
  taxCheck: TaxCheck;
  /** Cash handed over less the change is the total. */
  isPaidInFull: boolean;
  /** Another amount that the footer says was due or paid. */
  rivalTotal: Total | undefined;
  /** What the balance is worth as evidence. The more had to be reread, the less. */
  balanceWorth: number;
}

interface Outcome {
  basket: Basket | undefined;
  tax: TaxSet;
  total: Total | undefined;
  isBalanced: boolean;
  score: number;
}

interface Figures {
  footer: Footer;
  totals: Total[];
  taxSets: TaxSet[];
}

// Less than a label is worth: a printed 合計 that doesn't balance beats a subtotal that does.
const WORTH_OF_BALANCE = 3.4;
const PLAIN_COST = 0.5;
const MOST_COST = 4;
const COST_PER_EVIDENCE = 0.42;
const CREDIBLE = MENTIONED + 1;

/** Enough rereading reaches any sum, so a total earns only as much of it as its own evidence warrants. */
const costAllowedFor = (total: Total | undefined) =>
  Math.max(PLAIN_COST, (total?.evidence ?? 0) * COST_PER_EVIDENCE);

const taxesWithin = (totalYen: number, {footer, taxSets}: Figures) =>
  taxSets.filter(set => canLeadTo(totalYen, set, footer));

/** Items also come to every subtotal, so they may overrule the likeliest total only if nothing confirms it. */
function contendersAmong([likeliest, ...others]: readonly Total[]): Total[] {
  if (!likeliest) {
    return [];
  }
  const rivals = others.filter(({yen, evidence, isContradicted}) =>
    yen > likeliest.yen
      ? evidence > MENTIONED
      : evidence >= CREDIBLE && !isContradicted,
  );
  return likeliest.evidence < CONFIRMED ? [likeliest, ...rivals] : [likeliest];
}

function balancedOutcomes(
  baskets: readonly Basket[],
  figures: Figures,
): Outcome[] {
  const bySum = new Map(
    [...baskets].reverse().map(basket => [basket.yen, basket]),
  );
  const [plainest] = baskets;
  const basketOf = (yen: number) =>
    bySum.get(yen) ?? (plainest && withThousandsRestored(plainest, yen));
  return contendersAmong(figures.totals).flatMap(total =>
    [NO_TAX, ...taxesWithin(total.yen, figures)].flatMap(tax => {
      const basket = basketOf(total.yen - tax.yen);
      const cost = (basket?.cost ?? Infinity) + tax.cost;
      if (cost > costAllowedFor(total)) {
        return [];
      }
      const score = total.evidence + WORTH_OF_BALANCE * (1 - cost / MOST_COST);
      return {basket, tax, total, isBalanced: true, score};
    }),
  );
}

/** Where the items can't tell, tax is added if it leads from the subtotal to the total, or is said to be. */
function taxByFooter(total: Total | undefined, figures: Figures): TaxSet {
  const {footer} = figures;
  const taxSets = total ? taxesWithin(total.yen, figures) : figures.taxSets;
  const bridging = taxSets.find(
    ({yen}) => total && yenOfKind(footer, 'subtotal').includes(total.yen - yen),
  );
  const saysAdded = footer.rows.some(
    row => isSummary(row.kind) && /外|税抜/.test(row.label),
  );
  const onTop = taxSets.filter(
    set =>
      saysAdded &&
      isLabelled(set) &&
      set.taxes.every(tax => tax.netYen !== null),
  );
  return bridging ?? bestOf(onTop, ({yen}) => yen) ?? NO_TAX;
}

/** Where nothing balances: the total that the footer names, and the plain reading that comes nearest to it. */
function nearestOutcome(baskets: readonly Basket[], figures: Figures): Outcome {
  const [total] = figures.totals;
  const tax = taxByFooter(total, figures);
  const missOf = (yen: number) =>
    total ? Math.abs((yen + tax.yen) / total.yen - 1) : 0;
  const basket = bestOf(
    baskets.filter(({cost}) => cost <= costAllowedFor(total)),
    ({yen, cost}) => -cost - MOST_COST * missOf(yen),
  );
  return {
    basket,
    tax: basket?.size ? tax : NO_TAX,
    total,
    isBalanced: false,
    score: total?.evidence ?? 0,
  };
}

/** Chooses among the possible readings by the receipt's own sums. No amount is made up to make them agree. */
export function settle(
  rows: readonly Row[],
  {mayReread = true} = {},
): Settlement {
  const priced = pricedRows(rows);
  const footer = footerOf(rows, priced);
  const taxSets = possibleTaxes(footer);
  const named = possibleTotals(footer, taxSets);
  const totals = named.length > 0 ? named : unlabelledTotals(rows, priced);
  const figures = {footer, totals, taxSets};
  const bounds = boundsOf(rows, priced, totals[0]?.yen);

  const bestWithin = (mostCost: number) => {
    const baskets = possibleBaskets(priced, bounds, mostCost);
    const nearest = nearestOutcome(baskets, figures);
    return (
      bestOf(
        [...balancedOutcomes(baskets, figures), nearest],
        ({score}) => score,
      ) ?? nearest
    );
  };
  const plain = bestWithin(PLAIN_COST);
  const {basket, tax, total, isBalanced, score} =
    !mayReread || (plain.isBalanced && plain.total === totals[0])
      ? plain
      : bestWithin(MOST_COST);
  const {paid, exchanged} = paymentsOf(footer);
  // A round payment may be cash whose change was not read.
  const finals = [
    ...paid,
    ...yenOfKind(footer, 'total'),
    ...yenOfKind(footer, 'payment').filter(yen => yen % 500 !== 0),
  ];
  return {
    totalYen: total?.yen ?? null,
    evidence: total?.evidence ?? 0,
    taxCheck: total ? checkTax(total.yen, footer, taxSets) : 'silent',
    isPaidInFull: exchanged.length === 2 && paid[0] === total?.yen,
    rivalTotal: totals.find(
      other => other !== total && finals.includes(other.yen),
    ),
    balanceWorth: score - (total?.evidence ?? 0),
    isBalanced,
    rows,
    footer,
    startAt: bounds.startAt,
    taken: contentsOf(basket),
    addedTaxes: tax.taxes,
  };
}
