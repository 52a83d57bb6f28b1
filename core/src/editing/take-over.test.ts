import {newLine} from './lines';
import {givenBack, takenOver} from './take-over';

const item = (categoryId, read = categoryId) => ({
  ...newLine(categoryId, categoryId),
  filledIn: {categoryId: read},
});
const take = (entry, receipt = {}) =>
  takenOver(
    {
      memo: '',
      lines: [item('food'), item('none'), item('health', 'household')],
      ...receipt,
    },
    {
      memo: '',
      payment: null,
      counting: 'ordinary',
      categoryId: null,
      lines: [],
      ...entry,
    },
    'none',
  );

test('a receipt takes over what the member put on the entry, and keeps what they put on it', () => {
  const entry = {memo: '旅行', payment: 'card', counting: 'special'};
  expect(take(entry)).toMatchObject(entry);
  const own = {memo: 'お土産', payment: 'qr', counting: 'excluded'};
  const both = take(entry, own);
  expect(both).toMatchObject({...own, memo: '旅行 / お土産'});
  expect(take(entry, both).memo).toBe(both.memo);
});

test('the payment that was typed beats one that was guessed', () => {
  const guess = {payment: 'card', isPaymentGuessed: true};
  expect(take({payment: 'cash'}, guess).payment).toBe('cash');
  expect({...guess, ...take({}, guess)}).toMatchObject(guess);
});

test('keeping both gives back all that the member has not changed since', () => {
  const taken = take({memo: '立替', counting: 'excluded', categoryId: 'gifts'});
  const stored = JSON.parse(JSON.stringify({...taken, memo: '自分用'}));
  expect({...stored, ...givenBack(stored)}).toMatchObject({
    memo: '自分用',
    counting: undefined,
    replacement: undefined,
    lines: ['food', 'none', 'health'].map(categoryId => ({categoryId})),
  });
});

test.each([
  [null, ['food', 'none', 'health']],
  ['none', ['food', 'none', 'health']],
  ['health', ['food', 'health', 'health']],
  ['gifts', ['gifts', 'gifts', 'health']],
])('an entry in %s leaves the items in %j', (categoryId, categories) => {
  expect(take({categoryId}).lines.map(line => line.categoryId)).toEqual(
    categories,
  );
});
