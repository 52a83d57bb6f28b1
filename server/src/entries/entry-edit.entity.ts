import {Column, Entity, ForeignKey, PrimaryColumn} from 'typeorm';
import {EntryEntity} from './entry.entity';

/** An accepted edit, so that sending it again is answered and not applied. */
@Entity('entry_edits')
export class EntryEdit {
  @PrimaryColumn('uuid', {name: 'entry_id'})
  @ForeignKey(() => EntryEntity, {
    name: 'entry_edits_entry_id_fkey',
    onDelete: 'CASCADE',
  })
  entryId!: string;

  @PrimaryColumn('uuid', {name: 'operation_id'})
  operationId!: string;

  /** The version that it made. */
  @Column('integer')
  version!: number;

  @Column('timestamptz', {name: 'updated_at'})
  updatedAt!: Date;
}
