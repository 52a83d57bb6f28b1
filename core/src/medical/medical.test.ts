import {entry, line} from '../search/test/small-book';
import {medicalCosts} from './costs';
import {withDetails} from './stated-details';
import {medicalSummary} from './summary';
import {taxFormCsv} from './tax-form';

const health = {categoryId: 'health'};
const details = more => ({
  person: '花子',
  kind: 'treatment',
  reimbursedYen: 0,
  qualifies: true,
  ...more,
});
const told = (more, lineId = null) => ({medical: [{lineId, ...details(more)}]});
const visit = (date, payee, yen, more) =>
  entry(date, `2027-${date}`, payee, yen, [], {...health, ...more});
const basket = (date, more) =>
  entry(
    date,
    `2027-${date}`,
    'マツモトキヨシ',
    3_520,
    [
      line('pills', '頭痛薬', 1_000, health),
      line('off', '値引', -100, {role: 'discount', parentLineId: 'pills'}),
      line('vitamins', 'サプリ', 2_000, health),
      line('soap', '洗剤', 300),
      line('tax', '外税', 320, {role: 'tax', ...health}),
    ],
    more,
  );
const costsOf = (...entries) => medicalCosts(entries, 'health');
const rowsOf = (...entries) =>
  taxFormCsv(costsOf(...entries))
    .split('\r\n')
    .slice(1, -1);

test('the candidates are health items after discounts and tax, and health entries without lines', () => {
  expect(
    costsOf(
      basket('01-05'),
      visit('02-01', '青葉歯科', 3_000),
      visit('02-02', 'ライフ', 500, {categoryId: 'food'}),
      visit('02-03', '日本調剤', 800),
    ),
  ).toMatchObject([
    {paidYen: 800, kind: 'medicine'},
    {paidYen: 3_000, kind: 'treatment', person: '', lineId: null},
    {paidYen: 990, kind: 'medicine', lineId: 'pills'},
    {paidYen: 2_200, qualifies: true},
  ]);
});

test('a payee keeps the person and kind last stated, but never what was paid back', () => {
  expect(
    costsOf(
      visit('01-01', '青葉 歯科', 100),
      visit('02-01', '青葉歯科', 100, told({kind: 'other', reimbursedYen: 50})),
      visit('03-01', '青葉歯科', 100),
      visit('04-01', '青葉歯科', 100, told({person: '太郎'})),
      visit('05-01', '青葉歯科', 100),
      visit('06-01', null, 100, told()),
      visit('07-01', null, 100),
    )
      .reverse()
      .map(cost => [cost.person, cost.kind, cost.reimbursedYen].join()),
  ).toEqual([
    '花子,other,0',
    '花子,other,50',
    '花子,other,0',
    '太郎,treatment,0',
    '太郎,treatment,0',
    '花子,treatment,0',
    ',treatment,0',
  ]);
});

test('an item that does not qualify stays out at that payee, refunds too, and the others stay in', () => {
  const costs = costsOf(
    basket('01-05', told({qualifies: false}, 'vitamins')),
    basket('02-05'),
    basket('02-06', {refund: true}),
  );
  expect(medicalSummary(costs).netYen).toBe(990);
});

test('special entries count, and not-counted ones only if the member says so', () => {
  const costs = costsOf(
    visit('01-01', '甲', 1, {counting: 'special'}),
    visit('01-02', '乙', 20, {counting: 'excluded', ...told()}),
    visit('01-03', '乙', 300, {counting: 'excluded'}),
  );
  expect(medicalSummary(costs).netYen).toBe(21);
});

test('the summary is by person and payee, and takes off no more than each cost', () => {
  expect(
    medicalSummary(
      costsOf(
        visit(
          '01-01',
          '市民病院',
          80_000,
          told({person: '山田 花子', reimbursedYen: 120_000}),
        ),
        visit('01-02', '青葉歯科', 3_000, told({person: '山田　花子'})),
        visit('01-03', '青葉歯科', 5_000, told({person: '太郎'})),
      ),
    ),
  ).toMatchObject({
    paidYen: 88_000,
    reimbursedYen: 80_000,
    netYen: 8_000,
    people: [
      {name: '太郎', netYen: 5_000},
      {payees: [{netYen: 3_000}, {name: '市民病院', netYen: 0}]},
    ],
  });
});

test('details outlast itemising an entry, and give way to those of the line', () => {
  const [first] = costsOf(basket('01-05', told({reimbursedYen: 400})));
  expect(first).toMatchObject({person: '花子', reimbursedYen: 400});
  expect(costsOf(withDetails(first, details({person: '太郎'})))).toMatchObject([
    {person: '太郎', reimbursedYen: 0},
    {person: '太郎', reimbursedYen: 0},
  ]);
});

describe('the CSV', () => {
  test("has the form's columns, and a mark that tells Excel its encoding", () => {
    expect(taxFormCsv([])).toBe(
      '\ufeff医療を受けた人,病院・薬局などの名称,診療・治療,医薬品購入,介護保険サービス,その他の医療費,支払った医療費の金額,左のうち、補填される金額,支払年月日\r\n',
    );
  });

  test('has a row a day, with refunds taken off the days before', () => {
    expect(
      rowsOf(
        basket('01-05'),
        visit('02-01', '青葉歯科', 3_000, told({reimbursedYen: 500})),
        visit('02-08', '青葉歯科', 1_000),
        visit('02-09', '青葉歯科', 1_200, {refund: true}),
        visit('03-01', '市民病院', 70, {refund: true}),
      ),
    ).toEqual([
      ',マツモトキヨシ,,該当する,,,3190,,2027/01/05',
      '花子,青葉歯科,該当する,,,,2800,500,2027/02/01',
      ',市民病院,該当する,,,,-70,,2027/03/01',
    ]);
  });

  test('keeps text as text, and cuts a payee to what the form takes', () => {
    expect(
      rowsOf(
        visit('01-01', '@a,"b"', 1, told({person: '=1+1'})),
        visit('01-02', '𠮷'.repeat(21), 1),
      ),
    ).toEqual([
      `'=1+1,"'@a,""b""",該当する,,,,1,,2027/01/01`,
      `,${'𠮷'.repeat(20)},該当する,,,,1,,2027/01/02`,
    ]);
  });
});
