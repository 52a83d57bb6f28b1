import {
  Column,
  Entity,
  ForeignKey,
  Index,
  PrimaryColumn,
  Unique,
} from 'typeorm';
import {BookEntity} from '../book.entity';

/** Using or revoking one deletes it, so neither can be told from a guess. */
@Entity('invitations')
@Unique(['codeHash'])
export class InvitationEntity {
  @PrimaryColumn('uuid')
  id!: string;

  @Column('uuid')
  @ForeignKey(() => BookEntity, {onDelete: 'CASCADE'})
  @Index('invitations_by_book')
  bookId!: string;

  @Column('uuid')
  inviterId!: string;

  /** SHA-256, in hex. The code itself is never kept. */
  @Column('text')
  codeHash!: string;

  @Column('timestamptz')
  expiresAt!: Date;
}
