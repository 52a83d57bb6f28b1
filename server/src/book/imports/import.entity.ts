import {Column, Entity, Index} from 'typeorm';
import {BookRecord} from '../book-record';

@Entity('imports')
@Index('imports_by_book', ['bookId'])
export class ImportEntity extends BookRecord {
  @Column('text')
  fileName!: string;

  @Column('text', {nullable: true})
  fileKey!: string | null;

  @Column('integer')
  entryCount!: number;

  @Column('integer')
  rowCount!: number;

  @Column('timestamptz')
  createdAt!: Date;
}
