import {priceSummary} from './price-summary';
import {purchasesOf} from './purchases';
import {BARCODE, entry, line, smallBook} from './test/small-book';

test('an item is known by its folded name, and a refund is no purchase', () => {
  expect(purchasesOf(smallBook, {name: 'よーぐると'})).toMatchObject([
    {entryId: 'aeon', lineId: 'plain', paidYen: 180},
    {entryId: 'life', quantity: 2, unitPriceYen: 200, paidYen: 330},
  ]);
  expect(purchasesOf(smallBook, {name: 'ヨーグ'})).toEqual([]);
});

test('stores compare by what one piece really cost, whatever the item was called there', () => {
  const summary = priceSummary(
    purchasesOf(smallBook, {name: 'ヨーグルト', barcode: BARCODE}),
  );

  expect(summary.overTime.map(price => price.eachYen)).toEqual([170, 165, 180]);
  expect(summary).toMatchObject({
    latest: {date: '2027-02-01'},
    cheapest: {storeName: 'ライフ', eachYen: 165},
    stores: [
      {storeName: 'ライフ', eachYen: 165},
      {storeName: 'ａｅｏｎ', eachYen: 170},
    ],
    averageYen: 170,
  });
});

test('an item that was never bought has no summary', () => {
  expect(priceSummary([])).toBeNull();
});

test('lines whose names were not read are the same item only by barcode', () => {
  const book = [
    entry('unread', '2027-03-01', 'ライフ', 1_100, [
      line('one', '商品', 100),
      line('bundle', '商品 ×3', 700),
      line('coded', '商品', 300, {barcode: BARCODE}),
    ]),
  ];
  expect(purchasesOf(book, {name: '商品'})).toEqual([]);
  expect(purchasesOf(book, {name: '商品 ×3'})).toEqual([]);
  expect(purchasesOf(book, {name: '商品', barcode: BARCODE})).toMatchObject([
    {lineId: 'coded'},
  ]);
});
