import {expectRefusal, newMember} from './members';

const MONTHS = ['2027-01', '2027-02', '2027-03', '2027-04', '2027-05'];

async function memberWithPeriodBudgets(server) {
  const {api} = await newMember(server);
  const set = (amountYen, span) =>
    api.setBudget({categoryId: null, amountYen, ...span});
  await set(1);
  const {id} = await set(2, {month: '2027-02'});
  await set(3, {month: '2027-03', once: true});
  await set(null, {month: '2027-05'});
  const amountIn = async month =>
    (await api.listBudgets(month))[0]?.amountYen ?? null;
  return {
    api,
    id,
    set,
    amountIn,
    amounts: () => Promise.all(MONTHS.map(amountIn)),
  };
}

export function budgetContract(server) {
  test('there is one overall budget, and one for each expense category', async () => {
    const {api, starter} = await newMember(server);
    const overall = await api.setBudget({categoryId: null, amountYen: 50_000});
    const food = await api.setBudget({
      categoryId: starter('food'),
      amountYen: 20_000,
    });
    const {revision} = await api.setBudget({
      categoryId: null,
      amountYen: 60_000,
    });
    expect(await api.listBudgets()).toEqual([
      {...overall, amountYen: 60_000, revision},
      food,
    ]);
    await api.deleteBudget(overall.id);
    expect(await api.listBudgets()).toEqual([food]);
    await expectRefusal(api.deleteBudget(overall.id), 'not_found');
    await expectRefusal(
      api.setBudget({categoryId: starter('salary'), amountYen: 1}),
      'not_found',
    );
  });

  test('a budget holds from its period on or in that alone, and past periods keep theirs', async () => {
    const {api, set, amountIn, amounts} = await memberWithPeriodBudgets(server);
    expect([await amountIn(), await amounts()]).toEqual([
      3,
      [1, 2, 3, 2, null],
    ]);
    expect((await api.readChanges()).budgets).toHaveLength(4);

    await api.changeBook({monthStartDay: 15});
    expect(await amountIn()).toBe(2);
    await api.clearBudget({categoryId: null, month: '2027-03', once: true});
    expect(await amounts()).toEqual([1, 2, 2, 2, null]);
    await expectRefusal(set(4, {once: true}), 'invalid_input');
    await expectRefusal(amountIn('2027-13'), 'invalid_input');
  });

  test('setting a budget without a month, or deleting it, does so in every period', async () => {
    const one = await memberWithPeriodBudgets(server);
    const {cursor} = await one.api.readChanges();
    await one.set(7);
    expect(await one.amounts()).toEqual([7, 7, 7, 7, 7]);
    expect((await one.api.readChanges(cursor)).deleted).toHaveLength(3);

    const {api, id} = await memberWithPeriodBudgets(server);
    await api.deleteBudget(id);
    expect((await api.readChanges()).budgets).toEqual([]);
  });
}
