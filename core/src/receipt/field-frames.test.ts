import {scanWithCorners} from '@tsumoreshi/dev/src/receipts/scan';
import {frameAround} from './layout/frames';
import {readReceipt} from './read-receipt';
import {paperRows, textLines} from './test/paper';

const PAPER =
  'いらっしゃいませ\nこもれび商店\n2026/11/03 12:30\nりんご\n2コ×単120  ¥240\n小計  ¥240\n合計  ¥240';

test.each([0, 90])(
  'gives each field the frame of its rows in a photo turned by %i°',
  turn => {
    const pieces = scanWithCorners(paperRows(PAPER), {turn, curl: 0});
    const around = (from, to) => frameAround(pieces.slice(from, to));
    expect(readReceipt(pieces)).toMatchObject({
      frames: {store: around(1, 2), date: around(2, 3), total: around(8, 10)},
      lines: [{frame: around(3, 6)}],
    });
  },
);

test('gives none without geometry', () => {
  expect(readReceipt(textLines(PAPER))).toMatchObject({
    frames: {store: null, date: null, total: null},
    lines: [{frame: null}],
  });
});
