import {isSummary} from '../rows/row-kind';
import type {PricedRow} from './footer';

/** One way to take a row's amount. */
export interface Choice {
  /** What it adds to the basket: below zero for a discount, and 0 if it is left out. */
  yen: number;
  /** How far-fetched this is. The plain reading costs nothing. */
  cost: number;
  /** The row is a sum, so the items have ended. */
  closes?: boolean;
}

/** The basket as it stands above a row. */
export interface Tally {
  yen: number;
  size: number;
  isClosed: boolean;
}

/** What the whole receipt says about where its items are. */
export interface Bounds {
  /** The index of the first row under the heading. */
  startAt: number;
  /** The index of the first total under the items. */
  totalAt: number;
  likeliestTotalYen: number | undefined;
}

const COST = {slight: 0.4, odd: 1, reread: 1.1, unlikely: 1.6, farFetched: 3};

const take = (yen: number, cost = 0): Choice => ({yen, cost});
const leave = (cost = 0): Choice => ({yen: 0, cost});
const close = (cost = 0): Choice => ({yen: 0, cost, closes: true});

const readings = (
  {amount}: PricedRow,
  sign: 1 | -1,
  cost: number,
): Choice[] => [
  take(sign * amount.yen, cost),
  ...amount.otherYen.map(yen => take(sign * yen, cost + COST.reread)),
];

/** Whether the number stands and looks as a price does. */
const looksLikePrice = ({amount: {form}, reachesPrices}: PricedRow) =>
  form === 'money' ||
  (form === 'bare' && reachesPrices !== false) ||
  (form === 'glued' && reachesPrices === true);

function deductionChoices(
  row: PricedRow,
  tally: Tally,
  bounds: Bounds,
): Choice[] {
  const isAfterTotal = row.at > bounds.totalAt;
  if (tally.size === 0 || (isAfterTotal && row.kind === 'points')) {
    return [leave()];
  }
  const isRecap =
    row.isAside ||
    row.kind === 'discountRecap' ||
    isSummary(row.kind) ||
    row.kind === 'note';
  if (isAfterTotal || isRecap || !looksLikePrice(row)) {
    return [
      leave(),
      ...readings(row, -1, isAfterTotal ? COST.unlikely : COST.odd),
    ];
  }
  // Some tills print a discount that the price above already allows for, and some items are named 半額.
  const asItem = take(
    row.amount.yen,
    row.amount.isNegative ? COST.farFetched : COST.slight,
  );
  return [...readings(row, -1, 0), leave(COST.odd), asItem];
}

function unlabelledChoices(
  row: PricedRow,
  tally: Tally,
  bounds: Bounds,
): Choice[] {
  const {yen, form} = row.amount;
  const lostMinus =
    yen < tally.yen
      ? [take(-yen, row.percent ? COST.odd : COST.farFetched)]
      : [];
  if (tally.isClosed) {
    return looksLikePrice(row) && row.kind === 'text' && !row.isAside
      ? [leave(), take(yen, COST.unlikely), ...lostMinus]
      : [leave()];
  }
  const isTotal = yen === bounds.likeliestTotalYen;
  if (tally.size > 0 && (isTotal || yen === tally.yen)) {
    // Two of the same thing look like an item and its subtotal.
    const isTwin = tally.size === 1 && !isTotal;
    return [
      close(isTwin ? COST.slight : 0),
      take(yen, isTwin ? 0 : COST.slight),
      leave(COST.odd),
    ];
  }
  const hasItemWords =
    row.kind === 'text' || (form === 'money' && row.kind !== 'payment');
  if (
    row.at < bounds.startAt ||
    row.isAside ||
    !hasItemWords ||
    !looksLikePrice(row)
  ) {
    const isMoney = form === 'money' || form === 'implied';
    return [leave(), ...readings(row, 1, isMoney ? COST.odd : COST.unlikely)];
  }
  const isSolid = form === 'money' && row.name !== '' && !isTotal;
  return [
    ...readings(row, 1, 0),
    leave(isSolid ? COST.farFetched : COST.odd),
    ...lostMinus,
    ...(tally.size > 0 ? [close(COST.farFetched)] : []),
  ];
}

/** The ways in which a row can be read. Each uses only what is printed on it. */
export function choicesFor(
  row: PricedRow,
  tally: Tally,
  bounds: Bounds,
): Choice[] {
  if (
    row.amount.isNegative ||
    ['discount', 'discountRecap', 'points', 'void'].includes(row.kind)
  ) {
    return deductionChoices(row, tally, bounds);
  }
  if (!isSummary(row.kind)) {
    return unlabelledChoices(row, tally, bounds);
  }
  // An item's name can hold a keyword by chance.
  return tally.isClosed
    ? [leave()]
    : [
        tally.size > 0 ? close() : leave(),
        ...(row.amount.yen === bounds.likeliestTotalYen
          ? []
          : [take(row.amount.yen, COST.farFetched)]),
      ];
}
