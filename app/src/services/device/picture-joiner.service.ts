import {sumOf} from '@tsumoreshi/core/money';
import {Platform} from 'react-native';
import {Images, type Image} from 'react-native-nitro-image';
import type {PictureJoiner} from './picture-joiner';
import {writeJpeg} from './save-picture';

/** Each step makes a new bitmap, so the last one's is freed at once. */
const spend = <Result>(image: Image, step: (image: Image) => Promise<Result>) =>
  step(image).finally(() => image.dispose());

export const pictureJoiner: PictureJoiner = {
  async join(bands) {
    // With alpha, because Android otherwise gives 16-bit colour.
    let tall = await Images.createBlankImageAsync(
      Math.max(...bands.map(({width}) => width)),
      sumOf(bands, ({height}) => height),
      true,
      {r: 1, g: 1, b: 1},
    );
    let y = 0;
    for (const {uri, top, width, height} of bands) {
      // Android's side takes the last two arguments as the right and bottom edges, and iOS's as a size.
      const extent = Platform.OS === 'android' ? y + height : height;
      // The shot outlives its band, since on Android an uncut band shares its bitmap.
      tall = await spend(tall, async ground =>
        spend(await Images.loadFromFileAsync(uri), async shot =>
          spend(await shot.cropAsync(0, top, width, top + height), band =>
            ground.renderIntoAsync(band, 0, y, width, extent),
          ),
        ),
      );
      y += height;
    }
    return spend(tall, writeJpeg);
  },
};
