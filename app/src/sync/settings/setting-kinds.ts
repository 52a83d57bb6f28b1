import {
  budgetFields,
  budgetKeySchema,
  type BudgetFields,
  type BudgetKey,
} from '@tsumoreshi/core/api/budgets';
import type {Category} from '@tsumoreshi/core/api/categories';
import {
  recurringFields,
  type RecurringChange,
} from '@tsumoreshi/core/api/recurring';
import {budgetKeyText} from '@tsumoreshi/core/book/budgets';
import {differingFields, fieldsOf} from '@tsumoreshi/core/book/merge';
import {planBudgetWrite} from '@tsumoreshi/core/book/writes/budgets';
import {
  addedCategory,
  checkBudgetCategory,
  editedCategory,
  reorderedCategories,
  replacementFor,
} from '@tsumoreshi/core/book/writes/categories';
import {
  checkRoomForRule,
  savedRule,
} from '@tsumoreshi/core/book/writes/recurring';
import type {MemberApi} from '../../services/backend';
import type {BookRecords} from '../cache/apply-changes';
import type {SettingKind, SettingValues} from '../outbox/operation';

/** The id of a setting of which there is only one. */
export const ONLY = 'only';

interface Write<Value> {
  id: string;
  operationId: string;
  value: Value;
  /** The fields to change. Null if the server does not have the record. */
  change: Partial<Value> | null;
  knownWithdrawals?: string[];
}

/** All that the outbox needs to know about one kind of setting. `put` and `drop` throw what the server would refuse. */
export interface SettingRules<Value> {
  list(records: BookRecords): Map<string, Value>;
  put(records: BookRecords, id: string, value: Value): Partial<BookRecords>;
  send(api: MemberApi, write: Write<Value>): Promise<unknown>;
  drop?(records: BookRecords, id: string): Partial<BookRecords>;
  sendDelete?(api: MemberApi, write: Write<Value>): Promise<unknown>;
  /** Nothing typed is lost if the later change simply wins, so the member is not asked. */
  laterWins?: true;
}

const without = <Item extends {id: string}>(all: Item[], id: string) =>
  all.filter(item => item.id !== id);

const including = <Item extends {id: string}>(
  all: Item[],
  ...items: Item[]
) => [...new Map([...all, ...items].map(item => [item.id, item])).values()];

export const categoryValue = (
  category: Category,
): SettingValues['category'] => {
  const {kind, icon, hidden, starterKey, renamed, name} = category;
  return {kind, icon, hidden, name: starterKey && !renamed ? null : name};
};

const categoryChange = ({
  kind,
  name,
  ...rest
}: Partial<SettingValues['category']>) => ({
  ...rest,
  ...(name && {name}),
});

export const ruleValue = (rule: RecurringChange) =>
  fieldsOf<RecurringChange>(recurringFields, rule);

export const SETTING_KINDS: {
  [Kind in SettingKind]: SettingRules<SettingValues[Kind]>;
} = {
  profile: {
    laterWins: true,
    list: ({profile: {reviewSharing, wallpaperKey}}) =>
      new Map([[ONLY, {reviewSharing, wallpaperKey}]]),
    put: ({profile}, _id, value) => ({profile: {...profile, ...value}}),
    send: (api, {change, knownWithdrawals, operationId}) =>
      api.changeProfile({...change, knownWithdrawals, operationId}),
  },

  book: {
    list: ({book: {monthStartDay}}) => new Map([[ONLY, {monthStartDay}]]),
    put: ({book}, _id, value) => ({book: {...book, ...value}}),
    send: (api, {change, operationId}) =>
      api.changeBook({...change, operationId}),
  },

  category: {
    list: ({categories}) =>
      new Map(categories.map(one => [one.id, categoryValue(one)])),
    put({categories}, id, value) {
      const before = categories.find(category => category.id === id);
      const category = before
        ? editedCategory(
            categories,
            id,
            categoryChange(differingFields(value, categoryValue(before))),
          )
        : addedCategory(categories, {...value, id, name: value.name ?? ''});
      return {
        categories: including(categories, {...category, hidden: value.hidden}),
      };
    },
    drop({budgets, categories, recurring}, id) {
      const categoryId = replacementFor(categories, id).id;
      return {
        categories: without(categories, id),
        budgets: budgets.filter(budget => budget.categoryId !== id),
        recurring: recurring.map(rule =>
          rule.categoryId === id ? {...rule, categoryId} : rule,
        ),
      };
    },
    async send(api, {id, operationId, value, change}) {
      const {kind, name, icon, hidden} = value;
      if (!change) {
        await api.addCategory({id, kind, icon, name: name ?? ''});
      }
      // An earlier try that arrived late would have made the add above do nothing.
      const fields = change ?? {name, icon, hidden};
      await api.changeCategory(id, {...categoryChange(fields), operationId});
    },
    sendDelete: (api, {id}) => api.deleteCategory(id),
  },

  order: {
    laterWins: true,
    list: ({categories}) =>
      new Map(
        (['expense', 'income'] as const).map(kind => {
          const ids = categories
            .filter(category => category.kind === kind)
            .sort((a, b) => a.sortOrder - b.sortOrder)
            .map(({id}) => id);
          return [kind, {kind, ids}];
        }),
      ),
    put: ({categories}, _id, order) => ({
      categories: including(
        categories,
        ...reorderedCategories(categories, order),
      ),
    }),
    send: (api, {value, operationId}) =>
      api.orderCategories({...value, operationId}),
  },

  budget: {
    list: ({budgets}) =>
      new Map(
        budgets.map(budget => [
          budgetKeyText(budget),
          fieldsOf<BudgetFields>(budgetFields, budget),
        ]),
      ),
    put({budgets, categories}, id, value) {
      checkBudgetCategory(categories, value.categoryId);
      const {current} = planBudgetWrite(budgets, value);
      return {
        budgets: including(budgets, {id, revision: 0, ...current, ...value}),
      };
    },
    drop: ({budgets}, id) => ({
      budgets: budgets.filter(budget => budgetKeyText(budget) !== id),
    }),
    send: (api, {value, operationId}) => api.setBudget({...value, operationId}),
    sendDelete: (api, {value, operationId}) =>
      api.clearBudget({
        ...fieldsOf<BudgetKey>(budgetKeySchema, value),
        operationId,
      }),
  },

  recurring: {
    list: ({recurring}) =>
      new Map(recurring.map(rule => [rule.id, ruleValue(rule)])),
    put({categories, recurring}, id, value) {
      const before = recurring.find(rule => rule.id === id);
      if (!before) {
        checkRoomForRule(recurring.length);
      }
      const rule = savedRule(categories, before ?? {id}, value);
      return {recurring: including(recurring, rule)};
    },
    drop: ({recurring}, id) => ({recurring: without(recurring, id)}),
    send: (api, {id, operationId, value, change}) =>
      api.saveRecurring(id, {...(change ?? value), operationId}),
    sendDelete: (api, {id}) => api.deleteRecurring(id),
  },
};
