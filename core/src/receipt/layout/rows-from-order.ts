import {parseRow, type Row} from '../rows/row';
import {isDeduction, isSummary, wordsOf} from '../rows/row-kind';
import {isLoneAmount, withCountsJoined} from './figures';
import type {PrintedRow} from './printed-row';

/** How many labels back an amount may look for its own. */
const LONGEST_COLUMN = 40;
const COST_PER_LINE = 0.01;
/** For taking a label left over from an earlier block. It stops one lost line from shifting all the rest. */
const COST_OF_REACHING_BACK = 0.8;
/** A whole row is seldom recognised out of its place. */
const COST_OF_MOVING_ROW = 1.2;

// A tax and its base can share a row, and each needs its own amount.
const BEFORE_SECOND_LABEL = /(?<=\d) (?=\D*(?:消費税|税額)\D*$|税$)/;

// Some recognisers drop every space, which the total shows.
const GLUED_TOTAL = /^[合小]計\d[\d,]+円?$/;
const BEFORE_GLUED_PRICE = /(?<=[ぁ-鿿])(?<!単)(?=\d[\d,]+[円※*軽内外込非]?$)/;

const AWAITS_FIGURE = /(残高|額|価格|定価|番号|No|数|ポイント)\D{0,5}$/i;

const COLUMN_HEADS = /(品 ?[名目]|摘 ?要|数 ?量|単 ?価) 金 ?額$/;

interface Piece {
  at: number;
  row: Row;
}

/** The last of a run of pairs, in which both labels and amounts keep their order. */
interface Pairing {
  label: Piece;
  amount: Piece;
  fit: number;
  before: Pairing | null;
}

/** A leading 4 may be the yen sign. */
const hasPrice = ({amount, kind, text}: Row) =>
  amount?.form === 'money' ||
  amount?.form === 'cut' ||
  (amount?.form === 'bare' &&
    (isSummary(kind) ? /\D4\d+\D?$/ : /\s4\d{3}\D?$/).test(text));

/** How much a label lacks an amount. */
function needOf(row: Row, nextLabel: Row | undefined): number {
  if (hasPrice(row)) {
    return 0;
  }
  if (
    row.kind === 'note' ||
    row.kind === 'heading' ||
    row.kind === 'itemCount'
  ) {
    return AWAITS_FIGURE.test(row.text) ? 0.8 : 0;
  }
  if (row.kind !== 'text') {
    return row.amount?.form === 'bare' ? 0.5 : 2.6;
  }
  if (row.name === '') {
    const isHalfACount = row.count !== null || row.text.endsWith('単価');
    return row.amount
      ? 0.6
      : 2 * Number(isHalfACount) + Number(row.percent !== null);
  }
  const isCountedBelow = nextLabel?.count && nextLabel.name === '';
  if (row.amount?.form === 'bare') {
    return 0.9;
  }
  return isCountedBelow || row.isAside || row.name.length < 2 ? 1.5 : 2;
}

/** An amount that comes with a count or a code was printed under the item's name, not beside it. */
const isRowOfItsOwn = ({count, label}: Row) =>
  count !== null || label.length > 3;

/** What the two say about belonging together, apart from where they stand. */
function affinityOf(label: Row, {amount, text, isMarked}: Row): number {
  let affinity = 0;
  if (amount?.isNegative || isDeduction(label.kind)) {
    affinity += amount?.isNegative === isDeduction(label.kind) ? 1.5 : -1.2;
  }
  if (text.endsWith(')')) {
    affinity += label.isAside && !label.text.endsWith(')') ? 0.5 : -0.3;
  }
  if (label.amount?.form === 'implied') {
    affinity += label.amount.yen === amount?.yen ? 1.3 : -1.5;
  }
  return isMarked && isSummary(label.kind) ? affinity - 2 : affinity;
}

/** The best fitting way to give amounts to the labels before them, without crossing. */
function pairUp(rows: readonly Row[]): Pairing | null {
  // `best` is the best pairing so far that uses no later label.
  const labels: (Piece & {need: number; best: Pairing | null})[] = [];
  // Where the run of labels starts that the current run of amounts follows.
  let blockAt = 0;
  rows.forEach((row, at) => {
    if (!isLoneAmount(row)) {
      blockAt = isLoneAmount(rows[at - 1] ?? row) ? at : blockAt;
      const need = needOf(
        row,
        rows
          .slice(at + 1, at + 6)
          .find(next => next.count ?? !isLoneAmount(next)),
      );
      if (need > 0) {
        labels.push({at, row, need, best: labels.at(-1)?.best ?? null});
      }
      return;
    }
    let before = labels.at(-LONGEST_COLUMN - 1)?.best ?? null;
    let best = before;
    for (const label of labels.slice(-LONGEST_COLUMN)) {
      const distance =
        (at - label.at) * COST_PER_LINE +
        (label.at < blockAt ? COST_OF_REACHING_BACK : 0) +
        (label !== labels.at(-1) && isRowOfItsOwn(row)
          ? COST_OF_MOVING_ROW
          : 0);
      const fit =
        (before?.fit ?? 0) + label.need + affinityOf(label.row, row) - distance;
      if (fit > (best?.fit ?? 0)) {
        best = {label, amount: {at, row}, fit, before};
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

/** Text above the date or title is the shop's own heading. Neither it nor the head of a column has a price. */
function withHeadingMarked(rows: readonly Row[]): Row[] {
  const firstMoney = rows.findIndex(
    row => row.amount?.form === 'money' || isSummary(row.kind),
  );
  const headingEnd = rows
    .slice(0, Math.max(firstMoney, 0))
    .map(row => row.kind)
    .lastIndexOf('heading');
  return rows.map((row, at) =>
    (at < headingEnd && row.name !== '') ||
    COLUMN_HEADS.test(`${rows[at - 1]?.text} ${row.text}`)
      ? {...row, kind: 'heading'}
      : row,
  );
}

/** On a return nearly every amount has a minus, which then says nothing about its label. */
function withReturnUnsigned(rows: readonly Row[]): readonly Row[] {
  const amounts = rows.filter(isLoneAmount);
  const minuses = amounts.filter(row => row.amount?.isNegative);
  if (
    minuses.length <=
    Math.max(
      amounts.length / 2,
      rows.filter(row => row.kind === 'discount').length,
    )
  ) {
    return rows;
  }
  return rows.map(row => ({
    ...row,
    kind:
      row.kind === 'void' && /^.{2}(伝票|処理)?$/.test(wordsOf(row.text))
        ? 'heading'
        : row.kind,
    amount: row.amount && {...row.amount, isNegative: false},
  }));
}

const together = (label: Row, amount: Row): string[] =>
  label.kind === 'text' && isRowOfItsOwn(amount)
    ? [label.text, amount.text]
    : [`${label.text}\t${amount.text}`];

/** Without geometry, labels and amounts arrive in turns or column by column, but each in its own order. */
export function rowsFromOrder(
  lines: readonly string[],
  joinsCounts = true,
): PrintedRow[] {
  const isUnspaced = lines.some(line => GLUED_TOTAL.test(line));
  const pieces = lines
    .map(line => (isUnspaced ? line.replace(BEFORE_GLUED_PRICE, ' ') : line))
    .flatMap(line => line.split(BEFORE_SECOND_LABEL))
    .map(text => parseRow({text}));
  const rows = withHeadingMarked(
    joinsCounts ? withCountsJoined(pieces) : pieces,
  );
  const placed = rows.map(({text}) => [text]);
  for (let pair = pairUp(withReturnUnsigned(rows)); pair; pair = pair.before) {
    placed[pair.label.at] = together(pair.label.row, pair.amount.row);
    placed[pair.amount.at] = [];
  }
  return placed.flat().map(text => ({text}));
}
