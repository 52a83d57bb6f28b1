import {readReceipt} from '../read-receipt';
import {textLines} from '../test/paper';

function namesOf(printed, note) {
  const rows = printed.split(', ').map(name => `${name} ¥200`);
  const paper = [...rows, `合計 ¥${rows.length * 200}`, note].join('\n');
  return readReceipt(textLines(paper))
    .lines.map(({name}) => name)
    .join(', ');
}

test.each([
  ['215りんご, 215みかん, 4023連プリン', 'りんご, みかん, 3連プリン'],
  ['34 洗剤, 12*りんご', '洗剤, りんご'],
  ['A01 りんご, B12 牛乳', 'りんご, 牛乳'],
  ['りんご 2153, 牛乳 4021', 'りんご, 牛乳'],
  ['*りんご, 米キャベツ, 米こうじ', 'りんご, キャベツ, 米こうじ'],
  ['りんごX, みかんX, 洗剤', 'りんご, みかん, 洗剤'],
])('%s are %s', (printed, names) => {
  expect(namesOf(printed, '')).toBe(names);
});

test.each([
  '16種の野菜, りんご, 牛乳',
  '85円切手, 110円切手',
  'ビール 350, サワー 500',
  'T ラテ, T モカ',
  '洗剤X, りんご, 牛乳',
])('%s stay as printed', printed => {
  expect(namesOf(printed, '')).toBe(printed);
});

test('a letter is a tax mark where the small print says so', () => {
  expect(namesOf('Kりんご, K みかん, KIWI', 'K印は軽減税率の商品です')).toBe(
    'りんご, みかん, KIWI',
  );
});
