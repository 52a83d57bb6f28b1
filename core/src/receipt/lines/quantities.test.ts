import {quantityOf, withColumnCounts} from './quantities';

test.each([
  ['no count', 450, null, 1],
  ['a count misread as 37', 450, {quantity: 37, unitYen: 150}, 3],
  ['a bundle price', 298, {quantity: 3, unitYen: 108}, 3],
  ['more pieces than yen', 45, {quantity: 9000, unitYen: null}, 1],
])('copes with %s', (_, yen, count, quantity) => {
  expect(quantityOf({yen, count})).toBe(quantity);
});

describe('a number after one name of two', () => {
  const items = [
    {name: 'コロッケ 4個', yen: 400, count: null},
    {name: 'ソース', yen: 200, count: null},
  ];

  test('is a count if the item count agrees', () => {
    expect(withColumnCounts(items, 5)[0]).toMatchObject({
      name: 'コロッケ',
      count: {quantity: 4},
    });
  });

  test.each([2, null])(
    'is the size of the pack if the item count is %s',
    itemCount => {
      expect(withColumnCounts(items, itemCount)).toEqual(items);
    },
  );
});

test('a column of mostly ones is counts, though the item count includes free extras', () => {
  const items = ['枝豆 1', '冷奴 1', '生ビール 2'].map(name => ({
    name,
    yen: 400,
    count: null,
  }));
  expect(withColumnCounts(items, 6).map(quantityOf)).toEqual([1, 1, 2]);
});
