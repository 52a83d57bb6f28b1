import type {PointAward} from '@tsumoreshi/core/api/points';
import {Column, Entity, ForeignKey, Index, PrimaryColumn} from 'typeorm';
import {Member} from '../members/member.entity';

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
@Index('point_awards_uncredited', ['memberId'], {where: 'credited_at IS NULL'})
export class Award implements PointAward {
  @PrimaryColumn('uuid')
  id!: string;

  /** Null once the account is deleted. */
  @Column('uuid', {nullable: true, select: false})
  @ForeignKey(() => Member, {onDelete: 'SET NULL'})
  memberId!: string | null;

  @Column('text', {select: false})
  cardHash!: string;

  /** Of the card that earned it, which is paid even if it has been unlinked since. */
  @Column('text', {select: false})
  cardReference!: string;

  @Column('text')
  type!: PointAward['type'];

  @Column('integer')
  points!: number;

  @Column('date')
  awardDate!: string;

  @Column('text')
  monthKey!: string;

  @Column('integer', {nullable: true})
  tierDays!: number | null;

  /** No foreign key: the award stays when its entry is deleted. */
  @Column('uuid', {nullable: true})
  entryId!: string | null;

  @Column('timestamptz', {nullable: true})
  creditedAt!: Date | null;
}
