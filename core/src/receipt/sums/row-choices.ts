import {isDeduction, isSummary} from '../rows/row-kind';
import type {Bounds} from './bounds';
import type {PricedRow} from './priced-rows';

/** One way to take a row's amount. */
export interface Choice {
  /** What it adds to the basket: below zero for a discount, and 0 if it is left out. */
  yen: number;
  /** How far-fetched this is. The plain reading costs nothing. */
  cost: number;
  /** The row is a sum, so the items have ended. */
  closes: boolean;
}

/** The basket as it stands above a row. */
export interface Tally {
  yen: number;
  size: number;
  /** What was taken last. */
  last: {yen: number} | null;
  isClosed: boolean;
}

const COST = {slight: 0.4, minor: 0.7, odd: 1, unlikely: 1.6, farFetched: 3};

const take = (yen: number, cost = 0): Choice => ({yen, cost, closes: false});
const leave = (cost = 0): Choice => take(0, cost);
const close = (cost = 0): Choice => ({yen: 0, cost, closes: true});

/** An amount is suspect if its count disagrees, or if it lacks the yen sign that other prices have. */
function readings(row: PricedRow, bounds: Bounds, cost = 0): Choice[] {
  const {yen, yenSign, otherYen} = row.amount;
  const lacksSign = yenSign === 'guessed' || (bounds.hasYenSigns && !yenSign);
  const rereading = lacksSign || row.count ? COST.slight : COST.farFetched;
  return [
    take(yen, cost),
    ...otherYen.map(other => take(other, cost + rereading)),
  ];
}

const looksLikePrice = ({amount: {form}, reachesPrices}: PricedRow) =>
  form === 'money' ||
  form === 'cut' ||
  (form === 'bare' && reachesPrices !== false) ||
  (form === 'glued' && reachesPrices === true);

/** A set's free parts are printed with a count and no price. Only a bag costs as little. */
const isLoneCount = ({amount, name}: PricedRow) =>
  amount.form === 'bare' && amount.yen < 10 && !/^$|袋|[バブ][ック]/.test(name);

function deductionChoices(
  row: PricedRow,
  tally: Tally,
  bounds: Bounds,
): Choice[] {
  const {yen, form, isNegative} = row.amount;
  const isAfterTotal = row.at > bounds.totalAt;
  // Some items have 半額 or 割 in their names.
  const asItem =
    tally.isClosed || isAfterTotal || row.at < bounds.startAt
      ? []
      : [take(yen, isNegative ? COST.farFetched : COST.slight)];
  if (tally.size === 0 && isNegative && !isAfterTotal && !isSummary(row.kind)) {
    // An exchange starts with what was brought back.
    return [leave(), take(-yen, COST.odd), ...asItem];
  }
  if (
    tally.size === 0 ||
    (isAfterTotal && (row.kind === 'points' || form !== 'money'))
  ) {
    return [leave(), ...asItem];
  }
  const isRecap =
    row.isAside ||
    row.kind === 'discountRecap' ||
    row.kind === 'note' ||
    isSummary(row.kind);
  if (isAfterTotal || isRecap || !looksLikePrice(row) || yen > tally.yen) {
    return [leave(), take(-yen, COST.odd), ...asItem];
  }
  // Some tills print a discount that the price above already allows for.
  return [
    take(-yen),
    ...row.amount.otherYen.map(other => take(-other, COST.odd)),
    leave(isNegative ? COST.unlikely : COST.minor),
    ...asItem,
  ];
}

/** An amount whose label and minus were both lost can still be a discount. */
const asDiscount = ({amount, percent}: PricedRow, tally: Tally): Choice[] =>
  amount.yen <= tally.yen / 2 + 1
    ? [take(-amount.yen, percent ? COST.odd : COST.farFetched)]
    : [];

/** Between a subtotal and the total there may be a service charge, or another department's items. */
function afterItemsChoices(
  row: PricedRow,
  tally: Tally,
  bounds: Bounds,
): Choice[] {
  const mayCount =
    row.at < bounds.totalAt &&
    row.kind === 'text' &&
    !row.isAside &&
    looksLikePrice(row);
  return mayCount
    ? [leave(), take(row.amount.yen, COST.odd), ...asDiscount(row, tally)]
    : [leave()];
}

function amongItemsChoices(
  row: PricedRow,
  tally: Tally,
  bounds: Bounds,
): Choice[] {
  const {yen, form} = row.amount;
  const isTotal = yen === bounds.likeliestTotalYen;
  if (form === 'implied') {
    return yen === tally.last?.yen ? [leave()] : [leave(), take(yen, COST.odd)];
  }
  const isComplete = tally.yen === bounds.likeliestTotalYen;
  if (
    row.isPricedBelow ||
    isLoneCount(row) ||
    (isComplete && bounds.hasYenSigns && form !== 'money' && !isTotal)
  ) {
    return [leave(), take(yen, COST.slight)];
  }
  if (tally.size > 0 && (isTotal || yen === tally.yen)) {
    // Two of the same thing look like an item and its subtotal.
    const isTwin = tally.size === 1 && !isTotal;
    return [
      close(isTwin ? COST.slight : 0),
      take(yen, isTwin ? 0 : COST.slight),
      leave(COST.odd),
    ];
  }
  if (row.kind !== 'text') {
    // An item's name can hold a keyword by chance.
    const mayBeItem =
      looksLikePrice(row) &&
      row.at >= bounds.startAt &&
      row.at < (row.kind === 'payment' ? bounds.firstSumAt : bounds.sumsAt);
    return mayBeItem
      ? [
          leave(),
          ...readings(row, bounds, form === 'money' ? COST.slight : COST.odd),
        ]
      : [leave()];
  }
  if (row.at < bounds.startAt && !looksLikePrice(row)) {
    return [leave()];
  }
  if (row.at < bounds.startAt || row.isAside || !looksLikePrice(row)) {
    return [
      leave(),
      ...readings(row, bounds, form === 'money' ? COST.odd : COST.unlikely),
    ];
  }
  const mayBeTillNumber =
    (form !== 'money' || row.amount.yenSign === 'guessed') &&
    (row.name === '' || (bounds.hasYenSigns && tally.size === 0));
  const dwarfsTotal = yen > 3 * (bounds.likeliestTotalYen ?? Infinity);
  const isDispensable =
    mayBeTillNumber || dwarfsTotal || isTotal || yen === tally.last?.yen;
  const leaving = form === 'money' ? COST.farFetched : COST.unlikely;
  return [
    ...readings(row, bounds),
    leave(isDispensable ? COST.minor : leaving),
    ...asDiscount(row, tally),
    ...(tally.size > 0 ? [close(COST.farFetched)] : []),
  ];
}

function summaryChoices(
  row: PricedRow,
  tally: Tally,
  bounds: Bounds,
): Choice[] {
  const plain = tally.size > 0 ? close() : leave();
  const mayBeItem =
    !tally.isClosed &&
    row.at < bounds.totalAt &&
    row.amount.yen !== bounds.likeliestTotalYen;
  return mayBeItem && row.kind !== 'subtotal' && !/対象|費税/.test(row.label)
    ? [plain, take(row.amount.yen, COST.unlikely)]
    : [plain];
}

/** The ways in which a row can be read. Each uses only what is printed on it. */
export function choicesFor(
  row: PricedRow,
  tally: Tally,
  bounds: Bounds,
): Choice[] {
  if (row.amount.isNegative || isDeduction(row.kind)) {
    return deductionChoices(row, tally, bounds);
  }
  if (row.kind === 'charge' && !row.isAside && row.at < bounds.totalAt) {
    return [take(row.amount.yen), leave(COST.slight)];
  }
  if (isSummary(row.kind)) {
    return summaryChoices(row, tally, bounds);
  }
  return (tally.isClosed ? afterItemsChoices : amongItemsChoices)(
    row,
    tally,
    bounds,
  );
}
