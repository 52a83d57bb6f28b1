import type {BookedPurchase, TwinPair} from '../api/imports';
import {totalsOf, type Totals} from '../book/totals';
import type {Period} from '../periods';
import type {FileEntry} from './file-entries';
import type {RowFault} from './faults';
import type {Format} from './formats';
import type {Adjustment, FileCategory, SkipReason} from './layout';
import {linkRows, type RowLookup} from './link-rows';
import {forEachPaced, noPause, type Pause} from './pace';
import {
  purchasesNear,
  sourceOf,
  twinPairer,
  type FindPurchases,
} from './pair-twins';
import type {BookFile} from './read-file';
import {sortRows, type SortedRows} from './sort-rows';

/** What an import asks of the book. */
export interface BookLookup extends RowLookup {
  findBookedPurchases: FindPurchases;
}

const EMPTY_BOOK: BookLookup = {
  findKnownRows: async () => ({rowKeys: [], entries: []}),
  findBookedPurchases: async () => [],
  listImports: async () => [],
};

/** A purchase that is added only if the member lets it in. */
export interface LeftOut {
  fileEntry: FileEntry;
  /** `missing`: release 1.0.0 imported it, and the book has nothing like it now. */
  reason: 'twin' | 'deleted' | 'missing';
  twin?: BookedPurchase;
  /** What the book should keep of a twin that it does not know yet. */
  pair?: TwinPair;
}

/** What importing a file would do to a book. The totals hold special entries, but none that is not counted. */
export interface ImportPlan extends Totals {
  format: Format;
  fileEntries: FileEntry[];
  leftOut: LeftOut[];
  /** Null when there is nothing to add. */
  range: Period | null;
  /** The categories that new entries may use, each with how many do. */
  categories: Map<FileCategory, number>;
  /** How many of the new entries are not counted. */
  excluded: number;
  /** How many rows the book already has, beside those that are left out. */
  knownRows: number;
  skipped: Map<SkipReason, number>;
  /** In the order of their rows. */
  unreadable: RowFault[];
  /** The numbers of the new rows that were adjusted. */
  adjusted: Map<Adjustment, number[]>;
}

function countCategories(
  plan: ImportPlan,
  fileEntry: FileEntry,
  entries: number,
) {
  const used = new Set(fileEntry.lines.map(line => line.category));
  for (const category of fileEntry.category
    ? used.add(fileEntry.category)
    : used) {
    const before = plan.categories.get(category) ?? 0;
    plan.categories.set(category, before + entries);
  }
}

function tally(plan: ImportPlan, fileEntry: FileEntry): void {
  const {date} = fileEntry;
  const {from, to} = plan.range ?? {from: date, to: date};
  const {expenseYen, incomeYen} = totalsOf([fileEntry], 'year');
  plan.fileEntries.push(fileEntry);
  plan.range = {from: date < from ? date : from, to: date > to ? date : to};
  plan.expenseYen += expenseYen;
  plan.incomeYen += incomeYen;
  plan.excluded += Number(fileEntry.counting === 'excluded');
  countCategories(plan, fileEntry, 1);
}

/** Rows that the book knows claim their entries first, so that a second fare is no twin of the first. */
async function settleTwins(
  plan: ImportPlan,
  {fresh, unlinked, deleted, paired, claimed}: SortedRows,
  find: FindPurchases,
  pause: Pause,
): Promise<void> {
  const known = [...unlinked, ...deleted];
  const near = await purchasesNear(
    [...fresh, ...known, ...paired.keys()],
    find,
    pause,
  );
  const pairUp = await twinPairer(
    [...near.values()].filter(({id}) => !claimed.has(id)),
    plan.format,
    pause,
  );
  const leaveOut = (left: LeftOut) => {
    plan.leftOut.push(left);
    plan.knownRows -= left.pair ? 0 : left.fileEntry.rowKeys.length;
    countCategories(plan, left.fileEntry, 0);
  };

  const knownTwins = await pairUp(known);
  const freshKeys = new Set<string>();
  await forEachPaced(fresh, pause, ({rowKeys}) =>
    rowKeys.forEach(key => freshKeys.add(key)),
  );
  await forEachPaced(unlinked, pause, fileEntry => {
    if (knownTwins.has(fileEntry)) {
      // The book has the whole purchase, so any row of it that looks new was only edited.
      plan.knownRows += fileEntry.rowKeys.filter(key =>
        freshKeys.delete(key),
      ).length;
    } else if (!fileEntry.rowKeys.some(key => freshKeys.has(key))) {
      leaveOut({fileEntry, reason: 'missing'});
    }
  });
  await forEachPaced(deleted, pause, fileEntry => {
    const twin = knownTwins.get(fileEntry);
    leaveOut({fileEntry, twin, reason: twin ? 'twin' : 'deleted'});
  });
  await forEachPaced(paired, pause, ([fileEntry, id]) =>
    leaveOut({fileEntry, twin: near.get(id), reason: 'twin'}),
  );

  const unseen = fresh.filter(({rowKeys: [key = '']}) => freshKeys.has(key));
  const twins = await pairUp(unseen);
  await forEachPaced(unseen, pause, fileEntry => {
    const twin = twins.get(fileEntry);
    if (!twin) {
      return tally(plan, fileEntry);
    }
    const {date, rowKeys} = fileEntry;
    const source = sourceOf(fileEntry, plan.format);
    const pair = {entryId: twin.id, source, date, rowKeys};
    leaveOut({fileEntry, twin, pair, reason: 'twin'});
  });
}

/** The rows of the new entries that were adjusted, by how. */
async function adjustedRows(
  file: BookFile,
  fileEntries: FileEntry[],
  pause: Pause,
) {
  const adjusted = new Map<Adjustment, number[]>();
  const keys = new Set<string>();
  await forEachPaced(
    file.adjusted.size > 0 ? fileEntries : [],
    pause,
    fileEntry => fileEntry.rowKeys.forEach(key => keys.add(key)),
  );
  for (const [adjustment, numbers] of file.adjusted) {
    await forEachPaced(file.rows, pause, ({number, key}) => {
      const isNew = numbers.has(number) && keys.has(key);
      if (isNew && !adjusted.get(adjustment)?.push(number)) {
        adjusted.set(adjustment, [number]);
      }
    });
  }
  return adjusted;
}

export async function planImport(
  file: BookFile,
  book: BookLookup = EMPTY_BOOK,
  pause: Pause = noPause,
): Promise<ImportPlan> {
  const skipped = new Map(file.skipped);
  const unreadable = [...file.unreadable];
  const linked = await linkRows(file, book, pause);
  const sorted = await sortRows(
    linked,
    {
      skip: (reason, rows) =>
        skipped.set(reason, (skipped.get(reason) ?? 0) + rows),
      refuse: fault => unreadable.push(fault),
    },
    pause,
  );
  const plan: ImportPlan = {
    format: file.layout.format,
    fileEntries: [],
    leftOut: [],
    expenseYen: 0,
    incomeYen: 0,
    range: null,
    categories: new Map(),
    excluded: 0,
    knownRows: sorted.knownRows,
    skipped,
    unreadable: unreadable.sort((a, b) => a.place.row - b.place.row),
    adjusted: new Map(),
  };
  await settleTwins(plan, sorted, book.findBookedPurchases, pause);
  return {
    ...plan,
    adjusted: await adjustedRows(linked, plan.fileEntries, pause),
  };
}

/** The plan once the member has let these in. */
export function withLetIn(
  offered: ImportPlan,
  letIn: ReadonlySet<LeftOut>,
): ImportPlan {
  const plan = {
    ...offered,
    fileEntries: [...offered.fileEntries],
    leftOut: offered.leftOut.filter(left => !letIn.has(left)),
    categories: new Map(offered.categories),
  };
  letIn.forEach(({fileEntry}) => tally(plan, {...fileEntry, letIn: true}));
  return plan;
}
