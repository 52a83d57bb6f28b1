import {parseRows, withLabelAbove} from './parse-rows';

const kindsOfAmounts = paper =>
  parseRows(paper.split('\n').map(text => ({text})))
    .map(withLabelAbove)
    .flatMap(row => (row.amount ? row.kind : []));

test('gives an amount the label that stands alone above it', () => {
  expect(kindsOfAmounts('合計\n¥540\nお預り\n¥600')).toEqual([
    'total',
    'tender',
  ]);
});

test('leaves one amount between two labels to neither', () => {
  expect(kindsOfAmounts('合計\n¥600\nお預り\nお釣り ¥60')).toEqual([
    'text',
    'change',
  ]);
});
