import {footerIn} from '../test/paper';
import {taxRatesOf} from './tax-rates';

const TWO_RATES = '8%対象  ¥700\n10%対象  ¥300';

const ratesOf = (paper, marks) =>
  taxRatesOf(
    [
      ['りんご', 200],
      ['みかん', 500],
      ['洗剤', 300],
    ].map(([name, netYen], at) => ({name, netYen, isMarked: marks[at]})),
    {footer: footerIn(paper), addedTaxes: []},
  );

test.each([
  ['every mark was read', [true, true, false]],
  ['one mark was lost', [true, false, false]],
  ['all marks were lost', [false, false, false]],
])('splits the items between two rates when %s', (_, marks) => {
  expect(ratesOf(TWO_RATES, marks)).toEqual([8, 8, 10]);
});

test('gives every item the only rate in use', () => {
  expect(ratesOf('5%対象  ¥1,000\n10%対象  ¥0', [])).toEqual([5, 5, 5]);
});

test('assumes no rate where none is printed', () => {
  expect(ratesOf('合計  ¥1,000', [true, true, false])).toEqual([
    null,
    null,
    null,
  ]);
});

test('splits by the standard base where the reduced one is off', () => {
  expect(ratesOf('8%対象  ¥679\n10%対象  ¥300', [])).toEqual([8, 8, 10]);
});
