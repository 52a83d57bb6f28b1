import {Column, Entity, ForeignKey, Index, PrimaryColumn} from 'typeorm';
import {Member} from './member.entity';

/** One phone's sign-in. Ending it deletes the row. */
@Entity('sessions')
export class MemberSession {
  @PrimaryColumn('uuid')
  id!: string;

  /** Null once the account is deleted. The row then opens nothing, and only lets that phone be told. */
  @Column('uuid', {nullable: true})
  @ForeignKey(() => Member, {onDelete: 'SET NULL'})
  @Index()
  memberId!: string | null;

  /** Of the newest refresh token. */
  @Column('integer')
  generation!: number;

  @Column('timestamptz', {default: () => 'now()'})
  refreshedAt!: Date;
}
