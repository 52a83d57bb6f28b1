import {outlineOf} from './outline';

test.each([
  ['ベイシア', 'へイシァ'],
  ['ヤオコー', 'ヤ才コ一'],
  ['Mos Burger', 'M0S・BURGER'],
])('%s and its misread %s have one outline', (name, misread) => {
  expect(outlineOf(misread)).toBe(outlineOf(name));
});

test('different words keep different outlines', () => {
  expect(outlineOf('マルエツ')).not.toBe(outlineOf('マルナカ'));
});
