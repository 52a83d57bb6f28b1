import type {Gallery} from '@tsumoreshi/app/src/services/device/gallery';
import {changeControls, readControls} from '../controls';
import {photographReceipt} from '../samples/receipt-photo';
import {SAMPLES} from '../samples/receipts';
import {chooseFiles} from './choose-files';
import {toPicture} from './picture';

/** Gives the photos of the sample that the panel holds, once; otherwise asks for files. */
export const gallery: Gallery = {
  async pick(most) {
    const {receipt} = readControls();
    changeControls({receipt: null});
    const sources: Promise<ImageBitmap | OffscreenCanvas>[] = receipt
      ? SAMPLES[receipt.name].photos
          .slice(0, most)
          .map((_, photo) => photographReceipt({...receipt, photo}))
      : (await chooseFiles('image/*', most > 1)).map(file =>
          createImageBitmap(file),
        );
    return Promise.all(
      sources.map(source => source.then(toPicture, () => null)),
    );
  },
};
