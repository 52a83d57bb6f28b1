import {randomUUID} from 'node:crypto';
import {receiptContent} from '../editing/receipt-content';
import {supermarketDraft} from '../editing/test/supermarket';
import {CATEGORIES} from '../receipt/test/member';
import {sortPile} from './holds';

const TODAY = '2027-03-10';
const draftWith = (change = {}) => ({
  ...supermarketDraft(CATEGORIES, TODAY),
  entryId: randomUUID(),
  ...change,
});
const holdsOf = (drafts, book = []) => {
  const {holds, ready} = sortPile(drafts, book, TODAY);
  expect(ready.length + holds.size).toBe(drafts.length);
  return drafts.map(({entryId}) => holds.get(entryId) ?? []);
};
const {lines} = draftWith();

test.each([
  [[], {}],
  [[], {printedTotalYen: 1617}],
  [[], {lines: lines.map(line => ({...line, doubt: 'name_unclear'}))}],
  [['blank'], {lines: [], date: null, printedTotalYen: null}],
  [['not_receipt'], {mayNotBeReceipt: true}],
  [['join'], {joinDoubted: true}],
  [['store', 'date'], {storeDoubt: 'guessed', dateDoubt: 'unclear'}],
  [['store', 'date'], {storeName: ' ', date: null}],
  [['receipt_in_future'], {date: '2027-03-11'}],
  [['receipt_too_old'], {date: '2026-12-09'}],
  [['total'], {totalDoubted: true}],
  [['total'], {printedTotalYen: null}],
  [['mismatch'], {printedTotalYen: 1618}],
  [['incomplete'], {lines: [], printedTotalYen: 0}],
])('holds %j (%#)', (holds, change) => {
  expect(holdsOf([draftWith(change)])).toEqual([holds]);
});

test('a purchase that was typed in holds its receipt', () => {
  const typed = {
    ...receiptContent(draftWith({storeName: 'ひだまり'}), 'manual'),
    id: randomUUID(),
  };
  expect(
    holdsOf([draftWith(), draftWith({date: '2027-03-09'})], [typed]),
  ).toEqual([['twin_in_book'], []]);
});

test('a payment that was only guessed does not speak against a twin', () => {
  const typed = {
    ...receiptContent(draftWith({payment: 'cash'}), 'manual'),
    id: randomUUID(),
  };
  const byCard = isPaymentGuessed =>
    holdsOf([draftWith({payment: 'card', isPaymentGuessed})], [typed]);
  expect([byCard(true), byCard(false)]).toEqual([[['twin_in_book']], [[]]]);
});

test('the same photo, or the choice to replace an entry, holds a receipt however the two differ', () => {
  const entry = {
    ...receiptContent(draftWith({date: '2027-02-10'}), 'receipt'),
    id: randomUUID(),
    imageHash: 'a',
  };
  const drafts = [
    draftWith({imageHash: 'a'}),
    draftWith({date: '2027-03-09', replacement: {entryId: entry.id}}),
    draftWith({date: '2027-03-08', imageHash: 'b'}),
  ];
  expect(holdsOf(drafts, [entry])).toEqual([
    ['twin_in_book'],
    ['twin_in_book'],
    [],
  ]);
});

test('of several photos of one receipt, only the first sound one is ready', () => {
  expect(
    holdsOf([draftWith({totalDoubted: true}), draftWith(), draftWith()]),
  ).toEqual([['twin_in_pile', 'total'], [], ['twin_in_pile']]);
});
