import {LIMITS} from './limits';

export const isPhotoTooLarge = (photo: {
  width: number;
  height: number;
  bytes: number;
}): boolean =>
  photo.bytes > LIMITS.photoBytes ||
  photo.width * photo.height > LIMITS.photoPixels;
