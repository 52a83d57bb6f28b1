import {readReceipt} from './read-receipt';
import {textLines} from './test/paper';
import {spell} from './test/spell';

const read = paper => readReceipt(textLines(paper));

test.each([
  ['the tax', '定食 41,650\n合計 41,650\n内消費税 150', '定食 1650 = 1650'],
  [
    'the change',
    '定食 1,650\n合計 41,650\nお預り 2,000\nお釣り 350',
    '定食 1650 = 1650',
  ],
  ['the count', '定食 2個×@825 41,650\n合計 41,650', '定食×2 1650 = 1650'],
  [
    'the sum',
    '定食 41,650\n刺身 41,200\n合計 42,850',
    '定食 1650, 刺身 1200 = 2850',
  ],
  [
    'the other yen signs',
    '定食 41,650\n合計 41,650\nお預り 42,000\nお釣り ¥350',
    '定食 1650 = 1650',
  ],
  [
    'every amount starting with one',
    'りんご 4120\nレジ袋 45\n合計 4125\nお預り 4200\nお釣り 475',
    'りんご 120, レジ袋 5 = 125',
  ],
  [
    'a second 4',
    '洗濯機 445,100\n合計 445,100\n内消費税 44,100',
    '洗濯機 45100 = 45100',
  ],
])('knows a 4 for a yen sign by %s', (_, paper, spelt) => {
  expect(spell(read(paper))).toBe(spelt);
  expect(read(paper).totalDoubted).toBe(false);
});

test.each([
  ['its own yen sign', '洗濯機 45,100\n合計 ¥45,100', 45_100],
  [
    'its tax, whatever signs the others have',
    '洗濯機 45,100\n合計 45,100\n内消費税 ¥4,100\nお釣り ¥0',
    45_100,
  ],
  [
    'its change',
    '洗濯機 45,100\n合計 45,100\nお預り 50,100\nお釣り 5,000',
    45_100,
  ],
  ['being an everyday price', '紅茶 450\n合計 450', 450],
])('keeps a real 4 for %s', (_, paper, totalYen) => {
  expect(read(paper)).toMatchObject({
    totalYen,
    totalDoubted: false,
    lines: [{amountYen: totalYen}],
  });
});

test('offers both amounts where nothing settles a 4', () => {
  expect(read('定食 41,650\n合計 41,650')).toMatchObject({
    totalYen: 1650,
    totalDoubted: true,
    otherTotal: {totalYen: 41_650, lines: [{amountYen: 41_650}]},
  });
});

test.each([
  ['a total', '上着 ¥12,780\n帽子 ¥900\n小計 ¥13,680\n合計 キ,680'],
  ['an item', '上着 キ,780\n帽子 ¥900\n合計 ¥13,680'],
])('finds the thousands that %s has lost', (_, paper) => {
  expect(spell(read(paper))).toBe('上着 12780, 帽子 900 = 13680');
});

test('offers what was paid where it disputes a total that balances', () => {
  expect(read('りんご ¥500\n合計 ¥500\nクレジット ¥780')).toMatchObject({
    totalYen: 500,
    totalDoubted: true,
    otherTotal: {totalYen: 780},
  });
});

test('keeps the 4 of a unit price that its count proves', () => {
  expect(spell(read('紅茶 ¥920\n460 2個\n砂糖 ¥30\n合計 ¥950'))).toBe(
    '紅茶×2 920, 砂糖 30 = 950',
  );
});

test('has no doubt where a discount explains why less than 合計 was paid', () => {
  expect(
    read('りんご ¥508\n合計 ¥508\n値引 -8\nお預り ¥1,000\nお釣り ¥500'),
  ).toMatchObject({totalYen: 500, totalDoubted: false});
});

test('a balance alone does not bring back the fours that were taken for signs', () => {
  const paper =
    '海鮮丼 41,250\n小鉢 ¥458\n合計 41,708\n値引 -8\nお預り 42,000\nお釣り ¥300';
  expect(read(paper).totalYen).toBe(1700);
});

test('never takes the last digits of a total for the total', () => {
  expect(read('上着 キ,780\n合計 キ,780').totalYen).toBeNull();
});

test.each([
  [
    'neither the items nor the footer confirm',
    'りんご ¥120\nみかん ¥380\n合計 ¥600',
  ],
  ['could not hold its tax', 'りんご ¥120\n合計 ¥120\n内消費税 ¥101'],
  ['nothing calls the total', 'りんご ¥120\nみかん ¥380\n小計 ¥500'],
])('doubts a total that %s', (_, paper) => {
  expect(read(paper).totalDoubted).toBe(true);
});
