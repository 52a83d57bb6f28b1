import type {StoredRow} from '@tsumoreshi/core/book/writes/imports';
import {Column, Entity, ForeignKey, Index, PrimaryColumn} from 'typeorm';
import {ImportEntity} from './import.entity';

/** Stays until its import is undone, so the next file does not bring back an entry that the member deleted. */
@Entity('imported_rows')
@Index('imported_rows_by_twin', ['bookId', 'entryId'], {
  where: 'twin_source IS NOT NULL',
})
export class ImportedRow implements StoredRow {
  @PrimaryColumn('uuid')
  bookId!: string;

  @PrimaryColumn('text', {collation: 'C'})
  rowKey!: string;

  @Column('uuid')
  @ForeignKey(() => ImportEntity, {onDelete: 'CASCADE'})
  @Index('imported_rows_by_import')
  importId!: string;

  /** No foreign key: it outlasts the entry, which is how a deletion is told. */
  @Column('uuid', {nullable: true})
  entryId!: string | null;

  @Column('text', {nullable: true})
  twinSource!: string | null;

  @Column('date', {nullable: true})
  twinDate!: string | null;
}
