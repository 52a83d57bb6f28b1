import {moneyForwardFile} from '@tsumoreshi/dev/src/csv-files/money-forward-file';
import {asShiftJis, throughExcel} from '@tsumoreshi/dev/src/csv-files/saving';
import {faultsOf, keysOf, planOf} from './test/importing';

const date = '2026-03-24';

test('the sign and the category tell spending, refund and income apart', async () => {
  const plan = await planOf(
    asShiftJis(
      moneyForwardFile([
        {id: 'a', date, yen: -5000, category: '衣服・美容'},
        {id: 'b', date, yen: 2000, category: '衣服・美容'},
        {id: 'c', date, yen: 250_000, category: '収入', subcategory: '給与'},
        {id: 'd', date, yen: 700, category: '未分類'},
        {id: 'e', date, yen: -60_000, transfer: true},
        {id: 'f', date, yen: -9000, excluded: true},
      ]),
    ),
  );
  expect(
    plan.fileEntries.map(each => [
      each.kind,
      each.refund,
      each.category.starter,
    ]),
  ).toEqual([
    ['expense', false, 'clothing'],
    ['expense', true, 'clothing'],
    ['income', false, 'salary'],
    ['income', false, 'uncategorised'],
    ['expense', false, 'food'],
  ]);
  expect(plan).toMatchObject({expenseYen: 3000, incomeYen: 250_700});
  expect(Object.fromEntries(plan.skipped)).toEqual({transfer: 1});
  expect(plan.fileEntries[4]).toMatchObject({
    counting: 'excluded',
    payment: 'card',
  });
});

test('a row is known by its ID, even after it was edited there', async () => {
  const known = await keysOf(moneyForwardFile([{id: 'a', date, yen: -230}]));
  const later = moneyForwardFile([
    {id: 'A', date, yen: -230},
    {id: 'a', date, yen: -250, memo: '直した'},
  ]);
  expect(await planOf(later, known)).toMatchObject({
    knownRows: 1,
    expenseYen: 230,
  });
});

test('IDs that Excel destroys still give distinct, unchanged keys', async () => {
  const file = moneyForwardFile(
    ['-aQ', '-bR', '007', 'kept'].map(id => ({id, date, yen: -230})),
  );
  const keys = await keysOf(file);
  expect(new Set(keys).size).toBe(4);
  expect(await keysOf(throughExcel(file))).toEqual(keys);
});

test('overlapping downloads pasted into one file count once', async () => {
  const row = {id: 'a', date, yen: -230};
  const file =
    moneyForwardFile([row]) + moneyForwardFile([row, {...row, yen: -999}]);
  const plan = await planOf(file);
  expect(plan.expenseYen).toBe(230);
  expect(plan.skipped.get('repeated')).toBe(1);
  expect(await faultsOf(file)).toEqual([[5, 'rows_disagree']]);
});
