import {settled} from '../test/paper';
import {readLines} from './read-lines';

const linesIn = paper => readLines(settled(paper));

test.each([
  [
    'nothing on a clean receipt',
    'りんご  ¥120\nみかん  ¥380\n合計  ¥500',
    [null, null],
  ],
  [
    'a garbled name',
    'りんご  ¥120\nみ"ゕん  ¥380\n合計  ¥500',
    [null, 'name_unclear'],
  ],
  ['a lost name', 'りんご  ¥120\n¥380\n合計  ¥500', [null, 'name_missing']],
  [
    'the amount that one digit would mend',
    'りんご  ¥170\nみかん  ¥330\n合計  ¥550',
    [null, 'amount_unclear'],
  ],
  [
    'only the amount that a lookalike digit would mend',
    'りんご  ¥110\nみかん  ¥330\n合計  ¥490',
    [null, 'amount_unclear'],
  ],
  [
    'the amount that lost its thousands with its yen sign, not all that could have',
    'りんご  ¥120\nみかん  ¥330\nメロン  800\n合計  ¥2,250',
    [null, null, 'amount_unclear'],
  ],
  [
    'only the damaged amounts, however the gap might be explained',
    'りんご  ¥1,130\nみかん  キ,200\nぶどう  キ,500\n合計  ¥6,830',
    [null, 'amount_unclear', 'amount_unclear'],
  ],
  [
    'a count that does not multiply',
    'りんご  ¥120\nみかん 3コ×単130  ¥380\n合計  ¥500',
    [null, 'quantity_unclear'],
  ],
  [
    'no item if they meet the subtotal',
    'りんご  ¥120\nみかん  ¥330\n小計  ¥450\n合計  ¥490',
    [null, null],
  ],
])('doubts %s', (_, paper, doubts) => {
  const lines = linesIn(paper);
  expect(lines.map(line => line.doubt)).toEqual(doubts);
  expect(lines.map(line => line.confidence < 0.6)).toEqual(doubts.map(Boolean));
});

test('keeps an item whose price was lost, at ¥0', () => {
  expect(
    linesIn('りんご  ¥120\nみかん\nぶどう  ¥560\n合計  ¥1,025')[1],
  ).toMatchObject({name: 'みかん', amountYen: 0, doubt: 'amount_unclear'});
});
