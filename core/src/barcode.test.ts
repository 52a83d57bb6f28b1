import {isInStoreCode, normaliseBarcode} from './barcode';

it.each([
  ['4901234567894', '4901234567894'],
  ['４ ９０１２３４-５６７８９４', '4901234567894'],
  ['49123456', '49123456'],
  ['036000291452', '0036000291452'],
  ['0036000291452', '0036000291452'],
  ['4901234567890', null],
  ['490123456', null],
])('stores %s as %s', (scanned, stored) =>
  expect(normaliseBarcode(scanned)).toBe(stored),
);

it("tells a shop's own codes from products'", () => {
  expect(
    ['2012345678903', '0212345678909', '4901234567894'].map(isInStoreCode),
  ).toEqual([true, true, false]);
});
