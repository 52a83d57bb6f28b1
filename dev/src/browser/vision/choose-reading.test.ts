import {chooseReading, isSettled} from './choose-reading';

test.each(['￥1,616', '-116', '2027年03月10日（水）11:42', '合计', '小 計'])(
  'the first reading of %s stands',
  text => expect(isSettled(text)).toBe(true),
);

test.each(['', '※', '豚※', '割引20%'])('"%s" is read again', text =>
  expect(isSettled(text)).toBe(false),
);

test('the second reading wins when it has kana', () => {
  expect(chooseReading('豚※', {text: '豚 こ ま ※\n', confidence: 20})).toBe(
    '豚こま※',
  );
});

test('without kana it must be confident and agree on the digits', () => {
  const choose = (text, confidence) =>
    chooseReading('8%对象', {text, confidence});
  expect(choose('8%対象', 80)).toBe('8%対象');
  expect(choose('8%対象', 40)).toBe('8%对象');
  expect(choose('3%対象', 80)).toBe('8%对象');
});

test('the yen sign and 計 take their Japanese forms', () => {
  expect(chooseReading('合计 \\810')).toBe('合計 ¥810');
});
