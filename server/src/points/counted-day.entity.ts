import {Column, Entity, ForeignKey, Index, PrimaryColumn} from 'typeorm';
import {Member} from '../profile/member.entity';

/** A day counts once for a card and once for a member. */
@Entity('counted_days')
@Index('counted_days_once_per_member', ['memberId', 'day'], {unique: true})
export class CountedDay {
  @PrimaryColumn('text', {name: 'card_hash'})
  cardHash!: string;

  @PrimaryColumn('date')
  day!: string;

  /** Null once the account is deleted. */
  @Column('uuid', {name: 'member_id', nullable: true})
  @ForeignKey(() => Member, {
    name: 'counted_days_member_id_fkey',
    onDelete: 'SET NULL',
  })
  memberId!: string | null;
}
