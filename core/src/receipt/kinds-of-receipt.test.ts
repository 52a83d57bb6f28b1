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

test.each([
  [
    'gives a count row to one item, though the next costs the same',
    'ごみ袋 ¥210\n単35×6個\nチョコ ¥210\n合計 ¥420',
    'ごみ袋×6 210, チョコ 210 = 420',
  ],
  [
    'leaves a counted amount under its name, past an unpriced row above',
    'TAX FREE\n目薬 ¥980\n乳液\n2コX単750 ¥1,500\n合計 ¥2,480',
    '目薬 980, 乳液×2 1500 = 2480',
  ],
  [
    'takes the counts of a set’s free parts for no prices',
    'バーガー 1 470※\nセット 1 450※\nポテトS 1\n紅茶M 1\n合計 ¥920\n現金 ¥920',
    'バーガー 470, セット 450 = 920',
  ],
  [
    'keeps the price that a plate is named after',
    '120円皿 8 ¥960\n180円皿 3 ¥540\n合計 ¥1,500',
    '120円皿×8 960, 180円皿×3 540 = 1500',
  ],
  [
    'takes a short word for an item, and not the end of the row above',
    'ラーメン ¥800\nかためでお願い\n餃子 ¥300\n合計 ¥1,100',
    'ラーメン 800, 餃子 300 = 1100',
  ],
  [
    'takes dates and tag numbers off names',
    '07/19 朝食 ¥1,100\n1-234 ワイシャツ ¥400\n合計 ¥1,500',
    '朝食 1100, ワイシャツ 400 = 1500',
  ],
  [
    'keeps the size that ends a name above its price',
    'かぜ薬 12錠\n1個 ¥1,320\n合計 ¥1,320',
    'かぜ薬 12錠 1320 = 1320',
  ],
  [
    'reads a column of counts that mixes its counters',
    'まぐろ 3皿 ¥330\nうに 2皿 ¥660\nみそ汁 2点 ¥300\n合計 ¥1,290',
    'まぐろ×3 330, うに×2 660, みそ汁×2 300 = 1290',
  ],
  [
    'finds the prices where every space was dropped',
    '牛乳198円\n食パン158円\nたまご348円\n合計704円',
    '牛乳 198, 食パン 158, たまご 348 = 704',
  ],
  [
    'gives no price to a branch under the date',
    '若葉店\n定食\n大盛\n¥780\n¥0\n合計 ¥780',
    '定食 780 = 780',
  ],
  [
    'knows the patient’s share by its size where its label is garbled',
    '負担割合 30%\n再診料 358点\n処置 125点\n合計 4,830円\n員担頼 1,450円',
    '診療費 1450 = 1450',
  ],
  [
    'closes up a name that was spaced letter by letter',
    'ぶ ど う パ ン ¥180\n合 計 ¥180',
    'ぶどうパン 180 = 180',
  ],
])('%s', (_, paper, reading) => {
  expect(spell(readReceipt(textLines(`${HEADING}\n${paper}`)))).toBe(reading);
});
