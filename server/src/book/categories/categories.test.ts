import {randomUUID} from 'node:crypto';
import {categoryName} from '@tsumoreshi/core/book/categories';
import {totalsByCategory} from '@tsumoreshi/core/book/totals';
import {LIMITS} from '@tsumoreshi/core/limits';
import {raceAt, refusalOf, stackForTests} from '../../test/harness';
import {editOf, newMember} from '../../test/members';

const stack = stackForTests();
let me;
beforeEach(async () => {
  me = await newMember(stack);
});

const under = categoryId => ({
  categoryId,
  lines: [me.line('えさ', 800, {categoryId})],
});
const uncategorised = () => {
  const categoryId = me.category('uncategorised');
  return {categoryId, lines: [{categoryId}]};
};

test('a new category goes last among its kind, in a colour of its own, and is added once', async () => {
  const pets = await me.addCategory('ペット');
  const expenses = (await me.api.listCategories()).filter(
    ({kind}) => kind === 'expense',
  );

  expect(await me.api.addCategory(pets)).toEqual(pets);
  expect(expenses.at(-1)).toEqual(pets);
  expect(expenses.filter(({colour}) => colour === pets.colour)).toHaveLength(1);
});

test('a name that looks like another of its kind is refused, in either language', async () => {
  const pets = await me.addCategory('ペット');

  expect(await refusalOf(me.addCategory('ﾍﾟｯﾄ'))).toBe('category_name_taken');
  expect(await refusalOf(me.api.changeCategory(pets.id, {name: 'food'}))).toBe(
    'category_name_taken',
  );
  expect(await refusalOf(me.addCategory('ペット', 'income'))).toBe('accepted');
});

test('a starter category follows the language until it is renamed', async () => {
  const hidden = await me.api.changeCategory(me.category('food'), {
    hidden: true,
    icon: 'pizza',
  });
  const renamed = await me.api.changeCategory(me.category('food'), {
    name: 'ごはん',
  });

  expect([categoryName(hidden, 'en'), categoryName(renamed, 'en')]).toEqual([
    'Food',
    'ごはん',
  ]);
  expect((await me.api.listCategories())[0]).toEqual({
    ...hidden,
    revision: hidden.revision + 1,
    name: 'ごはん',
    renamed: true,
  });
});

test('a new order is kept, with the categories that it leaves out after the rest', async () => {
  const ids = [me.category('household'), randomUUID(), me.category('food')];

  const ordered = await me.api.orderCategories({kind: 'expense', ids});

  expect(ordered.slice(0, 4).map(({starterKey}) => starterKey)).toEqual([
    'household',
    'food',
    'dining',
    'transport',
  ]);
  expect(await me.api.listCategories()).toEqual(ordered);
});

test('a book has a limit on categories', async () => {
  const room = LIMITS.categories - (await me.api.listCategories()).length;
  const categories = Array.from({length: room}, (_, at) => ({
    id: randomUUID(),
    kind: 'expense',
    name: `c${at}`,
    icon: 'paw',
  }));
  await me.api.startImport({id: randomUUID(), fileName: 'a.csv', categories});

  expect(await refusalOf(me.addCategory('one more'))).toBe(
    'too_many_categories',
  );
});

test('deleting a category moves all that was filed under it, and drops its budget', async () => {
  const {id} = await me.addCategory('ペット');
  const corrections = {
    stores: [],
    items: [{key: 'エサ', name: null, categoryId: id}],
  };
  const {entry} = await me.register({...under(id), corrections});
  await me.api.setBudget({categoryId: id, amountYen: 5000});
  await me.api.saveRecurring(randomUUID(), {
    kind: 'expense',
    amountYen: 900,
    categoryId: id,
    storeName: null,
    memo: '',
    dayOfMonth: 1,
    startMonth: '2027-04',
    endMonth: null,
  });

  await me.api.deleteCategory(id);

  const moved = [{categoryId: me.category('uncategorised')}];
  expect(await me.entries()).toMatchObject([uncategorised()]);
  expect(await me.api.listRecurring()).toMatchObject(moved);
  expect((await me.api.listCorrections()).items).toMatchObject(moved);
  expect(await me.api.listBudgets()).toEqual([]);
  expect(await me.api.changeEntry(entry.id, editOf(entry))).toMatchObject(
    uncategorised(),
  );
});

test('Uncategorised cannot be deleted', async () => {
  expect(
    await refusalOf(
      me.api.deleteCategory(me.category('uncategorised', 'income')),
    ),
  ).toBe('category_protected');
});

test("an entry under an unknown, an income or another member's category lands in Uncategorised", async () => {
  const other = await newMember(stack);

  for (const id of [
    randomUUID(),
    me.category('salary', 'income'),
    other.category('food'),
  ]) {
    expect(await me.enter(under(id))).toMatchObject(uncategorised());
  }
});

test.each([
  ['entry', [0, 1]],
  ['delete', [1, 0]],
])(
  'when a delete races a new entry and the %s is ahead, the entry lands in Uncategorised',
  async (_first, order) => {
    const {id} = await me.addCategory('ペット');
    const calls = [() => me.enter(under(id)), () => me.api.deleteCategory(id)];

    await raceAt(
      stack,
      'line_items',
      order.map(at => calls[at]),
    );

    expect(await me.entries()).toMatchObject([uncategorised()]);
  },
);

test('deleting a receipt lowers each of its categories, and the points stay', async () => {
  const [food, household] = [me.category('food'), me.category('household')];
  const spending = async () =>
    Object.fromEntries(totalsByCategory(await me.entries(), 'expense'));
  await me.enter({totalYen: 100});
  const {entry, points} = await me.register({
    lines: [
      me.line('食品', 1250),
      me.line('洗剤', 366, {categoryId: household}),
    ],
  });
  expect(await spending()).toEqual({[food]: 1350, [household]: 366});

  await me.api.deleteEntry(entry.id);

  expect(await spending()).toEqual({[food]: 100});
  expect(await me.api.readPointSummary()).toMatchObject({
    balance: 1,
    registrationDays: 1,
  });
  expect((await me.api.listAwards()).awards).toMatchObject(points.awards);
});

test("another member's categories cannot be taken, changed, reordered or deleted", async () => {
  const other = await newMember(stack);
  const theirs = await other.api.listCategories();
  const {id} = theirs[3];

  expect(
    await refusalOf(
      me.api.addCategory({id, kind: 'expense', name: 'x', icon: 'paw'}),
    ),
  ).toBe('id_taken');
  expect(await refusalOf(me.api.changeCategory(id, {hidden: true}))).toBe(
    'not_found',
  );
  expect(await refusalOf(me.api.deleteCategory(id))).toBe('not_found');
  await me.api.orderCategories({kind: 'expense', ids: [id]});

  expect(await other.api.listCategories()).toEqual(theirs);
});
