import type {Corrections} from '@tsumoreshi/core/api/corrections';
import type {Registration} from '@tsumoreshi/core/api/entries';
import {
  isFinalRefusal,
  nullIfGone,
  type Refusal,
} from '../middleware/backend-errors';
import type {MonthCache} from './month-cache';
import type {Pending, Write} from './pending';
import {
  accepted,
  isConflict,
  removalRefused,
  writeRefused,
} from './pending-steps';
import {sendCreate, type SendingParts} from './send-create';

/** Both callbacks finish before the operation leaves the outbox. */
interface DeliveryParts extends SendingParts {
  acknowledge: MonthCache['acknowledge'];
  onAccepted: (
    answer: Registration,
    corrections?: Corrections,
  ) => Promise<void>;
}

/** A create still on its way could land after the delete. One with a photo cannot have left before the upload. */
const mayBeArriving = ({version, failure, photoName, upload}: Pending) =>
  version === null && !failure && (!photoName || upload !== undefined);

/**
 * Returns the function that sends an entry's next operation and stores what came of it.
 * It rejects when the operation has to be sent again, and it may be killed at any point.
 */
export function createDelivery(parts: DeliveryParts) {
  const {acknowledge, api, files, onAccepted, outbox} = parts;
  const advance = (
    id: string,
    step: (pending: Pending) => Pending | undefined,
  ) => outbox.update(id, pending => pending && step(pending));

  async function removePhoto({photoName}: Pending) {
    if (photoName) {
      await files.remove(photoName).catch(() => {});
    }
  }

  async function fail({id, month}: Pending, {body}: Refusal) {
    if (!isConflict(body)) {
      return advance(id, now => writeRefused(now, body));
    }
    const entry = await api.readEntry(id).catch(nullIfGone);
    await acknowledge({id, entry}, month);
    await advance(id, now => writeRefused(now, body, entry));
  }

  async function sendWrite(pending: Pending, write: Write) {
    const {id, month, version} = pending;
    const {content, operationId} = write;
    let answer: Registration;
    try {
      answer =
        version === null
          ? await sendCreate(parts, pending, content)
          : {
              entry: await api.changeEntry(id, {
                ...content,
                operationId,
                baseVersion: version,
              }),
              points: null,
            };
    } catch (error) {
      if (!isFinalRefusal(error)) {
        throw error;
      }
      return fail(pending, error);
    }
    await acknowledge({id, entry: answer.entry}, month);
    await onAccepted(answer, pending.corrections);
    await removePhoto(pending);
    await advance(id, now => accepted(now, answer.entry));
  }

  async function sendRemoval(pending: Pending) {
    const {id, month} = pending;
    try {
      await api.deleteEntry(id).catch(nullIfGone);
    } catch (error) {
      if (!isFinalRefusal(error)) {
        throw error;
      }
      return advance(id, now => removalRefused(now, error.body));
    }
    await acknowledge({id, entry: null}, month);
    const photoKey = pending.receiptImageKey ?? pending.upload?.key;
    if (photoKey) {
      await api
        .deletePhoto(photoKey)
        .catch((error: unknown) =>
          isFinalRefusal(error) ? null : Promise.reject(error),
        );
    }
    await removePhoto(pending);
    await advance(id, () => undefined);
  }

  return (pending: Pending): Promise<void> => {
    const [write] = pending.writes;
    return write && (!pending.removal || mayBeArriving(pending))
      ? sendWrite(pending, write)
      : sendRemoval(pending);
  };
}
