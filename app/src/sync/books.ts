import type {Household} from '@tsumoreshi/core/api/households';
import {counterpartIds} from '@tsumoreshi/core/book/writes/moves';
import {dequal} from 'dequal/lite';
import {isRefusal, Offline, Unreachable} from '../middleware/backend-errors';
import type {MemberApi} from '../services/backend';
import {coalesce} from '../utils/mutex';
import {createObservable} from '../utils/observable';
import {openBook, type BookParts, type OpenBook} from './book';
import {
  clearEndedBooks,
  type ClearingParts,
  type Ending,
} from './household/clear-ended-books';
import {rescueEntries} from './household/lost-household';
import {
  keyOf,
  type EntryOperation,
  type Operation,
  type SettingOperation,
} from './outbox/operation';
import {withIds} from './outbox/replace-ids';
import {OWN_BOOK} from './storage-keys';

type BooksParts = ClearingParts &
  Omit<BookParts, 'api' | 'bookKey' | 'onMoved'> & {
    /** With no id, for the member's own book. */
    apiFor: (bookId?: string) => MemberApi;
  };

export interface BooksState {
  isLoaded: boolean;
  /** The one that screens show. */
  book: OpenBook;
  household: Household | null;
  householdBook: OpenBook | null;
  /** What the member has yet to be told about a household that they are out of. */
  ending: Ending | null;
  /** How often since launch the book on show has been taken away. */
  timesClosed: number;
}

/** Takes a form along to that book. It gets each category's counterpart there. */
export type Carry = (categoryIds: Map<string, string>, bookKey: string) => void;

/** What outlasts a restart. */
interface Stored extends Pick<BooksState, 'ending'> {
  bookKey: string;
}

const STORED = 'open-book';

export type Books = ReturnType<typeof openBooks>;

/** The member's own book, and the household's for as long as the own book's feed says that they are in one. */
export function openBooks(parts: BooksParts) {
  const {apiFor, outbox, queryClient, store} = parts;
  const followFeed = coalesce(followOwnFeed);
  const own: OpenBook = openBook({
    ...parts,
    bookKey: OWN_BOOK,
    api: apiFor(),
    onMoved: followEntry,
    followSetting,
    lostEntries: (held, current) =>
      loaded.then(() =>
        rescueEntries(outbox, state.get().householdBook, held, current),
      ),
    // What fails is done after the next pull.
    onPulled: () => followFeed().catch(() => {}),
  });
  const state = createObservable<BooksState>({
    isLoaded: false,
    book: own,
    household: null,
    householdBook: null,
    ending: null,
    timesClosed: 0,
  });
  const behind = createObservable(false);
  let mayHaveEndedCache = true;

  const set = (change: Partial<BooksState>) =>
    state.set({...state.get(), ...change});
  const all = () => [own, state.get().householdBook].filter(book => !!book);
  const find = (key: string) => all().find(book => book.key === key);
  const otherThan = (key: string) => all().find(book => book.key !== key);

  async function readHousehold() {
    const household = (await own.cache.records())?.household ?? null;
    const before = state.get();
    if (household?.id === before.household?.id) {
      return void (dequal(household, before.household) || set({household}));
    }
    set({
      household,
      householdBook:
        household &&
        openBook({
          ...parts,
          bookKey: household.id,
          api: apiFor(household.id),
          onMoved: followEntry,
        }),
      book: own,
      timesClosed: before.timesClosed + Number(before.book !== own),
    });
    mayHaveEndedCache = true;
    await before.householdBook?.cache.close();
  }

  async function load() {
    const [stored] = await Promise.all([
      store.read<Stored>(STORED),
      readHousehold(),
    ]);
    const chosen = find(stored?.data.bookKey ?? OWN_BOOK);
    set({
      book: chosen && (await chosen.cache.records()) ? chosen : own,
      ending: stored?.data.ending ?? null,
    });
  }

  // A phone that cannot read these opens the member's own book.
  const loaded = load()
    .catch(() => {})
    .then(() => set({isLoaded: true}));

  function setAndStore(change: Partial<BooksState>) {
    set(change);
    const {book, ending} = state.get();
    return store.write({
      [STORED]: {bookKey: book.key, ending} satisfies Stored,
    });
  }

  /** Only a fresh answer may clear anything: the cache can be older than the outbox. */
  async function followOwnFeed() {
    await loaded;
    await readHousehold();
    await clearEndedBooks(parts, {
      own,
      isOpen: key => find(key) !== undefined,
      searchesStorage: mayHaveEndedCache,
      // A clearing that was cut short has less to tell the second time.
      tell: ending => setAndStore({ending: state.get().ending ?? ending}),
    });
    mayHaveEndedCache = false;
  }

  const askIfOut = (error: unknown) =>
    isRefusal(error, 'book_not_found') ? own.refresh() : Promise.reject(error);

  async function refresh() {
    try {
      await own.refresh();
      await state.get().householdBook?.refresh().catch(askIfOut);
      behind.set(false);
    } catch (error) {
      behind.set(!(error instanceof Offline));
      throw error;
    }
  }

  /** A move is no edit, so the operation keeps its id and the version that it builds on. */
  async function followEntry({book, id}: EntryOperation): Promise<void> {
    await refresh();
    const [from, to] = [find(book), otherThan(book)];
    if (!from || !to) {
      throw new Unreachable('The other book has closed');
    }
    const ids = counterpartIds(await from.categories(), await to.categories());
    await outbox.update<EntryOperation>(id, now =>
      now?.book === book ? {...withIds(now, ids), book: to.key} : undefined,
    );
  }

  /** Rules and budgets keep their ids when they move into a household. The other settings are only copied. */
  async function followSetting(sent: SettingOperation): Promise<boolean> {
    const recordId = sent.kind === 'recurring' ? sent.id : sent.budgetId;
    if (!recordId || !state.get().household) {
      return false;
    }
    await refresh();
    const to = state.get().householdBook;
    const records = await to?.cache.records();
    const record =
      records &&
      [...records.recurring, ...records.budgets].find(
        ({id}) => id === recordId,
      );
    if (!to || !record) {
      return false;
    }
    const ids = counterpartIds(await own.categories(), records.categories);
    if (sent.kind === 'budget' && sent.value.categoryId && record.categoryId) {
      ids.set(sent.value.categoryId, record.categoryId);
    }
    const moved = {...withIds(sent, ids), book: to.key};
    if (moved.kind === 'recurring') {
      // The move made the member its payer, which is no edit by another phone.
      const payerId = parts.memberId;
      moved.base &&= {...moved.base, payerId};
      moved.value = {...moved.value, payerId};
    }
    if (outbox.find(keyOf(sent)) === sent) {
      await outbox.update(keyOf(moved), later => later ?? moved);
      await outbox.remove([sent]);
    }
    return true;
  }

  return {
    get: state.get,
    subscribe: state.subscribe,
    loaded,
    own,
    all,
    find,
    otherThan,
    /** The phone has a connection, and yet the last refresh failed. */
    behind,
    /** Brings both caches up to date. Rejects if the server cannot be asked. */
    refresh,

    /** Only the member ever puts a household's book on show, so that nothing is shared by accident. */
    async show(book: OpenBook, carry?: Carry) {
      await queryClient.ensureQueryData(book.queries.records);
      const ids = counterpartIds(
        await state.get().book.categories(),
        await book.categories(),
      );
      if (find(book.key) === book && state.get().book !== book) {
        carry?.(ids, book.key);
        await setAndStore({book}).catch(() => {});
      }
    },

    dismissEnding: () => void setAndStore({ending: null}).catch(() => {}),

    /** Work for a book that the member is out of is moved or dropped by the own book's next pull. */
    async deliver(operation: Operation): Promise<void> {
      await loaded;
      const book = find(operation.book);
      const isStuck = () =>
        find(operation.book) === book &&
        outbox.find(keyOf(operation)) === operation;
      const failIfStuck = () =>
        isStuck() ? Promise.reject(new Unreachable('No such book')) : undefined;
      return book
        ? book
            .deliver(operation)
            .catch((error: unknown) => askIfOut(error).then(failIfStuck))
        : own.refresh().then(failIfStuck);
    },

    /** Stores what the member will want offline, first of the book on show. */
    async prefetch() {
      for (const book of new Set([state.get().book, ...all()])) {
        await book.prefetch();
      }
    },
  };
}
