import {correctionsSchema} from '../../api/corrections';
import {correctionsOf} from '../corrections';
import {categoryId, draftOf} from '../test/member';
import {textLines} from '../test/paper';

const CODE = '4912345678904';
const SALMON = {name: '手巻おにぎり鮭'};

const read = (shop, item, yen, corrections) =>
  draftOf(textLines(`${shop}\n2026/11/03\n${item} ¥${yen}\n合計 ¥${yen}`), {
    corrections,
  });

function corrected(item, yen, change) {
  const draft = read('ひばり商店', item, yen);
  const lines = [{...draft.lines[0], ...change}];
  return correctionsSchema.parse(correctionsOf({...draft, lines}));
}

test.each([
  ['the same misread at a new price', '手巻おにきリ鮭', 160, SALMON.name, null],
  ['another misread', '手巷おにぎり鮭', 150, SALMON.name, 'name_guessed'],
  ['another misread and price', '手巷おにぎり鮭', 160, '手巷おにぎり鮭', null],
  ['another flavour', '手巻おにぎり梅', 150, '手巻おにぎり梅', null],
  ['another item', 'サンドイッチ', 150, 'サンドイッチ', null],
])('%s, %s at ¥%i, is named %s with doubt %s', (_, item, yen, name, doubt) => {
  const corrections = corrected('手巻おにきリ鮭', 150, SALMON);
  expect(read('ひばり商店', item, yen, corrections).lines).toMatchObject([
    {name, doubt},
  ]);
});

test('a correction belongs to its shop', () => {
  const change = {name: 'ごほうび', categoryId: categoryId('social')};
  const corrections = corrected('プリン', 150, change);
  expect(read('ひばり商店', 'プリン', 150, corrections).lines).toMatchObject([
    change,
  ]);
  expect(read('つぐみ商店', 'プリン', 150, corrections).lines).toMatchObject([
    {name: 'プリン', categoryId: categoryId('food')},
  ]);
});

test('a wholly new name is only a guess at another price', () => {
  const corrections = corrected('ひばり工房', 150, {name: 'あんぱん'});
  expect(
    read('ひばり商店', 'ひばり工房', 320, corrections).lines,
  ).toMatchObject([{name: 'あんぱん', doubt: 'name_guessed'}]);
});

test.each([
  '食品',
  '一般食品',
  '部門03',
  'お惣菜',
  '100円商品',
  '日用雑貨',
  'DEPT A',
])('%s is never renamed or refiled after one such item was', item => {
  const corrections = corrected(item, 500, {
    name: '刺身盛り合わせ',
    categoryId: categoryId('social'),
    barcode: CODE,
  });
  const [line] = read('ひばり商店', item, 500, corrections).lines;
  expect(line).toMatchObject({name: item, barcode: null});
  expect(line.categoryId).not.toBe(categoryId('social'));
});

test('a department keeps the category that it was given', () => {
  const change = {categoryId: categoryId('leisure')};
  const corrections = corrected('部門03', 500, change);
  expect(read('ひばり商店', '部門03', 800, corrections).lines).toMatchObject([
    change,
  ]);
});

test('a scanned barcode comes back with its name, and names the product wherever it is printed', () => {
  const scan = {name: 'ひばり牛乳 1L', barcode: CODE};
  const corrections = corrected('ギユウニユウ', 200, scan);
  expect(
    read('ひばり商店', 'ギユウニユウ', 200, corrections).lines,
  ).toMatchObject([scan]);
  expect(
    read('つぐみ商店', `${CODE} ミルク`, 230, corrections).lines,
  ).toMatchObject([scan]);
});

test.each([
  ['手巻おにきリ鮭', 160, {...SALMON, doubt: 'name_guessed'}],
  ['食品', 500, {name: '食品', doubt: null}],
  ['プリン', 90, {name: 'プリン', doubt: null}],
  ['ふわりん', 90, {categoryId: categoryId('health')}],
])('by corrections of version 1, %s at ¥%i becomes %j', (item, yen, line) => {
  const items = [
    {key: '手巻オニキリ鮭@150', ...SALMON, categoryId: null},
    {key: '食品@500', name: '刺身盛り合わせ', categoryId: null},
    {key: 'プリン@150', name: 'ごほうび', categoryId: null},
    {key: 'フワリン@340', name: null, categoryId: categoryId('health')},
  ];
  expect(
    read('ひばり商店', item, yen, {stores: [], items}).lines,
  ).toMatchObject([line]);
});
