import {splitAmount} from './amount';

test.each([
  ['りんご ¥1,280', 1280, 'money'],
  ['りんご ¥1.280)', 1280, 'money'],
  ['りんご 1,2801', 1280, 'money'],
  ['りんご 128※', 128, 'money'],
  ['りんご *128', 128, 'money'],
  ['りんご 128円', 128, 'money'],
  ['りんご 128X', 128, 'bare'],
  ['りんご128', 128, 'glued'],
])('reads %j as %i', (text, yen, form) => {
  expect(splitAmount(text).amount).toMatchObject({
    yen,
    form,
    isNegative: false,
  });
});

test.each(['値引 -40', '値引 -¥40', '値引 ¥-40', '値引 40-', '値引-40'])(
  'sees the minus in %j',
  text => {
    expect(splitAmount(text).amount).toMatchObject({yen: 40, isNegative: true});
  },
);

test.each([
  '牛乳 500ml',
  '割引 30%',
  '残高 120P',
  '12:30',
  '03-5550-1234',
  'レジ 0042',
  '4912345678904',
  '1.5',
  'ノート B5',
])('finds no amount in %j', text => {
  expect(splitAmount(text)).toBeNull();
});

test('offers other readings only where a yen sign may have been misread', () => {
  expect(splitAmount('りんご 1,280').amount.otherYen).toEqual([280]);
  expect(splitAmount('りんご辛28').amount.otherYen).toEqual([128]);
  expect(splitAmount('りんご ¥1,280').amount.otherYen).toEqual([]);
});
