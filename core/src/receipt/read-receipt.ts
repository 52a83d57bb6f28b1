import type {Day} from '../dates';
import {LIMITS} from '../limits';
import {storeFrame, totalFrame} from './field-frames';
import type {PrintedRow} from './layout/printed-row';
import {rowsFromBoxes} from './layout/rows-from-boxes';
import {rowsFromOrder} from './layout/rows-from-order';
import {uprightBoxes} from './layout/upright-boxes';
import {readLines} from './lines/read-lines';
import {bestOf} from './ranking';
import {readDate} from './read-date';
import {readPayment} from './read-payment';
import type {Reading, ReadStore} from './reading';
import {parseRow} from './rows/row';
import {readStore} from './store/read-store';
import {settle, type Settlement} from './sums/settle';
import {LABELLED} from './sums/totals';
import type {TextLine} from './text-line';
import {cleanText} from './text/clean-text';

type Layout = () => PrintedRow[];

// Room for the longest entry with every item in several pieces. What lies beyond is not read.
const MOST_TEXT_LINES = LIMITS.linesPerEntry * 6;
// Each other layout means parsing every row again.
const MOST_LINES_TO_RETRY = 800;
// The slope that moves a price by about one row.
const ONE_ROW = 0.07;

/** The ways in which the lines may have stood on the paper, likeliest first. */
function layoutsOf(lines: readonly TextLine[]): [Layout, ...Layout[]] {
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

/** The sums tell which layout is right. */
function settleBestLayout(lines: readonly TextLine[]): Settlement {
  const [first, ...others] = layoutsOf(lines);
  const likeliest = settle(first().map(parseRow));
  if (likeliest.isBalanced || lines.length > MOST_LINES_TO_RETRY) {
    return likeliest;
  }
  // A wrong shift also balances, with the subtotal as an item or as the total, but it spoils the footer.
  const least = Math.max(likeliest.evidence, LABELLED);
  const convincing = others
    .map(layout => settle(layout().map(parseRow), {mayReread: false}))
    .filter(({isBalanced, evidence}) => isBalanced && evidence >= least);
  return bestOf(convincing, ({evidence}) => evidence) ?? likeliest;
}

function storeOf({rows, taken, footer}: Settlement): ReadStore {
  const first = taken[0]?.row ?? footer.rows[0];
  if (!first) {
    return readStore(rows, rows.length, rows.length);
  }
  // An item with no name beside its amount has it on the row above.
  const itemsFrom =
    first.name || taken.length === 0 ? first.at : Math.max(first.at - 1, 0);
  return readStore(rows, itemsFrom, (taken.at(-1)?.row ?? first).at + 1);
}

/** Reads recognised text as a receipt. `today` only helps to choose between dates. */
export function readReceipt(lines: readonly TextLine[], today?: Day): Reading {
  const cleaned = lines
    .slice(0, MOST_TEXT_LINES)
    .map(line => ({...line, text: cleanText(line.text)}))
    .filter(line => line.text !== '');
  const settlement = settleBestLayout(cleaned);
  const {rows, totalYen} = settlement;
  const store = storeOf(settlement);
  const {date, dateDoubt, rowAt} = readDate(
    rows.map(row => row.text),
    today,
  );
  return {
    store,
    date,
    dateDoubt,
    totalYen,
    totalDoubted: false,
    otherTotal: null,
    lines: readLines(settlement),
    refund: false,
    payment: readPayment(settlement),
    mayNotBeReceipt: totalYen === null && date === null,
    frames: {
      store: storeFrame(rows, store.name),
      date: rows[rowAt ?? -1]?.frame ?? null,
      total: totalFrame(rows, totalYen),
    },
  };
}
