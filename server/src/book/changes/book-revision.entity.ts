import type {RevisionMark} from '@tsumoreshi/core/book/feed';
import {Column, Entity, ForeignKey, Index, PrimaryColumn} from 'typeorm';
import {BookEntity} from '../book.entity';

/** One write to a book. */
@Entity('book_revisions')
@Index('book_revisions_by_operation', ['bookId', 'operationId'], {
  unique: true,
  where: 'operation_id IS NOT NULL',
})
export class BookRevision implements RevisionMark {
  @PrimaryColumn('uuid')
  @ForeignKey(() => BookEntity, {onDelete: 'CASCADE'})
  bookId!: string;

  @PrimaryColumn('integer')
  revision!: number;

  @Column('text')
  token!: string;

  /** The phone's name for the write, if `isNewOperation` was given one. */
  @Column('uuid', {nullable: true})
  operationId!: string | null;
}
