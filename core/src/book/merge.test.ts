import {entryContentSchema} from '../api/entries';
import {mergeEntry} from './merge';

const ID = '00000000-0000-4000-8000-000000000001';
const bread = unitPriceYen => ({
  id: ID,
  role: 'item',
  name: 'パン',
  quantity: 1,
  unitPriceYen,
  categoryId: ID,
  nameSource: 'manual',
});
const base = entryContentSchema.parse({
  kind: 'expense',
  source: 'manual',
  date: '2027-03-10',
  storeName: null,
  totalYen: 600,
  categoryId: null,
  lines: [],
});
const merge = (mine, theirs) =>
  mergeEntry({base, mine: {...base, ...mine}, theirs: {...base, ...theirs}});

test('changes to different fields merge, and so does the same change', () => {
  expect(
    merge({memo: 'lunch', refund: true}, {totalYen: 6_000, refund: true}),
  ).toEqual({
    merged: {...base, memo: 'lunch', totalYen: 6_000, refund: true},
    conflict: false,
  });
});

test('one field changed in two ways is a conflict, in which the rest still merges', () => {
  expect(merge({memo: 'mine'}, {memo: 'theirs', totalYen: 1})).toEqual({
    merged: {...base, memo: 'mine', totalYen: 1},
    conflict: true,
  });
});

test.each([
  ['lines against an amount', {lines: [bread(600)]}, {totalYen: 700}],
  ['income against a refund', {kind: 'income'}, {refund: true}],
])('%s is a conflict that leaves a valid entry', (_name, mine, theirs) => {
  expect(merge(mine, theirs)).toEqual({
    merged: {...base, ...mine},
    conflict: true,
  });
});

test('with no copy to merge from, any difference is a conflict', () => {
  const theirs = {...base, memo: 'theirs'};
  expect(mergeEntry({base: {}, mine: base, theirs}).conflict).toBe(true);
  expect(mergeEntry({base: {}, mine: base, theirs: base}).conflict).toBe(false);
});
