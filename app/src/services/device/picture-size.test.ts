import {LIMITS} from '@tsumoreshi/core/limits';
import {LARGEST_PICTURE, sizeForReading} from './picture-size';

test.each([
  ['a 12 MP photo', 3024, 4032, 1920, 2560],
  ['a 200 MP photo', 12240, 16320, 1920, 2560],
  ['a landscape photo', 4032, 3024, 1920, 1440],
  ['a small photo', 600, 800, 600, 800],
  ['a long receipt cropped to a strip', 900, 4032, 900, 4032],
  ['a very long screenshot', 1080, 16384, 540, 8192],
  ['a shape that does not divide evenly', 3001, 4000, 1920, 2559],
  ['a sliver', 1, 50000, 1, 8192],
])('sizes %s for reading', (_name, width, height, newWidth, newHeight) => {
  expect(sizeForReading({width, height})).toEqual({
    width: newWidth,
    height: newHeight,
  });
});

test('the largest picture is one the server takes', () => {
  expect(LARGEST_PICTURE.width * LARGEST_PICTURE.height).toBeLessThanOrEqual(
    LIMITS.photoPixels,
  );
});
