import {parseRow} from './row';

const parse = text => parseRow({text});

test('takes a row apart', () => {
  expect(parse('りんご※ 3コ×単150\t¥450')).toMatchObject({
    kind: 'text',
    name: 'りんご',
    count: {quantity: 3, unitYen: 150},
    amount: {yen: 450},
    isMarked: true,
  });
  expect(parse('(内税 8.00%\t¥33)')).toMatchObject({
    kind: 'tax',
    percent: 8,
    isAside: true,
  });
});

test('the count settles a yen sign that was read as a digit', () => {
  expect(parse('3コ×単150\t1450').amount.yen).toBe(450);
});

test.each(['合計\t¥1,\t450', '合計\t¥1,450\tヨ 7'])(
  'reads the total in %j',
  text => {
    expect(parse(text).amount.yen).toBe(1450);
  },
);

test.each([
  ['4912345678904', '4912345678904'],
  ['774912345678904 JAN', '4912345678904'],
  ['49123456', '49123456'],
  ['4912345678905', null],
  ['2012345678903', null],
  ['T4912345678904', null],
  ['会員番号 4912345678904', null],
])('the product code in %j is %j', (text, barcode) => {
  expect(parse(text).barcode).toBe(barcode);
});

test('knows a tax row by its rate and an aside by its closing bracket, whatever their words were read as', () => {
  expect(parse('ゑ8%ゑゑ\t¥450)')).toMatchObject({
    kind: 'taxBase',
    isAside: true,
  });
});

test('takes a % in the column of prices for the mark of the reduced rate, but not after a discount', () => {
  const amountOf = text => parseRow({text, reachesPrices: true}).amount;
  expect(amountOf('もやし\t35%')).toMatchObject({yen: 35});
  expect(amountOf('割引\t35%')).toBeNull();
});
