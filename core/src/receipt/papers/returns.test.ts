import {scanAsText} from '@tsumoreshi/dev/src/receipts/scan';
import {readReceipt} from '../read-receipt';
import {paperRows, textLines} from '../test/paper';
import {spell} from '../test/spell';

test.each([
  ['minus signs alone', '帽子  -¥900\n合計  -¥900'],
  ['minus signs behind', '*** 返 品 ***\n帽子  900-\n小計  900-\n合計  900-'],
  ['a word on each row', '返品 帽子  -900\n合計  ¥-900'],
  ['its heading alone', '【返品】\n2026/11/03\n帽子  ¥900\n合計  ¥900'],
  ['a misread title', '反品伝票\n2026/11/03\n帽子  ¥900\n合計  ¥900'],
  ['its title', '領収証(返品)\n2026/11/03\n帽子  ¥900\n合計  ¥900'],
  ['what was paid back', '帽子  ¥900\n合計  ¥900\nご返金額  ¥900'],
])('knows a return by %s', (_, paper) => {
  for (const lines of [textLines(paper), scanAsText(paperRows(paper), 1)]) {
    const reading = readReceipt(lines);
    expect([reading.refund, spell(reading)]).toEqual([true, '帽子 900 = 900']);
  }
});

test('a return gives back its discount and its tax', () => {
  const paper = '帽子 -¥900\n値引 ¥100\n小計 -¥800\n外税10% -¥80\n合計 -¥880';
  expect(spell(readReceipt(textLines(paper)))).toBe(
    '帽子 900, 値引 -100, 消費税 10% 80 = 880',
  );
});

test.each([
  ['a policy above', '返品・交換は7日以内\n帽子 ¥900\n合計 ¥900'],
  [
    'a policy that breaks after the word',
    '返品\nの際はレシートをお持ちください\n帽子 ¥900\n合計 ¥900',
  ],
  ['a policy’s heading below', '帽子 ¥900\n合計 ¥900\n【返品】\n未使用品のみ'],
  ['a voided item', '帽子 ¥900\n手袋 ¥500\n取消\n手袋 -500\n合計 ¥900'],
  ['a stray dash', '帽子 ¥900\n合計 -¥900'],
  ['a closing dash', '領収金額 900-'],
  [
    'a machine’s change',
    '駐車料金 500円\n合計 500円\n投入金額 1,000円\n返金 500円',
  ],
])('sees no return in %s', (_, paper) => {
  expect(readReceipt(textLines(paper)).refund).toBe(false);
});
