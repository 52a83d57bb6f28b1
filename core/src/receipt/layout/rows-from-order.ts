import {parseRow, type Row} from '../rows/row';
import {isSummary} from '../rows/row-kind';
import type {PrintedRow} from './printed-row';

/** How many labels back an amount may look for its own. */
const LONGEST_COLUMN = 40;

interface Piece {
  at: number;
  row: Row;
}

/** The last of a run of pairs, in which both labels and amounts keep their order. */
interface Pairing {
  labelAt: number;
  amountAt: number;
  fit: number;
  before: Pairing | null;
}

const isLoneAmount = ({amount, name, kind, percent}: Row) =>
  amount !== null &&
  amount.form !== 'implied' &&
  name === '' &&
  kind === 'text' &&
  percent === null;

/** How much a label lacks an amount. */
function needOf(row: Row, next: Row | undefined): number {
  if (row.amount?.form === 'money') {
    return row.kind === 'tax' && /税\D*$/.test(row.text) ? 3 : 0;
  }
  if (
    row.kind === 'note' ||
    row.kind === 'heading' ||
    row.kind === 'itemCount'
  ) {
    return /残高|額|番号|No\W*$|数$/i.test(row.text) ? 1 : 0.2;
  }
  if (row.kind !== 'text') {
    return row.amount?.form === 'bare' ? 0.5 : 3;
  }
  if (row.name === '') {
    return row.count ? 2.2 : Number(row.percent !== null);
  }
  const isCountedBelow = next?.count && next.name === '';
  if (isCountedBelow || row.amount?.form === 'bare') {
    return 0.9;
  }
  return row.isAside || row.name.length < 3 ? 1.5 : 2;
}

/** What the two say about belonging together, apart from where they stand. */
function affinityOf(label: Row, {amount, text, isMarked}: Row): number {
  const isDeduction = ['discount', 'discountRecap', 'points', 'void'].includes(
    label.kind,
  );
  const isLeftOpen = label.isAside && !label.text.endsWith(')');
  return (
    (amount?.isNegative
      ? isDeduction
        ? 1.5
        : -1.2
      : -1.5 * Number(isDeduction)) +
    (text.endsWith(')') ? (isLeftOpen ? 0.5 : -0.3) : 0) +
    (label.amount?.form === 'implied'
      ? label.amount.yen === amount?.yen
        ? 1
        : -1.5
      : 0) -
    (isMarked && isSummary(label.kind) ? 2 : 0)
  );
}

/** The best fitting way to give amounts to the labels before them, without crossing. */
function pairUp(rows: readonly Row[]): Pairing | null {
  // `best` is the best pairing so far that uses no later label.
  const labels: (Piece & {need: number; best: Pairing | null})[] = [];
  rows.forEach((row, at) => {
    if (!isLoneAmount(row)) {
      const need = needOf(row, rows[at + 1]);
      if (need > 0) {
        labels.push({at, row, need, best: labels.at(-1)?.best ?? null});
      }
      return;
    }
    let before = labels.at(-LONGEST_COLUMN - 1)?.best ?? null;
    let best = before;
    for (const label of labels.slice(-LONGEST_COLUMN)) {
      const fit =
        (before?.fit ?? 0) +
        label.need +
        affinityOf(label.row, row) -
        (at - label.at) * 0.02;
      if (fit > (best?.fit ?? 0)) {
        best = {labelAt: label.at, amountAt: at, fit, before};
      }
      before = label.best;
      if (before && before.fit > (best?.fit ?? 0)) {
        best = before;
      }
      label.best = best;
    }
  });
  return labels.at(-1)?.best ?? null;
}

/** Text above the date or title is the shop's own heading, which has no prices. */
function withHeadingMarked(rows: readonly Row[]): Row[] {
  const firstMoney = rows.findIndex(
    row => row.amount?.form === 'money' || isSummary(row.kind),
  );
  const headingEnd = rows
    .slice(0, Math.max(firstMoney, 0))
    .map(row => row.kind)
    .lastIndexOf('heading');
  return rows.map((row, at) =>
    at < headingEnd && row.name !== '' ? {...row, kind: 'heading'} : row,
  );
}

/** Without geometry, labels and amounts arrive in turns or column by column, but each in its own order. */
export function rowsFromOrder(texts: readonly string[]): PrintedRow[] {
  const joined: (string | null)[] = [...texts];
  const rows = withHeadingMarked(texts.map(text => parseRow({text})));
  for (let pair = pairUp(rows); pair; pair = pair.before) {
    joined[pair.labelAt] = `${texts[pair.labelAt]}\t${texts[pair.amountAt]}`;
    joined[pair.amountAt] = null;
  }
  return joined.flatMap(text => (text === null ? [] : {text}));
}
