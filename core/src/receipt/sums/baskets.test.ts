import {parsedRows} from '../test/paper';
import {contentsOf, possibleBaskets} from './baskets';
import {boundsOf} from './bounds';
import {pricedRows} from './priced-rows';

function basketsIn(paper, mostCost) {
  const rows = parsedRows(paper);
  const priced = pricedRows(rows);
  return possibleBaskets(priced, boundsOf(rows, priced), mostCost).map(basket =>
    contentsOf(basket).map(({yen}) => yen),
  );
}

test.each([
  [
    'a labelled sum',
    'りんご  ¥120\nみかん  ¥340\n値引  -40\n小計  ¥420\nゑゑゑ  ¥999',
  ],
  [
    'an amount that sums those above',
    'りんご  ¥120\nみかん  ¥340\n値引  -40\nゑゑゑ  ¥420\nゑゑゑ  ¥999',
  ],
  [
    'a recap of the discounts',
    'りんご  ¥120\nみかん  ¥340\n値引  -40\n値引合計  -40',
  ],
])('the plain reading stops before %s', (_, paper) => {
  expect(basketsIn(paper, 0)).toEqual([[120, 340, -40]]);
});

test('less likely readings follow the plain one', () => {
  expect(basketsIn('りんご  ¥120\nみかん  1,340', 0.5)).toEqual([
    [120, 1340],
    [120, 340],
  ]);
});
