import {randomUUID} from 'node:crypto';
import {entryContentSchema} from '../api/entries';
import {newBookCategories} from '../book/categories';
import {newLine} from './lines';
import {
  blankEntry,
  copyOf,
  itemsOf,
  manualContent,
  manualFormSchema,
  typedEntryOf,
} from './manual-entry';
import {receiptContent} from './receipt-content';
import {supermarketDraft} from './test/supermarket';

const [food, household] = [randomUUID(), randomUUID()];
const entryId = randomUUID();
const soap = {
  ...newLine(randomUUID(), household),
  name: '洗剤',
  unitPriceYen: 300,
};
const save = (typed, items = []) => ({
  id: entryId,
  ...entryContentSchema.parse(
    manualContent(
      manualFormSchema.parse({
        ...blankEntry('2027-03-10'),
        categoryId: food,
        ...typed,
      }),
      items,
      {entryId, language: 'ja'},
    ),
  ),
});

test('an amount and a category make an entry with no lines', () => {
  expect(save({amount: '￥１，２８０'})).toEqual({
    id: entryId,
    kind: 'expense',
    source: 'manual',
    date: '2027-03-10',
    storeName: null,
    totalYen: 1280,
    categoryId: food,
    memo: '',
    refund: false,
    payment: null,
    counting: 'ordinary',
    lines: [],
  });
});

test('a refund is an expense with a positive total', () => {
  expect(save({type: 'refund', amount: '500'})).toMatchObject({
    kind: 'expense',
    refund: true,
    totalYen: 500,
  });
});

test("what the items don't cover is one more line, in the entry's category", () => {
  expect(save({amount: '1000'}, [soap]).lines).toMatchObject([
    {name: '洗剤', unitPriceYen: 300, categoryId: household},
    {name: 'その他', unitPriceYen: 700, categoryId: food},
  ]);
});

test('items that exceed the amount raise it', () => {
  expect(save({amount: '200'}, [soap])).toMatchObject({
    totalYen: 300,
    lines: [{name: '洗剤'}],
  });
});

test('a new amount changes the line for the rest instead of adding another', () => {
  const saved = save({amount: '1000'}, [soap]);
  expect(
    save({amount: '800'}, itemsOf(saved)).lines.map(line => line.unitPriceYen),
  ).toEqual([300, 500]);
});

test('a line that the member named その他 keeps its amount when another is added', () => {
  const typed = {
    ...newLine(randomUUID(), food),
    name: 'その他',
    unitPriceYen: 700,
  };
  const eggs = {...newLine(randomUUID(), food), name: '卵', unitPriceYen: 250};
  const saved = save({amount: '1000'}, [soap, typed]);
  expect(save(typedEntryOf(saved), [...itemsOf(saved), eggs])).toMatchObject({
    totalYen: 1250,
    lines: [{unitPriceYen: 300}, {unitPriceYen: 700}, {unitPriceYen: 250}],
  });
});

test('an edit keeps how the entry was paid and how it counts', () => {
  const saved = {...save({amount: '500'}), payment: 'qr', counting: 'special'};
  expect(save(typedEntryOf(saved))).toEqual(saved);
});

test.each([
  [{amount: '1000', storeName: '八百屋', memo: '現金'}, [soap]],
  [{amount: '300', type: 'refund'}, [soap]],
  [{amount: '250000', type: 'income'}, []],
  [{amount: '300'}, [{...soap, name: 'その他', categoryId: food}]],
])('%j is the same after being opened and saved', (typed, items) => {
  const saved = save(typed, items);
  expect(save(typedEntryOf(saved), itemsOf(saved))).toEqual(saved);
});

test("a receipt's copy has lines of its own, each discount still with its item", () => {
  const draft = supermarketDraft(newBookCategories(randomUUID), '2027-01-05');
  const original = {...receiptContent(draft, 'receipt'), id: randomUUID()};
  const {typed, items} = copyOf(original, '2027-03-10', randomUUID);
  expect(typed).toMatchObject({
    amount: '1616',
    date: '2027-03-10',
    categoryId: draft.lines[0].categoryId,
  });
  expect(new Set([...items, ...draft.lines].map(({id}) => id)).size).toBe(18);
  expect(items[2].parentLineId).toBe(items[1].id);
});
