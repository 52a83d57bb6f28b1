import type {Entry} from '@tsumoreshi/core/api/entries';
import type {Line} from '@tsumoreshi/core/api/lines';
import type {PointOutcome} from '@tsumoreshi/core/api/points';
import {
  Column,
  Entity,
  ForeignKey,
  Index,
  PrimaryColumn,
  VirtualColumn,
} from 'typeorm';
import {CategoryEntity} from '../categories/category.entity';
import {ImportEntity} from '../imports/import.entity';
import {Photo} from '../media/photo.entity';
import {Member} from '../profile/member.entity';
import {RecurringRule} from '../recurring/recurring-rule.entity';

// One JSON value an entry, where a join would repeat the entry on each line for TypeORM to fold up again.
const linesOf = (entry: string) => `
  SELECT array_to_json(ARRAY(
    SELECT item FROM (
      SELECT id, role, name, barcode, quantity, unit_price_yen AS "unitPriceYen",
        category_id AS "categoryId", tax_rate AS "taxRate", parent_line_id AS "parentLineId",
        ocr_confidence AS "ocrConfidence", name_source AS "nameSource"
      FROM line_items WHERE entry_id = ${entry}.id ORDER BY position
    ) item
  ))`;

@Entity('entries')
@Index('entries_by_date', ['memberId', 'date', 'registeredAt', 'id'])
export class EntryEntity {
  @PrimaryColumn('uuid')
  id!: string;

  @Column('uuid', {name: 'member_id', select: false})
  @ForeignKey(() => Member, {
    name: 'entries_member_id_fkey',
    onDelete: 'CASCADE',
  })
  memberId!: string;

  @Column('integer')
  version!: number;

  @Column('text')
  kind!: Entry['kind'];

  @Column('text')
  source!: Entry['source'];

  @Column('date')
  date!: string;

  @Column('text', {name: 'store_name', nullable: true})
  storeName!: string | null;

  @Column('integer', {name: 'total_yen'})
  totalYen!: number;

  @Column('uuid', {name: 'category_id', nullable: true})
  @ForeignKey(() => CategoryEntity, {
    name: 'entries_category_id_fkey',
    deferrable: 'INITIALLY DEFERRED',
  })
  @Index('entries_by_category', {where: 'category_id IS NOT NULL'})
  categoryId!: string | null;

  @Column('text')
  memo!: string;

  @Column('boolean')
  refund!: boolean;

  @VirtualColumn('json', {query: linesOf})
  lines!: Line[];

  @Column('uuid', {name: 'receipt_image_key', nullable: true})
  @ForeignKey(() => Photo, {
    name: 'entries_receipt_image_key_fkey',
    deferrable: 'INITIALLY DEFERRED',
  })
  @Index('entries_by_photo', {where: 'receipt_image_key IS NOT NULL'})
  receiptImageKey!: string | null;

  @Column('uuid', {name: 'recurring_id', nullable: true})
  @ForeignKey(() => RecurringRule, {
    name: 'entries_recurring_id_fkey',
    onDelete: 'SET NULL',
  })
  @Index('entries_by_rule', {where: 'recurring_id IS NOT NULL'})
  recurringId!: string | null;

  @Column('uuid', {name: 'import_id', nullable: true, select: false})
  @ForeignKey(() => ImportEntity, {
    name: 'entries_import_id_fkey',
    onDelete: 'CASCADE',
  })
  @Index('entries_by_import', {where: 'import_id IS NOT NULL'})
  importId!: string | null;

  /** As first answered, for a phone that lost the reply. */
  @Column('json', {name: 'point_outcome', nullable: true, select: false})
  pointOutcome!: PointOutcome | null;

  @Column('timestamp with time zone', {name: 'registered_at', precision: 3})
  registeredAt!: Date;

  @Column('timestamp with time zone', {name: 'updated_at', precision: 3})
  updatedAt!: Date;

  // These four come from `searchColumns`.
  @Column('text', {name: 'folded_text', select: false})
  foldedText!: string;

  @Column('text', {name: 'folded_heading', select: false})
  foldedHeading!: string;

  @Column('text', {name: 'folded_items', array: true, select: false})
  foldedItems!: string[];

  @Column('bigint', {name: 'booked_yen', array: true, select: false})
  bookedYen!: number[];
}
