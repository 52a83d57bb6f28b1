import {randomUUID} from 'node:crypto';
import {Inject, Injectable} from '@nestjs/common';
import {notFound} from '@tsumoreshi/core/api/api-error';
import type {
  Budget,
  BudgetChange,
  BudgetKey,
} from '@tsumoreshi/core/api/budgets';
import type {Repeatable} from '@tsumoreshi/core/api/fields';
import {budgetsIn} from '@tsumoreshi/core/book/budgets';
import {planBudgetWrite} from '@tsumoreshi/core/book/writes/budgets';
import {checkBudgetCategory} from '@tsumoreshi/core/book/writes/categories';
import {dayInJapan, type Clock, type MonthKey} from '@tsumoreshi/core/dates';
import {periodContaining, periodMonth} from '@tsumoreshi/core/periods';
import {DataSource, In, IsNull} from 'typeorm';
import {CLOCK} from '../../platform/clock';
import type {BookAccess} from '../book-access';
import {BookEntity} from '../book.entity';
import {readCategories} from '../categories/read-categories';
import {changeBook, isNewOperation} from '../change-book';
import {deleteRecords} from '../changes/tombstones';
import {BudgetEntity} from './budget.entity';

const ofCategory = ({categoryId}: Pick<Budget, 'categoryId'>) => ({
  categoryId: categoryId ?? IsNull(),
});

@Injectable()
export class BudgetsService {
  constructor(
    @Inject(CLOCK) private readonly clock: Clock,
    private readonly database: DataSource,
  ) {}

  /** Those that hold in the period named for `month`, or else in the present one. */
  async list({bookId}: BookAccess, month?: MonthKey): Promise<Budget[]> {
    return budgetsIn(
      await this.database.manager.findBy(BudgetEntity, {bookId}),
      month ?? (await this.presentMonth(bookId)),
    );
  }

  set(
    access: BookAccess,
    {operationId, ...change}: Repeatable<BudgetChange>,
  ): Promise<Budget> {
    return changeBook(this.database, access, async write => {
      const {manager, bookId, revision} = write;
      checkBudgetCategory(await readCategories(write), change.categoryId);
      const {fields, current, replaced} = planBudgetWrite(
        await manager.findBy(BudgetEntity, {bookId, ...ofCategory(change)}),
        change,
      );
      if (await isNewOperation(write, operationId)) {
        if (replaced.length > 0) {
          await deleteRecords(write, 'budget', {
            id: In(replaced.map(({id}) => id)),
          });
        }
        const budget = {...fields, id: current?.id ?? randomUUID(), revision};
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
        await deleteRecords(write, 'budget', {...key, ...ofCategory(key)});
      }
    });
  }

  /** From every period, or an earlier amount would come back in its place. */
  remove(access: BookAccess, id: string): Promise<void> {
    return changeBook(this.database, access, async write => {
      const {manager, bookId} = write;
      const budget = await manager.findOneBy(BudgetEntity, {id, bookId});
      if (!budget) {
        throw notFound('budget');
      }
      await deleteRecords(write, 'budget', ofCategory(budget));
    });
  }

  private async presentMonth(id: string): Promise<MonthKey> {
    const {monthStartDay} = await this.database.manager.findOneByOrFail(
      BookEntity,
      {id},
    );
    return periodMonth(
      periodContaining(dayInJapan(this.clock.now()), monthStartDay),
    );
  }
}
