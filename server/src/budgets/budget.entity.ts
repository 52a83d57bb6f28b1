import type {Budget} from '@tsumoreshi/core/api/budgets';
import {Column, Entity, ForeignKey, Index, PrimaryColumn} from 'typeorm';
import {CategoryEntity} from '../categories/category.entity';
import {Member} from '../profile/member.entity';

@Entity('budgets')
export class BudgetEntity implements Budget {
  @PrimaryColumn('uuid')
  id!: string;

  @Column('uuid', {name: 'member_id', select: false})
  @ForeignKey(() => Member, {
    name: 'budgets_member_id_fkey',
    onDelete: 'CASCADE',
  })
  @Index('budgets_by_member')
  @Index('budgets_one_overall', {unique: true, where: 'category_id IS NULL'})
  memberId!: string;

  @Column('uuid', {name: 'category_id', nullable: true})
  @ForeignKey(() => CategoryEntity, {
    name: 'budgets_category_id_fkey',
    onDelete: 'CASCADE',
  })
  @Index('budgets_one_per_category', {unique: true})
  categoryId!: string | null;

  @Column('integer', {name: 'amount_yen'})
  amountYen!: number;
}
