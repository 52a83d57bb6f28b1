import {prepareZXingModule, readBarcodes, writeBarcode} from 'zxing-wasm/full';
import {copyScaled, pixelsOf} from '../canvas';

prepareZXingModule({
  overrides: {locateFile: (file: string) => `/vendor/zxing/${file}`},
});

export async function decodeBarcode(frame: ImageBitmap) {
  const pixels = pixelsOf(copyScaled(frame, 1));
  frame.close();
  const [found] = await readBarcodes(pixels, {
    formats: ['EAN13', 'EAN8', 'UPCA'],
    // With fewer agreeing lines, a blurred frame can give a wrong code.
    minLineCount: 8,
  });
  return found?.text ?? null;
}

/** A PNG of the bars. */
export async function encodeBarcode(digits: string): Promise<Blob> {
  const {image, error} = await writeBarcode(digits, {
    format: ({8: 'EAN8', 12: 'UPCA'} as const)[digits.length] ?? 'EAN13',
  });
  if (!image) {
    throw new Error(`${digits} is no barcode: ${error}`);
  }
  return image;
}
