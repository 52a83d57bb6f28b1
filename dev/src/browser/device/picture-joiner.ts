import type {PictureJoiner} from '@tsumoreshi/app/src/services/device/picture-joiner';
import {sumOf} from '@tsumoreshi/core/money';
import {createPen} from '../canvas';
import {toJpeg} from './picture';

export const pictureJoiner: PictureJoiner = {
  async join(bands) {
    const pen = createPen(
      Math.max(...bands.map(({width}) => width)),
      sumOf(bands, ({height}) => height),
    );
    let y = 0;
    for (const {uri, top, width, height} of bands) {
      const shot = await (await fetch(uri)).blob();
      pen.drawImage(await createImageBitmap(shot, 0, top, width, height), 0, y);
      y += height;
    }
    return toJpeg(pen.canvas);
  },
};
