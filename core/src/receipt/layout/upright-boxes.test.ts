import {
  scanWithCorners,
  scanWithFrames,
} from '@tsumoreshi/dev/src/receipts/scan';
import {paperRows} from '../test/paper';
import {uprightBoxes} from './upright-boxes';

const ROWS = paperRows('りんご  ¥120\nみかん  ¥340\nぶどう  ¥560');

describe.each([
  ['corners', scanWithCorners],
  ['frames', scanWithFrames],
])('from %s', (_, scan) => {
  test.each([0, 6, 90, 175, 270])('undoes a turn of %i°', turn => {
    const [name, price, nextName] = uprightBoxes(scan(ROWS, {turn, curl: 0}));
    expect(price.x).toBeGreaterThan(name.x);
    expect(price.y).toBeCloseTo(name.y, 0);
    expect(nextName.y).toBeGreaterThan(name.y);
  });
});

test.each([
  ['none', undefined],
  ['an empty frame', {left: 0, top: 0, width: 0, height: 0}],
  ['a frame that is no number', {left: NaN, top: 0, width: 9, height: 9}],
])('finds no geometry in %s', (_, frame) => {
  expect(uprightBoxes([{text: 'りんご', frame}])).toBeNull();
});
