import {categoriseItems} from './categorise';
import {spellingOf} from './spelling';
import {vocabulary} from './vocabulary';

const categorise = (name, shopKind, taxClass = null) =>
  categoriseItems([{name, taxClass, unitPriceYen: 198}], shopKind)[0];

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
  ['ｺｰﾗｯｸ 60T', 'drugstore', 'health'],
  ['ｺｰﾗ 500', 'drugstore', 'food'],
  ['ﾎﾃﾄﾁﾂﾌｽ', 'discount', 'food'],
  ['ﾀﾞｲｲﾁ ﾛｷｿﾆ', 'supermarket', 'health'],
  ['ﾏｲﾙﾄﾞｸﾚﾝｼﾞﾝ', 'drugstore', 'clothing'],
  ['コ-ヒ-', 'drugstore', 'food'],
  ['おにぎりケース', 'homeGoods', 'household'],
  ['ﾊﾟﾝﾊﾟｰｽ ﾊﾟﾝﾂ M', 'drugstore', 'children'],
  ['ﾒﾘｰｽﾞ ｵﾑﾂ M', 'drugstore', 'children'],
  ['大人用おむつ', 'drugstore', 'household'],
  ['固定資産税', 'convenience', 'taxes'],
  ['国民健康保険料', 'convenience', 'taxes'],
  ['自動車保険料', 'convenience', 'insurance'],
  ['国民健康保険 一部負担金', 'clinic', 'health'],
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

test.each([
  ['ふわりん', 'drugstore', 'reduced', 'food'],
  ['ふわりん', 'supermarket', 'standard', 'household'],
  ['ふわりん ピーチ', 'drugstore', 'standard', 'household'],
  ['ふわりん ピーチ 350ml', 'drugstore', 'standard', 'food'],
  ['レジ袋', 'supermarket', 'reduced', 'household'],
  ['カレー', 'unknown', 'reduced', 'food'],
  ['カレー', 'unknown', 'standard', 'dining'],
  ['ビール 350ml', 'unknown', 'standard', 'food'],
])(
  '%s at a shop of kind %s and the %s rate is %s',
  (name, shopKind, taxClass, category) => {
    expect(categorise(name, shopKind, taxClass)).toBe(category);
  },
);

test.each([
  [['目薬', 'ふわりん', 'かぜ薬'], 'drugstore', 'health'],
  [['目薬', 'ふわりん', '牛乳'], 'drugstore', 'household'],
  [['セーター', 'ふわりん', 'レジ袋'], 'unknown', 'clothing'],
])(
  'the unknown second item of %j at a shop of kind %s is %s',
  (names, shopKind, category) => {
    const items = names.map(name => ({
      name,
      taxClass: null,
      unitPriceYen: 198,
    }));
    expect(categoriseItems(items, shopKind)[1]).toBe(category);
  },
);

test.each([
  [['月あかり', '松'], 'standard', 'dining'],
  [['月あかり', '松'], null, 'uncategorised'],
  [['豚肉', '牛乳'], null, 'food'],
  [['トップス', '松'], 'standard', 'clothing'],
])(
  '%j at round prices, at an unknown shop and the %s rate, is %s',
  (names, taxClass, category) => {
    const items = names.map(name => ({name, taxClass, unitPriceYen: 900}));
    expect(categoriseItems(items, 'unknown')).toEqual([category, category]);
  },
);

test('no word is listed twice', () => {
  const words = vocabulary()
    .flatMap(([, lists]) => lists.join(' ').match(/\S+/g))
    .map(word => spellingOf(word).sounds.join(''))
    .sort();
  expect(words.filter((word, at) => word === words[at + 1])).toEqual([]);
});
