import {vision} from '../vision/client';
import {createPaper, photographOnTable, printFont} from './table-top';

const WIDTH = 560;

async function createLabel() {
  const pen = await createPaper(WIDTH, 300);
  pen.font = printFont(36);
  pen.textAlign = 'center';
  return pen;
}

export async function photographBarcode(digits: string) {
  const bars = await createImageBitmap(await vision().encodeBarcode(digits));
  const pen = await createLabel();
  const width = bars.width * 4;
  pen.fillText(digits, WIDTH / 2, 258);
  pen.imageSmoothingEnabled = false;
  pen.globalCompositeOperation = 'multiply';
  pen.drawImage(bars, (WIDTH - width) / 2, 32, width, 196);
  return photographOnTable(pen.canvas);
}

/** What the scanner sees with no webcam and no sample. */
export async function photographHint() {
  const pen = await createLabel();
  pen.fillText('Choose a sample barcode', WIDTH / 2, 120);
  pen.fillText('in the dev panel', WIDTH / 2, 180);
  return photographOnTable(pen.canvas);
}
