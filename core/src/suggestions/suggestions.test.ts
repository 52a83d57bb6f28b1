import {addDays} from '../dates';
import {shopHabits} from './shop-habits';
import {usualPurchases} from './usual-purchases';

const TODAY = '2027-03-10';

/** One a day, newest first. */
const visits = (...changes) =>
  changes.map((change, at) => ({
    kind: 'expense',
    source: 'manual',
    date: addDays(TODAY, -at),
    storeName: 'カフェこもれび 駅前店',
    totalYen: 450,
    categoryId: 'dining',
    memo: '',
    refund: false,
    payment: null,
    counting: 'ordinary',
    lines: [],
    ...change,
  }));
const times = (count, change = {}) => Array(count).fill(change);
const usual = (...changes) => usualPurchases(visits(...changes), TODAY);

describe('a usual purchase', () => {
  test('has its shop, amount, category and payment, but no memo of one day', () => {
    expect(usual({payment: 'qr', memo: '母と'}, {}, {totalYen: 9}, {})).toEqual(
      [
        {
          storeName: 'カフェこもれび 駅前店',
          totalYen: 450,
          categoryId: 'dining',
          payment: 'qr',
          memo: '',
        },
      ],
    );
  });

  test.each([
    ['two entries', times(2)],
    ['one day', times(5, {date: TODAY})],
    ['last year', ['01', '02', '03'].map(day => ({date: `2026-11-${day}`}))],
    ['a rule', times(3, {recurringId: 'rent'})],
    ['a statement', times(3, {statement: 'paypay'})],
    ['refunds', times(3, {refund: true})],
    ['income', times(3, {kind: 'income'})],
    [
      'scanned baskets',
      [1, 2, 3].map(totalYen => ({totalYen, source: 'receipt'})),
    ],
  ])('does not come of %s', (_name, changes) => {
    expect(usual(...changes)).toEqual([]);
  });

  test('follows a new price', () => {
    const amounts = count =>
      usual(...times(count, {totalYen: 480}), ...times(60)).map(
        ({totalYen}) => totalYen,
      );
    expect([2, 3, 10].map(amounts)).toEqual([[450], [450, 480], [480]]);
  });

  test('needs neither a fixed amount nor a shop, and the commonest comes first', () => {
    expect(
      usual(
        ...[1, 2, 3].map(totalYen => ({totalYen})),
        ...times(4, {storeName: null, memo: 'バス', totalYen: 230}),
      ),
    ).toMatchObject([{memo: 'バス', totalYen: 230}, {totalYen: null}]);
  });
});

describe("a shop's habit", () => {
  const habits = shopHabits(
    visits(
      {categoryId: 'social'},
      {payment: 'cash'},
      {payment: 'card'},
      {payment: 'card'},
      {storeName: 'こもれびマート', categoryId: 'food'},
      {storeName: 'こもれび商事', kind: 'income'},
    ),
    'expense',
  );

  test.each(['ｶﾌｪコモレビ駅前店', 'カフェこもれび', 'カフェこもれび 港北店'])(
    'is its commonest category and payment, also as %s',
    name => {
      expect(habits.at(name)).toMatchObject({
        categoryId: 'dining',
        payment: 'card',
      });
    },
  );

  test('is suggested by any part of its name', () => {
    expect(habits.matching('コモ').map(({name}) => name)).toEqual([
      'カフェこもれび 駅前店',
      'こもれびマート',
    ]);
    expect([habits.matching(' '), habits.at(''), habits.at('カフェ')]).toEqual([
      [],
      undefined,
      undefined,
    ]);
  });
});
