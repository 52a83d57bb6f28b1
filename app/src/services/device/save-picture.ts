import {stat} from '@dr.pogodin/react-native-fs';
import type {Image} from 'react-native-nitro-image';
import type {Picture} from './files';
import {JPEG_QUALITY, sizeForReading} from './picture-size';

/** A temporary file, with no location or camera data. */
export async function writeJpeg(image: Image): Promise<Picture> {
  const path = await image.saveToTemporaryFileAsync('jpg', JPEG_QUALITY * 100);
  const {size} = await stat(path);
  const {width, height} = image;
  return {uri: `file://${path}`, width, height, bytes: size};
}

/** Writes the image upright and scaled down for reading, and frees it. */
export async function savePicture(image: Image): Promise<Picture> {
  let redrawn: Image | undefined;
  try {
    const {width, height} = sizeForReading(image);
    // Also when the size stays: on iOS, drawing is what turns the pixels upright.
    redrawn = await image.resizeAsync(width, height);
    return await writeJpeg(redrawn);
  } finally {
    // Not sooner: on Android the two share a bitmap when the size stays.
    redrawn?.dispose();
    image.dispose();
  }
}
