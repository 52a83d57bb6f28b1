import {settled} from '../test/paper';

function outcomeOf(paper) {
  const {taken, addedTaxes, totalYen, isBalanced} = settled(paper);
  return {
    amounts: taken.map(({yen}) => yen),
    taxes: addedTaxes.map(({yen}) => yen),
    totalYen,
    isBalanced,
  };
}

test.each([
  [
    'adds tax that is called 内税',
    'りんご  ¥500\n内税 8%  ¥40\n合計  ¥540',
    [500],
    [40],
  ],
  [
    'does not add tax that is inside the prices',
    'りんご  ¥540\n消費税 8%  ¥40\n合計  ¥540',
    [540],
    [],
  ],
  [
    'works out an unreadable tax from its printed rate and base',
    'りんご  ¥500\n小計  ¥500\n外税 8%\n合計  ¥540',
    [500],
    [40],
  ],
  [
    'undoes a yen sign read as 1',
    'りんご  ¥200\nみかん  1340\n合計  ¥540',
    [200, 340],
    [],
  ],
  [
    'restores a lost minus',
    'りんご  ¥675\nゑゑ 20%  135\n合計  ¥540',
    [675, -135],
    [],
  ],
  [
    'passes over a till number',
    'ゑゑ  12\nりんご  ¥540\n合計  ¥540',
    [540],
    [],
  ],
  [
    'takes sets whose names are in brackets',
    '(朝セット)  300\n(昼セット)  240\n合計  ¥540',
    [300, 240],
    [],
  ],
  [
    'multiplies a count whose amount is lost',
    'りんご  ¥240\nみかん\n3コ×単100\n合計  ¥540',
    [240, 300],
    [],
  ],
])('%s', (_, paper, amounts, taxes) => {
  expect(outcomeOf(paper)).toEqual({
    amounts,
    taxes,
    totalYen: 540,
    isBalanced: true,
  });
});

test.each([
  ['a misread digit', 'りんご  ¥200\nみかん  ¥840\n合計  ¥540', [200, 840]],
  ['a lost price', 'りんご  ¥200\nみかん\n小計  ¥540\n合計  ¥540', [200]],
  [
    'a misread tax under a first 合計',
    'りんご  ¥500\n合計  ¥500\n消費税  ¥48\n総合計  ¥540\nお預り  ¥1,000\nお釣り  ¥460',
    [500],
  ],
  ['a lost tax row', 'りんご  ¥500\n小計  ¥500\n合計  ¥540', [500]],
])('makes nothing up to hide %s', (_, paper, amounts) => {
  expect(outcomeOf(paper)).toEqual({
    amounts,
    taxes: [],
    totalYen: 540,
    isBalanced: false,
  });
});

test('never reports the sum of the items as the total', () => {
  expect(outcomeOf('りんご  ¥200\nみかん  ¥340')).toMatchObject({
    amounts: [200, 340],
    totalYen: null,
  });
});
