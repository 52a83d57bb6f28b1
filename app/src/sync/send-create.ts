import type {EntryContent, Registration} from '@tsumoreshi/core/api/entries';
import {ERROR_STATUS} from '@tsumoreshi/core/api/errors';
import type {Upload} from '@tsumoreshi/core/api/media';
import {
  isRefusal,
  nullIfGone,
  Refusal,
  Unreachable,
} from '../middleware/backend-errors';
import type {MemberApi} from '../services/backend';
import type {Files} from '../services/device/files';
import type {Outbox} from './outbox';
import type {Pending} from './pending';

export interface SendingParts {
  api: MemberApi;
  files: Files;
  outbox: Outbox;
}

function nullIfUploadLost(error: unknown): null {
  if (
    isRefusal(error, 'photo_missing') ||
    isRefusal(error, 'photo_hash_mismatch')
  ) {
    return null;
  }
  throw error;
}

/** The file is gone: removed because this draft was accepted once already, or else lost. */
async function withoutItsPhoto(
  api: MemberApi,
  id: string,
): Promise<Registration> {
  const entry = await api.readEntry(id).catch(nullIfGone);
  if (!entry) {
    throw new Refusal(ERROR_STATUS.photo_missing, {
      code: 'photo_missing',
      reason: '',
      fields: [],
      requestId: '',
    });
  }
  return {entry, points: null};
}

/** Creates the entry on the server, after uploading its photo unless the server still has that. */
export async function sendCreate(
  {api, files, outbox}: SendingParts,
  {id, corrections, photoName, upload: earlier}: Pending,
  content: EntryContent,
): Promise<Registration> {
  const post = (upload?: Upload) =>
    api.addEntry({
      ...content,
      id,
      corrections,
      receiptImageKey: upload?.key ?? null,
      imageHash: upload?.imageHash ?? null,
    });

  if (!photoName) {
    return post();
  }
  const repeated = earlier && (await post(earlier).catch(nullIfUploadLost));
  if (repeated) {
    return repeated;
  }
  const photo = await files.formPart(photoName);
  if (!photo) {
    return withoutItsPhoto(api, id);
  }
  const upload = await api.uploadPhoto(photo);
  await outbox.update(id, pending => pending && {...pending, upload});
  const answer = await post(upload).catch(nullIfUploadLost);
  if (!answer) {
    throw new Unreachable('The server lost the upload');
  }
  return answer;
}
