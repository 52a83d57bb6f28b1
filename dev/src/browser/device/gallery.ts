import type {Gallery} from '@tsumoreshi/app/src/services/device/gallery';
import {changeControls, readControls} from '../controls';
import {photographReceipt} from '../samples/receipt-photo';
import {chooseFile} from './choose-file';
import {toPicture} from './picture';

/** Gives the sample that the panel holds, once; otherwise asks for a file. */
export const gallery: Gallery = {
  async pick() {
    const {receipt} = readControls();
    if (receipt) {
      changeControls({receipt: null});
      return toPicture(await photographReceipt(receipt));
    }
    const file = await chooseFile('image/*');
    return file && toPicture(await createImageBitmap(file));
  },
};
