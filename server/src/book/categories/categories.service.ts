import {Injectable} from '@nestjs/common';
import type {
  Category,
  CategoryChange,
  CategoryOrder,
  NewCategory,
} from '@tsumoreshi/core/api/categories';
import type {Repeatable} from '@tsumoreshi/core/api/fields';
import {
  editedCategory,
  findCategory,
  reorderedCategories,
  replacementFor,
} from '@tsumoreshi/core/book/writes/categories';
import {DataSource} from 'typeorm';
import type {BookAccess} from '../book-access';
import {changeBook, isNewOperation, type BookWrite} from '../change-book';
import {deleteRecords} from '../changes/tombstones';
import {addCategories} from './add-categories';
import {moveToCategory} from './category-references';
import {CategoryEntity} from './category.entity';
import {readCategories} from './read-categories';

const saveCategories = (
  {manager, bookId, revision}: BookWrite,
  categories: Category[],
) =>
  manager.upsert(
    CategoryEntity,
    categories.map(category => ({...category, bookId, revision})),
    ['id'],
  );

@Injectable()
export class CategoriesService {
  constructor(private readonly database: DataSource) {}

  list({bookId}: BookAccess): Promise<Category[]> {
    return readCategories({manager: this.database.manager, bookId});
  }

  add(access: BookAccess, category: NewCategory): Promise<Category> {
    return changeBook(this.database, access, async write => {
      await addCategories(write, [category]);
      return findCategory(await readCategories(write), category.id);
    });
  }

  change(
    access: BookAccess,
    id: string,
    {operationId, ...change}: Repeatable<CategoryChange>,
  ): Promise<Category> {
    return changeBook(this.database, access, async write => {
      const all = await readCategories(write);
      if (!(await isNewOperation(write, operationId))) {
        return findCategory(all, id);
      }
      const edited = editedCategory(all, id, change);
      await saveCategories(write, [edited]);
      return {...edited, revision: write.revision};
    });
  }

  order(
    access: BookAccess,
    {operationId, ...order}: Repeatable<CategoryOrder>,
  ): Promise<Category[]> {
    return changeBook(this.database, access, async write => {
      if (await isNewOperation(write, operationId)) {
        const all = await readCategories(write);
        await saveCategories(write, reorderedCategories(all, order));
      }
      return readCategories(write);
    });
  }

  remove(access: BookAccess, id: string): Promise<void> {
    return changeBook(this.database, access, async write => {
      const replacement = replacementFor(await readCategories(write), id);
      await moveToCategory(write, id, replacement.id);
      await deleteRecords(write, 'budget', {categoryId: id});
      await deleteRecords(write, 'category', {id});
    });
  }
}
