import {raceAt, refusalOf, stackForTests} from '../../test/harness';
import {newMember} from '../../test/members';

const stack = stackForTests();
let me;
beforeEach(async () => {
  me = await newMember(stack);
});

test('there is one overall budget and one for each category, each set and deleted on its own', async () => {
  const overall = await me.api.setBudget({categoryId: null, amountYen: 50_000});
  const food = await me.api.setBudget({
    categoryId: me.category('food'),
    amountYen: 20_000,
  });
  await me.api.setBudget({categoryId: food.categoryId, amountYen: 25_000});
  expect(await me.api.listBudgets()).toEqual([
    overall,
    {...food, amountYen: 25_000, revision: food.revision + 1},
  ]);

  await me.api.deleteBudget(food.id);
  expect(await me.api.listBudgets()).toEqual([overall]);
});

test('two phones that set a first budget together leave one', async () => {
  await raceAt(
    stack,
    'budgets',
    [1000, 2000].map(
      amountYen => () => me.api.setBudget({categoryId: null, amountYen}),
    ),
  );

  expect(await me.api.listBudgets()).toMatchObject([{amountYen: 2000}]);
});

test("only the member's own expense categories take a budget, and only their own budgets can be deleted", async () => {
  const other = await newMember(stack);
  const theirs = await other.api.setBudget({categoryId: null, amountYen: 1000});

  for (const categoryId of [
    other.category('food'),
    me.category('salary', 'income'),
  ]) {
    expect(await refusalOf(me.api.setBudget({categoryId, amountYen: 1}))).toBe(
      'not_found',
    );
  }
  expect(await refusalOf(me.api.deleteBudget(theirs.id))).toBe('not_found');
  expect([await me.api.listBudgets(), await other.api.listBudgets()]).toEqual([
    [],
    [theirs],
  ]);
});
