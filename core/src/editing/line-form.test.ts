import {randomUUID} from 'node:crypto';
import {problemOf} from '../api/problems';
import {editedLine, lineFormSchema, typedLineOf} from './line-form';
import {newLine} from './lines';

const read = {
  ...newLine(randomUUID(), randomUUID()),
  name: '午乳',
  unitPriceYen: 198,
  barcode: '4599999000017',
  nameSource: 'ocr',
  doubt: 'name_unclear',
};
const check = (typed, line = read) =>
  lineFormSchema.safeParse({...typedLineOf(line), ...typed});
const edit = (typed, line = read) => editedLine(line, check(typed, line).data);

test.each([
  read,
  {...read, role: 'discount', barcode: null, unitPriceYen: -20},
  {...read, role: 'adjustment', barcode: null, unitPriceYen: -3},
  {...read, unitPriceYen: 0},
])('confirming $role of $unitPriceYen as it is only ends its doubt', line => {
  expect(edit({}, line)).toEqual({...line, doubt: null});
});

test('a new line starts with no price', () => {
  expect(typedLineOf(newLine(randomUUID(), randomUUID())).price).toBe('');
});

test.each([
  [{price: '￥１，２８０', quantity: '２'}, 1280],
  [{role: 'discount', price: '50'}, -50],
  [{role: 'discount', price: '▲50'}, -50],
  [{role: 'discount', price: '0'}, 0],
  [{role: 'adjustment', price: '3', direction: 'add'}, 3],
  [{role: 'adjustment', price: '3', direction: 'subtract'}, -3],
  [{role: 'adjustment', price: '-3', direction: 'add'}, -3],
])('%j is priced at %d', (typed, yen) => {
  expect(edit(typed).unitPriceYen).toBe(yen);
});

test.each([
  [{price: '12あ'}, 'price', 'not_a_number'],
  [{price: '-5'}, 'price', 'wrong_sign'],
  [{price: '99999999', quantity: '2'}, 'price', 'line_too_large'],
  [{quantity: '0'}, 'quantity', 'too_small'],
  [{quantity: '10000'}, 'quantity', 'too_big'],
  [{name: '　'}, 'name', 'too_small'],
])('%j is refused at %s as %s', (typed, field, fault) => {
  const {issues} = check(typed).error;
  expect(
    issues.map(issue => [issue.path[0], problemOf(issue) ?? issue.code]),
  ).toEqual([[field, fault]]);
});

test('the source of a name is whoever wrote it last', () => {
  expect(edit({price: '200'}).nameSource).toBe('ocr');
  expect(edit({name: '牛乳'}).nameSource).toBe('manual');
  expect(edit({name: '牛乳', lookedUpName: '牛乳'}).nameSource).toBe('barcode');
  expect(edit({name: '牛乳 1L', lookedUpName: '牛乳'}).nameSource).toBe(
    'manual',
  );
});

test('a line sheds what its new role cannot have', () => {
  expect(edit({role: 'tax'}).barcode).toBeNull();
  expect(
    edit({role: 'item', parentLineId: randomUUID()}).parentLineId,
  ).toBeNull();
});
