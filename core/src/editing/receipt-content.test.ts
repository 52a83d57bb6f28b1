import {randomUUID} from 'node:crypto';
import {entryContentSchema} from '../api/entries';
import {newBookCategories} from '../book/categories';
import {receiptContent, receiptFieldsOf} from './receipt-content';
import {supermarketDraft} from './test/supermarket';

const draft = supermarketDraft(newBookCategories(randomUUID), '2027-03-10');
const faultsOf = (change, source) =>
  entryContentSchema
    .safeParse(receiptContent({...draft, ...change}, source))
    .error?.issues.map(issue => issue.path[0]) ?? [];

test('a receipt totals its lines, whatever was printed', () => {
  expect(
    receiptContent({...draft, printedTotalYen: 9}, 'receipt').totalYen,
  ).toBe(1616);
});

test('a receipt needs a store, a date and a line, and a manual entry needs no store', () => {
  expect(faultsOf({}, 'receipt')).toEqual([]);
  expect(faultsOf({storeName: ' '}, 'receipt')).toEqual(['storeName']);
  expect(faultsOf({date: null}, 'receipt')).toContain('date');
  expect(faultsOf({lines: []}, 'receipt')).toEqual(['lines']);
  expect(faultsOf({storeName: ' '}, 'manual')).toEqual([]);
});

test('a receipt is paid as it was read, and an edit keeps that and how it counts', () => {
  const read = receiptContent(
    {...draft, payment: 'card', refund: true},
    'receipt',
  );
  const saved = {...read, counting: 'special'};
  expect(read.payment).toBe('card');
  expect(receiptContent(receiptFieldsOf(saved), 'receipt')).toEqual(saved);
});
