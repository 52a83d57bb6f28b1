import {ERASE, pressKey} from './amount-keys';

test.each([
  ['', '5', '5'],
  ['', '00', ''],
  ['12', '00', '1200'],
  ['￥１，２８０', '0', '12800'],
  ['1280', ERASE, '128'],
  ['1', ERASE, ''],
  ['12あ', '3', '3'],
  ['9999999', '9', '99999999'],
  ['9999999', '00', null],
  ['9'.repeat(30), ERASE, ''],
])('%j then %s gives %j', (typed, key, next) => {
  expect(pressKey(typed, key)).toBe(next);
});
