import {areTwins} from './are-twins';

const record = fields => ({
  kind: 'expense',
  refund: false,
  date: '2026-05-18',
  totalYen: 1616,
  storeName: 'スーパーひだまり',
  payment: null,
  ...fields,
});

const card = {statement: 'jcb', payment: 'card'};
const rent = {storeName: '家賃', totalYen: 85_000, recurringId: 'rule'};
const shops = (a, b) => [{storeName: a}, {storeName: b}];

const verdicts = (a, b) => [
  areTwins(record(a), record(b)),
  areTwins(record(b), record(a)),
];

// prettier-ignore
test.each([
  ['a typed short name and the printed one', {storeName: 'ひだまり'}, {}],
  ['no shop on one side', {storeName: null}, {}],
  ['a chain by its nickname', ...shops('ファミマ', 'FamilyMart 中野店')],
  ['a name with and without its company', ...shops('㈱見本文具', '見本文具 本店')],
  ['the same photo, whatever was typed', {imageHash: 'a'}, {imageHash: 'a', totalYen: 5, date: '2026-01-01'}],
  ['two photos of one receipt', {imageHash: 'a'}, {imageHash: 'b'}],
  ['two people’s scans of one receipt', {source: 'receipt', payerId: 'a'}, {source: 'receipt', payerId: 'b'}],
  ['a statement row three days late', {...card, storeName: 'ｽ-ﾊﾟ-ﾋﾀﾞﾏﾘ', date: '2026-05-21'}, {}],
  ['a statement’s kana for a name in kanji, on the day', {...card, storeName: 'ﾔﾏﾀﾞｼﾖｳﾃﾝ'}, {storeName: '山田商店'}],
  ['e-money that is charged to a card', card, {payment: 'emoney'}],
  ['PayPay paid by card, and that card', card, {statement: 'payPayByCard', payment: 'qr'}],
  ['rent by a rule and the agent’s charge', rent, {...card, storeName: 'ミホンフドウサン', totalYen: 85_000, date: '2026-05-20'}],
])('twins: %s', (_, a, b) => {
  expect(verdicts(a, b)).toEqual([true, true]);
});

// prettier-ignore
test.each([
  ['another total', {totalYen: 1617}, {}],
  ['a purchase and its refund', {refund: true}, {}],
  ['income and spending', {kind: 'income'}, {}],
  ['the next day', {date: '2026-05-19'}, {}],
  ['another shop', {storeName: 'あおば市場'}, {}],
  ['another chain', {...card, storeName: 'LAWSON'}, {storeName: 'セブン-イレブン'}],
  ['another branch', ...shops('ローソン 中野店', 'ローソン 新宿三丁目店')],
  ['cash and a card', card, {payment: 'cash'}],
  ['two ways of paying, neither from a statement', {payment: 'card'}, {payment: 'qr'}],
  ['another payer', {payerId: 'a'}, {payerId: 'b'}],
  ['a statement row four days late', {...card, date: '2026-05-22'}, {}],
  ['a late statement row with no shop to agree with', {...card, date: '2026-05-19'}, {storeName: null}],
  ['two days’ rows of one card', card, {...card, date: '2026-05-19'}],
  ['rows of two cards', card, {...card, statement: 'epos'}],
  ['PayPay paid from its balance, and a card', card, {statement: 'payPay', payment: 'qr'}],
  ['rent and a television', rent, {...card, storeName: 'ヨドバシカメラ', totalYen: 85_000, date: '2026-05-19'}],
  ['a small subscription and a lunch', {recurringId: 'rule', storeName: 'ミホン動画'}, {storeName: '見本屋'}],
])('not twins: %s', (_, a, b) => {
  expect(verdicts(a, b)).toEqual([false, false]);
});
