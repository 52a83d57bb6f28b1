import {joinPhrases} from './join-phrases';

/** With a bar wherever two neighbours are not joined. */
const withBreaks = text =>
  joinPhrases(text)
    .match(/.(\u2060.)*/gu)
    .join('|')
    .replaceAll('\u2060', '');

it.each([
  '入力内容を|破棄しますか？',
  '¥|5| |超過',
  '今月の|ボーナス',
  '𠮷野家で|食べた',
  '見|つ|か|り|ま|せ|ん|でした。',
  'S|a|v|e',
])('can wrap only as %s', expected => {
  expect(withBreaks(expected.replaceAll('|', ''))).toBe(expected);
});
