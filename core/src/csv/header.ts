import {foldText} from '../text';
import {FileFault} from './faults';
import {REFUSED_HEADINGS} from './formats';
import type {Layout} from './layout';
import {remembered} from './pace';
import {HEADER_DEPTH, type TableRow} from './table';

export interface Header {
  layout: Layout;
  /** Its row, or 0 in a file that has none. */
  number: number;
  width: number;
  /** Where each of the layout's columns is in this file. */
  positions: Record<string, number>;
}

const MOST_COLUMNS = 200;

const ownHeading = remembered(heading => foldText(heading.replace('…', '')));

const folded = ({number, cells}: TableRow): TableRow => ({
  number,
  cells: cells.slice(0, MOST_COLUMNS).map(foldText),
});

function placesOf(heading: string, {cells}: TableRow): number[] {
  const wanted = ownHeading(heading);
  const isStart = heading.endsWith('…');
  return [...cells.keys()].filter(at =>
    isStart ? cells[at]?.startsWith(wanted) : cells[at] === wanted,
  );
}

function match(layout: Layout, row: TableRow) {
  const columns = Object.entries(layout.columns).map(
    ([column, heading = '']) => ({
      column,
      heading,
      places: placesOf(heading, row),
    }),
  );
  const positions = Object.fromEntries(
    columns.flatMap(({column, places}) => places.map(at => [column, at])),
  );
  const needed = columns.filter(
    ({column}) => !layout.optional?.includes(column),
  );
  const marks = layout.marks ?? [];
  const missing = [...needed.map(({heading}) => heading), ...marks].filter(
    heading => placesOf(heading, row).length === 0,
  );
  return {
    header: {layout, number: row.number, width: row.cells.length, positions},
    isReadable: needed.every(({places}) => places.length === 1),
    missing,
    repeated: columns.find(({places}) => places.length > 1)?.heading,
    gap: missing.length / (needed.length + marks.length),
  };
}

const columnFault = (
  code: FileFault['code'],
  {layout}: Header,
  headings = '',
) =>
  new FileFault(code, {
    format: layout.format,
    column: headings.replace(/…/g, ''),
  });

function headlessHeader(top: TableRow[], layouts: Layout[]) {
  for (const layout of layouts) {
    const {order = [], sign} = layout.headless ?? {};
    if (top.some(({cells}) => sign?.test(cells.join('|')))) {
      const positions = Object.fromEntries(
        order.flatMap((column, at) => (column ? [[column, at]] : [])),
      );
      return {layout, number: 0, width: order.length, positions};
    }
  }
}

/** Finds the header by its headings, in any order and under any title. A near miss is named, never guessed at. */
export function findHeader(table: TableRow[], layouts: Layout[]): Header {
  const top = table.slice(0, HEADER_DEPTH).map(folded);
  const [best] = top
    .flatMap(row =>
      layouts.flatMap(layout => (layout.headless ? [] : match(layout, row))),
    )
    .filter(({gap}) => gap < 0.5)
    .sort((a, b) => a.gap - b.gap || a.header.number - b.header.number);
  if (best?.gap === 0 && !best.repeated) {
    return best.header;
  }
  const headless = headlessHeader(top, layouts);
  if (headless) {
    return headless;
  }
  const [format] =
    REFUSED_HEADINGS.find(([, headings]) =>
      top.some(row => headings.every(one => placesOf(one, row).length > 0)),
    ) ?? [];
  if (format) {
    throw new FileFault('refused_layout', {format});
  }
  if (!best) {
    throw new FileFault('unknown_layout');
  }
  throw best.gap > 0
    ? columnFault('missing_columns', best.header, best.missing.join(', '))
    : columnFault('repeated_column', best.header, best.repeated);
}

/** The header that holds below a second one. If that moves any column, it must have them all. */
export function headerAfter(row: TableRow, before: Header): Header {
  const {header, isReadable, missing} = match(before.layout, folded(row));
  const hasMoved = Object.entries(header.positions).some(
    ([column, at]) => before.positions[column] !== at,
  );
  if (hasMoved && !isReadable) {
    throw columnFault('missing_columns', header, missing.join(', '));
  }
  return hasMoved ? header : before;
}
