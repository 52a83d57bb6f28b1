import type {ObjectType} from 'typeorm';
import {BudgetEntity} from '../budgets/budget.entity';
import type {BookRead, BookWrite} from '../change-book';
import {Correction} from '../corrections/correction.entity';
import {EntryEntity} from '../entries/entry.entity';
import {LineItem} from '../entries/line-item.entity';
import {RecurringRule} from '../recurring/recurring-rule.entity';

/** The records that move to another category when theirs is deleted. Lines do too, but their entry bears the stamp. */
const MOVED: ObjectType<{categoryId: string | null; revision: number}>[] = [
  EntryEntity,
  RecurringRule,
  Correction,
];

/** Entries keep their version, so that an edit waiting on a phone is still accepted. */
export async function moveToCategory(
  {manager, revision}: BookWrite,
  from: string,
  to: string,
): Promise<void> {
  const entriesOfLines = manager
    .createQueryBuilder(LineItem, 'line')
    .select('line.entryId')
    .where('line.categoryId = :from');
  await manager
    .createQueryBuilder()
    .update(EntryEntity)
    .set({
      revision,
      bookedCategories: () => 'array_replace(booked_categories, :from, :to)',
    })
    .where(`id IN (${entriesOfLines.getQuery()})`, {from, to})
    .execute();
  await manager.update(LineItem, {categoryId: from}, {categoryId: to});
  for (const entity of MOVED) {
    await manager.update(
      entity,
      {categoryId: from},
      {categoryId: to, revision},
    );
  }
}

export async function isCategoryInUse(
  {manager}: BookRead,
  categoryId: string,
): Promise<boolean> {
  for (const entity of [...MOVED, LineItem, BudgetEntity]) {
    if (await manager.existsBy(entity, {categoryId})) {
      return true;
    }
  }
  return false;
}
