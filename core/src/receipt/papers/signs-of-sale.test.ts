import {readReceipt} from '../read-receipt';
import {textLines} from '../test/paper';

test.each([
  [
    'a menu',
    true,
    'お品書き\nかけそば 400円\nおにぎり 400円\n天ざる 800円\n営業時間 11:00~20:00',
  ],
  ['a poster', true, '文化祭\n2026年11月3日(火) 10:00~16:00\n入場料 300円'],
  ['a price tag', true, 'キャベツ\n本体価格 198円\nレジにて5%引'],
  ['a bare till receipt', false, 'りんご ¥120\n合計 ¥120'],
  ['a meal ticket', false, '食券\nかけそば\n¥400'],
  [
    'the top half of a receipt',
    false,
    '領収書\n2026/11/03 12:30\nりんご ¥120\nみかん ¥380',
  ],
])('whether %s may not be a receipt: %s', (_, mayNotBe, paper) => {
  expect(readReceipt(textLines(paper)).mayNotBeReceipt).toBe(mayNotBe);
});
