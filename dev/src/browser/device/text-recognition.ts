import type {TextRecognition} from '@tsumoreshi/app/src/services/device/text-recognition';
import {proxy} from 'comlink';
import {vision} from '../vision/client';

export const textRecognition: TextRecognition = {
  recognise: (uri, onProgress) =>
    vision().recogniseText(
      uri,
      proxy((share: number) => onProgress?.(share)),
    ),
};
