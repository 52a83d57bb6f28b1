import type {TextLine} from '@tsumoreshi/core/receipt/text-line';
import {Image, normalizeInputToRgb, type Box} from 'paddleocr';
import {copyScaled, pixelsOf} from '../canvas';
import {chooseReading, isSettled} from './choose-reading';
import {loadEngines} from './engines';

const LINE_HEIGHT = 48;
const LEAST_CONTRAST = 30;
const LOADED_SHARE = 0.1;
const DETECTED_SHARE = 0.35;

/** Makes the ink black and the paper white, without which Tesseract misreads kana on shaded paper. */
function stretchContrast({data}: ImageData) {
  const greens = data.filter((_, i) => i % 4 === 1);
  const sorted = greens.toSorted();
  const ink = sorted[Math.floor(sorted.length * 0.02)] ?? 0;
  const paper = sorted[Math.floor(sorted.length * 0.6)] ?? 255;
  // With light letters on a dark ground, both would be the ground.
  if (paper - ink >= LEAST_CONTRAST) {
    greens.forEach((green, i) =>
      data.fill((255 * (green - ink)) / (paper - ink), i * 4, i * 4 + 3),
    );
  }
}

async function straightened(photo: Image, box: Box) {
  const {data, width, height} = box.points
    ? photo.cropRotated(box.points)
    : photo.crop(box);
  const crop = new ImageData(new Uint8ClampedArray(data), width, height);
  stretchContrast(crop);
  return copyScaled(await createImageBitmap(crop), LINE_HEIGHT / height).canvas;
}

async function openPhoto(uri: string) {
  const bitmap = await createImageBitmap(await (await fetch(uri)).blob());
  const {width, height, data} = pixelsOf(copyScaled(bitmap, 1));
  return new Image(width, height, 4, new Uint8Array(data.buffer));
}

export async function recogniseText(
  uri: string,
  onProgress: (share: number) => void,
): Promise<TextLine[]> {
  const {detector, recogniser, tesseract} = await loadEngines();
  const photo = await openPhoto(uri);
  const rgb = normalizeInputToRgb(photo);
  onProgress(LOADED_SHARE);
  const boxes = await detector.run(rgb);

  const lines: TextLine[] = [];
  for (const [i, box] of boxes.entries()) {
    onProgress(DETECTED_SHARE + ((1 - DETECTED_SHARE) * i) / boxes.length);
    // One box a call: given several, it pads each to the widest.
    const [{text: first = ''} = {}] = await recogniser.run(rgb, [box]);
    const second = isSettled(first)
      ? undefined
      : await tesseract.recognize(await straightened(photo, box));
    const text = chooseReading(first, second?.data);
    if (text) {
      const {x: left, y: top, width, height, points: cornerPoints} = box;
      lines.push({text, frame: {left, top, width, height}, cornerPoints});
    }
  }
  onProgress(1);
  return lines;
}
