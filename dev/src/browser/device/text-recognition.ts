import type {TextRecognition} from '@tsumoreshi/app/src/services/device/text-recognition';
import {createMutex} from '@tsumoreshi/app/src/utils/mutex';
import {proxy} from 'comlink';
import {readControls} from '../controls';
import {vision} from '../vision/client';

// The engines take one picture at a time.
const runExclusive = createMutex();

export const textRecognition: TextRecognition = {
  recognise: async (uri, onProgress) =>
    readControls().recognised?.map(text => ({text})) ??
    runExclusive(() =>
      vision().recogniseText(
        uri,
        proxy((share: number) => onProgress?.(share)),
      ),
    ),
};
