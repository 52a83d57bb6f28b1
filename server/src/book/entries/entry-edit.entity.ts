import {Column, Entity, ForeignKey, PrimaryColumn} from 'typeorm';
import {EntryEntity} from './entry.entity';

/** An accepted edit or restoration, so that sending it again is answered and not applied. */
@Entity('entry_edits')
export class EntryEdit {
  @PrimaryColumn('uuid')
  @ForeignKey(() => EntryEntity, {onDelete: 'CASCADE'})
  entryId!: string;

  @PrimaryColumn('uuid')
  operationId!: string;

  /** The version that it made. */
  @Column('integer')
  version!: number;

  @Column('integer')
  revision!: number;

  @Column('timestamptz')
  updatedAt!: Date;
}
