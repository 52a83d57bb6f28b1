import type {Deletion, RecordKind} from '@tsumoreshi/core/api/changes';
import {Column, Entity, ForeignKey, Index, PrimaryColumn} from 'typeorm';
import {BookEntity} from '../book.entity';

/** All that is left of a deleted record. It tells phones, and stops a late resend from bringing the record back. */
@Entity('tombstones')
@Index('tombstones_by_revision', ['bookId', 'revision', 'id'])
export class Tombstone implements Deletion {
  @PrimaryColumn('uuid')
  @ForeignKey(() => BookEntity, {onDelete: 'CASCADE'})
  bookId!: string;

  @PrimaryColumn('uuid')
  id!: string;

  @PrimaryColumn('text')
  kind!: RecordKind;

  @Column('integer')
  revision!: number;

  /** An entry's last version. 0 for the other kinds. */
  @Column('integer')
  version!: number;
}
