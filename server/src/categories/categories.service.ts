import {Injectable} from '@nestjs/common';
import type {
  Category,
  CategoryChange,
  CategoryOrder,
  NewCategory,
} from '@tsumoreshi/core/api/categories';
import {
  isUncategorised,
  uncategorisedOf,
} from '@tsumoreshi/core/book/categories';
import {DataSource} from 'typeorm';
import {changeBook} from '../book/change-book';
import {notFound} from '../book/refusals';
import {ApiError} from '../common/api-error';
import {addCategories} from './add-categories';
import {refuseTakenName} from './category-names';
import {CATEGORY_USERS} from './category-users';
import {CategoryEntity} from './category.entity';

function categoryIn(book: Category[], id: string): Category {
  const found = book.find(category => category.id === id);
  if (!found) {
    throw notFound('category');
  }
  return found;
}

@Injectable()
export class CategoriesService {
  constructor(private readonly database: DataSource) {}

  list(memberId: string, manager = this.database.manager): Promise<Category[]> {
    return manager.find(CategoryEntity, {
      where: {memberId},
      order: {kind: 'ASC', sortOrder: 'ASC'},
    });
  }

  add(memberId: string, category: NewCategory): Promise<Category> {
    return changeBook(this.database, memberId, async manager => {
      await addCategories(manager, {memberId, importId: null}, [category]);
      return manager.findOneByOrFail(CategoryEntity, {id: category.id});
    });
  }

  change(
    memberId: string,
    id: string,
    change: CategoryChange,
  ): Promise<Category> {
    return changeBook(this.database, memberId, async manager => {
      const book = await this.list(memberId, manager);
      const before = categoryIn(book, id);
      const after = {...before, ...change};
      if (after.name !== before.name) {
        refuseTakenName(book, after);
        after.renamed = true;
      }
      await manager.update(CategoryEntity, {id}, after);
      return after;
    });
  }

  order(memberId: string, {kind, ids}: CategoryOrder): Promise<Category[]> {
    return changeBook(this.database, memberId, async manager => {
      const own = (await this.list(memberId, manager))
        .filter(category => category.kind === kind)
        .map(category => category.id);
      const order = [...new Set([...ids, ...own])].filter(id =>
        own.includes(id),
      );
      await manager
        .createQueryBuilder()
        .update(CategoryEntity)
        .set({sortOrder: () => 'array_position(:order, id) - 1'})
        .where({memberId, kind})
        .setParameters({order})
        .execute();
      return this.list(memberId, manager);
    });
  }

  /** Moved entries keep their version, so that an edit waiting on a phone is still accepted. */
  remove(memberId: string, id: string): Promise<void> {
    return changeBook(this.database, memberId, async manager => {
      const book = await this.list(memberId, manager);
      const category = categoryIn(book, id);
      if (isUncategorised(category)) {
        throw new ApiError(
          'category_protected',
          'Uncategorised cannot be deleted',
        );
      }
      const fallback = uncategorisedOf(book, category.kind);
      for (const user of CATEGORY_USERS) {
        await manager.update(user, {categoryId: id}, {categoryId: fallback.id});
      }
      await manager.delete(CategoryEntity, {id});
    });
  }
}
