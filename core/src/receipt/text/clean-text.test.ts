import {cleanText} from './clean-text';

test.each([
  ['ﾊﾟﾝ　￥１，２８０', 'パン ¥1,280'],
  ['\\ 640', '¥640'],
  ['合計 Y640', '合計 ¥640'],
  ['¥6, 4 2 0', '¥6,420'],
  ['¥64 2)', '¥642)'],
  ['6 4 2', '642'],
  ['¥l,2O0', '¥1,200'],
  ['値引 ▲40', '値引 -40'],
  ['値引 ー40', '値引 -40'],
  ['合计 消费稅', '合計 消費税'],
  ['小言 十', '小計'],
  ['a\0b\ud800c', 'a b c'],
])('cleans %j to %j', (text, cleaned) => {
  expect(cleanText(text)).toBe(cleaned);
});

test.each(['¥240 2点', '¥120 240', 'コーヒー240', '¥240 Sサイズ'])(
  'leaves %j alone',
  text => {
    expect(cleanText(text)).toBe(text);
  },
);

test('cuts a line that no till could print', () => {
  expect(cleanText('㍿'.repeat(10_000))).toHaveLength(120);
});
