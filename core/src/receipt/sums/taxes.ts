import {sumOf} from '../../money';
import {USUAL_RATES, yenOfKind, type Footer} from './footer';
import {isShareOf, type PricedRow} from './priced-rows';

export interface Tax {
  yen: number;
  /** Null unless the receipt prints it. */
  rate: number | null;
  /** The printed amount that this is the tax on top of, if there is one. */
  netYen: number | null;
  /** The printed amount that this is the tax within, if there is one. */
  grossYen: number | null;
  /** `workedOut` is the printed base times the printed rate, for when the tax's own row is unreadable. */
  source: 'labelled' | 'recognised' | 'reread' | 'workedOut';
  /** How far-fetched it is to read it as tax. */
  cost: number;
}

/** The whole tax of a receipt: one amount, or one for each of two rates. */
export interface TaxSet {
  taxes: Tax[];
  yen: number;
  cost: number;
}

const MOST_TAXES = 12;

const COST = {
  labelled: 0,
  recognised: 0.3,
  reread: 0.6,
  workedOut: 1,
  unproven: 0.2,
  undivided: 0.1,
};

/** The most tax that can be added to that amount. */
export const mostTaxOn = (yen: number, footer: Footer): number =>
  Math.ceil((yen * Math.max(...USUAL_RATES, ...footer.rates)) / 100) + 1;

function printedTaxes(
  row: PricedRow,
  footer: Footer,
  amounts: readonly number[],
): Tax[] {
  const ownRate = footer.rates.find(rate => rate === row.percent) ?? null;
  const rates = [...new Set([ownRate ?? [], footer.rates, USUAL_RATES].flat())];
  const asPrinted = row.kind === 'tax' ? 'labelled' : 'recognised';
  return [row.amount.yen, ...row.amount.otherYen].flatMap((yen, reading) => {
    const source = reading > 0 ? 'reread' : asPrinted;
    const baseAt = (share: number) =>
      amounts.find(base => isShareOf(base, share, yen)) ?? null;
    const proof = rates
      .map(rate => ({
        rate,
        netYen: baseAt(rate / 100),
        grossYen: baseAt(rate / (100 + rate)),
      }))
      .find(({netYen, grossYen}) => netYen ?? grossYen);
    if (yen === 0 || (!proof && source !== 'labelled')) {
      return [];
    }
    return {
      yen,
      rate: proof && footer.rates.includes(proof.rate) ? proof.rate : ownRate,
      netYen: proof?.netYen ?? null,
      // A small tax fits its base both ways, and then only its label can say that it is inside.
      grossYen:
        proof &&
        (proof.grossYen !== proof.netYen || /内|うち|込/.test(row.label))
          ? proof.grossYen
          : null,
      source,
      cost: COST[source] + (proof ? 0 : COST.unproven),
    };
  });
}

function workedOutTaxes(footer: Footer): Tax[] {
  const subtotals = yenOfKind(footer, 'subtotal').slice(0, 1);
  const bases = [...footer.bases, ...subtotals.map(yen => ({yen, rate: null}))];
  return bases.flatMap(base =>
    (base.rate ? [base.rate] : footer.rates).flatMap(rate =>
      [Math.floor, Math.round].map(round => ({
        yen: round((base.yen * rate) / 100),
        rate,
        netYen: base.yen,
        grossYen: null,
        source: 'workedOut' as const,
        cost: COST.workedOut,
      })),
    ),
  );
}

const setOf = (...taxes: Tax[]): TaxSet => ({
  taxes,
  yen: sumOf(taxes, tax => tax.yen),
  cost:
    sumOf(taxes, tax => tax.cost) + (taxes.length === 1 ? COST.undivided : 0),
});

export const NO_TAX = setOf();

export const isLabelled = ({taxes}: TaxSet): boolean =>
  taxes.every(tax => tax.source === 'labelled');

export const isAsPrinted = ({taxes}: TaxSet): boolean =>
  taxes.every(({source}) => source === 'labelled' || source === 'recognised');

/** What the receipt's tax may be, likeliest first. A tax is printed several times, and counts once. */
export function possibleTaxes(footer: Footer): TaxSet[] {
  const amounts = [
    ...footer.bases.map(base => base.yen),
    ...yenOfKind(footer, 'subtotal', 'total', 'sum', 'payment'),
    ...yenOfKind(footer, 'tax', 'text').reverse(),
  ];
  const taxes = footer.rows
    .filter(
      row =>
        ['tax', 'taxBase', 'text', 'sum', 'total'].includes(row.kind) &&
        !row.amount.isNegative,
    )
    .flatMap(row => printedTaxes(row, footer, amounts))
    .concat(workedOutTaxes(footer))
    .sort((a, b) => a.cost - b.cost)
    .filter(
      (tax, at, all) =>
        tax.yen > 0 &&
        at ===
          all.findIndex(({yen, rate}) => yen === tax.yen && rate === tax.rate),
    )
    .slice(0, MOST_TAXES);
  return taxes
    .flatMap((tax, at) => [
      setOf(tax),
      ...taxes
        .slice(at + 1)
        .filter(other => other.rate !== tax.rate || tax.rate === null)
        .map(other => setOf(tax, other)),
    ])
    .sort((a, b) => a.cost - b.cost);
}

/** Whether that tax can have been added on top to reach that total. */
export function canLeadTo(
  totalYen: number,
  set: TaxSet,
  footer: Footer,
): boolean {
  const {taxes, yen} = set;
  const netYen = totalYen - yen;
  const isInsideAPart =
    taxes.every(tax => tax.netYen === null) &&
    sumOf(taxes, tax => tax.grossYen ?? NaN) < netYen;
  const isVouchedFor =
    taxes.every(tax => tax.source !== 'workedOut') ||
    yenOfKind(footer, 'subtotal', 'taxBase').includes(netYen);
  // A bill may be rounded down after its tax.
  const offYen = Math.min(yenOfKind(footer, 'discount').at(-1) ?? 0, netYen);
  // Any small amount is a tenth of some other, so it needs its label to be believed.
  const isLikely = isLabelled(set) || 3 * yen >= mostTaxOn(netYen, footer);
  return (
    yen <= mostTaxOn(netYen + offYen, footer) &&
    isLikely &&
    isVouchedFor &&
    !isInsideAPart
  );
}
