import {lineYen} from '../api/lines';
import type {DraftLine, OtherTotal, ReceiptDraft} from '../receipt/draft';
import {isNameDoubted, linesYen, putLine, removeLine} from './lines';

/** Tills round tax in their own ways. */
const TOLERATED_YEN = 1;
/** Further than this share from the lines, a printed total is more likely misread than they are. */
const TRUSTED_GAP = 0.2;

type Totalled = Pick<
  ReceiptDraft,
  'lines' | 'printedTotalYen' | 'totalDoubted' | 'otherTotal'
>;

/** An amount that a receipt could be registered at. */
export interface TotalChoice {
  yen: number;
  from: 'lines' | 'printed';
}

/** What the lines lack of the printed total. */
export const missingYen = ({lines, printedTotalYen}: Totalled): number =>
  printedTotalYen === null ? 0 : printedTotalYen - linesYen(lines);

export const isMismatch = (draft: Totalled): boolean =>
  Math.abs(missingYen(draft)) > TOLERATED_YEN;

/** What the printed total may be, the likelier first. */
export const printedReadings = ({
  printedTotalYen,
  totalDoubted,
  otherTotal,
}: Totalled): number[] => [
  ...(printedTotalYen === null ? [] : [printedTotalYen]),
  ...(totalDoubted && otherTotal ? [otherTotal.printedTotalYen] : []),
];

/** The answers to the question that Register asks, the main one first. Empty if there is nothing to ask. */
export function totalChoices(draft: Totalled): TotalChoice[] {
  if (!draft.totalDoubted && !isMismatch(draft)) {
    return [];
  }
  const asItIs: TotalChoice = {yen: linesYen(draft.lines), from: 'lines'};
  const printed = printedReadings(draft)
    .filter(yen => Math.abs(yen - asItIs.yen) > TOLERATED_YEN)
    .map((yen): TotalChoice => ({yen, from: 'printed'}));
  const trustsPrinted =
    !draft.totalDoubted &&
    Math.abs(missingYen(draft)) <= asItIs.yen * TRUSTED_GAP;
  return trustsPrinted ? [...printed, asItIs] : [asItIs, ...printed];
}

/** Changes what the two readings differ in, and keeps all else that the member has added, removed or corrected. */
function rereadLines(
  lines: readonly DraftLine[],
  {lines: reading, insteadOf}: OtherTotal,
): DraftLine[] {
  const byId = (all: readonly DraftLine[]) =>
    new Map(all.map(line => [line.id, line]));
  const [now, first] = [byId(lines), byId(insteadOf)];
  const reread = [...first.keys()]
    .filter(id => !now.has(id))
    .reduce(removeLine, reading)
    .map(read => {
      const own = now.get(read.id) ?? read;
      const isShared = lineYen(first.get(read.id) ?? read) === lineYen(read);
      const {quantity, unitPriceYen} = isShared ? own : read;
      return {
        ...own,
        quantity,
        unitPriceYen,
        doubt: isNameDoubted(own) ? own.doubt : null,
      };
    });
  return lines
    .filter(({id, role}) => !first.has(id) && role !== 'adjustment')
    .reduce(putLine, reread);
}

/** The member has said what the paper prints. If that is the other reading, the two change places. */
export function withPrintedTotal(
  {lines, printedTotalYen, otherTotal}: Totalled,
  yen: number,
): Totalled {
  const settled = {printedTotalYen: yen, totalDoubted: false};
  if (otherTotal?.printedTotalYen !== yen) {
    return {...settled, lines, otherTotal};
  }
  const reread = rereadLines(lines, otherTotal);
  return {
    ...settled,
    lines: reread,
    otherTotal:
      printedTotalYen === null
        ? null
        : {printedTotalYen, lines, insteadOf: reread},
  };
}

/** Makes the lines come to the printed total. `blank` becomes the adjustment, unless there is one to change. */
export function matchPrintedTotal(
  lines: readonly DraftLine[],
  printedYen: number,
  blank: DraftLine,
): DraftLine[] {
  const adjustment = lines.find(line => line.role === 'adjustment') ?? blank;
  const unitPriceYen = printedYen - linesYen(lines) + lineYen(adjustment);
  return unitPriceYen === 0
    ? removeLine(lines, adjustment.id)
    : putLine(lines, {
        ...adjustment,
        role: 'adjustment',
        quantity: 1,
        unitPriceYen,
      });
}
