import {randomUUID} from 'node:crypto';
import {line} from '../book/test/lines';
import {entryContentSchema} from './entries';
import {problemOf} from './problems';

const receipt = {
  kind: 'expense',
  source: 'receipt',
  date: '2027-03-05',
  storeName: 'あおば市場',
  totalYen: 198,
  categoryId: null,
  lines: [line(198)],
};

const faultsOf = change =>
  entryContentSchema
    .safeParse({...receipt, ...change})
    .error?.issues.map(issue => problemOf(issue) ?? issue.code) ?? [];

it('accepts a receipt, and counts 𠮷 as one character', () => {
  expect(faultsOf({storeName: '𠮷'.repeat(100)})).toEqual([]);
});

it.each([
  ['store_required', {storeName: null}],
  ['lines_required', {lines: []}],
  ['total_mismatch', {totalYen: 199}],
  ['amount_required', {source: 'manual', totalYen: 0, lines: []}],
  ['expense_only', {source: 'manual', kind: 'income', refund: true}],
  ['wrong_sign', {lines: [line(98), line(100, {role: 'discount'})]}],
  [
    'unknown_parent',
    {
      lines: [
        line(298),
        line(-100, {role: 'discount', parentLineId: randomUUID()}),
      ],
    },
  ],
  ['not_text', {memo: 'a\0b'}],
  ['too_big', {memo: 'あ'.repeat(201)}],
  ['invalid_format', {date: '2027-02-30'}],
])('finds %s', (fault, change) => expect(faultsOf(change)).toEqual([fault]));
