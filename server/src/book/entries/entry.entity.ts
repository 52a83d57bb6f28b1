import type {Entry, EntryContent} from '@tsumoreshi/core/api/entries';
import type {PointOutcome} from '@tsumoreshi/core/api/points';
import {Column, Entity, ForeignKey, Index, OneToMany} from 'typeorm';
import {OptionalColumn} from '../../platform/database/optional-column';
import {BookRecord} from '../book-record';
import {CategoryEntity} from '../categories/category.entity';
import {ImportEntity} from '../imports/import.entity';
import {Photo} from '../media/photo.entity';
import {RecurringRule} from '../recurring/recurring-rule.entity';
import {LineItem} from './line-item.entity';

@Entity('entries')
@Index('entries_by_date', ['bookId', 'date', 'registeredAt', 'id'])
@Index('entries_by_revision', ['bookId', 'revision', 'id'])
export class EntryEntity extends BookRecord implements EntryContent {
  @Column('integer')
  version!: number;

  @Column('text')
  kind!: Entry['kind'];

  @Column('text')
  source!: Entry['source'];

  @Column('date')
  date!: string;

  @Column('text', {nullable: true})
  storeName!: string | null;

  @Column('integer')
  totalYen!: number;

  @Column('uuid', {nullable: true})
  @ForeignKey(() => CategoryEntity, {deferrable: 'INITIALLY DEFERRED'})
  @Index('entries_by_category', {where: 'category_id IS NOT NULL'})
  categoryId!: string | null;

  @Column('text')
  memo!: string;

  @Column('boolean')
  refund!: boolean;

  @Column('text', {nullable: true})
  payment!: Entry['payment'];

  @Column('text')
  counting!: Entry['counting'];

  @OptionalColumn('jsonb')
  medical?: Entry['medical'];

  // No foreign keys, which would need two more indexes. `forgetMember` clears both.
  @OptionalColumn('uuid')
  authorId?: string;

  @OptionalColumn('uuid')
  payerId?: string;

  @OneToMany(() => LineItem, line => line.entry)
  lines!: LineItem[];

  @Column('uuid', {nullable: true})
  @ForeignKey(() => Photo, {deferrable: 'INITIALLY DEFERRED'})
  @Index('entries_by_photo', {where: 'receipt_image_key IS NOT NULL'})
  receiptImageKey!: string | null;

  /** The photo's, kept here so that reading entries needs no join. */
  @OptionalColumn('text')
  imageHash?: string;

  @Column('uuid', {nullable: true})
  @ForeignKey(() => RecurringRule, {onDelete: 'SET NULL'})
  @Index('entries_by_rule', {where: 'recurring_id IS NOT NULL'})
  recurringId!: string | null;

  @Column('uuid', {nullable: true, select: false})
  @ForeignKey(() => ImportEntity, {onDelete: 'CASCADE'})
  @Index('entries_by_import', {where: 'import_id IS NOT NULL'})
  importId!: string | null;

  @Column('text', {nullable: true})
  statement!: string | null;

  /** As first answered, for a phone that lost the reply. */
  @Column('json', {nullable: true, select: false})
  pointOutcome!: PointOutcome | null;

  /** Likewise. */
  @Column('integer', {select: false})
  registeredRevision!: number;

  @Column('timestamp with time zone', {precision: 3})
  registeredAt!: Date;

  @Column('timestamp with time zone', {precision: 3})
  updatedAt!: Date;

  // These five come from `searchColumns`.
  @Column('text', {select: false})
  foldedText!: string;

  @Column('text', {select: false})
  foldedHeading!: string;

  @Column('text', {array: true, select: false})
  foldedItems!: string[];

  @Column('bigint', {array: true, select: false})
  bookedYen!: number[];

  @Column('uuid', {array: true, select: false})
  bookedCategories!: (string | null)[];
}
