import {randomUUID} from 'node:crypto';
import {categorySchema} from '../api/categories';
import {
  categoryForStarter,
  categoryName,
  changedCategory,
  freeColour,
  isUncategorised,
  namesakeOf,
  newBookCategories,
} from './categories';

const starters = newBookCategories(randomUUID);

it('starts a book with valid categories and one Uncategorised of each kind', () => {
  expect(categorySchema.array().parse(starters)).toEqual(starters);
  expect(
    starters.filter(isUncategorised).map(category => category.kind),
  ).toEqual(['expense', 'income']);
});

it('names a starter in either language until it is renamed', () => {
  const [food] = starters;
  expect([categoryName(food, 'ja'), categoryName(food, 'en')]).toEqual([
    '食費',
    'Food',
  ]);
  expect(categoryName({...food, name: 'ごはん', renamed: true}, 'en')).toBe(
    'ごはん',
  );
});

it('gives a new category a colour that is not in use', () => {
  const expenses = starters.filter(category => category.kind === 'expense');
  expect(expenses.map(category => category.colour)).not.toContain(
    freeColour(expenses),
  );
});

describe('the starter category Food', () => {
  const food = starters.find(({starterKey}) => starterKey === 'food');

  it('takes its own Japanese name in English too', () => {
    expect(categoryName(changedCategory(food, {name: '食費'}), 'en')).toBe(
      '食費',
    );
    expect(categoryName(changedCategory(food, {icon: 'egg'}), 'en')).toBe(
      'Food',
    );
  });

  it.each([
    [{name: '食費'}, true],
    [{name: 'ＦＯＯＤ'}, true],
    [{name: '食費', kind: 'income'}, false],
    [{name: '食費', id: food.id}, false],
  ])('is the namesake of %j: %s', (other, taken) => {
    expect(
      namesakeOf(starters, {id: randomUUID(), kind: 'expense', ...other}),
    ).toBe(taken ? food : undefined);
  });
});

it("finds a starter's goods a place in a book that lacks it", () => {
  const older = [
    {name: '日用品', starterKey: 'household'},
    {name: '保険', starterKey: null},
  ];
  expect(
    ['children', 'insurance', 'taxes'].map(
      key => categoryForStarter(older, key)?.name,
    ),
  ).toEqual(['日用品', '保険', undefined]);
});
