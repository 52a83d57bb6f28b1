import type {Category} from '@tsumoreshi/core/api/categories';
import type {Entry} from '@tsumoreshi/core/api/entries';
import type {ErrorBody} from '@tsumoreshi/core/api/errors';
import type {PointOutcome} from '@tsumoreshi/core/api/points';
import {v5 as uuidFrom} from 'uuid';
import {
  isFinalRefusal,
  isRefusal,
  nullIfGone,
  nullIfGoneOrMoved,
} from '../../middleware/backend-errors';
import type {BookEntry} from '../../models/book-entry';
import type {MemberApi} from '../../services/backend';
import {failed, failureOf, type EntryOperation} from '../outbox/operation';
import type {Outbox} from '../outbox/outbox';
import type {EntryPhotos} from './entry-photos';
import {
  accepted,
  deletedElsewhere,
  ended,
  FIRST_VERSION,
  offered,
  overtaken,
  replacedBy,
} from './entry-steps';

interface SendingParts {
  api: MemberApi;
  bookKey: string;
  outbox: Outbox;
  photos: EntryPhotos;
  pull: () => Promise<void>;
  categories: () => Promise<Category[]>;
  onPoints: (entryId: string, points: PointOutcome) => void;
  onMoved: (operation: EntryOperation) => Promise<void>;
  removeReplaced: (entry: BookEntry) => Promise<void>;
}

/** Returns the function that takes an entry's operation one step on, and stores what came of it. */
export function createEntrySender(parts: SendingParts) {
  const {api, bookKey, categories, onPoints, outbox, photos, pull} = parts;

  /** The member may have changed the entry again meanwhile, so a step gets the operation as it is now, if it is still this book's. */
  async function advance(
    id: string,
    step: (now: EntryOperation, known: Category[]) => EntryOperation,
  ) {
    const known = await categories();
    await outbox.update<EntryOperation>(id, now =>
      now?.book === bookKey ? step(now, known) : undefined,
    );
  }

  const fail = ({id, operationId}: EntryOperation, failure: ErrorBody) =>
    advance(id, now =>
      now.operationId === operationId ? failed(now, failure) : now,
    );

  /** One that has gone to the member's own book meanwhile needs its photo there. */
  async function removePhoto(sent: EntryOperation) {
    if ((outbox.find(sent.id)?.book ?? bookKey) === bookKey) {
      await photos.removeFile(sent);
    }
  }

  /** Comes before the operation moves on and forgets what it replaces, so a kill in between only repeats it. */
  async function removeReplaced(id: string) {
    const replaced = replacedBy(outbox.get().entries.get(id));
    if (replaced) {
      await parts.removeReplaced(replaced);
    }
  }

  async function accept(sent: EntryOperation, entry: Entry) {
    await removeReplaced(sent.id);
    await removePhoto(sent);
    await advance(sent.id, (now, known) => accepted(now, sent, entry, known));
  }

  async function merge(theirs: Entry) {
    // For any category that their copy names.
    await pull();
    await removeReplaced(theirs.id);
    await advance(theirs.id, (now, known) => overtaken(now, theirs, known));
  }

  /** A photo that is nowhere was removed because this draft had been accepted once already, or else lost. */
  async function upload(sent: EntryOperation, photoName: string) {
    if (await photos.upload(sent.id, photoName)) {
      return;
    }
    const entry = await api
      .readEntry(sent.id)
      .catch((error: unknown) =>
        isRefusal(error, 'not_found') ? null : Promise.reject(error),
      );
    if (!entry) {
      return fail(sent, failureOf('photo_missing'));
    }
    await (entry.version === FIRST_VERSION
      ? accept(sent, entry)
      : merge(entry));
  }

  async function create(sent: EntryOperation) {
    const {id, authorId, corrections, operationId, recurringId, registeredAt} =
      sent;
    const photo = sent.photoName ? photos.uploadOf(id) : null;
    const baseVersion = sent.version ?? FIRST_VERSION;
    const {entry, points} = await api.addEntry({
      ...sent.value,
      id,
      corrections,
      receiptImageKey: photo?.key ?? sent.receiptImageKey,
      imageHash: photo?.imageHash ?? null,
      replacesId: replacedBy(sent)?.id,
      ...(sent.restoring && {
        restored: {
          operationId,
          authorId,
          baseVersion,
          recurringId,
          registeredAt,
        },
      }),
    });
    if (points) {
      onPoints(id, points);
    }
    await accept(sent, entry);
  }

  async function change(sent: EntryOperation, baseVersion: number) {
    const {id, corrections, operationId} = sent;
    const entry = await api.changeEntry(id, {
      ...sent.value,
      operationId,
      baseVersion,
      corrections,
      ...(sent.restoring && {restored: true}),
    });
    await accept(sent, entry);
  }

  async function end(sent: EntryOperation) {
    await photos.removeUpload(sent);
    await removePhoto(sent);
    await advance(sent.id, sent.deleting ? deletedElsewhere : ended);
  }

  /** Another book holds the entry's id. If this book has never heard of it, a restore has only undone its move. */
  async function sendAsCopy(sent: EntryOperation) {
    const wasHere = await api
      .readEntry(sent.id)
      .catch(
        (error: unknown) =>
          isRefusal(error, 'entry_deleted') || nullIfGoneOrMoved(error),
      );
    if (!wasHere) {
      return advance(sent.id, ended);
    }
    const id = uuidFrom(sent.operationId, sent.id);
    await outbox.update<EntryOperation>(id, now => now ?? {...sent, id});
    await outbox.remove([sent]);
  }

  async function remove(sent: EntryOperation) {
    await api
      .deleteEntry(sent.id, sent.version ?? FIRST_VERSION)
      .catch(nullIfGone);
    await end(sent);
  }

  function send(sent: EntryOperation) {
    const {base, deleting, id, photoName, restoring, version} = sent;
    if (deleting) {
      return remove(sent);
    }
    if (photoName && !photos.uploadOf(id)) {
      return upload(sent, photoName);
    }
    return version === null || (restoring && !base)
      ? create(sent)
      : change(sent, version);
  }

  async function onRefused(
    sent: EntryOperation,
    error: unknown,
  ): Promise<void> {
    if (!isFinalRefusal(error)) {
      throw error;
    }
    const {id, photoName} = sent;
    switch (error.body.code) {
      case 'entry_overtaken':
        await removePhoto(sent);
        return api.readEntry(id).then(merge, again => onRefused(sent, again));
      case 'entry_deleted':
        await pull();
        await removePhoto(sent);
        return advance(id, deletedElsewhere);
      case 'entry_moved':
        return parts.onMoved(sent);
      case 'id_taken':
        if (sent.restoring) {
          return sendAsCopy(sent);
        }
        return sent.fromHousehold ? end(sent) : fail(sent, error.body);
      case 'not_found':
        return advance(id, now => (now.deleting ? now : offered(now)));
      case 'photo_missing':
      case 'photo_hash_mismatch':
        return photoName ? photos.markLost(id) : fail(sent, error.body);
      default:
        return fail(sent, error.body);
    }
  }

  return (operation: EntryOperation): Promise<void> =>
    send(operation).catch((error: unknown) => onRefused(operation, error));
}
