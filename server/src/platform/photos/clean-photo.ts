import {ApiError} from '@tsumoreshi/core/api/api-error';
import {LIMITS} from '@tsumoreshi/core/limits';
import sharp from 'sharp';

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

const unreadable = (): never => {
  throw new ApiError(
    'photo_unreadable',
    'The file must be a whole JPEG, PNG or WebP picture',
  );
};

/** The picture as an upright JPEG made from its pixels alone, so that no location or other metadata is kept. */
export async function cleanPhoto(upload: Buffer): Promise<Buffer> {
  if (upload.length === 0) {
    unreadable();
  }
  // The pixel limit is checked below, from the header, so that the refusal can name it.
  const picture = sharp(upload, {
    autoOrient: true,
    failOn: 'error',
    limitInputPixels: false,
  });
  const {width, height} = await picture.metadata().catch(unreadable);
  if (width * height > LIMITS.photoPixels) {
    throw new ApiError(
      'photo_too_large',
      `A photo can have at most ${LIMITS.photoPixels / 1e6} megapixels`,
    );
  }
  return picture
    .resize({...STORED_SIZE, fit: 'inside', withoutEnlargement: true})
    .flatten({background: 'white'})
    .jpeg(STORED_JPEG)
    .toBuffer()
    .catch(unreadable);
}
