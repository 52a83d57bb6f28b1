import type {FileEntry} from './file-entries';
import {RowFault} from './faults';
import type {FileRow, Outcomes} from './layout';
import type {Link, LinkedFile} from './link-rows';
import {forEachPaced, type Pause} from './pace';

type Rows = [FileRow, ...FileRow[]];

/** A file's purchases, by what the book remembers of their rows. */
export interface SortedRows {
  fresh: FileEntry[];
  /** Imported by release 1.0.0, which did not keep what became of them. Each includes any fresh rows of its group. */
  unlinked: FileEntry[];
  deleted: FileEntry[];
  /** Left out before, each with its twin's id. */
  paired: Map<FileEntry, string>;
  /** The entries that the file's known rows stand for. */
  claimed: Set<string>;
  knownRows: number;
}

const isRows = (rows: FileRow[]): rows is Rows => rows.length > 0;

/** Known rows are set apart before the rest are grouped, so an overlapping file adds only what is new. */
export async function sortRows(
  file: LinkedFile,
  {skip, refuse}: Omit<Outcomes, 'add'>,
  pause: Pause,
): Promise<SortedRows> {
  const {links} = file;
  const sorted: SortedRows = {
    fresh: [],
    unlinked: [],
    deleted: [],
    paired: new Map(),
    claimed: new Set(),
    knownRows: 0,
  };

  const groups = new Map<string, {rows: Rows; link?: Link | null}>();
  await forEachPaced(file.rows, pause, row => {
    const link = links.get(row.key);
    sorted.knownRows += Number(link !== undefined);
    if (link) {
      sorted.claimed.add(link.id);
    }
    if (file.isHeldBack(row)) {
      if (link === undefined) {
        refuse(new RowFault('entry_incomplete', {row: row.number}));
      }
    } else if (link?.state !== 'added') {
      const group = link ? link.id + row.group : row.group;
      if (!groups.get(group)?.rows.push(row)) {
        groups.set(group, {rows: [row], link});
      }
    }
  });

  const assembleKnown = (rows: Rows, add: Outcomes['add']) =>
    file.layout.assemble(rows, {add, skip() {}, refuse() {}});
  const addFresh = (fileEntry: FileEntry) => sorted.fresh.push(fileEntry);
  await forEachPaced(groups.values(), pause, ({rows, link}) => {
    const fresh = rows.filter(row => !links.has(row.key));
    if (isRows(fresh)) {
      file.layout.assemble(fresh, {add: addFresh, skip, refuse});
    }
    if (link?.state === 'paired') {
      assembleKnown(rows, fileEntry => sorted.paired.set(fileEntry, link.id));
    } else if (fresh.length < rows.length) {
      const fileEntries = link ? sorted.deleted : sorted.unlinked;
      assembleKnown(rows, fileEntry => fileEntries.push(fileEntry));
    }
  });
  return sorted;
}
