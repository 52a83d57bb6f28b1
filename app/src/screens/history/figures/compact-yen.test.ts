import {compactYen} from './compact-yen';

it.each([
  [0, '', '0', '0'],
  [99_999, '', '99,999', '99,999'],
  [9_999, '+', '+9,999', '+9,999'],
  [-12_340, '', '-1.2万', '-12.3k'],
  [312_400, '+', '+31.2万', '+312k'],
  [999_999, '', '100万', '1M'],
  [99_999_999, '+', '+1億', '+100M'],
])('writes %i with sign "%s" as %s and %s', (yen, plus, japanese, english) => {
  expect(compactYen(yen, 'ja', plus)).toBe(japanese);
  expect(compactYen(yen, 'en', plus)).toBe(english);
});

it.each([
  [42_832, '4.3万'],
  [300, '300'],
  [0, '0'],
])('writes %i as %s beside a bar of ¥206,000', (yen, text) => {
  expect(compactYen(yen, 'ja', '', 206_000)).toBe(text);
});
