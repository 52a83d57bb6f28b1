import type {PointAward} from '@tsumoreshi/core/api/points';
import {Column, Entity, ForeignKey, Index, PrimaryColumn} from 'typeorm';
import {Member} from '../profile/member.entity';

@Entity('point_awards')
@Index(
  'point_awards_tier_once_per_member',
  ['memberId', 'monthKey', 'tierDays'],
  {unique: true},
)
@Index(
  'point_awards_tier_once_per_card',
  ['cardHash', 'monthKey', 'tierDays'],
  {
    unique: true,
    where: 'tier_days IS NOT NULL',
  },
)
export class Award implements PointAward {
  @PrimaryColumn('uuid')
  id!: string;

  /** Null once the account is deleted. */
  @Column('uuid', {name: 'member_id', nullable: true, select: false})
  @ForeignKey(() => Member, {
    name: 'point_awards_member_id_fkey',
    onDelete: 'SET NULL',
  })
  memberId!: string | null;

  @Column('text', {name: 'card_hash', select: false})
  cardHash!: string;

  /** Of the card that earned it, which is paid even if it has been unlinked since. */
  @Column('text', {name: 'card_reference', select: false})
  cardReference!: string;

  @Column('text')
  type!: PointAward['type'];

  @Column('integer')
  points!: number;

  @Column('date', {name: 'award_date'})
  awardDate!: string;

  @Column('text', {name: 'month_key'})
  monthKey!: string;

  @Column('integer', {name: 'tier_days', nullable: true})
  tierDays!: number | null;

  /** No foreign key: the award stays when its entry is deleted. */
  @Column('uuid', {name: 'entry_id', nullable: true})
  entryId!: string | null;

  @Column('timestamptz', {name: 'credited_at', nullable: true, select: false})
  creditedAt!: Date | null;
}
