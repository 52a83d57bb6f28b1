import type {Line} from '@tsumoreshi/core/api/lines';
import {
  Column,
  Entity,
  ForeignKey,
  Index,
  JoinColumn,
  ManyToOne,
  PrimaryColumn,
  type Relation,
} from 'typeorm';
import {CategoryEntity} from '../categories/category.entity';
import {EntryEntity} from './entry.entity';

@Entity('line_items')
@Index('line_items_by_barcode', ['bookId', 'barcode'], {
  where: 'barcode IS NOT NULL',
})
export class LineItem implements Line {
  @PrimaryColumn('uuid')
  entryId!: string;

  @ManyToOne(() => EntryEntity, entry => entry.lines, {onDelete: 'CASCADE'})
  @JoinColumn({name: 'entry_id'})
  entry?: Relation<EntryEntity>;

  /** From 1, like the subscripts of the entry's `bookedYen`. */
  @PrimaryColumn('integer')
  position!: number;

  /** Means something only within its entry, so it can never reach a line of another. */
  @Column('uuid')
  id!: string;

  /** The entry's book again, for the barcode index. */
  @Column('uuid')
  bookId!: string;

  @Column('text')
  role!: Line['role'];

  @Column('text')
  name!: string;

  @Column('text', {nullable: true})
  barcode!: string | null;

  @Column('integer')
  quantity!: number;

  @Column('integer')
  unitPriceYen!: number;

  @Column('uuid')
  @ForeignKey(() => CategoryEntity, {deferrable: 'INITIALLY DEFERRED'})
  @Index('line_items_by_category')
  categoryId!: string;

  @Column('double precision', {nullable: true})
  taxRate!: number | null;

  @Column('uuid', {nullable: true})
  parentLineId!: string | null;

  @Column('double precision', {nullable: true})
  ocrConfidence!: number | null;

  @Column('text')
  nameSource!: Line['nameSource'];
}
