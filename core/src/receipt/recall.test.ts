import {recallItem, recallStore} from './recall';

const corrected = (read, yen, name) => ({...recallItem([], read, yen), name});

const REMEMBERED = [corrected('手巻おにきリ鮭', 150, '手巻おにぎり鮭')];

test.each([
  ['the same misread at a new price', '手巻おにきリ鮭', 160, '手巻おにぎり鮭'],
  [
    'another misread at the same price',
    '手巷おにぎり鮭',
    150,
    '手巻おにぎり鮭',
  ],
  ['another misread at another price', '手巷おにぎり鮭', 160, null],
  ['another flavour at the same price', '手巻おにぎり梅', 150, null],
  ['another item at the same price', 'サンドイッチ', 150, null],
])('given %s, %s at ¥%i, recalls %s', (_, read, yen, name) => {
  expect(recallItem(REMEMBERED, read, yen).name).toBe(name);
});

test('the latest correction of a name wins', () => {
  const both = [...REMEMBERED, corrected('手巻おにきリ鮭', 160, '鮭おにぎり')];
  expect(recallItem(both, '手巻おにきリ鮭', 150).name).toBe('鮭おにぎり');
});

test("a shop's own phone number outweighs its company's number", () => {
  const stores = [
    {key: 'T1', storeName: '本店'},
    {key: 'tel:1', storeName: '支店'},
  ];
  expect(recallStore(stores, ['tel:1', 'T1'])).toBe('支店');
  expect(recallStore(stores, ['tel:2', 'T1'])).toBe('本店');
});
