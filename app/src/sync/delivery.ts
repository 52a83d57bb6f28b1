import type {Corrections} from '@tsumoreshi/core/api/corrections';
import type {Registration} from '@tsumoreshi/core/api/entries';
import {ERROR_STATUS} from '@tsumoreshi/core/api/errors';
import type {Upload} from '@tsumoreshi/core/api/media';
import type {MemberApi} from '../services/backend';
import {
  isFinalRefusal,
  isGone,
  isRefusal,
  nullIfGone,
  Refusal,
  Unreachable,
} from '../services/backend-errors';
import type {Files} from '../services/device/files';
import type {MonthCache} from './month-cache';
import type {Outbox} from './outbox';
import type {Pending, Write} from './pending';
import {accepted, removalRefused, writeRefused} from './pending-steps';

interface DeliveryParts {
  api: MemberApi;
  files: Files;
  months: MonthCache;
  outbox: Outbox;
  /** Runs before the write leaves the outbox. */
  onAccepted: (
    answer: Registration,
    corrections?: Corrections,
  ) => Promise<void>;
}

const isUploadLost = (error: unknown) =>
  isRefusal(error, 'photo_missing') || isRefusal(error, 'photo_hash_mismatch');

const photoGone = () =>
  new Refusal(ERROR_STATUS.photo_missing, {
    code: 'photo_missing',
    reason: '',
    fields: [],
    requestId: '',
  });

/** A create still on its way could land after the delete. One with a photo cannot have left before the upload. */
const mayBeArriving = ({version, failure, photoName, upload}: Pending) =>
  version === null && !failure && (!photoName || upload !== undefined);

/**
 * Returns the function that sends an entry's next operation and stores what came of it.
 * It rejects when the operation has to be sent again, and it may be killed at any point.
 */
export function createDelivery({
  api,
  files,
  months,
  outbox,
  onAccepted,
}: DeliveryParts) {
  const advance = (
    id: string,
    step: (pending: Pending) => Pending | undefined,
  ) => outbox.update(id, pending => pending && step(pending));

  async function removePhoto({photoName}: Pending) {
    if (photoName) {
      await files.remove(photoName).catch(() => {});
    }
  }

  async function create(
    pending: Pending,
    {content}: Write,
  ): Promise<Registration> {
    const {id, corrections, photoName} = pending;
    const post = (upload?: Upload) =>
      api.addEntry({
        ...content,
        id,
        corrections,
        receiptImageKey: upload?.key ?? null,
        imageHash: upload?.imageHash ?? null,
      });
    const postUnlessLost = (upload: Upload) =>
      post(upload).catch((error: unknown) =>
        isUploadLost(error) ? null : Promise.reject(error),
      );

    if (!photoName) {
      return post();
    }
    const repeated = pending.upload && (await postUnlessLost(pending.upload));
    if (repeated) {
      return repeated;
    }
    const photo = await files.formPart(photoName);
    if (!photo) {
      // An earlier registration of the same draft removes the photo once it is accepted.
      const entry = await api.readEntry(id).catch(nullIfGone);
      if (entry) {
        return {entry, points: null};
      }
      throw photoGone();
    }
    const upload = await api.uploadPhoto(photo);
    await advance(id, now => ({...now, upload}));
    const answer = await postUnlessLost(upload);
    if (!answer) {
      throw new Unreachable('The server lost the upload');
    }
    return answer;
  }

  async function fail({id, month, version}: Pending, refusal: Refusal) {
    const isOutdated =
      isGone(refusal) || isRefusal(refusal as unknown, 'entry_overtaken');
    const entry = isOutdated ? await api.readEntry(id).catch(nullIfGone) : null;
    if (isOutdated) {
      await months.acknowledge({id, entry}, month);
    }
    // Such a create did arrive, and another phone has since deleted the entry.
    const isSpent = version === null && refusal.body.code === 'entry_deleted';
    await advance(id, now =>
      isSpent && now.writes.length === 1
        ? {...now, failure: refusal.body, removal: now.writes[0]?.content}
        : writeRefused(now, refusal.body, entry),
    );
  }

  async function sendWrite(pending: Pending, write: Write) {
    const {id, month, version} = pending;
    const {content, operationId} = write;
    let answer: Registration;
    try {
      answer =
        version === null
          ? await create(pending, write)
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
    await months.acknowledge({id, entry: answer.entry}, month);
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
    await months.acknowledge({id, entry: null}, month);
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
