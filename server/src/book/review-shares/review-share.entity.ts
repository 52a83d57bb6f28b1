import {Column, Entity, ForeignKey, Index, PrimaryColumn} from 'typeorm';
import {Member} from '../../members/member.entity';
import {EntryEntity} from '../entries/entry.entity';

@Entity('review_shares')
export class ReviewShare {
  @PrimaryColumn('uuid')
  id!: string;

  @Column('uuid')
  @ForeignKey(() => EntryEntity, {onDelete: 'CASCADE'})
  @Index('review_shares_by_entry')
  entryId!: string;

  /** Who registered the receipt, and whose consent therefore decides. */
  @Column('uuid')
  @ForeignKey(() => Member, {onDelete: 'CASCADE'})
  @Index('review_shares_by_member')
  memberId!: string;

  @Column('uuid')
  lineItemId!: string;

  @Column('text')
  status!: 'pending' | 'sent' | 'skipped';
}
