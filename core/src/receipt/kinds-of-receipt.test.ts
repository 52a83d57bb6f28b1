import {scanAsText, scanWithCorners} from '@tsumoreshi/dev/src/receipts/scan';
import {readReceipt} from './read-receipt';
import {paperRows, textLines} from './test/paper';
import {SHOP_PAPERS} from './test/shop-papers';
import {SLIP_PAPERS} from './test/slip-papers';
import {spell} from './test/spell';

const HEADING = 'こもれび商店\n2026年11月3日(火) 12:30';

describe.each([
  ['in whole rows', textLines],
  [
    'with each price on a line of its own',
    paper => scanAsText(paperRows(paper), 1),
  ],
  [
    'in blocks of names and blocks of prices',
    paper => scanAsText(paperRows(paper), 3),
  ],
  [
    'from a tilted photo',
    paper => scanWithCorners(paperRows(paper), {turn: 7, curl: 0.03}),
  ],
])('recognised %s', (_, recognise) => {
  test.each([...SHOP_PAPERS, ...SLIP_PAPERS])(
    'reads %s',
    (_kind, paper, reading) => {
      expect(spell(readReceipt(recognise(HEADING + paper)))).toBe(reading);
    },
  );
});

test('takes a digit for a price where taking it for a count does not balance', () => {
  const lines = textLines(
    'りんご\nレジ袋\n合計\n297\n3\n¥300\nお預り\n¥500\nお釣り\n¥200',
  );
  expect(spell(readReceipt(lines))).toBe('りんご 297, レジ袋 3 = 300');
});
