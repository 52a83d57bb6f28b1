import type {Book} from '@tsumoreshi/core/api/books';
import {
  Check,
  Column,
  Entity,
  ForeignKey,
  PrimaryColumn,
  Unique,
} from 'typeorm';
import {Member} from '../members/member.entity';

@Entity('books')
@Unique(['ownerId'])
@Check('books_month_start_day_check', 'month_start_day between 1 and 28')
export class BookEntity implements Book {
  /** A member's own book has the member's id. */
  @PrimaryColumn('uuid')
  id!: string;

  /** The member whose own book it is, and with whose account it is deleted. Null for a household's. */
  @Column('uuid', {nullable: true, select: false})
  @ForeignKey(() => Member, {onDelete: 'CASCADE'})
  ownerId!: string | null;

  @Column('smallint', {default: 1})
  monthStartDay!: number;

  /** Of the last change to these settings. */
  @Column('integer')
  revision!: number;

  /** Of the last write to anything in the book. */
  @Column('integer', {select: false})
  lastRevision!: number;
}
