import type {Recurring} from '@tsumoreshi/core/api/recurring';
import {Column, Entity, ForeignKey, Index, PrimaryColumn} from 'typeorm';
import {CategoryEntity} from '../categories/category.entity';
import {Member} from '../profile/member.entity';

@Entity('recurring_rules')
export class RecurringRule implements Recurring {
  @PrimaryColumn('uuid')
  id!: string;

  @Column('uuid', {name: 'member_id', select: false})
  @ForeignKey(() => Member, {
    name: 'recurring_rules_member_id_fkey',
    onDelete: 'CASCADE',
  })
  @Index('recurring_rules_by_member')
  memberId!: string;

  @Column('text')
  kind!: Recurring['kind'];

  @Column('integer', {name: 'amount_yen'})
  amountYen!: number;

  @Column('uuid', {name: 'category_id'})
  @ForeignKey(() => CategoryEntity, {
    name: 'recurring_rules_category_id_fkey',
    deferrable: 'INITIALLY DEFERRED',
  })
  @Index('recurring_rules_by_category')
  categoryId!: string;

  @Column('text', {name: 'store_name', nullable: true})
  storeName!: string | null;

  @Column('text')
  memo!: string;

  @Column('smallint', {name: 'day_of_month'})
  dayOfMonth!: number;

  @Column('text', {name: 'start_month'})
  startMonth!: string;

  @Column('text', {name: 'end_month', nullable: true})
  endMonth!: string | null;

  @Column('date', {name: 'next_date', nullable: true})
  @Index('recurring_rules_by_next_date')
  nextDate!: string | null;
}
