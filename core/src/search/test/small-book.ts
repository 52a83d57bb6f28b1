import {newBookCategories} from '../../book/categories';

/** The starters, with their keys for ids. */
export const categories = newBookCategories(() => '').map(category => ({
  ...category,
  id: category.starterKey,
}));

export const line = (id, name, unitPriceYen, more = {}) => ({
  id,
  role: 'item',
  name,
  barcode: null,
  quantity: 1,
  unitPriceYen,
  taxRate: null,
  parentLineId: null,
  ...more,
});

export const entry = (id, date, storeName, totalYen, lines, more = {}) => ({
  id,
  kind: 'expense',
  date,
  storeName,
  memo: '',
  refund: false,
  totalYen,
  lines,
  ...more,
});

export const BARCODE = '4901234567894';

export const smallBook = [
  entry('life', '2027-01-05', 'ライフ', 660, [
    line('yoghurt', 'ﾖｰｸﾞﾙﾄ', 200, {quantity: 2}),
    line('off', 'ヨーグルト値引', -100, {
      role: 'discount',
      parentLineId: 'yoghurt',
    }),
    line('soap', '洗剤', 300),
    line('tax', '外税', 60, {role: 'tax'}),
  ]),
  entry('aeon', '2027-02-01', 'AEON', 180, [line('plain', 'ヨーグルト', 180)]),
  entry('coded', '2026-12-01', 'ａｅｏｎ', 170, [
    line('short', 'YGT', 170, {barcode: BARCODE}),
  ]),
  entry(
    'back',
    '2027-02-02',
    'AEON',
    180,
    [line('returned', 'ヨーグルト', 180)],
    {refund: true},
  ),
  entry('sold', '2027-01-20', null, 900, [], {
    kind: 'income',
    memo: 'ヨーグルトメーカー',
  }),
];
