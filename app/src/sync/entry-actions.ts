import {v4 as uuid} from 'uuid';
import type {Corrections} from '@tsumoreshi/core/api/corrections';
import {
  entryContentSchema,
  type EntryContent,
} from '@tsumoreshi/core/api/entries';
import {monthOf} from '@tsumoreshi/core/dates';
import type {BookEntry} from '../models/book-entry';
import type {Services} from '../services/services';
import type {Outbox} from './outbox';
import type {Pending} from './pending';
import {edited} from './pending-steps';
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
export function createEntryActions({
  clock,
  files,
  holds,
  outbox,
  registrations,
  send,
}: ActionParts) {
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
      const isRepeat =
        pending &&
        !pending.failure &&
        JSON.stringify(pending.writes.at(-1)?.content) ===
          JSON.stringify(content);
      return isRepeat
        ? pending
        : edited(
            pending ?? {...begin(origin, null), photoName, corrections},
            content,
          );
    });
  }

  /** Drops a failed change, which leaves the server's copy if there is one. */
  const discard = ({id}: Pick<BookEntry, 'id'>) =>
    store(id, pending => (pending?.failure ? undefined : pending));

  return {
    add,
    discard,

    /** Takes the entry as it was when its form opened. Also resends a failed entry. */
    async change(opened: BookEntry, typed: EntryContent): Promise<void> {
      const content = entryContentSchema.parse(typed);
      // A deleted entry's id and photo are gone for good, so what was typed becomes a new manual entry.
      if (
        outbox.find(opened.id)?.failure?.code === 'entry_deleted' &&
        opened.failure
      ) {
        await add({id: uuid(), content: {...content, source: 'manual'}});
        return discard(opened).catch(() => {});
      }
      await store(opened.id, pending =>
        edited(pending ?? beginFrom(opened), content),
      );
    },

    /** `undo` rejects once the delete may have been sent. */
    async remove(entry: BookEntry): Promise<{undo: () => Promise<void>}> {
      const {
        id,
        kind,
        source,
        date,
        storeName,
        totalYen,
        categoryId,
        memo,
        refund,
        lines,
      } = entry;
      const removal = {
        kind,
        source,
        date,
        storeName,
        totalYen,
        categoryId,
        memo,
        refund,
        lines,
      };
      const hold = holds.hold(id);
      try {
        await outbox.update(id, pending => ({
          ...(pending ?? beginFrom(entry)),
          removal,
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
