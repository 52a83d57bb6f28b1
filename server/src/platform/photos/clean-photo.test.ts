import sharp from 'sharp';
import {cleanPhoto} from './clean-photo';

const blank = (width, height) =>
  sharp({create: {width, height, channels: 3, background: 'white'}});

it.each([
  ["keeps the app's largest picture whole", [1920, 8192], [1920, 8192], false],
  ['does so with a progressive one', [1920, 8192], [1920, 8192], true],
  ['shrinks a wide photo', [8192, 2000], [2048, 500], false],
])('%s', async (_, size, storedSize, progressive) => {
  const upload = await blank(...size)
    .jpeg({progressive})
    .toBuffer();
  const stored = await sharp(await cleanPhoto(async () => upload)).metadata();
  expect([stored.width, stored.height]).toEqual(storedSize);
});

it.each([
  [
    'a progressive JPEG',
    blank(4001, 4000).jpeg({progressive: true}),
    '16 megapixels',
  ],
  [
    'an interlaced PNG',
    blank(4001, 4000).png({progressive: true}),
    '16 megapixels',
  ],
  ['a WebP', blank(3001, 2000).webp({effort: 0}), ' 6 megapixels'],
  [
    'a 16-bit PNG',
    blank(3001, 2000).toColourspace('rgb16').png(),
    ' 6 megapixels',
  ],
  ['a very wide PNG', blank(16_385, 1).png(), '16384 pixels'],
])(
  'refuses %s that is too costly, and names the limit',
  async (_, picture, limit) => {
    await expect(cleanPhoto(() => picture.toBuffer())).rejects.toMatchObject({
      code: 'photo_too_large',
      reason: expect.stringContaining(limit),
    });
  },
);

it("takes costly pictures one at a time, and lets the app's pass them", async () => {
  const png = await blank(800, 800).png().toBuffer();
  let release;
  const released = new Promise(resolve => (release = resolve));
  // Each is read for its header, and again when its turn comes.
  const reads = [0, 1, 2].map(() =>
    jest.fn(() => released).mockResolvedValueOnce(png),
  );
  const costly = Promise.all(reads.map(cleanPhoto));

  await cleanPhoto(() => blank(8, 8).jpeg().toBuffer());

  expect(reads.map(read => read.mock.calls.length).sort()).toEqual([1, 1, 2]);
  release(png);
  expect(await costly).toHaveLength(3);
});

it('refuses half a costly picture as unreadable', async () => {
  const png = await blank(800, 800).png({compressionLevel: 0}).toBuffer();
  await expect(
    cleanPhoto(async () => png.subarray(0, png.length / 2)),
  ).rejects.toMatchObject({code: 'photo_unreadable'});
});
