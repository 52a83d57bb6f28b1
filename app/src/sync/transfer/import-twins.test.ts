import {addManual, rentRule} from '@tsumoreshi/dev/src/contract/test/samples';
import {moneyForwardFile} from '@tsumoreshi/dev/src/csv-files/money-forward-file';
import {
  cardStatement,
  STATEMENT_FILES,
} from '@tsumoreshi/dev/src/csv-files/statement-files';
import {zaimFile} from '@tsumoreshi/dev/src/csv-files/zaim-file';
import {v4 as uuid} from 'uuid';
import {importingMember} from './test/member';

let me;
beforeEach(async () => {
  me = await importingMember();
});

const coffee = day => [`2027-03-0${day}`, 'ﾄﾞﾄ-ﾙｺ-ﾋ-', 500];
const typeCoffee = day =>
  addManual(me.api, {date: `2027-03-0${day}`, storeName: 'ドトール'});

test('a statement adds neither a receipt nor the rent that a rule made', async () => {
  await me.register({date: '2027-03-04', storeName: 'ローソン 若葉店'});
  const rule = {dayOfMonth: 1, storeName: '家賃'};
  await me.api.saveRecurring(uuid(), rentRule(me.starter('housing'), rule));
  const {plan} = await me.importFile(
    cardStatement([
      ['2027-03-05', 'ﾛ-ｿﾝ', 526],
      ['2027-03-02', 'ﾐﾎﾝﾌﾄﾞｳｻﾝ', 80_000],
      coffee(1),
    ]),
  );
  expect(plan.leftOut.map(({twin}) => twin.storeName)).toEqual([
    'ローソン 若葉店',
    '家賃',
  ]);
  expect(await me.spent()).toBe(81_026);
});

test('a salary that two apps hold is a twin', async () => {
  const salary = {date: '2027-02-25', yen: 280_000};
  await me.importFile(zaimFile([{...salary, method: 'income'}]));
  const {plan} = await me.preview(
    moneyForwardFile([{...salary, id: 'a', category: '収入', content: '給与'}]),
  );
  expect(plan).toMatchObject({fileEntries: [], leftOut: [{reason: 'twin'}]});
});

test('an entry stands for one coffee, also across statements', async () => {
  await typeCoffee(2);
  await me.importFile(cardStatement([coffee(2)]));
  await me.importFile(cardStatement([coffee(1)]));
  await me.importFile(cardStatement([coffee(3), coffee(4)]));
  expect(await me.spent()).toBe(2000);
});

test('the row of the entry’s own day is its twin, and the others are added', async () => {
  await typeCoffee(2);
  const {plan} = await me.preview(
    cardStatement([coffee(1), coffee(2), coffee(2)]),
  );
  expect(plan.fileEntries.map(({date}) => date)).toEqual([
    '2027-03-01',
    '2027-03-02',
  ]);
});

test('a row that the book knows claims its entry first, so two fares stay two', async () => {
  await me.importFile(cardStatement([coffee(1)]));
  await me.importFile(cardStatement([coffee(1), coffee(1)]));
  expect(await me.spent()).toBe(1000);
});

test('a row that the card’s last statement had too is offered, and comes once', async () => {
  await me.importFile(cardStatement([1, 2, 3].map(coffee)));
  const next = cardStatement([3, 4, 5].map(coffee));
  await me.importFile(next);
  expect(await me.spent()).toBe(2500);
  await me.letAllIn(await me.preview(next));
  await me.letAllIn(await me.preview(next));
  expect(await me.spent()).toBe(3000);
});

test('a twin can be let in, also on a later day, and then only once', async () => {
  await typeCoffee(2);
  const file = cardStatement([coffee(2)]);
  await me.importFile(file);
  await me.letAllIn(await me.preview(file));
  await me.letAllIn(await me.preview(file));
  expect(await me.spent()).toBe(1000);
});

test('a card’s statement repeats only what PayPay charged to a card', async () => {
  await me.importFile(STATEMENT_FILES.payPay);
  const {plan} = await me.preview(
    cardStatement([
      ['2026-03-28', 'ローソン', 1280],
      ['2026-03-28', 'こだま食堂', 3000],
    ]),
  );
  expect(plan.fileEntries).toMatchObject([{totalYen: 1280}]);
});

test('a shop goes where the book has put it, or else where its trade belongs', async () => {
  await addManual(me.api, {
    storeName: 'ファミマ 若葉店',
    categoryId: me.starter('dining'),
  });
  const {mappings} = await me.preview(
    cardStatement(
      ['ﾌｱﾐﾘ-ﾏ-ﾄｼﾌﾞﾔ', 'ﾛ-ｿﾝ', 'ﾐﾎﾝ'].map(shop => ['2027-03-01', shop, 1]),
    ),
  );
  expect(mappings.map(({targetId}) => targetId)).toEqual(
    ['dining', 'food', 'uncategorised'].map(me.starter),
  );
});

test('the file’s name stays on the phone', async () => {
  await me.importFile(STATEMENT_FILES.jcb);
  expect(await me.api.listImports()).toMatchObject([
    {fileName: 'JCB 2026/02/24–2026/03/01'},
  ]);
});
