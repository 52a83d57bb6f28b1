import type {TextRecognition} from '@tsumoreshi/app/src/services/device/text-recognition';
import {proxy} from 'comlink';
import {readControls} from '../controls';
import {vision} from '../vision/client';

export const textRecognition: TextRecognition = {
  recognise: async (uri, onProgress) =>
    readControls().recognised?.map(text => ({text})) ??
    vision().recogniseText(
      uri,
      proxy((share: number) => onProgress?.(share)),
    ),
};
