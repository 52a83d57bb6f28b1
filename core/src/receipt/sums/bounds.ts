import type {Row} from '../rows/row';
import {isSummary} from '../rows/row-kind';
import type {PricedRow} from './priced-rows';

/** What the whole receipt says about its items. Places are indexes among all rows. */
export interface Bounds {
  /** The first row under the heading. */
  startAt: number;
  /** The first sum of all, which some receipts print above their items. */
  firstSumAt: number;
  /** The first labelled sum under the items. */
  sumsAt: number;
  /** The total under the items, or the cash rows if its label was lost. */
  totalAt: number;
  likeliestTotalYen: number | undefined;
  hasYenSigns: boolean;
}

export function boundsOf(
  rows: readonly Row[],
  priced: readonly PricedRow[],
  likeliestTotalYen?: number,
): Bounds {
  const unlabelled = priced.filter(
    row =>
      row.kind === 'text' &&
      (row.amount.form === 'money' ||
        (row.amount.form === 'bare' && row.reachesPrices !== false)),
  );
  const firstSum =
    priced.find(row => row.kind === 'subtotal' || row.kind === 'total') ??
    priced.find(row => isSummary(row.kind));
  const above = unlabelled.filter(row => row.at < (firstSum?.at ?? 0));
  // Some receipts state the total first and list the items under it.
  const itemAt = (above.at(-1) ?? unlabelled[0])?.at ?? 0;
  const firstBelow = (fits: (row: PricedRow) => boolean) =>
    priced.find(row => row.at > itemAt && fits(row))?.at ?? rows.length;
  return {
    startAt:
      rows
        .slice(0, itemAt)
        .map(row => row.kind)
        .lastIndexOf('heading') + 1,
    firstSumAt: firstSum?.at ?? rows.length,
    sumsAt: firstBelow(row => isSummary(row.kind)),
    totalAt: firstBelow(row =>
      ['total', 'tender', 'change'].includes(row.kind),
    ),
    likeliestTotalYen,
    hasYenSigns:
      2 * above.filter(row => row.amount.yenSign).length >= above.length,
  };
}
