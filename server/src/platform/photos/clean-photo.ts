import {ApiError} from '@tsumoreshi/core/api/api-error';
import {LIMITS} from '@tsumoreshi/core/limits';
import pLimit from 'p-limit';
import type {Metadata} from 'sharp';
import {
  convertApart,
  convertHere,
  readHeader,
  STORED_SIZE,
} from './convert-photo';

// Two leave half of Node's threads to files and health. What the app sends never waits for a costly picture.
const cheapTurn = pLimit(2);
const costlyTurn = pLimit(1);

const SMALL_PIXELS = 250_000;

/** It passes through memory a few rows at a time. */
const isPlainJpeg = ({format, isProgressive, space}: Metadata) =>
  format === 'jpeg' && !isProgressive && space !== 'cmyk';

/** Turning a picture holds all of it in memory once more. */
const isUpright = ({orientation = 1}: Metadata) => orientation === 1;

const isCheap = (header: Metadata) =>
  header.width * header.height <= SMALL_PIXELS ||
  (isPlainJpeg(header) &&
    isUpright(header) &&
    header.width <= STORED_SIZE.width &&
    header.height <= STORED_SIZE.height);

function pixelLimitOf(header: Metadata) {
  const {format, depth, space} = header;
  if (isPlainJpeg(header)) {
    return {kind: 'A photo', most: LIMITS.photoPixels};
  }
  if (format === 'webp' || depth !== 'uchar' || space === 'cmyk') {
    return {
      kind: 'A WebP, 16-bit or CMYK picture',
      most: LIMITS.heavyPhotoPixels,
    };
  }
  return isUpright(header)
    ? {kind: 'A progressive JPEG or a PNG', most: LIMITS.progressivePhotoPixels}
    : {
        kind: 'A progressive JPEG or a PNG that is not upright',
        most: LIMITS.heavyPhotoPixels,
      };
}

function checkLimits(header: Metadata): void {
  const {kind, most} = pixelLimitOf(header);
  if (header.width * header.height > most) {
    throw new ApiError(
      'photo_too_large',
      `${kind} can have at most ${most / 1e6} megapixels`,
    );
  }
  if (Math.max(header.width, header.height) > LIMITS.photoSide) {
    throw new ApiError(
      'photo_too_large',
      `A photo can have at most ${LIMITS.photoSide} pixels on a side`,
    );
  }
}

/**
 * The picture as an upright JPEG made from its pixels alone, so that no location or other metadata is kept.
 * The upload is read only when its turn comes.
 */
export async function cleanPhoto(read: () => Promise<Buffer>): Promise<Buffer> {
  const jpeg = await cheapTurn(async () => {
    const upload = await read();
    const header = await readHeader(upload);
    checkLimits(header);
    return isCheap(header) ? convertHere(upload) : null;
  });
  return jpeg ?? costlyTurn(async () => convertApart(await read()));
}
