import {foldText} from '../text';
import {FileFault} from './faults';
import type {Layout} from './layout';
import {HEADER_DEPTH, type TableRow} from './table';

export interface Header {
  layout: Layout;
  row: TableRow;
  /** Where each of the layout's columns is in this file. */
  positions: Record<string, number>;
}

const MOST_COLUMNS = 200;

function match(layout: Layout, row: TableRow) {
  const headings = row.cells.slice(0, MOST_COLUMNS).map(foldText);
  const columns = Object.entries(layout.columns).map(([column, heading]) => ({
    column,
    heading,
    first: headings.indexOf(foldText(heading)),
    last: headings.lastIndexOf(foldText(heading)),
  }));
  const missing = columns.filter(({first}) => first < 0);
  return {layout, row, columns, missing, gap: missing.length / columns.length};
}

/** Finds the header by its headings, in any order and under any title. */
export function findHeader(table: TableRow[], layouts: Layout[]): Header {
  const [best] = table
    .slice(0, HEADER_DEPTH)
    .flatMap(row => layouts.map(layout => match(layout, row)))
    .filter(({gap}) => gap <= 0.5)
    .sort((a, b) => a.gap - b.gap || a.row.number - b.row.number);
  if (!best) {
    throw new FileFault('unknown_layout');
  }
  if (best.missing.length > 0) {
    throw new FileFault('missing_columns', {
      column: best.missing.map(({heading}) => heading).join(', '),
    });
  }
  const repeated = best.columns.find(({first, last}) => first !== last);
  if (repeated) {
    throw new FileFault('repeated_column', {column: repeated.heading});
  }
  return {
    layout: best.layout,
    row: best.row,
    positions: Object.fromEntries(
      best.columns.map(({column, first}) => [column, first]),
    ),
  };
}
