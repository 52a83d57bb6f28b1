import {
  categoryChangeSchema,
  categoryOrderSchema,
  newCategorySchema,
  type Category,
  type NewCategory,
} from '@tsumoreshi/core/api/categories';
import {
  addedCategories,
  editedCategory,
  findCategory,
  reorderedCategories,
  replacementFor,
} from '@tsumoreshi/core/book/writes/categories';
import {
  allOf,
  changeBook,
  changeBookOnce,
  correctionsOf,
  deleteRecord,
  putEntry,
  putRecord,
  tombstoneOf,
  type MemoryBook,
} from './book';
import type {Calls} from './records';
import {checked, refuse} from './refusals';

export function addCategories(
  book: MemoryBook,
  wanted: NewCategory[],
): Category[] {
  if (wanted.some(({id}) => tombstoneOf(book, 'category', id))) {
    refuse('entry_deleted');
  }
  return addedCategories(allOf(book, 'category'), wanted).map(category =>
    putRecord(book, 'category', category),
  );
}

export function referencesTo(book: MemoryBook, id: string) {
  const namesIt = (record: {categoryId: string | null}) =>
    record.categoryId === id;
  return {
    entries: allOf(book, 'entry').filter(entry =>
      [entry, ...entry.lines].some(namesIt),
    ),
    budgets: allOf(book, 'budget').filter(namesIt),
    rules: allOf(book, 'recurring').filter(namesIt),
    items: correctionsOf(book).items.filter(namesIt),
  };
}

export const categoryCalls: Calls<
  | 'listCategories'
  | 'addCategory'
  | 'changeCategory'
  | 'orderCategories'
  | 'deleteCategory'
> = ({book}) => {
  const all = () =>
    allOf(book, 'category').sort(
      (a, b) => a.kind.localeCompare(b.kind) || a.sortOrder - b.sortOrder,
    );

  return {
    listCategories: async () => all(),

    async addCategory(input) {
      const category = checked(newCategorySchema, input);
      changeBook(book, () => addCategories(book, [category]));
      return findCategory(all(), category.id);
    },

    async changeCategory(id, {operationId, ...input}) {
      const change = checked(categoryChangeSchema, input);
      changeBookOnce(book, operationId, () =>
        putRecord(book, 'category', editedCategory(all(), id, change)),
      );
      return findCategory(all(), id);
    },

    async orderCategories({operationId, ...input}) {
      const order = checked(categoryOrderSchema, input);
      changeBookOnce(book, operationId, () =>
        reorderedCategories(all(), order).forEach(moved =>
          putRecord(book, 'category', moved),
        ),
      );
      return all();
    },

    deleteCategory: async id =>
      changeBook(book, () => {
        const categoryId = replacementFor(all(), id).id;
        const {entries, budgets, rules, items} = referencesTo(book, id);
        deleteRecord(book, 'category', id);
        budgets.forEach(budget => deleteRecord(book, 'budget', budget.id));
        entries.forEach(entry => putEntry(book, entry));
        rules.forEach(rule =>
          putRecord(book, 'recurring', {...rule, categoryId}),
        );
        book.corrections.push({
          stores: [],
          items: items.map(item => ({...item, categoryId})),
          revision: book.head.revision,
        });
      }),
  };
};
