import {v4 as uuid} from 'uuid';
import {expectRefusal, newMember} from './members';
import {newCategory, rentRule} from './samples';

export function repeatContract(server) {
  test('an operation that arrives again undoes no newer write', async () => {
    const {api, starter} = await newMember(server);
    const [food, other] = [
      starter('food'),
      (await api.addCategory(newCategory())).id,
    ];
    const ruleId = uuid();
    const overall = {categoryId: null};
    const stateNow = async () => {
      const {cursor, revision, ...state} = await api.readChanges();
      return state;
    };

    for (const [first, second] of [
      [
        op => api.changeProfile({reviewSharing: true, ...op}),
        () => api.changeProfile({reviewSharing: false}),
      ],
      [
        op => api.changeBook({monthStartDay: 25, ...op}),
        () => api.changeBook({monthStartDay: 10}),
      ],
      [
        op => api.changeCategory(food, {name: 'Trvel', ...op}),
        () => api.changeCategory(food, {name: 'Travel'}),
      ],
      [
        op => api.orderCategories({kind: 'expense', ids: [other], ...op}),
        () => api.orderCategories({kind: 'expense', ids: [food]}),
      ],
      [
        op => api.setBudget({...overall, amountYen: 1, ...op}),
        () => api.setBudget({...overall, amountYen: 2}),
      ],
      [
        op => api.clearBudget({...overall, ...op}),
        () => api.setBudget({...overall, amountYen: 3}),
      ],
      [
        op => api.saveRecurring(ruleId, rentRule(food, op)),
        () => api.saveRecurring(ruleId, {amountYen: 5}),
      ],
    ]) {
      const operation = {operationId: uuid()};
      const untouched = await stateNow();
      await first(operation);
      expect(await stateNow()).not.toEqual(untouched);
      await second();
      const newer = await stateNow();
      await first(operation);
      expect(await stateNow()).toEqual(newer);
    }
  });

  test('a refused operation can be mended under the same id', async () => {
    const {api, starter} = await newMember(server);
    const {name} = await api.addCategory(newCategory());
    const rename = (to, operationId) =>
      api.changeCategory(starter('food'), {name: to, operationId});
    const operationId = uuid();
    await expectRefusal(rename(name, operationId), 'category_name_taken');
    expect((await rename('ごはん', operationId)).name).toBe('ごはん');
  });

  test('a deleted category is not brought back by its late creation', async () => {
    const {api} = await newMember(server);
    const category = newCategory();
    await api.addCategory(category);
    await api.deleteCategory(category.id);
    await expectRefusal(api.addCategory(category), 'entry_deleted');
  });

  test('a rule keeps the fields that a change leaves out, and a new one needs them all', async () => {
    const {api, starter} = await newMember(server);
    const rule = rentRule(starter('food'), {startMonth: '2027-02'});
    const {id} = await api.saveRecurring(uuid(), rule);
    expect(await api.saveRecurring(id, {amountYen: 5})).toMatchObject({
      ...rule,
      amountYen: 5,
      madeMonths: ['2027-02'],
    });
    await expectRefusal(
      api.saveRecurring(id, {endMonth: '2027-01'}),
      'invalid_input',
    );
    await expectRefusal(
      api.saveRecurring(uuid(), {amountYen: 5}),
      'invalid_input',
    );
  });
}
