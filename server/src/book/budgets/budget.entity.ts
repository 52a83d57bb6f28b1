import type {Budget} from '@tsumoreshi/core/api/budgets';
import {Column, Entity, ForeignKey, Index} from 'typeorm';
import {BookRecord} from '../book-record';
import {CategoryEntity} from '../categories/category.entity';

@Entity('budgets')
@Index('budgets_by_book', ['bookId'])
@Index('budgets_one_overall', ['bookId', 'month', 'once'], {
  unique: true,
  where: 'category_id IS NULL',
})
@Index('budgets_one_per_category', ['categoryId', 'month', 'once'], {
  unique: true,
})
export class BudgetEntity extends BookRecord implements Budget {
  @Column('uuid', {nullable: true})
  @ForeignKey(() => CategoryEntity, {onDelete: 'CASCADE'})
  categoryId!: string | null;

  @Column('text')
  month!: string;

  @Column('boolean')
  once!: boolean;

  @Column('integer', {nullable: true})
  amountYen!: number | null;
}
