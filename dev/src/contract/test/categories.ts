import {v4 as uuid} from 'uuid';
import {expectRefusal, newMember} from './members';
import {addManual, edit, item} from './samples';

const pets = () => ({id: uuid(), kind: 'expense', name: 'ペット', icon: 'paw'});

export function categoryContract(server) {
  test('a new category goes last among its kind, once', async () => {
    const {api, categories} = await newMember(server);
    const category = pets();
    const added = await api.addCategory(category);
    expect(await api.addCategory(category)).toEqual(added);
    const ofKind = kind => categories.filter(other => other.kind === kind);
    expect(await api.listCategories()).toEqual([
      ...ofKind('expense'),
      added,
      ...ofKind('income'),
    ]);
  });

  test('a name is taken whatever its kana, case or language', async () => {
    const {api, starter} = await newMember(server);
    await api.addCategory(pets());
    await expectRefusal(
      api.addCategory({...pets(), name: 'FOOD'}),
      'category_name_taken',
    );
    await expectRefusal(
      api.changeCategory(starter('food'), {name: 'ぺっと'}),
      'category_name_taken',
    );
  });

  test('only a new name marks a starter category as renamed', async () => {
    const {api, starter} = await newMember(server);
    const change = fields => api.changeCategory(starter('food'), fields);
    expect(await change({hidden: true, icon: 'pizza'})).toMatchObject({
      hidden: true,
      icon: 'pizza',
      renamed: false,
    });
    expect(await change({name: 'ごはん'})).toMatchObject({
      hidden: true,
      starterKey: 'food',
      renamed: true,
    });
  });

  test('categories that an order does not name follow those that it does', async () => {
    const {api, categories, starter} = await newMember(server);
    const ids = [starter('health'), starter('dining')];
    const ordered = await api.orderCategories({kind: 'expense', ids});
    expect(ordered.map(({id}) => id)).toEqual([
      ...new Set([...ids, ...categories.map(({id}) => id)]),
    ]);
    expect(await api.listCategories()).toEqual(ordered);
  });

  test('deleting a category moves its entries and lines, drops its budget and overtakes no edit', async () => {
    const {api, starter} = await newMember(server);
    const {id: categoryId} = await api.addCategory(pets());
    const entry = await addManual(api, {
      categoryId,
      lines: [item('えさ', 500, {categoryId})],
    });
    await api.setBudget({categoryId, amountYen: 3_000});
    await api.deleteCategory(categoryId);

    const moved = {
      categoryId: starter('uncategorised'),
      lines: [{categoryId: starter('uncategorised')}],
    };
    expect(await api.readEntry(entry.id)).toMatchObject(moved);
    expect(await edit(api, entry, {memo: 'queued before'})).toMatchObject(
      moved,
    );
    expect(await api.listBudgets()).toEqual([]);
    await expectRefusal(api.deleteCategory(categoryId), 'not_found');
    await expectRefusal(
      api.deleteCategory(starter('uncategorised')),
      'category_protected',
    );
  });
}
