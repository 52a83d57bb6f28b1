import {categoriseItems} from './categorise';

const categorise = (name, shopKind, taxClass = null) =>
  categoriseItems([{name, taxClass}], shopKind)[0];

test.each([
  ['国産豚こま切れ', 'unknown', 'food'],
  ['ｷﾞｭｳﾆｭｳ', 'drugstore', 'food'],
  ['レモン石鹸', 'supermarket', 'household'],
  ['フライパン 26cm', 'supermarket', 'household'],
  ['薬味ねぎ', 'supermarket', 'food'],
  ['消臭スプレー レモン', 'drugstore', 'household'],
  ['緑茶 1ケース', 'grocer', 'food'],
  ['かぜ薬', 'drugstore', 'health'],
  ['84円切手', 'convenience', 'phone'],
  ['ハイオク', 'transport', 'transport'],
  ['コミック', 'books', 'leisure'],
])('%s at a shop of kind %s is %s', (name, shopKind, category) => {
  expect(categorise(name, shopKind)).toBe(category);
});

test.each([
  ['カレー', 'restaurant', 'dining'],
  ['カレー大全', 'books', 'education'],
  ['オレンジ M', 'clothing', 'clothing'],
])('%s is not food at a shop of kind %s', (name, shopKind, category) => {
  expect(categorise(name, shopKind)).toBe(category);
});

test.each([
  ['supermarket', 'food'],
  ['homeGoods', 'household'],
  ['unknown', 'uncategorised'],
])(
  'a name that says nothing, at a shop of kind %s, is %s',
  (shopKind, category) => {
    expect(categorise('部門03', shopKind)).toBe(category);
  },
);
