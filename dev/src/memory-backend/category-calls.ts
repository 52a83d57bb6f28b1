import {
  inOrder,
  withCategory,
  withItem,
  without,
} from '@tsumoreshi/app/src/sync/record-lists';
import {budgetChangeSchema} from '@tsumoreshi/core/api/budgets';
import {
  categoryChangeSchema,
  categoryOrderSchema,
  newCategorySchema,
  type Category,
  type NewCategory,
} from '@tsumoreshi/core/api/categories';
import {
  categoryName,
  freeColour,
  isUncategorised,
} from '@tsumoreshi/core/book/categories';
import {LIMITS} from '@tsumoreshi/core/limits';
import {foldText} from '@tsumoreshi/core/text';
import {fileUnder} from '@tsumoreshi/server/src/categories/filing';
import {v4 as uuid} from 'uuid';
import {putEntry} from './book';
import type {Account, Calls} from './records';
import {checked, refuse} from './refusals';

const isCalled = (category: Category, name: string) =>
  (['ja', 'en'] as const).some(
    language => foldText(categoryName(category, language)) === foldText(name),
  );

const categoryOf = ({categories}: Account, id: string) =>
  categories.find(category => category.id === id) ?? refuse('not_found');

function putCategory(account: Account, category: Category): Category {
  const {id, kind, name} = category;
  if (
    account.categories.some(
      other => other.id !== id && other.kind === kind && isCalled(other, name),
    )
  ) {
    refuse('category_name_taken');
  }
  account.categories = withCategory(account.categories, category);
  return category;
}

export function addCategory(account: Account, category: NewCategory): Category {
  const existing = account.categories.find(({id}) => id === category.id);
  if (existing) {
    return existing;
  }
  if (account.categories.length >= LIMITS.categories) {
    refuse('too_many_categories');
  }
  const siblings = account.categories.filter(
    ({kind}) => kind === category.kind,
  );
  return putCategory(account, {
    ...category,
    colour: freeColour(siblings),
    sortOrder: Math.max(...siblings.map(({sortOrder}) => sortOrder)) + 1,
    hidden: false,
    starterKey: null,
    renamed: false,
  });
}

export const categoryCalls: Calls<
  | 'listCategories'
  | 'addCategory'
  | 'changeCategory'
  | 'orderCategories'
  | 'deleteCategory'
> = account => ({
  listCategories: async () => account.categories,

  addCategory: async category =>
    addCategory(account, checked(newCategorySchema, category)),

  async changeCategory(id, input) {
    const change = checked(categoryChangeSchema, input);
    const category = categoryOf(account, id);
    const renamed =
      category.renamed || (change.name ?? category.name) !== category.name;
    return putCategory(account, {...category, ...change, renamed});
  },

  async orderCategories(order) {
    account.categories = inOrder(
      account.categories,
      checked(categoryOrderSchema, order),
    );
    return account.categories;
  },

  async deleteCategory(id) {
    if (isUncategorised(categoryOf(account, id))) {
      refuse('category_protected');
    }
    account.categories = without(account.categories, id);
    account.budgets = account.budgets.filter(
      ({categoryId}) => categoryId !== id,
    );
    account.entries.forEach(entry => putEntry(account, entry));
    for (const {rule} of account.recurring.values()) {
      rule.categoryId = fileUnder(
        account.categories,
        rule.kind,
        rule.categoryId,
      );
    }
  },
});

export const budgetCalls: Calls<
  'listBudgets' | 'setBudget' | 'deleteBudget'
> = account => ({
  listBudgets: async () => account.budgets,

  async setBudget(input) {
    const change = checked(budgetChangeSchema, input);
    if (
      change.categoryId &&
      categoryOf(account, change.categoryId).kind !== 'expense'
    ) {
      refuse('not_found');
    }
    const id =
      account.budgets.find(({categoryId}) => categoryId === change.categoryId)
        ?.id ?? uuid();
    account.budgets = withItem(account.budgets, {id, ...change});
    return {id, ...change};
  },

  async deleteBudget(id) {
    if (!account.budgets.some(budget => budget.id === id)) {
      refuse('not_found');
    }
    account.budgets = without(account.budgets, id);
  },
});
