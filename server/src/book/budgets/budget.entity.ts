import type {Budget} from '@tsumoreshi/core/api/budgets';
import {Column, Entity, ForeignKey, Index} from 'typeorm';
import {BookRecord} from '../book-record';
import {CategoryEntity} from '../categories/category.entity';

@Entity('budgets')
@Index('budgets_by_book', ['bookId'])
@Index('budgets_one_overall', ['bookId'], {
  unique: true,
  where: 'category_id IS NULL',
})
export class BudgetEntity extends BookRecord implements Budget {
  @Column('uuid', {nullable: true})
  @ForeignKey(() => CategoryEntity, {onDelete: 'CASCADE'})
  @Index('budgets_one_per_category', {unique: true})
  categoryId!: string | null;

  @Column('integer')
  amountYen!: number;
}
