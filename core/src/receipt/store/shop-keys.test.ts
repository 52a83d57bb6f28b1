import {shopKeys} from './shop-keys';

test.each([
  'TEL 03-5550-1234 FAX 03-5550-9999',
  '(03)5550-1234',
  '電話:0355501234',
  '0 3 - 5 5 5 0 - 1 2 3 4',
])('reads the phone number in %j', row => {
  expect(shopKeys([row])).toEqual(['tel:0355501234']);
});

test.each([
  'T1234567890123',
  '登録番号 T1-2345-6789-0123',
  '登録番号 〒1234567890123',
  '登録番号 71234567890123',
])('reads the registration number in %j', row => {
  expect(shopKeys([row])).toEqual(['T1234567890123']);
});

test.each([
  'お客様相談室 0120-555-123',
  '伝票番号 012-345-6789',
  '4912345678904',
])('takes no key from %j', row => {
  expect(shopKeys([row])).toEqual([]);
});
