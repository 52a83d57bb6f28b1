import type {EntryContent} from '@tsumoreshi/core/api/entries';
import {correctionsOf} from '@tsumoreshi/core/receipt/corrections';
import {v4 as uuid} from 'uuid';
import type {BookEntry} from '../../models/book-entry';
import {
  isRead,
  picturesOf,
  type Draft,
  type DraftChange,
  type PileItem,
  type UnreadDraft,
} from '../../models/draft';
import type {Picture} from '../../services/device/files';
import type {Services} from '../../services/services';
import {createMutex} from '../../utils/mutex';
import {createObservable} from '../../utils/observable';
import type {createEntryActions} from '../entries/entry-actions';
import type {Outbox} from '../outbox/outbox';
import {withIds} from '../outbox/replace-ids';
import {OWN_BOOK} from '../storage-keys';
import {createDraftRecords} from './draft-records';

interface DraftParts extends Pick<
  Services,
  'crashReporter' | 'files' | 'storage'
> {
  accountKey: string;
  outbox: Outbox;
  entriesOf: (bookKey: string) => ReturnType<typeof createEntryActions>;
}

export const bookOf = ({book = OWN_BOOK}: PileItem): string => book;

export type Drafts = ReturnType<typeof createDrafts>;

/**
 * One account's receipts that are not registered yet. A record is written before its photo and removed after it, so
 * a kill leaves no photo without an owner, and a record without its photo is known to be over.
 */
export function createDrafts(parts: DraftParts) {
  const {accountKey, entriesOf, files, outbox} = parts;
  const records = createDraftRecords(parts, accountKey);
  const runExclusive = createMutex();
  const pile = createObservable<readonly PileItem[]>([]);
  const unstored = createObservable(false);
  const changed = new Set<string>();
  let closed = false;

  const whileOpen = (write: () => Promise<void>) =>
    runExclusive(() =>
      closed ? Promise.reject(new Error('The drafts are closed')) : write(),
    );

  const find = (id: string) => pile.get().find(({entryId}) => entryId === id);
  const stemOf = (entryId: string) => `${accountKey}-${entryId}`;
  const removeFiles = (names: string[]) =>
    Promise.allSettled(names.map(name => files.remove(name)));

  const show = (next: PileItem) =>
    pile.set(
      pile.get().map(item => (item.entryId === next.entryId ? next : item)),
    );

  /** What this misses, the next launch finds to be over. */
  async function erase(item: PileItem) {
    if (!outbox.get().entries.get(item.entryId)?.photoName) {
      await removeFiles([...new Set([...picturesOf(item), item.photoName])]);
    }
    await records.remove(item.entryId).catch(() => {});
  }

  async function load() {
    const stored = await records.readAll();
    if (stored.length === 0) {
      return;
    }
    // The outbox is asked first, because it lets go of an entry only after removing its photo.
    await outbox.load();
    const unregistered = stored.filter(({entryId}) => !outbox.find(entryId));
    const names = await files.list();
    const live = unregistered.filter(item =>
      picturesOf(item).every(name => names.includes(name)),
    );
    pile.set(live);
    const joinedShots = live
      .filter(isRead)
      .flatMap(({entryId}) =>
        names.filter(name => name.startsWith(`${stemOf(entryId)}-`)),
      );
    await removeFiles(joinedShots);
    await Promise.all(stored.filter(item => !live.includes(item)).map(erase));
  }

  async function storeChanges() {
    for (const entryId of [...changed]) {
      const item = find(entryId);
      if (item) {
        await records.write(item);
      }
      if (find(entryId) === item) {
        changed.delete(entryId);
      }
    }
  }

  async function discard(entryId: string): Promise<void> {
    const item = find(entryId);
    if (item) {
      pile.set(pile.get().filter(other => other !== item));
      await whileOpen(() => erase(item)).catch(() => {});
    }
  }

  /** Shows at once, and is stored behind that. */
  function replace(next: PileItem) {
    show(next);
    changed.add(next.entryId);
    whileOpen(storeChanges).then(
      () => unstored.set(false),
      () => unstored.set(true),
    );
  }

  return {
    // What cannot be read now stays stored for the next launch.
    loaded: runExclusive(load).catch(() => {}),
    /** Of both books. */
    pile,
    /** Whether the last change failed to be written, so that a restart would lose it. */
    unstored,
    /** By entry id, for those whose reading has begun since launch: how far it is, from 0 to 1. */
    progress: createObservable<Partial<Record<string, number | 'failed'>>>({}),
    find,
    discard,

    /** Takes over the shots of one receipt, and resolves to its entry id once they would survive a kill. */
    async add(book: string, pictures: readonly Picture[], isAwaited = false) {
      const entryId = uuid();
      const photoName = `${stemOf(entryId)}.jpg`;
      const nameAt = (at: number) =>
        pictures.length === 1 ? photoName : `${stemOf(entryId)}-${at}.jpg`;
      const shots = pictures.map(({width, height}, at) => ({
        name: nameAt(at),
        width,
        height,
      }));
      const item = {entryId, photoName, book, shots, isAwaited, attempts: 0};
      await whileOpen(async () => {
        try {
          await records.write(item);
          for (const [at, {uri}] of pictures.entries()) {
            await files.keep(uri, nameAt(at));
          }
        } catch (error) {
          await erase(item);
          throw error;
        }
        pile.set([...pile.get(), item]);
      }).finally(() =>
        Promise.all(pictures.map(({uri}) => files.release(uri))),
      );
      return entryId;
    },

    countAttempt: (item: UnreadDraft) =>
      whileOpen(async () => {
        if (find(item.entryId)) {
          await records.write({...item, attempts: item.attempts + 1});
        }
      }),

    /** Puts a draft in the place of its shots, unless they were discarded meanwhile. */
    finishReading: (draft: Draft, joined: Picture | null) =>
      whileOpen(async () => {
        const unread = find(draft.entryId);
        if (!unread) {
          return;
        }
        if (joined) {
          await files.remove(draft.photoName);
          await files.keep(joined.uri, draft.photoName);
        }
        const imageHash = await files.hash(draft.photoName);
        const read = {...draft, imageHash, book: unread.book};
        await records.write(read);
        show(read);
        await removeFiles(joined ? picturesOf(unread) : []);
      }).finally(() => joined && files.release(joined.uri)),

    change(entryId: string, changesTo: DraftChange) {
      const current = find(entryId);
      if (current && isRead(current)) {
        replace({...current, ...changesTo(current)});
      }
    },

    moveTo(entryId: string, book: string, categoryIds: Map<string, string>) {
      const current = find(entryId);
      if (current) {
        replace({...withIds(current, categoryIds), book});
      }
    },

    /** The one way from the pile into its book. */
    async register(
      draft: Draft,
      content: EntryContent,
      replaces?: BookEntry,
    ): Promise<void> {
      await entriesOf(bookOf(draft)).add({
        id: draft.entryId,
        content,
        photoName: draft.photoName,
        imageHash: draft.imageHash,
        corrections: correctionsOf(draft),
        replaces,
      });
      await discard(draft.entryId);
    },

    /** Once this resolves nothing more is written. */
    close: () =>
      runExclusive(() => {
        closed = true;
      }),
  };
}
