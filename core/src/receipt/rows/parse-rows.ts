import type {PrintedRow} from '../layout/printed-row';
import {parseRow, type Row} from './row';
import {isSummary} from './row-kind';

// 合計 ¥1,100 (内消費税 ¥100). A base and its tax stay together, since the rate is both's.
const BEFORE_TAX_WITHIN =
  /(?<=^[^%対]*\d[円ー-]?)\s?(?=\((?:内|うち|消費税)[^¥]*¥?\d[\d,.]*[円ー-]?(?:を?含む)?\)?$)/;

const awaitsAmount = (row: Row | undefined): row is Row =>
  !!row && !row.amount && !row.count && isSummary(row.kind);

/** A large total is often printed under its label. Above a label that gets no other amount, it may be that one's. */
export function withLabelAbove(
  row: Row,
  at: number,
  rows: readonly Row[],
): Row {
  const above = rows[at - 1];
  return row.label === '' &&
    row.amount?.form === 'money' &&
    awaitsAmount(above) &&
    (!awaitsAmount(rows[at + 1]) || rows[at + 2]?.label === '')
    ? {...row, kind: above.kind, label: above.label, percent: above.percent}
    : row;
}

/** Parses the rows, making two of an amount and the tax that is noted behind it. */
export const parseRows = (rows: readonly PrintedRow[]): Row[] =>
  rows
    .flatMap(row =>
      row.text.includes('税')
        ? row.text.split(BEFORE_TAX_WITHIN).map(text => ({...row, text}))
        : row,
    )
    .map(parseRow);
