import type {Upload} from '@tsumoreshi/core/api/media';
import {isFinalRefusal, Unreachable} from '../../middleware/backend-errors';
import type {MemberApi} from '../../services/backend';
import type {Files} from '../../services/device/files';
import type {EntryOperation} from '../outbox/operation';

export type EntryPhotos = ReturnType<typeof createEntryPhotos>;

/** Gets each receipt's photo to the server once. It is uploaded under its entry's id, so it can be asked for. */
export function createEntryPhotos(api: MemberApi, files: Files) {
  /** Null where the server is known not to have it. */
  const uploads = new Map<string, Upload | null>();
  const lostOnce = new Set<string>();

  return {
    uploadOf: (id: string) => uploads.get(id),

    /** Spares a new receipt the question. */
    markNew: (id: string) => void uploads.set(id, null),

    /** Resolves to false if neither the server nor the phone has the photo. */
    async upload(id: string, photoName: string): Promise<boolean> {
      const isMissing = uploads.get(id) === null;
      uploads.delete(id);
      let upload = isMissing ? null : await api.findUpload(id);
      if (!upload) {
        const photo = await files.formPart(photoName);
        upload = photo && (await api.uploadPhoto(photo, id));
      }
      uploads.set(id, upload);
      return upload !== null;
    },

    /** The server no longer has it. It goes up again at once the first time, and after a wait from then on. */
    markLost(id: string) {
      uploads.set(id, null);
      if (lostOnce.has(id)) {
        throw new Unreachable('The server lost the upload');
      }
      lostOnce.add(id);
    },

    async removeFile({photoName}: Pick<EntryOperation, 'photoName'>) {
      if (photoName) {
        await files.remove(photoName).catch(() => {});
      }
    },

    async removeUpload({id, photoName, receiptImageKey}: EntryOperation) {
      const key =
        receiptImageKey ?? (photoName && (await api.findUpload(id))?.key);
      if (key) {
        await api
          .deletePhoto(key)
          .catch((error: unknown) =>
            isFinalRefusal(error) ? null : Promise.reject(error),
          );
      }
    },
  };
}
