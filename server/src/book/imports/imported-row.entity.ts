import {Column, Entity, ForeignKey, Index, PrimaryColumn} from 'typeorm';
import {ImportEntity} from './import.entity';

/** Stays until its import is undone, so the next file does not bring back an entry that the member deleted. */
@Entity('imported_rows')
export class ImportedRow {
  @PrimaryColumn('uuid')
  bookId!: string;

  @PrimaryColumn('text', {collation: 'C'})
  rowKey!: string;

  @Column('uuid')
  @ForeignKey(() => ImportEntity, {onDelete: 'CASCADE'})
  @Index('imported_rows_by_import')
  importId!: string;
}
