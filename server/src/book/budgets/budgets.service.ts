import {randomUUID} from 'node:crypto';
import {Injectable} from '@nestjs/common';
import {notFound} from '@tsumoreshi/core/api/api-error';
import type {
  Budget,
  BudgetChange,
  BudgetKey,
} from '@tsumoreshi/core/api/budgets';
import type {Repeatable} from '@tsumoreshi/core/api/fields';
import {checkBudgetCategory} from '@tsumoreshi/core/book/writes/categories';
import {DataSource, IsNull} from 'typeorm';
import type {BookAccess} from '../book-access';
import {readCategories} from '../categories/read-categories';
import {changeBook, isNewOperation} from '../change-book';
import {deleteRecords} from '../changes/tombstones';
import {BudgetEntity} from './budget.entity';

const whereKeyIs = ({categoryId}: BudgetKey) => ({
  categoryId: categoryId ?? IsNull(),
});

@Injectable()
export class BudgetsService {
  constructor(private readonly database: DataSource) {}

  list({bookId}: BookAccess): Promise<Budget[]> {
    return this.database.manager.find(BudgetEntity, {
      where: {bookId},
      order: {categoryId: {direction: 'ASC', nulls: 'FIRST'}},
    });
  }

  set(
    access: BookAccess,
    {operationId, ...change}: Repeatable<BudgetChange>,
  ): Promise<Budget> {
    return changeBook(this.database, access, async write => {
      const {manager, bookId, revision} = write;
      checkBudgetCategory(await readCategories(write), change.categoryId);
      const current = await manager.findOneBy(BudgetEntity, {
        bookId,
        ...whereKeyIs(change),
      });
      if (await isNewOperation(write, operationId)) {
        const budget = {...change, id: current?.id ?? randomUUID(), revision};
        await manager.upsert(BudgetEntity, {...budget, bookId}, ['id']);
        return budget;
      }
      if (!current) {
        throw notFound('budget');
      }
      return current;
    });
  }

  clear(
    access: BookAccess,
    {operationId, ...key}: Repeatable<BudgetKey>,
  ): Promise<void> {
    return changeBook(this.database, access, async write => {
      if (await isNewOperation(write, operationId)) {
        await deleteRecords(write, 'budget', whereKeyIs(key));
      }
    });
  }

  remove(access: BookAccess, id: string): Promise<void> {
    return changeBook(this.database, access, async write => {
      if ((await deleteRecords(write, 'budget', {id})) === 0) {
        throw notFound('budget');
      }
    });
  }
}
