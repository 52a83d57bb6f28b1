import type {Line} from '@tsumoreshi/core/api/lines';
import {Column, Entity, ForeignKey, Index, PrimaryColumn} from 'typeorm';
import {CategoryEntity} from '../categories/category.entity';
import {EntryEntity} from './entry.entity';

@Entity('line_items')
@Index('line_items_by_barcode', ['memberId', 'barcode'], {
  where: 'barcode IS NOT NULL',
})
export class LineItem implements Line {
  @PrimaryColumn('uuid', {name: 'entry_id'})
  @ForeignKey(() => EntryEntity, {
    name: 'line_items_entry_id_fkey',
    onDelete: 'CASCADE',
  })
  entryId!: string;

  /** From 1, like the subscripts of the entry's `bookedYen`. */
  @PrimaryColumn('integer')
  position!: number;

  /** Means something only within its entry, so it can never reach a line of another. */
  @Column('uuid')
  id!: string;

  /** The entry's member again, for the barcode index. */
  @Column('uuid', {name: 'member_id'})
  memberId!: string;

  @Column('text')
  role!: Line['role'];

  @Column('text')
  name!: string;

  @Column('text', {nullable: true})
  barcode!: string | null;

  @Column('integer')
  quantity!: number;

  @Column('integer', {name: 'unit_price_yen'})
  unitPriceYen!: number;

  @Column('uuid', {name: 'category_id'})
  @ForeignKey(() => CategoryEntity, {
    name: 'line_items_category_id_fkey',
    deferrable: 'INITIALLY DEFERRED',
  })
  @Index('line_items_by_category')
  categoryId!: string;

  @Column('double precision', {name: 'tax_rate', nullable: true})
  taxRate!: number | null;

  @Column('uuid', {name: 'parent_line_id', nullable: true})
  parentLineId!: string | null;

  @Column('double precision', {name: 'ocr_confidence', nullable: true})
  ocrConfidence!: number | null;

  @Column('text', {name: 'name_source'})
  nameSource!: Line['nameSource'];
}
