import {searchEntries} from './search-entries';
import {entry, line, smallBook} from './test/small-book';

const found = q =>
  searchEntries(smallBook, q).matches.map(match => [
    match.entry.id,
    match.lineIds,
    match.matchedYen,
  ]);

test.each(['ヨーグルト', 'よーぐると', 'ﾖｰｸﾞﾙﾄ'])(
  '%s finds items at what they cost after discounts and tax, newest first',
  q => {
    expect(found(q)).toEqual([
      ['back', ['returned'], 180],
      ['aeon', ['plain'], 180],
      ['sold', [], 900],
      ['life', ['yoghurt'], 330],
    ]);
  },
);

test('the sum of spending is net of refunds, and apart from income', () => {
  expect(searchEntries(smallBook, 'ヨーグルト')).toMatchObject({
    count: 4,
    expenseYen: 330,
    incomeYen: 900,
  });
});

test('a store matches the whole entry, and a store with an item only that item', () => {
  expect(found('らいふ')).toEqual([['life', [], 660]]);
  expect(found('洗剤　らいふ')).toEqual([['life', ['soap'], 330]]);
});

test.each(['洗剤 ヨーグルト', '外税', 'ライフヨーグルト', ' '])(
  '"%s" finds nothing',
  q => {
    expect(found(q)).toEqual([]);
  },
);

describe('a purchase whose memo and store name some of its items', () => {
  const purchase = entry(
    'shop',
    '2027-03-01',
    'ライフ',
    4_750,
    [
      line('milk', '低脂肪乳', 150),
      line('rice', '米', 4_000),
      line('coffee', 'ライフコーヒー', 400),
      line('cheese', 'ﾁ-ｽﾞ', 200),
    ],
    {memo: '低脂肪乳が安かった'},
  );

  test.each([
    ['低脂肪乳', ['milk'], 150],
    ['ライフ 低脂肪乳', ['milk'], 150],
    ['安かった 米', ['rice'], 4_000],
    ['安かった', [], 4_750],
    ['ライフ', [], 4_750],
    ['ｺ-ﾋ-', ['coffee'], 400],
    ['こ－ひ―', ['coffee'], 400],
    ['チーズ', ['cheese'], 200],
  ])('%s finds %j at ¥%i', (q, lineIds, matchedYen) => {
    expect(searchEntries([purchase], q).matches).toMatchObject([
      {lineIds, matchedYen},
    ]);
  });
});
