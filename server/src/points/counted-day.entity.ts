import {Column, Entity, ForeignKey, Index, PrimaryColumn} from 'typeorm';
import {Member} from '../members/member.entity';

/** A day counts once for a card and once for a member. */
@Entity('counted_days')
@Index('counted_days_once_per_member', ['memberId', 'day'], {unique: true})
export class CountedDay {
  @PrimaryColumn('text')
  cardHash!: string;

  @PrimaryColumn('date')
  day!: string;

  /** Null once the account is deleted. */
  @Column('uuid', {nullable: true})
  @ForeignKey(() => Member, {onDelete: 'SET NULL'})
  memberId!: string | null;
}
