import {
  budgetChangeSchema,
  budgetKeySchema,
  type BudgetKey,
} from '@tsumoreshi/core/api/budgets';
import {checkBudgetCategory} from '@tsumoreshi/core/book/writes/categories';
import {v4 as uuid} from 'uuid';
import {
  allOf,
  changeBook,
  changeBookOnce,
  deleteRecord,
  putRecord,
} from './book';
import type {Calls} from './records';
import {checked, refuse} from './refusals';

export const budgetCalls: Calls<
  'listBudgets' | 'setBudget' | 'clearBudget' | 'deleteBudget'
> = ({book}) => {
  const find = (key: BudgetKey) =>
    allOf(book, 'budget').find(({categoryId}) => categoryId === key.categoryId);

  return {
    listBudgets: async () => allOf(book, 'budget'),

    async setBudget({operationId, ...input}) {
      const change = checked(budgetChangeSchema, input);
      checkBudgetCategory(allOf(book, 'category'), change.categoryId);
      changeBookOnce(book, operationId, () =>
        putRecord(book, 'budget', {
          id: uuid(),
          revision: 0,
          ...find(change),
          ...change,
        }),
      );
      return find(change) ?? refuse('not_found');
    },

    async clearBudget({operationId, ...input}) {
      const budget = find(checked(budgetKeySchema, input));
      changeBookOnce(
        book,
        operationId,
        () => budget && deleteRecord(book, 'budget', budget.id),
      );
    },

    async deleteBudget(id) {
      if (!book.records.budget.has(id)) {
        refuse('not_found');
      }
      changeBook(book, () => deleteRecord(book, 'budget', id));
    },
  };
};
