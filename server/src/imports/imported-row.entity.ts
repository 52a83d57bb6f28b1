import {Column, Entity, ForeignKey, Index, PrimaryColumn} from 'typeorm';
import {ImportEntity} from './import.entity';

/** Stays until its import is undone, so the next file does not bring back an entry that the member deleted. */
@Entity('imported_rows')
export class ImportedRow {
  @PrimaryColumn('uuid', {name: 'member_id'})
  memberId!: string;

  @PrimaryColumn('text', {name: 'row_key', collation: 'C'})
  rowKey!: string;

  @Column('uuid', {name: 'import_id'})
  @ForeignKey(() => ImportEntity, {
    name: 'imported_rows_import_id_fkey',
    onDelete: 'CASCADE',
  })
  @Index('imported_rows_by_import')
  importId!: string;
}
