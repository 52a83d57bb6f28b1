import {scanWithCorners} from '@tsumoreshi/dev/src/receipts/scan';
import {rowsFromBoxes} from './rows-from-boxes';
import {uprightBoxes} from './upright-boxes';

const rowsOf = (paper, curl) =>
  rowsFromBoxes(
    uprightBoxes(scanWithCorners(paper, {turn: 0, curl}).reverse()),
  );

test('keeps each price with its name though a curl moves it by a whole row', () => {
  const paper = Array.from({length: 40}, (_, at) => [
    `おすすめ商品${at}`,
    `¥${100 + at}`,
  ]);
  expect(rowsOf(paper, 0.08).map(row => row.text)).toEqual(
    paper.map(cells => cells.join('\t')),
  );
});

test('tells a number in a name from one in the price column', () => {
  const rows = rowsOf([['電球 60'], ['りんご', '120'], ['みかん', '340']], 0);
  expect(rows.map(row => row.reachesPrices)).toEqual([false, true, true]);
});

test('never joins pieces that lie over each other', () => {
  const box = (text, y) => ({text, x: 0, y, width: 200, height: 24, slope: 0});
  expect(rowsFromBoxes([box('上', 0), box('下', 12)])).toHaveLength(2);
});
