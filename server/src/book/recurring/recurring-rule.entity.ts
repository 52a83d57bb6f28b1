import type {Recurring} from '@tsumoreshi/core/api/recurring';
import {Column, Entity, ForeignKey, Index} from 'typeorm';
import {OptionalColumn} from '../../platform/database/optional-column';
import {BookRecord} from '../book-record';
import {CategoryEntity} from '../categories/category.entity';

@Entity('recurring_rules')
@Index('recurring_rules_by_book', ['bookId'])
export class RecurringRule extends BookRecord implements Recurring {
  @Column('text')
  kind!: Recurring['kind'];

  @Column('integer')
  amountYen!: number;

  @Column('uuid')
  @ForeignKey(() => CategoryEntity, {deferrable: 'INITIALLY DEFERRED'})
  @Index('recurring_rules_by_category')
  categoryId!: string;

  @Column('text', {nullable: true})
  storeName!: string | null;

  @Column('text')
  memo!: string;

  @Column('text', {nullable: true})
  payment!: Recurring['payment'];

  @OptionalColumn('uuid')
  payerId?: string;

  @Column('smallint')
  dayOfMonth!: number;

  @Column('text')
  onHoliday!: Recurring['onHoliday'];

  @Column('text')
  startMonth!: string;

  @Column('text', {nullable: true})
  endMonth!: string | null;

  @Column('date', {nullable: true})
  @Index('recurring_rules_by_next_date')
  nextDate!: string | null;

  /** A month stays here when its entry is deleted, which therefore stays deleted. */
  @Column('text', {array: true})
  madeMonths!: string[];
}
