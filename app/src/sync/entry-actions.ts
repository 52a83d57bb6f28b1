import type {Corrections} from '@tsumoreshi/core/api/corrections';
import {
  entryContentSchema,
  type EntryContent,
} from '@tsumoreshi/core/api/entries';
import {monthOf} from '@tsumoreshi/core/dates';
import {v4 as uuid} from 'uuid';
import type {BookEntry} from '../models/book-entry';
import type {Services} from '../services/services';
import type {MonthCache} from './month-cache';
import type {Outbox} from './outbox';
import type {Pending} from './pending';
import {
  discarded,
  edited,
  isConflict,
  isDeletedElsewhere,
} from './pending-steps';
import type {Registrations, RegistrationState} from './registrations';
import type {UndoHolds} from './undo-holds';

const FIRST_VERSION = 1;
const ANSWER_WAIT_MS = 3_000;

interface Addition {
  id: string;
  content: EntryContent;
  /** A file in the documents folder. The outbox removes it once the server has the entry. */
  photoName?: string;
  corrections?: Corrections;
}

interface ActionParts extends Pick<Services, 'clock' | 'files'> {
  months: MonthCache;
  outbox: Outbox;
  holds: UndoHolds;
  registrations: Registrations;
  send: (id: string) => Promise<void>;
}

type Origin = Pick<
  BookEntry,
  'id' | 'date' | 'registeredAt' | 'recurringId' | 'receiptImageKey'
>;

/** What a member can do to an entry. Each resolves once it is stored on the phone, and rejects if it is not. */
export function createEntryActions(parts: ActionParts) {
  const {clock, files, holds, months, outbox, registrations, send} = parts;
  const begin = (origin: Origin, version: number | null): Pending => ({
    format: 1,
    id: origin.id,
    position: (outbox.list().at(-1)?.position ?? 0) + 1,
    version,
    month: monthOf(origin.date),
    registeredAt: origin.registeredAt,
    recurringId: origin.recurringId,
    receiptImageKey: origin.receiptImageKey,
    writes: [],
  });

  // This phone's own writes may have been accepted while the entry was open, and they overtake nothing.
  const beginFrom = (opened: BookEntry) =>
    begin(
      opened,
      Math.max(
        opened.version ?? FIRST_VERSION,
        registrations.versionOf(opened.id) ?? FIRST_VERSION,
      ),
    );

  async function store(
    id: string,
    step: (pending?: Pending) => Pending | undefined,
  ) {
    const photoName = outbox.find(id)?.photoName;
    await outbox.update(id, step);
    if (photoName && !outbox.find(id)?.photoName) {
      await files.remove(photoName).catch(() => {});
    }
    void send(id);
  }

  /** Adding the same id again makes no second entry. */
  async function add({id, photoName, corrections, ...addition}: Addition) {
    const content = entryContentSchema.parse(addition.content);
    const origin = {
      id,
      date: content.date,
      registeredAt: clock.now().toISOString(),
      recurringId: null,
      receiptImageKey: null,
    };
    await store(id, pending => {
      if (pending) {
        const isRepeat =
          JSON.stringify(pending.writes.at(-1)?.content) ===
          JSON.stringify(content);
        return isRepeat && !pending.failure
          ? pending
          : edited(pending, content);
      }
      // The server would answer a second create as it did the first, whatever its content.
      const registered = months.find(id);
      return edited(
        registered
          ? beginFrom(registered)
          : {...begin(origin, null), photoName, corrections},
        content,
      );
    });
  }

  /** Drops a failed change, which leaves the server's copy if there is one. */
  const discard = ({id}: Pick<BookEntry, 'id'>) =>
    store(id, pending => (pending?.failure ? discarded(pending) : pending));

  return {
    add,
    discard,

    /** Takes the entry as it was when its form opened. Also resends a failed entry. */
    async change(opened: BookEntry, typed: EntryContent): Promise<void> {
      const content = entryContentSchema.parse(typed);
      // A deleted entry's id and photo are gone for good, so what was typed becomes a new manual entry.
      if (
        opened.failure &&
        isDeletedElsewhere(outbox.find(opened.id)?.failure)
      ) {
        await add({id: uuid(), content: {...content, source: 'manual'}});
        return discard(opened).catch(() => {});
      }
      await store(opened.id, (pending = beginFrom(opened)) => {
        const {failure} = pending;
        // Only a member who has been told of the other phone's change may replace it.
        const isUnseen = isConflict(failure) && !opened.failure;
        return {...edited(pending, content), ...(isUnseen && {failure})};
      });
    },

    /** `undo` rejects once the delete may have been sent. */
    async remove(entry: BookEntry): Promise<{undo: () => Promise<void>}> {
      const {id} = entry;
      const hold = holds.hold(id);
      try {
        await outbox.update(id, pending => ({
          ...(pending ?? beginFrom(entry)),
          removal: entry,
        }));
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
            await outbox.update(
              id,
              pending => pending && {...pending, removal: undefined},
            );
            hold.release();
          } finally {
            whileWriting.release();
          }
        },
      };
    },

    /** Resolves with the server's answer, or as queued when none can come within about three seconds. */
    async waitForRegistration(id: string): Promise<RegistrationState> {
      await new Promise<void>(resolve => {
        const timer = setTimeout(resolve, ANSWER_WAIT_MS);
        void send(id).then(() => {
          clearTimeout(timer);
          resolve();
        });
      });
      return registrations.stateOf(id, outbox.find(id));
    },
  };
}
