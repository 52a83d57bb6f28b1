import {Column, Entity, ForeignKey, Index, PrimaryColumn} from 'typeorm';
import {Member} from '../profile/member.entity';

/** One phone's sign-in. Ending it deletes the row. */
@Entity('sessions')
export class MemberSession {
  @PrimaryColumn('uuid')
  id!: string;

  @Column('uuid')
  @ForeignKey(() => Member, {onDelete: 'CASCADE'})
  @Index()
  memberId!: string;

  /** Of the newest refresh token. */
  @Column('integer')
  generation!: number;

  @Column('timestamptz', {default: () => 'now()'})
  refreshedAt!: Date;
}
