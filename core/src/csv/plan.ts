import type {BookedPurchase, TwinPair} from '../api/imports';
import {totalsOf, type Totals} from '../book/totals';
import type {Period} from '../periods';
import type {Draft} from './drafts';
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
  draft: Draft;
  /** `missing`: release 1.0.0 imported it, and the book has nothing like it now. */
  reason: 'twin' | 'deleted' | 'missing';
  twin?: BookedPurchase;
  /** What the book should keep of a twin that it does not know yet. */
  pair?: TwinPair;
}

/** What importing a file would do to a book. The totals hold special entries, but none that is not counted. */
export interface ImportPlan extends Totals {
  format: Format;
  drafts: Draft[];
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

function countCategories(plan: ImportPlan, draft: Draft, entries: number) {
  const used = new Set(draft.lines.map(line => line.category));
  for (const category of draft.category ? used.add(draft.category) : used) {
    const before = plan.categories.get(category) ?? 0;
    plan.categories.set(category, before + entries);
  }
}

function tally(plan: ImportPlan, draft: Draft): void {
  const {date} = draft;
  const {from, to} = plan.range ?? {from: date, to: date};
  const {expenseYen, incomeYen} = totalsOf([draft], 'year');
  plan.drafts.push(draft);
  plan.range = {from: date < from ? date : from, to: date > to ? date : to};
  plan.expenseYen += expenseYen;
  plan.incomeYen += incomeYen;
  plan.excluded += Number(draft.counting === 'excluded');
  countCategories(plan, draft, 1);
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
    plan.knownRows -= left.pair ? 0 : left.draft.rowKeys.length;
    countCategories(plan, left.draft, 0);
  };

  const knownTwins = await pairUp(known);
  const freshKeys = new Set<string>();
  await forEachPaced(fresh, pause, ({rowKeys}) =>
    rowKeys.forEach(key => freshKeys.add(key)),
  );
  await forEachPaced(unlinked, pause, draft => {
    if (knownTwins.has(draft)) {
      // The book has the whole purchase, so any row of it that looks new was only edited.
      plan.knownRows += draft.rowKeys.filter(key =>
        freshKeys.delete(key),
      ).length;
    } else if (!draft.rowKeys.some(key => freshKeys.has(key))) {
      leaveOut({draft, reason: 'missing'});
    }
  });
  await forEachPaced(deleted, pause, draft => {
    const twin = knownTwins.get(draft);
    leaveOut({draft, twin, reason: twin ? 'twin' : 'deleted'});
  });
  await forEachPaced(paired, pause, ([draft, id]) =>
    leaveOut({draft, twin: near.get(id), reason: 'twin'}),
  );

  const unseen = fresh.filter(({rowKeys: [key = '']}) => freshKeys.has(key));
  const twins = await pairUp(unseen);
  await forEachPaced(unseen, pause, draft => {
    const twin = twins.get(draft);
    if (!twin) {
      return tally(plan, draft);
    }
    const {date, rowKeys} = draft;
    const source = sourceOf(draft, plan.format);
    const pair = {entryId: twin.id, source, date, rowKeys};
    leaveOut({draft, twin, pair, reason: 'twin'});
  });
}

/** The rows of the new entries that were adjusted, by how. */
async function adjustedRows(file: BookFile, drafts: Draft[], pause: Pause) {
  const adjusted = new Map<Adjustment, number[]>();
  const keys = new Set<string>();
  await forEachPaced(file.adjusted.size > 0 ? drafts : [], pause, draft =>
    draft.rowKeys.forEach(key => keys.add(key)),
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
    drafts: [],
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
  return {...plan, adjusted: await adjustedRows(linked, plan.drafts, pause)};
}

/** The plan once the member has let these in. */
export function withLetIn(
  offered: ImportPlan,
  letIn: ReadonlySet<LeftOut>,
): ImportPlan {
  const plan = {
    ...offered,
    drafts: [...offered.drafts],
    leftOut: offered.leftOut.filter(left => !letIn.has(left)),
    categories: new Map(offered.categories),
  };
  letIn.forEach(({draft}) => tally(plan, {...draft, letIn: true}));
  return plan;
}
