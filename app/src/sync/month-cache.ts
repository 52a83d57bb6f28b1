import type {QueryClient} from '@tanstack/query-core';
import type {Entry} from '@tsumoreshi/core/api/entries';
import {
  firstDayOf,
  lastDayOf,
  monthOf,
  type MonthKey,
} from '@tsumoreshi/core/dates';
import type {MemberApi} from '../services/backend';
import {createMutex} from '../utils/mutex';
import type {CacheStore} from './cache-store';
import {applied, sharedById, type Acknowledgement} from './month-entries';
import {latestCopies} from './overlay';
import {namesUnder} from './storage-keys';

const keyOf = (month: MonthKey) => ['month', month];
const nameOf = (month: MonthKey) => `month/${month}`;

export type MonthCache = ReturnType<typeof createMonthCache>;

/** The server's entries, one query and one stored value for each calendar month. */
export function createMonthCache(
  client: QueryClient,
  store: CacheStore,
  api: MemberApi,
) {
  const runExclusive = createMutex();
  /** For each download under way, what was acknowledged since it began. */
  const downloads = new Set<Acknowledgement[]>();
  const lastLanded = new Map<MonthKey, number>();
  let begun = 0;

  client.setQueryDefaults(['month'], {
    structuralSharing: (before, after) =>
      sharedById(before as Entry[] | undefined, after as Entry[]),
  });

  const inMemory = (month: MonthKey) =>
    client.getQueryData<Entry[]>(keyOf(month));

  const monthsInMemory = () =>
    client
      .getQueriesData<Entry[]>({queryKey: ['month']})
      .flatMap(([key, entries]) => (entries ? (key[1] as MonthKey) : []));

  const storedMonths = async () => namesUnder(nameOf(''), await store.names());

  async function read(month: MonthKey) {
    const entries =
      inMemory(month) ?? (await store.read<Entry[]>(nameOf(month)))?.data;
    return Array.isArray(entries) ? entries : undefined;
  }

  async function fetchPages(month: MonthKey) {
    const range = {from: firstDayOf(month), to: lastDayOf(month)};
    const entries: Entry[] = [];
    let cursor: string | undefined;
    do {
      const page = await api.listEntries({...range, cursor});
      entries.push(...page.entries);
      cursor = page.nextCursor ?? undefined;
    } while (cursor);
    return entries;
  }

  /** Months that no screen has asked for are stored without being held in memory. */
  function show(month: MonthKey, entries: Entry[], fetchedAt?: number) {
    const state = client.getQueryState(keyOf(month));
    if (state) {
      // One entry's news leaves the rest of the month as old as it was.
      const updatedAt =
        fetchedAt ?? (state.isInvalidated ? 0 : state.dataUpdatedAt);
      client.setQueryData(keyOf(month), entries, {updatedAt});
    }
  }

  /** Brings a stored month into memory, without asking the server. */
  const restore = (month: MonthKey) =>
    runExclusive(async () => {
      const entries = await read(month).catch(() => undefined);
      if (entries && !inMemory(month)) {
        client.setQueryData(keyOf(month), entries, {updatedAt: 0});
      }
      return entries;
    });

  async function download(month: MonthKey): Promise<Entry[]> {
    const order = ++begun;
    const missed: Acknowledgement[] = [];
    downloads.add(missed);
    try {
      const fetched = await fetchPages(month);
      return await runExclusive(async () => {
        const isOvertaken = order < (lastLanded.get(month) ?? 0);
        const newer = isOvertaken && (await read(month));
        if (newer) {
          return newer;
        }
        lastLanded.set(month, order);
        const entries = missed.reduce(
          (all, ack) => applied(all, month, ack),
          fetched,
        );
        // A full disk must not hide a month that has just arrived.
        await store.write({[nameOf(month)]: entries}).catch(() => {});
        show(month, entries, Date.now());
        return entries;
      });
    } finally {
      downloads.delete(missed);
    }
  }

  return {
    restore,
    download,
    storedMonths,

    query: (month: MonthKey) => ({
      queryKey: keyOf(month),
      queryFn: () => restore(month).then(() => download(month)),
    }),

    /**
     * Puts the server's answer into the month the entry was in and the month it is in now, in one write.
     * Rejects unless that is stored. A month that is not cached stays so, since one entry is not the month.
     */
    acknowledge: (ack: Acknowledgement, formerMonth: MonthKey) =>
      runExclusive(async () => {
        downloads.forEach(missed => missed.push(ack));
        const touched = new Set([
          formerMonth,
          ...(ack.entry ? [monthOf(ack.entry.date)] : []),
          ...monthsInMemory().filter(month =>
            inMemory(month)?.some(({id}) => id === ack.id),
          ),
        ]);
        const changed: [MonthKey, Entry[]][] = [];
        for (const month of touched) {
          const entries = await read(month);
          if (entries) {
            changed.push([month, applied(entries, month, ack)]);
          }
        }
        await store.write(
          Object.fromEntries(
            changed.map(([month, entries]) => [nameOf(month), entries]),
          ),
        );
        changed.forEach(([month, entries]) => show(month, entries));
      }),

    /** Looks only at the months in memory. */
    find: (id: string): Entry | undefined =>
      latestCopies(
        monthsInMemory().flatMap(
          month => inMemory(month)?.find(entry => entry.id === id) ?? [],
        ),
      )[0],

    async everyEntry(): Promise<Entry[]> {
      const months = new Set([...monthsInMemory(), ...(await storedMonths())]);
      const held = await Promise.all([...months].map(read));
      return held.flatMap(entries => entries ?? []);
    },

    /** Forgets every other month, except one that is on screen. */
    keepOnly: (months: MonthKey[]) =>
      runExclusive(async () => {
        client.removeQueries({
          queryKey: ['month'],
          type: 'inactive',
          fetchStatus: 'idle',
          predicate: ({queryKey}) => !months.includes(queryKey[1] as MonthKey),
        });
        const kept = [...months, ...monthsInMemory()];
        const stored = await storedMonths();
        await store.remove(
          stored.filter(month => !kept.includes(month)).map(nameOf),
        );
      }),
  };
}
