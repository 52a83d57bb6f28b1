import {Column, ForeignKey, PrimaryColumn} from 'typeorm';
import {BookEntity} from './book.entity';

/** The columns of every record that the change feed tells by its id. */
export abstract class BookRecord {
  @PrimaryColumn('uuid')
  id!: string;

  @Column('uuid', {select: false})
  @ForeignKey(() => BookEntity, {onDelete: 'CASCADE'})
  bookId!: string;

  @Column('integer')
  revision!: number;
}
