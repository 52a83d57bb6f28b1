import {totalsOf, type Totals} from '../book/totals';
import type {Period} from '../periods';
import type {Draft} from './drafts';
import {RowFault} from './faults';
import type {
  Adjustment,
  FileCategory,
  FileRow,
  Format,
  Outcomes,
  SkipReason,
} from './layout';
import {forEachPaced, noPause, type Pause} from './pace';
import type {BookFile} from './read-file';

/** What importing a file would do to a book. */
export interface ImportPlan extends Totals {
  format: Format;
  drafts: Draft[];
  /** Null when there is nothing to add. */
  range: Period | null;
  /** The categories that the new entries use, each with how many entries. */
  categories: Map<FileCategory, number>;
  /** How many rows the book already has. */
  knownRows: number;
  skipped: Map<SkipReason, number>;
  /** In the order of their rows. */
  unreadable: RowFault[];
  /** The numbers of the new rows that were adjusted. */
  adjusted: Map<Adjustment, number[]>;
}

function tally(plan: ImportPlan, draft: Draft): void {
  plan.drafts.push(draft);
  const range = (plan.range ??= {from: draft.date, to: draft.date});
  range.from = draft.date < range.from ? draft.date : range.from;
  range.to = draft.date > range.to ? draft.date : range.to;
  const used = new Set(draft.lines.map(line => line.category));
  for (const category of draft.category ? used.add(draft.category) : used) {
    plan.categories.set(category, (plan.categories.get(category) ?? 0) + 1);
  }
}

/** Known rows are dropped before the rest are grouped, so an overlapping file adds only what is new. */
export async function planImport(
  file: BookFile,
  knownKeys: ReadonlySet<string> = new Set(),
  pause: Pause = noPause,
): Promise<ImportPlan> {
  const plan: ImportPlan = {
    format: file.layout.format,
    drafts: [],
    expenseYen: 0,
    incomeYen: 0,
    range: null,
    categories: new Map(),
    knownRows: 0,
    skipped: new Map(file.skipped),
    unreadable: [...file.unreadable],
    adjusted: new Map(),
  };
  const outcomes: Outcomes = {
    add: draft => tally(plan, draft),
    skip: (reason, rows) =>
      plan.skipped.set(reason, (plan.skipped.get(reason) ?? 0) + rows),
    refuse: fault => plan.unreadable.push(fault),
  };

  const groups = new Map<string, [FileRow, ...FileRow[]]>();
  const newRows = new Set<number>();
  await forEachPaced(file.rows, pause, row => {
    if (knownKeys.has(row.key)) {
      plan.knownRows += 1;
    } else if (file.spoiled.has(row.group)) {
      outcomes.refuse(new RowFault('entry_incomplete', {row: row.number}));
    } else {
      newRows.add(row.number);
      if (!groups.get(row.group)?.push(row)) {
        groups.set(row.group, [row]);
      }
    }
  });
  await forEachPaced(groups.values(), pause, rows =>
    file.layout.assemble(rows, outcomes),
  );

  for (const [adjustment, rows] of file.adjusted) {
    const numbers = [...rows].filter(number => newRows.has(number));
    if (numbers.length > 0) {
      plan.adjusted.set(adjustment, numbers);
    }
  }
  plan.unreadable.sort((a, b) => a.place.row - b.place.row);
  return {...plan, ...totalsOf(plan.drafts)};
}
