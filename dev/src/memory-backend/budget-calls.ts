import {
  budgetChangeSchema,
  budgetKeySchema,
  budgetQuerySchema,
  type Budget,
  type BudgetKey,
} from '@tsumoreshi/core/api/budgets';
import {budgetKeyText, budgetsIn} from '@tsumoreshi/core/book/budgets';
import {planBudgetWrite} from '@tsumoreshi/core/book/writes/budgets';
import {checkBudgetCategory} from '@tsumoreshi/core/book/writes/categories';
import {dayInJapan} from '@tsumoreshi/core/dates';
import {periodContaining, periodMonth} from '@tsumoreshi/core/periods';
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
> = ({book}, {clock}) => {
  const all = () => allOf(book, 'budget');
  const find = (key: BudgetKey) =>
    all().find(budget => budgetKeyText(budget) === budgetKeyText(key));
  const drop = ({id}: Budget) => deleteRecord(book, 'budget', id);

  return {
    listBudgets: async month =>
      budgetsIn(
        all(),
        checked(budgetQuerySchema, {month}).month ??
          periodMonth(
            periodContaining(
              dayInJapan(clock.now()),
              book.settings.monthStartDay,
            ),
          ),
      ),

    async setBudget({operationId, ...input}) {
      const change = checked(budgetChangeSchema, input);
      checkBudgetCategory(allOf(book, 'category'), change.categoryId);
      const {fields, current, replaced} = planBudgetWrite(all(), change);
      changeBookOnce(book, operationId, () => {
        replaced.forEach(drop);
        putRecord(book, 'budget', {
          id: uuid(),
          revision: 0,
          ...current,
          ...fields,
        });
      });
      return find(fields) ?? refuse('not_found');
    },

    async clearBudget({operationId, ...input}) {
      const budget = find(checked(budgetKeySchema, input));
      changeBookOnce(book, operationId, () => budget && drop(budget));
    },

    async deleteBudget(id) {
      const {categoryId} = book.records.budget.get(id) ?? refuse('not_found');
      changeBook(book, () =>
        all()
          .filter(budget => budget.categoryId === categoryId)
          .forEach(drop),
      );
    },
  };
};
