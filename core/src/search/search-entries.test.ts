import {recategorise} from './recategorise';
import {searchEntries} from './search-entries';
import {categories, entry, line, smallBook} from './test/small-book';

const found = q =>
  searchEntries(smallBook, {q}, categories).matches.map(match => [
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
  expect(searchEntries(smallBook, {q: 'ヨーグルト'}, categories)).toMatchObject(
    {
      count: 4,
      expenseYen: 330,
      incomeYen: 900,
    },
  );
});

test('a store matches the whole entry, and a store with an item only that item', () => {
  expect(found('らいふ')).toEqual([['life', [], 660]]);
  expect(found('洗剤　らいふ')).toEqual([['life', ['soap'], 330]]);
});

test.each(['洗剤 ヨーグルト', '外税', 'ライフヨーグルト'])(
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
    expect(searchEntries([purchase], {q}, categories).matches).toMatchObject([
      {lineIds, matchedYen},
    ]);
  });
});

describe('a book with categories and ways of paying and counting', () => {
  const health = {categoryId: 'health'};
  const book = [
    entry(
      'drugs',
      '2027-03-04',
      'ウエルシア',
      1_320,
      [
        line('pills', '頭痛薬', 1_000, health),
        line('off', '値引', -100, {
          ...health,
          role: 'discount',
          parentLineId: 'pills',
        }),
        line('soap', '洗剤', 300, {categoryId: 'household'}),
        line('tax', '外税', 120, {role: 'tax', categoryId: 'food'}),
      ],
      {payment: 'qr', categoryId: null},
    ),
    entry('dentist', '2027-03-03', '青葉歯科', 90_000, [], {
      ...health,
      payment: 'card',
      counting: 'special',
    }),
    entry('fronted', '2027-03-02', null, 500, [], {
      categoryId: null,
      counting: 'excluded',
    }),
    entry('pay', '2027-03-01', null, 200_000, [], {
      kind: 'income',
      categoryId: 'salary',
    }),
  ];
  const search = (criteria, known = categories) =>
    searchEntries(book, criteria, known);

  test.each([
    [{q: '医療'}, {drugs: 990, dentist: 90_000}],
    [{q: 'ＨＥＡＬＴＨ'}, {drugs: 990, dentist: 90_000}],
    [{q: 'ウエルシア 医療'}, {drugs: 990}],
    [{q: '医療 洗剤'}, {}],
    [{q: '未分類'}, {fronted: 500}],
    [{q: 'ウエルシア', categoryId: 'household'}, {drugs: 330}],
    [{q: '洗剤', ...health}, {}],
    [{categoryId: 'food'}, {}],
    [
      {from: '2027-03-02', to: '2027-03-03'},
      {dentist: 90_000, fronted: 500},
    ],
    [{payment: 'qr'}, {drugs: 1_320}],
    [{payment: 'none', maxYen: 500}, {fronted: 500}],
    [{minYen: 1_320, maxYen: 1_320}, {drugs: 1_320}],
    [{minYen: 1_000, ...health}, {dentist: 90_000}],
    [{maxYen: 0}, {}],
  ])('%j finds %j', (criteria, amounts) => {
    expect(
      search(criteria).matches.map(one => [one.entry.id, one.matchedYen]),
    ).toEqual(Object.entries(amounts));
  });

  test('a renamed starter is found by its new name alone', () => {
    const renamed = categories.map(one =>
      one.id === 'health' ? {...one, name: 'からだ', renamed: true} : one,
    );
    expect(
      ['カラダ', '医療', 'health'].map(q => search({q}, renamed).count),
    ).toEqual([2, 0, 0]);
  });

  test('special and not-counted entries are summed apart', () => {
    expect(search({from: '2027-01-01'})).toMatchObject({
      count: 4,
      expenseYen: 1_320,
      incomeYen: 200_000,
      special: {expenseYen: 90_000, incomeYen: 0},
      excluded: {expenseYen: 500, incomeYen: 0},
    });
  });

  const moved = (matches, id) =>
    recategorise(matches, {id, kind: 'expense'}).map(({after}) =>
      [after, ...after.lines].map(({categoryId}) => categoryId),
    );

  test('recategorising moves the matched lines with their discounts, and no other', () => {
    expect(moved(search({q: '医療'}).matches, 'children')).toEqual([
      [null, 'children', 'children', 'household', 'food'],
      ['children'],
    ]);
  });

  test('recategorising leaves income, and what is there already', () => {
    expect(moved(search({minYen: 5_000}).matches, 'health')).toEqual([]);
  });

  test("a manual entry's category follows its line for the rest", () => {
    const manual = entry(
      'm',
      '2027-03-01',
      null,
      300,
      [line('tea', '茶', 100, health), line('m', 'その他', 200, health)],
      health,
    );
    expect(
      moved(
        [['tea'], ['m']].map(lineIds => ({entry: manual, lineIds})),
        'food',
      ),
    ).toEqual([
      ['health', 'food', 'health'],
      ['food', 'health', 'food'],
    ]);
  });
});
