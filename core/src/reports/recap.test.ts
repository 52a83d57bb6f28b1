import {line} from '../book/test/lines';
import {periodContaining} from '../periods';
import {hasRecap, recapOf} from './recap';
import {book, keptMonth, spent} from './test/spending';

const MARCH = periodContaining('2027-03-01', 1);
const recap = entries => recapOf(entries, MARCH, book, '2027-04-02');

test('a recap needs a period that has ended with three entries that count', () => {
  const entries = keptMonth('2027-03');
  expect(hasRecap(entries, MARCH, '2027-04-01')).toBe(true);
  expect(hasRecap(entries, MARCH, '2027-03-31')).toBe(false);
  entries[0].counting = 'excluded';
  expect(hasRecap(entries, MARCH, '2027-04-01')).toBe(false);
});

test('what changed most goes by the size of the change, either way', () => {
  const {changedMost} = recap([
    ...keptMonth('2027-02', 100),
    spent('2027-02-27', 80_000, {categoryId: 'rent'}),
    spent('2027-02-11', 5_000, {categoryId: 'fun'}),
    ...keptMonth('2027-03', 400),
    spent('2027-03-27', 80_000, {categoryId: 'rent'}),
    spent('2027-03-28', 90_000, {categoryId: 'health', counting: 'special'}),
  ]);
  expect(
    changedMost.map(({group, changeYen}) => [group.id, changeYen]),
  ).toEqual([
    ['fun', -5_000],
    ['food', 900],
  ]);
});

describe('price rises', () => {
  /** One purchase a day from the month's first, at those prices. */
  const milk = (storeName, month, prices, name = '牛乳') =>
    prices.map((yen, at) =>
      spent(`2027-${month}-0${at + 1}`, yen, {
        storeName,
        lines: [line(yen, {name, categoryId: 'food'})],
      }),
    );
  const usual = milk('あおば', '02', [200, 200, 200]);
  const withCoupon = entry => ({
    ...entry,
    lines: [...entry.lines, line(-30, {role: 'discount'})],
  });

  test('name the store, and where the item is now cheapest', () => {
    expect(
      recap([
        ...usual,
        ...milk('あおば', '03', [200, 200, 230, 230]),
        ...milk('みどり', '02', [215]),
        ...milk('駅前', '03', [260]),
        ...milk('みどり', '04', [99]),
      ]).rises,
    ).toEqual([
      {
        name: '牛乳',
        barcode: null,
        storeName: 'あおば',
        beforeYen: 200,
        yen: 230,
        cheapest: {storeName: 'みどり', yen: 215},
      },
    ]);
  });

  test('give a store one price, also where it is the cheapest', () => {
    expect(
      recap([
        ...usual,
        ...milk('あおば', '03', [230]),
        ...milk('駅前', '02', [260]),
      ]).rises,
    ).toMatchObject([{yen: 230, cheapest: {storeName: 'あおば', yen: 230}}]);
  });

  test('know an item however its name is spelled', () => {
    expect(
      recap([
        ...milk('AEON', '02', [400, 400], 'ｺ-ﾋ-'),
        ...milk('ａｅｏｎ', '03', [480], 'コーヒー'),
      ]).rises,
    ).toMatchObject([{yen: 480, cheapest: null}]);
  });

  test.each([
    ['a dearer store', [...usual, ...milk('駅前', '03', [260])]],
    [
      'the end of a sale',
      [
        ...milk('あおば', '02', [200, 200, 150]),
        ...milk('あおば', '03', [200]),
      ],
    ],
    [
      'the end of a coupon',
      [...usual.map(withCoupon), ...milk('あおば', '03', [200])],
    ],
    ['a yen or two', [...usual, ...milk('あおば', '03', [202])]],
    ['an item bought once before', [usual[0], ...milk('あおば', '03', [260])]],
  ])('leave out %s', (_, entries) => {
    expect(recap(entries).rises).toEqual([]);
  });
});
