import type {Category} from '@tsumoreshi/core/api/categories';
import type {Corrections} from '@tsumoreshi/core/api/corrections';
import {
  entryContentSchema,
  type EntryContent,
} from '@tsumoreshi/core/api/entries';
import {paidBy} from '@tsumoreshi/core/book/payers';
import {mergeCorrections} from '@tsumoreshi/core/receipt/corrections';
import type {BookEntry} from '../../models/book-entry';
import type {Services} from '../../services/services';
import type {BookCache} from '../cache/book-cache';
import {
  awaitsMember,
  newEdit,
  queued,
  type EntryOperation,
} from '../outbox/operation';
import type {Outbox} from '../outbox/outbox';
import {OWN_BOOK} from '../storage-keys';
import type {EntryPhotos} from './entry-photos';
import {discarded, saved, settledAt} from './entry-steps';
import {entryOf} from './overlay';
import type {UndoHolds} from './undo-holds';

const ANSWER_WAIT_MS = 3_000;
const PHOTO_FAULTS = ['photo_missing', 'photo_too_large', 'photo_unreadable'];

interface Addition {
  id: string;
  content: EntryContent;
  /** A file in the documents folder. The outbox removes it once the server has the entry. */
  photoName?: string;
  imageHash?: string;
  corrections?: Corrections;
  replaces?: BookEntry;
}

export interface EntryEdit {
  before: BookEntry;
  after: BookEntry;
}

interface ActionParts extends Pick<Services, 'clock'> {
  bookKey: string;
  memberId: string;
  cache: BookCache;
  outbox: Outbox;
  holds: UndoHolds;
  photos: EntryPhotos;
  categories: () => Promise<Category[]>;
  send: (key: string) => Promise<void>;
}

type Step = (operation?: EntryOperation) => EntryOperation | undefined;

/** No edit can mend a photo, and only a manual entry may go without one. */
const withoutBadPhoto = (before?: EntryOperation, after?: EntryOperation) =>
  after && !after.deleting && PHOTO_FAULTS.includes(before?.failure?.code ?? '')
    ? {
        ...after,
        photoName: undefined,
        value: {...after.value, source: 'manual' as const},
      }
    : after;

/** What a member can do to an entry. Each resolves once it is stored on the phone, and rejects if it is not. */
export function createEntryActions(parts: ActionParts) {
  const {bookKey, cache, categories, clock, holds, outbox, photos, send} =
    parts;
  const authorId = bookKey === OWN_BOOK ? undefined : parts.memberId;

  async function store(id: string, step: Step) {
    const before = outbox.get().entries.get(id);
    await outbox.update<EntryOperation>(id, now =>
      withoutBadPhoto(now, step(now)),
    );
    if (before && !outbox.get().entries.get(id)?.photoName) {
      await photos.removeFile(before);
    }
  }

  /** The newest that the phone knows of an entry. */
  function latest(seen: BookEntry, operation?: EntryOperation) {
    const cached = cache.peekEntry(seen.id);
    if (operation && operation.state !== 'accepted') {
      return operation;
    }
    const known = operation && !operation.deleting ? entryOf(operation) : seen;
    const isNewer = cached && cached.version >= (known.version ?? 0);
    return settledAt(bookKey, isNewer ? cached : known);
  }

  /** It builds on what the member saw, so that the server can tell if there is an edit that they did not. */
  function deleteOf(seen: BookEntry, current: EntryOperation) {
    const {base, value, version} =
      current.version === seen.version ? current : settledAt(bookKey, seen);
    return queued({...current, base, value, version, deleting: true});
  }

  /** Takes the entry as it was when its form opened, and keeps the fields that the form leaves out. Also resends a failed entry. */
  async function change(
    opened: BookEntry,
    typed: EntryContent,
    corrections?: Corrections,
  ) {
    const content = entryContentSchema.parse({...opened, ...typed});
    const known = await categories();
    await store(opened.id, operation => {
      const current = latest(opened, operation);
      const next = saved(current, opened, content, known);
      if (next === current) {
        return undefined;
      }
      return corrections && next.corrections
        ? {
            ...next,
            corrections: mergeCorrections(next.corrections, corrections),
          }
        : {...next, corrections: corrections ?? next.corrections};
    });
    void send(opened.id);
  }

  return {
    change,

    /** Stores all or none, and leaves the sending to the caller. These edits settle no conflict, and bring back nothing that is being deleted. */
    async storeEdits(edits: readonly EntryEdit[]) {
      const known = await categories();
      await outbox.updateMany<EntryOperation>(
        edits.map(({before: {failure, ...seen}, after}) => [
          seen.id,
          operation => {
            const current = latest(seen, operation);
            const next = operation?.deleting
              ? current
              : saved(current, seen, entryContentSchema.parse(after), known);
            return next === current ? undefined : next;
          },
        ]),
      );
    },

    /** Adding the same id again makes no second entry. */
    async add({id, photoName, corrections, replaces, ...addition}: Addition) {
      const content = paidBy(
        entryContentSchema.parse(addition.content),
        authorId && (addition.content.payerId ?? authorId),
      );
      let earlier: BookEntry | undefined;
      await store(id, operation => {
        earlier = operation ? entryOf(operation) : cache.peekEntry(id);
        if (earlier) {
          return undefined;
        }
        photos.markNew(id);
        return {
          ...newEdit(bookKey, id, null, content),
          kind: 'entry',
          version: null,
          authorId,
          registeredAt: clock.now().toISOString(),
          recurringId: null,
          receiptImageKey: null,
          photoName,
          imageHash: addition.imageHash,
          corrections,
          replaces,
        };
      });
      if (earlier) {
        await change(earlier, content, corrections);
      }
      void send(id);
    },

    /** Readies what failed or was offered for the next sending, be it an edit or a delete. In a conflict, this phone's version wins. */
    requeue: ({id}: Pick<BookEntry, 'id'>) =>
      store(id, operation =>
        operation && awaitsMember(operation) ? queued(operation) : undefined,
      ),

    /** Drops what failed or was offered, which leaves the server's copy if there is one. */
    async discard({id}: Pick<BookEntry, 'id'>) {
      const operation = outbox.get().entries.get(id);
      if (operation && awaitsMember(operation)) {
        const next = discarded(operation);
        await (next
          ? store(id, now => (now === operation ? next : undefined))
          : outbox.remove([operation]));
        void send(id);
      }
    },

    /** `undo` rejects once the delete may have been sent. */
    async remove(entry: BookEntry): Promise<{undo: () => Promise<void>}> {
      const {id} = entry;
      const hold = holds.hold(id);
      let before: EntryOperation;
      try {
        await outbox.update<EntryOperation>(id, operation => {
          before = latest(entry, operation);
          return deleteOf(entry, before);
        });
      } catch (error) {
        hold.release();
        throw error;
      }
      return {
        async undo() {
          if (!hold.isHeld()) {
            throw new Error('It is too late to undo');
          }
          // A second hold, since the first could run out during the write.
          const whileWriting = holds.hold(id);
          try {
            await outbox.update<EntryOperation>(id, () => before);
            hold.release();
          } finally {
            whileWriting.release();
          }
        },
      };
    },

    /** For an entry whose replacement the server has. There is no Undo. */
    async removeReplaced(entry: BookEntry) {
      await outbox.update<EntryOperation>(entry.id, operation =>
        operation?.deleting
          ? undefined
          : deleteOf(entry, latest(entry, operation)),
      );
      void send(entry.id);
    },

    /** Resolves once the server has answered, or when it cannot within about three seconds. */
    waitForRegistration: (id: string) =>
      new Promise<void>(resolve => {
        const timer = setTimeout(resolve, ANSWER_WAIT_MS);
        void send(id).then(() => {
          clearTimeout(timer);
          resolve();
        });
      }),
  };
}
