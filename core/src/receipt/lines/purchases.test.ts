import {settled} from '../test/paper';
import {purchasesOf} from './purchases';

const purchasesIn = paper => purchasesOf(settled(paper));

test('joins a wrapped name, and passes over a note between items', () => {
  const names = purchasesIn(`
    北海道産じゃがいものクリームコ
    ロッケ  ¥180
    ソース付き
    メンチカツ
    ¥220`).map(({name}) => name);
  expect(names).toEqual(['北海道産じゃがいものクリームコロッケ', 'メンチカツ']);
});

test.each([
  [
    'above',
    '4912345678904\nりんご  ¥120\nみかん  ¥340\n49123456\nぶどう  ¥560',
  ],
  [
    'below',
    'りんご  ¥120\n4912345678904\nみかん  ¥340\nぶどう  ¥560\n49123456',
  ],
])('gives each item the code printed %s it', (_, paper) => {
  expect(purchasesIn(paper).map(({barcode}) => barcode)).toEqual([
    '4912345678904',
    null,
    '49123456',
  ]);
});

test('a discount belongs to the item above it, and after the subtotal to the basket', () => {
  const [item, first, second, last] = purchasesIn(`
    りんご  ¥500
    割引 10%  -50
    アプリ値引  -20
    小計  ¥430
    クーポン  -30
    合計  ¥400`);
  expect([first.parent, second.parent, last.parent]).toEqual([
    item,
    item,
    null,
  ]);
});
