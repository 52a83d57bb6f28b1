import type {Import, KnownRows} from '../api/imports';
import {sumOf} from '../money';
import {isInPeriod} from '../periods';
import {isCard} from './formats';
import type {FileRow} from './layout';
import {forEachPaced, type Pause} from './pace';
import type {BookFile} from './read-file';
import {isContentKey, lookalikeKey} from './row-keys';

export interface RowLookup {
  findKnownRows(rowKeys: string[]): Promise<KnownRows>;
  listImports(): Promise<Import[]>;
}

export type Link = KnownRows['entries'][number];

/** By the row's present key. Null for a row that is known, but under no entry. */
type Links = Map<string, Link | null>;

export type LinkedFile = BookFile & {links: Links};

// Few enough that a phone reads each answer in one short stretch.
const ROWS_PER_QUERY = 2_500;

// Two people can spend a few days alike, as on a trip.
const SHORTEST_OVERLAP_ROWS = 20;

async function linksOf(rows: FileRow[], book: RowLookup, pause: Pause) {
  const links: Links = new Map();
  for (let at = 0; at < rows.length; at += ROWS_PER_QUERY) {
    await pause();
    const presentKeys = new Map<string, string>();
    for (const {key, releasedKey = key} of rows.slice(
      at,
      at + ROWS_PER_QUERY,
    )) {
      presentKeys.set(key, key).set(releasedKey, key);
    }
    const known = await book.findKnownRows([...presentKeys.keys()]);
    known.rowKeys.forEach(key => links.set(presentKeys.get(key) ?? key, null));
    for (const link of known.entries) {
      link.rowKeys.forEach(key => links.set(presentKeys.get(key) ?? key, link));
    }
  }
  return links;
}

/**
 * The rows that the file shares with imports of other files. Two downloads of one statement or book share
 * at least half of the smaller one, or half the rows of the days in which they overlap.
 */
async function sharedByChance(
  {rows, links}: LinkedFile,
  imports: Import[],
  pause: Pause,
): Promise<FileRow[]> {
  const shared = new Map(imports.map(({id}) => [id, [] as FileRow[]]));
  const rowsByDay = new Map<string, number>();
  await forEachPaced(rows, pause, row => {
    shared.get(links.get(row.key)?.importId ?? '')?.push(row);
    rowsByDay.set(row.date, (rowsByDay.get(row.date) ?? 0) + 1);
  });

  function rowsInDaysOf(some: FileRow[]) {
    const days = [...new Set(some.map(({date}) => date))].sort();
    const [from = '', to = ''] = [days[0], days.at(-1)];
    return sumOf([...rowsByDay], ([day, count]) =>
      isInPeriod(day, {from, to}) ? count : 0,
    );
  }

  return imports.flatMap(({id, entryCount}) => {
    const own = shared.get(id) ?? [];
    const isHalfOf = (count: number) => own.length * 2 >= count;
    return own.length === 0 ||
      isHalfOf(Math.min(entryCount, rows.length)) ||
      isHalfOf(Math.max(rowsInDaysOf(own), SHORTEST_OVERLAP_ROWS))
      ? []
      : own;
  });
}

/**
 * What the book remembers of each row. A row without an id is known by its content, so it can look like
 * another payer's, or like one on the card's previous statement. Such a lookalike gets a key of its own.
 */
export async function linkRows(
  file: BookFile,
  book: RowLookup,
  pause: Pause,
): Promise<LinkedFile> {
  const links = await linksOf(file.rows, book, pause);
  const linked = {...file, links};
  const shared =
    links.size > 0
      ? await sharedByChance(linked, await book.listImports(), pause)
      : [];

  const lookalikes = new Map<FileRow, FileRow>();
  await forEachPaced(shared, pause, row => {
    const link = links.get(row.key);
    if (!link || !isContentKey(row.key) || file.isHeldBack(row)) {
      return;
    }
    const payerId = file.payerOf?.(row);
    const key = lookalikeKey(row.key, payerId);
    const lookalike = {...row, key, releasedKey: undefined};
    if (payerId && link.payerId && payerId !== link.payerId) {
      lookalikes.set(row, lookalike);
    } else if (isCard(file.layout.format) && link.state !== 'deleted') {
      // It may be a second purchase or the next instalment, so the member decides.
      lookalikes.set(row, lookalike);
      links.set(key, {...link, state: 'paired'});
    }
  });
  if (lookalikes.size === 0) {
    return linked;
  }
  const own = await linksOf([...lookalikes.values()], book, pause);
  own.forEach((link, key) => links.set(key, link));
  return {...linked, rows: file.rows.map(row => lookalikes.get(row) ?? row)};
}
