import type {Picture} from '@tsumoreshi/app/src/services/device/files';
import {copyScaled} from '../canvas';

const LONGEST_SIDE = 2400;

export async function toJpeg(canvas: OffscreenCanvas): Promise<Picture> {
  const jpeg = await canvas.convertToBlob({type: 'image/jpeg', quality: 0.9});
  return {
    uri: URL.createObjectURL(jpeg),
    width: canvas.width,
    height: canvas.height,
    bytes: jpeg.size,
  };
}

/** A JPEG scaled down for reading, as the phone's camera and gallery give. */
export function toPicture(
  source: ImageBitmap | OffscreenCanvas,
): Promise<Picture> {
  const scale = LONGEST_SIDE / Math.max(source.width, source.height);
  return toJpeg(copyScaled(source, Math.min(1, scale)).canvas);
}
