import {ApiError} from '@tsumoreshi/core/api/api-error';
import {LIMITS} from '@tsumoreshi/core/limits';
import pLimit from 'p-limit';
import sharp, {type Metadata, type Sharp} from 'sharp';

// An upload reaches only the decoders of the formats that we accept, and never the one for SVG.
sharp.block({operation: ['VipsForeignLoad']});
sharp.unblock({
  operation: [
    'VipsForeignLoadJpeg',
    'VipsForeignLoadPng',
    'VipsForeignLoadWebp',
  ],
});
// Each photo is seen once, so a cache would only hold memory.
sharp.cache(false);

/** Holds all that the app sends, a long strip included. It bounds the memory that one upload takes. */
const STORED_SIZE = {width: 2048, height: 8192};

// Optimised coding saves a tenth of the bytes, but holds the whole picture in memory, which each thread then keeps.
const STORED_JPEG = {quality: 85, optimiseCoding: false};

// Three at once leave one of Node's four threads to files and health. What the app sends never waits for a costly picture.
const cheapTurn = pLimit(2);
const costlyTurn = pLimit(1);

const unreadable = (): never => {
  throw new ApiError(
    'photo_unreadable',
    'The file must be a whole JPEG, PNG or WebP picture',
  );
};

/** Other pictures pass through memory a few rows at a time. */
const isDecodedWhole = ({isProgressive, format}: Metadata) =>
  isProgressive || format === 'webp';

const isCheap = (header: Metadata) =>
  header.format === 'jpeg' &&
  !isDecodedWhole(header) &&
  (header.orientation ?? 1) === 1 &&
  header.width <= STORED_SIZE.width &&
  header.height <= STORED_SIZE.height;

function limitPassedBy(header: Metadata): string | null {
  const {width, height} = header;
  if (width * height > LIMITS.photoPixels) {
    return `A photo can have at most ${LIMITS.photoPixels / 1e6} megapixels`;
  }
  if (
    isDecodedWhole(header) &&
    width * height > LIMITS.progressivePhotoPixels
  ) {
    return `A progressive JPEG, an interlaced PNG or a WebP can have at most ${LIMITS.progressivePhotoPixels / 1e6} megapixels`;
  }
  if (Math.max(width, height) > LIMITS.photoSide) {
    return `A photo can have at most ${LIMITS.photoSide} pixels on a side`;
  }
  return null;
}

// The limits are checked from the header, so that the refusal can name them.
const openPicture = (upload: Buffer) =>
  upload.length === 0
    ? unreadable()
    : sharp(upload, {
        autoOrient: true,
        failOn: 'error',
        limitInputPixels: false,
      });

const toStoredJpeg = (picture: Sharp) =>
  picture
    .resize({...STORED_SIZE, fit: 'inside', withoutEnlargement: true})
    .flatten({background: 'white'})
    .jpeg(STORED_JPEG)
    .toBuffer()
    .catch(unreadable);

/**
 * The picture as an upright JPEG made from its pixels alone, so that no location or other metadata is kept.
 * The upload is read only when its turn comes.
 */
export async function cleanPhoto(read: () => Promise<Buffer>): Promise<Buffer> {
  const jpeg = await cheapTurn(async () => {
    const picture = openPicture(await read());
    const header = await picture.metadata().catch(unreadable);
    const limit = limitPassedBy(header);
    if (limit) {
      throw new ApiError('photo_too_large', limit);
    }
    return isCheap(header) ? toStoredJpeg(picture) : null;
  });
  return (
    jpeg ?? costlyTurn(async () => toStoredJpeg(openPicture(await read())))
  );
}
