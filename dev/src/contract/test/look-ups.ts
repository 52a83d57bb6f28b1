import {expectRefusal, newMember} from './members';
import {addManual, item, newCategory} from './samples';

export function lookUpContract(server) {
  test('the FAQ has the same questions in both languages', async () => {
    const {api} = await newMember(server);
    const [ja, en] = [await api.listFaq('ja'), await api.listFaq('en')];
    expect(en.map(({id}) => id)).toEqual(ja.map(({id}) => id));
    expect(ja[0].question).toMatch(/\p{Script=Hiragana}/u);
    expect(en[0].question).not.toMatch(/\p{Script=Hiragana}/u);
  });

  test('a product is found by either spelling of its barcode, or is null', async () => {
    const {api} = await newMember(server);
    const product = {barcode: '0036000291452', name: 'ティッシュ'};
    await server.addProduct(product);
    expect(await api.lookUpProduct('036000291452')).toEqual(product);
    expect(await api.lookUpProduct('4901234567894')).toBeNull();
    await expectRefusal(api.lookUpProduct('4901234567890'), 'invalid_input');
  });

  test('search ignores width and kana, and sums what it finds', async () => {
    const {api} = await newMember(server);
    const lines = [item('コーヒー 50%&1+1', 300), item('パン', 200)];
    const bought = await addManual(api, {date: '2020-01-05', lines});
    const noted = await addManual(api, {memo: 'こーひー豆', totalYen: 1_200});
    expect(await api.search({q: 'ｺｰﾋｰ'})).toEqual({
      matches: [
        {entry: noted, lineIds: [], matchedYen: 1_200},
        {entry: bought, lineIds: [lines[0].id], matchedYen: 300},
      ],
      count: 2,
      expenseYen: 1_500,
      incomeYen: 0,
      special: {expenseYen: 0, incomeYen: 0},
      excluded: {expenseYen: 0, incomeYen: 0},
      nextCursor: null,
    });
    expect((await api.search({q: '%&1+1'})).count).toBe(1);
  });

  test('search filters with or without a word, and follows a category until it is deleted', async () => {
    const {api} = await newMember(server);
    const {id: categoryId} = await api.addCategory(newCategory('ねこ'));
    const lines = [item('缶詰', 300, {categoryId}), item('パン', 200)];
    await addManual(api, {date: '2020-01-05', lines, payment: 'qr'});
    await addManual(api, {categoryId, totalYen: 12_000, counting: 'special'});
    const found = async criteria =>
      (await api.search(criteria)).matches.map(({matchedYen}) => matchedYen);

    expect(await api.search({categoryId})).toMatchObject({
      count: 2,
      expenseYen: 300,
      special: {expenseYen: 12_000},
    });
    expect(await found({q: 'ネコ', to: '2020-01-05'})).toEqual([300]);
    expect(await found({payment: 'qr'})).toEqual([500]);
    expect(await found({minYen: '１２，０００'})).toEqual([12_000]);
    for (const bad of [
      {minYen: 2, maxYen: 1},
      {minYen: '1.5'},
      {from: '2020-01-02', to: '2020-01-01'},
    ]) {
      await expectRefusal(api.search(bad), 'invalid_input');
    }

    await api.deleteCategory(categoryId);
    expect(await found({categoryId})).toEqual([]);
    expect(await found({q: 'uncategorised'})).toEqual([12_000, 500]);
  });

  test("an item's purchases come newest first, without refunds", async () => {
    const {api} = await newMember(server);
    const buy = (date, totalYen, rest) =>
      addManual(api, {
        date,
        totalYen,
        lines: [item('牛乳', totalYen)],
        ...rest,
      });
    await buy('2026-01-05', 178);
    await buy('2027-01-05', 218);
    await buy('2027-01-06', 218, {refund: true});
    expect(await api.listPurchases({name: '牛乳'})).toMatchObject([
      {paidYen: 218},
      {paidYen: 178},
    ]);
  });
}
