import {
  Column,
  Entity,
  ForeignKey,
  Generated,
  Index,
  PrimaryColumn,
} from 'typeorm';
import {BookEntity} from '../book.entity';
import {CategoryEntity} from '../categories/category.entity';

@Entity('corrections')
export class Correction {
  @PrimaryColumn('uuid')
  @ForeignKey(() => BookEntity, {onDelete: 'CASCADE'})
  bookId!: string;

  @PrimaryColumn('text')
  subject!: 'store' | 'item';

  @PrimaryColumn('text')
  key!: string;

  @Column('text', {nullable: true})
  name!: string | null;

  @Column('uuid', {nullable: true})
  @ForeignKey(() => CategoryEntity, {deferrable: 'INITIALLY DEFERRED'})
  @Index('corrections_by_category')
  categoryId!: string | null;

  @Column('text', {nullable: true})
  barcode!: string | null;

  @Column('integer')
  revision!: number;

  /** Rises each time that the correction is made. The lowest are forgotten first. */
  @Column('bigint')
  @Generated('increment')
  turn!: string;
}
