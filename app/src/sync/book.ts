import type {QueryClient} from '@tanstack/query-core';
import type {Entry} from '@tsumoreshi/core/api/entries';
import type {PointOutcome} from '@tsumoreshi/core/api/points';
import {dayInJapan, monthOf} from '@tsumoreshi/core/dates';
import type {MemberApi} from '../services/backend';
import type {Services} from '../services/services';
import type {BookRecords} from './cache/apply-changes';
import {createBookCache} from './cache/book-cache';
import type {CacheStore} from './cache/cache-store';
import {createFeed} from './cache/feed';
import {createMonths} from './cache/months';
import type {Drafts} from './drafts/drafts';
import {createConfirmer} from './entries/confirm';
import {createEntryActions} from './entries/entry-actions';
import {createEntryPhotos} from './entries/entry-photos';
import {operationsIn} from './entries/overlay';
import {createEntrySender} from './entries/send-entry';
import type {UndoHolds} from './entries/undo-holds';
import type {
  EntryOperation,
  Operation,
  SettingOperation,
} from './outbox/operation';
import type {Outbox} from './outbox/outbox';
import {offerDifferences} from './restore';
import {createSettingSender} from './settings/send-setting';
import {createSettingActions} from './settings/setting-actions';
import {shownRecords} from './settings/shown-records';
import {OWN_BOOK} from './storage-keys';

export interface BookParts extends Pick<Services, 'clock' | 'files'> {
  bookKey: string;
  memberId: string;
  /** Its calls go to this book. */
  api: MemberApi;
  queryClient: QueryClient;
  store: CacheStore;
  outbox: Outbox;
  drafts: Drafts;
  holds: UndoHolds;
  send: (key: string) => Promise<void>;
  onPoints: (entryId: string, points: PointOutcome) => void;
  /** The server says that the operation's entry is in the member's other book. */
  onMoved: (operation: EntryOperation) => Promise<void>;
  /** Resolves to whether the setting's record has moved to the household's book, and the operation after it. */
  followSetting?: (operation: SettingOperation) => Promise<boolean>;
  /** After a restore, further entries that belong in this book. */
  lostEntries?: (held: BookRecords, current: BookRecords) => Promise<Entry[]>;
  onPulled?: () => Promise<void>;
}

export type OpenBook = ReturnType<typeof openBook>;

/** One book on this phone: its cache, what a member can do to it, and how that reaches the server. */
export function openBook(given: BookParts) {
  const {api, bookKey, clock, files, memberId, outbox, queryClient, store} =
    given;
  const cache = createBookCache(queryClient, store, bookKey);
  const confirmer = createConfirmer({api, cache, outbox});
  const pullFeed = createFeed({
    api,
    bookKey,
    cache,
    queryClient,
    onPage: page => confirmer.note(page.entries),
    onRestored(held, current) {
      confirmer.forget();
      return offerDifferences({...given, cache}, held, current);
    },
  });
  const pull = () => pullFeed().then(given.onPulled);
  const months = createMonths(api, cache, pull);

  /** Asks the server only for a book that is not cached. */
  const records = async (): Promise<BookRecords> =>
    (await cache.records()) ?? pull().then(records);

  async function categories() {
    const cached = await cache.records();
    return cached
      ? shownRecords(cached, bookKey, outbox.get().settings).categories
      : [];
  }

  async function entryOperations() {
    await outbox.load();
    return operationsIn(bookKey, outbox.get().entries);
  }

  const photos = createEntryPhotos(api, files);
  const parts = {...given, cache, categories, photos, pull, records};
  const entries = createEntryActions(parts);
  const sendEntry = createEntrySender({
    ...parts,
    removeReplaced: entries.removeReplaced,
  });
  const sendSetting = createSettingSender({
    ...given,
    pull: () => pull().then(records),
    saveCache: cache.save,
  });

  return {
    key: bookKey,
    kind: bookKey === OWN_BOOK ? ('own' as const) : ('household' as const),
    api,
    cache,
    categories,
    entryOperations,
    entries,
    settings: createSettingActions(parts),

    /** The feed keeps these current, so none goes stale. */
    queries: {
      month: months.query,
      records: {
        queryKey: cache.keyOf('records'),
        queryFn: records,
        staleTime: Infinity,
      },
      corrections: {
        queryKey: cache.keyOf('corrections'),
        queryFn: cache.corrections,
        staleTime: Infinity,
        structuralSharing: false,
      },
    },

    async deliver(operation: Operation): Promise<void> {
      // Under a new member id, unsent work names categories that have to be matched to the new ones first.
      if (((await cache.records())?.profile.id ?? memberId) !== memberId) {
        return pull();
      }
      return operation.kind === 'entry'
        ? sendEntry(operation)
        : sendSetting(operation);
    },

    /** Brings the cache up to date. Rejects if the server cannot be asked. */
    async refresh(): Promise<void> {
      const accepted = [...(await entryOperations()).values()].filter(
        ({state}) => state === 'accepted',
      );
      await pull();
      if (accepted.length > 0) {
        // Until the next refresh, they show their entries just as well.
        await confirmer.confirm(accepted).catch(() => {});
      }
    },

    /** Stores what the member will want offline. Whatever fails is still missing at the next try. */
    prefetch: () =>
      months.prefetch(monthOf(dayInJapan(clock.now()))).catch(() => {}),
  };
}
