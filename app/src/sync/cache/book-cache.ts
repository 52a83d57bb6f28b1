import {notifyManager, type QueryClient} from '@tanstack/query-core';
import type {Corrections} from '@tsumoreshi/core/api/corrections';
import type {Entry} from '@tsumoreshi/core/api/entries';
import {monthOf, type MonthKey} from '@tsumoreshi/core/dates';
import {mergeCorrections} from '@tsumoreshi/core/receipt/corrections';
import {dequal} from 'dequal/lite';
import {createMutex} from '../../utils/mutex';
import {namesUnder, OWN_BOOK} from '../storage-keys';
import {
  latestCopies,
  monthAfter,
  recordsAfter,
  unreadableEntries,
  type BookRecords,
  type FeedPage,
  type Month,
} from './apply-changes';
import {readFormat1} from './cache-format-1';
import type {CacheStore} from './cache-store';
import {createCachedValues} from './cached-values';

export const NO_CORRECTIONS: Corrections = {stores: [], items: []};

/** Stored beside each month, so that a change finds its month without every month being read. */
type MonthIndex = Omit<Month, 'entries'> & {ids: string[]};

export type BookCache = ReturnType<typeof createBookCache>;

/** The server's copy of one book. Its records, corrections and months all stand at one cursor of the feed. */
export function createBookCache(
  client: QueryClient,
  store: CacheStore,
  bookKey: string,
) {
  const values = createCachedValues(client, store, bookKey);
  const runExclusive = createMutex();
  /** Undefined until it has been read, and null for a book that is not cached. */
  let records: BookRecords | null | undefined;
  let indexes: Map<MonthKey, MonthIndex> | undefined;

  const readMonth = (month: MonthKey) =>
    values.read<Month>(`month/${month}`, 'entries');
  const readCorrections = async () =>
    (await values.read<Corrections>('corrections', 'items')) ?? NO_CORRECTIONS;
  const indexOf = ({entries, ...rest}: Month): MonthIndex => ({
    ...rest,
    ids: entries.map(({id}) => id),
  });

  function setRecords(next: BookRecords) {
    if (!dequal(next, records)) {
      values.set('records', (records = next));
    }
  }

  function setMonth(month: MonthKey, value: Month) {
    const index = indexOf(value);
    indexes?.set(month, index);
    values.set(`index/${month}`, index);
    values.set(`month/${month}`, value);
  }

  async function open() {
    const stored = await values.read<BookRecords>('records', 'categories');
    const old = !stored && bookKey === OWN_BOOK && (await readFormat1(store));
    records = stored ?? null;
    if (old) {
      setRecords(old.records);
      values.set('corrections', old.corrections ?? NO_CORRECTIONS);
      old.months.forEach((value, month) => setMonth(month, value));
      await values
        .save()
        .then(old.remove)
        .catch(() => {});
    }
  }

  const whenOpen = <Result>(job: () => Result | Promise<Result>) =>
    runExclusive(async () => {
      if (records === undefined) {
        await open();
      }
      return job();
    });

  async function readIndexes() {
    if (!indexes) {
      const read = new Map<MonthKey, MonthIndex>();
      for (const month of namesUnder('month/', await values.names())) {
        const index =
          (await values.read<MonthIndex>(`index/${month}`, 'ids')) ??
          (await readMonth(month).then(value => value && indexOf(value)));
        if (index) {
          read.set(month, index);
        }
      }
      indexes = read;
    }
    return indexes;
  }

  async function readMonths(
    isWanted: (month: MonthKey, index: MonthIndex) => boolean,
  ) {
    const months = new Map<MonthKey, Month>();
    for (const [month, index] of await readIndexes()) {
      const value = isWanted(month, index) && (await readMonth(month));
      if (value) {
        months.set(month, value);
      }
    }
    return months;
  }

  const latestIn = (months: (Month | undefined)[], id: string) =>
    latestCopies(
      months.flatMap(month => month?.entries.find(one => one.id === id) ?? []),
    )[0];

  return {
    queryKey: values.queryKey,
    keyOf: values.keyOf,
    records: () => whenOpen(() => records ?? undefined),
    corrections: () => whenOpen(readCorrections),
    month: (month: MonthKey) => whenOpen(() => readMonth(month)),
    everyMonth: () => whenOpen(() => readMonths(() => true)),
    indexes: () => whenOpen(readIndexes),

    /** Looks only at the months in memory. */
    peekEntry: (id: string): Entry | undefined =>
      latestIn(
        namesUnder('month/', values.namesInMemory()).map(month =>
          values.peek(`month/${month}`),
        ),
        id,
      ),

    findEntries: (ids: Set<string>) =>
      whenOpen(async () => {
        const months = await readMonths((_month, index) =>
          index.ids.some(id => ids.has(id)),
        );
        return latestCopies(
          [...months.values()].flatMap(({entries}) =>
            entries.filter(({id}) => ids.has(id)),
          ),
        );
      }),

    /** Moves the whole cache on by one page of the feed, which was asked for when the records were `asked`. */
    apply: (page: FeedPage, asked: BookRecords) =>
      whenOpen(async () => {
        const ids = new Set(
          [...page.entries, ...page.deleted].map(({id}) => id),
        );
        const dated = new Set(page.entries.map(({date}) => monthOf(date)));
        const touched =
          ids.size + page.unreadable.length === 0
            ? []
            : await readMonths(
                (month, index) =>
                  dated.has(month) ||
                  index.ids.some(id => ids.has(id)) ||
                  unreadableEntries(page, month).length > 0,
              );
        const {stores, items} = page.corrections;
        const known =
          stores.length + items.length > 0 && (await readCorrections());
        const held = records ?? asked;
        // The profile has no revision, so one that was set while the page was on its way stays.
        const profile = dequal(held.profile, asked.profile)
          ? page.profile
          : held.profile;

        notifyManager.batch(() => {
          setRecords(recordsAfter({...page, profile}, held));
          for (const [month, value] of touched) {
            setMonth(month, monthAfter(page, month, value));
          }
          if (known) {
            values.set(
              'corrections',
              mergeCorrections(known, page.corrections),
            );
          }
        });
      }),

    /** Starts a new generation from a snapshot. Months stay on show until they have been downloaded again. */
    restart: (snapshot: FeedPage, months?: Map<MonthKey, Month>) =>
      whenOpen(() => {
        setRecords(recordsAfter(snapshot));
        values.set('corrections', snapshot.corrections);
        months?.forEach((value, month) => setMonth(month, value));
      }),

    amendRecords: (change: Partial<BookRecords>) =>
      whenOpen(() => records && setRecords({...records, ...change})),

    /** Takes a downloaded month only if it stands where the rest of the cache does, and says whether it did. */
    addMonth: (month: MonthKey, value: Month, cursor: string) =>
      whenOpen(() => {
        if (records?.cursor !== cursor) {
          return false;
        }
        setMonth(month, {...value, generation: records.generation});
        return true;
      }),

    /** Rejects unless storage now has everything. */
    save: () => whenOpen(values.save),

    /** Once this resolves, a late reply reaches neither storage nor a screen. */
    close: () => runExclusive(values.close),
  };
}
