import {rowSlopes} from './row-slopes';

const box = (x, y) => ({text: '', x, y, width: 80, height: 24, slope: null});

test('follows a slope that changes down the page', () => {
  const boxes = Array.from({length: 12}, (_, row) => [
    box(0, row * 40),
    box(400, row * 40 + row * 2),
  ]).flat();
  const slopes = rowSlopes(boxes, 24, 0);
  expect(slopes[0]).toBeCloseTo(0, 2);
  expect(Math.abs(slopes.at(-2) - 22 / 400)).toBeLessThan(0.011);
});

test('leans to the bias where two slopes fit', () => {
  const boxes = Array.from({length: 8}, (_, row) => [
    box(0, row * 32),
    box(400, row * 32 + 16),
  ]).flat();
  expect(rowSlopes(boxes, 24, 0.07)[8]).toBeCloseTo(0.04);
  expect(rowSlopes(boxes, 24, -0.07)[8]).toBeCloseTo(-0.04);
});
