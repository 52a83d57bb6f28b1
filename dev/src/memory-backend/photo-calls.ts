import {LIMITS} from '@tsumoreshi/core/limits';
import {v4 as uuid, v5 as uuidOf} from 'uuid';
import type {Calls} from './records';
import {refuse} from './refusals';

const JPEG = [0xff, 0xd8];
const PNG = [0x89, 0x50];

// As long as SHA-256, but not Web Crypto's, which answers on another thread and so at a time that no seed fixes.
export const digestOf = (bytes: Uint8Array) =>
  (uuidOf(bytes, uuidOf.URL) + uuidOf(bytes, uuidOf.DNS)).replace(/-/g, '');

export const photoCalls: Calls<
  'uploadPhoto' | 'findUpload' | 'downloadPhoto' | 'deletePhoto'
> = ({book: {photos, records}, memberId}) => ({
  async uploadPhoto(file, uploadId) {
    if ('uri' in file) {
      return refuse('photo_unreadable');
    }
    if (file.size > LIMITS.photoBytes) {
      refuse('photo_too_large');
    }
    const bytes = new Uint8Array(await file.arrayBuffer());
    if (
      ![JPEG, PNG].some(start => start.every((byte, at) => bytes[at] === byte))
    ) {
      refuse('photo_unreadable');
    }
    const upload = {key: uuid(), imageHash: digestOf(bytes)};
    photos.set(upload.key, {...upload, file, memberId, uploadId});
    return upload;
  },

  async findUpload(uploadId) {
    const found = [...photos.values()]
      .reverse()
      .find(
        photo => photo.memberId === memberId && photo.uploadId === uploadId,
      );
    return found ? {key: found.key, imageHash: found.imageHash} : null;
  },

  downloadPhoto: async key => photos.get(key)?.file ?? refuse('not_found'),

  async deletePhoto(key) {
    if (
      photos.get(key)?.memberId === memberId &&
      ![...records.entry.values()].some(entry => entry.receiptImageKey === key)
    ) {
      photos.delete(key);
    }
  },
});
