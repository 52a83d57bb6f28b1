import {searchEntries} from './search-entries';
import {smallBook} from './test/small-book';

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
