import {randomUUID} from 'node:crypto';
import {Injectable} from '@nestjs/common';
import type {Budget, BudgetChange} from '@tsumoreshi/core/api/budgets';
import {DataSource, IsNull} from 'typeorm';
import {changeBook} from '../book/change-book';
import {notFound} from '../book/refusals';
import {CategoryEntity} from '../categories/category.entity';
import {BudgetEntity} from './budget.entity';

@Injectable()
export class BudgetsService {
  constructor(private readonly database: DataSource) {}

  list(memberId: string): Promise<Budget[]> {
    return this.database.manager.find(BudgetEntity, {
      where: {memberId},
      order: {categoryId: {direction: 'ASC', nulls: 'FIRST'}},
    });
  }

  set(
    memberId: string,
    {categoryId, amountYen}: BudgetChange,
  ): Promise<Budget> {
    return changeBook(this.database, memberId, async manager => {
      if (
        categoryId &&
        !(await manager.existsBy(CategoryEntity, {
          id: categoryId,
          memberId,
          kind: 'expense',
        }))
      ) {
        throw notFound('expense category');
      }
      const before = await manager.findOneBy(BudgetEntity, {
        memberId,
        categoryId: categoryId ?? IsNull(),
      });
      const budget = {id: before?.id ?? randomUUID(), categoryId, amountYen};
      await manager.upsert(BudgetEntity, {...budget, memberId}, ['id']);
      return budget;
    });
  }

  remove(memberId: string, id: string): Promise<void> {
    return changeBook(this.database, memberId, async manager => {
      const {affected} = await manager.delete(BudgetEntity, {id, memberId});
      if (!affected) {
        throw notFound('budget');
      }
    });
  }
}
