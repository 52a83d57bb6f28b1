import {randomUUID} from 'node:crypto';
import {categorySchema} from '../api/categories';
import {
  categoryName,
  freeColour,
  isUncategorised,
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
