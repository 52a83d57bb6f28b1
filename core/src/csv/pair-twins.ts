import type {BookedPurchase, TwinQuery} from '../api/imports';
import {addDays, daysBetween, type Day} from '../dates';
import {LIMITS} from '../limits';
import {areTwins, mayBeOnBoth, TWIN_DAYS} from '../twins/are-twins';
import type {FileEntry} from './file-entries';
import {isBook, type Format} from './formats';
import {forEachPaced, remembered, type Pause} from './pace';

export type FindPurchases = (query: TwinQuery) => Promise<BookedPurchase[]>;

// Few enough that a phone reads each answer in one short stretch.
const ENTRIES_PER_QUERY = 1_000;

const clamped = (day: Day) =>
  [LIMITS.firstDate, day, LIMITS.lastDate].sort()[1] ?? day;

/** The book's entries that are near enough in date and total to be twins of the file's, by id. */
export async function purchasesNear(
  fileEntries: readonly FileEntry[],
  find: FindPurchases,
  pause: Pause,
): Promise<Map<string, BookedPurchase>> {
  const totalsByDay = new Map<Day, number[]>();
  await forEachPaced(fileEntries, pause, ({date, totalYen}) => {
    if (!totalsByDay.get(date)?.push(totalYen)) {
      totalsByDay.set(date, [totalYen]);
    }
  });
  const wanted = [...totalsByDay.keys()]
    .sort()
    .flatMap(day => totalsByDay.get(day)?.map(yen => ({day, yen})) ?? []);

  const found = new Map<string, BookedPurchase>();
  for (let at = 0; at < wanted.length; at += ENTRIES_PER_QUERY) {
    await pause();
    const part = wanted.slice(at, at + ENTRIES_PER_QUERY);
    const purchases = await find({
      from: clamped(addDays(part[0]?.day ?? '', -TWIN_DAYS)),
      to: clamped(addDays(part.at(-1)?.day ?? '', TWIN_DAYS)),
      totalsYen: [...new Set(part.map(({yen}) => yen))],
    });
    purchases.forEach(purchase => found.set(purchase.id, purchase));
  }
  return found;
}

export const sourceOf = (fileEntry: FileEntry, format: Format): string =>
  fileEntry.statement ?? format;

/** An entry stands for one row of each source. A row of the same day may be that row, worded anew. */
const isFreeFor = ({pairs}: BookedPurchase, source: string, date: Day) =>
  pairs.every(pair =>
    pair.source === source
      ? pair.date === date
      : isBook(source) ||
        isBook(pair.source) ||
        mayBeOnBoth(source, pair.source),
  );

// Nearest first, and of two as near the earlier: a statement is late more often than a receipt.
const OFFSETS = Array.from({length: TWIN_DAYS}, (_, at) => [
  -at - 1,
  at + 1,
]).flat();

/** Gives a function that pairs a file's entries with these. No entry is paired twice, also across its calls. */
export async function twinPairer(
  purchases: Iterable<BookedPurchase>,
  format: Format,
  pause: Pause,
): Promise<
  (fileEntries: FileEntry[]) => Promise<Map<FileEntry, BookedPurchase>>
> {
  const dayNumber = remembered(day => daysBetween(LIMITS.firstDate, day));
  const slotOf = ({date, totalYen}: FileEntry | BookedPurchase, offset = 0) =>
    `${totalYen} ${dayNumber(date) + offset}`;
  const free = new Map<string, Set<BookedPurchase>>();
  let hasStatement = !isBook(format);
  await forEachPaced(purchases, pause, purchase => {
    hasStatement ||= Boolean(purchase.statement);
    const slot = slotOf(purchase);
    free.set(slot, (free.get(slot) ?? new Set()).add(purchase));
  });

  return async fileEntries => {
    const twins = new Map<FileEntry, BookedPurchase>();
    const pass = (offset: number, needsSameDetail = false) =>
      forEachPaced(free.size > 0 ? fileEntries : [], pause, fileEntry => {
        const slot = twins.has(fileEntry)
          ? null
          : free.get(slotOf(fileEntry, offset));
        for (const purchase of slot ?? []) {
          if (
            !(
              needsSameDetail && !fileEntry.storeName !== !purchase.storeName
            ) &&
            isFreeFor(purchase, sourceOf(fileEntry, format), fileEntry.date) &&
            areTwins(fileEntry, purchase)
          ) {
            twins.set(fileEntry, purchase);
            slot?.delete(purchase);
            return;
          }
        }
      });
    // A record with no shop suits any other, so it must not take the entry that a named one needs.
    await pass(0, true);
    for (const offset of hasStatement ? [0, ...OFFSETS] : [0]) {
      await pass(offset);
    }
    return twins;
  };
}
