import {lineYen, type Line} from '../api/lines';
import {sumOf} from '../money';
import type {DraftLine} from '../receipt/draft';

export type LinesChange = (lines: readonly DraftLine[]) => DraftLine[];

/** A scanned code, with the product's name if it could be looked up. */
export interface Scan {
  barcode: string;
  name: string | null;
}

export const linesYen = (lines: readonly Line[]): number =>
  sumOf(lines, lineYen);

export const newLine = (id: string, categoryId: string): DraftLine => ({
  id,
  role: 'item',
  name: '',
  barcode: null,
  quantity: 1,
  unitPriceYen: 0,
  categoryId,
  taxRate: null,
  parentLineId: null,
  ocrConfidence: null,
  nameSource: 'manual',
  doubt: null,
});

/** A saved entry's lines, ready for the editor. */
export const reopenLines = (lines: readonly Line[]): DraftLine[] =>
  lines.map(line => ({...line, doubt: null}));

const goesWith = (id: string) => (line: Line) =>
  line.id === id || line.parentLineId === id;

/** As on paper: items first, each with its discounts, then what applies to the whole basket. */
function placeFor(line: Line, others: readonly Line[]): number {
  const after = (isBefore: (other: Line) => boolean) =>
    others.map(isBefore).lastIndexOf(true) + 1;
  if (line.parentLineId) {
    return after(goesWith(line.parentLineId));
  }
  return line.role === 'item'
    ? after(other => other.role === 'item' || other.parentLineId !== null)
    : others.length;
}

/** A discount whose item is gone applies to the whole basket. */
function withoutLostParents(lines: DraftLine[]): DraftLine[] {
  const items = new Set(
    lines.filter(line => line.role === 'item').map(line => line.id),
  );
  return lines.map(line =>
    line.parentLineId && !items.has(line.parentLineId)
      ? {...line, parentLineId: null}
      : line,
  );
}

/** Replaces the line of that id, or adds it. */
export function putLine(
  lines: readonly DraftLine[],
  line: DraftLine,
): DraftLine[] {
  const at = lines.findIndex(({id}) => id === line.id);
  const others = lines.filter(({id}) => id !== line.id);
  const stays = lines[at]?.parentLineId === line.parentLineId;
  others.splice(stays ? at : placeFor(line, others), 0, line);
  return withoutLostParents(others);
}

/** An item takes its own discounts with it. */
export const removeLine = (
  lines: readonly DraftLine[],
  id: string,
): DraftLine[] => lines.filter(line => !goesWith(id)(line));

/** Undoes `removeLine(before, id)` and keeps whatever else has changed since. */
export function restoreLine(
  lines: readonly DraftLine[],
  before: readonly DraftLine[],
  id: string,
): DraftLine[] {
  const restored = removeLine(lines, id);
  before.forEach((line, at) => {
    if (goesWith(id)(line)) {
      restored.splice(at, 0, line);
    }
  });
  return withoutLostParents(restored);
}

/** Puts the lines that `applies` picks, or all of them, in one category. */
export const withCategory = (
  lines: readonly DraftLine[],
  categoryId: string,
  applies: (line: Line) => boolean = () => true,
): DraftLine[] =>
  lines.map(line => (applies(line) ? {...line, categoryId} : line));

export const isNameDoubted = ({doubt}: DraftLine): boolean =>
  doubt?.startsWith('name_') ?? false;

/** The code is kept even without a name, since it still tells this product from others. */
export const withScan = (line: DraftLine, {barcode, name}: Scan): DraftLine =>
  name === null
    ? {...line, barcode}
    : {
        ...line,
        barcode,
        name,
        nameSource: 'barcode',
        doubt: isNameDoubted(line) ? null : line.doubt,
      };

/** The printed codes of the lines whose names are in doubt. */
export const codesToLookUp = (lines: readonly DraftLine[]): string[] => [
  ...new Set(lines.filter(isNameDoubted).flatMap(line => line.barcode ?? [])),
];

/** A name that the member has typed or confirmed is in no doubt, so it stays. */
export const withLookedUpName = (
  lines: readonly DraftLine[],
  scan: Scan,
): DraftLine[] =>
  lines.map(line =>
    line.barcode === scan.barcode && isNameDoubted(line)
      ? withScan(line, scan)
      : line,
  );

/** The rates that the receipt itself marks, lowest first. */
export const taxRatesOf = (lines: readonly Line[]): number[] =>
  [...new Set(lines.flatMap(line => line.taxRate ?? []))].sort((a, b) => a - b);
