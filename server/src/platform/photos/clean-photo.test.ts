import sharp from 'sharp';
import {cleanPhoto} from './clean-photo';

it.each([
  ['keeps a long strip whole', [600, 8000], [600, 8000]],
  ['shrinks a wide photo', [4096, 1000], [2048, 500]],
])('%s', async (_, [width, height], storedSize) => {
  const upload = await sharp({
    create: {width, height, channels: 3, background: 'white'},
  })
    .jpeg()
    .toBuffer();
  const stored = await sharp(await cleanPhoto(upload)).metadata();
  expect([stored.width, stored.height]).toEqual(storedSize);
});
