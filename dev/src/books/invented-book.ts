import type {MemberApi} from '@tsumoreshi/app/src/services/backend';
import type {Category} from '@tsumoreshi/core/api/categories';
import type {EntryContent} from '@tsumoreshi/core/api/entries';
import {OWN_ROW_PREFIX, type ImportedEntry} from '@tsumoreshi/core/api/imports';
import {uncategorisedOf} from '@tsumoreshi/core/book/categories';
import {STARTER_CATEGORIES} from '@tsumoreshi/core/book/starter-categories';
import {addDays, daysBetween, type Day} from '@tsumoreshi/core/dates';
import {LIMITS} from '@tsumoreshi/core/limits';
import {newestFirst} from '@tsumoreshi/core/search/newest-first';
import {v4, v5} from 'uuid';
import {seededRandom} from '../random';
import type {Inventor, PriceRise} from './invented-basket';
import {billsAndPayOn, everydayEntry} from './invented-entries';

type InventedEntry = EntryContent & {id: string};

interface BookPlan {
  /** The member's own, from `listCategories`. */
  categories: readonly Category[];
  from: Day;
  to: Day;
  seed: number;
  /** Exactly this many, spread evenly over the days. */
  entries?: number;
  /** Exactly this many in every entry, discounts and tax included. */
  linesPerEntry?: number;
  priceRises?: readonly PriceRise[];
  /** Entries for that day, besides its bills and pay. */
  eventsOn?: (inventor: Inventor, date: Day) => EntryContent[];
}

const EVERYDAY_ENTRIES_A_DAY = 2;

/** An invented household's entries, oldest first. The same plan always gives the same book. */
export function inventBook({
  categories,
  from,
  to,
  seed,
  entries,
  linesPerEntry,
  priceRises,
  eventsOn = () => [],
}: BookPlan): InventedEntry[] {
  // Ids derive from one of the member's own, so that members with the same seed can share a server.
  const namespace = uncategorisedOf(categories, 'expense').id;
  let ids = 0;
  const inventor: Inventor = {
    random: seededRandom(seed),
    priceRises,
    newId: () => v5(`${seed}:${from}:${ids++}`, namespace),
    categoryId: key =>
      (
        categories.find(category => category.starterKey === key) ??
        uncategorisedOf(categories, STARTER_CATEGORIES[key].kinds[0])
      ).id,
  };

  const days = daysBetween(from, to) + 1;
  const monthly = Array.from({length: days}, (_, at) => addDays(from, at))
    .flatMap(date => [
      ...billsAndPayOn(inventor, date, linesPerEntry),
      ...eventsOn(inventor, date),
    ])
    .slice(0, entries);
  const count =
    entries === undefined
      ? days * EVERYDAY_ENTRIES_A_DAY
      : entries - monthly.length;
  const everyday = Array.from({length: count}, (_, at) => {
    const day =
      entries === undefined
        ? inventor.random.whole(0, days - 1)
        : Math.floor((at * days) / count);
    return everydayEntry(inventor, addDays(from, day), linesPerEntry);
  });
  return [...monthly, ...everyday]
    .sort((a, b) => newestFirst(b, a))
    .map(entry => ({...entry, id: inventor.newId()}));
}

export const SEED_FILE_NAME = 'household.csv';

const EMPTY_BATCH_BYTES = JSON.stringify({entries: []}).length;

/** Loads entries as one import, so they earn no points and may be of any age. */
export async function seedBook(
  api: Pick<MemberApi, 'startImport' | 'addImportedEntries'>,
  entries: readonly InventedEntry[],
): Promise<void> {
  const {id} = await api.startImport({
    id: v4(),
    fileName: SEED_FILE_NAME,
    categories: [],
  });
  let batch: ImportedEntry[] = [];
  let bytes = EMPTY_BATCH_BYTES;
  for (const entry of entries) {
    const row = {...entry, rowKeys: [OWN_ROW_PREFIX + entry.id]};
    const size = Buffer.byteLength(`${JSON.stringify(row)},`);
    if (bytes + size > LIMITS.jsonBytes) {
      await api.addImportedEntries(id, batch);
      batch = [];
      bytes = EMPTY_BATCH_BYTES;
    }
    batch.push(row);
    bytes += size;
  }
  if (batch.length > 0) {
    await api.addImportedEntries(id, batch);
  }
}
