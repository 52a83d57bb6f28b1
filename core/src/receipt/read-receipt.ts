import type {Day} from '../dates';
import {LIMITS} from '../limits';
import {storeFrame, totalFrame} from './field-frames';
import {readLines} from './lines/read-lines';
import {showsSale} from './papers/signs-of-sale';
import {slipLines} from './papers/slip-lines';
import {readDate} from './read-date';
import {readPayment} from './read-payment';
import type {Reading, ReadLine, ReadStore} from './reading';
import {readStore} from './store/read-store';
import type {Settlement} from './sums/settle';
import type {TextLine} from './text-line';
import {cleanText} from './text/clean-text';
import {isTotalWeak} from './total-doubt';
import {weighReadings, type Verdict} from './weigh-readings';

// Room for the longest entry with every item in several pieces. What lies beyond is not read.
const MOST_TEXT_LINES = LIMITS.linesPerEntry * 6;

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

const linesOf = (settlement: Settlement) =>
  slipLines(settlement) ?? readLines(settlement);

function doubtAboutTotal(
  {best, rival}: Verdict,
  lines: ReadLine[],
): Pick<Reading, 'totalDoubted' | 'otherTotal'> {
  if (rival?.totalYen) {
    return {
      totalDoubted: true,
      otherTotal: {totalYen: rival.totalYen, lines: linesOf(rival)},
    };
  }
  const totalDoubted = isTotalWeak(best, lines);
  const totalYen = totalDoubted && best.rivalTotal?.yen;
  return {
    totalDoubted,
    otherTotal: totalYen
      ? {totalYen, lines: linesOf({...best, totalYen, isBalanced: false})}
      : null,
  };
}

export const cleanLines = (lines: readonly TextLine[]): TextLine[] =>
  lines
    .slice(0, MOST_TEXT_LINES)
    .map(line => ({...line, text: cleanText(line.text)}))
    .filter(line => line.text !== '');

export function readingOf(verdict: Verdict, today?: Day): Reading {
  const settlement = verdict.best;
  const {rows, totalYen} = settlement;
  const read = linesOf(settlement);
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
    ...doubtAboutTotal(verdict, read),
    lines: read,
    refund: settlement.refund,
    payment: readPayment(settlement),
    mayNotBeReceipt: !showsSale(settlement),
    frames: {
      store: storeFrame(rows, store.name),
      date: rows[rowAt ?? -1]?.frame ?? null,
      total: totalFrame(rows, totalYen),
    },
  };
}

/** Reads recognised text as a receipt. `today` only helps to choose between dates. */
export const readReceipt = (lines: readonly TextLine[], today?: Day): Reading =>
  readingOf(weighReadings(cleanLines(lines)), today);

/** The first reading indexes the words and the chains. This gets that done while the recogniser is still at work. */
export function prepareReader(): void {
  readReceipt(['商店', '牛乳 ¥100', '合計 ¥100'].map(text => ({text})));
}
