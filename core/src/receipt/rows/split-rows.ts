import type {PrintedRow} from '../layout/printed-row';

// 合計 ¥1,100 (内消費税 ¥100). A base and its tax stay together, since the rate is both's.
const BEFORE_TAX_WITHIN =
  /(?<=^[^%対]*\d[円ー-]?)\s?(?=\((?:内|うち|消費税)[^¥]*¥?\d[\d,.]*[円ー-]?(?:を?含む)?\)?$)/;

/** Makes two rows of an amount and the tax that is noted behind it. */
export const splitRows = (rows: readonly PrintedRow[]): PrintedRow[] =>
  rows.flatMap(row =>
    row.text.includes('税')
      ? row.text.split(BEFORE_TAX_WITHIN).map(text => ({...row, text}))
      : row,
  );
